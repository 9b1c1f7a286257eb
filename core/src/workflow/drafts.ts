import { totalDays } from '../calendar';
import type { FormKind } from '../contract/common';
import type { FormContent, FormInput } from '../contract/form-data';
import { fieldRefusal, invalidField, Refusal } from '../contract/problems';
import { chargeDraft } from '../leave';
import { FormChange } from './change';
import { requireAction } from './permissions';
import type { Actor, FormFacts, FormState } from './state';
import { notWaiting } from './waiting';

export interface DraftInput {
  data: FormInput;
  /** Left out, the subject stays as it is. */
  subjectUserId?: string | null;
}

function contentOf(kind: FormKind, input: FormInput, facts: FormFacts): Pick<FormState, 'content' | 'charges'> {
  if (kind === 'disciplinary') {
    const { incidentDate, category, description } = input;
    return { content: { kind, data: { incidentDate, category, description } }, charges: {} };
  }
  const { leaveType, startDate, endDate, halfDay, reason } = input;
  const charges = chargeDraft(input, facts.calendar);
  const content: FormContent = {
    kind,
    data: { leaveType, startDate, endDate, halfDay, reason, workingDays: totalDays(charges) },
  };
  return { content, charges };
}

export function reportAsSubject(facts: FormFacts): Pick<FormState, 'subjectUserId' | 'subjectName'> {
  if (facts.report) return { subjectUserId: facts.report.id, subjectName: facts.report.displayName };
  throw fieldRefusal('not_a_report', 'subjectUserId', 'The subject must be one of your active reports.');
}

function subjectOf(form: FormState, subjectUserId: DraftInput['subjectUserId'], facts: FormFacts): Partial<FormState> {
  if (subjectUserId === undefined || subjectUserId === form.subjectUserId) return {};
  if (form.content.kind === 'leave') throw invalidField('subjectUserId', 'A leave form has no subject.');
  if (form.round > 0)
    throw invalidField('subjectUserId', 'The subject cannot change once the form has been submitted.');
  return subjectUserId === null ? { subjectUserId, subjectName: null } : reportAsSubject(facts);
}

export function editDraft(change: FormChange, actor: Actor, input: DraftInput): FormChange {
  const { form, facts } = change;
  requireAction('edit', actor, form);
  return change.set({
    ...contentOf(form.content.kind, input.data, facts),
    ...subjectOf(form, input.subjectUserId, facts),
  });
}

export function createDraft(
  id: string,
  type: { id: string; orgId: string; kind: FormKind },
  actor: Actor,
  input: DraftInput,
  facts: FormFacts,
): FormChange {
  const blank: FormState = {
    id,
    orgId: type.orgId,
    formTypeId: type.id,
    ...contentOf(type.kind, input.data, facts),
    requesterId: actor.id,
    requesterName: actor.displayName,
    subjectUserId: null,
    subjectName: null,
    status: 'draft',
    version: 0,
    createdAt: facts.now,
    submittedAt: null,
    submittedOn: null,
    closedAt: null,
    attachmentCount: 0,
    eventCount: 0,
    round: 0,
    submittedData: null,
    chainVersion: null,
    steps: [],
    approvedIds: [],
    hrApproved: false,
    ...notWaiting,
    actorIds: [],
    routedIds: [],
    routedHrIds: [],
    outsiderIds: [],
    correction: null,
    needsRecount: false,
  };
  return new FormChange(blank, facts).set(subjectOf(blank, input.subjectUserId, facts));
}

export const attachmentsPerForm = 10;

/** A draft has no history, so a file leaves a trace only once others have seen the form. */
export function countAttachment(
  change: FormChange,
  actor: Actor,
  action: 'attach' | 'detach',
  fileName: string,
): FormChange {
  const { form } = change;
  requireAction('attach', actor, form);
  if (action === 'attach' && form.attachmentCount >= attachmentsPerForm) {
    throw new Refusal('too_many_attachments', `A form holds at most ${attachmentsPerForm} files.`);
  }
  change.set({ attachmentCount: form.attachmentCount + (action === 'attach' ? 1 : -1) });
  return form.round > 0 ? change.record(action, actor, { fileName }) : change;
}
