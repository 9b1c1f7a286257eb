import { calendarEndpoints, formEndpoints } from '@hr-approval/core';
import { afterAll, expect, test } from 'vitest';

import { hashSecret } from '../src/auth/secrets';
import { startTestServer } from './support';

const server = await startTestServer();
afterAll(() => server.close());

/** An administrator whom the process has just served, and who then loses the role behind its back. */
async function formerAdmin() {
  const company = await server.company({ people: { ada: { roles: ['admin'] } } });
  const { ada, admin } = company.people;
  await ada.call(calendarEndpoints.holidays);
  const change = (fields) =>
    company.transact(({ db }) => db.updateTable('users').set(fields).where('id', '=', ada.id).execute());
  await change({ roles: ['employee'] });
  return { ada, admin, change };
}

test('the first read after losing a role is refused', async () => {
  const { ada } = await formerAdmin();
  expect((await ada.attempt(formEndpoints.list, { query: { all: '1' } })).status).toBe(403);
});

test('the first write after losing a role stores nothing', async () => {
  const { ada, admin } = await formerAdmin();
  const body = { date: '2027-03-01', name: 'Sample' };
  expect((await ada.attempt(calendarEndpoints.addHoliday, { body })).status).toBe(403);
  expect((await admin.call(calendarEndpoints.holidays)).items).toEqual([]);
});

test('the first call after gaining a role is served', async () => {
  const { ada, change } = await formerAdmin();
  expect((await ada.attempt(calendarEndpoints.holidays)).status).toBe(403);
  await change({ roles: ['employee', 'admin'] });
  expect((await ada.attempt(calendarEndpoints.holidays)).status).toBe(200);
});

test('work gets no rows under rights that have gone, and its early write is undone', async () => {
  const { ada } = await formerAdmin();
  const served = [];
  await server.database.asTokenHolder({ tokenHash: hashSecret(ada.token), mode: 'write' }, async ({ db, caller }) => {
    const raise = db.updateTable('users').set((eb) => ({ version: eb('version', '+', 1) }));
    const { version } = await raise.where('id', '=', ada.id).returning('version').executeTakeFirstOrThrow();
    served.push({ roles: caller.roles, version });
  });
  expect(served).toEqual([{ roles: ['employee'], version: 2 }]);
});
