import {
  calendarEndpoints,
  delegationEndpoints,
  formEndpoints,
  oversightEndpoints,
  profileEndpoints,
} from '@hr-approval/core';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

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
  usedDaysOf,
} from './support';
import { acting } from './support/people';

const server = await startTestServer();
afterEach(() => server.setClock(null));
afterAll(() => server.close());
const hrStep = { resolver: 'role', roleName: 'hr' };

async function firm(leave = [{ resolver: 'manager' }, hrStep]) {
  const company = await server.company({
    people: {
      head: {},
      boss: { manager: 'head' },
      worker: { manager: 'boss', entitled: 10 },
      hr: { roles: ['hr'] },
      other: {},
    },
    chains: { leave },
  });
  const ask = (startDate = '2027-04-05', endDate = startDate, person = company.people.worker, data = {}) =>
    askLeave(company, person, startDate, endDate, data);
  return { company, ...company.people, edit: acting(company).edit, ask };
}

describe('when people change', () => {
  test('a step finds its person as it starts, not at submission', async () => {
    const { boss, other, edit, ask } = await firm([{ resolver: 'manager' }, { resolver: 'manager2' }]);
    const form = await ask();
    expect(form.upcomingSteps.at(-1).approvers).toMatchObject([{ displayName: 'Head' }]);
    await edit('boss', { managerId: other.id });
    expect(approverNames(await approveBy(form, boss))).toEqual(['Other']);
  });

  test('a last step whose approver leaves goes to HR, even if HR has approved', async () => {
    const { worker, hr, edit, ask } = await firm([hrStep, { resolver: 'manager' }]);
    const form = await approveBy(await ask(), hr);
    await edit('boss', { active: false });
    expect(await readForm(worker, form)).toMatchObject({ status: 'pending', currentApproverId: hr.id });
  });

  test('a form that has lost everyone goes on as soon as someone is eligible', async () => {
    const { admin, other, edit, ask } = await firm([hrStep]);
    const form = await ask('2027-04-05', '2027-04-05', admin, { leaveType: 'unpaid' });
    await edit('hr', { active: false });
    expect(await readForm(admin, form)).toMatchObject({ status: 'pending', flags: ['needs_approver'] });

    await edit('other', { roles: ['hr'] });
    expect(await inboxOf(other)).toMatchObject([{ id: form.id, flags: [] }]);
    expect([await noticeKindsOf(admin), await noticeKindsOf(other)]).toEqual([['needs_approver'], ['waiting']]);
  });

  test('a role step is open to every holder until one decides, and is read only while the role is held', async () => {
    const { hr, other, edit, ask } = await firm([hrStep]);
    await edit('other', { roles: ['hr'] });
    const form = await ask();
    expect([form.currentApproverId, approverNames(form)]).toEqual([null, ['Hr', 'Other']]);

    await decideOn(other, form, 'reject', 'Too busy');
    expect((await tryDecision(hr, form, 'approve')).status).toBe(409);
    expect([await inboxOf(hr), await canRead(hr, form)]).toEqual([[], true]);

    await edit('hr', { roles: [] });
    await edit('other', { roles: [] });
    expect([await canRead(hr, form), await canRead(other, form)]).toEqual([false, true]);
  });

  test('a later step, and a manager further up, read nothing before the form reaches them', async () => {
    const { head, hr, admin, ask } = await firm();
    const form = await ask();
    expect([await canRead(head, form), await canRead(hr, form), await canRead(admin, form)]).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('someone is an approver for as long as they have an active report', async () => {
    const { company, boss, worker, edit } = await firm();
    expect(await boss.call(profileEndpoints.me)).toMatchObject({ roles: ['employee', 'approver'], hasReports: true });
    await edit('worker', { active: false });
    expect(await boss.call(profileEndpoints.me)).toMatchObject({ roles: ['employee'], hasReports: false });
    await expect(raiseCase(company, boss, worker)).rejects.toMatchObject({ code: 'not_allowed' });
  });

  test('the timeline keeps the names of its time', async () => {
    const { worker, boss, edit, ask } = await firm();
    const form = await approveBy(await ask(), boss);
    await edit('worker', { displayName: 'Married name' });
    await edit('boss', { displayName: 'Renamed', active: false });
    expect((await readForm(worker, form)).timeline.map(({ actorName }) => actorName)).toEqual(['Worker', 'Boss']);
  });
});

describe('when the calendar changes', () => {
  const addHoliday = (admin, date) => admin.call(calendarEndpoints.addHoliday, { body: { date, name: 'Holiday' } });

  test('a recount is on the timeline, and leave with no day left is returned', async () => {
    const { admin, worker, boss, ask } = await firm();
    const form = await ask('2027-04-05', '2027-04-06');
    await addHoliday(admin, '2027-04-05');
    expect((await readForm(worker, form)).timeline.at(-1)).toMatchObject({
      action: 'recount',
      detail: { changes: [{ field: 'workingDays', from: 2, to: 1 }] },
    });
    expect((await tryDecision(boss, form, 'approve')).status).toBe(409);

    await addHoliday(admin, '2027-04-06');
    expect(await readForm(worker, form)).toMatchObject({ status: 'returned', data: { workingDays: 0 } });
    expect([await inboxOf(boss), await noticeKindsOf(worker)]).toEqual([[], ['returned']]);
  });

  test('a refund is what the dates were charged, not what they would cost now', async () => {
    const { admin, worker, boss, hr, ask } = await firm();
    const { id } = await approveBy(await ask('2027-04-05', '2027-04-09'), boss, hr);
    await addHoliday(admin, '2027-04-05');
    const correct = async (body) => {
      const { version } = await readForm(admin, { id });
      const { flags } = await admin.call(formEndpoints.correct, {
        params: { id },
        body: { ...body, comment: 'Why', version },
      });
      return [flags, await usedDaysOf(worker, 2027)];
    };
    expect(await correct({ kind: 'shorten', endDate: '2027-04-07' })).toEqual([['needs_recount'], 3]);
    expect(await correct({ kind: 'recount' })).toEqual([[], 2]);
  });

  test("days pending turn at the organisation's midnight", async () => {
    const { boss, ask } = await firm();
    server.setClock('2027-03-01T20:50:00Z');
    await ask();
    expect(await inboxOf(boss)).toMatchObject([{ daysPending: 0 }]);
    server.setClock('2027-03-01T21:10:00Z');
    expect(await inboxOf(boss)).toMatchObject([{ daysPending: 1 }]);
  });

  test('cover that an administrator set for later is flagged on its first day if the stand-in is the requester', async () => {
    const { admin, boss, worker, ask } = await firm();
    const form = await ask();
    const body = { delegateId: worker.id, startDate: '2027-01-07', endDate: '2027-01-08' };
    await admin.call(delegationEndpoints.createForUser, { params: { id: boss.id }, body });
    expect((await readForm(admin, form)).flags).toEqual([]);

    server.setClock('2027-01-06T21:05:00Z');
    await server.runJob('reminders');
    expect([(await readForm(admin, form)).flags, await noticeKindsOf(admin)]).toEqual([['uncovered'], ['uncovered']]);
  });
});

test('a returned form frees its dates, and is checked for overlap again on resubmission', async () => {
  const { worker, boss, ask } = await firm();
  const returned = await decideOn(boss, await ask(), 'return', 'Why?');
  await ask('2027-04-05', '2027-04-05', worker, { leaveType: 'sick' });
  expect((await tryDecision(worker, returned, 'resubmit')).problem?.code).toBe('overlap');
});

test('a pending form can be neither edited nor deleted, and no write takes a stale version', async () => {
  const { admin, worker, other, ask } = await firm();
  const { id, data, version } = await ask();
  const statuses = async (version) => {
    const params = { id };
    const outcomes = [
      await worker.attempt(formEndpoints.update, { params, body: { data, version } }),
      await worker.attempt(formEndpoints.remove, { params, query: { version } }),
      await admin.attempt(formEndpoints.correct, { params, body: { kind: 'cancel', comment: 'Why', version } }),
      await admin.attempt(formEndpoints.reassign, { params, body: { userId: other.id, comment: 'Why', version } }),
    ];
    return outcomes.map(({ status }) => status);
  };
  expect(await statuses(version - 1)).toEqual([409, 409, 409, 409]);
  expect(await statuses(version)).toEqual([403, 403, 403, 200]);
});

test('an administrator cannot reassign their own form', async () => {
  const { admin, other, ask } = await firm();
  const { id, version } = await ask('2027-04-05', '2027-04-05', admin, { leaveType: 'unpaid' });
  const body = { userId: other.id, comment: 'A friend', version };
  expect((await admin.attempt(formEndpoints.reassign, { params: { id }, body })).status).toBe(403);
});

test('cover, reassignments and corrections are in an audit log that cannot be rewritten', async () => {
  const { company, admin, boss, hr, other, ask } = await firm();
  const dates = { startDate: '2027-02-01', endDate: '2027-02-02' };
  const cover = await admin.call(delegationEndpoints.createForUser, {
    params: { id: boss.id },
    body: { delegateId: other.id, ...dates },
  });
  await admin.call(delegationEndpoints.remove, { params: { id: cover.id } });
  const sent = await ask();
  const params = { id: sent.id };
  const moved = await admin.call(formEndpoints.reassign, {
    params,
    body: { userId: other.id, comment: 'Away', version: sent.version },
  });
  const { version } = await approveBy(moved, other, hr);
  await admin.call(formEndpoints.correct, { params, body: { kind: 'cancel', comment: 'Not taken', version } });

  const { items } = await admin.call(oversightEndpoints.audit, { query: { limit: 4 } });
  expect(items.map(({ actorName }) => actorName)).toEqual(Array(4).fill('Admin'));
  expect(items).toMatchObject([
    { action: 'form.corrected', reason: 'Not taken', before: { workingDays: 1 }, after: { workingDays: 0 } },
    { action: 'form.reassigned', reason: 'Away', before: { approvers: ['Boss'] }, after: { approvers: ['Other'] } },
    { action: 'cover.ended', targetName: 'Boss', before: { standIn: 'Other', ...dates } },
    { action: 'cover.given', targetName: 'Boss', after: { standIn: 'Other', ...dates } },
  ]);
  await expect(company.transact(({ db }) => db.deleteFrom('audit_log').execute())).rejects.toThrow();
  await expect(
    company.transact(({ db }) => db.updateTable('audit_log').set({ reason: '' }).execute()),
  ).rejects.toThrow();
});
