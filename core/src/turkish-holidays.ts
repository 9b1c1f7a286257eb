import { shiftDate } from './calendar';
import type { HolidayInput } from './contract/calendar';

// Law 2429. The two religious feasts follow the lunar calendar, so each year's first days are listed.
const feastStarts: Record<number, { ramazan: string; kurban: string }> = {
  2026: { ramazan: '03-20', kurban: '05-27' },
  2027: { ramazan: '03-09', kurban: '05-16' },
  2028: { ramazan: '02-26', kurban: '05-05' },
};

const fixedDays: [monthAndDay: string, name: string, halfDay?: true][] = [
  ['01-01', 'Yılbaşı'],
  ['04-23', 'Ulusal Egemenlik ve Çocuk Bayramı'],
  ['05-01', 'Emek ve Dayanışma Günü'],
  ['05-19', "Atatürk'ü Anma, Gençlik ve Spor Bayramı"],
  ['07-15', 'Demokrasi ve Millî Birlik Günü'],
  ['08-30', 'Zafer Bayramı'],
  ['10-28', 'Cumhuriyet Bayramı arifesi', true],
  ['10-29', 'Cumhuriyet Bayramı'],
];

export const turkishHolidayYears = Object.keys(feastStarts).map(Number);

function feast(name: string, firstDay: string, days: number): HolidayInput[] {
  return Array.from({ length: days + 1 }, (_, day) => ({
    date: shiftDate(firstDay, day - 1),
    name: day === 0 ? `${name} arifesi` : `${name} ${day}. gün`,
    halfDay: day === 0,
  }));
}

/** In date order. Empty for a year whose feasts are not known, since half a calendar would miscount leave. */
export function turkishHolidays(year: number): HolidayInput[] {
  const starts = feastStarts[year];
  if (!starts) return [];
  return [
    ...fixedDays.map(([day, name, halfDay = false]) => ({ date: `${year}-${day}`, name, halfDay })),
    ...feast('Ramazan Bayramı', `${year}-${starts.ramazan}`, 3),
    ...feast('Kurban Bayramı', `${year}-${starts.kurban}`, 4),
  ].sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

/** Those that the calendar lacks. A date that is off already, under whatever name, is left alone. */
export function missingTurkishHolidays(year: number, existing: HolidayInput[]): HolidayInput[] {
  return turkishHolidays(year).filter(
    (wanted) =>
      !existing.some(
        ({ date, name, halfDay }) => date === wanted.date && (name === wanted.name || wanted.halfDay || !halfDay),
      ),
  );
}
