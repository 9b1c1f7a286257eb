import type { DateRange, LeaveType } from '@hr-approval/core';
import { sql } from 'kysely';

import type { Scope } from '../db/scope';
import { readableBy } from '../forms/access-queries';

export interface MonthOfLeave {
  login: string;
  displayName: string;
  unitName: string | null;
  /** Approved leave only. */
  days: Partial<Record<LeaveType, { working: number; calendar: number }>>;
  pendingForms: number;
}

/** Everyone with approved or pending leave in the range. Corrections are already in a form's dates and charges. */
export async function leaveWithin({ db, caller }: Scope, { startDate, endDate }: DateRange): Promise<MonthOfLeave[]> {
  const { rows } = await sql<MonthOfLeave>`
    with by_form as (
      select f.requester_id, f.data ->> 'leaveType' as leave_type, f.status = 'approved' as approved,
        (select sum(value::float8) from jsonb_each(f.charges) where key collate "C" between ${startDate} and ${endDate}) as working,
        case when (f.data -> 'halfDay')::boolean then 0.5::float8
          else least(f.end_date, ${endDate}::date) - greatest(f.start_date, ${startDate}::date) + 1 end as calendar
      from forms f
      where f.end_date >= ${startDate}::date and f.start_date <= ${endDate}::date and ${readableBy(caller)}
      offset 0 -- Or whole forms would be sorted, in place of these few figures.
    ), by_type as (
      select requester_id, leave_type, count(*) filter (where not approved) as pending,
        sum(working) filter (where approved) as working, sum(calendar) filter (where approved) as calendar
      from by_form group by 1, 2
    ), by_person as (
      select requester_id, sum(pending)::int as pending, jsonb_object_agg(leave_type,
        jsonb_build_object('working', coalesce(working, 0), 'calendar', coalesce(calendar, 0))) as days
      from by_type group by 1
    )
    select u.login, u.display_name as "displayName", units.name as "unitName", days, pending as "pendingForms"
    from by_person join users u on u.id = requester_id left join units on units.id = u.unit_id
    order by u.sort_key, u.id`.execute(db);
  return rows;
}
