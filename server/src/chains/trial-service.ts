import {
  type ChainTrial,
  formInputSchema,
  idSchema,
  invalidField,
  judgeChain,
  type Page,
  type PageQuery,
  type RouteOutcome,
  routeOutcomes,
  sampleRequests,
  type SimulatedPerson,
  type Simulation,
  type StepRule,
  type TriedStep,
  tryChain,
  type Verdict,
} from '@hr-approval/core';
import { z } from 'zod';

import { decodeCursor, toPage } from '../db/paging';
import type { OrgScope, Scope } from '../db/scope';
import { loadNewFormFacts } from '../forms/facts-queries';
import { checkedSteps, requireChain } from './chain-service';
import {
  countPendingForms,
  type Draft,
  type Likeness,
  type RequesterRow,
  selectLikenesses,
  selectRequestersById,
  selectRequestersLike,
  selectStandingApprovers,
} from './simulation-queries';

async function draftOf(scope: OrgScope, formTypeId: string, steps: StepRule[]): Promise<Draft> {
  const chain = await requireChain(scope, formTypeId);
  return { kind: chain.kind, steps: await checkedSteps(scope, chain, steps, 'try') };
}

export async function tryChainAs(scope: OrgScope, formTypeId: string, trial: ChainTrial): Promise<TriedStep[]> {
  const { kind, steps } = await draftOf(scope, formTypeId, trial.steps);
  const leave = kind === 'leave' ? (trial.leave ?? null) : null;
  if (kind === 'leave' && !leave) throw invalidField('leave', 'Give the type and length of a sample request.');

  const { requesterId } = trial;
  const subjectUserId = leave ? null : (trial.subjectUserId ?? null);
  const people = steps.flatMap(({ userId }) => userId ?? []);
  const found = await loadNewFormFacts(scope, { requesterId, formTypeId, people, data: formInputSchema.parse({}) });
  if (!found) throw invalidField('requesterId', 'There is no such person.');
  const { requester, directory } = found.facts;
  return tryChain(
    steps,
    { leave, unitPath: requester.unitPath },
    { requesterId, subjectUserId, outsiderIds: [] },
    directory,
  );
}

interface Rehearsal {
  groups: (Likeness & Verdict)[];
  judge(person: RequesterRow): Verdict;
}

/** Routes one person of each likeness, so the work grows with the kinds of people and not with their number. */
async function rehearse(scope: OrgScope, draft: Draft): Promise<Rehearsal> {
  const [likenesses, named] = await Promise.all([
    selectLikenesses(scope, draft),
    selectStandingApprovers(scope, draft),
  ]);
  const hr = named.filter(({ roles }) => roles.includes('hr'));
  const admins = named.filter(({ roles }) => roles.includes('admin'));
  const requests = sampleRequests(draft.kind, draft.steps);
  const judge = ({ id, unitPath, manager, manager2 }: RequesterRow): Verdict =>
    judgeChain(draft.steps, requests, { id, unitPath, directory: { manager, manager2, named, hr, admins } });

  const samples = await selectRequestersById(
    scope,
    draft,
    likenesses.map(({ sampleId }) => sampleId),
  );
  const verdicts = new Map(samples.map((sample) => [sample.id, judge(sample)]));
  return { judge, groups: likenesses.map((group) => ({ ...group, ...verdicts.get(group.sampleId)! })) };
}

export async function simulateChain(scope: Scope, formTypeId: string, steps: StepRule[]): Promise<Simulation> {
  const draft = await draftOf(scope, formTypeId, steps);
  const [{ groups }, pendingForms] = await Promise.all([rehearse(scope, draft), countPendingForms(scope, formTypeId)]);
  const count = (matches: (group: Verdict) => boolean): number =>
    groups.filter(matches).reduce((sum, { people }) => sum + people, 0);
  const outcomes = routeOutcomes.map((outcome) => [outcome, count((group) => group.outcome === outcome)]);
  return {
    people: count(() => true),
    outcomes: Object.fromEntries(outcomes) as Simulation['outcomes'],
    stepReach: steps.map((_, index) => count(({ reached }) => reached.has(index + 1))),
    requestsTried: sampleRequests(draft.kind, draft.steps).length,
    pendingForms,
  };
}

export async function listSimulatedPeople(
  scope: OrgScope,
  formTypeId: string,
  { steps, outcome, cursor, limit }: PageQuery & { steps: StepRule[]; outcome: RouteOutcome },
): Promise<Page<SimulatedPerson>> {
  const after = decodeCursor(cursor, z.tuple([z.string(), idSchema]));
  const draft = await draftOf(scope, formTypeId, steps);
  const { groups, judge } = await rehearse(scope, draft);
  const likenesses = groups.filter((group) => group.outcome === outcome).map(({ likeness }) => likeness);
  const rows = await selectRequestersLike(scope, draft, likenesses, { after, limit: limit + 1 });
  return toPage(
    rows,
    limit,
    ({ sortKey, id }) => [sortKey, id],
    (row) => {
      const { example, route } = judge(row);
      return { id: row.id, displayName: row.displayName, unitName: row.unitName, example, route };
    },
  );
}
