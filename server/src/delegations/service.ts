import {
  checkDateOrder,
  type Delegation,
  type DelegationInput,
  type DelegationList,
  fieldRefusal,
  invalidField,
  type PersonRef,
  rangesOverlap,
  refOf,
  Refusal,
} from '@hr-approval/core';
import { v7 as newId } from 'uuid';

import { recordAudit } from '../audit/record-audit';
import type { Scope } from '../db/scope';
import { reviewCoverOf } from '../forms/upkeep-service';
import { notify } from '../notifications/service';
import {
  deleteDelegation,
  findDelegation,
  findPerson,
  insertDelegation,
  openDelegationsOf,
  uncoveredLeaveOf,
} from './queries';

async function requirePerson(scope: Scope, id: string): Promise<PersonRef & { active: boolean }> {
  const person = await findPerson(scope, id);
  if (!person) throw new Refusal('not_found', 'There is no such person.');
  return person;
}

export async function listDelegations(scope: Scope, userId: string): Promise<DelegationList> {
  await requirePerson(scope, userId);
  const [items, uncoveredLeave] = await Promise.all([
    openDelegationsOf(scope, userId),
    uncoveredLeaveOf(scope, userId),
  ]);
  return { items, nextCursor: null, uncoveredLeave };
}

async function afterCoverChanged(
  scope: Scope,
  action: 'cover.given' | 'cover.ended',
  delegation: Delegation,
): Promise<void> {
  const { user, delegate, startDate, endDate } = delegation;
  const cover = { standIn: delegate.displayName, startDate, endDate };
  await recordAudit(scope, {
    action,
    targetId: user.id,
    targetName: user.displayName,
    [action === 'cover.given' ? 'after' : 'before']: cover,
  });
  await reviewCoverOf(scope, user.id);
  scope.announce({ userIds: [user.id, delegate.id] });
}

export async function giveCover(scope: Scope, userId: string, input: DelegationInput): Promise<Delegation> {
  const user = await requirePerson(scope, userId);
  const { delegateId, startDate, endDate } = input;
  checkDateOrder(input);
  if (endDate < scope.today) throw invalidField('endDate', 'These dates have passed.');
  const delegate = await findPerson(scope, delegateId);
  if (!user.active || !delegate?.active || delegate.id === userId) {
    throw fieldRefusal('not_eligible', 'delegateId', 'Cover passes from one active person to another.');
  }
  // Cover that has ended is history, so a range that reaches back starts today.
  const range = { startDate: startDate < scope.today ? scope.today : startDate, endDate };
  const clash = (await openDelegationsOf(scope, userId)).find(
    (other) => other.user.id === userId && rangesOverlap(other, range),
  );
  if (clash)
    throw new Refusal(
      'cover_overlap',
      `${clash.delegate.displayName} already stands in from ${clash.startDate} to ${clash.endDate}.`,
    );

  const delegation: Delegation = { id: newId(), user: refOf(user), delegate: refOf(delegate), ...range };
  await insertDelegation(scope, delegation.id, userId, { delegateId, ...range });
  await notify(scope, [{ userId: delegateId, kind: 'cover_given', formId: null, aboutName: user.displayName }]);
  await afterCoverChanged(scope, 'cover.given', delegation);
  return delegation;
}

export async function endCover(scope: Scope, id: string): Promise<void> {
  const { caller } = scope;
  const delegation = await findDelegation(scope, id);
  const mayEnd = delegation?.user.id === caller.id || caller.roles.includes('admin');
  if (!delegation || !(mayEnd || delegation.delegate.id === caller.id))
    throw new Refusal('not_found', 'There is no such cover.');
  if (!mayEnd) throw new Refusal('not_allowed', 'Cover is ended by the person who gave it, or by an administrator.');
  await deleteDelegation(scope, id);
  await afterCoverChanged(scope, 'cover.ended', delegation);
}
