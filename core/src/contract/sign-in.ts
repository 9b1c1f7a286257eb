import { z } from 'zod';

import { textUpTo } from './common';
import { defineEndpoints } from './endpoint';

export const oidcClients = {
  native: { id: 'hr-approval-native', redirectUri: 'hrapproval://signed-in' },
  web: { id: 'hr-approval-web', redirectPath: '/app/signed-in' },
} as const;
export const oidcScopes = ['openid', 'offline_access'];
export const oidcPaths = { token: '/auth/token', revocation: '/auth/revoke' } as const;

const tenantSchema = z.object({ code: z.string(), name: z.string(), signInUrl: z.string() });
export type Tenant = z.infer<typeof tenantSchema>;

export const signInEndpoints = defineEndpoints({
  tenant: {
    method: 'GET',
    path: '/auth/tenant',
    summary: "An organisation's sign-in page",
    access: 'public',
    query: z.object({ code: textUpTo(40).min(1) }),
    response: tenantSchema,
  },
});
