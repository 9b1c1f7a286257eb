import { formEndpoints, notificationEndpoints, profileEndpoints } from '@hr-approval/core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import {
  approveBy,
  approverNames,
  askLeave,
  canRead,
  decideOn,
  inboxOf,
  leaveBody,
  noticeKindsOf,
  readForm,
  startTestServer,
  tryDecision,
  usedDaysOf,
  type TestServer,
} from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-02-01T08:00:00Z' });
});
afterAll(() => server.close());

async function firm(entitled = 10) {
  const company = await server.company({
    people: {
      head: { entitled },
      boss: { manager: 'head', entitled },
      worker: { manager: 'boss', entitled, locale: 'tr' },
      peer: { manager: 'boss', entitled },
      hr: { manager: 'head', roles: ['hr'], entitled },
    },
    holidays: ['2027-03-03'],
  });
  return { company, ...company.people };
}

describe('a leave request', () => {
  test('goes through the manager and HR, and is charged only when HR approves', async () => {
    const { company, worker, boss, hr } = await firm();
    const sent = await askLeave(company, worker, '2027-03-01', '2027-03-05', { workingDays: 1 });
    expect(sent).toMatchObject({
      status: 'pending',
      data: { workingDays: 4 },
      currentApproverId: boss.id,
      stepCount: 2,
    });
    expect(await inboxOf(boss)).toMatchObject([{ id: sent.id, balanceAfter: 6, teamAway: 0, daysPending: 0 }]);
    expect(await inboxOf(hr)).toEqual([]);

    const half = await decideOn(boss, sent, 'approve');
    expect(half).toMatchObject({ status: 'pending', currentStepOrder: 2, currentApproverId: hr.id });
    expect([await inboxOf(boss), await usedDaysOf(worker, 2027)]).toEqual([[], 0]);

    const done = await decideOn(hr, half, 'approve');
    expect(done.status).toBe('approved');
    expect(done).toEqual(await readForm(hr, done));
    expect(await usedDaysOf(worker, 2027)).toBe(4);
    expect((await worker.call(notificationEndpoints.list)).items).toMatchObject([
      { title: 'Formunuz onaylandı', formId: sent.id },
    ]);
  });

  test('over New Year is charged to each year', async () => {
    const { company, worker, boss, hr } = await firm();
    await approveBy(await askLeave(company, worker, '2027-12-30', '2028-01-03'), boss, hr);
    expect([await usedDaysOf(worker, 2027), await usedDaysOf(worker, 2028)]).toEqual([2, 1]);
  });

  test.each([
    ['insufficient_balance', '2027-04-01', '2027-04-30', {}],
    ['no_entitlement', '2030-04-01', '2030-04-01', {}],
    ['end_before_start', '2027-04-02', '2027-04-01', {}],
    ['half_day_range', '2027-04-01', '2027-04-02', { halfDay: true }],
    ['no_working_days', '2027-03-03', '2027-03-03', {}],
    ['overlap', '2027-02-09', '2027-02-10', { leaveType: 'unpaid' }],
    ['invalid', '2027-04-01', '2190-04-01', { leaveType: 'unpaid' }],
  ])('is refused with %s, and its draft is kept', async (code, start, end, data) => {
    const { company, worker } = await firm();
    await askLeave(company, worker, '2027-02-08', '2027-02-09', { leaveType: 'sick' });
    const body = leaveBody(company, start, end, data, false);
    expect((await worker.call(formEndpoints.preview, { body })).problem?.code).toBe(code);
    const draft = await worker.call(formEndpoints.create, { body });
    expect((await tryDecision(worker, draft, 'submit')).problem?.code).toBe(code);
    expect(await readForm(worker, draft)).toMatchObject({ status: 'draft', version: draft.version });
  });

  test('warns when it overdraws together with other pending leave', async () => {
    const { company, worker } = await firm(3);
    await askLeave(company, worker, '2027-04-05', '2027-04-06');
    const second = await askLeave(company, worker, '2027-04-12', '2027-04-13');
    expect(second.flags).toEqual(['overdraws']);
    expect(second.balances).toEqual([{ year: 2027, days: 2, before: 3, after: 1, otherPending: 2 }]);
  });

  test('is flagged when backdated, and shows the team by name and dates only', async () => {
    const { company, worker, peer, boss, hr } = await firm();
    await approveBy(
      await askLeave(company, peer, '2027-01-28', '2027-02-02', { leaveType: 'sick', reason: 'flu' }),
      boss,
      hr,
    );
    const form = await askLeave(company, worker, '2027-01-29', '2027-02-01');
    const raw = await (await boss.send(formEndpoints.get, { params: { id: form.id } })).json();
    expect(raw.flags).toEqual(['backdated']);
    expect(raw.teamAbsences).toEqual([
      { userId: peer.id, displayName: 'Peer', startDate: '2027-01-28', endDate: '2027-02-02', status: 'approved' },
    ]);
    expect(await inboxOf(boss)).toMatchObject([{ teamAway: 1, teamAsked: 0, urgency: 'started' }]);
  });

  test('counts on its row each colleague who has asked for any of its days, at whatever step', async () => {
    const { company, worker, peer, boss, hr } = await firm();
    const form = await askLeave(company, worker, '2027-04-05', '2027-04-09');
    const team = async () => {
      const { teamAway, teamAsked } = (await inboxOf(boss)).find(({ id }) => id === form.id)!;
      return { away: teamAway, asked: teamAsked };
    };
    await askLeave(company, peer, '2027-04-12');
    expect(await team()).toEqual({ away: 0, asked: 0 });

    const monday = await approveBy(await askLeave(company, peer, '2027-04-05'), boss);
    expect(await team()).toEqual({ away: 0, asked: 1 });
    const friday = await askLeave(company, peer, '2027-04-09');
    expect(await team()).toEqual({ away: 0, asked: 1 });
    await approveBy(monday, hr);
    expect(await team()).toEqual({ away: 1, asked: 1 });
    await decideOn(peer, friday, 'withdraw');
    expect(await team()).toEqual({ away: 1, asked: 0 });
  });
});

describe('a draft', () => {
  test("may be unfinished, is its requester's alone, and can be deleted", async () => {
    const { company, worker, boss, admin } = await firm();
    const draft = await worker.call(formEndpoints.create, {
      body: { formTypeId: company.formTypeIds.leave, data: {} },
    });
    expect([await canRead(boss, draft), await canRead(admin, draft)]).toEqual([false, false]);
    expect((await tryDecision(worker, draft, 'submit')).problem?.fields?.map(({ field }) => field)).toEqual([
      'data.startDate',
      'data.endDate',
    ]);
    await worker.call(formEndpoints.remove, { params: { id: draft.id } });
    expect(await canRead(worker, draft)).toBe(false);
  });
});

describe('a decision', () => {
  test('is checked for sight, then version, then right, then content', async () => {
    const { company, worker, peer, boss } = await firm();
    const form = await askLeave(company, worker, '2027-04-05');
    const stale = { ...form, version: 0 };
    const outcomes = [
      await tryDecision(peer, stale, 'return'),
      await tryDecision(worker, stale, 'return'),
      await tryDecision(worker, form, 'return'),
      await tryDecision(boss, form, 'return', ' \u200b\n'),
      await tryDecision(boss, form, 'reject'),
    ];
    expect(outcomes.map(({ problem }) => problem?.code)).toEqual([
      'not_found',
      'version_conflict',
      'not_allowed',
      'comment_required',
      'comment_required',
    ]);
  });

  test('to return voids approvals, and the resubmission restarts the chain and shows what changed', async () => {
    const { company, worker, boss, hr } = await firm();
    const half = await approveBy(await askLeave(company, worker, '2027-08-12', '2027-08-16'), boss);
    expect((await tryDecision(worker, half, 'withdraw')).problem?.code).toBe('not_allowed');

    const returned = await decideOn(hr, half, 'return', 'Shorter, please');
    expect(returned).toMatchObject({ status: 'returned', currentStepOrder: null });
    const { data } = leaveBody(company, '2027-08-12', '2027-08-13');
    const edited = await worker.call(formEndpoints.update, {
      params: { id: half.id },
      body: { data, version: returned.version },
    });
    const again = await decideOn(worker, edited, 'resubmit');
    expect([again.round, approverNames(again), again.allowedActions]).toEqual([2, ['Boss'], ['withdraw']]);
    expect(again.timeline.at(-1)?.detail.changes).toEqual([
      { field: 'endDate', from: '2027-08-16', to: '2027-08-13' },
      { field: 'workingDays', from: 3, to: 2 },
    ]);

    await decideOn(worker, again, 'withdraw');
    expect(await inboxOf(boss)).toEqual([]);
    expect((await askLeave(company, worker, '2027-08-12')).status).toBe('pending');
  });

  test('repeated with its idempotency key returns its first result', async () => {
    const { company, worker, boss } = await firm();
    const form = await askLeave(company, worker, '2027-04-05');
    const input = {
      params: { id: form.id },
      body: { action: 'approve' as const, version: form.version },
      idempotencyKey: 'k',
    };
    const [first, second] = await Promise.all([
      boss.call(formEndpoints.decide, input),
      boss.call(formEndpoints.decide, input),
    ]);
    expect(second).toEqual(first);
    expect((await readForm(boss, form)).timeline).toHaveLength(2);
  });

  test('in bulk gives each form its own result', async () => {
    const { company, worker, boss, hr } = await firm(1);
    const forms = [];
    for (const date of ['2027-04-05', '2027-04-06', '2027-04-07'])
      forms.push(await approveBy(await askLeave(company, worker, date), boss));
    const items = forms.map(({ id, version }, index) => ({
      formId: id,
      action: 'approve' as const,
      version: index === 0 ? 1 : version,
    }));
    const results = await hr.call(formEndpoints.decideMany, { body: { items } });
    expect(results.items.map(({ problem }) => problem?.code)).toEqual([
      'version_conflict',
      undefined,
      'insufficient_balance',
    ]);
    expect(await usedDaysOf(worker, 2027)).toBe(1);
  });
});

describe('routing', () => {
  test('takes the head of the company to HR, and says why the manager was skipped', async () => {
    const { company, head } = await firm();
    const form = await askLeave(company, head, '2027-04-05');
    expect(approverNames(form)).toEqual(['Hr']);
    expect(form.timeline[1]).toMatchObject({ action: 'skip', detail: { step: { notes: ['no_manager'] } } });
  });

  test("takes the only HR officer's own leave to an administrator", async () => {
    const { company, hr, head, admin } = await firm();
    const form = await approveBy(await askLeave(company, hr, '2027-04-05'), head);
    expect(form.upcomingSteps).toMatchObject([{ approvers: [{ id: admin.id }], notes: ['no_hr'] }]);
  });

  test('with nobody at all keeps the draft and says what to fix', async () => {
    const company = await server.company({ people: { admin: { entitled: 5 } } });
    const { admin } = company.people;
    const draft = await admin.call(formEndpoints.create, {
      body: leaveBody(company, '2027-04-05', '2027-04-05', {}, false),
    });
    expect((await tryDecision(admin, draft, 'submit')).problem).toMatchObject({
      code: 'no_approver',
      detail: expect.stringContaining('HR role'),
    });
    expect((await readForm(admin, draft)).status).toBe('draft');
  });

  test('leaves out steps whose conditions do not hold, counting sub-units', async () => {
    const company = await server.company({
      people: {
        director: {},
        hr: { roles: ['hr'] },
        welder: { unit: 'Plant/Welding', entitled: 20 },
        clerk: { unit: 'Office', entitled: 20 },
      },
      chains: {
        leave: [
          { resolver: 'user', userId: 'director', when: { minDays: 3, unitId: 'Plant', leaveTypes: ['annual'] } },
        ],
      },
    });
    const { welder, clerk } = company.people;
    const reached = [
      await askLeave(company, welder, '2027-04-05', '2027-04-07'),
      await askLeave(company, welder, '2027-04-12', '2027-04-13'),
      await askLeave(company, welder, '2027-04-19', '2027-04-21', { leaveType: 'sick' }),
      await askLeave(company, clerk, '2027-04-05', '2027-04-07'),
    ];
    expect(reached.flatMap(approverNames)).toEqual(['Director', 'Hr', 'Hr', 'Hr']);
  });
});

describe('the lists', () => {
  test('put what starts soon first, page without gaps, and search in any letter form', async () => {
    const company = await server.company({
      people: { boss: {}, light: { name: 'Çağrı IŞIK', manager: 'boss' }, other: { manager: 'boss' } },
    });
    const { boss, light, other, admin } = company.people;
    const unpaid = { leaveType: 'unpaid', reason: 'private' };
    const later = await askLeave(company, other, '2027-06-01', '2027-06-01', unpaid);
    const last = await askLeave(company, light, '2027-05-03', '2027-05-03', unpaid);
    const soon = await askLeave(company, light, '2027-02-03', '2027-02-03', unpaid);

    const first = await boss.call(formEndpoints.list, { query: { inbox: '1', limit: 2 } });
    const rest = await boss.call(formEndpoints.list, { query: { inbox: '1', cursor: first.nextCursor! } });
    expect([...first.items, ...rest.items]).toMatchObject([
      { id: soon.id, urgency: 'starts_soon', data: { reason: '' } },
      { id: later.id, urgency: null },
      { id: last.id },
    ]);
    expect(await boss.call(profileEndpoints.counts)).toEqual({
      inbox: { leave: 3, disciplinary: 0 },
      unreadNotifications: 3,
    });
    expect((await boss.call(formEndpoints.list, { query: { inbox: '1', q: ' isik ' } })).items).toHaveLength(2);
    expect((await admin.call(formEndpoints.list, { query: { all: '1', q: 'CAGRI' } })).items).toHaveLength(2);
    expect((await admin.call(formEndpoints.list, { query: { all: '1', limit: 1 } })).items).toMatchObject([
      { currentApprovers: [{ id: boss.id }] },
    ]);
    expect((await boss.attempt(formEndpoints.list, { query: { all: '1' } })).status).toBe(403);
    expect((await other.call(formEndpoints.list, { query: { mine: '1', requesterId: light.id } })).items).toMatchObject(
      [{ id: later.id }],
    );
  });

  test('keep an inbox row current when the form, the balance, the team or the day changes', async () => {
    const { company, worker, peer, boss, hr } = await firm(3);
    const form = await approveBy(await askLeave(company, worker, '2027-04-05', '2027-04-06'), boss);
    expect(await inboxOf(hr)).toMatchObject([{ balanceAfter: 1, teamAway: 0, flags: [], daysPending: 0 }]);
    await approveBy(await askLeave(company, peer, '2027-04-06'), boss, hr);
    expect(await inboxOf(hr)).toMatchObject([{ balanceAfter: 1, teamAway: 1 }]);
    await approveBy(await askLeave(company, worker, '2027-04-12', '2027-04-13'), boss, hr);
    expect(await inboxOf(hr)).toMatchObject([{ balanceAfter: -1, flags: ['overdraws'] }]);

    server.setClock('2027-02-02T08:00:00Z');
    onTestFinished(() => server.setClock('2027-02-01T08:00:00Z'));
    expect(await inboxOf(hr)).toMatchObject([{ daysPending: 1 }]);
    const body = { userId: hr.id, comment: 'Yours', version: form.version };
    const { version } = await company.people.admin.call(formEndpoints.reassign, { params: { id: form.id }, body });
    expect(await inboxOf(hr)).toMatchObject([{ version }]);
  });

  test('show a form decided in two rounds once, with the last decision', async () => {
    const { company, worker, boss } = await firm();
    const other = await decideOn(boss, await askLeave(company, worker, '2027-04-06'), 'reject', 'No');
    const returned = await decideOn(boss, await askLeave(company, worker, '2027-04-05'), 'return', 'Why?');
    await decideOn(boss, await decideOn(worker, returned, 'resubmit'), 'approve');
    const first = await boss.call(formEndpoints.list, { query: { decided: '1', limit: 1 } });
    const rest = await boss.call(formEndpoints.list, { query: { decided: '1', cursor: first.nextCursor! } });
    expect([...first.items, ...rest.items].map(({ id, myDecision }) => [id, myDecision?.action])).toEqual([
      [returned.id, 'approve'],
      [other.id, 'reject'],
    ]);
    expect(await noticeKindsOf(worker)).toEqual(['rejected', 'returned']);
  });
});

describe('a correction', () => {
  test("refunds once, frees the dates, and is never made to one's own leave", async () => {
    const company = await server.company({
      people: { hr: { roles: ['hr'] }, worker: { entitled: 10 }, admin: { entitled: 10 } },
    });
    const { worker, hr, admin } = company.people;
    const correct = (form, body) =>
      admin.attempt(formEndpoints.correct, {
        params: { id: form.id },
        body: { comment: 'Came back', version: form.version, ...body },
      });
    const approved = await approveBy(await askLeave(company, worker, '2027-04-05', '2027-04-09'), hr);
    expect((await correct(approved, { kind: 'shorten', endDate: '2027-04-12' })).problem?.code).toBe('invalid');
    expect((await correct(approved, { kind: 'cancel', comment: '' })).problem?.code).toBe('comment_required');

    const shorter = (await correct(approved, { kind: 'shorten', endDate: '2027-04-06' })).result;
    expect(shorter).toMatchObject({ status: 'approved', correction: 'shorten', data: { workingDays: 2 } });
    expect(await usedDaysOf(worker, 2027)).toBe(2);
    await askLeave(company, worker, '2027-04-07');

    const cancelled = (await correct(shorter, { kind: 'cancel' })).result;
    expect((await correct(cancelled, { kind: 'cancel' })).problem?.code).toBe('not_allowed');
    expect(await usedDaysOf(worker, 2027)).toBe(0);
    await askLeave(company, worker, '2027-04-05');

    const own = await approveBy(await askLeave(company, admin, '2027-04-05'), hr);
    expect((await correct(own, { kind: 'cancel' })).problem?.code).toBe('not_allowed');
  });
});
