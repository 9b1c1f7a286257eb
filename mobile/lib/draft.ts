import type { FormInput, FormKind, FormRow, FormView, PersonRef } from '@hr-approval/core';
import { randomUUID } from 'expo-crypto';

/** Everything that the editor holds. `kind` decides which of the fields count. */
export interface DraftValues extends FormInput {
  kind: FormKind;
  subject: PersonRef | null;
}

export type DraftField = Exclude<keyof DraftValues, 'kind'>;

/** The server's copy that an edit started from. */
export interface DraftBase {
  formId: string;
  version: number;
  values: DraftValues;
}

export interface Draft {
  /** The form's id, or for a new form the idempotency key that creates it. */
  id: string;
  formTypeId: string;
  values: DraftValues;
  base: DraftBase | null;
  /** What was last sent without an answer, so the server may have it. */
  unanswered: DraftValues | null;
}

const fieldsOfKind: Record<FormKind, DraftField[]> = {
  leave: ['leaveType', 'startDate', 'endDate', 'halfDay', 'reason'],
  disciplinary: ['subject', 'incidentDate', 'category', 'description'],
};

export function blankValues(kind: FormKind): DraftValues {
  return {
    kind,
    leaveType: 'annual',
    startDate: null,
    endDate: null,
    halfDay: false,
    reason: '',
    subject: null,
    incidentDate: null,
    category: 'attendance',
    description: '',
  };
}

export function valuesOf(form: FormView | FormRow): DraftValues {
  const subject = form.subjectUserId ? { id: form.subjectUserId, displayName: form.subjectName ?? '' } : null;
  return { ...blankValues(form.kind), ...form.data, subject };
}

export function baseOf(form: FormView): DraftBase {
  return { formId: form.id, version: form.version, values: valuesOf(form) };
}

export function newDraft(formTypeId: string, values: DraftValues): Draft {
  return { id: randomUUID(), formTypeId, values, base: null, unanswered: null };
}

export function draftOf(form: FormView): Draft {
  return { id: form.id, formTypeId: form.formTypeId, values: valuesOf(form), base: baseOf(form), unanswered: null };
}

function comparable(values: DraftValues, field: DraftField): unknown {
  const value = field === 'subject' ? values.subject?.id : values[field];
  // The server trims text.
  return typeof value === 'string' ? value.trim() : value;
}

export function differingFields(a: DraftValues, b: DraftValues): DraftField[] {
  return fieldsOfKind[a.kind].filter((field) => comparable(a, field) !== comparable(b, field));
}

export function sameContent(a: DraftValues, b: DraftValues | null | undefined): boolean {
  return !!b && a.kind === b.kind && differingFields(a, b).length === 0;
}

/** Whether `form` holds text that this draft has never seen, which saving would overwrite. */
export function changedElsewhere({ base, values, unanswered }: Draft, form: FormView): boolean {
  if (!base || form.version <= base.version) return false;
  const theirs = valuesOf(form);
  return ![base.values, values, unanswered].some((known) => sameContent(theirs, known));
}

export function requestBodyOf(values: DraftValues): { data: Partial<FormInput>; subjectUserId?: string | null } {
  const { leaveType, startDate, endDate, halfDay, reason, incidentDate, category, description } = values;
  if (values.kind === 'leave') return { data: { leaveType, startDate, endDate, halfDay, reason } };
  return { data: { incidentDate, category, description }, subjectUserId: values.subject?.id ?? null };
}
