import { type FormContent, type FormListQuery, type FormOutline, type FormRow, searchKey } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { Scope } from '../db/scope';
import { readableBy } from './access-queries';
import { attentionFilter } from './attention-queries';
import { selectFields } from './columns';

export type OutlineRow = Omit<FormOutline, 'content'> & FormContent;
export type DecidedRow = OutlineRow & NonNullable<FormRow['myDecision']>;

export const outlineColumns = sql`${selectFields([
  'id',
  'orgId',
  'formTypeId',
  'requesterId',
  'requesterName',
  'subjectUserId',
  'subjectName',
  'outsiderIds',
  'status',
  'version',
  'createdAt',
  'submittedAt',
  'submittedOn',
  'closedAt',
  'attachmentCount',
  'waiting',
  'approvedIds',
  'overdueOn',
  'uncovered',
  'correction',
  'needsRecount',
])}, f.kind, jsonb_array_length(f.steps) as "stepCount",
  f.data || case f.kind when 'leave' then '{"reason": ""}' else '{"description": ""}' end::jsonb as data`;

/** A subject must not be able to find out who raised a form by filtering on names. */
function raisedBy({ caller }: Scope, match: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(${match} and f.subject_user_id is distinct from ${caller.id})`;
}

function nameMatches(column: string, q: string): RawBuilder<unknown> {
  return sql`(select strpos(name_key, ${searchKey(q)}) > 0 from users where id = ${sql.ref(column)})`;
}

export function filters(scope: Scope, query: FormListQuery): RawBuilder<unknown> {
  const conditions: RawBuilder<unknown>[] = [readableBy(scope.caller)];
  // Literals, so that a prepared statement can use the partial indexes. Both are enumerations.
  if (query.kind) conditions.push(sql`f.kind = ${sql.lit(query.kind)}`);
  if (query.status) conditions.push(sql`f.status = ${sql.lit(query.status)}`);
  if (query.attention) conditions.push(attentionFilter(scope, query.attention));
  if (query.requesterId) conditions.push(raisedBy(scope, sql`f.requester_id = ${query.requesterId}`));
  if (query.approverId)
    conditions.push(sql`f.id in (select form_id from form_waits where user_id = ${query.approverId})`);
  if (query.q) {
    conditions.push(
      sql`(${raisedBy(scope, nameMatches('f.requester_id', query.q))} or ${nameMatches('f.subject_user_id', query.q)})`,
    );
  }
  return sql.join(conditions, sql` and `);
}

// `offset 0` keeps the look-up inside the loop, so that the scan follows the index's order and stops at the limit.
export function formOf(id: string, conditions: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`lateral (select *, xmin from forms f where f.id = ${sql.ref(id)} and ${conditions} offset 0) f`;
}

export async function decidedRows(scope: Scope, query: FormListQuery, after?: [string, string]): Promise<DecidedRow[]> {
  const mine = sql`actor_id = ${scope.caller.id} and action in ('approve', 'reject', 'return')`;
  const { rows } = await sql<DecidedRow>`
    select ${outlineColumns}, e.action, e.at
    from (select form_id, id, action, at from form_events where ${mine}) e, ${formOf('e.form_id', filters(scope, query))}
    where not exists (select from form_events where form_id = e.form_id and id > e.id and ${mine} offset 0)
      ${after ? sql`and (e.at, e.form_id) < (${after[0]}::timestamptz, ${after[1]}::uuid)` : sql``}
    order by e.at desc, e.form_id desc limit ${query.limit + 1}`.execute(scope.db);
  return rows;
}

const fewPeople = 200;

/** A rare name is found through its few people. A common one soon fills a page in the ordinary scan. */
async function formsToSearch(scope: Scope, q: string): Promise<RawBuilder<unknown>> {
  const { rows } = await sql<{ id: string }>`
    select id from users where strpos(name_key, ${searchKey(q)}) > 0 limit ${fewPeople + 1}`.execute(scope.db);
  if (rows.length > fewPeople) return sql`forms`;
  const ids = sql`${rows.map(({ id }) => id)}::uuid[]`;
  return sql`(select * from forms where requester_id = any(${ids}) or subject_user_id = any(${ids}) offset 0)`;
}

export async function newestRows(scope: Scope, query: FormListQuery, after?: string): Promise<OutlineRow[]> {
  const forms = query.q && !query.requesterId ? await formsToSearch(scope, query.q) : sql`forms`;
  const { rows } = await sql<OutlineRow>`
    select ${outlineColumns} from ${forms} f
    where ${filters(scope, query)} ${after ? sql`and f.id < ${after}` : sql``}
    order by f.id desc limit ${query.limit + 1}`.execute(scope.db);
  return rows;
}

export async function readableVersions(
  { db, caller }: Scope,
  ids: string[],
): Promise<{ id: string; version: number; subjectUserId: string | null }[]> {
  const { rows } = await sql<{ id: string; version: number; subjectUserId: string | null }>`
    select ${selectFields(['id', 'version', 'subjectUserId'])} from forms f where f.id = any(${ids}::uuid[]) and ${readableBy(caller)}`.execute(
    db,
  );
  return rows;
}
