import { searchKey, sortKey } from '@hr-approval/core';
import { sql } from 'kysely';

import { jsonb } from '../db/json';
import type { OrgScope } from '../db/scope';
import type { PersonRecord } from '../people/person-queries';
import type { UnitRecord } from '../units/queries';

export interface KnownPerson extends PersonRecord {
  annualEntitled: number | null;
  annualUsed: number | null;
  /** The part of `annualEntitled` that was moved between years. */
  carried?: number | null;
}

/**
 * The people who sign in with one of the keys, everyone above them, and those whose login is one of `numbers` with
 * zeros in front. Subqueries keep each look-up on its index, however stale the planner's statistics are.
 */
export async function selectKnownPeople(
  { db }: OrgScope,
  keys: string[],
  numbers: string[],
  year: number,
): Promise<KnownPerson[]> {
  const { rows } = await sql<KnownPerson>`
    with recursive line (id) as (
      select coalesce((select id from users where login_key = key), (select id from users where email_key = key))
      from unnest(${keys}::text[]) key
      union
      select id from users
      where login_key >= '0' and login_key < '1' and (ltrim(login_key, '0') in (select unnest(${numbers}::text[]))) is true
      union
      select (select manager_id from users where id = line.id) from line
    )
    select u.id, u.display_name as "displayName", u.login, u.email, u.unit_id as "unitId", u.manager_id as "managerId",
      u.roles, u.active, b.entitled as "annualEntitled", b.used as "annualUsed", b.carried_in - b.carried_out as carried
    from line
    cross join lateral (select * from users where id = line.id limit 1) u
    left join lateral (select * from leave_balances where user_id = line.id and year = ${year} limit 1) b on true`.execute(
    db,
  );
  return rows;
}

export function selectAllUnits({ db }: OrgScope): Promise<UnitRecord[]> {
  return db.selectFrom('units').select(['id', 'name', 'parent_unit_id as parentUnitId']).orderBy('id').execute();
}

export async function insertUnits({ db, org }: OrgScope, units: UnitRecord[]): Promise<void> {
  const rows = units.map((unit) => ({ ...unit, nameKey: searchKey(unit.name), sortKey: sortKey(unit.name) }));
  await sql`
    insert into units (org_id, id, name, name_key, sort_key, parent_unit_id)
    select ${org.id}, unit.* from jsonb_to_recordset(${jsonb(rows)})
      as unit (id uuid, name text, "nameKey" text, "sortKey" text, "parentUnitId" uuid)`.execute(db);
}

/** Without this, the planner takes a freshly imported organisation for an empty one, and every look-up becomes a scan. */
export async function refreshStatistics({ db }: OrgScope): Promise<void> {
  await sql`analyze users, units, leave_balances`.execute(db);
}

/** Lets people be written in batches, although a manager or a freed address may come in a later one. */
export async function deferChecks({ db }: OrgScope): Promise<void> {
  await sql`set constraints all deferred`.execute(db);
}
