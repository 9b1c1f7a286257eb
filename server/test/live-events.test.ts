import {
  calendarEndpoints,
  chainEndpoints,
  delegationEndpoints,
  entitlementEndpoints,
  peopleEndpoints,
  unitEndpoints,
} from '@hr-approval/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { endSignIns } from '../src/auth/access-service';
import { askLeave, decideOn, listen, raiseCase, startTestServer, type TestServer } from './support';
import { runImport } from './support/people-import';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-02-01T08:00:00Z' });
});
afterAll(() => server.close());

const soon = (check) => vi.waitFor(check, { timeout: 10_000 });

async function firm() {
  const company = await server.company({
    people: {
      boss: {},
      worker: { manager: 'boss', entitled: 10 },
      peer: {},
      deputy: {},
      hr: { roles: ['hr'] },
      admin: { manager: 'boss' },
    },
  });
  return { company, ...company.people };
}

test('a change reaches those who may read the form, and nobody else', async () => {
  const { company, worker, boss, peer, admin } = await firm();
  const [ofBoss, ofPeer, ofAdmin] = await Promise.all([boss, peer, admin].map(listen));
  await raiseCase(company, boss, admin);
  const form = await askLeave(company, worker, '2027-04-05');
  const changed = { type: 'changed', forms: [{ id: form.id, version: form.version }] };

  await soon(() => expect(ofBoss.events.at(-1)).toMatchObject({ notification: { kind: 'waiting', formId: form.id } }));
  await soon(() => expect(ofAdmin.events).toEqual([{ type: 'ready' }, changed]));
  expect(ofPeer.events).toEqual([{ type: 'ready' }]);
});

test('a stand-in who loses a form hears that the lists changed, without its id', async () => {
  const { company, worker, boss, deputy } = await firm();
  await boss.call(delegationEndpoints.create, {
    body: { delegateId: deputy.id, startDate: '2027-02-01', endDate: '2027-02-02' },
  });
  const stream = await listen(deputy);
  const form = await askLeave(company, worker, '2027-04-05');
  await soon(() => expect(stream.events.at(-1)).toMatchObject({ notification: { kind: 'waiting' } }));
  await decideOn(boss, form, 'approve');
  await soon(() => expect(stream.events.at(-1)).toEqual({ type: 'changed', forms: [] }));
});

const sharedChanges = {
  'one figure for everyone': ({ people }) =>
    people.admin.call(entitlementEndpoints.fill, {
      params: { year: 2027 },
      body: { annualEntitled: 14, reason: 'Policy' },
    }),
  'an opened year': ({ people }) => people.admin.call(entitlementEndpoints.open, { params: { year: 2027 }, body: {} }),
  'an imported entitlement': (company) => runImport(company, 'login,name,annual leave\nworker,Worker,14'),
  'a holiday': ({ people }) =>
    people.admin.call(calendarEndpoints.addHoliday, { body: { date: '2027-04-23', name: 'Holiday' } }),
  'a new working week': ({ people }) =>
    people.admin.call(calendarEndpoints.saveSettings, {
      body: { version: 1, countedWeekdays: [1, 2, 3, 4, 5, 6], reminderDays: 2 },
    }),
  'a saved chain': ({ people, formTypeIds }) =>
    people.admin.call(chainEndpoints.save, {
      params: { id: formTypeIds.leave },
      body: { version: 1, steps: [{ resolver: 'manager' }] },
    }),
  'a moved unit': ({ people, units }) =>
    people.admin.call(unitEndpoints.update, { params: { id: units.Depot }, body: { version: 1, parentUnitId: null } }),
  'a new HR officer': ({ people }) =>
    people.admin.call(peopleEndpoints.update, { params: { id: people.peer.id }, body: { version: 1, roles: ['hr'] } }),
};

test.each(Object.keys(sharedChanges))('%s reaches the open apps of that organisation alone', async (name) => {
  const company = await server.company({
    people: { worker: { unit: 'Plant/Depot', entitled: { 2026: 10 } }, peer: {} },
  });
  const stranger = await listen((await server.company()).people.admin);
  const worker = await listen(company.people.worker);
  await sharedChanges[name](company);

  await soon(() => expect(worker.events).toEqual([{ type: 'ready' }, { type: 'changed', forms: [] }]));
  expect(stranger.events).toEqual([{ type: 'ready' }]);
});

test('a stream closes when its sign-in ends', async () => {
  const { company, boss } = await firm();
  const stream = await listen(boss);
  await company.transact((scope) => endSignIns(scope, [boss.id]));
  await soon(() => expect(stream.closed).toBe(true));
});
