import { rangesOverlap } from '../calendar';
import type { Absence } from '../contract/form-views';
import type { YearBalance } from '../contract/profile';
import { remainingDays } from '../leave';
import type { FormState } from './state';

type TeamLeave = Omit<Absence, 'displayName'>;

/** What an inbox row says about approving the leave now. */
export interface LeaveOutlook {
  /** For leave over New Year, that of the year with less to spare. */
  balanceAfter: number | null;
  overdraws: boolean;
  teamAway: number | null;
  teamAsked: number | null;
}

export const noOutlook: LeaveOutlook = { balanceAfter: null, overdraws: false, teamAway: null, teamAsked: null };

/** Counts people, not forms. */
export function countTeam(leave: TeamLeave[]): { teamAway: number; teamAsked: number } {
  const people = { approved: new Set<string>(), pending: new Set<string>() };
  for (const { status, userId } of leave) people[status].add(userId);
  return { teamAway: people.approved.size, teamAsked: people.pending.size };
}

export function leaveOutlook(
  { content, requesterId }: Pick<FormState, 'content' | 'requesterId'>,
  daysByYear: Map<number, number>,
  balances: YearBalance[],
  teamLeave: TeamLeave[],
): LeaveOutlook {
  if (content.kind !== 'leave') return noOutlook;
  const { leaveType, startDate, endDate } = content.data;
  if (!startDate || !endDate) return noOutlook;

  const dates = { startDate, endDate };
  const team = countTeam(teamLeave.filter((leave) => rangesOverlap(leave, dates) && leave.userId !== requesterId));
  if (leaveType !== 'annual') return { balanceAfter: null, overdraws: false, ...team };

  let balanceAfter = Infinity;
  for (const [year, days] of daysByYear) {
    const remaining = remainingDays(balances, year);
    if (remaining === null) return { balanceAfter: null, overdraws: true, ...team };
    balanceAfter = Math.min(balanceAfter, remaining - days);
  }
  return { balanceAfter, overdraws: balanceAfter < 0, ...team };
}
