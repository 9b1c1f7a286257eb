import type { Entitlement, OpeningOptions, PersonRef, YearOpening } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { OrgScope } from '../db/scope';

export interface EntitlementFigure {
  userId: string;
  /** The total, with what is carried in and out. */
  annualEntitled: number;
}

const entitlementColumns = sql`b.user_id as "userId", b.year, b.entitled as "annualEntitled", b.used as "annualUsed", b.base,
  b.carried_in as "carriedIn", b.carried_out as "carriedOut"`;

export function selectPerson({ db }: OrgScope, id: string): Promise<PersonRef | undefined> {
  return db.selectFrom('users').select(['id', 'display_name as displayName']).where('id', '=', id).executeTakeFirst();
}

export async function selectEntitlements({ db }: OrgScope, userId: string): Promise<Entitlement[]> {
  const { rows } = await sql<Entitlement>`
    select ${entitlementColumns} from leave_balances b where user_id = ${userId} order by year desc`.execute(db);
  return rows;
}

function figureRows(figures: EntitlementFigure[]): RawBuilder<unknown> {
  return sql`unnest(${figures.map(({ userId }) => userId)}::uuid[], ${figures.map(({ annualEntitled }) => annualEntitled)}::float8[])
    as figure (user_id, total)`;
}

/** Stores the figures, except those below the days used, and returns whose it stored. */
export async function upsertEntitlements(
  { db, org }: OrgScope,
  year: number,
  figures: EntitlementFigure[],
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    insert into leave_balances as b (org_id, user_id, year, base)
    select ${org.id}, user_id, ${year}, total from ${figureRows(figures)}
    on conflict (org_id, user_id, year) do update set base = excluded.base - b.carried_in + b.carried_out
      where b.used <= excluded.base
    returning user_id as id`.execute(db);
  return new Set(rows.map(({ id }) => id));
}

export async function insertWhereMissing({ db, org }: OrgScope, year: number, base: number): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into leave_balances (org_id, user_id, year, base)
    select ${org.id}, id, ${year}, ${base} from users where active
    on conflict do nothing`.execute(db);
  return Number(numAffectedRows);
}

/**
 * One row for each active person: last year's base, and the days that would move. What pending leave asks of the old
 * year stays there, or its final approval would be refused. It groups instead of joining, which stays linear even
 * when the planner's statistics are older than an import.
 */
function openingPlan(year: number, { carryForward, carryLimit }: OpeningOptions): RawBuilder<unknown> {
  const limit = carryForward ? (carryLimit ?? null) : 0;
  return sql`
    facts as (
      select user_id, max(old_base) as old_base, bool_or(opened) as opened, sum(asked) as asked,
        greatest(0, least(max(unused), ${limit}::float8 - max(carried_out))) as movable, max(unused) as unused
      from (
        select id as user_id, true as active, null::float8 as old_base, null::float8 as unused, null::float8 as carried_out,
          false as opened, 0::float8 as asked
        from users where active
        union all
        select user_id, false, base, entitled - used, carried_out, false, 0 from leave_balances where year = ${year - 1}
        union all
        select user_id, false, null, null, null, true, 0 from leave_balances where year = ${year}
        union all
        select requester_id, false, null, null, null, false, charge.value::float8
        from forms, jsonb_each_text(charges) charge
        where status = 'pending' and data->>'leaveType' = 'annual' and left(charge.key, 4) = ${String(year - 1)}
      ) fact
      group by user_id having bool_or(active)),
    plan as (
      select user_id, old_base, opened, movable, greatest(0, least(movable, unused - asked)) as moved from facts)`;
}

const openingSummary = sql`
  select count(*) filter (where not opened and old_base is not null) as copied,
    count(*) filter (where opened) as "alreadySet",
    count(*) filter (where not opened and old_base is null) as "withoutEntitlement",
    count(*) filter (where moved > 0) as "carriedPeople",
    coalesce(sum(moved), 0) as "carriedDays",
    coalesce(sum(movable - moved), 0) as "heldDays"
  from plan`;

export async function selectOpening({ db }: OrgScope, year: number, options: OpeningOptions): Promise<YearOpening> {
  const { rows } = await sql<YearOpening>`with ${openingPlan(year, options)} ${openingSummary}`.execute(db);
  return rows[0]!;
}

export async function applyOpening({ db, org }: OrgScope, year: number, options: OpeningOptions): Promise<YearOpening> {
  const { rows } = await sql<YearOpening>`
    with ${openingPlan(year, options)},
    credit as (
      insert into leave_balances as b (org_id, user_id, year, base, carried_in)
      select ${org.id}, user_id, ${year}, greatest(old_base, 0), moved from plan
      where old_base is not null and (moved > 0 or not opened)
      on conflict (org_id, user_id, year) do update set carried_in = b.carried_in + excluded.carried_in),
    debit as (
      update leave_balances b set carried_out = b.carried_out + plan.moved
      from plan where b.user_id = plan.user_id and b.year = ${year - 1} and plan.moved > 0)
    ${openingSummary}`.execute(db);
  return rows[0]!;
}
