import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { missingTurkishHolidays, turkishHolidays, turkishHolidayYears } from '../src';

const reference = new URL('../../../shared/data/turkey-holidays.json', import.meta.url);

test('matches the reference list, day for day', ({ skip }) => {
  skip(!existsSync(reference), '../shared/data/turkey-holidays.json is absent');
  expect(turkishHolidayYears.flatMap(turkishHolidays)).toEqual(JSON.parse(readFileSync(reference, 'utf8')));
});

test('eves are half days, and one date can carry two holidays', () => {
  const year = turkishHolidays(2027);
  expect(year.filter(({ halfDay }) => halfDay).map(({ date }) => date)).toEqual([
    '2027-03-08',
    '2027-05-15',
    '2027-10-28',
  ]);
  expect(year.filter(({ date }) => date === '2027-05-19')).toHaveLength(2);
});

test('offers nothing for a year whose feasts are unknown', () => {
  expect(turkishHolidays(2040)).toEqual([]);
});

test('leaves alone a date that is off already, but completes a half day', () => {
  const missing = missingTurkishHolidays(2027, [
    { date: '2027-01-01', name: 'New Year', halfDay: false },
    { date: '2027-03-08', name: 'Bridge day', halfDay: false },
    { date: '2027-04-23', name: 'Picnic', halfDay: true },
  ]).map(({ date }) => date);
  expect(missing).toHaveLength(15);
  expect(missing).toContain('2027-04-23');
  expect(missingTurkishHolidays(2027, turkishHolidays(2027))).toEqual([]);
});
