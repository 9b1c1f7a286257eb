import {
  personGaps,
  signInStates,
  type PersonGap,
  type PersonRef,
  type SignInState,
  type UnitRef,
} from '@hr-approval/core';

export interface PeopleFilters {
  status: 'active' | 'inactive' | 'all';
  gap?: PersonGap;
  signIn?: SignInState;
  unit?: UnitRef;
  manager?: PersonRef;
}

export const noPeopleFilters: PeopleFilters = { status: 'active' };

/** What a link to `/admin/people` may carry. The names are only for the pills, and `choose=hr` for a hint. */
export type PeopleLink = Partial<
  Record<'choose' | 'filter' | 'signIn' | 'status' | 'unitId' | 'unitName' | 'managerId' | 'managerName', string>
>;

export function filtersOfLink(link: PeopleLink): PeopleFilters {
  const { filter, signIn, status, unitId, unitName, managerId, managerName } = link;
  return {
    status: status === 'inactive' || status === 'all' ? status : 'active',
    gap: personGaps.find((gap) => gap === filter),
    signIn: signInStates.find((state) => state === signIn),
    unit: unitId ? { id: unitId, name: unitName ?? '…' } : undefined,
    manager: managerId ? { id: managerId, displayName: managerName ?? '…' } : undefined,
  };
}
