import type { OffboardingPlan } from '@hr-approval/core';
import { sql } from 'kysely';

import { jsonb } from '../db/json';
import type { OrgScope, Scope } from '../db/scope';
import { readableBy } from '../forms/access-queries';
import { countWaitingOn } from './chart-queries';

type Duties = Omit<OffboardingPlan, 'person' | 'soleRoles' | 'openForms'>;

export async function selectDuties({ db, caller, today }: Scope, userId: string): Promise<Duties> {
  const { rows } = await sql<Duties>`
    select
      (select count(*) from users where manager_id = ${userId} and active) as "directReports",
      ${countWaitingOn(sql`${userId}::uuid`, caller)} as "waitingForms",
      (select coalesce(json_agg(json_build_object('id', id, 'kind', kind, 'name', name) order by id), '[]')
       from form_types where steps @> ${jsonb([{ resolver: 'user', userId }])}) as chains,
      (select count(*) from delegations where user_id = ${userId} and end_date >= ${today}) as "coverGiven",
      (select count(*) from delegations where delegate_id = ${userId} and end_date >= ${today}) as "coverReceived"
  `.execute(db);
  return rows[0]!;
}

export async function selectOpenForms({ db, caller }: Scope, userId: string): Promise<OffboardingPlan['openForms']> {
  const { rows } = await sql<OffboardingPlan['openForms'][number]>`
    select f.id, f.kind, f.status, f.submitted_at as "submittedAt" from forms f
    where f.requester_id = ${userId} and f.status in ('pending', 'returned') and ${readableBy(caller)}
    order by f.id`.execute(db);
  return rows;
}

export interface CoverGiver {
  id: string;
  displayName: string;
}

/** Makes the successor the stand-in wherever the leaver is or will be, except for the successor themselves. */
export async function passOnCover({ db, today }: OrgScope, fromId: string, toId: string): Promise<CoverGiver[]> {
  const { rows } = await sql<CoverGiver>`
    update delegations d set delegate_id = ${toId}
    where delegate_id = ${fromId} and user_id <> ${toId} and end_date >= ${today}
    returning user_id as id, (select display_name from users where id = d.user_id) as "displayName"`.execute(db);
  return rows;
}

/** Ends present and future cover that these people give or provide. Returns those who had given it. */
export async function endCover({ db, today }: OrgScope, userIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    delete from delegations
    where end_date >= ${today} and (user_id = any(${userIds}::uuid[]) or delegate_id = any(${userIds}::uuid[]))
    returning user_id as id`.execute(db);
  return rows.map(({ id }) => id);
}
