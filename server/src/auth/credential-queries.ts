import type { SignInState } from '@hr-approval/core';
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
