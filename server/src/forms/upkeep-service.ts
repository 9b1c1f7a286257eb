import {
  addOutsiders,
  type DateRange,
  followNewManager,
  FormChange,
  handOver,
  isMiscounted,
  recount,
  remind,
  reroute,
  reviewCover,
} from '@hr-approval/core';

import type { OrgScope, Scope } from '../db/scope';
import { loadCalendar } from '../profile/queries';
import { loadForms, type LoadOptions } from './facts-queries';
import { saveChanges } from './store';
import {
  type CountedLeave,
  dueForReview,
  findFormIds,
  keptFrom,
  leaveDuring,
  misroutedIfUnder,
  movableBy,
  routedThrough,
  toggleNeedsRecount,
  touchedBy,
  waitingOn,
  withIds,
} from './upkeep-queries';

const batchSize = 200;

/** Applies a rule of core to each form. Returns how many it changed. */
async function revise(
  scope: OrgScope,
  ids: string[],
  rule: (change: FormChange) => FormChange,
  options: LoadOptions = {},
): Promise<number> {
  let changed = 0;
  for (let from = 0; from < ids.length; from += batchSize) {
    const loaded = await loadForms(scope, withIds(ids.slice(from, from + batchSize)), { lock: 'wait', ...options });
    changed += await saveChanges(
      scope,
      loaded.map(({ form, facts }) => rule(new FormChange(form, facts))),
    );
  }
  return changed;
}

/** After (de)activation or a change of roles. It reaches forms that the caller may not see, so it reports nothing. */
export async function rerouteWaitingForms(scope: OrgScope, userIds: string[]): Promise<void> {
  if (userIds.length > 0) await revise(scope, await findFormIds(scope, touchedBy(userIds)), reroute);
}

/** How many forms `moveFormsToNewManagers` would move if the people reported to `newManagerId`. */
export async function formsWaitingOnOldManagers(
  scope: Scope,
  movedUserIds: string[],
  newManagerId: string | null,
): Promise<number> {
  const ids = await findFormIds(
    scope,
    movableBy(scope),
    routedThrough(movedUserIds),
    misroutedIfUnder(movedUserIds, newManagerId),
  );
  return ids.length;
}

/** Call once the new managers are stored. Returns how many forms moved. */
export async function moveFormsToNewManagers(scope: Scope, movedUserIds: string[]): Promise<number> {
  const ids = await findFormIds(scope, movableBy(scope), routedThrough(movedUserIds));
  return revise(scope, ids, (change) => followNewManager(change, scope.caller));
}

/** Call before `rerouteWaitingForms`, which settles whatever the successor may not take. Returns how many moved. */
export async function handOverForms(scope: Scope, fromId: string, toId: string): Promise<number> {
  const ids = await findFormIds(scope, movableBy(scope), waitingOn([fromId]));
  const toSuccessor = (change: FormChange): FormChange => {
    const successor = change.facts.directory.named.find(({ id }) => id === toId);
    return successor ? handOver(change, scope.caller, successor) : change;
  };
  return revise(scope, ids, toSuccessor, { people: [toId] });
}

/** Shuts accounts that the caller could now control out of the disciplinary forms that are kept from the caller. */
export async function markOutsiders(scope: Scope, userIds: string[]): Promise<void> {
  const others = userIds.filter((id) => id !== scope.caller.id);
  if (others.length > 0)
    await revise(scope, await findFormIds(scope, keptFrom(scope)), (change) => addOutsiders(change, others));
}

export async function reviewCoverOf(scope: OrgScope, userId: string): Promise<void> {
  await revise(scope, await findFormIds(scope, waitingOn([userId])), reviewCover);
}

/** For the periodic job. Row locks make it safe to run on several servers at once. */
export async function sendReminders(scope: OrgScope): Promise<void> {
  await revise(scope, await findFormIds(scope, dueForReview(scope)), (change) => remind(reviewCover(change)), {
    lock: 'skip',
  });
}

/**
 * After the holidays on `dates`, or the counted week, changed: recounts pending leave, and marks approved leave for an
 * administrator to correct. Give the dates whenever they are known, since all leave is read otherwise.
 */
export async function recountLeave(
  scope: OrgScope,
  dates: DateRange = { startDate: '1970-01-01', endDate: '2199-12-31' },
): Promise<void> {
  const calendar = await loadCalendar(scope);
  let last: CountedLeave | undefined;
  do {
    const batch = await leaveDuring(scope, dates, last);
    const stale = batch.filter((leave) => isMiscounted(leave.data, leave.charges, calendar) !== leave.needsRecount);
    const idsOf = (status: CountedLeave['status']): string[] =>
      stale.filter((leave) => leave.status === status).map(({ id }) => id);
    await toggleNeedsRecount(scope, idsOf('approved'));
    await revise(scope, idsOf('pending'), recount);
    last = batch.at(-1);
  } while (last);
}
