import {
  invalidField,
  type Offboarding,
  type OffboardingPlan,
  type Person,
  Refusal,
  requireVersion,
} from '@hr-approval/core';

import { recordAudit } from '../audit/record-audit';
import { replaceNamedApprover } from '../chains/chain-service';
import type { Scope } from '../db/scope';
import { handOverForms, rerouteWaitingForms } from '../forms/upkeep-service';
import { notify } from '../notifications/service';
import { passOnCover, selectDuties, selectOpenForms } from './offboarding-queries';
import { aboutPerson } from './person-audit';
import { selectDirectReports, selectPeople, someHolders } from './person-queries';
import { applyChanges, changeTo, type PlannedChange, readPerson } from './person-service';
import { managerTrail } from './tree-queries';

export async function planOffboarding(scope: Scope, userId: string): Promise<OffboardingPlan> {
  const [person, duties, openForms, hr, admin] = await Promise.all([
    readPerson(scope, userId),
    selectDuties(scope, userId),
    selectOpenForms(scope, userId),
    someHolders(scope, 'hr'),
    someHolders(scope, 'admin'),
  ]);
  const holders = { hr, admin };
  const soleRoles = (['hr', 'admin'] as const).filter((role) => holders[role].join() === userId);
  return { person, ...duties, openForms, soleRoles };
}

async function readSuccessor(scope: Scope, leaver: Person, successorId: string): Promise<Person> {
  const [successor] = await selectPeople(scope, [successorId]);
  if (!successor) throw invalidField('successorId', 'There is no such person');
  if (successor.id === leaver.id) throw invalidField('successorId', 'Must be someone other than the leaver');
  if (!successor.active) throw new Refusal('person_inactive', `${successor.displayName} is inactive.`);
  return successor;
}

/**
 * The reports go to the successor, or else to the leaver's own manager. A successor from inside the team steps up into
 * the leaver's place, which is also what keeps a loop from forming.
 */
async function teamChanges(scope: Scope, leaver: Person, successor: Person | null): Promise<PlannedChange[]> {
  const above = leaver.managerInactive ? null : leaver.managerId;
  const reports = (await selectDirectReports(scope, leaver.id)).filter(({ id }) => id !== successor?.id);
  const stepsUp = successor && (await managerTrail(scope, successor.id)).some(({ id }) => id === leaver.id);
  return [
    ...reports.flatMap((report) => changeTo(report, { managerId: successor?.id ?? above })),
    ...(stepsUp ? changeTo(successor, { managerId: above }) : []),
  ];
}

async function handOverDuties(scope: Scope, leaver: Person, successor: Person): Promise<void> {
  await replaceNamedApprover(scope, leaver.id, successor.id);
  await handOverForms(scope, leaver.id, successor.id);
  const givers = await passOnCover(scope, leaver.id, successor.id);
  if (givers.length === 0) return;
  await notify(
    scope,
    givers.map(({ displayName }) => ({
      userId: successor.id,
      kind: 'cover_given',
      formId: null,
      aboutName: displayName,
    })),
  );
  await rerouteWaitingForms(
    scope,
    givers.map(({ id }) => id),
  );
}

/** Also for someone who is inactive already and still holds a team or a chain step. */
export async function offboardPerson(scope: Scope, userId: string, input: Offboarding): Promise<Person> {
  const leaver = await readPerson(scope, userId);
  requireVersion(leaver.version, input.version);
  const successor = input.successorId ? await readSuccessor(scope, leaver, input.successorId) : null;

  // Deactivation comes last: it re-routes whatever was not handed over, along the new reporting lines.
  await applyChanges(scope, await teamChanges(scope, leaver, successor));
  if (successor) await handOverDuties(scope, leaver, successor);
  await applyChanges(scope, changeTo(leaver, { active: false }));
  await recordAudit(scope, {
    ...aboutPerson('user.offboarded', leaver),
    after: { successorId: successor?.id ?? null, successor: successor?.displayName ?? null },
  });
  return readPerson(scope, userId);
}
