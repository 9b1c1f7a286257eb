import { chainEndpoints, formEndpoints, oversightEndpoints, type StepRule } from '@hr-approval/core';
import { v7 as uuid } from 'uuid';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { replaceNamedApprover } from '../src/chains/chain-service';
import { startTestServer, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
});
afterAll(() => server.close());

const manager: StepRule = { resolver: 'manager' };
const hr: StepRule = { resolver: 'role', roleName: 'hr' };

async function setUp() {
  const company = await server.company({
    people: {
      director: { unit: 'Plant' },
      boss: { manager: 'director', unit: 'Plant/Line' },
      worker: { manager: 'boss', unit: 'Plant/Line', entitled: 20 },
      officer: { roles: ['hr'] },
      leaver: { active: false },
      second: { roles: ['admin'] },
    },
  });
  const params = { id: company.formTypeIds.leave };
  const save = (steps: StepRule[], version = 1, id = params.id) =>
    company.people.admin.attempt(chainEndpoints.save, { params: { id }, body: { version, steps } });
  return { company, ...company.people, params, save };
}

test('a new organisation sends leave to the manager and then HR, and disciplinary forms to HR', async () => {
  const { admin, params } = await setUp();
  const { items } = await admin.call(chainEndpoints.list);
  expect(items).toMatchObject([
    {
      kind: 'leave',
      version: 1,
      savedBy: null,
      steps: [
        { ...manager, order: 1, formTypeId: params.id },
        { ...hr, order: 2 },
      ],
    },
    { kind: 'disciplinary', steps: [hr] },
  ]);
  expect((await admin.call(chainEndpoints.versions, { params })).items).toMatchObject([
    { version: 1, steps: [manager, hr], previousSteps: null },
  ]);
});

test('a saved chain reads back with names, and can be sent again as it is', async () => {
  const { company, admin, director, params, save } = await setUp();
  const when = { leaveTypes: ['unpaid', 'annual'], minDays: 5.5, unitId: company.units.Plant } as StepRule['when'];
  const { result } = await save([
    { ...manager, userId: director.id },
    { resolver: 'user', userId: director.id, when },
  ]);
  expect(result).toMatchObject({
    version: 2,
    savedBy: 'Admin',
    steps: [
      { resolver: 'manager', userId: null, when: null },
      {
        userName: 'Director',
        unitName: 'Plant',
        userInactive: false,
        when: { ...when, leaveTypes: ['annual', 'unpaid'] },
      },
    ],
  });
  expect(await admin.call(chainEndpoints.get, { params })).toEqual(result);
  expect((await save(result!.steps, 2)).result?.version).toBe(3);
});

test('bad steps are refused by field, and nothing is saved', async () => {
  const { company, admin, leaver, params, save } = await setUp();
  const stranger = (await server.company()).people.admin;
  const fieldsOf = async (...args: Parameters<typeof save>) =>
    (await save(...args)).problem?.fields?.map(({ field }) => field);

  expect(
    await fieldsOf([
      { resolver: 'role' },
      { resolver: 'user' },
      { resolver: 'user', userId: leaver.id },
      { resolver: 'user', userId: stranger.id },
      { ...hr, when: { unitId: uuid() } },
    ]),
  ).toEqual(['steps.0.roleName', 'steps.1.userId', 'steps.2.userId', 'steps.3.userId', 'steps.4.when.unitId']);
  expect(await fieldsOf([{ ...hr, when: { minDays: 0 } }])).toEqual(['steps.0.when.minDays']);
  expect(await fieldsOf(Array(13).fill(hr))).toEqual(['steps']);
  expect(
    await fieldsOf([{ ...hr, when: { minDays: 2, leaveTypes: ['sick'] } }], 1, company.formTypeIds.disciplinary),
  ).toEqual(['steps.0.when.leaveTypes', 'steps.0.when.minDays']);
  expect((await admin.call(chainEndpoints.get, { params })).version).toBe(1);
  expect((await save(Array(12).fill(hr))).ok).toBe(true);
  expect((await stranger.attempt(chainEndpoints.get, { params })).status).toBe(404);
});

test('of two administrators saving at once, one wins and the other hears of it', async () => {
  const { admin, second, params, save } = await setUp();
  const outcomes = await Promise.all([
    save([hr]),
    second.attempt(chainEndpoints.save, { params, body: { version: 1, steps: [manager] } }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await admin.call(chainEndpoints.get, { params })).toEqual(outcomes.find(({ ok }) => ok)?.result);
  expect((await save([{ resolver: 'user' }], 1)).problem?.code).toBe('version_conflict');
});

test('versions are paged, keep the names of their time, and cannot be rewritten', async () => {
  const { company, admin, director, params, save } = await setUp();
  await save([{ resolver: 'user', userId: director.id }]);
  await company.transact(({ db }) =>
    db.updateTable('users').set({ display_name: 'Renamed' }).where('id', '=', director.id).execute(),
  );
  await save([], 2);

  const first = await admin.call(chainEndpoints.versions, { params, query: { limit: 2 } });
  expect(first.items).toMatchObject([
    { version: 3, savedBy: 'Admin', steps: [], previousSteps: [{ userName: 'Director' }] },
    { version: 2, steps: [{ userName: 'Director' }], previousSteps: [manager, hr] },
  ]);
  const rest = await admin.call(chainEndpoints.versions, { params, query: { cursor: first.nextCursor! } });
  expect(rest).toMatchObject({ items: [{ version: 1 }], nextCursor: null });
  await expect(company.transact(({ db }) => db.deleteFrom('chain_versions').execute())).rejects.toThrow('append-only');

  const [entry] = (await admin.call(oversightEndpoints.audit)).items;
  expect(entry).toMatchObject({
    action: 'chain.saved',
    actorName: 'Admin',
    before: { version: 2 },
    after: { version: 3, steps: [] },
  });
});

test("a leaver's steps pass to their successor as a new version, in the chains that name them", async () => {
  const { admin, director, boss, save } = await setUp();
  await save([manager, { resolver: 'user', userId: director.id, when: { minDays: 3 } }]);
  await admin.transact((scope) => replaceNamedApprover(scope, director.id, boss.id));
  expect((await admin.call(chainEndpoints.list)).items).toMatchObject([
    { version: 3, steps: [manager, { userName: 'Boss', when: { minDays: 3 } }] },
    { version: 1 },
  ]);
});

describe('a form that is half approved', () => {
  async function halfApproved() {
    const context = await setUp();
    const { worker, boss, director, params, save } = context;
    const steps: StepRule[] = [manager, { resolver: 'user', userId: director.id }, hr];
    await save(steps);
    const data = { startDate: '2027-04-05', endDate: '2027-04-06' };
    const { id, version } = await worker.call(formEndpoints.create, {
      body: { formTypeId: params.id, data, submit: true },
    });
    await boss.call(formEndpoints.decide, { params: { id }, body: { action: 'approve', version } });
    const read = () => worker.call(formEndpoints.get, { params: { id } });
    const decide = async (person: typeof boss, action: 'approve' | 'return' | 'resubmit') =>
      person.call(formEndpoints.decide, {
        params: { id },
        body: { action, comment: 'Noted', version: (await read()).version },
      });
    return { ...context, reversed: [...steps].reverse(), read, decide };
  }

  test('is untouched by reordering the chain, and finishes on the old one', async () => {
    const { admin, director, officer, params, save, reversed, read, decide } = await halfApproved();
    const before = await read();
    expect((await admin.call(chainEndpoints.simulate, { params, body: { steps: reversed } })).pendingForms).toBe(1);
    expect((await save(reversed, 2)).ok).toBe(true);
    expect(await read()).toEqual(before);
    expect((await decide(director, 'approve')).currentApproverId).toBe(officer.id);
    expect((await decide(officer, 'approve')).status).toBe('approved');
  });

  test('starts again on the newest chain when it is resubmitted', async () => {
    const { worker, director, officer, save, reversed, decide } = await halfApproved();
    await save(reversed, 2);
    await decide(director, 'return');
    expect((await decide(worker, 'resubmit')).currentApproverId).toBe(officer.id);
  });
});
