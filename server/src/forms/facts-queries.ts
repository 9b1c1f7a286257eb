import {
  type Candidate,
  type FormFacts,
  type FormInput,
  type FormKind,
  type FormRecords,
  type FormState,
  type HeldLeave,
  lookAheadDays,
  type Role,
  type StepRule,
  type WorkCalendar,
  type YearBalance,
} from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import { instantText, wideRows } from '../db/json';
import type { OrgScope } from '../db/scope';
import { stateColumns, stateOf, type StateRow } from './columns';

export interface LoadOptions {
  lock?: 'wait' | 'skip';
  /** Holds the requester's balances too, so that a check of them stays true until the commit. */
  lockBalances?: boolean;
  /** What only a submission or an edit needs: the unit path, and whether the subject is a report. */
  drafting?: { data?: FormInput; subjectUserId?: string | null };
  /** The timeline, the attachments and the team's absences. */
  records?: boolean;
  /** People to put in the directory's `named` beside those whom the chains name. */
  people?: string[];
}

export interface LoadedForm {
  form: FormState;
  facts: FormFacts;
  records: FormRecords;
}

interface FactsRow {
  chainVersionNow: number;
  chainSteps: StepRule[];
  requesterNameNow: string;
  managerId: string | null;
  people: (Candidate & { roles: Role[]; managerId: string | null; delegate: Candidate | null })[] | null;
  holidays: WorkCalendar['holidays'] | null;
  balances: YearBalance[] | null;
  otherLeave: HeldLeave[] | null;
  unitPath?: string[];
  report?: FormFacts['report'];
}

type RecordsRow = { [K in keyof FormRecords]?: FormRecords[K] | null };

function dateOf(options: LoadOptions, field: 'startDate' | 'endDate'): RawBuilder<unknown> {
  const edited = options.drafting?.data;
  return edited ? sql`(select ${edited[field]}::date)` : sql.raw(`(f.data->>'${field}')::date`);
}

function draftingColumns({ subjectUserId }: NonNullable<LoadOptions['drafting']>): RawBuilder<unknown> {
  // Not `coalesce`: under row-level security it would keep the look-up from using the index.
  const subject = subjectUserId ? sql`${subjectUserId}::uuid` : sql`f.subject_user_id`;
  return sql`,
    array(
      with recursive path as (
        select r.unit_id as id where r.unit_id is not null
        union select u.parent_unit_id from path, lateral (select parent_unit_id from units where id = path.id offset 0) u
        where u.parent_unit_id is not null)
      select id from path) as "unitPath",
    (select json_build_object('id', s.id, 'displayName', s.display_name) from users s
      where s.id = ${subject} and s.active and r.id in (
        with recursive above as (
          select s.manager_id as id
          union select (select manager_id from users where id = above.id) from above where above.id is not null)
        select id from above)) as report`;
}

const recordColumns = sql`,
  (select json_agg(e order by e.id) from (
    select id, form_id as "formId", round, version, action, step_order as "stepOrder", actor_id as "actorId", actor_name as "actorName",
      comment, ${sql.raw(instantText('at'))} as at, detail
    from form_events where form_id = f.id) e) as timeline,
  (select json_agg(a order by a.id) from (
    select id, form_id as "formId", file_id as "fileId", name, mime_type as "mimeType", size_bytes as "sizeBytes",
      uploaded_by as "uploadedBy", ${sql.raw(instantText('uploaded_at'))} as "uploadedAt", deleted
    from attachments where form_id = f.id and not deleted and f.attachment_count > 0) a) as attachments,
  (select json_agg(o) from (
    select requester_id as "userId", requester_name as "displayName", start_date as "startDate", end_date as "endDate", status
    from forms where f.status = 'pending' and team_id = f.team_id and requester_id <> f.requester_id
      and start_date <= f.end_date and end_date >= f.start_date
    order by end_date limit 100) o) as "teamAbsences"`;

const personColumns = sql`id, display_name, active, roles, manager_id`;
const hasDuties = sql`active and roles && '{hr,admin}'`;

/** Everything is read in one statement, since round trips cost more than the reads do. */
function factColumns(scope: OrgScope, options: LoadOptions): RawBuilder<unknown> {
  const start = dateOf(options, 'startDate');
  const end = dateOf(options, 'endDate');
  return sql`
    t.version as "chainVersionNow", t.steps as "chainSteps", r.display_name as "requesterNameNow", r.manager_id as "managerId",
    (select json_agg(p) from (
      select id, display_name as "displayName", active, roles, manager_id as "managerId",
        (select (select json_build_object('id', id, 'displayName', display_name, 'active', active) from users where id = d.delegate_id)
          from delegations d
          where d.user_id = p.id and d.end_date >= ${scope.today} and d.start_date <= ${scope.today}) as delegate
      from (
        (select ${personColumns} from users where ${hasDuties} order by sort_key)
        union all
        select p.* from (select distinct unnest(
          array[r.manager_id, (select manager_id from users where id = r.manager_id)] || f.approver_ids || ${options.people ?? []}::uuid[]
          || array(select (step->>'userId')::uuid from jsonb_array_elements(f.steps || t.steps) step)) as wanted) ids,
          lateral (select ${personColumns} from users where id = wanted and not (${hasDuties}) offset 0) p) p) p) as people,
    (select json_agg(json_build_object('date', date, 'halfDay', half_day)) from holidays
      where date between least(${start}, ${scope.today}::date) and greatest(${end}, ${scope.today}::date + ${sql.lit(lookAheadDays)})) as holidays,
    (select json_agg(b) from (
      select year, entitled as "annualEntitled", used as "annualUsed" from leave_balances
      where user_id = r.id and year between extract(year from ${start})::int and extract(year from ${end})::int
      order by year ${sql.raw(options.lockBalances ? 'for no key update' : '')}) b) as balances,
    (select json_agg(o) from (
      select start_date as "startDate", end_date as "endDate", status, data->>'leaveType' as "leaveType", charges from forms
      where requester_id = r.id and start_date is not null and end_date >= date_trunc('year', ${start}::timestamp)::date
        and id is distinct from f.id and (status = 'pending' or (start_date <= ${end} and end_date >= ${start}))) o) as "otherLeave"
    ${options.drafting ? draftingColumns(options.drafting) : sql``}`;
}

const factTables = sql`join users r on r.id = f.requester_id join form_types t on t.id = f.form_type_id`;

function factsOf(scope: OrgScope, row: FactsRow): FormFacts {
  const people = row.people ?? [];
  const find = (id: string | null | undefined): (typeof people)[number] | null =>
    people.find((person) => person.id === id) ?? null;
  const manager = find(row.managerId);
  return {
    now: scope.now.toISOString(),
    today: scope.today,
    reminderDays: scope.org.reminderDays,
    calendar: { countedWeekdays: scope.org.countedWeekdays, holidays: row.holidays ?? [] },
    balances: row.balances ?? [],
    otherLeave: row.otherLeave ?? [],
    directory: {
      manager,
      manager2: find(manager?.managerId),
      named: people,
      hr: people.filter(({ roles }) => roles.includes('hr')),
      admins: people.filter(({ roles }) => roles.includes('admin')),
    },
    cover: people.flatMap(({ id, delegate }) => (delegate ? [{ userId: id, delegate }] : [])),
    chain: { version: row.chainVersionNow, steps: row.chainSteps },
    requester: { displayName: row.requesterNameNow, unitPath: row.unitPath ?? [] },
    report: row.report ?? null,
  };
}

const lockClauses = { none: '', wait: 'for no key update of f', skip: 'for no key update of f skip locked' };

export async function loadForms(
  scope: OrgScope,
  where: RawBuilder<unknown>,
  options: LoadOptions,
): Promise<LoadedForm[]> {
  // Locking in a subquery takes the form before its balances, and evaluates the facts on the row as locked.
  const rows = await wideRows<StateRow & FactsRow & RecordsRow>(
    scope.db,
    sql`
    select ${stateColumns}, ${factColumns(scope, options)} ${options.records ? recordColumns : sql``}
    from (select * from forms f where ${where} ${sql.raw(lockClauses[options.lock ?? 'none'])}) f ${factTables}`,
  );
  return rows.map((row) => ({
    form: stateOf(row),
    facts: factsOf(scope, row),
    records: { timeline: row.timeline ?? [], attachments: row.attachments ?? [], teamAbsences: row.teamAbsences ?? [] },
  }));
}

export interface NewForm {
  requesterId: string;
  formTypeId: string;
  data: FormInput;
  subjectUserId?: string | null;
  people?: string[];
}

/** The facts for a form that does not exist yet. Null if the person or the type does not either. */
export async function loadNewFormFacts(
  scope: OrgScope,
  draft: NewForm,
): Promise<{ kind: FormKind; facts: FormFacts } | null> {
  const { rows } = await sql<FactsRow & { kind: FormKind }>`
    select t.kind, ${factColumns(scope, { drafting: draft, people: draft.people })}
    from (
      select null::uuid as id, ${draft.requesterId}::uuid as requester_id, ${draft.formTypeId}::uuid as form_type_id,
        null::uuid as subject_user_id, '{}'::uuid[] as approver_ids, '[]'::jsonb as steps offset 0) f ${factTables}
    where t.active`.execute(scope.db);
  return rows[0] ? { kind: rows[0].kind, facts: factsOf(scope, rows[0]) } : null;
}
