import {
  type Chain,
  type FieldProblem,
  type NamedStep,
  sameSteps,
  stepConditionSchema,
  type StepRule,
  tidyStep,
} from '@hr-approval/core';

export interface DraftStep extends NamedStep {
  /** Stays with the step as it is moved and edited. */
  id: string;
  userInactive?: boolean;
  unitGone?: boolean;
}

export interface ChainDraft {
  /** The saved chain that the edits started from, whose version a save must name. */
  base: Chain;
  steps: DraftStep[];
  /** What Undo goes back to, the latest last. */
  earlier: DraftStep[][];
}

export interface StepFaults {
  person?: 'noPerson' | 'inactive';
  minDays?: 'badDays';
  unit?: 'unitGone';
}

let stepsMade = 0;

export function draftStep(step: NamedStep): DraftStep {
  return { ...step, id: `draft-${++stepsMade}` };
}

/** The edits, unless a newer saved chain has left nothing of them to keep. */
export function draftOver(saved: Chain, edits: ChainDraft | null): ChainDraft {
  const fresh = { base: saved, steps: saved.steps, earlier: [] };
  if (!edits) return fresh;
  if (edits.base.version >= saved.version) return edits;
  return [edits.base, saved].some(({ steps }) => sameSteps(steps, edits.steps)) ? fresh : edits;
}

/** The first of the usual steps that the chain lacks, and otherwise a person to choose. */
export function suggestedStep(steps: StepRule[]): DraftStep {
  const usual: StepRule[] = [{ resolver: 'manager' }, { resolver: 'role', roleName: 'hr' }, { resolver: 'manager2' }];
  const lacking = usual.find(({ resolver }) => !steps.some((step) => step.resolver === resolver));
  return draftStep({ ...tidyStep(lacking ?? { resolver: 'user' }), userName: null, unitName: null });
}

export function withStepMoved(steps: DraftStep[], from: number, to: number): DraftStep[] {
  const moved = [...steps];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

export function faultsOf({ resolver, userId, userInactive, when, unitGone }: DraftStep): StepFaults {
  return {
    ...(resolver === 'user' && userInactive && { person: 'inactive' }),
    ...(resolver === 'user' && !userId && { person: 'noPerson' }),
    ...(!stepConditionSchema.shape.minDays.safeParse(when?.minDays).success && { minDays: 'badDays' }),
    ...(unitGone && { unit: 'unitGone' }),
  };
}

export function firstFault(step: DraftStep): StepFaults[keyof StepFaults] {
  const { person, minDays, unit } = faultsOf(step);
  return person ?? minDays ?? unit;
}

/** Whether the server can route these steps. It can for someone inactive, whom it only refuses to save. */
export function canBeTried(steps: DraftStep[]): boolean {
  return steps.every((step) => !firstFault({ ...step, userInactive: false }));
}

/** Marks the steps whose person or unit the server refused. */
export function withRefusals(steps: DraftStep[], fields: FieldProblem[]): DraftStep[] {
  const refused = (path: string): boolean => fields.some(({ field }) => field === path);
  return steps.map((step, index) => ({
    ...step,
    userInactive: step.userInactive || refused(`steps.${index}.userId`),
    unitGone: step.unitGone || refused(`steps.${index}.when.unitId`),
  }));
}
