import type { Delegation, DelegationInput, DelegationList, PersonRef } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { OrgScope } from '../db/scope';

function personJson(column: string): RawBuilder<unknown> {
  return sql`(select json_build_object('id', id, 'displayName', display_name) from users where id = ${sql.ref(column)})`;
}

async function delegationsWhere({ db }: OrgScope, condition: RawBuilder<unknown>): Promise<Delegation[]> {
  const { rows } = await sql<Delegation>`
    select id, ${personJson('d.user_id')} as "user", ${personJson('d.delegate_id')} as delegate,
      start_date as "startDate", end_date as "endDate"
    from delegations d where ${condition} order by start_date, id`.execute(db);
  return rows;
}

export function openDelegationsOf(scope: OrgScope, userId: string): Promise<Delegation[]> {
  return delegationsWhere(scope, sql`(user_id = ${userId} or delegate_id = ${userId}) and end_date >= ${scope.today}`);
}

export async function findDelegation(scope: OrgScope, id: string): Promise<Delegation | undefined> {
  return (await delegationsWhere(scope, sql`id = ${id}`))[0];
}

/** Approved leave of someone whom forms can reach, that no cover touches. */
export async function uncoveredLeaveOf(
  { db, today }: OrgScope,
  userId: string,
): Promise<DelegationList['uncoveredLeave']> {
  const { rows } = await sql<DelegationList['uncoveredLeave'][number]>`
    select f.id as "formId", f.start_date as "startDate", f.end_date as "endDate" from forms f
    where f.requester_id = ${userId} and f.status = 'approved' and f.start_date is not null and f.end_date >= ${today}
      and not exists (select from delegations d where d.user_id = ${userId} and d.start_date <= f.end_date and d.end_date >= f.start_date)
      and (exists (select from users where id = ${userId} and (team_size > 0 or roles && '{approver,hr,admin}'))
        or exists (select from form_types where steps @> jsonb_build_array(jsonb_build_object('userId', ${userId}::uuid))))
    order by f.start_date`.execute(db);
  return rows;
}

export function findPerson({ db }: OrgScope, id: string): Promise<(PersonRef & { active: boolean }) | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'display_name as displayName', 'active'])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function insertDelegation(
  { db, org }: OrgScope,
  id: string,
  userId: string,
  input: DelegationInput,
): Promise<void> {
  await db
    .insertInto('delegations')
    .values({
      org_id: org.id,
      id,
      user_id: userId,
      delegate_id: input.delegateId,
      start_date: input.startDate,
      end_date: input.endDate,
    })
    .execute();
}

export async function deleteDelegation({ db }: OrgScope, id: string): Promise<void> {
  await db.deleteFrom('delegations').where('id', '=', id).execute();
}
