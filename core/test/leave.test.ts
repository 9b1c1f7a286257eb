import { existsSync, readFileSync } from 'node:fs';

import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  addWorkingDays,
  busiestDate,
  chargeDates,
  checkLeave,
  daysByYear,
  problemOf,
  searchKey,
  sortKey,
  totalDays,
  yearOf,
} from '../src';

const weekdays = [1, 2, 3, 4, 5];
const whole = (date) => ({ date, halfDay: false });
const half = (date) => ({ date, halfDay: true });
const count = (startDate, endDate, holidays = [], { halfDay = false, countedWeekdays = weekdays } = {}) =>
  totalDays(chargeDates({ startDate, endDate, halfDay }, { countedWeekdays, holidays }));

describe('working days', () => {
  afterEach(() => vi.unstubAllEnvs());

  test('subtract a holiday once, and only on a counted day', () => {
    expect(count('2027-05-17', '2027-05-21', [whole('2027-05-19'), whole('2027-05-19')])).toBe(4);
    expect(count('2027-05-10', '2027-05-16', [half('2027-05-15'), whole('2027-05-16')])).toBe(5);
    expect(count('2027-05-10', '2027-05-16', [half('2027-05-15')], { countedWeekdays: [...weekdays, 6] })).toBe(5.5);
    expect(count('2027-10-28', '2027-10-28', [half('2027-10-28'), half('2027-10-28')])).toBe(0.5);
    expect(count('2027-10-28', '2027-10-28', [half('2027-10-28'), whole('2027-10-28')])).toBe(0);
  });

  test('charge a half day only on a day that counts at all', () => {
    expect(count('2027-10-28', '2027-10-28', [half('2027-10-28')], { halfDay: true })).toBe(0.5);
    expect(count('2027-10-29', '2027-10-29', [whole('2027-10-29')], { halfDay: true })).toBe(0);
    expect(count('2027-10-30', '2027-10-30', [], { halfDay: true })).toBe(0);
  });

  test.each(['America/Toronto', 'Europe/Istanbul', 'Pacific/Auckland', 'America/Santiago', 'Pacific/Kiritimati'])(
    'are the same dates all year in %s',
    (zone) => {
      const year = () =>
        chargeDates({ startDate: '2027-01-01', endDate: '2027-12-31' }, { countedWeekdays: weekdays, holidays: [] });
      vi.stubEnv('TZ', 'UTC');
      const inUtc = year();
      vi.stubEnv('TZ', zone);
      expect(new Date('2027-01-01T00:00:00Z').getTimezoneOffset()).not.toBe(0);
      expect(year()).toEqual(inUtc);
      expect(totalDays(inUtc)).toBe(261);
    },
  );

  test('are what a waiting time is counted in', () => {
    expect(addWorkingDays('2027-04-22', 2, { countedWeekdays: weekdays, holidays: [whole('2027-04-23')] })).toBe(
      '2027-04-27',
    );
  });
});

test('names match and sort as Turkish does', () => {
  expect(new Set([' isik ', 'IŞIK', 'Işık', 'İŞİK'].map(searchKey))).toEqual(new Set(['isik']));
  const alphabetical = [
    'Cem',
    'Cüneyt',
    'Çağrı',
    'Deniz',
    'Hülya',
    'Işık',
    'İpek',
    'Oya',
    'Ömer',
    'Suzan',
    'Şule',
    'Umut',
    'Ülkü',
  ];
  expect(alphabetical.toReversed().sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))).toEqual(alphabetical);
});

const casesFile = new URL('../../../shared/data/leave-cases.json', import.meta.url);
const cases = existsSync(casesFile) ? JSON.parse(readFileSync(casesFile, 'utf8')) : null;

describe('cases from other leave systems', () => {
  if (!cases) test.skip('need ../shared/data/leave-cases.json, which is absent');

  for (const { id, request, holidays, halfDayHolidays, existing, remainingByYear, expect: expected } of cases ?? []) {
    test(id, () => {
      const ample = { [yearOf(request.startDate)]: 99, [yearOf(request.endDate)]: 99 };
      const facts = {
        calendar: { countedWeekdays: weekdays, holidays: [...holidays.map(whole), ...halfDayHolidays.map(half)] },
        balances: Object.entries<number>(remainingByYear ?? ample).map(([year, left]) => ({
          year: Number(year),
          annualEntitled: left + 5,
          annualUsed: 5,
        })),
        otherLeave: existing,
      };
      expect(problemOf(() => checkLeave(request, facts))?.code).toBe(expected.refused);
      if (expected.refused) return;
      const charges = checkLeave(request, facts);
      expect(totalDays(charges)).toBe(expected.workingDays);
      if (expected.byYear) expect(Object.fromEntries(daysByYear(charges))).toEqual(expected.byYear);
    });
  }
});

test.each([
  ['nobody', [], null],
  ['one after the other', ['a 02 03', 'b 04 05'], null],
  ['a shared last and first day', ['b 04 05', 'a 02 04'], { date: '2027-08-04', people: 2 }],
  ['the earlier of two peaks', ['c 16 16', 'a 02 20', 'b 09 10'], { date: '2027-08-09', people: 2 }],
  ['a later and higher peak', ['a 02 20', 'b 03 03', 'c 09 16', 'd 16 17'], { date: '2027-08-16', people: 3 }],
])('the busiest date of %s', (_name, written, expected) => {
  const absences = written.map((text) => text.split(' '));
  expect(
    busiestDate(
      absences.map(([userId, from, to]) => ({ userId, startDate: `2027-08-${from}`, endDate: `2027-08-${to}` })),
    ),
  ).toEqual(expected);
});
