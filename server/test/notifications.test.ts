import { notificationEndpoints as endpoints, profileEndpoints } from '@hr-approval/core';
import { afterAll, expect, test } from 'vitest';

import { askLeave, decideOn, raiseCase, startTestServer } from './support';

const server = await startTestServer();
afterAll(() => server.close());

async function firm() {
  const company = await server.company({ people: { boss: {}, worker: { manager: 'boss' }, hr: { roles: ['hr'] } } });
  const askSick = (date) =>
    askLeave(company, company.people.worker, date, date, { leaveType: 'sick', reason: 'Migraine' });
  return { company, ...company.people, askSick };
}

const historyOf = async (person) => (await person.call(endpoints.list)).items;

test('a title says who and what happened, and nothing of the form', async () => {
  const { company, boss, worker, hr, askSick } = await firm();
  await decideOn(boss, await askSick('2027-04-05'), 'reject', 'Bring a report');
  await decideOn(hr, await raiseCase(company, boss, worker), 'approve', 'Final warning');

  const titles = async (person) => (await historyOf(person)).map(({ title }) => title);
  expect([await titles(worker), await titles(boss), await titles(hr)]).toEqual([
    ['A form about you has been concluded', 'Your form was rejected'],
    ['Your form was approved', 'A form from Worker is waiting for you'],
    ['A form from Boss is waiting for you'],
  ]);
});

test('only its owner marks a notification as read, alone or with the rest', async () => {
  const { boss, worker, askSick } = await firm();
  for (const date of ['2027-04-05', '2027-04-06', '2027-04-07']) await askSick(date);
  const ids = [(await historyOf(boss))[0].id];
  const unreadAfter = async (person, body) => {
    await person.call(endpoints.markRead, { body });
    return (await boss.call(profileEndpoints.counts)).unreadNotifications;
  };

  expect([
    await unreadAfter(worker, { ids }),
    await unreadAfter(worker, {}),
    await unreadAfter(boss, { ids: [] }),
  ]).toEqual([3, 3, 3]);
  expect([await unreadAfter(boss, { ids }), await unreadAfter(boss, {})]).toEqual([2, 0]);
});

test('deciding a form reads its notification, and no other', async () => {
  const { boss, hr, askSick } = await firm();
  const [decided, waiting] = [await askSick('2027-04-05'), await askSick('2027-04-06')];
  await decideOn(boss, decided, 'approve');

  expect([...(await historyOf(boss)), ...(await historyOf(hr))]).toMatchObject([
    { formId: waiting.id, read: false },
    { formId: decided.id, read: true },
    { formId: decided.id, read: false },
  ]);
});

test("a shared phone's push token belongs to whoever sent it last", async () => {
  const { company, boss, worker } = await firm();
  for (const person of [boss, boss, worker])
    await person.call(endpoints.savePushToken, { body: { token: 'phone', platform: 'ios' } });
  expect(await company.transact(({ db }) => db.selectFrom('push_tokens').selectAll().execute())).toMatchObject([
    { user_id: worker.id, token: 'phone', platform: 'ios' },
  ]);
});
