import { type FormKind, leaveTypes } from './contract/common';
import type { FieldProblem } from './contract/problems';
import type { StepCondition, StepRule } from './contract/steps';

type TidyStep = { [Field in keyof StepRule]-?: Exclude<StepRule[Field], undefined> };

function tidyCondition({ leaveTypes: chosen, minDays, unitId }: StepCondition): StepCondition | null {
  const when = {
    ...(chosen && { leaveTypes: leaveTypes.filter((type) => chosen.includes(type)) }),
    ...(minDays !== undefined && { minDays }),
    ...(unitId && { unitId }),
  };
  return Object.keys(when).length > 0 ? when : null;
}

/** The one spelling of a step, without the fields that its kind has no use for. */
export function tidyStep({ resolver, roleName, userId, when }: StepRule): TidyStep {
  return {
    resolver,
    roleName: resolver === 'role' ? (roleName ?? null) : null,
    userId: resolver === 'user' ? (userId ?? null) : null,
    when: tidyCondition(when ?? {}),
  };
}

function spelling(step: StepRule): string {
  return JSON.stringify(tidyStep(step));
}

function approverOf(step: StepRule): string {
  return spelling({ ...step, when: null });
}

export function sameSteps(a: StepRule[], b: StepRule[]): boolean {
  return a.map(spelling).join() === b.map(spelling).join();
}

/** What is wrong with the steps, as far as can be told without looking anyone up. */
export function stepProblems(kind: FormKind, steps: StepRule[]): FieldProblem[] {
  const leaveOnly = 'Only a leave form can meet this condition.';
  return steps.flatMap(({ resolver, roleName, userId, when }, index) => {
    const checks: [broken: boolean, field: string, message: string][] = [
      [resolver === 'role' && !roleName, 'roleName', 'A role step must name its role.'],
      [resolver === 'user' && !userId, 'userId', 'A person step must name its person.'],
      [kind !== 'leave' && !!when?.leaveTypes, 'when.leaveTypes', leaveOnly],
      [kind !== 'leave' && when?.minDays !== undefined, 'when.minDays', leaveOnly],
    ];
    return checks.flatMap(([broken, field, message]) => (broken ? { field: `steps.${index}.${field}`, message } : []));
  });
}

export type StepChange<Step> =
  | { change: 'added' | 'removed' | 'moved'; step: Step; position: number }
  | { change: 'changed'; step: Step; position: number; previous: Step };

interface Alignment {
  score: number;
  /** From a step's new index to its old one. */
  origins: [number, number][];
}

/** The longest common subsequence by approver, preferring steps whose conditions match too: those that stayed put. */
function align(before: StepRule[], after: StepRule[]): Map<number, number> {
  const none: Alignment = { score: 0, origins: [] };
  let above: Alignment[] = [];
  for (const [from, old] of before.entries()) {
    const row: Alignment[] = [];
    for (const [to, step] of after.entries()) {
      const { score, origins } = above[to - 1] ?? none;
      const paired: Alignment = {
        score: score + (spelling(old) === spelling(step) ? 1.01 : 1),
        origins: [...origins, [to, from]],
      };
      const ways = [above[to] ?? none, row[to - 1] ?? none, approverOf(old) === approverOf(step) ? paired : none];
      row.push(ways.reduce((best, way) => (way.score > best.score ? way : best)));
    }
    above = row;
  }
  return new Map(above.at(-1)?.origins);
}

/** What it took to get from one chain to another. Positions count from 1; a removed step has its old one. */
export function stepChanges<Step extends StepRule>(before: Step[], after: Step[]): StepChange<Step>[] {
  const stayed = align(before, after);
  const removed = new Map(before.entries());
  for (const origin of stayed.values()) removed.delete(origin);

  const changes = after.flatMap((step, index): StepChange<Step>[] => {
    const position = index + 1;
    const moved = stayed.has(index) ? undefined : [...removed].find(([, old]) => approverOf(old) === approverOf(step));
    const replaced = removed.get(index)?.resolver === step.resolver ? index : -1;
    const origin = stayed.get(index) ?? moved?.[0] ?? replaced;
    const previous = before[origin];
    if (!previous) return [{ change: 'added', step, position }];
    removed.delete(origin);
    return [
      ...(moved ? [{ change: 'moved', step, position } as const] : []),
      ...(spelling(previous) === spelling(step) ? [] : [{ change: 'changed', step, position, previous } as const]),
    ];
  });
  return [
    ...changes,
    ...[...removed].map(([index, step]) => ({ change: 'removed', step, position: index + 1 }) as const),
  ];
}
