import type { LeaveType, PersonRef } from './contract/common';
import type { PlannedStep, RouteNote, StepRule } from './contract/steps';

export interface Candidate extends PersonRef {
  active: boolean;
}

/** The people that one requester's steps can reach. */
export interface Directory {
  manager: Candidate | null;
  manager2: Candidate | null;
  /** At least those whom the steps name. */
  named: Candidate[];
  hr: Candidate[];
  admins: Candidate[];
}

/** Those who may never decide on a form. */
export interface Parties {
  requesterId: string;
  subjectUserId: string | null;
  /** Accounts that the subject has had a hand in since the form was submitted. */
  outsiderIds: string[];
}

export interface FrozenStep extends StepRule {
  /** Appended so that a skip does not approve the form. */
  added?: true;
}

export interface RoundProgress {
  approvedIds: string[];
  hrApproved: boolean;
}

export interface RequestFacts {
  /** Null for a disciplinary form, for which no leave condition holds. */
  leave: { leaveType: LeaveType; workingDays: number } | null;
  /** The requester's unit and every unit above it. */
  unitPath: string[];
}

export function stepApplies({ when }: StepRule, { leave, unitPath }: RequestFacts): boolean {
  if (when?.leaveTypes && !(leave && when.leaveTypes.includes(leave.leaveType))) return false;
  if (when?.minDays !== undefined && !(leave && leave.workingDays >= when.minDays)) return false;
  return !when?.unitId || unitPath.includes(when.unitId);
}

export function freezeChain(chain: StepRule[], request: RequestFacts): FrozenStep[] {
  return chain
    .filter((step) => stepApplies(step, request))
    .map(({ resolver, roleName, userId }) => ({ resolver, roleName, userId }));
}

export function isParty(userId: string, parties: Parties): boolean {
  return userId === parties.requesterId || userId === parties.subjectUserId || parties.outsiderIds.includes(userId);
}

export function isEligible(person: Candidate | null | undefined, parties: Parties): person is Candidate {
  return !!person?.active && !isParty(person.id, parties);
}

export function refOf({ id, displayName }: PersonRef): PersonRef {
  return { id, displayName };
}

/** Whether HR's approval is what the step stands for, even if administrators take it in HR's place. */
export function isHrStep(step: PlannedStep): boolean {
  return step.roleName === 'hr' || step.notes.includes('user_ineligible') || step.notes.includes('no_admin');
}

function resolveStep(
  rule: FrozenStep,
  order: number,
  parties: Parties,
  directory: Directory,
  approvedIds: string[],
): PlannedStep {
  const roleName = rule.resolver === 'role' ? (rule.roleName ?? 'hr') : null;
  const step = (approvers: Candidate[], notes: RouteNote[], skipped = false): PlannedStep => ({
    order,
    resolver: rule.resolver,
    roleName,
    skipped,
    approvers: approvers.map(refOf),
    notes,
  });
  const holders = (people: Candidate[]): Candidate[] => {
    const eligible = people.filter((person) => isEligible(person, parties));
    const fresh = eligible.filter((person) => !approvedIds.includes(person.id));
    return fresh.length > 0 ? fresh : eligible;
  };
  const toHr = (...notes: RouteNote[]): PlannedStep => {
    const hr = holders(directory.hr);
    return hr.length > 0 ? step(hr, notes) : step(holders(directory.admins), [...notes, 'no_hr']);
  };

  switch (rule.resolver) {
    case 'manager':
    case 'manager2': {
      const manager = directory[rule.resolver];
      if (manager === null) return step([], ['no_manager'], true);
      return isEligible(manager, parties) ? step([manager], []) : step([], ['manager_ineligible'], true);
    }
    case 'user': {
      const person = directory.named.find(({ id }) => id === rule.userId);
      return isEligible(person, parties) ? step([person], []) : toHr('user_ineligible');
    }
    case 'role': {
      if (roleName === 'hr') return rule.added ? toHr('hr_added') : toHr();
      const admins = holders(directory.admins);
      return admins.length > 0 ? step(admins, []) : toHr('no_admin');
    }
  }
}

export interface Stop {
  /** The chain, with an HR step if one had to be added. */
  steps: FrozenStep[];
  skipped: PlannedStep[];
  /** Null when the chain is complete. */
  step: PlannedStep | null;
}

/** Walks the chain from step `from` to the next step that waits for someone. */
export function nextStop(
  steps: FrozenStep[],
  from: number,
  parties: Parties,
  directory: Directory,
  progress: RoundProgress,
): Stop {
  const skipped: PlannedStep[] = [];
  for (const [index, rule] of steps.slice(from - 1).entries()) {
    const step = resolveStep(rule, from + index, parties, directory, progress.approvedIds);
    if (!step.skipped) return { steps, skipped, step };
    skipped.push(step);
  }
  const endsUndecided = steps.length === 0 || skipped.length > 0;
  if (!endsUndecided || progress.hrApproved) return { steps, skipped, step: null };
  const added: FrozenStep = { resolver: 'role', roleName: 'hr', added: true };
  return {
    steps: [...steps, added],
    skipped,
    step: resolveStep(added, steps.length + 1, parties, directory, progress.approvedIds),
  };
}

/** Of several approvers nobody knows who will act, so only a sole one counts as having approved. */
export function assumeApproved(progress: RoundProgress, approvers: PersonRef[], hrStep: boolean): RoundProgress {
  const sole = approvers.length === 1 ? approvers.map(({ id }) => id) : [];
  return { approvedIds: [...progress.approvedIds, ...sole], hrApproved: progress.hrApproved || hrStep };
}

/** The steps that a form will meet if everyone approves and nobody's job changes. */
export function planRoute(
  steps: FrozenStep[],
  parties: Parties,
  directory: Directory,
  from = 1,
  progress: RoundProgress = { approvedIds: [], hrApproved: false },
): PlannedStep[] {
  const stop = nextStop(steps, from, parties, directory, progress);
  if (!stop.step) return stop.skipped;
  const after = assumeApproved(progress, stop.step.approvers, isHrStep(stop.step));
  return [...stop.skipped, stop.step, ...planRoute(stop.steps, parties, directory, stop.step.order + 1, after)];
}

export function hasNobody(step: PlannedStep): boolean {
  return !step.skipped && step.approvers.length === 0;
}
