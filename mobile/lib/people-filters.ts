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

/** Where people were moved. Null is "none", and undefined is "unchanged". */
export interface Destination {
  manager?: PersonRef | null;
  unit?: UnitRef | null;
}

/** A filter on the place that people have left follows them, so that the list shows the result of the move. */
export function filtersAfterMove(filters: PeopleFilters, { manager, unit }: Destination): PeopleFilters {
  const follow = <Place>(from: Place | undefined, to: Place | null | undefined): Place | undefined =>
    from && to !== undefined ? (to ?? undefined) : from;
  return { ...filters, manager: follow(filters.manager, manager), unit: follow(filters.unit, unit) };
}
