import { calendarEndpoints, formEndpoints, oversightEndpoints, profileEndpoints } from '@hr-approval/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
});
afterAll(() => server.close());

/** With pending leave from Monday 19 to Saturday 24 April. */
async function setUp() {
  const company = await server.company({ people: { officer: { roles: ['hr'] }, worker: { entitled: 20 } } });
  const { worker } = company.people;
  const data = { startDate: '2027-04-19', endDate: '2027-04-24' };
  const { id } = await worker.call(formEndpoints.create, {
    body: { formTypeId: company.formTypeIds.leave, data, submit: true },
  });
  const form = () => worker.call(formEndpoints.get, { params: { id } });
  const days = async () => ((await form()).data as { workingDays: number }).workingDays;
  return { ...company.people, form, days };
}

test('adding, changing and deleting a holiday each recount pending leave, and are audited', async () => {
  const { admin, days } = await setUp();
  const { id } = await admin.call(calendarEndpoints.addHoliday, {
    body: { date: '2027-04-20', name: ' Founding day ' },
  });
  const params = { id };
  expect(await days()).toBe(4);
  await admin.call(calendarEndpoints.editHoliday, { params, body: { halfDay: true } });
  expect(await days()).toBe(4.5);
  expect(await admin.call(calendarEndpoints.editHoliday, { params, body: { date: '2027-06-01' } })).toEqual({
    id,
    orgId: expect.any(String),
    date: '2027-06-01',
    name: 'Founding day',
    halfDay: true,
  });
  expect(await days()).toBe(5);
  await admin.call(calendarEndpoints.editHoliday, { params, body: { date: '2027-04-21' } });
  expect(await days()).toBe(4.5);
  await admin.call(calendarEndpoints.removeHoliday, { params });
  expect(await days()).toBe(5);
  expect((await admin.attempt(calendarEndpoints.removeHoliday, { params })).status).toBe(404);

  expect((await admin.call(oversightEndpoints.audit, { query: { limit: 2 } })).items).toMatchObject([
    { action: 'holiday.removed', before: { date: '2027-04-21' }, after: null },
    { action: 'holiday.changed', before: { date: '2027-06-01' }, after: { date: '2027-04-21' } },
  ]);
});

test('a holiday is refused twice, and with a date that does not exist', async () => {
  const { admin } = await setUp();
  const add = (date: string, name: string) => admin.attempt(calendarEndpoints.addHoliday, { body: { date, name } });
  await add('2027-04-20', 'One');
  expect((await add('2027-04-20', 'One')).problem?.code).toBe('name_taken');
  expect((await add('2027-02-30', 'Never')).problem?.fields).toMatchObject([{ field: 'date' }]);
  const { result } = await add('2027-04-20', 'Two');
  const renamed = await admin.attempt(calendarEndpoints.editHoliday, {
    params: { id: result!.id },
    body: { name: 'One' },
  });
  expect(renamed.problem?.code).toBe('name_taken');
});

test("Turkey's public holidays are added once, and listed by year in pages", async () => {
  const { admin, days } = await setUp();
  const add = (year: number) => admin.attempt(calendarEndpoints.addTurkishHolidays, { body: { year } });
  const { result } = await add(2027);
  expect(result?.added).toHaveLength(17);
  expect(await days()).toBe(4);
  expect((await add(2027)).result).toEqual({ added: [] });
  expect((await add(2028)).result?.added).toHaveLength(17);
  expect((await add(2031)).problem?.detail).toContain('2026, 2027, 2028');

  const first = await admin.call(calendarEndpoints.holidays, { query: { year: 2027, limit: 12 } });
  const rest = await admin.call(calendarEndpoints.holidays, { query: { year: 2027, cursor: first.nextCursor! } });
  expect([...first.items, ...rest.items]).toEqual(result?.added);
});

test('counting Saturday recounts pending leave, for this organisation only', async () => {
  const [{ admin, worker, days }, other] = [await setUp(), await setUp()];
  expect(await admin.call(calendarEndpoints.settings)).toEqual({
    countedWeekdays: [1, 2, 3, 4, 5],
    reminderDays: 2,
    version: 1,
  });
  const body = { countedWeekdays: [6, 1, 2, 3, 4, 5, 5], reminderDays: 3, version: 1 };
  expect(await admin.call(calendarEndpoints.saveSettings, { body })).toEqual({
    countedWeekdays: [1, 2, 3, 4, 5, 6],
    reminderDays: 3,
    version: 2,
  });
  expect(await days()).toBe(6);
  expect((await worker.call(profileEndpoints.calendar)).countedWeekdays).toContain(6);
  expect((await admin.attempt(calendarEndpoints.saveSettings, { body })).status).toBe(409);
  expect((await other.admin.call(calendarEndpoints.settings)).version).toBe(1);
  expect(await other.days()).toBe(5);
});

test.each([{ countedWeekdays: [] }, { reminderDays: 0 }, { reminderDays: 31 }])(
  'refuses the setting %o',
  async (bad) => {
    const { admin } = (await server.company()).people;
    const { problem } = await admin.attempt(calendarEndpoints.saveSettings, {
      body: { countedWeekdays: [1], reminderDays: 2, version: 1, ...bad },
    });
    expect(problem?.fields).toMatchObject([{ field: Object.keys(bad)[0] }]);
  },
);

test('approved leave that a new holiday touches is listed for correction, until the holiday goes', async () => {
  const { admin, officer, form, days } = await setUp();
  const { id, version } = await form();
  await officer.call(formEndpoints.decide, { params: { id }, body: { action: 'approve', version } });
  const listed = async () => (await admin.call(oversightEndpoints.overview)).forms.needs_recount;
  const holiday = await admin.call(calendarEndpoints.addHoliday, { body: { date: '2027-04-20', name: 'Late notice' } });
  expect([await days(), await listed()]).toEqual([5, 1]);
  await admin.call(calendarEndpoints.removeHoliday, { params: { id: holiday.id } });
  expect(await listed()).toBe(0);
});
