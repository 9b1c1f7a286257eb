import { Refusal } from '@hr-approval/core';

import { recordAudit } from '../audit/record-audit';
import type { Database } from '../db/database';
import { findOrganisation } from '../organisations/service';
import { resetSignIn, type Invitation } from './access-service';
import { selectAccount, selectAdministratorLogins } from './credential-queries';

/** The operator's way to let an administrator back in. Everyone else is reset by an administrator, in the app. */
export async function recoverAdministrator(database: Database, code: string, login: string): Promise<Invitation> {
  const organisation = await findOrganisation(database, code);
  if (!organisation) throw new Refusal('not_found', `No organisation has the code ${code}.`);

  return database.inOrganisation({ orgId: organisation.id, mode: 'restructure' }, async (scope) => {
    const account = await selectAccount(scope, login);
    if (!account?.roles.includes('admin')) {
      const logins = (await selectAdministratorLogins(scope)).join(', ');
      throw new Refusal('not_found', `${login} is not an active administrator of ${code}. These are: ${logins}.`);
    }
    await recordAudit(scope, { action: 'admin.recovered', targetId: account.userId, targetName: account.displayName });
    return resetSignIn(scope, account.userId);
  });
}
