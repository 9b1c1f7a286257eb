import { daysBetween, totalDays } from '../calendar';
import type { CalendarDate, PersonRef } from '../contract/common';
import type { FormContent } from '../contract/form-data';
import type { BalanceEffect, FormFlag, FormHeader, FormPreview, FormRow, FormView } from '../contract/form-views';
import { problemOf } from '../contract/problems';
import type { PlannedStep } from '../contract/steps';
import { balanceEffects, wouldOverdraw } from '../leave';
import { assumeApproved, planRoute } from '../routing';
import { FormChange } from './change';
import { type LeaveOutlook, noOutlook } from './outlook';
import { allowedActions, principalOf, type Standing } from './permissions';
import type { Actor, FormFacts, FormState } from './state';
import { routeIfSubmitted, startRound } from './submission';
import { startsSoonDays } from './waiting';

type ShownAsIs =
  | 'id'
  | 'orgId'
  | 'formTypeId'
  | 'requesterName'
  | 'subjectName'
  | 'createdAt'
  | 'submittedAt'
  | 'closedAt'
  | 'version'
  | 'attachmentCount';

/** What a list row needs of a form. */
export interface FormOutline
  extends Standing, Pick<FormState, ShownAsIs | 'submittedOn' | 'overdueOn' | 'uncovered' | 'needsRecount'> {
  content: FormContent;
  stepCount: number;
}

function urgencyOf({ content, overdueOn }: FormOutline, today: CalendarDate): FormHeader['urgency'] {
  if (!overdueOn) return null;
  const startDate = content.kind === 'leave' ? content.data.startDate : null;
  if (startDate && startDate < today) return 'started';
  if (startDate && daysBetween(today, startDate) <= startsSoonDays) return 'starts_soon';
  return overdueOn <= today ? 'waiting_long' : null;
}

function flagsOf(
  { content, waiting, submittedOn, uncovered, needsRecount }: FormOutline,
  overdraws: boolean,
): FormFlag[] {
  const flags: FormFlag[] = [];
  const startDate = content.kind === 'leave' ? content.data.startDate : null;
  if (waiting && startDate && submittedOn && startDate < submittedOn) flags.push('backdated');
  if (overdraws) flags.push('overdraws');
  if (waiting?.step.approvers.length === 0) flags.push('needs_approver');
  if (uncovered) flags.push('uncovered');
  if (needsRecount) flags.push('needs_recount');
  return flags;
}

/** The subject of a disciplinary form learns nothing of who raised it, or of how it was handled. */
const hiddenFromSubject = {
  requesterId: null,
  requesterName: null,
  stepCount: 0,
  attachmentCount: 0,
  submittedAt: null,
};

/** A version counts a form's changes, which is more than its subject may know. */
export function versionSeenBy(reader: PersonRef, form: Pick<FormState, 'version' | 'subjectUserId'>): number {
  return reader.id === form.subjectUserId ? 1 : form.version;
}

function headerOf(form: FormOutline, reader: Actor, today: CalendarDate, overdraws: boolean): FormHeader & FormContent {
  const approvers = form.waiting?.step.approvers;
  const header = {
    id: form.id,
    orgId: form.orgId,
    formTypeId: form.formTypeId,
    requesterId: form.requesterId,
    requesterName: form.requesterName,
    subjectUserId: form.subjectUserId,
    subjectName: form.subjectName,
    status: form.status,
    currentStepOrder: form.waiting?.step.order ?? null,
    currentApproverId: approvers?.length === 1 ? (approvers[0]?.id ?? null) : null,
    stepCount: form.stepCount,
    createdAt: form.createdAt,
    submittedAt: form.submittedAt,
    closedAt: form.closedAt,
    version: versionSeenBy(reader, form),
    daysPending: form.waiting && form.submittedOn ? daysBetween(form.submittedOn, today) : null,
    attachmentCount: form.attachmentCount,
    urgency: urgencyOf(form, today),
    onBehalfOf: principalOf(reader, form),
    correction: form.correction,
    flags: flagsOf(form, overdraws),
    allowedActions: allowedActions(reader, form),
    kind: form.content.kind,
    data: form.content.data,
  } as FormHeader & FormContent;
  if (reader.id !== form.subjectUserId) return header;
  return { ...header, ...hiddenFromSubject, createdAt: form.closedAt ?? form.createdAt };
}

export function rowOf(
  form: FormOutline,
  reader: Actor,
  today: CalendarDate,
  outlook: LeaveOutlook = noOutlook,
): FormRow {
  const { overdraws, ...figures } = outlook;
  return Object.assign(headerOf(form, reader, today, overdraws), figures, { myDecision: null });
}

function effectsOf({ content, charges, closedAt }: FormState, facts: FormFacts): BalanceEffect[] {
  const open = content.kind === 'leave' && content.data.leaveType === 'annual' && closedAt === null;
  return open ? balanceEffects(charges, facts) : [];
}

function upcomingSteps(form: FormState, { directory }: FormFacts): PlannedStep[] {
  if (!form.waiting) return [];
  const { step, hrStep } = form.waiting;
  return [
    step,
    ...planRoute(form.steps, form, directory, step.order + 1, assumeApproved(form, step.approvers, hrStep)),
  ];
}

export type FormRecords = Pick<FormView, 'attachments' | 'timeline' | 'teamAbsences'>;

export function viewOf(form: FormState, facts: FormFacts, records: FormRecords, reader: Actor): FormView {
  const limited = reader.id === form.subjectUserId;
  const isRequester = reader.id === form.requesterId;
  // A past approver keeps the form, but not a window on the requester's balance.
  const balances = isRequester || form.waiting ? effectsOf(form, facts) : [];
  const upcoming = upcomingSteps(form, facts);
  const outline = { ...form, stepCount: Math.max(form.steps.length, upcoming.at(-1)?.order ?? 0) };
  return Object.assign(headerOf(outline, reader, facts.today, wouldOverdraw(balances)), {
    limited,
    round: limited ? 1 : form.round,
    currentApprovers: form.waiting?.step.approvers ?? [],
    upcomingSteps: upcoming,
    balances,
    teamAbsences: form.waiting && !isRequester ? records.teamAbsences : [],
    attachments: limited ? [] : records.attachments,
    timeline: limited ? [] : records.timeline,
  });
}

/** Runs a real submission on a copy, so that the preview cannot drift from it. */
export function previewOf(form: FormState, facts: FormFacts, actor: Actor): FormPreview {
  return {
    workingDays: totalDays(form.charges),
    balances: effectsOf(form, facts),
    steps: routeIfSubmitted(form, facts),
    problem: problemOf(() => startRound(new FormChange(form, facts), actor)),
  };
}
