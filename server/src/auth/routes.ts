import { Refusal, signInEndpoints } from '@hr-approval/core';

import type { Api } from '../http/api';
import { findOrganisation } from '../organisations/service';

export const authorizationPath = '/auth/authorize';

export function authRoutes(api: Api): void {
  const { database, publicUrl } = api.services;

  api.publicRoute(signInEndpoints.tenant, async ({ query }) => {
    const organisation = await findOrganisation(database, query.code);
    if (!organisation) throw new Refusal('not_found', 'No organisation has this code.');
    const { code, name } = organisation;
    return { code, name, signInUrl: `${publicUrl}${authorizationPath}?${new URLSearchParams({ tenant: code })}` };
  });
}
