import { type Charges, chargesWithin, daysByYear, totalDays, type WorkCalendar } from '../calendar';
import type { LeaveData } from '../contract/form-data';
import type { CorrectionInput } from '../contract/forms';
import { invalidField } from '../contract/problems';
import type { FieldChange } from '../contract/timeline';
import { chargeDraft, checkBalance, checkDateOrder, checkSomeDayCounts } from '../leave';
import type { FormChange } from './change';
import { sendBack } from './decisions';
import { fieldChanges } from './field-changes';
import { requireAction, requireComment } from './permissions';
import type { Actor, FormState } from './state';
import { including } from './waiting';

/** Whether today's calendar would charge the leave differently than it was charged. */
export function isMiscounted(leave: Omit<LeaveData, 'reason'>, charged: Charges, calendar: WorkCalendar): boolean {
  const due = Object.entries(chargeDraft(leave, calendar));
  return due.length !== Object.keys(charged).length || due.some(([date, days]) => charged[date] !== days);
}

function leaveOf({ content }: FormState): LeaveData {
  if (content.kind !== 'leave') throw new Error('Only leave has days to count.');
  return content.data;
}

function recharge(change: FormChange, charges: Charges, dates: Partial<LeaveData> = {}): FieldChange[] {
  const before = leaveOf(change.form);
  const data = { ...before, ...dates, workingDays: totalDays(charges) };
  change.set({ charges, content: { kind: 'leave', data }, submittedData: data });
  return fieldChanges(before, data);
}

/** Pending leave follows a change of the holidays or the counted week. */
export function recount(change: FormChange): FormChange {
  const { form, facts } = change;
  if (!isMiscounted(leaveOf(form), form.charges, facts.calendar)) return change;
  const charges = chargeDraft(leaveOf(form), facts.calendar);
  change.record('recount', null, { changes: recharge(change, charges) });
  return totalDays(charges) > 0 ? change : sendBack(change.record('return', null, { step: form.waiting?.step }));
}

function shorten(change: FormChange, input: CorrectionInput): FieldChange[] {
  const { startDate, endDate } = leaveOf(change.form);
  if (!startDate || !endDate) throw new Error('Approved leave has dates.');
  const kept = { startDate: input.startDate ?? startDate, endDate: input.endDate ?? endDate };
  checkDateOrder(kept);
  if (kept.startDate < startDate) throw invalidField('startDate', `The leave cannot start before ${startDate}.`);
  if (kept.endDate > endDate) throw invalidField('endDate', `The leave cannot end after ${endDate}.`);
  if (kept.startDate === startDate && kept.endDate === endDate)
    throw invalidField('endDate', 'The dates have not changed.');
  // The refund comes from what was charged, not from today's calendar.
  const charges = chargesWithin(change.form.charges, kept);
  checkSomeDayCounts(charges);
  return recharge(change, charges, kept);
}

export function correct(change: FormChange, actor: Actor, input: CorrectionInput): FormChange {
  const { form, facts } = change;
  requireAction('correct', actor, form);
  requireComment(input.comment);
  const leave = leaveOf(form);
  const changes =
    input.kind === 'shorten'
      ? shorten(change, input)
      : recharge(change, input.kind === 'recount' ? chargeDraft(leave, facts.calendar) : {});

  if (leave.leaveType === 'annual') {
    change.usedDays = daysByYear(change.form.charges);
    for (const [year, days] of daysByYear(form.charges))
      change.usedDays.set(year, (change.usedDays.get(year) ?? 0) - days);
    checkBalance(change.usedDays, facts.balances);
  }
  const needsRecount =
    input.kind === 'shorten' && isMiscounted(leaveOf(change.form), change.form.charges, facts.calendar);
  return change
    .set({ correction: input.kind, needsRecount, actorIds: including(form.actorIds, [actor.id]) })
    .record('correct', actor, { correction: input.kind, changes }, input.comment)
    .tell('corrected', [form.requesterId]);
}
