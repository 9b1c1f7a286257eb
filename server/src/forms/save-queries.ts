import { approverIdsOf, type FormChange } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import { jsonb } from '../db/json';
import type { OrgScope, Scope } from '../db/scope';
import { noticeWrites, readByActor } from '../notifications/queries';
import { readableBy } from './access-queries';
import { type Column, rowOf, writtenColumns } from './columns';

/** What a person does in answer to a notification. */
const answers = ['approve', 'reject', 'return', 'resubmit'];

const teamOf = (requesterId: string): string => `(select manager_id from users where id = ${requesterId} and active)`;
const namesOf = (columns: Column[]): string => columns.map(([name]) => name).join(', ');
const allColumns = sql.raw(namesOf(writtenColumns));

// The subquery hides the array's length. Knowing it, PostgreSQL would plan the statement anew on every call.
function idsOf(changes: FormChange[]): RawBuilder<unknown> {
  return sql`(select ${changes.map(({ form }) => form.id)}::uuid[])::uuid[]`;
}

function insertForms(changes: FormChange[]): RawBuilder<unknown> {
  const rows = changes.map(({ form }) => rowOf(form, writtenColumns));
  return sql`insert into forms (team_id, ${allColumns})
    select ${sql.raw(teamOf('c.requester_id'))}, ${allColumns} from jsonb_populate_recordset(null::forms, ${jsonb(rows)}) c`;
}

/** Sends only the columns that some change touched. */
function updateForms(changes: FormChange[]): RawBuilder<unknown> {
  const touched = writtenColumns.filter(([, valueOf]) =>
    changes.some(({ before, form }) => valueOf(before) !== valueOf(form)),
  );
  const rowsById = Object.fromEntries(changes.map(({ form }) => [form.id, rowOf(form, touched)]));
  const columns = sql.raw(namesOf(touched));
  const team = touched.some(([name]) => name === 'start_date') ? `team_id = ${teamOf('f.requester_id')},` : '';
  return sql`update forms f set ${sql.raw(team)}
      (${columns}) = (select ${columns} from jsonb_populate_record(null::forms, ${jsonb(rowsById)} -> f.id::text))
    where f.id = any(${idsOf(changes)})`;
}

/** One statement cannot both delete a row and insert it again, so those who still decide keep theirs. */
function* waitWrites(orgId: RawBuilder<unknown>, moved: FormChange[]): Generator<RawBuilder<unknown>> {
  const waits = moved.flatMap(({ form }) =>
    approverIdsOf(form).map((userId) => ({
      form_id: form.id,
      user_id: userId,
      kind: form.content.kind,
      due_on: form.dueOn,
    })),
  );
  const waitRows = sql`jsonb_populate_recordset(null::form_waits, ${jsonb(waits)})`;
  const someStay = moved.some(({ before, form }) => {
    const earlier = new Set(approverIdsOf(before));
    return approverIdsOf(form).some((id) => earlier.has(id));
  });
  if (moved.some(({ before }) => before.waiting)) {
    yield sql`delete from form_waits where form_id = any(${idsOf(moved)})
      ${someStay ? sql`and (form_id, user_id) not in (select form_id, user_id from ${waitRows})` : sql``}`;
  }
  if (waits.length > 0) {
    yield sql`insert into form_waits (org_id, form_id, user_id, kind, due_on)
      select ${orgId}, form_id, user_id, kind, due_on from ${waitRows}
      ${sql.raw(someStay ? 'on conflict (org_id, form_id, user_id) do update set due_on = excluded.due_on' : '')}`;
  }
}

function* writes(scope: OrgScope, changes: FormChange[]): Generator<RawBuilder<unknown>> {
  const orgId = sql`${scope.org.id}::uuid`;

  const created = changes.filter(({ before }) => before.version === 0);
  if (created.length > 0) yield insertForms(created);
  const updated = changes.filter(({ before }) => before.version > 0);
  if (updated.length > 0) yield updateForms(updated);

  const moved = changes.filter(({ before, form }) => before.waiting !== form.waiting);
  yield* waitWrites(orgId, moved);

  const events = changes.flatMap((change) => change.events);
  if (events.length > 0) {
    yield sql`insert into form_events (org_id, form_id, id, round, version, action, step_order, actor_id, actor_name, comment, at, detail)
      select ${orgId}, e.* from jsonb_to_recordset(${jsonb(events)}) e("formId" uuid, id int, round int, version int, action text,
        "stepOrder" int, "actorId" uuid, "actorName" text, comment text, at timestamptz, detail jsonb)`;
  }

  for (const { form, usedDays } of changes) {
    for (const [year, days] of usedDays) {
      yield sql`update leave_balances set used = used + ${days} where user_id = ${form.requesterId} and year = ${year}`;
    }
  }

  for (const { action, actorId, formId } of events) {
    if (actorId && answers.includes(action)) yield readByActor(actorId, formId);
  }

  const notices = changes.flatMap(({ notices }) => notices);
  if (notices.length > 0) yield* noticeWrites(scope, notices);
}

/** Stores forms with their history, inbox rows, balances and notifications in one statement. */
export function changesStatement(scope: OrgScope, changes: FormChange[]): RawBuilder<unknown> {
  const parts = [...writes(scope, changes)].map((write, index) => sql`${sql.raw(`write${index}`)} as (${write})`);
  return sql`with ${sql.join(parts)} select`;
}

/** Returns the stored files that went with it. */
export async function deleteForm(scope: OrgScope, id: string): Promise<string[]> {
  const { rows } = await sql<{ fileId: string }>`
    with gone as (delete from forms where id = ${id})
    select file_id as "fileId" from attachments where form_id = ${id} and not deleted`.execute(scope.db);
  return rows.map(({ fileId }) => fileId);
}

/** Undoes `work` alone if it throws, and leaves the transaction usable. */
export async function inSavepoint<T>(scope: OrgScope, work: () => Promise<T>): Promise<T> {
  await sql`savepoint item`.execute(scope.db);
  try {
    return await work();
  } catch (error) {
    await sql`rollback to savepoint item`.execute(scope.db);
    throw error;
  }
}

/** Two bulk decisions that take the same forms in one order cannot deadlock on them. */
export async function lockInOrder(scope: Scope, ids: string[]): Promise<void> {
  await sql`select from forms f where f.id = any(${ids}::uuid[]) and ${readableBy(scope.caller)} order by f.id for no key update`.execute(
    scope.db,
  );
}
