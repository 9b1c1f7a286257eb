import { addWorkingDays, isWorkingDay } from '../calendar';
import type { PersonRef } from '../contract/common';
import { fieldRefusal } from '../contract/problems';
import type { PlannedStep } from '../contract/steps';
import { type Candidate, isEligible, nextStop, refOf } from '../routing';
import type { FormChange } from './change';
import { requireAction, requireComment } from './permissions';
import { type Actor, approverIdsOf, type FormState, type WaitingStep } from './state';
import { including, moveTo, reviewCover, standInIds, waitOn } from './waiting';

function sameStop(a: PlannedStep, b: PlannedStep): boolean {
  const ids = new Set(a.approvers.map(({ id }) => id));
  return a.order === b.order && ids.size === b.approvers.length && b.approvers.every(({ id }) => ids.has(id));
}

function followsManager({ step, reassigned }: WaitingStep): boolean {
  return !reassigned && (step.resolver === 'manager' || step.resolver === 'manager2');
}

/** Those from whom a step is taken stop reading the form, unless they have acted on it. */
function takeAway(form: FormState, ids: string[]): Partial<FormState> {
  const stays = (id: string): boolean => !ids.includes(id);
  return { routedIds: form.routedIds.filter(stays), routedHrIds: form.routedHrIds.filter(stays) };
}

function resolveAgain(change: FormChange, waiting: WaitingStep, actor: PersonRef | null): FormChange {
  const { form, facts } = change;
  // With `hrApproved` off, running out of steps adds an HR step: only a person's decision completes a chain.
  const stop = nextStop(form.steps, waiting.step.order, form, facts.directory, { ...form, hrApproved: false });
  if (!stop.step || sameStop(stop.step, waiting.step)) return reviewCover(change);
  if (followsManager(waiting) || waiting.reassigned) change.set(takeAway(form, approverIdsOf(form)));
  moveTo(change, stop);
  return change.record('reroute', actor, { step: stop.step, previous: waiting.step.approvers });
}

/** After people's jobs or rights changed. A step that reached one person stays with them while they are eligible. */
export function reroute(change: FormChange): FormChange {
  const { form, facts } = change;
  if (!form.waiting) return change;
  const holder = facts.directory.named.find(({ id }) => id === approverIdsOf(form)[0]);
  const stays = (form.waiting.reassigned || followsManager(form.waiting)) && isEligible(holder, form);
  return stays ? reviewCover(change) : resolveAgain(change, form.waiting, null);
}

/** Moves a started manager step to whoever is the requester's manager now. */
export function followNewManager(change: FormChange, actor: PersonRef): FormChange {
  const { waiting } = change.form;
  return waiting && followsManager(waiting) ? resolveAgain(change, waiting, actor) : change;
}

export function reassign(
  change: FormChange,
  actor: Actor,
  person: Candidate | null,
  comment?: string | null,
): FormChange {
  const { form } = change;
  requireAction('reassign', actor, form);
  requireComment(comment);
  if (!form.waiting || !isEligible(person, form)) {
    throw fieldRefusal(
      'not_eligible',
      'userId',
      'The step can go only to an active person who is not a party to the form.',
    );
  }
  return giveTo(change, form.waiting, actor, person, comment);
}

function giveTo(
  change: FormChange,
  waiting: WaitingStep,
  actor: Actor,
  person: Candidate,
  comment?: string | null,
): FormChange {
  const { form } = change;
  const step: PlannedStep = { ...waiting.step, approvers: [refOf(person)], notes: [] };
  change.record('reassign', actor, { step, previous: waiting.step.approvers }, comment);
  change.set(takeAway(form, approverIdsOf(form)));
  waitOn(change, { ...waiting, step, reassigned: true });
  return change;
}

/** Gives a leaver's own step to their successor. A step held through a role stays with that role. */
export function handOver(change: FormChange, actor: Actor, successor: Candidate): FormChange {
  const { waiting } = change.form;
  const personal = waiting && (waiting.reassigned || (!waiting.hrStep && waiting.step.resolver !== 'role'));
  return personal && isEligible(successor, change.form) ? giveTo(change, waiting, actor, successor) : change;
}

export function addOutsiders(change: FormChange, userIds: string[]): FormChange {
  return reroute(change.note({ outsiderIds: including(change.form.outsiderIds, userIds) }));
}

/** At most once a working day, from the day on which the step became overdue. */
export function remind(change: FormChange): FormChange {
  const { form, facts } = change;
  if (!form.remindOn || form.remindOn > facts.today || !isWorkingDay(facts.today, facts.calendar)) return change;
  return change
    .note({ remindOn: addWorkingDays(facts.today, 1, facts.calendar) })
    .tell('reminder', [...approverIdsOf(form), ...standInIds(form, facts)]);
}
