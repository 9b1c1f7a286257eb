import { expect, test } from 'vitest';

import { planRoute } from '../src';

const person = (id, active = true) => ({ id, displayName: id, active });
const manager = { resolver: 'manager' };
const manager2 = { resolver: 'manager2' };
const hr = { resolver: 'role', roleName: 'hr' };
const named = (userId) => ({ resolver: 'user', userId });

const usual = {
  manager: person('boss'),
  manager2: person('head'),
  named: [person('cfo'), person('gone', false)],
  hr: [person('hr1')],
  admins: [person('admin')],
};

test.each([
  ['each kind of step', [manager, manager2, named('cfo'), hr], {}, ['boss', 'head', 'cfo', 'hr1']],
  ['an empty chain', [], {}, ['hr1 hr_added']],
  ['no manager', [manager, hr], { manager: null }, ['no_manager', 'hr1']],
  ['an inactive manager', [manager, hr], { manager: person('boss', false) }, ['manager_ineligible', 'hr1']],
  ['a chain that ends on a skip', [manager, manager2], { manager2: null }, ['boss', 'no_manager', 'hr1 hr_added']],
  ['a last skip after HR has approved', [hr, manager], { manager: null }, ['hr1', 'no_manager']],
  ['an inactive named person', [named('gone')], {}, ['hr1 user_ineligible']],
  ['a fall-back that counts as HR', [named('gone'), manager], { manager: null }, ['hr1 user_ineligible', 'no_manager']],
  [
    'a manager who is one of several in HR',
    [manager, hr],
    { hr: [person('boss'), person('hr1'), person('hr2')] },
    ['boss', 'hr1 hr2'],
  ],
  ['a manager who is all of HR', [manager, hr], { hr: [person('boss')] }, ['boss', 'boss']],
  [
    'HR made of the requester, the subject and an outsider',
    [hr],
    { hr: ['me', 'subject', 'puppet'].map((id) => person(id)) },
    ['admin no_hr'],
  ],
  ['nobody at all', [hr], { hr: [], admins: [person('me')] }, ['no_hr']],
  [
    'an administrator step for the only administrator',
    [{ resolver: 'role', roleName: 'admin' }],
    { admins: [person('me')] },
    ['hr1 no_admin'],
  ],
])('routes %s', (_name, steps, directory, expected) => {
  const parties = { requesterId: 'me', subjectUserId: 'subject', outsiderIds: ['puppet'] };
  const route = planRoute(steps, parties, { ...usual, ...directory });
  expect(route.map(({ approvers, notes }) => [...approvers.map(({ id }) => id), ...notes].join(' '))).toEqual(expected);
});
