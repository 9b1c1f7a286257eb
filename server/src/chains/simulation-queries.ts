import type { Candidate, FormKind, Role, StepRule } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { OrgScope, Scope } from '../db/scope';
import { readableBy } from '../forms/access-queries';

export interface Draft {
  kind: FormKind;
  steps: StepRule[];
}

export interface RequesterRow {
  id: string;
  displayName: string;
  sortKey: string;
  unitName: string | null;
  /** Of the units at or above theirs, those that a condition names. */
  unitPath: string[];
  manager: Candidate | null;
  manager2: Candidate | null;
}

/** People whom routing cannot tell apart, so that one of them answers for all. */
export interface Likeness {
  likeness: string;
  people: number;
  sampleId: string;
}

function namedIds({ steps }: Draft): string[] {
  return steps.flatMap(({ userId }) => userId ?? []);
}

/** Everyone who may start the form, as `u`, with their manager `m`, that manager's `m2` and the units that count. */
function requesters({ kind, steps }: Draft): RawBuilder<unknown> {
  return sql`
    users u
    left join users m on m.id = u.manager_id
    left join users m2 on m2.id = m.manager_id
    cross join (
      with recursive under as (
        select id, id as top from units where id = any(${steps.flatMap(({ when }) => when?.unitId ?? [])}::uuid[])
        union all select units.id, under.top from under join units on units.parent_unit_id = under.id)
      select jsonb_object_agg(id, tops) as paths from (select id, jsonb_agg(top order by top) as tops from under group by id) unit
    ) conditions
    where u.active ${
      kind === 'leave'
        ? sql``
        : sql`and ('approver' = any(u.roles) or u.id in (select manager_id from users where active))`
    }`;
}

const unitPath = sql`coalesce(conditions.paths -> u.unit_id::text, '[]')`;

/** Routing knows a person by name only if a step names them; otherwise by being active and by their duties. */
function likeness(draft: Draft): RawBuilder<string> {
  const standings = ['u', 'm', 'm2']
    .map((alias) => sql.raw(alias))
    .map(
      (person) => sql`case when ${person}.id = any(${namedIds(draft)}::uuid[]) then ${person}.id::text
      else concat(${person}.active, 'hr' = any(${person}.roles), 'admin' = any(${person}.roles)) end`,
    );
  return sql`concat_ws('/', ${sql.join(standings)}, ${unitPath})`;
}

export async function selectLikenesses({ db }: OrgScope, draft: Draft): Promise<Likeness[]> {
  const { rows } = await sql<Likeness>`
    select ${likeness(draft)} as likeness, count(*) as people, min(u.id::text collate "C") as "sampleId"
    from ${requesters(draft)} group by 1`.execute(db);
  return rows;
}

function candidate(alias: string): RawBuilder<Candidate | null> {
  const person = sql.raw(alias);
  return sql`case when ${person}.id is not null
    then json_build_object('id', ${person}.id, 'displayName', ${person}.display_name, 'active', ${person}.active) end`;
}

async function selectRequesters({ db }: OrgScope, draft: Draft, rest: RawBuilder<unknown>): Promise<RequesterRow[]> {
  const { rows } = await sql<RequesterRow>`
    select u.id, u.display_name as "displayName", u.sort_key as "sortKey", (select name from units where id = u.unit_id) as "unitName",
      ${unitPath} as "unitPath", ${candidate('m')} as manager, ${candidate('m2')} as manager2
    from ${requesters(draft)} and ${rest}`.execute(db);
  return rows;
}

export function selectRequestersById(scope: OrgScope, draft: Draft, ids: string[]): Promise<RequesterRow[]> {
  return selectRequesters(scope, draft, sql`u.id = any(${ids}::uuid[])`);
}

export function selectRequestersLike(
  scope: OrgScope,
  draft: Draft,
  likenesses: string[],
  { after, limit }: { after?: [sortKey: string, id: string]; limit: number },
): Promise<RequesterRow[]> {
  const beyond = after ? sql`and (u.sort_key, u.id) > (${after[0]}, ${after[1]}::uuid)` : sql``;
  return selectRequesters(
    scope,
    draft,
    sql`${likeness(draft)} = any(${likenesses}::text[]) ${beyond} order by u.sort_key, u.id limit ${limit}`,
  );
}

/** Those whom a step can reach whoever the requester is. */
export async function selectStandingApprovers(
  { db }: OrgScope,
  draft: Draft,
): Promise<(Candidate & { roles: Role[] })[]> {
  const { rows } = await sql<Candidate & { roles: Role[] }>`
    select id, display_name as "displayName", active, roles from users
    where id = any(${namedIds(draft)}::uuid[] || array(select id from users where active and roles && '{hr,admin}'))
    order by sort_key`.execute(db);
  return rows;
}

export async function countPendingForms({ db, caller }: Scope, formTypeId: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from forms f where f.status = 'pending' and f.form_type_id = ${formTypeId} and ${readableBy(caller)}`.execute(
    db,
  );
  return rows[0]!.count;
}
