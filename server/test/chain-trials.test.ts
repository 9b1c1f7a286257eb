import {
  chainEndpoints,
  formEndpoints,
  type FormKind,
  hasNobody,
  leaveTypes,
  outcomeOf,
  type RouteOutcome,
  routeOf,
  routeOutcomes,
  type SampleLeave,
  shiftDate,
  type StepRule,
} from '@hr-approval/core';
import fc from 'fast-check';
import { v7 as uuid } from 'uuid';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { type Company, type Person, type PersonSpec, startTestServer, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
});
afterAll(() => server.close());

const manager: StepRule = { resolver: 'manager' };
const hr: StepRule = { resolver: 'role', roleName: 'hr' };

function plant() {
  return server.company({
    people: {
      director: { unit: 'Plant' },
      boss: { manager: 'director', unit: 'Plant/Line' },
      worker: { manager: 'boss', unit: 'Plant/Line' },
      mate: { manager: 'boss', unit: 'Plant/Line' },
      officer: { roles: ['hr'], manager: 'director', unit: 'Office' },
      admin: { manager: 'director' },
      leaver: { active: false },
    },
  });
}

async function namesUnder(company: Company, kind: FormKind, steps: StepRule[], outcome: RouteOutcome, limit = 2) {
  const people = [];
  let cursor: string | undefined;
  do {
    const params = { id: company.formTypeIds[kind] };
    const page = await company.people.admin!.call(chainEndpoints.simulatedPeople, {
      params,
      query: { cursor, limit },
      body: { steps, outcome },
    });
    people.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return people;
}

test('"Try as" names the approvers of an unsaved chain, explains the rest, and saves nothing', async () => {
  const company = await plant();
  const { admin, boss, director, leaver } = company.people;
  const params = { id: company.formTypeIds.leave };
  const steps: StepRule[] = [
    { resolver: 'manager2' },
    { resolver: 'user', userId: director.id, when: { minDays: 5, unitId: company.units.Plant } },
    { ...manager, when: { leaveTypes: ['sick'] } },
    { resolver: 'user', userId: leaver.id },
  ];
  const body = { steps, requesterId: boss.id, leave: { leaveType: 'annual', workingDays: 5 } } as const;
  expect((await admin.call(chainEndpoints.tryAs, { params, body })).steps).toMatchObject([
    { planned: { skipped: true, notes: ['no_manager'] } },
    { planned: { approvers: [{ displayName: 'Director' }] } },
    { unmet: ['leaveTypes'], planned: null },
    { planned: { approvers: [{ displayName: 'Officer' }], notes: ['user_ineligible'] } },
  ]);
  expect((await admin.call(chainEndpoints.get, { params })).version).toBe(1);

  for (const [field, change] of Object.entries({ leave: null, requesterId: uuid() })) {
    const { problem } = await admin.attempt(chainEndpoints.tryAs, { params, body: { ...body, [field]: change } });
    expect(problem?.fields).toMatchObject([{ field }]);
  }
});

test('"Try as" keeps the subject of a disciplinary form out of its route', async () => {
  const company = await plant();
  const { admin, director, officer } = company.people;
  const body = { steps: [hr], requesterId: director.id, subjectUserId: officer.id };
  const { steps } = await admin.call(chainEndpoints.tryAs, { params: { id: company.formTypeIds.disciplinary }, body });
  expect(steps).toMatchObject([{ planned: { approvers: [{ id: admin.id }], notes: ['no_hr'] } }]);
});

test('the simulation counts every active person once, under the worst that a request of theirs would meet', async () => {
  const company = await plant();
  const { admin, director } = company.people;
  const steps: StepRule[] = [
    manager,
    { resolver: 'user', userId: director.id, when: { minDays: 6, unitId: company.units.Line } },
    { ...hr, when: { unitId: company.units.Plant } },
  ];
  expect(
    await admin.call(chainEndpoints.simulate, { params: { id: company.formTypeIds.leave }, body: { steps } }),
  ).toEqual({
    people: 6,
    outcomes: { clean: 4, skips: 1, fallback: 0, twice: 1, nobody: 0 },
    stepReach: [5, 3, 4],
    requestsTried: 2,
    pendingForms: 0,
  });
  expect(await namesUnder(company, 'leave', steps, 'twice')).toMatchObject([
    { displayName: 'Boss', unitName: 'Line', example: { leaveType: 'annual', workingDays: 6 } },
  ]);
  expect((await namesUnder(company, 'leave', steps, 'clean')).map(({ displayName }) => displayName)).toEqual([
    'Admin',
    'Mate',
    'Officer',
    'Worker',
  ]);
});

test('a disciplinary chain is simulated only for those who may start such a form', async () => {
  const people = await namesUnder(await plant(), 'disciplinary', [hr], 'clean');
  expect(people.map(({ displayName }) => displayName)).toEqual(['Boss', 'Director']);
});

test('a lone administrator has nobody', async () => {
  expect(await namesUnder(await server.company(), 'leave', [manager, hr], 'nobody')).toMatchObject([
    { displayName: 'Admin' },
  ]);
});

const size = 7;
const keys = ['admin', ...Array.from({ length: size - 1 }, (_, index) => `p${index + 1}`)];
const units = ['Plant', 'Plant/Line', 'Office'];
const rarely = fc.nat(4).map((roll) => roll === 0);
const maybe = <T>(arbitrary: fc.Arbitrary<T>) => fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);

const anyPeople = fc
  .array(fc.record({ above: fc.nat(), top: rarely, hr: rarely, admin: rarely, gone: rarely }), {
    minLength: size,
    maxLength: size,
  })
  .map((rolls) =>
    Object.fromEntries(
      rolls.map((roll, index): [string, PersonSpec] => [
        keys[index]!,
        {
          manager: index === 0 || roll.top ? undefined : keys[roll.above % index],
          roles: [...(roll.hr ? (['hr'] as const) : []), ...(roll.admin || index === 0 ? (['admin'] as const) : [])],
          active: index === 0 || !roll.gone,
          unit: units[index % 4],
          entitled: 99,
        },
      ]),
    ),
  );

const anyChain = fc.array(
  fc
    .tuple(
      fc.oneof<fc.Arbitrary<StepRule>[]>(
        fc.constantFrom<StepRule>(manager, { resolver: 'manager2' }, hr, { resolver: 'role', roleName: 'admin' }),
        fc.constantFrom(...keys).map((userId) => ({ resolver: 'user', userId })),
      ),
      fc.record({
        leaveTypes: maybe(fc.subarray([...leaveTypes], { minLength: 1 })),
        minDays: maybe(fc.constantFrom(1, 3)),
        unitId: maybe(fc.constantFrom('Plant', 'Line', 'Office')),
      }),
    )
    .map(([step, when]): StepRule => ({ ...step, when })),
  { maxLength: 4 },
);

const everyRequest = leaveTypes.flatMap((leaveType) => [0.5, 1, 3].map((workingDays) => ({ leaveType, workingDays })));

async function randomCompany(people: Record<string, PersonSpec>, chain: StepRule[]) {
  const company = await server.company({ people, chains: { leave: chain } });
  const { admin } = company.people;
  const params = { id: company.formTypeIds.leave };
  const { steps } = await admin.call(chainEndpoints.get, { params });
  const preview = async ({ id }: Person, leave: SampleLeave) =>
    routeOf((await admin.call(chainEndpoints.tryAs, { params, body: { steps, requesterId: id, leave } })).steps);
  const active = keys.filter((key) => people[key]!.active).map((key) => company.people[key]!);
  return { company, params, steps, preview, active };
}

test('the preview names exactly the people whom a real submission reaches', { timeout: 120_000 }, async () => {
  const requests = fc.array(fc.constantFrom(...everyRequest), { minLength: size, maxLength: size });
  const property = fc.asyncProperty(anyPeople, anyChain, requests, async (people, chain, leaves) => {
    const { params, preview, active } = await randomCompany(people, chain);
    for (const [index, requester] of active.entries()) {
      const { leaveType, workingDays } = leaves[index]!;
      const route = await preview(requester, { leaveType, workingDays });
      const startDate = '2027-04-05';
      const data = {
        leaveType,
        startDate,
        endDate: shiftDate(startDate, Math.ceil(workingDays) - 1),
        halfDay: workingDays < 1,
      };
      const sent = await requester.attempt(formEndpoints.create, {
        body: { formTypeId: params.id, data, submit: true },
      });
      expect(sent.problem?.code).toBe(route.some(hasNobody) ? 'no_approver' : undefined);
      if (!sent.ok) continue;

      // Nobody can foresee which of several approvers will act, and whoever does is spared later role steps.
      const unforeseen: string[] = [];
      let form = sent.result;
      for (const step of route.filter(({ skipped }) => !skipped)) {
        const [reached, foreseen] = [form.currentApprovers, step.approvers].map((list) => list.map(({ id }) => id));
        if (unforeseen.length === 0) expect(reached).toEqual(foreseen);
        else if (foreseen!.length === 1 && step.resolver !== 'role' && step.notes.length === 0)
          expect(reached).toEqual(foreseen);
        expect(form.currentStepOrder).toBe(step.order);
        if (reached!.length > 1) unforeseen.push(reached![0]!);
        const approver = active.find(({ id }) => id === reached![0])!;
        form = await approver.call(formEndpoints.decide, {
          params: { id: form.id },
          body: { action: 'approve', version: form.version },
        });
      }
      expect(form.status).toBe('approved');
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 20 });
});

test('the simulation agrees with trying every request as every person', { timeout: 120_000 }, async () => {
  const property = fc.asyncProperty(anyPeople, anyChain, async (people, chain) => {
    const { company, params, steps, preview, active } = await randomCompany(people, chain);
    const expected = new Map<RouteOutcome, string[]>(routeOutcomes.map((outcome) => [outcome, []]));
    for (const person of active) {
      const outcomes = await Promise.all(everyRequest.map(async (leave) => outcomeOf(await preview(person, leave))));
      expected.get([...routeOutcomes].reverse().find((outcome) => outcomes.includes(outcome))!)!.push(person.name);
    }
    const { outcomes } = await company.people.admin.call(chainEndpoints.simulate, { params, body: { steps } });
    for (const [outcome, names] of expected) {
      expect(outcomes[outcome]).toBe(names.length);
      expect((await namesUnder(company, 'leave', steps, outcome, 50)).map(({ displayName }) => displayName)).toEqual(
        names,
      );
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 12 });
});
