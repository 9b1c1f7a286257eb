import {
  calendarEndpoints,
  chainEndpoints,
  delegationEndpoints,
  entitlementEndpoints,
  formEndpoints,
  oversightEndpoints,
  peopleEndpoints,
} from '@hr-approval/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { type Person, startTestServer, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.setClock('2027-03-01T09:00:00Z'));
afterAll(() => server.close());

const noForms = { needs_approver: 0, uncovered: 0, overdue: 0, needs_recount: 0 };
const incident = { incidentDate: '2027-02-26', description: 'A sample incident, described at length.' };
const overview = (person: Person) => person.call(oversightEndpoints.overview);

async function deactivate(admin: Person, { id }: Person) {
  const { version } = await admin.call(peopleEndpoints.get, { params: { id } });
  await admin.call(peopleEndpoints.update, { params: { id }, body: { active: false, version } });
}

test('a new organisation has everything to set up', async () => {
  expect(await overview((await server.company()).people.admin)).toMatchObject({
    year: 2027,
    inUse: false,
    forms: noForms,
    people: 1,
    withoutEntitlement: 1,
    uninvited: 0,
    hasHr: false,
    yearsWithoutHolidays: [2027],
    yearToOpen: null,
  });
});

test('gaps in people and chains are counted, and the head of the company is not one', async () => {
  const company = await server.company({
    people: {
      head: { entitled: 20 },
      admin: { manager: 'head', entitled: 20 },
      officer: { manager: 'head', roles: ['hr'] },
      stray: { entitled: 20 },
      leaver: { active: false },
    },
    holidays: ['2027-01-01'],
    chains: { disciplinary: [{ resolver: 'manager' }, { resolver: 'user', userId: 'leaver' }] },
  });
  expect(await overview(company.people.admin)).toMatchObject({
    people: 4,
    withoutManager: 1,
    withoutEntitlement: 1,
    hasHr: true,
    yearsWithoutHolidays: [],
    inactiveSteps: [
      { formTypeId: company.formTypeIds.disciplinary, kind: 'disciplinary', order: 2, displayName: 'Leaver' },
    ],
  });
});

test('next year comes up in the last weeks of this one, until it is made ready', async () => {
  const { admin } = (
    await server.company({
      people: { admin: { entitled: { 2027: 14 } }, leaver: { entitled: { 2026: 14 }, active: false } },
      holidays: ['2027-01-01'],
    })
  ).people;
  expect(await overview(admin)).toMatchObject({ yearsWithoutHolidays: [], yearToOpen: null });
  server.setClock('2027-12-01T09:00:00Z');
  expect(await overview(admin)).toMatchObject({ yearsWithoutHolidays: [2028], yearToOpen: 2028 });
  await admin.call(calendarEndpoints.addTurkishHolidays, { body: { year: 2028 } });
  await admin.call(entitlementEndpoints.open, { params: { year: 2028 }, body: {} });
  expect(await overview(admin)).toMatchObject({ yearsWithoutHolidays: [], yearToOpen: null });
});

test('forms that are overdue or have lost every approver are counted as the lists show them', async () => {
  const company = await server.company({ people: { officer: { roles: ['hr'] }, admin: { entitled: 20 } } });
  const { admin, officer } = company.people;
  const data = { startDate: '2027-04-05', endDate: '2027-04-05' };
  await admin.call(formEndpoints.create, { body: { formTypeId: company.formTypeIds.leave, data, submit: true } });
  expect(await overview(admin)).toMatchObject({ inUse: true, forms: noForms });

  server.setClock('2027-03-04T09:00:00Z');
  await deactivate(admin, officer);
  expect((await overview(admin)).forms).toEqual({ ...noForms, overdue: 1, needs_approver: 1 });
  expect(
    (await admin.call(formEndpoints.list, { query: { all: '1', attention: 'needs_approver' } })).items,
  ).toHaveLength(1);
});

test('an administrator who is the subject of a disciplinary form finds no trace of it', async () => {
  const company = await server.company({
    people: {
      boss: {},
      subject: { manager: 'boss', roles: ['admin'] },
      officer: { roles: ['hr'] },
      deputy: {},
      lawyer: {},
    },
  });
  const { admin, boss, subject, officer, deputy, lawyer } = company.people;
  const type = { id: company.formTypeIds.disciplinary };
  const seenBy = async (person: Person) => ({
    overview: await overview(person),
    audit: await person.call(oversightEndpoints.audit, { query: { limit: 2 } }),
    simulation: await person.call(chainEndpoints.simulate, { params: type, body: { steps: [] } }),
  });
  await officer.call(delegationEndpoints.create, {
    body: { delegateId: deputy.id, startDate: '2027-03-01', endDate: '2027-03-31' },
  });
  const before = await seenBy(subject);

  const form = await boss.call(formEndpoints.create, {
    body: { formTypeId: type.id, subjectUserId: subject.id, data: incident, submit: true },
  });
  const params = { id: form.id };
  server.setClock('2027-03-08T09:00:00Z');
  expect(await seenBy(admin)).toMatchObject({
    overview: { inUse: true, forms: { overdue: 1, uncovered: 1 } },
    simulation: { pendingForms: 1 },
  });
  expect(await seenBy(subject)).toEqual(before);

  const { version } = await admin.call(formEndpoints.reassign, {
    params,
    body: { userId: lawyer.id, comment: 'HR is away', version: form.version },
  });
  expect((await seenBy(admin)).audit.items[0]).toMatchObject({
    action: 'form.reassigned',
    formId: form.id,
    reason: 'HR is away',
  });
  expect(await seenBy(subject)).toEqual(before);

  // Once it is approved they read its outcome, but still not who raised or handled it.
  await lawyer.call(formEndpoints.decide, { params, body: { action: 'approve', version } });
  expect((await seenBy(subject)).audit).toEqual(before.audit);
});

test('the audit log is paged newest first, within one organisation', async () => {
  const { admin } = (await server.company()).people;
  for (const name of ['One', 'Two'])
    await admin.call(calendarEndpoints.addHoliday, { body: { date: '2027-05-03', name } });
  const first = await admin.call(oversightEndpoints.audit, { query: { limit: 2 } });
  expect(first.items).toMatchObject([{ targetName: 'Two', actorId: admin.id }, { targetName: 'One' }]);
  expect(await admin.call(oversightEndpoints.audit, { query: { cursor: first.nextCursor! } })).toMatchObject({
    items: [{ action: 'organisation.created', actorName: null }],
    nextCursor: null,
  });
  expect((await admin.attempt(oversightEndpoints.audit, { query: { cursor: 'nonsense' } })).status).toBe(422);
});

test.each(
  [chainEndpoints, calendarEndpoints, entitlementEndpoints, oversightEndpoints].flatMap((group) =>
    Object.values(group),
  ),
)('$method $path refuses HR, who are not administrators', async ({ method, path }) => {
  const { officer } = (await server.company({ people: { officer: { roles: ['hr', 'approver'] } } })).people;
  expect((await officer.fetch(path.replace(':id', officer.id).replace(':year', '2027'), { method })).status).toBe(403);
});
