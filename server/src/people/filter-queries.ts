import { type PeopleFilter, type PersonGap, type Role, searchKey } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import { signInState } from '../auth/credential-queries';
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

function mentions(word: string): RawBuilder<boolean> {
  return sql`(strpos(u.name_key, ${word}) > 0 or strpos(u.login_key, ${word}) > 0 or strpos(u.email_key, ${word}) > 0)`;
}

function couldManage(userIds: string[]): RawBuilder<boolean> {
  return sql`(u.active and u.id <> all(${userIds}::uuid[])
    and (u.manager_id is null or u.manager_id not in ${leadersUnder(userIds)}))`;
}

export function matchesFilter(scope: OrgScope, filter: PeopleFilter): RawBuilder<boolean> {
  const words = searchKey(filter.q ?? '').match(/\S+/g) ?? [];
  const conditions = [
    sql`true`,
    ...words.map(mentions),
    filter.status && (filter.status === 'active' ? sql`u.active` : sql`not u.active`),
    filter.unitId && sql`u.unit_id in ${unitSubtree(filter.unitId)}`,
    filter.managerId && sql`u.manager_id = ${filter.managerId}`,
    filter.signIn && sql`${signInState(scope)} = ${filter.signIn}`,
    filter.filter && hasGap(scope, filter.filter),
    filter.canManage && couldManage(filter.canManage),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}
