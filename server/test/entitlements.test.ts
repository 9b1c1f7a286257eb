import {
  entitlementEndpoints,
  formEndpoints,
  type OpeningOptions,
  oversightEndpoints,
  profileEndpoints,
} from '@hr-approval/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { setEntitlements } from '../src/entitlements/service';
import { type Person, startTestServer, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-12-01T09:00:00Z' });
});
afterAll(() => server.close());

/** The worker has used 5 of this year's 14 days. */
async function setUp() {
  const company = await server.company({
    people: {
      officer: { roles: ['hr'], entitled: { 2027: 20, 2028: 26 } },
      worker: { entitled: { 2027: 14 } },
      leaver: { entitled: { 2027: 14 }, active: false },
    },
  });
  const { admin, officer, worker } = company.people;
  const request = (startDate: string, endDate: string) =>
    worker.call(formEndpoints.create, {
      body: { formTypeId: company.formTypeIds.leave, data: { startDate, endDate }, submit: true },
    });
  const decide = ({ id, version }: { id: string; version: number }, action: 'approve' | 'reject') =>
    officer.call(formEndpoints.decide, { params: { id }, body: { action, version, comment: 'Noted' } });
  await decide(await request('2027-12-06', '2027-12-10'), 'approve');

  return {
    ...company.people,
    request,
    decide,
    years: async ({ id }: Person) => (await admin.call(entitlementEndpoints.ofUser, { params: { id } })).items,
    set: ({ id }: Person, year: number, annualEntitled: number, reason = 'Seniority') =>
      admin.attempt(entitlementEndpoints.set, { params: { id, year }, body: { annualEntitled, reason } }),
    open: (body: Partial<OpeningOptions>) => admin.call(entitlementEndpoints.open, { params: { year: 2028 }, body }),
  };
}

test('an entitlement is set in half days, with a reason that the audit log keeps', async () => {
  const { admin, worker, set } = await setUp();
  expect((await set(worker, 2027, 14.5)).result).toMatchObject({ annualEntitled: 14.5, annualUsed: 5, base: 14.5 });
  expect((await worker.call(profileEndpoints.me)).balances).toEqual([
    { year: 2027, annualEntitled: 14.5, annualUsed: 5 },
  ]);
  expect((await admin.call(oversightEndpoints.audit)).items[0]).toMatchObject({
    action: 'entitlement.set',
    targetName: 'Worker',
    reason: 'Seniority',
    before: { annualEntitled: 14 },
    after: { year: 2027, annualEntitled: 14.5 },
  });
});

test('bad figures are refused with their cause', async () => {
  const { worker, set, years } = await setUp();
  expect((await set(worker, 2027, 4.5)).problem).toMatchObject({ code: 'below_used', params: { used: 5 } });
  for (const days of [-1, 14.25, 1000])
    expect((await set(worker, 2027, days)).problem?.fields).toMatchObject([{ field: 'annualEntitled' }]);
  expect((await set(worker, 2027, 20, ' ')).problem?.fields).toMatchObject([{ field: 'reason' }]);
  expect((await set((await server.company()).people.admin, 2027, 20)).status).toBe(404);
  expect(await years(worker)).toMatchObject([{ annualEntitled: 14 }]);
  expect((await set(worker, 2027, 5)).ok).toBe(true);
});

test('many are set together, or not at all', async () => {
  const { admin, worker, years } = await setUp();
  const setBoth = (annualEntitled: number) =>
    admin.transact((scope) =>
      setEntitlements(
        scope,
        2027,
        [admin, worker].map(({ id }) => ({ userId: id, annualEntitled })),
      ),
    );
  await expect(setBoth(3)).rejects.toMatchObject({ problem: { code: 'below_used' } });
  expect(await years(admin)).toEqual([]);
  await setBoth(18);
  expect([...(await years(admin)), ...(await years(worker))]).toMatchObject([
    { annualEntitled: 18 },
    { annualEntitled: 18 },
  ]);
});

test('one figure goes only to the active people who have none', async () => {
  const { admin, officer, worker, leaver, years } = await setUp();
  const fill = () =>
    admin.call(entitlementEndpoints.fill, { params: { year: 2028 }, body: { annualEntitled: 16, reason: 'Policy' } });
  expect([await fill(), await fill()]).toEqual([{ people: 2 }, { people: 0 }]);
  const newest = await Promise.all(
    [admin, worker, officer, leaver].map(async (person) => (await years(person))[0]?.annualEntitled),
  );
  expect(newest).toEqual([16, 16, 26, 14]);
});

describe('opening the year', () => {
  test('does what its preview says, and nothing the second time', async () => {
    const { admin, officer, worker, leaver, years, open } = await setUp();
    const body = { carryForward: true };
    const preview = await admin.call(entitlementEndpoints.previewOpening, { params: { year: 2028 }, body });
    expect(preview).toEqual({
      copied: 1,
      alreadySet: 1,
      withoutEntitlement: 1,
      carriedPeople: 2,
      carriedDays: 29,
      heldDays: 0,
    });
    expect(await years(worker)).toHaveLength(1);

    expect(await open(body)).toEqual(preview);
    expect(await open(body)).toMatchObject({ copied: 0, alreadySet: 2, carriedDays: 0 });
    expect(await years(worker)).toEqual([
      { userId: worker.id, year: 2028, base: 14, carriedIn: 9, carriedOut: 0, annualEntitled: 23, annualUsed: 0 },
      { userId: worker.id, year: 2027, base: 14, carriedIn: 0, carriedOut: 9, annualEntitled: 5, annualUsed: 5 },
    ]);
    expect((await years(officer))[0]).toMatchObject({ base: 26, carriedIn: 20 });
    expect(await years(leaver)).toMatchObject([{ year: 2027, carriedOut: 0 }]);
    expect(
      (await admin.call(oversightEndpoints.audit)).items.filter(({ action }) => action === 'year.opened'),
    ).toHaveLength(1);
  });

  test('moves no days unless asked, and never more than the limit in all', async () => {
    const { worker, years, open } = await setUp();
    const carried = async (body: Partial<OpeningOptions>) => (await open(body), (await years(worker))[0]?.carriedIn);
    expect(await carried({})).toBe(0);
    expect(await carried({ carryForward: true, carryLimit: 4 })).toBe(4);
    expect(await carried({ carryForward: true, carryLimit: 4 })).toBe(4);
    expect(await carried({ carryForward: true, carryLimit: 2 })).toBe(4);
    expect(await carried({ carryForward: true, carryLimit: 6.5 })).toBe(6.5);
  });

  test('leaves behind what pending leave needs, and moves it later if it was not taken', async () => {
    const { worker, request, decide, years, open } = await setUp();
    const [taken, refused] = [await request('2027-12-30', '2027-12-31'), await request('2027-12-20', '2027-12-22')];
    expect(await open({ carryForward: true })).toMatchObject({ heldDays: 5 });
    expect((await decide(taken, 'approve')).status).toBe('approved');
    await decide(refused, 'reject');
    expect(await open({ carryForward: true })).toMatchObject({ carriedDays: 3, heldDays: 0 });
    expect(await years(worker)).toMatchObject([{ carriedIn: 7 }, { annualEntitled: 7, annualUsed: 7 }]);
  });

  test('keeps carried days apart from the base when a total is set', async () => {
    const { worker, set, open } = await setUp();
    await open({ carryForward: true });
    expect((await set(worker, 2028, 29)).result).toMatchObject({ annualEntitled: 29, base: 20, carriedIn: 9 });
    expect((await set(worker, 2027, 6)).result).toMatchObject({ annualEntitled: 6, base: 15, carriedOut: 9 });
  });

  test('refuses a year beyond the next', async () => {
    const { admin } = await setUp();
    expect(
      (await admin.attempt(entitlementEndpoints.open, { params: { year: 2029 }, body: {} })).problem?.fields,
    ).toMatchObject([{ field: 'year' }]);
  });
});
