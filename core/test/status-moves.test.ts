import { expect, test } from 'vitest';

import { createDraft, decide, decisionActions, FormChange, formInputSchema, formStatuses, problemOf } from '../src';

const person = (id, ...roles) => ({ id, displayName: id, active: true, roles, coveringFor: [] });
// The requester holds every role, and still never decides on their own form.
const people = {
  requester: person('requester', 'approver', 'hr', 'admin'),
  manager: person('manager'),
  hr: person('hr', 'hr'),
  admin: person('admin', 'admin'),
};
const { requester, manager, hr, admin } = people;

const facts = {
  now: '2027-03-01T09:00:00.000Z',
  today: '2027-03-01',
  reminderDays: 2,
  calendar: { countedWeekdays: [1, 2, 3, 4, 5], holidays: [] },
  balances: [{ year: 2027, annualEntitled: 10, annualUsed: 8 }],
  otherLeave: [],
  directory: { manager, manager2: null, named: [], hr: [requester, hr], admins: [requester, admin] },
  cover: [],
  chain: { version: 1, steps: [{ resolver: 'manager' }, { resolver: 'role', roleName: 'hr' }] },
  requester: { displayName: 'requester', unitPath: [] },
  report: null,
};

const act = (form, actor, action) => decide(new FormChange(form, facts), actor, action, 'Because');
const data = formInputSchema.parse({ startDate: '2027-04-05', endDate: '2027-04-06' });
const draft = createDraft('form', { id: 'type', orgId: 'org', kind: 'leave' }, requester, { data }, facts).form;
const atManager = act(draft, requester, 'submit').form;
const atHr = act(atManager, manager, 'approve').form;

/** Each form, with every move that anyone can make on it: the status, step and annual days charged that follow. */
const cases = [
  ['a draft', draft, { 'requester submit': ['pending', 1] }],
  [
    'a form at its first step',
    atManager,
    {
      'requester withdraw': ['withdrawn', null],
      'manager approve': ['pending', 2],
      'manager reject': ['rejected', null],
      'manager return': ['returned', null],
    },
  ],
  [
    'a form at its last step',
    atHr,
    { 'hr approve': ['approved', null, 2], 'hr reject': ['rejected', null], 'hr return': ['returned', null] },
  ],
  ['a returned form', act(atHr, hr, 'return').form, { 'requester resubmit': ['pending', 1] }],
  ['an approved form', act(atHr, hr, 'approve').form, {}],
  ['a rejected form', act(atHr, hr, 'reject').form, {}],
  ['a withdrawn form', act(atManager, requester, 'withdraw').form, {}],
];

test.each(cases)('%s allows exactly its own moves', (_name, before, expected) => {
  const moves = {};
  for (const actor of Object.values(people)) {
    for (const action of decisionActions) {
      if (problemOf(() => act(before, actor, action))?.code === 'not_allowed') continue;
      const { form, events, usedDays } = act(before, actor, action);
      moves[`${actor.id} ${action}`] = [form.status, form.waiting?.step.order ?? null, ...usedDays.values()];
      expect(form.version).toBe(before.version + 1);
      expect(events).toMatchObject([{ action, actorId: actor.id, comment: 'Because', at: facts.now }]);
      expect(form.closedAt).toBe(['pending', 'returned'].includes(form.status) ? null : facts.now);
    }
  }
  expect(moves).toEqual(expected);
});

test('the cases hold a form in every status', () => {
  expect(new Set(cases.map(([, form]) => form.status))).toEqual(new Set(formStatuses));
});
