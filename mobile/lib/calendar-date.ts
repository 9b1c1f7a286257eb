import type { CalendarDate } from '@hr-approval/core';
import { lightFormat } from 'date-fns/lightFormat';

/** Noon on the phone's own clock, which is the same day in every time zone and across clock changes. */
export function toLocalNoon(date: CalendarDate): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function fromLocalDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

// Making a formatter costs far more than using one.
const dayFormats: Record<string, Intl.DateTimeFormat> = {};

export function todayIn(timeZone: string): CalendarDate {
  // Swedish writes dates as YYYY-MM-DD.
  dayFormats[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return dayFormats[timeZone].format();
}
