import { approverIdsOf, type FormContent, type FormState } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import { instantText } from '../db/json';

type StoredField = Exclude<keyof FormState, 'content'>;

/** The column of each field that is stored as it is. */
const columnOf: Record<StoredField, string> = {
  id: 'id',
  orgId: 'org_id',
  formTypeId: 'form_type_id',
  requesterId: 'requester_id',
  requesterName: 'requester_name',
  subjectUserId: 'subject_user_id',
  subjectName: 'subject_name',
  status: 'status',
  version: 'version',
  createdAt: 'created_at',
  submittedAt: 'submitted_at',
  submittedOn: 'submitted_on',
  closedAt: 'closed_at',
  attachmentCount: 'attachment_count',
  eventCount: 'event_count',
  round: 'round',
  submittedData: 'submitted_data',
  chainVersion: 'chain_version',
  steps: 'steps',
  waiting: 'waiting',
  approvedIds: 'approved_ids',
  hrApproved: 'hr_approved',
  uncovered: 'uncovered',
  dueOn: 'due_on',
  overdueOn: 'overdue_on',
  remindOn: 'remind_on',
  actorIds: 'actor_ids',
  routedIds: 'routed_ids',
  routedHrIds: 'routed_hr_ids',
  outsiderIds: 'outsider_ids',
  charges: 'charges',
  correction: 'correction',
  needsRecount: 'needs_recount',
};
const storedFields = Object.keys(columnOf) as StoredField[];

export function selectFields(fields: StoredField[]): RawBuilder<unknown> {
  const valueOf = (column: string): string => (column.endsWith('_at') ? instantText(column) : column);
  return sql.raw(fields.map((field) => `${valueOf(`f.${columnOf[field]}`)} as "${field}"`).join(', '));
}

export const stateColumns = sql`${selectFields(storedFields)}, f.kind, f.data`;
export type StateRow = Omit<FormState, 'content'> & FormContent;

/** Extends the row in place: copying a row this wide costs more than reading it did. */
export function withContent<Row extends FormContent>(row: Row): Row & { content: FormContent } {
  return Object.assign(row, { content: { kind: row.kind, data: row.data } as FormContent });
}

export function stateOf(row: StateRow): FormState {
  const state: Record<string, unknown> = { content: { kind: row.kind, data: row.data } };
  for (const field of storedFields) state[field] = row[field];
  return state as unknown as FormState;
}

/** Columns that repeat parts of the state, for indexes and constraints. */
function derivedColumns(form: FormState): Record<(typeof derived)[number], unknown> {
  const holdsDates = form.status === 'pending' || (form.status === 'approved' && form.correction !== 'cancel');
  const leave = holdsDates && form.content.kind === 'leave' ? form.content.data : null;
  return {
    ...form.content,
    current_step_order: form.waiting?.step.order,
    approver_ids: approverIdsOf(form),
    start_date: leave?.startDate,
    end_date: leave?.endDate,
  };
}
const derived = ['kind', 'data', 'current_step_order', 'approver_ids', 'start_date', 'end_date'] as const;

export const writtenColumns = [...Object.values(columnOf), ...derived];

export function rowOf(form: FormState): Record<string, unknown> {
  const row: Record<string, unknown> = derivedColumns(form);
  for (const field of storedFields) row[columnOf[field]] = form[field];
  return row;
}
