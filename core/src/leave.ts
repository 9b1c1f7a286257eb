import {
  type Charges,
  chargeDates,
  type DateRange,
  daysBetween,
  daysByYear,
  rangesOverlap,
  totalDays,
  type WorkCalendar,
} from './calendar';
import type { LeaveType } from './contract/common';
import { formLimits, type LeaveDraft, type LeaveRequest } from './contract/form-data';
import type { BalanceEffect } from './contract/form-views';
import { fieldRefusal, invalidField, problemOf, Refusal } from './contract/problems';
import type { YearBalance } from './contract/profile';

/** Pending or approved leave, which holds its dates against other requests. */
export interface HeldLeave extends DateRange {
  status: 'pending' | 'approved';
  leaveType: LeaveType;
  charges: Charges;
}

export interface LeaveFacts {
  calendar: WorkCalendar;
  balances: YearBalance[];
  otherLeave: HeldLeave[];
}

export function checkDateOrder({ startDate, endDate }: DateRange): void {
  if (endDate < startDate) throw fieldRefusal('end_before_start', 'endDate', 'The end date is before the start date.');
}

export function checkLeaveDates(request: DateRange & { halfDay: boolean }): void {
  checkDateOrder(request);
  if (request.halfDay && request.startDate !== request.endDate) {
    throw fieldRefusal('half_day_range', 'halfDay', 'A half day must start and end on the same date.');
  }
  if (daysBetween(request.startDate, request.endDate) >= formLimits.leaveSpanDays) {
    throw invalidField('endDate', `One request may span at most ${formLimits.leaveSpanDays} days.`);
  }
}

export function checkSomeDayCounts(charges: Charges): void {
  if (totalDays(charges) === 0) throw fieldRefusal('no_working_days', 'endDate', 'These dates hold no working day.');
}

export function remainingDays(balances: YearBalance[], year: number): number | null {
  const balance = balances.find((candidate) => candidate.year === year);
  return balance ? balance.annualEntitled - balance.annualUsed : null;
}

export function checkBalance(wanted: Map<number, number>, balances: YearBalance[]): void {
  for (const [year, requested] of wanted) {
    if (requested <= 0) continue;
    const remaining = remainingDays(balances, year);
    if (remaining === null) {
      throw new Refusal('no_entitlement', `There is no annual entitlement for ${year}.`, { params: { year } });
    }
    if (requested > remaining) {
      throw new Refusal('insufficient_balance', `${year} has ${remaining} days left; this needs ${requested}.`, {
        params: { year, remaining, requested },
      });
    }
  }
}

/** Every rule for submitting leave. Returns what the request would cost. */
export function checkLeave(request: Omit<LeaveRequest, 'reason'>, facts: LeaveFacts): Charges {
  checkLeaveDates(request);
  const charges = chargeDates(request, facts.calendar);
  checkSomeDayCounts(charges);
  const clash = facts.otherLeave.find((other) => rangesOverlap(request, other));
  if (clash) {
    const { startDate, endDate } = clash;
    throw new Refusal('overlap', `This overlaps leave from ${startDate} to ${endDate}.`, {
      params: { startDate, endDate },
    });
  }
  if (request.leaveType === 'annual') checkBalance(daysByYear(charges), facts.balances);
  return charges;
}

/** A draft costs nothing until its dates make sense. */
export function chargeDraft(
  { startDate, endDate, halfDay }: Omit<LeaveDraft, 'reason'>,
  calendar: WorkCalendar,
): Charges {
  if (!startDate || !endDate) return {};
  const range = { startDate, endDate, halfDay };
  return problemOf(() => checkLeaveDates(range)) ? {} : chargeDates(range, calendar);
}

export function balanceEffects(charges: Charges, facts: Omit<LeaveFacts, 'calendar'>): BalanceEffect[] {
  const pending = facts.otherLeave.filter((other) => other.status === 'pending' && other.leaveType === 'annual');
  return [...daysByYear(charges)].map(([year, days]) => {
    const before = remainingDays(facts.balances, year);
    const otherPending = pending.reduce((sum, other) => sum + (daysByYear(other.charges).get(year) ?? 0), 0);
    return { year, days, before, after: before === null ? null : before - days, otherPending };
  });
}

/** Pending requests reserve nothing, so together they can ask for more than is left. */
export function wouldOverdraw(effects: BalanceEffect[]): boolean {
  return effects.some(({ after, otherPending }) => after === null || after < otherPending);
}
