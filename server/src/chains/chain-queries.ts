import type { ChainVersion, FormKind, NamedStep, StepRule } from '@hr-approval/core';
import { sql } from 'kysely';

import { jsonb } from '../db/json';
import type { OrgScope } from '../db/scope';

export interface StoredChain {
  id: string;
  kind: FormKind;
  name: string;
  active: boolean;
  version: number;
  steps: StepRule[];
  savedAt: string;
  savedBy: string | null;
}

export async function selectChains({ db }: OrgScope, id?: string): Promise<StoredChain[]> {
  const { rows } = await sql<StoredChain>`
    select t.id, t.kind, t.name, t.active, t.version, t.steps, v.saved_at as "savedAt", v.saved_by as "savedBy"
    from form_types t left join chain_versions v on v.form_type_id = t.id and v.version = t.version
    ${id ? sql`where t.id = ${id}` : sql``}
    order by t.kind desc`.execute(db);
  return rows;
}

type Mentions = Map<string, { name: string; active: boolean }>;

/** The people and units that the steps name, by id. */
export async function selectMentions(
  { db }: OrgScope,
  steps: StepRule[],
): Promise<Record<'users' | 'units', Mentions>> {
  const { rows } = await sql<{ id: string; name: string; active: boolean; person: boolean }>`
    select id, display_name as name, active, true as person from users
    where id = any(${steps.flatMap(({ userId }) => userId ?? [])}::uuid[])
    union all
    select id, name, true, false from units
    where id = any(${steps.flatMap(({ when }) => when?.unitId ?? [])}::uuid[])`.execute(db);
  const byId = (person: boolean): Mentions =>
    new Map(rows.filter((row) => row.person === person).map((row) => [row.id, row]));
  return { users: byId(true), units: byId(false) };
}

export async function updateChain({ db }: OrgScope, id: string, version: number, steps: StepRule[]): Promise<void> {
  await db
    .updateTable('form_types')
    .set({ version, steps: jsonb(steps) })
    .where('id', '=', id)
    .execute();
}

export async function insertChainVersion(
  { db, org, now }: OrgScope,
  {
    formTypeId,
    version,
    steps,
    savedBy,
  }: { formTypeId: string; version: number; steps: NamedStep[]; savedBy: string | null },
): Promise<void> {
  await db
    .insertInto('chain_versions')
    .values({
      org_id: org.id,
      form_type_id: formTypeId,
      version,
      steps: jsonb(steps),
      saved_at: now,
      saved_by: savedBy,
    })
    .execute();
}

export async function selectChainVersions(
  { db }: OrgScope,
  id: string,
  below: number,
  limit: number,
): Promise<ChainVersion[]> {
  const { rows } = await sql<ChainVersion>`
    select version, saved_at as "savedAt", saved_by as "savedBy", steps,
      (select steps from chain_versions where form_type_id = v.form_type_id and version = v.version - 1) as "previousSteps"
    from chain_versions v
    where form_type_id = ${id} and version < ${below}
    order by version desc limit ${limit}`.execute(db);
  return rows;
}
