import {
  type BulkResult,
  type Colleague,
  type Page,
  requireAction,
  correct,
  type CorrectionInput,
  decide,
  type DecisionAction,
  FormChange,
  type FormRecords,
  type FormState,
  type FormView,
  reassign,
  Refusal,
  requireVersion,
  versionSeenBy,
  viewOf,
} from '@hr-approval/core';

import { recordAudit } from '../audit/record-audit';
import type { Scope } from '../db/scope';
import type { ColleagueSearch } from '../profile/queries';
import { findColleagues } from '../profile/service';
import type { LoadOptions } from './facts-queries';
import { inSavepoint, lockInOrder } from './save-queries';
import { openForm, saveAndView, saveChanges } from './store';

interface Decision {
  action: DecisionAction;
  comment?: string | null;
  version: number;
}

/** The order of checks is visible, current, allowed, valid, so the loser of a race hears that the form changed. */
async function beginChange(
  scope: Scope,
  id: string,
  version: number,
  options: LoadOptions,
): Promise<[FormChange, FormRecords]> {
  const { form, facts, records } = await openForm(scope, id, { lock: 'wait', ...options });
  requireVersion(versionSeenBy(scope.caller, form), version);
  return [new FormChange(form, facts), records];
}

function needsOf(action: DecisionAction): LoadOptions {
  return action === 'submit' || action === 'resubmit' ? { drafting: {} } : { lockBalances: action === 'approve' };
}

export async function viewForm(scope: Scope, id: string): Promise<FormView> {
  const { form, facts, records } = await openForm(scope, id, { records: true });
  return viewOf(form, facts, records, scope.caller);
}

export async function decideForm(scope: Scope, id: string, { action, comment, version }: Decision): Promise<FormView> {
  const [change, records] = await beginChange(scope, id, version, { records: true, ...needsOf(action) });
  return saveAndView(scope, decide(change, scope.caller, action, comment), records);
}

async function decideOneOfMany(
  scope: Scope,
  formId: string,
  { action, comment, version }: Decision,
): Promise<BulkResult> {
  try {
    return await inSavepoint(scope, async () => {
      const [change] = await beginChange(scope, formId, version, needsOf(action));
      if (change.form.content.kind !== 'leave')
        throw new Refusal('not_allowed', 'Disciplinary forms are decided one at a time.');
      await saveChanges(scope, [decide(change, scope.caller, action, comment)]);
      return { formId, ok: true, status: 200, version: change.form.version, problem: null };
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { formId, ok: false, status: error.problem.status, version: null, problem: error.problem };
  }
}

export async function decideForms(scope: Scope, items: (Decision & { formId: string })[]): Promise<BulkResult[]> {
  await lockInOrder(
    scope,
    items.map(({ formId }) => formId),
  );
  const results: BulkResult[] = [];
  for (const item of items) results.push(await decideOneOfMany(scope, item.formId, item));
  return results;
}

export async function reassignmentCandidates(
  scope: Scope,
  id: string,
  query: ColleagueSearch,
): Promise<Page<Colleague>> {
  const { form } = await openForm(scope, id, {});
  requireAction('reassign', scope.caller, form);
  const parties = [form.requesterId, form.subjectUserId ?? [], form.outsiderIds].flat();
  return findColleagues(scope, { ...query, except: parties });
}

export async function reassignForm(
  scope: Scope,
  id: string,
  input: { userId: string; comment?: string | null; version: number },
): Promise<FormView> {
  const [change, records] = await beginChange(scope, id, input.version, { records: true, people: [input.userId] });
  const person = change.facts.directory.named.find((candidate) => candidate.id === input.userId) ?? null;
  reassign(change, scope.caller, person, input.comment);
  const approvers = ({ waiting }: FormState): unknown => ({
    approvers: waiting?.step.approvers.map(({ displayName }) => displayName),
  });
  await auditChange(scope, 'form.reassigned', change, input.comment, approvers);
  return saveAndView(scope, change, records);
}

export async function correctForm(scope: Scope, id: string, input: CorrectionInput): Promise<FormView> {
  const [change, records] = await beginChange(scope, id, input.version, { records: true, lockBalances: true });
  correct(change, scope.caller, input);
  const days = ({ content }: FormState): unknown =>
    content.kind === 'leave' && {
      startDate: content.data.startDate,
      endDate: content.data.endDate,
      workingDays: content.data.workingDays,
    };
  await auditChange(scope, 'form.corrected', change, input.comment, days);
  return saveAndView(scope, change, records);
}

function auditChange(
  scope: Scope,
  action: 'form.reassigned' | 'form.corrected',
  { before, form }: FormChange,
  reason: string | null | undefined,
  describe: (form: FormState) => unknown,
): Promise<void> {
  return recordAudit(scope, {
    action,
    formId: form.id,
    targetId: form.requesterId,
    targetName: form.requesterName,
    reason,
    before: describe(before),
    after: describe(form),
  });
}
