import { type PeopleFilter, type PersonGap, type Role, searchKey, type SignInState } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { OrgScope } from '../db/scope';
import { unitSubtree } from '../units/queries';
import { leadersUnder } from './tree-queries';

/** On `users` aliased `u`: active people with that gap. The head of the largest tree needs no manager. */
export function hasGap({ today }: OrgScope, gap: PersonGap): RawBuilder<boolean> {
  switch (gap) {
    case 'no_manager':
      return sql`(u.active
        and (u.manager_id is null or u.manager_id in (select id from users where team_size > 0 and not active))
        and u.id is distinct from (
          select id from users where manager_id is null and team_size > 0 and active order by team_size desc, id limit 1
        ))`;
    case 'no_entitlement':
      return sql`(u.active and not exists (
        select from leave_balances b where b.user_id = u.id and b.year = ${Number(today.slice(0, 4))}))`;
    case 'no_unit':
      return sql`(u.active and u.unit_id is null)`;
  }
}

export function holdsRole(role: Role): RawBuilder<boolean> {
  const granted = sql<boolean>`${sql.lit(role)} = any(u.roles)`;
  return role === 'approver' ? sql`(${granted} or u.team_size > 0)` : granted;
}

/** The same states as the `signInState` column, in a form that needs no look-up for each person. */
export function inSignInState({ now }: OrgScope, state: SignInState): RawBuilder<boolean> {
  const credentials = sql`select from credentials c where c.user_id = u.id`;
  if (state === 'none')
    return sql`not exists (${credentials} and num_nonnulls(c.password_hash, c.invitation_hash) > 0)`;
  if (state === 'ready') return sql`exists (${credentials} and c.password_hash is not null)`;
  return sql`exists (${credentials} and c.password_hash is null and c.invitation_hash is not null
    and c.invitation_expires_at ${state === 'invited' ? sql`>` : sql`<=`} ${now})`;
}

/** Each word of the search is in one of the columns, in any order. */
export function holdsWords(search: string | undefined, keyColumns: string[]): RawBuilder<boolean> {
  const words = searchKey(search ?? '').match(/\S+/g) ?? [];
  const found = words.map((word) => {
    const places = keyColumns.map((column) => sql`strpos(${sql.ref(column)}, ${word}) > 0`);
    return sql`(${sql.join(places, sql` or `)})`;
  });
  return sql`${sql.join([sql`true`, ...found], sql` and `)}`;
}

function couldManage(userIds: string[]): RawBuilder<boolean> {
  return sql`(u.active and u.id <> all(${userIds}::uuid[])
    and (u.manager_id is null or u.manager_id not in ${leadersUnder(userIds)}))`;
}

export function matchesFilter(scope: OrgScope, filter: PeopleFilter): RawBuilder<boolean> {
  const conditions = [
    holdsWords(filter.q, ['u.name_key', 'u.login_key', 'u.email_key']),
    filter.status && (filter.status === 'active' ? sql`u.active` : sql`not u.active`),
    filter.unitId && sql`u.unit_id in ${unitSubtree(filter.unitId)}`,
    filter.managerId && sql`u.manager_id = ${filter.managerId}`,
    filter.signIn && inSignInState(scope, filter.signIn),
    filter.filter && hasGap(scope, filter.filter),
    filter.canManage && couldManage(filter.canManage),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}
