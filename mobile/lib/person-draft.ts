import {
  newPersonSchema,
  roles,
  storedRoles,
  type NewPerson,
  type Person,
  type PersonRef,
  type Role,
  type UnitRef,
} from '@hr-approval/core';

export interface PersonDraft {
  displayName: string;
  login: string;
  email: string;
  manager: PersonRef | null;
  unit: UnitRef | null;
  roles: Role[];
}

/**
 * Only what the administrator has touched, role by role. Laid over a newer version of the person, it keeps both
 * their work and someone else's.
 */
export type PersonEdits = Partial<Omit<PersonDraft, 'roles'>> & { roles?: Partial<Record<Role, boolean>> };

export const blankPerson: PersonDraft = {
  displayName: '',
  login: '',
  email: '',
  manager: null,
  unit: null,
  roles: storedRoles(),
};

export function draftOfPerson(person: Person): PersonDraft {
  const { displayName, login, email, managerId, managerName, unitId, unitName } = person;
  return {
    displayName,
    login,
    email: email ?? '',
    manager: managerId ? { id: managerId, displayName: managerName ?? '' } : null,
    unit: unitId ? { id: unitId, name: unitName ?? '' } : null,
    roles: storedRoles(person.roles),
  };
}

export function withEdits(base: PersonDraft, edits: PersonEdits): PersonDraft {
  return { ...base, ...edits, roles: roles.filter((role) => edits.roles?.[role] ?? base.roles.includes(role)) };
}

export function inputOfDraft({ displayName, login, email, manager, unit, roles: granted }: PersonDraft): NewPerson {
  return {
    displayName: displayName.trim(),
    login: login.trim(),
    email: email.trim() || null,
    managerId: manager?.id ?? null,
    unitId: unit?.id ?? null,
    roles: granted,
  };
}

/** The fields of `to` that differ from `from`, as the server takes them. */
export function changedInput(from: PersonDraft, to: PersonDraft): Partial<NewPerson> {
  const before: Record<string, unknown> = inputOfDraft(from);
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[field]);
  return Object.fromEntries(Object.entries(inputOfDraft(to)).filter(differs));
}

export function faultyFields(input: Partial<NewPerson>): string[] {
  return (newPersonSchema.partial().safeParse(input).error?.issues ?? []).map(({ path }) => String(path[0]));
}
