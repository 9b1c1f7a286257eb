import { addWorkingDays, shiftDate } from '../calendar';
import { isEligible, isHrStep, type Stop } from '../routing';
import type { FormChange } from './change';
import { mayStandIn } from './permissions';
import { approverIdsOf, type FormFacts, type FormState, type WaitingStep } from './state';

/** Leave that starts within this many days goes to the top of the inbox. */
export const startsSoonDays = 3;

export const notWaiting = { waiting: null, uncovered: false, dueOn: null, overdueOn: null, remindOn: null } as const;

export function including(ids: string[], more: string[]): string[] {
  return [...new Set([...ids, ...more])];
}

function coverOf(form: FormState, facts: FormFacts): FormFacts['cover'] {
  const approverIds = approverIdsOf(form);
  return facts.cover.filter(({ userId }) => approverIds.includes(userId));
}

export function standInIds(form: FormState, facts: FormFacts): string[] {
  return coverOf(form, facts)
    .filter(({ delegate }) => delegate.active && mayStandIn(delegate.id, form))
    .map(({ delegate }) => delegate.id);
}

/** Flags a form whose approvers are all away with no stand-in who may take it, and tells those who can reassign it. */
export function reviewCover(change: FormChange): FormChange {
  const { form, facts } = change;
  const away = coverOf(form, facts).length;
  const uncovered = away > 0 && away === approverIdsOf(form).length && standInIds(form, facts).length === 0;
  if (uncovered === form.uncovered) return change;
  const admins = facts.directory.admins.filter((admin) => isEligible(admin, form));
  return change.note({ uncovered }).tell('uncovered', uncovered ? admins.map(({ id }) => id) : []);
}

function readersFor(form: FormState, { step, hrStep, reassigned }: WaitingStep): Partial<FormState> {
  const ids = step.approvers.map(({ id }) => id);
  if (reassigned || (!hrStep && step.resolver !== 'role')) return { routedIds: including(form.routedIds, ids) };
  // Administrators read every form anyway, for exactly as long as they hold the role.
  return hrStep && !step.notes.includes('no_hr') ? { routedHrIds: including(form.routedHrIds, ids) } : {};
}

function deadlines({ content }: FormState, facts: FormFacts): Partial<FormState> {
  const overdueOn = addWorkingDays(facts.today, facts.reminderDays, facts.calendar);
  const startDate = content.kind === 'leave' ? content.data.startDate : null;
  const startsSoonOn = startDate ? shiftDate(startDate, -startsSoonDays) : overdueOn;
  return { overdueOn, remindOn: overdueOn, dueOn: startsSoonOn < overdueOn ? startsSoonOn : overdueOn };
}

/** Puts the form in front of a step's approvers. A step that only changes hands keeps its deadlines. */
export function waitOn(change: FormChange, waiting: WaitingStep): void {
  const { form, facts } = change;
  const sameStep = form.waiting?.step.order === waiting.step.order;
  const told = sameStep ? [...approverIdsOf(form), ...standInIds(form, facts)] : [];
  change.set({
    waiting,
    ...readersFor(form, waiting),
    ...(sameStep ? {} : { ...deadlines(form, facts), uncovered: false }),
  });

  const deciders = [...approverIdsOf(change.form), ...standInIds(change.form, facts)];
  change.tell(
    'waiting',
    deciders.filter((id) => !told.includes(id)),
  );
  if (deciders.length === 0) change.tell('needs_approver', [form.requesterId]);
  reviewCover(change);
}

/** Records the skips on the way to a stop and waits there, unless the chain is complete. */
export function moveTo(change: FormChange, { steps, skipped, step }: Stop): void {
  change.set({ steps });
  for (const skip of skipped) change.record('skip', null, { step: skip });
  if (step) waitOn(change, { step, hrStep: isHrStep(step), reassigned: false });
}
