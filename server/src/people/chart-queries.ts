import type { CalendarDate, Page, PageQuery, TeamAbsence, TeamMember } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { Caller, OrgScope, Scope } from '../db/scope';
import { readableBy } from '../forms/access-queries';
import { namePage, type NameSorted, toNamePage } from './name-queries';
import { leadersUnder } from './tree-queries';

const reportsTo = (managerId: string | null): RawBuilder<boolean> =>
  managerId ? sql`u.manager_id = ${managerId}` : sql`u.manager_id is null`;

export function countWaitingOn(userId: RawBuilder<unknown>, reader: Caller): RawBuilder<number> {
  return sql`(select count(*) from form_waits w join forms f on f.id = w.form_id
    where w.user_id = ${userId} and ${readableBy(reader)})`;
}

/** An inactive person stays on the chart while anyone is under them, or that team could not be reached. */
export async function selectReports(
  { db, caller, today }: Scope,
  managerId: string | null,
  page: PageQuery,
): Promise<Page<TeamMember>> {
  const { rows } = await sql<NameSorted<TeamMember>>`
    select u.id, u.display_name as "displayName", u.active, u.team_size as "teamSize", u.sort_key as "sortKey",
      (select name from units where id = u.unit_id) as "unitName",
      ${countWaitingOn(sql`u.id`, caller)} as "waitingForms",
      (select max(f.end_date) from forms f
       where f.requester_id = u.id and f.status = 'approved' and ${today}::date between f.start_date and f.end_date
      ) as "awayUntil"
    from (select * from users u where ${reportsTo(managerId)} and (u.active or u.team_size > 0) ${namePage(page)}) u
    order by u.sort_key, u.id`.execute(db);
  return toNamePage(rows, page);
}

export async function countUnder({ db }: OrgScope, managerId: string | null): Promise<number> {
  const { rows } = await sql<{ people: number }>`
    select coalesce(sum(u.active::int + u.team_size), 0)::int as people
    from users u where ${reportsTo(managerId)}`.execute(db);
  return rows[0]?.people ?? 0;
}

export async function selectAbsences(
  { db, caller, today }: Scope,
  until: CalendarDate,
  after: [CalendarDate, string] | undefined,
  limit: number,
): Promise<TeamAbsence[]> {
  const { rows } = await sql<TeamAbsence>`
    select u.id as "userId", u.display_name as "displayName", f.start_date as "startDate", f.end_date as "endDate"
    from (
      select f.requester_id, f.start_date, f.end_date from forms f
      where f.team_id in ${leadersUnder([caller.id])} and f.status = 'approved'
        and f.end_date >= ${today}::date and f.start_date <= ${until}::date
        ${after ? sql`and (f.start_date, f.requester_id) > (${after[0]}::date, ${after[1]}::uuid)` : sql``}
      order by f.start_date, f.requester_id
    ) f, lateral (select id, display_name from users where id = f.requester_id and active limit 1) u
    order by f.start_date, f.requester_id limit ${limit + 1}`.execute(db);
  return rows;
}
