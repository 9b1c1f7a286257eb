import { fieldRefusal, invalidField, searchKey } from '@hr-approval/core';

import type { OrgScope } from '../db/scope';
import { unitTrail } from '../units/queries';
import { holderOfLogin, type PersonRecord, selectPeople } from './person-queries';
import { managerTrail } from './tree-queries';

/** Refuses a manager who is unknown or inactive, or who is one of these people or under one of them. */
export async function checkManager(scope: OrgScope, managerId: string, userIds: string[]): Promise<void> {
  const [[manager], trail] = await Promise.all([selectPeople(scope, [managerId]), managerTrail(scope, managerId)]);
  if (!manager) throw invalidField('managerId', 'There is no such person');
  const name = manager.displayName;
  const above = trail.find(({ id }) => userIds.includes(id));
  if (above) {
    const cause = above.id === managerId ? 'cannot be their own manager' : `already reports to ${above.displayName}`;
    throw fieldRefusal('manager_loop', 'managerId', `${name} ${cause}.`, { name });
  }
  if (!manager.active) throw fieldRefusal('manager_inactive', 'managerId', `${name} is inactive.`, { name });
}

export async function checkUnit(scope: OrgScope, unitId: string): Promise<void> {
  if ((await unitTrail(scope, unitId)).length === 0) throw invalidField('unitId', 'There is no such unit');
}

/** Checks what differs from `before`, so that an old fault never blocks an unrelated edit. */
export async function checkPerson(scope: OrgScope, before: PersonRecord | null, after: PersonRecord): Promise<void> {
  for (const field of ['login', 'email'] as const) {
    const text = after[field];
    if (text === null || text === before?.[field]) continue;
    if (searchKey(text) === '') throw invalidField(field, 'Must hold a letter or a digit');
    const holder = await holderOfLogin(scope, text, after.id);
    if (holder) throw fieldRefusal('login_taken', field, `${holder} already signs in with ${text}.`, { name: holder });
  }
  if (after.managerId && after.managerId !== before?.managerId) await checkManager(scope, after.managerId, [after.id]);
  if (after.unitId && after.unitId !== before?.unitId) await checkUnit(scope, after.unitId);
}
