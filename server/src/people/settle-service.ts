import { Refusal, subtreeTotals } from '@hr-approval/core';

import { endSignIns, revokeInvitation } from '../auth/access-service';
import type { OrgScope, Scope } from '../db/scope';
import { markOutsiders, rerouteWaitingForms } from '../forms/upkeep-service';
import { endCover } from './offboarding-queries';
import { type PersonRecord, someHolders } from './person-queries';
import { linesAbove, saveTeamSizes } from './tree-queries';

interface PersonChange {
  /** Null for someone new. */
  before: PersonRecord | null;
  after: PersonRecord;
}

/** Brings the head counts of these managers, and of everyone above them, up to date. */
export async function recountTeams(scope: OrgScope, managerIds: (string | null | undefined)[]): Promise<void> {
  const ids = [...new Set(managerIds)].filter((id) => id != null);
  if (ids.length > 0) await saveTeamSizes(scope, subtreeTotals(await linesAbove(scope, ids)));
}

const isAdmin = (person: PersonRecord | null): boolean => !!person?.active && person.roles.includes('admin');

const movesHeads = ({ before, after }: PersonChange): boolean =>
  before?.managerId !== after.managerId || before.active !== after.active;

function changesRouting({ before, after }: PersonChange): boolean {
  const holds = (person: PersonRecord | null, role: 'hr' | 'admin'): boolean => !!person?.roles.includes(role);
  return (
    (before !== null && before.active !== after.active) ||
    holds(before, 'hr') !== holds(after, 'hr') ||
    holds(before, 'admin') !== holds(after, 'admin')
  );
}

/** Whether the caller could have gained control of the account, or given it more reach. */
function opensAccount({ before, after }: PersonChange): boolean {
  if (!before) return true;
  const promoted = after.roles.some((role) => !before.roles.includes(role));
  return promoted || (after.active && !before.active) || after.login !== before.login || after.email !== before.email;
}

const leaves = ({ before, after }: PersonChange): boolean => !!before?.active && !after.active;

/** A link that may have been e-mailed to a wrong address must not outlive the correction. */
const losesAddress = ({ before, after }: PersonChange): boolean =>
  !!before &&
  [before.email, before.login].some((old) => old?.includes('@') && old !== after.email && old !== after.login);

/**
 * Everything that must follow once changes to people are written, for one person or a whole import. Call it in the
 * same `restructure` transaction: it refuses, and so undoes, a change that leaves no administrator.
 */
export async function settlePeople(scope: Scope, changes: PersonChange[]): Promise<void> {
  const idsWhere = (test: (change: PersonChange) => boolean): string[] =>
    changes.filter(test).map(({ after }) => after.id);

  const lostAdmin = changes.some(({ before, after }) => isAdmin(before) && !isAdmin(after));
  if (lostAdmin && (await someHolders(scope, 'admin')).length === 0) {
    throw new Refusal('last_admin', 'The organisation must keep an active administrator. Name another one first.');
  }
  await recountTeams(
    scope,
    changes.filter(movesHeads).flatMap(({ before, after }) => [before?.managerId, after.managerId]),
  );

  const leavers = idsWhere(leaves);
  const uncovered = leavers.length > 0 ? await endCover(scope, leavers) : [];
  await endSignIns(scope, leavers);
  const uninvited = idsWhere((change) => leaves(change) || losesAddress(change));
  await Promise.all(uninvited.map((userId) => revokeInvitation(scope, userId)));

  // Outsiders first, so that no form is routed to one of them in between.
  await markOutsiders(scope, idsWhere(opensAccount));
  await rerouteWaitingForms(scope, [...idsWhere(changesRouting), ...uncovered]);
  scope.announce({
    userIds: [...idsWhere(({ before }) => before !== null), ...uncovered],
    everyone: changes.some(changesRouting),
  });
}
