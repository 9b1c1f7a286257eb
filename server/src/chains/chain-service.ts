import {
  type Chain,
  type ChainVersion,
  type FieldProblem,
  type FormType,
  invalidFields,
  type NamedStep,
  type Page,
  type PageQuery,
  Refusal,
  requireVersion,
  sameSteps,
  stepProblems,
  type StepRule,
  tidyStep,
  versionSchema,
} from '@hr-approval/core';
import { v5 as uuidFrom } from 'uuid';

import { recordAudit } from '../audit/record-audit';
import { decodeCursor, toPage } from '../db/paging';
import type { OrgScope, Scope } from '../db/scope';
import {
  insertChainVersion,
  selectChains,
  selectChainVersions,
  selectMentions,
  type StoredChain,
  updateChain,
} from './chain-queries';

type Mentioned = Awaited<ReturnType<typeof selectMentions>>;

function named(steps: StepRule[], mentioned?: Mentioned): NamedStep[] {
  return steps.map(tidyStep).map((step) => ({
    ...step,
    userName: mentioned?.users.get(step.userId ?? '')?.name ?? null,
    unitName: mentioned?.units.get(step.when?.unitId ?? '')?.name ?? null,
  }));
}

function viewOf({ id, kind, name, version, steps, savedAt, savedBy }: StoredChain, mentioned: Mentioned): Chain {
  const chainSteps = named(steps, mentioned).map((step, index) => ({
    ...step,
    id: uuidFrom(`${version}/${index}`, id),
    formTypeId: id,
    order: index + 1,
    userInactive: mentioned.users.get(step.userId ?? '')?.active === false,
  }));
  return { formTypeId: id, kind, name, version, savedAt, savedBy, steps: chainSteps };
}

export async function requireChain(scope: OrgScope, formTypeId: string): Promise<StoredChain> {
  const [chain] = await selectChains(scope, formTypeId);
  if (!chain) throw new Refusal('not_found', 'There is no such form type.');
  return chain;
}

export async function listChains(scope: OrgScope): Promise<(Chain & FormType)[]> {
  const chains = await selectChains(scope);
  const mentioned = await selectMentions(
    scope,
    chains.flatMap(({ steps }) => steps),
  );
  return chains.map((chain) => ({
    ...viewOf(chain, mentioned),
    id: chain.id,
    orgId: scope.org.id,
    active: chain.active,
  }));
}

export async function readChain(scope: OrgScope, formTypeId: string): Promise<Chain> {
  const chain = await requireChain(scope, formTypeId);
  return viewOf(chain, await selectMentions(scope, chain.steps));
}

/** Refuses bad steps, each by its field. Someone inactive may be tried out, but not saved. */
export async function checkedSteps(
  scope: OrgScope,
  { kind }: StoredChain,
  given: StepRule[],
  purpose: 'save' | 'try',
): Promise<StepRule[]> {
  const steps = given.map(tidyStep);
  const { users, units } = await selectMentions(scope, steps);
  const problems: FieldProblem[] = stepProblems(kind, steps);
  for (const [index, { userId, when }] of steps.entries()) {
    const complain = (field: string, message: string): number =>
      problems.push({ field: `steps.${index}.${field}`, message });
    const person = userId ? users.get(userId) : undefined;
    if (userId && !person) complain('userId', 'There is no such person.');
    if (person?.active === false && purpose === 'save') complain('userId', `${person.name} is inactive.`);
    if (when?.unitId && !units.has(when.unitId)) complain('when.unitId', 'There is no such unit.');
  }
  if (problems.length > 0) throw invalidFields(problems);
  return steps;
}

async function addVersion(scope: Scope, chain: StoredChain, steps: StepRule[]): Promise<void> {
  const mentioned = await selectMentions(scope, [...chain.steps, ...steps]);
  const after = { version: chain.version + 1, steps: named(steps, mentioned) };
  await Promise.all([
    updateChain(scope, chain.id, after.version, steps),
    insertChainVersion(scope, { formTypeId: chain.id, ...after, savedBy: scope.caller.displayName }),
    recordAudit(scope, {
      action: 'chain.saved',
      targetId: chain.id,
      targetName: chain.name,
      before: { kind: chain.kind, version: chain.version, steps: named(chain.steps, mentioned) },
      after: { kind: chain.kind, ...after },
    }),
  ]);
  scope.announce({ everyone: true });
}

export async function saveChain(
  scope: Scope,
  formTypeId: string,
  input: { version: number; steps: StepRule[] },
): Promise<Chain> {
  const chain = await requireChain(scope, formTypeId);
  requireVersion(chain.version, input.version);
  await addVersion(scope, chain, await checkedSteps(scope, chain, input.steps, 'save'));
  return readChain(scope, formTypeId);
}

/** Starts the history of a new organisation's chains, whose steps name no person or unit. */
export async function recordFirstChains(scope: OrgScope): Promise<void> {
  for (const { id, version, steps } of await selectChains(scope)) {
    await insertChainVersion(scope, { formTypeId: id, version, steps: named(steps), savedBy: null });
  }
}

/** Saves a new version of each chain that names the leaver, with their successor in their place. */
export async function replaceNamedApprover(scope: Scope, fromId: string, toId: string): Promise<void> {
  for (const chain of await selectChains(scope)) {
    const steps = chain.steps.map((step) => (step.userId === fromId ? { ...step, userId: toId } : step));
    if (!sameSteps(chain.steps, steps)) await addVersion(scope, chain, steps);
  }
}

export async function listChainVersions(
  scope: OrgScope,
  formTypeId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ChainVersion>> {
  const chain = await requireChain(scope, formTypeId);
  const below = decodeCursor(cursor, versionSchema) ?? chain.version + 1;
  return toPage(await selectChainVersions(scope, formTypeId, below, limit + 1), limit, ({ version }) => version);
}
