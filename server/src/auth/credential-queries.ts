import { searchKey, type Language, type Role, type SignInState } from '@hr-approval/core';
import { sql, type RawBuilder } from 'kysely';

import type { OrgScope } from '../db/scope';

/** A column for a query over `users`, whose alias there is `alias`. */
export function signInState(scope: OrgScope, alias = 'u'): RawBuilder<SignInState> {
  return sql`coalesce((
    select case
      when c.password_hash is not null then 'ready'
      when c.invitation_expires_at > ${scope.now} then 'invited'
      when c.invitation_hash is not null then 'expired'
    end
    ${credentialsOf(alias)}
  ), 'none')`;
}

/** The same, for when their unused link runs or ran out. */
export function invitationExpiry(alias = 'u'): RawBuilder<string | null> {
  return sql`(select c.invitation_expires_at ${credentialsOf(alias)})`;
}

function credentialsOf(alias: string): RawBuilder<unknown> {
  return sql`from credentials c where c.org_id = ${sql.ref(`${alias}.org_id`)} and c.user_id = ${sql.ref(`${alias}.id`)}`;
}

export async function saveInvitations(
  scope: OrgScope,
  invitations: { userId: string; hash: string }[],
  expiresAt: string,
): Promise<void> {
  await sql`
    insert into credentials (org_id, user_id, invitation_hash, invitation_expires_at)
    select ${scope.org.id}, user_id, hash, ${expiresAt}
    from unnest(${invitations.map(({ userId }) => userId)}::uuid[], ${invitations.map(({ hash }) => hash)}::text[])
      as invited (user_id, hash)
    on conflict (org_id, user_id) do update
    set invitation_hash = excluded.invitation_hash, invitation_expires_at = excluded.invitation_expires_at
  `.execute(scope.db);
}

export async function clearInvitation(scope: OrgScope, userId: string): Promise<void> {
  await scope.db
    .updateTable('credentials')
    .set({ invitation_hash: null, invitation_expires_at: null })
    .where('org_id', '=', scope.org.id)
    .where('user_id', '=', userId)
    .execute();
}

/** Sets or drops the password of each person, and voids their invitations. */
export async function savePassword(scope: OrgScope, userIds: string[], passwordHash: string | null): Promise<void> {
  await sql`
    insert into credentials (org_id, user_id, password_hash)
    select ${scope.org.id}, unnest(${userIds}::uuid[]), ${passwordHash}
    on conflict (org_id, user_id) do update
    set password_hash = excluded.password_hash, invitation_hash = null, invitation_expires_at = null
  `.execute(scope.db);
}

export async function deleteSignIns(scope: OrgScope, userIds: string[]): Promise<void> {
  await sql`delete from oidc_records where user_id = any(${userIds}::uuid[]) and org_id = ${scope.org.id}`.execute(
    scope.db,
  );
}

export interface Account {
  userId: string;
  displayName: string;
  roles: Role[];
  passwordHash: string | null;
}

/** The active person with this login or e-mail address. */
export function selectAccount(scope: OrgScope, login: string): Promise<Account | undefined> {
  const key = searchKey(login);
  return scope.db
    .selectFrom('users as u')
    .leftJoin('credentials as c', (join) => join.onRef('c.org_id', '=', 'u.org_id').onRef('c.user_id', '=', 'u.id'))
    .select(['u.id as userId', 'u.display_name as displayName', 'u.roles', 'c.password_hash as passwordHash'])
    .where('u.org_id', '=', scope.org.id)
    .where('u.active', '=', true)
    .where((eb) => eb.or([eb('u.login_key', '=', key), eb('u.email_key', '=', key)]))
    .orderBy(sql`u.login_key = ${key}`, 'desc')
    .executeTakeFirst();
}

export async function selectAdministratorLogins(scope: OrgScope): Promise<string[]> {
  const { rows } = await sql<{ login: string }>`
    select login from users where org_id = ${scope.org.id} and active and 'admin' = any(roles) order by login_key
  `.execute(scope.db);
  return rows.map(({ login }) => login);
}

export interface Invitee {
  userId: string;
  displayName: string;
  login: string;
  locale: Language;
  organisationCode: string;
  organisationName: string;
}

/** Whom a link that still works belongs to. */
export function selectInvitee(scope: OrgScope, invitationHash: string): Promise<Invitee | undefined> {
  return scope.db
    .selectFrom('credentials as c')
    .innerJoin('users as u', (join) => join.onRef('u.org_id', '=', 'c.org_id').onRef('u.id', '=', 'c.user_id'))
    .innerJoin('organisations as o', 'o.id', 'c.org_id')
    .select(['u.id as userId', 'u.display_name as displayName', 'u.login', 'u.locale'])
    .select(['o.code as organisationCode', 'o.name as organisationName'])
    .where('c.org_id', '=', scope.org.id)
    .where('c.invitation_hash', '=', invitationHash)
    .where('c.invitation_expires_at', '>', scope.now.toISOString())
    .where('u.active', '=', true)
    .executeTakeFirst();
}

/** False when the link was used or replaced in the meantime. */
export async function redeemInvitation(
  scope: OrgScope,
  invitationHash: string,
  passwordHash: string,
): Promise<boolean> {
  const { numUpdatedRows } = await scope.db
    .updateTable('credentials')
    .set({ password_hash: passwordHash, invitation_hash: null, invitation_expires_at: null })
    .where('org_id', '=', scope.org.id)
    .where('invitation_hash', '=', invitationHash)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** On `users` aliased `u`: what `accountIdOf` gives. */
export const authSubject = sql<string>`u.org_id || '.' || u.id`;
