import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

import type { CalendarDate } from './contract/common';

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface WorkCalendar {
  /** 1 is Monday and 7 is Sunday. */
  countedWeekdays: number[];
  holidays: { date: CalendarDate; halfDay: boolean }[];
}

/** What each date of a leave costs. Dates that cost nothing are absent. */
export type Charges = Record<CalendarDate, number>;

const dayInMs = 86_400_000;

// A bare date parses as UTC, which has no short or long days.
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / dayInMs;
}

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * dayInMs).toISOString().slice(0, 10);
}

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function rangesOverlap(a: DateRange, b: DateRange): boolean {
  return a.startDate <= b.endDate && b.startDate <= a.endDate;
}

/** The first date on which the most people are away together, or null if nobody is away beside another. */
export function busiestDate(
  absences: (DateRange & { userId: string })[],
): { date: CalendarDate; people: number } | null {
  // The number away rises only where an absence starts.
  const starts = absences.map(({ startDate }) => startDate).sort();
  const counts = starts.map((date) => {
    const away = absences.filter((absence) => rangesOverlap(absence, { startDate: date, endDate: date }));
    return { date, people: new Set(away.map(({ userId }) => userId)).size };
  });
  const most = Math.max(2, ...counts.map(({ people }) => people));
  return counts.find(({ people }) => people === most) ?? null;
}

// date-fns works in the device's zone, where clock changes can remove midnight but never noon.
function localNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function chargeDates(range: DateRange & { halfDay?: boolean }, calendar: WorkCalendar): Charges {
  const charges: Charges = {};
  if (range.endDate < range.startDate) return charges;
  for (const day of eachDayOfInterval({ start: localNoon(range.startDate), end: localNoon(range.endDate) })) {
    if (!calendar.countedWeekdays.includes(getISODay(day))) continue;
    const date = formatISO(day, { representation: 'date' });
    const holidays = calendar.holidays.filter((holiday) => holiday.date === date);
    if (holidays.some((holiday) => !holiday.halfDay)) continue;
    charges[date] = range.halfDay || holidays.length > 0 ? 0.5 : 1;
  }
  return charges;
}

export function totalDays(charges: Charges): number {
  return Object.values(charges).reduce((sum, days) => sum + days, 0);
}

export function daysByYear(charges: Charges): Map<number, number> {
  const years = new Map<number, number>();
  for (const [date, days] of Object.entries(charges)) years.set(yearOf(date), (years.get(yearOf(date)) ?? 0) + days);
  return years;
}

export function chargesWithin(charges: Charges, range: DateRange): Charges {
  return Object.fromEntries(
    Object.entries(charges).filter(([date]) => date >= range.startDate && date <= range.endDate),
  );
}

export function isWorkingDay(date: CalendarDate, calendar: WorkCalendar): boolean {
  return date in chargeDates({ startDate: date, endDate: date }, calendar);
}

/** How far ahead `addWorkingDays` looks, and so how many days of holidays it needs. */
export const lookAheadDays = 90;

export function addWorkingDays(from: CalendarDate, count: number, calendar: WorkCalendar): CalendarDate {
  let date = from;
  for (let left = count, tried = 0; left > 0 && tried < lookAheadDays; tried++) {
    date = shiftDate(date, 1);
    if (isWorkingDay(date, calendar)) left--;
  }
  return date;
}
