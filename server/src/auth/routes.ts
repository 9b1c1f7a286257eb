import { Refusal, signInEndpoints } from '@hr-approval/core';

import type { Api } from '../http/api';
import { findOrganisation } from '../organisations/service';
import { tenantAuthorizationPath } from './paths';

export function authRoutes(api: Api): void {
  const { database, publicUrl } = api.services;

  api.publicRoute(signInEndpoints.tenant, async ({ query }) => {
    const organisation = await findOrganisation(database, query.code);
    if (!organisation) throw new Refusal('not_found', 'No organisation has this code.');
    const { code, name } = organisation;
    // It has no query, because some clients add theirs after a "?" without looking.
    return { code, name, signInUrl: `${publicUrl}${tenantAuthorizationPath}/${encodeURIComponent(code)}` };
  });
}
