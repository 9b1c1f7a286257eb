import { delegationEndpoints, formEndpoints, profileEndpoints } from '@hr-approval/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { sendReminders } from '../src/forms/upkeep-service';
import {
  approveBy,
  approverNames,
  askLeave,
  canRead,
  decideOn,
  inboxOf,
  noticeKindsOf,
  raiseCase,
  readForm,
  startTestServer,
  tryDecision,
  type TestServer,
} from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.setClock('2027-02-04T08:00:00Z'));
afterAll(() => server.close());

async function firm() {
  const company = await server.company({
    people: {
      boss: { entitled: 10 },
      worker: { manager: 'boss', entitled: 10 },
      deputy: { manager: 'boss', entitled: 10 },
      other: {},
      hr: { roles: ['hr'] },
    },
    holidays: ['2027-02-08'],
  });
  return { company, ...company.people };
}

const cover = (person, delegate, startDate = '2027-02-04', endDate = '2027-02-05') =>
  person.attempt(delegationEndpoints.create, { body: { delegateId: delegate.id, startDate, endDate } });

describe('a stand-in', () => {
  test('decides on waiting forms within the range, on behalf of the approver', async () => {
    const { company, worker, boss, deputy } = await firm();
    const first = await askLeave(company, worker, '2027-04-05');
    const second = await askLeave(company, worker, '2027-04-06');
    await cover(boss, deputy);
    expect(await inboxOf(deputy)).toMatchObject([{ onBehalfOf: { id: boss.id } }, { id: second.id }]);
    expect((await deputy.call(profileEndpoints.counts)).inbox.leave).toBe(2);
    expect(await inboxOf(boss)).toHaveLength(2);
    expect((await decideOn(deputy, first, 'approve')).timeline.at(-1)).toMatchObject({
      actorId: deputy.id,
      detail: { onBehalfOf: { id: boss.id } },
    });

    server.setClock('2027-02-05T21:01:00Z');
    expect([await inboxOf(deputy), await canRead(deputy, first), await canRead(deputy, second)]).toEqual([
      [],
      true,
      false,
    ]);
  });

  test('does not pass cover on, and is the only one for those dates', async () => {
    const { company, worker, boss, deputy, other } = await firm();
    await askLeave(company, worker, '2027-04-05');
    await cover(boss, deputy);
    await cover(deputy, other);
    expect(await inboxOf(other)).toEqual([]);
    expect((await cover(boss, other, '2027-02-05', '2027-02-09')).problem?.code).toBe('cover_overlap');
    expect((await cover(other, other)).problem?.code).toBe('not_eligible');
  });

  test('never takes their own form, which is flagged to administrators until it is reassigned', async () => {
    const { company, boss, deputy, other, admin } = await firm();
    await cover(boss, deputy);
    const form = await askLeave(company, deputy, '2027-04-05');
    expect([form.flags, await inboxOf(deputy), await noticeKindsOf(admin)]).toEqual([['uncovered'], [], ['uncovered']]);
    const body = { userId: other.id, comment: 'Away', version: form.version };
    expect((await admin.call(formEndpoints.reassign, { params: { id: form.id }, body })).flags).toEqual([]);
  });

  test('never approves twice, and never sees a disciplinary form', async () => {
    const { company, worker, boss, deputy, other, hr } = await firm();
    const half = await approveBy(await askLeave(company, worker, '2027-04-05'), boss);
    const { result: first } = await cover(hr, boss);
    expect((await tryDecision(boss, half, 'approve')).problem?.code).toBe('not_allowed');
    expect((await readForm(hr, half)).flags).toEqual(['uncovered']);

    await hr.call(delegationEndpoints.remove, { params: { id: first.id } });
    await cover(hr, other);
    const complaint = await raiseCase(company, boss, deputy);
    expect([complaint.flags, await canRead(other, complaint)]).toEqual([['uncovered'], false]);
    expect(await inboxOf(other)).toMatchObject([{ id: half.id, flags: [], version: half.version }]);
  });

  test("is suggested once an approver's own leave is approved", async () => {
    const { company, boss, deputy, hr } = await firm();
    await approveBy(await askLeave(company, boss, '2027-04-05', '2027-04-07'), hr);
    await approveBy(await askLeave(company, deputy, '2027-05-03'), boss, hr);
    const offered = async (person) => (await person.call(delegationEndpoints.mine)).uncoveredLeave;
    expect([await offered(boss), await offered(deputy)]).toMatchObject([
      [{ startDate: '2027-04-05', endDate: '2027-04-07' }],
      [],
    ]);
    await cover(boss, deputy, '2027-04-05', '2027-04-07');
    expect(await offered(boss)).toEqual([]);
  });
});

test('a reassignment needs a reason and an eligible person, and takes the form away', async () => {
  const { company, worker, boss, other, admin } = await firm();
  const form = await askLeave(company, worker, '2027-04-05');
  const params = { id: form.id };
  const reassign = (person, comment) =>
    admin.attempt(formEndpoints.reassign, { params, body: { userId: person.id, comment, version: form.version } });
  expect((await admin.call(formEndpoints.candidates, { params })).items.map(({ id }) => id)).not.toContain(worker.id);
  expect((await reassign(other, ' ')).problem?.code).toBe('comment_required');
  expect((await reassign(worker, 'Why not')).problem?.code).toBe('not_eligible');
  expect(approverNames((await reassign(other, 'On site')).result)).toEqual(['Other']);
  expect([await canRead(boss, form), await inboxOf(boss), await noticeKindsOf(boss)]).toEqual([false, [], []]);
});

test('a reminder comes after two working days, once a working day, however many jobs run', async () => {
  const { company, worker, boss } = await firm();
  const form = await askLeave(company, worker, '2027-04-05');
  const remindersBy = async (date) => {
    server.setClock(`${date}T08:00:00Z`);
    await Promise.all([1, 2, 3].map(() => company.transact(sendReminders, 'write')));
    return (await noticeKindsOf(boss)).filter((kind) => kind === 'reminder').length;
  };
  const counts = [];
  // Thursday's form waits Friday and Tuesday: Monday is a holiday.
  for (const day of ['05', '08', '09', '09', '10', '13']) counts.push(await remindersBy(`2027-02-${day}`));
  expect(counts).toEqual([0, 0, 1, 1, 2, 2]);
  expect(await inboxOf(boss)).toMatchObject([{ urgency: 'waiting_long', daysPending: 9, version: form.version }]);
});
