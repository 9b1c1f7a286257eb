import { personGaps, type PersonGap, type PersonRef, type SignInState, type UnitRef } from '@hr-approval/core';

export interface PeopleFilters {
  status: 'active' | 'inactive' | 'all';
  gap?: PersonGap;
  signIn?: SignInState;
  unit?: UnitRef;
  manager?: PersonRef;
}

export const noPeopleFilters: PeopleFilters = { status: 'active' };

/** What a link to `/admin/people` may carry. The names are only for the pills. */
export type PeopleLink = Partial<
  Record<'filter' | 'status' | 'unitId' | 'unitName' | 'managerId' | 'managerName', string>
>;

export function filtersOfLink({ filter, status, unitId, unitName, managerId, managerName }: PeopleLink): PeopleFilters {
  return {
    status: status === 'inactive' || status === 'all' ? status : 'active',
    gap: personGaps.find((gap) => gap === filter),
    unit: unitId ? { id: unitId, name: unitName ?? '…' } : undefined,
    manager: managerId ? { id: managerId, displayName: managerName ?? '…' } : undefined,
  };
}
