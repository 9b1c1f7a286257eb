import type { CalendarDate, Language } from '@hr-approval/core';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';

import { toLocalNoon } from './calendar-date';
import { i18n } from './i18n';

export interface Formats {
  language: Language;
  /** "16 Aug 2027", or as the date-fns `pattern` says. */
  date(date: CalendarDate, pattern?: string): string;
  /** "16 Aug", with the year unless it is this one. */
  shortDate(date: CalendarDate): string;
  /** "12 – 16 Aug", with the year unless it is this one. */
  dateRange(start: CalendarDate, end: CalendarDate): string;
  /** The day of an instant, on the phone's clock. */
  day(instant: string): string;
  dateTime(instant: string): string;
  /** "5 minutes ago", and the day once it is a week old. */
  ago(instant: string): string;
  number(value: number): string;
  /** "1 day", "2.5 days". */
  days(count: number): string;
  list(items: string[]): string;
}

const minuteMs = 60_000;
const weekMs = 7 * 24 * 60 * minuteMs;

function buildFormats(language: Language): Formats {
  const locale = language === 'tr' ? tr : enUS;
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const t = i18n.getFixedT(language);
  const dayPattern = (date: Date): string => (date.getFullYear() === new Date().getFullYear() ? 'd MMM' : 'd MMM yyyy');
  const dayOf = (date: Date): string => format(date, dayPattern(date), { locale });

  const formats: Formats = {
    language,
    date: (date, pattern = 'd MMM yyyy') => format(toLocalNoon(date), pattern, { locale }),
    shortDate: (date) => dayOf(toLocalNoon(date)),
    dateRange(start, end) {
      if (start === end) return formats.shortDate(start);
      if (start.slice(0, 4) !== end.slice(0, 4)) return `${formats.date(start)} – ${formats.date(end)}`;
      const sameMonth = start.slice(0, 7) === end.slice(0, 7);
      return `${formats.date(start, sameMonth ? 'd' : 'd MMM')} – ${formats.shortDate(end)}`;
    },
    day: (instant) => dayOf(new Date(instant)),
    dateTime: (instant) => `${formats.day(instant)}, ${format(new Date(instant), 'HH:mm')}`,
    ago(instant) {
      const age = Date.now() - Date.parse(instant);
      if (age < minuteMs) return t('common.justNow');
      if (age >= weekMs) return formats.day(instant);
      return formatDistanceStrict(new Date(instant), Date.now(), { locale, addSuffix: true });
    },
    number: (value) => numbers.format(value),
    days: (count) => t('common.days', { count }),
    list: (items) => items.join(', '),
  };
  return formats;
}

export const formatsByLanguage: Record<Language, Formats> = { en: buildFormats('en'), tr: buildFormats('tr') };
