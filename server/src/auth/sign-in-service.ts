import { type Language, searchKey, type Role } from '@hr-approval/core';

import type { Database } from '../db/database';
import { suggestLocale } from '../profile/queries';
import { selectAccount, type Account } from './credential-queries';
import { passwordMatches } from './passwords';
import { throttled, type Throttled } from './throttle';

export interface DemoAccount {
  login: string;
  displayName: string;
  role: Role;
}

/** The sample organisation, and those of its people who can be signed in with one tap. */
export interface DemoSignIn {
  code: string;
  accounts: readonly DemoAccount[];
}

export function findAccount(database: Database, orgId: string, login: string): Promise<Account | undefined> {
  return database.inOrganisation({ orgId, mode: 'read' }, (scope) => selectAccount(scope, login));
}

/** An unknown login, a deactivated person and a wrong password all look the same. */
export async function checkPassword(
  database: Database,
  { orgId, login, password, address }: { orgId: string; login: string; password: string; address: string },
): Promise<{ userId: string } | Throttled | undefined> {
  const account = await findAccount(database, orgId, login);
  // Counted by the password that is being guessed: login and e-mail share a count, and a reset starts a new one.
  const target = `${orgId} ${account ? `${account.userId} ${account.passwordHash}` : searchKey(login)}`;
  const outcome = await throttled(database, { account: target, address }, () =>
    passwordMatches(password, account?.passwordHash),
  );
  return outcome === true ? account : outcome || undefined;
}

export function noteSignInLanguage(
  database: Database,
  orgId: string,
  userId: string,
  language: Language,
): Promise<void> {
  return database.inOrganisation({ orgId, mode: 'write' }, (scope) => suggestLocale(scope, userId, language));
}
