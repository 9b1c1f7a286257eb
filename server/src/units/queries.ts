import { type Page, type PageQuery, searchKey, sortKey, type Unit, type UnitListQuery } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { OrgScope, Scope } from '../db/scope';
import { readableBy } from '../forms/access-queries';
import { namePage, type NameSorted, toNamePage } from '../people/name-queries';

const unitColumns = sql`u.id, u.org_id as "orgId", u.name, u.parent_unit_id as "parentUnitId", u.version,
  (select p.name from units p where p.id = u.parent_unit_id) as "parentName"`;

const childOf = (parentId: string | null): RawBuilder<boolean> =>
  parentId ? sql`u.parent_unit_id = ${parentId}` : sql`u.parent_unit_id is null`;

/** A subquery: the unit's id and the ids of all the units under it. */
export function unitSubtree(unitId: string): RawBuilder<unknown> {
  return sql`(
    with recursive subtree (id) as (
      select ${unitId}::uuid
      union all
      select child.id from subtree join units child on child.parent_unit_id = subtree.id
    ) select id from subtree)`;
}

/** From the top down to the unit; empty if there is no such unit. */
export async function unitTrail({ db }: OrgScope, unitId: string): Promise<Unit[]> {
  const { rows } = await sql<Unit>`
    with recursive trail as (
      select units.*, 0 as height from units where id = ${unitId}
      union all
      select parent.*, height + 1 from trail join units parent on parent.id = trail.parent_unit_id
    ) select ${unitColumns} from trail u order by height desc`.execute(db);
  return rows;
}

export async function selectUnits({ db }: OrgScope, query: UnitListQuery): Promise<Page<Unit>> {
  const { rows } = await sql<NameSorted<Unit>>`
    select ${unitColumns}, u.sort_key as "sortKey" from units u
    where strpos(u.name_key, ${searchKey(query.q ?? '')}) > 0
      ${query.outside ? sql`and u.id not in ${unitSubtree(query.outside)}` : sql``}
      ${namePage(query)}`.execute(db);
  return toNamePage(rows, query);
}

export async function selectChildUnits(
  { db }: OrgScope,
  parentId: string | null,
  page: PageQuery,
): Promise<Page<Unit & { subUnits: number }>> {
  const { rows } = await sql<NameSorted<Unit & { subUnits: number }>>`
    select ${unitColumns}, u.sort_key as "sortKey",
      (select count(*) from units child where child.parent_unit_id = u.id) as "subUnits"
    from units u where ${childOf(parentId)} ${namePage(page)}`.execute(db);
  return toNamePage(rows, page);
}

export interface UnitFigures {
  headCount: number;
  waitingForms: number;
}

const fewPeople = 500;

/** Totals for each of the units, with all the units under it. */
export async function unitFigures({ db, caller }: Scope, unitIds: string[]): Promise<Map<string, UnitFigures>> {
  const { rows: subtree } = await sql<{ top: string; id: string; members: number }>`
    with recursive subtree (top, id, members) as (
      select id, id, members from units where id = any(${unitIds}::uuid[])
      union all
      select top, child.id, child.members from subtree join units child on child.parent_unit_id = subtree.id
    ) select * from subtree`.execute(db);

  // A few units are best counted from their people, and a whole company from its pending forms: no one plan suits both.
  const ofTheirPeople =
    subtree.reduce((sum, { members }) => sum + members, 0) <= fewPeople
      ? sql`f.requester_id = any(array(select id from users where unit_id = any(${subtree.map(({ id }) => id)}::uuid[])))`
      : sql`true`;
  const { rows: pending } = await sql<{ id: string | null; forms: number }>`
    select (select unit_id from users where id = requester_id) as id, sum(forms)::int as forms
    from (select requester_id, count(*) as forms from forms f
      where f.status = 'pending' and ${ofTheirPeople} and ${readableBy(caller)} group by 1) requesters
    group by 1`.execute(db);

  const formsOf = new Map(pending.map(({ id, forms }) => [id, forms]));
  const totals = new Map(unitIds.map((id) => [id, { headCount: 0, waitingForms: 0 }]));
  for (const { top, id, members } of subtree) {
    const total = totals.get(top)!;
    total.headCount += members;
    total.waitingForms += formsOf.get(id) ?? 0;
  }
  return totals;
}

export async function countMembers({ db }: OrgScope, unitId: string | null): Promise<number> {
  const { rows } = await sql<{ members: number }>`
    select count(*) as members from users
    where active and ${unitId ? sql`unit_id = ${unitId}` : sql`unit_id is null`}`.execute(db);
  return rows[0]?.members ?? 0;
}

export type UnitRecord = Pick<Unit, 'id' | 'name' | 'parentUnitId'>;

export async function hasNamesake({ db }: OrgScope, unit: UnitRecord): Promise<boolean> {
  const { rows } = await sql`
    select from units u
    where ${childOf(unit.parentUnitId)} and u.name_key = ${searchKey(unit.name)} and u.id <> ${unit.id}`.execute(db);
  return rows.length > 0;
}

export async function saveUnit({ db, org }: OrgScope, { id, name, parentUnitId }: UnitRecord): Promise<void> {
  await sql`
    insert into units (org_id, id, name, name_key, sort_key, parent_unit_id)
    values (${org.id}, ${id}, ${name}, ${searchKey(name)}, ${sortKey(name)}, ${parentUnitId})
    on conflict (org_id, id) do update set name = excluded.name, name_key = excluded.name_key,
      sort_key = excluded.sort_key, parent_unit_id = excluded.parent_unit_id, version = units.version + 1`.execute(db);
}

export interface UnitUse {
  people: number;
  inactivePeople: number;
  subUnits: number;
  chains: number;
}

export async function unitUse({ db }: OrgScope, unitId: string): Promise<UnitUse> {
  const step = JSON.stringify([{ when: { unitId } }]);
  const { rows } = await sql<UnitUse>`
    select count(*) filter (where active) as people, count(*) filter (where not active) as "inactivePeople",
      (select count(*) from units where parent_unit_id = ${unitId}) as "subUnits",
      (select count(*) from form_types where steps @> ${step}::text::jsonb) as chains
    from users where unit_id = ${unitId}`.execute(db);
  return rows[0]!;
}

export async function deleteUnitRow({ db }: OrgScope, unitId: string): Promise<void> {
  await sql`delete from units where id = ${unitId}`.execute(db);
}
