import type { Absence, CalendarDate, Charges, Counts, FormListQuery } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import { wideRows } from '../db/json';
import type { Scope } from '../db/scope';
import { coverableBy } from './access-queries';
import { selectFields } from './columns';
import { filters, formOf, outlineColumns, type OutlineRow } from './list-queries';

/** The caller's own queue, then that of each person for whom they stand in. */
function queuesOf({ caller }: Scope): { userId: string; takes: RawBuilder<unknown> }[] {
  return [
    { userId: caller.id, takes: sql`true` },
    ...caller.coveringFor.map((userId) => ({ userId, takes: coverableBy(caller) })),
  ];
}

/** What is waiting, and the figures that change while it does. */
export interface InboxIndex {
  /** The stamp differs after any write to the form's row. */
  forms: [id: string, stamp: string][];
  balances: [userId: string, year: string, annualEntitled: string, annualUsed: string][];
  absences: [
    teamId: string,
    userId: string,
    startDate: CalendarDate,
    endDate: CalendarDate,
    status: Absence['status'],
  ][];
}

export function parseIndex(text: string): InboxIndex {
  const [forms, balances, absences] = text
    .split(';')
    .map((part) => (part ? part.split(',').map((row) => row.split(' ')) : []));
  return { forms, balances, absences } as InboxIndex;
}

/** The index as plain text, which is quick to write and to compare, since this is the most frequent read of all. */
export async function inboxIndex(scope: Scope, query: FormListQuery, after?: [CalendarDate, string]): Promise<string> {
  const queues = queuesOf(scope).map(
    ({ userId, takes }) => sql`(
      select f.id, f.xmin::text || '.' || f.version::text as stamp, w.due_on, f.requester_id, f.team_id, f.start_date, f.end_date
      from form_waits w, ${formOf('w.form_id', sql`${takes} and ${filters(scope, query)}`)}
      where w.user_id = ${userId} ${query.kind ? sql`and w.kind = ${sql.lit(query.kind)}` : sql``}
        ${after ? sql`and (w.due_on, w.form_id) > (${after[0]}::date, ${after[1]}::uuid)` : sql``}
      order by w.due_on, w.form_id limit (select ${query.limit + 1}::int))`,
  );
  const page =
    queues.length === 1
      ? sql.join(queues)
      : sql`${sql.join(queues, sql` union `)} order by due_on, id limit ${query.limit + 1}`;
  const { rows } = await sql<{ index: string }>`
    with page as (${page})
    select concat(
      (select string_agg(id::text || ' ' || stamp, ',' order by due_on, id) from page), ';',
      (select string_agg(concat_ws(' ', user_id, year, entitled, used), ',')
        from (select requester_id, min(start_date) as first, max(end_date) as last from page group by 1) p,
          lateral (select * from leave_balances where user_id = p.requester_id
            and year between date_part('year', first)::int and date_part('year', last)::int offset 0) b), ';',
      (select string_agg(concat_ws(' ', p.team_id, requester_id, start_date, end_date, status), ',')
        from (select team_id, min(start_date) as first, max(end_date) as last from page group by 1) p,
          lateral (select requester_id, start_date, end_date, status from forms
            where team_id = p.team_id and end_date >= first and start_date <= last offset 0) a)
    ) as index`.execute(scope.db);
  return rows[0]!.index;
}

export type WaitingRow = OutlineRow & { dueOn: CalendarDate; charges: Charges; teamId: string | null };

/** For ids that `inboxIndex` returned in this same snapshot, and so has already checked. */
export function waitingRows({ db }: Scope, ids: string[]): Promise<WaitingRow[]> {
  return wideRows<WaitingRow>(
    db,
    sql`
    select ${outlineColumns}, ${selectFields(['dueOn', 'charges'])}, f.team_id as "teamId"
    from forms f where f.id = any((select ${ids}::uuid[])::uuid[])`,
  );
}

export async function inboxCounts(scope: Scope): Promise<Counts['inbox']> {
  // A form waits only on people who may read it, so the caller's own queue is counted without opening each form.
  const [, ...covered] = queuesOf(scope);
  const queues = [
    sql`select form_id, kind from form_waits where user_id = ${scope.caller.id}`,
    ...covered.map(
      ({ userId, takes }) =>
        sql`select w.form_id, w.kind from form_waits w, ${formOf('w.form_id', takes)} where w.user_id = ${userId}`,
    ),
  ];
  const { rows } = await sql<Counts['inbox']>`
    select count(*) filter (where kind = 'leave') as leave, count(*) filter (where kind = 'disciplinary') as disciplinary
    from (${sql.join(queues, sql` union `)}) w`.execute(scope.db);
  return rows[0]!;
}
