import { formEndpoints, shiftDate } from '@hr-approval/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  approveBy,
  askLeave,
  decideOn,
  leaveBody,
  postgresUrl,
  readForm,
  startTestServer,
  tryDecision,
  usedDaysOf,
  type TestServer,
} from './support';

// The embedded database runs one transaction at a time, so races are real only on a PostgreSQL server.
const rounds = postgresUrl ? 100 : 5;
const workdays = Array.from({ length: rounds }, (_, index) =>
  shiftDate('2027-02-01', Math.floor(index / 5) * 7 + (index % 5)),
);
const codes = (outcomes) => outcomes.map(({ problem }) => problem?.code ?? 'ok').sort();

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-11T08:00:00Z', settings: { DATABASE_POOL_SIZE: '32' } });
});
afterAll(() => server.close());

async function firm(entitled: number) {
  const officers = Object.fromEntries(
    Array.from({ length: 8 }, (_, index) => [`hr${index}`, { roles: ['hr' as const] }]),
  );
  const company = await server.company({ people: { worker: { entitled }, ...officers } });
  return { company, worker: company.people.worker, hr: Object.keys(officers).map((key) => company.people[key]) };
}

test('32 simultaneous approvals give one winner, one history entry and one charge', { timeout: 300_000 }, async () => {
  const { company, worker, hr } = await firm(200);
  for (const [round, date] of workdays.entries()) {
    const form = await askLeave(company, worker, date);
    const outcomes = await Promise.all(
      Array.from({ length: 32 }, (_, index) => tryDecision(hr[index % hr.length], form, 'approve')),
    );
    expect(codes(outcomes)).toEqual(['ok', ...Array(31).fill('version_conflict')]);
    expect((await readForm(worker, form)).timeline.filter(({ action }) => action === 'approve')).toHaveLength(1);
    expect(await usedDaysOf(worker, 2027)).toBe(round + 1);
  }
});

test('approving and withdrawing at once has one winner', async () => {
  const { company, worker, hr } = await firm(200);
  let approved = 0;
  for (const date of workdays.slice(0, 30)) {
    const form = await askLeave(company, worker, date);
    const outcomes = await Promise.all([tryDecision(hr[0], form, 'approve'), tryDecision(worker, form, 'withdraw')]);
    expect(codes(outcomes)).toEqual(['ok', 'version_conflict']);
    expect((await readForm(worker, form)).status).toBe(outcomes[0].ok ? 'approved' : 'withdrawn');
    approved += Number(outcomes[0].ok);
  }
  expect(await usedDaysOf(worker, 2027)).toBe(approved);
});

test('of two overlapping submissions one is refused', async () => {
  const { company, worker } = await firm(200);
  for (const date of workdays.slice(0, 30)) {
    const submit = () => worker.attempt(formEndpoints.create, { body: leaveBody(company, date) });
    expect(codes(await Promise.all([submit(), submit()]))).toEqual(['ok', 'overlap']);
  }
});

test('with three days left, three of four requests are approved and the fourth can be rejected', async () => {
  const { company, worker, hr } = await firm(3);
  const forms = await Promise.all(workdays.slice(0, 4).map((date) => askLeave(company, worker, date)));
  const outcomes = await Promise.all(forms.map((form, index) => tryDecision(hr[index], form, 'approve')));
  expect(codes(outcomes)).toEqual(['insufficient_balance', 'ok', 'ok', 'ok']);
  const loser = forms[outcomes.findIndex(({ ok }) => !ok)];
  expect((await decideOn(hr[0], loser, 'reject', 'No days left')).status).toBe('rejected');
  expect(await usedDaysOf(worker, 2027)).toBe(3);
});

test('two bulk approvals in opposite orders decide each form once', async () => {
  const { company, worker, hr } = await firm(10);
  const forms = await Promise.all(workdays.slice(0, 5).map((date) => askLeave(company, worker, date)));
  const items = forms.map(({ id, version }) => ({ formId: id, action: 'approve' as const, version }));
  const replies = await Promise.all(
    [items, items.toReversed()].map((items, index) => hr[index].call(formEndpoints.decideMany, { body: { items } })),
  );
  expect(replies.flatMap(({ items }) => items).filter(({ ok }) => ok)).toHaveLength(5);
  expect(await usedDaysOf(worker, 2027)).toBe(5);
});

test('the database itself refuses an overdrawn balance and rewritten history', async () => {
  const { company, worker, hr } = await firm(1);
  await approveBy(await askLeave(company, worker, workdays[0]), hr[0]);
  await expect(
    company.transact(({ db }) => db.updateTable('leave_balances').set({ used: 2 }).execute()),
  ).rejects.toThrow(/never_overdrawn/);
  await expect(company.transact(({ db }) => db.deleteFrom('form_events').execute())).rejects.toThrow(/append-only/);
});
