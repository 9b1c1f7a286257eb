import {
  calendarEndpoints,
  delegationEndpoints,
  formEndpoints,
  peopleEndpoints,
  shiftDate,
  yearOf,
} from '@hr-approval/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { leaveBody, raiseCase, startTestServer, tryDecision } from './support';

const server = await startTestServer({ now: '2027-12-20T09:00:00Z' });
afterAll(() => server.close());

const keys = ['p0', 'p1', 'p2', 'p3', 'p4', 'p5'];
const person = fc.nat(keys.length - 1);
const roles = fc.subarray(['hr', 'admin'], { maxLength: 1 });
const step = fc.oneof(
  fc.constantFrom(
    { resolver: 'manager' },
    { resolver: 'manager2' },
    { resolver: 'role', roleName: 'hr' },
    { resolver: 'role', roleName: 'admin' },
  ),
  fc.record({
    resolver: fc.constant('user'),
    userId: fc.constantFrom(...keys),
    when: fc.option(fc.constant({ minDays: 2 })),
  }),
);
const organisation = fc.record({
  people: fc.array(fc.record({ above: fc.nat(5), roles, entitled: fc.nat(8) }), { minLength: 6, maxLength: 6 }),
  chain: fc.array(step, { maxLength: 3 }),
});

const kinds = [
  ...Array(5).fill('ask'),
  ...Array(8).fill('approve'),
  ...[
    'raise',
    'intrude',
    'reject',
    'return',
    'withdraw',
    'resubmit',
    'reassign',
    'correct',
    'toggle',
    'roles',
    'move',
    'cover',
    'holiday',
  ],
];
const action = fc.record({
  kind: fc.constantFrom(...kinds),
  who: person,
  whom: person,
  pick: fc.nat(50),
  day: fc.nat(20),
  roles,
});

async function perform(company, forms, { kind, who, whom, pick, day, roles }) {
  const { admin } = company.people;
  const [actor, target] = [company.people[keys[who]], company.people[keys[whom]]];
  const byId = (id) => Object.values(company.people).find((candidate) => candidate.id === id) ?? actor;
  const among = (status) => forms.filter((form) => form.status === status).sort((a, b) => a.id.localeCompare(b.id));
  const choices = among({ resubmit: 'returned', correct: 'approved' }[kind] ?? 'pending');
  const form = choices[pick % choices.length];
  const date = shiftDate('2027-12-20', day);
  const edit = async (changes) => {
    const { version } = await admin.call(peopleEndpoints.get, { params: { id: actor.id } });
    return admin.attempt(peopleEndpoints.update, { params: { id: actor.id }, body: { ...changes, version } });
  };
  const onForm = (endpoint, body) =>
    form &&
    admin.attempt(endpoint, { params: { id: form.id }, body: { ...body, comment: 'Because', version: form.version } });

  switch (kind) {
    case 'ask':
      return actor.attempt(formEndpoints.create, { body: leaveBody(company, date, shiftDate(date, pick % 4)) });
    case 'raise':
      return raiseCase(company, actor, target).catch(({ problem }) => ({ problem }));
    case 'intrude':
      return form && tryDecision(pick % 2 ? actor : byId(form.subject_user_id ?? form.requester_id), form, 'approve');
    case 'withdraw':
    case 'resubmit':
      return form && tryDecision(byId(form.requester_id), form, kind);
    case 'reassign':
      return onForm(formEndpoints.reassign, { userId: target.id });
    case 'correct':
      return onForm(formEndpoints.correct, {
        kind: ['shorten', 'recount', 'cancel'][day % 3],
        endDate: form?.start_date ?? date,
      });
    case 'toggle':
      return edit({ active: pick % 3 === 0 });
    case 'roles':
      return edit({ roles });
    case 'move':
      return edit({ managerId: target.id, moveForms: pick % 2 === 0 });
    case 'cover':
      return actor.attempt(delegationEndpoints.create, {
        body: { delegateId: target.id, startDate: '2027-12-20', endDate: date },
      });
    case 'holiday':
      return admin.attempt(calendarEndpoints.addHoliday, { body: { date, name: 'Holiday', halfDay: pick % 2 === 0 } });
    default:
      return form && tryDecision(byId(form.approver_ids[0]), form, kind, 'Because');
  }
}

const snapshot = (company) =>
  company.transact(async ({ db }) => {
    const tables = ['forms', 'users', 'form_events', 'form_waits', 'leave_balances'];
    const [forms, users, events, waits, balances] = await Promise.all(
      tables.map((table) => db.selectFrom(table).selectAll().execute()),
    );
    return { forms, users, events, waits, balances };
  }, 'read');

function checkForm(form, earlier, { users, events, waits }) {
  const eligible = ({ id, active }) => active && id !== form.requester_id && id !== form.subject_user_id;
  const history = events.filter(({ form_id }) => form_id === form.id);
  const approvals = history.filter(({ action }) => action === 'approve');
  expect(approvals.filter(({ actor_id }) => [form.requester_id, form.subject_user_id].includes(actor_id))).toEqual([]);
  expect(new Set(approvals.map(({ round, step_order }) => `${round}.${step_order}`)).size).toBe(approvals.length);
  if (form.status === 'approved') expect(approvals.some(({ round }) => round === form.round)).toBe(true);

  if (earlier) {
    const changed = form.event_count > earlier.event_count || form.status !== earlier.status;
    expect(form.version).toBeGreaterThanOrEqual(earlier.version + Number(changed));
  }

  const waitingOn = waits.filter(({ form_id }) => form_id === form.id).map(({ user_id }) => user_id);
  expect(waitingOn.sort()).toEqual(form.status === 'pending' ? form.approver_ids.toSorted() : []);
  expect(users.filter((user) => waitingOn.includes(user.id) && !eligible(user))).toEqual([]);
  // A form has nobody, and so is flagged, only while there is truly nobody left.
  if (form.status === 'pending' && waitingOn.length === 0) {
    expect(
      users.filter((user) => eligible(user) && user.roles.some((role) => role === 'hr' || role === 'admin')),
    ).toEqual([]);
  }
}

function checkBalances({ forms, balances }) {
  for (const { user_id, year, used } of balances) {
    const approved = forms.filter((form) => form.requester_id === user_id && form.status === 'approved');
    const charges = approved
      .flatMap((form) => Object.entries<number>(form.charges))
      .filter(([date]) => yearOf(date) === year);
    expect(used).toBe(charges.reduce((sum, [, days]) => sum + days, 0));
  }
}

test(
  'no history lets anyone approve their own form, strands a form, lowers a version or miscounts a balance',
  { timeout: 300_000 },
  async () => {
    const reached = new Set<string>();
    const history = fc.asyncProperty(
      organisation,
      fc.array(action, { minLength: 40, maxLength: 40 }),
      async ({ people, chain }, actions) => {
        const specs = people.map(({ above, ...spec }, index) => [
          keys[index],
          { ...spec, manager: index > 0 ? keys[above % index] : undefined },
        ]);
        const company = await server.company({ people: Object.fromEntries(specs), chains: { leave: chain } });
        let state = await snapshot(company);
        for (const next of actions) {
          expect((await perform(company, state.forms, next))?.problem?.status ?? 200).toBeLessThan(500);
          const earlier = state.forms;
          state = await snapshot(company);
          for (const form of state.forms)
            checkForm(
              form,
              earlier.find(({ id }) => id === form.id),
              state,
            );
          checkBalances(state);
        }
        for (const { action } of state.events) reached.add(action);
      },
    );
    await fc.assert(history, { seed: 20270106, numRuns: 25, endOnFailure: true });
    expect([...reached].sort()).toEqual([
      'approve',
      'correct',
      'reassign',
      'recount',
      'reject',
      'reroute',
      'resubmit',
      'return',
      'skip',
      'submit',
      'withdraw',
    ]);
  },
);
