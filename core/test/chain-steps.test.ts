import { describe, expect, test } from 'vitest';

import { type Directory, judgeChain, sameSteps, sampleRequests, stepChanges, type StepRule, tryChain } from '../src';

const manager: StepRule = { resolver: 'manager' };
const manager2: StepRule = { resolver: 'manager2' };
const hr: StepRule = { resolver: 'role', roleName: 'hr' };
const user = (userId: string, when?: StepRule['when']): StepRule => ({ resolver: 'user', userId, when });
const person = (id: string, active = true) => ({ id, displayName: id, active });

const directory: Directory = {
  manager: person('boss'),
  manager2: null,
  named: [person('boss'), person('director'), person('leaver', false)],
  hr: [person('officer')],
  admins: [],
};

describe('comparing chains', () => {
  const summary = (before: StepRule[], after: StepRule[]) =>
    stepChanges(before, after).map(({ change, step, position }) => `${change} ${step.resolver} ${position}`);

  test('spelling does not matter', () => {
    const spelt = { ...manager, userId: 'stray', when: { leaveTypes: ['sick', 'annual', 'sick'] } } as StepRule;
    expect(sameSteps([spelt], [{ ...manager, when: { leaveTypes: ['annual', 'sick'] } }])).toBe(true);
    expect(sameSteps([{ ...hr, when: {} }], [hr])).toBe(true);
    expect(sameSteps([manager, hr], [hr, manager])).toBe(false);
  });

  test.each([
    [[manager, hr], [manager, hr], []],
    [[manager, hr], [manager, user('a'), hr], ['added user 2']],
    [[manager, manager2, hr], [manager2, hr], ['removed manager 1']],
    [[manager, manager2, hr], [hr, manager, manager2], ['moved role 1']],
    [[manager, manager2, hr], [manager2, hr, manager], ['moved manager 3']],
    [[user('a'), hr], [user('b'), hr], ['changed user 1']],
    [
      [user('a'), hr],
      [manager, user('a', { minDays: 5 }), hr],
      ['added manager 1', 'changed user 2'],
    ],
    [[hr, manager, hr], [manager, hr], ['removed role 1']],
  ])('names the least that changed (%#)', (before, after, expected) => {
    expect(summary(before, after)).toEqual(expected);
  });
});

test('a trial lays the route beside the chain, with what was left out or added', () => {
  const tried = tryChain(
    [user('director', { minDays: 5, leaveTypes: ['annual'], unitId: 'plant' }), manager, manager2],
    { leave: { leaveType: 'annual', workingDays: 4.5 }, unitPath: ['office'] },
    { requesterId: 'me', subjectUserId: null, outsiderIds: [] },
    directory,
  );
  expect(tried).toMatchObject([
    { position: 1, unmet: ['minDays', 'unitId'], planned: null },
    { position: 2, unmet: [], planned: { approvers: [{ id: 'boss' }] } },
    { position: 3, planned: { skipped: true, notes: ['no_manager'] } },
    { position: null, planned: { approvers: [{ id: 'officer' }], notes: ['hr_added'] } },
  ]);
});

describe('judging a chain for one person', () => {
  const judge = (chain: StepRule[], id = 'me') =>
    judgeChain(chain, sampleRequests('leave', chain), { id, unitPath: [], directory });

  test('tries one request for each set of steps that can apply', () => {
    expect(sampleRequests('leave', [manager, hr])).toHaveLength(1);
    expect(sampleRequests('leave', [user('a', { minDays: 1 })]).map((sample) => sample?.workingDays)).toEqual([1, 0.5]);
    expect(sampleRequests('leave', [user('a', { minDays: 5 }), user('b', { leaveTypes: ['sick'] })])).toEqual([
      { leaveType: 'annual', workingDays: 1 },
      { leaveType: 'annual', workingDays: 5 },
      { leaveType: 'sick', workingDays: 1 },
      { leaveType: 'sick', workingDays: 5 },
    ]);
  });

  test.each([
    ['clean', [manager, user('director'), hr], 'me'],
    ['skips', [manager2, hr], 'me'],
    ['fallback', [manager, user('leaver')], 'me'],
    ['fallback', [], 'me'],
    ['twice', [manager, user('boss')], 'me'],
    ['nobody', [manager, hr], 'officer'],
  ])('%s', (outcome, chain, id) => {
    expect(judge(chain, id)).toMatchObject({ outcome, example: null });
  });

  test('finds trouble that only some requests meet, and names one', () => {
    expect(
      judge([manager, user('boss', { minDays: 6, leaveTypes: ['unpaid'] }), user('director', { unitId: 'x' })]),
    ).toMatchObject({
      outcome: 'twice',
      example: { leaveType: 'unpaid', workingDays: 6 },
      reached: new Set([1, 2]),
    });
  });
});
