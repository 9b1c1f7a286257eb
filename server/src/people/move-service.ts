import {
  type Move,
  type MoveEffect,
  type MovePlan,
  type Person,
  type Problem,
  Refusal,
  requireVersion,
} from '@hr-approval/core';

import type { Scope } from '../db/scope';
import { formsWaitingOnOldManagers, moveFormsToNewManagers } from '../forms/upkeep-service';
import { checkManager, checkUnit } from './person-checks';
import { selectPeople } from './person-queries';
import { applyChanges, changeTo, type PlannedChange } from './person-service';
import { countFollowers } from './tree-queries';

type Destination = Omit<MovePlan, 'userIds'>;

interface CheckedMove {
  changes: PlannedChange[];
  /** Those whose manager changes. */
  reassignedIds: string[];
  effect: MoveEffect;
}

async function readAll(scope: Scope, userIds: string[]): Promise<Person[]> {
  const people = await selectPeople(scope, userIds);
  if (people.length < new Set(userIds).size) throw new Refusal('not_found', 'One of these people does not exist.');
  return people;
}

async function checkMove(scope: Scope, people: Person[], { managerId, unitId }: Destination): Promise<CheckedMove> {
  const reassignedIds = people
    .filter((person) => managerId !== undefined && person.managerId !== managerId)
    .map(({ id }) => id);
  if (managerId && reassignedIds.length > 0) await checkManager(scope, managerId, reassignedIds);
  if (unitId) await checkUnit(scope, unitId);
  const changes = people.flatMap((person) => changeTo(person, { managerId, unitId }));
  const [followers, waitingForms] = await Promise.all([
    countFollowers(scope, reassignedIds),
    formsWaitingOnOldManagers(scope, reassignedIds, managerId ?? null),
  ]);
  return { changes, reassignedIds, effect: { people: changes.length, followers, waitingForms } };
}

export async function previewMove(scope: Scope, plan: MovePlan): Promise<MoveEffect & { problem: Problem | null }> {
  const people = await readAll(scope, plan.userIds);
  try {
    return { ...(await checkMove(scope, people, plan)).effect, problem: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { people: 0, followers: 0, waitingForms: 0, problem: error.problem };
  }
}

export async function movePeople(scope: Scope, move: Move): Promise<MoveEffect> {
  const sent = new Map(move.people.map(({ id, version }) => [id, version]));
  const people = await readAll(scope, [...sent.keys()]);
  for (const { id, version } of people) requireVersion(version, sent.get(id)!);
  const { changes, reassignedIds, effect } = await checkMove(scope, people, move);
  await applyChanges(scope, changes);
  if (move.moveForms) await moveFormsToNewManagers(scope, reassignedIds);
  return effect;
}
