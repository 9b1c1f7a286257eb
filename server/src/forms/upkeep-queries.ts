import type { Charges, DateRange, LeaveData } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { OrgScope, Scope } from '../db/scope';
import { fullyReadableBy } from './access-queries';

/** A condition on forms, aliased `f`. */
export type FormFilter = RawBuilder<unknown>;

const pending = sql`f.status = 'pending'`;

function among(ids: string[]): RawBuilder<unknown> {
  return sql`(select unnest(${ids}::uuid[]))`;
}

export function withIds(ids: string[]): FormFilter {
  return sql`f.id = any(${ids}::uuid[])`;
}

export function waitingOn(userIds: string[]): FormFilter {
  return sql`f.id in (select form_id from form_waits where user_id in ${among(userIds)})`;
}

/** Waiting steps that might resolve differently now that these people's rights or activity have changed. */
export function touchedBy(userIds: string[]): FormFilter {
  return sql`${pending} and (${waitingOn(userIds)}
    or f.id in (select w.form_id from delegations d join form_waits w using (user_id) where d.delegate_id in ${among(userIds)})
    or (f.steps -> (f.current_step_order - 1) ->> 'userId')::uuid in ${among(userIds)}
    or (((f.waiting ->> 'hrStep')::boolean or f.waiting #>> '{step,resolver}' = 'role')
      and exists (select from users where active and roles && '{hr,admin}' and id in ${among(userIds)})))`;
}

/** An administrator moves no form that they cannot see, and none of their own. */
export function movableBy({ caller }: Scope): FormFilter {
  return sql`${pending} and ${fullyReadableBy(caller)} and f.requester_id <> ${caller.id}`;
}

const stepResolver = sql`f.waiting #>> '{step,resolver}'`;

/** Started manager steps that lie above one of the people. */
export function routedThrough(userIds: string[]): FormFilter {
  return sql`not (f.waiting ->> 'reassigned')::boolean and (
    (${stepResolver} in ('manager', 'manager2') and f.requester_id in ${among(userIds)})
    or (${stepResolver} = 'manager2' and (select manager_id from users where id = f.requester_id) in ${among(userIds)}))`;
}

/** Steps that would reach someone else if the people reported to `managerId`. */
export function misroutedIfUnder(userIds: string[], managerId: string | null): FormFilter {
  const managerOf = (person: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(select case when u.id in ${among(userIds)} then ${managerId}::uuid else u.manager_id end from users u where u.id = ${person})`;
  return sql`f.approver_ids[1] is distinct from (
    select case ${stepResolver} when 'manager' then m.id else ${managerOf(sql`m.id`)} end
    from (select ${managerOf(sql`f.requester_id`)} as id) m)`;
}

/** Submitted forms about the caller, or about someone who has had a hand in the caller's account. */
export function keptFrom({ caller }: Scope): FormFilter {
  return sql`f.kind = 'disciplinary' and f.round > 0 and (f.subject_user_id = ${caller.id} or ${caller.id} = any(f.outsider_ids))`;
}

export function dueForReview({ today }: OrgScope): FormFilter {
  return sql`${pending} and (f.remind_on <= ${today} or f.uncovered or f.id in (
    select w.form_id from delegations d join form_waits w using (user_id) where d.start_date <= ${today} and d.end_date >= ${today}))`;
}

export async function findFormIds(scope: OrgScope, ...filters: FormFilter[]): Promise<string[]> {
  const { rows } = await sql<{
    id: string;
  }>`select f.id from forms f where ${sql.join(filters, sql` and `)} order by f.id`.execute(scope.db);
  return rows.map(({ id }) => id);
}

export interface CountedLeave {
  id: string;
  status: 'pending' | 'approved';
  data: Omit<LeaveData, 'reason'> & DateRange;
  charges: Charges;
  needsRecount: boolean;
}

/** One batch of the leave that holds any of the dates, in order of its last day. */
export async function leaveDuring(
  scope: OrgScope,
  range: DateRange,
  after: CountedLeave | undefined,
): Promise<CountedLeave[]> {
  const { rows } = await sql<CountedLeave>`
    select id, status, data - 'reason' as data, charges, needs_recount as "needsRecount" from forms
    where start_date <= ${range.endDate} and end_date >= ${after?.data.endDate ?? range.startDate}
      ${after ? sql`and (end_date, id) > (${after.data.endDate}::date, ${after.id}::uuid)` : sql``}
    order by end_date, id limit 5000`.execute(scope.db);
  return rows;
}

export async function toggleNeedsRecount(scope: OrgScope, ids: string[]): Promise<void> {
  await sql`update forms f set needs_recount = not needs_recount where ${withIds(ids)}`.execute(scope.db);
}
