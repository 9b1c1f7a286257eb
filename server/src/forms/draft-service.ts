import {
  countAttachment,
  createDraft,
  decide,
  type DraftInput,
  editDraft,
  FormChange,
  type FormPreview,
  type FormType,
  type FormView,
  invalidField,
  type Page,
  previewOf,
  Refusal,
  requireAction,
  requireVersion,
  versionSeenBy,
} from '@hr-approval/core';
import { v7 as newId } from 'uuid';

import type { Scope } from '../db/scope';
import { loadNewFormFacts } from './facts-queries';
import { deleteForm } from './save-queries';
import { openForm, saveAndView, saveChanges } from './store';
import { startableTypes } from './type-queries';

type NewFormInput = DraftInput & { formTypeId: string };

export async function listFormTypes(scope: Scope): Promise<Page<FormType>> {
  return { items: await startableTypes(scope), nextCursor: null };
}

async function startDraft(scope: Scope, input: NewFormInput): Promise<FormChange> {
  const found = await loadNewFormFacts(scope, { ...input, requesterId: scope.caller.id });
  if (!found) throw invalidField('formTypeId', 'There is no such form type.');
  if (found.kind === 'disciplinary' && !(await startableTypes(scope)).some(({ id }) => id === input.formTypeId)) {
    throw new Refusal('not_allowed', 'Only approvers start disciplinary forms.');
  }
  const id = newId({ msecs: scope.now.getTime() });
  return createDraft(
    id,
    { id: input.formTypeId, orgId: scope.org.id, kind: found.kind },
    scope.caller,
    input,
    found.facts,
  );
}

export async function previewForm(scope: Scope, input: NewFormInput): Promise<FormPreview> {
  const { form, facts } = await startDraft(scope, input);
  return previewOf(form, facts, scope.caller);
}

export async function createForm(scope: Scope, input: NewFormInput & { submit: boolean }): Promise<FormView> {
  const change = await startDraft(scope, input);
  if (input.submit) decide(change, scope.caller, 'submit');
  return saveAndView(scope, change, { attachments: [], timeline: [], teamAbsences: [] });
}

export async function updateForm(scope: Scope, id: string, input: DraftInput & { version: number }): Promise<FormView> {
  const { form, facts, records } = await openForm(scope, id, { lock: 'wait', records: true, drafting: input });
  requireVersion(versionSeenBy(scope.caller, form), input.version);
  return saveAndView(scope, editDraft(new FormChange(form, facts), scope.caller, input), records);
}

/** Returns the stored files that went with the draft. */
export async function deleteDraft(scope: Scope, id: string, version?: number): Promise<string[]> {
  const { form } = await openForm(scope, id, { lock: 'wait' });
  if (version !== undefined) requireVersion(versionSeenBy(scope.caller, form), version);
  requireAction('delete', scope.caller, form);
  scope.announce({ forms: [{ id, audience: [form.requesterId] }] });
  return deleteForm(scope, id);
}

/** Refuses an upload that cannot succeed, before its bytes are accepted. */
export async function checkRoomForAttachment(scope: Scope, id: string): Promise<void> {
  const { form, facts } = await openForm(scope, id, {});
  countAttachment(new FormChange(form, facts), scope.caller, 'attach', '');
}

/** Locks the form and accounts for one file more or less. Returns the form's new version. */
export async function changeAttachments(
  scope: Scope,
  id: string,
  action: 'attach' | 'detach',
  fileName: string,
): Promise<number> {
  const { form, facts } = await openForm(scope, id, { lock: 'wait' });
  const change = countAttachment(new FormChange(form, facts), scope.caller, action, fileName);
  await saveChanges(scope, [change]);
  return change.form.version;
}
