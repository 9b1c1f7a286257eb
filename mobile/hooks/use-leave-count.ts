import {
  balanceEffects,
  chargeDraft,
  checkLeave,
  checkLeaveDates,
  problemOf,
  profileEndpoints,
  totalDays,
  type BalanceEffect,
  type Problem,
} from '@hr-approval/core';

import type { DraftValues } from '@/lib/draft';

import { useMe } from './use-me';
import { useResource } from './use-resource';

export interface LeaveCount {
  /** Null until the dates make sense and the calendar is known. */
  days: number | null;
  holidayNames: string[];
  balances: BalanceEffect[];
  problem: Problem | null;
}

const uncounted: LeaveCount = { days: null, holidayNames: [], balances: [], problem: null };

/** The server's own rules, over the cached calendar and balances, so the count is instant and works offline. */
export function useLeaveCount(values: DraftValues): LeaveCount {
  const { balances } = useMe();
  const calendar = useResource(profileEndpoints.calendar, {}).data;
  const { kind, leaveType, startDate, endDate, halfDay } = values;
  if (kind !== 'leave' || !startDate || !endDate) return uncounted;

  const request = { leaveType, startDate, endDate, halfDay };
  const datesProblem = problemOf(() => checkLeaveDates(request));
  if (datesProblem || !calendar) return { ...uncounted, problem: datesProblem };

  const facts = { calendar, balances, otherLeave: [] };
  const charges = chargeDraft(request, calendar);
  const withoutHolidays = chargeDraft(request, { ...calendar, holidays: [] });
  const holidays = calendar.holidays.filter(({ date }) => (charges[date] ?? 0) < (withoutHolidays[date] ?? 0));
  return {
    days: totalDays(charges),
    holidayNames: [...new Set(holidays.map((holiday) => holiday.name))],
    balances: leaveType === 'annual' ? balanceEffects(charges, facts) : [],
    problem: problemOf(() => checkLeave(request, facts)),
  };
}
