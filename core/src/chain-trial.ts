import { conditionNames, type RouteOutcome, routeOutcomes, type SampleLeave, type TriedStep } from './contract/chains';
import { type FormKind, leaveTypes } from './contract/common';
import type { PlannedStep, StepRule } from './contract/steps';
import {
  type Directory,
  freezeChain,
  hasNobody,
  type Parties,
  planRoute,
  type RequestFacts,
  stepApplies,
} from './routing';

/** The route that a submission would take, laid beside the chain so that steps which were left out show too. */
export function tryChain(
  chain: StepRule[],
  request: RequestFacts,
  parties: Parties,
  directory: Directory,
): TriedStep[] {
  const route = planRoute(freezeChain(chain, request), parties, directory);
  const tried = chain.map((step, index): TriedStep => {
    const unmet = conditionNames.filter(
      (name) => !stepApplies({ ...step, when: { [name]: step.when?.[name] } }, request),
    );
    return { position: index + 1, unmet, planned: unmet.length === 0 ? (route.shift() ?? null) : null };
  });
  return [...tried, ...route.map((planned) => ({ position: null, unmet: [], planned }))];
}

/** One request for each set of steps that a leave's type and length can switch on. */
export function sampleRequests(kind: FormKind, chain: StepRule[]): (SampleLeave | null)[] {
  if (kind !== 'leave') return [null];
  const thresholds = chain.flatMap(({ when }) => (when?.minDays ? [Math.ceil(when.minDays * 2) / 2] : []));
  const lengths = [1, ...thresholds.sort((a, b) => a - b), 0.5];
  const anyUnit = chain.flatMap(({ when }) => when?.unitId ?? []);
  const samples = new Map<string, SampleLeave>();
  for (const leaveType of leaveTypes) {
    for (const workingDays of lengths) {
      const leave = { leaveType, workingDays };
      const switchedOn = chain.map((step) => stepApplies(step, { leave, unitPath: anyUnit })).join();
      if (!samples.has(switchedOn)) samples.set(switchedOn, leave);
    }
  }
  return [...samples.values()];
}

export function outcomeOf(route: PlannedStep[]): RouteOutcome {
  if (route.some(hasNobody)) return 'nobody';
  const soleIds = route.flatMap(({ approvers }) => (approvers.length === 1 ? approvers.map(({ id }) => id) : []));
  if (new Set(soleIds).size < soleIds.length) return 'twice';
  if (route.some(({ skipped, notes }) => !skipped && notes.length > 0)) return 'fallback';
  return route.some(({ skipped }) => skipped) ? 'skips' : 'clean';
}

export function routeOf(tried: TriedStep[]): PlannedStep[] {
  return tried.flatMap(({ planned }) => planned ?? []);
}

export interface Requester {
  id: string;
  unitPath: string[];
  directory: Directory;
}

export interface Verdict {
  outcome: RouteOutcome;
  /** A request with that outcome, or null when every request has it, and its route. */
  example: SampleLeave | null;
  route: PlannedStep[];
  /** The places in the chain at which some request would wait. */
  reached: Set<number>;
}

/** The worst that any of the sample requests would meet. */
export function judgeChain(chain: StepRule[], samples: (SampleLeave | null)[], requester: Requester): Verdict {
  const parties = { requesterId: requester.id, subjectUserId: null, outsiderIds: [] };
  const trials = samples.map((leave) => {
    const tried = tryChain(chain, { leave, unitPath: requester.unitPath }, parties, requester.directory);
    const route = routeOf(tried);
    return { leave, tried, route, outcome: outcomeOf(route) };
  });
  const worst = trials.reduce((a, b) => (routeOutcomes.indexOf(b.outcome) > routeOutcomes.indexOf(a.outcome) ? b : a));
  const stops = trials.flatMap(({ tried }) => tried.filter(({ planned }) => planned && !planned.skipped));
  return {
    outcome: worst.outcome,
    example: trials.every(({ outcome }) => outcome === worst.outcome) ? null : worst.leave,
    route: worst.route,
    reached: new Set(stops.flatMap(({ position }) => position ?? [])),
  };
}
