import { type DateRange, rangesOverlap } from '../calendar';
import type { FormContent } from '../contract/form-data';
import type { YearBalance } from '../contract/profile';
import { remainingDays } from '../leave';

/** What an inbox row says about approving the leave now. */
export interface LeaveOutlook {
  /** For leave over New Year, that of the year with less to spare. */
  balanceAfter: number | null;
  overdraws: boolean;
  teamAway: number | null;
}

export const noOutlook: LeaveOutlook = { balanceAfter: null, overdraws: false, teamAway: null };

export function leaveOutlook(
  content: FormContent,
  daysByYear: Map<number, number>,
  balances: YearBalance[],
  teamLeave: (DateRange & { userId: string })[],
): LeaveOutlook {
  if (content.kind !== 'leave') return noOutlook;
  const { leaveType, startDate, endDate } = content.data;
  if (!startDate || !endDate) return noOutlook;

  const dates = { startDate, endDate };
  const away = teamLeave.filter((leave) => rangesOverlap(leave, dates));
  const teamAway = new Set(away.map(({ userId }) => userId)).size;
  if (leaveType !== 'annual') return { balanceAfter: null, overdraws: false, teamAway };

  let balanceAfter = Infinity;
  for (const [year, days] of daysByYear) {
    const remaining = remainingDays(balances, year);
    if (remaining === null) return { balanceAfter: null, overdraws: true, teamAway };
    balanceAfter = Math.min(balanceAfter, remaining - days);
  }
  return { balanceAfter, overdraws: balanceAfter < 0, teamAway };
}
