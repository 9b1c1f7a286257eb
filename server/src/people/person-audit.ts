import type { AuditAction, Person, PersonRef } from '@hr-approval/core';

import type { AuditRecord } from '../audit/record-audit';
import type { PersonRecord } from './person-queries';

type Facts = Record<string, unknown>;

export type AuditedPerson = PersonRecord & Pick<Person, 'managerName' | 'unitName'>;

/** Grouped so that an id is always logged with the name that it had at the time. */
function factsOf(person: AuditedPerson): Facts[] {
  const { displayName, login, email, roles, active } = person;
  return [
    { displayName },
    { login },
    { email },
    { managerId: person.managerId, manager: person.managerName },
    { unitId: person.unitId, unit: person.unitName },
    { roles },
    { active },
  ];
}

export function aboutPerson(action: AuditAction, { id, displayName }: PersonRef): AuditRecord {
  return { action, targetId: id, targetName: displayName };
}

function actionOf(before: AuditedPerson, after: AuditedPerson): AuditAction {
  if (before.active === after.active) return 'user.updated';
  return after.active ? 'user.reactivated' : 'user.deactivated';
}

/** Holds only what changed. */
export function auditOfChange(before: AuditedPerson | null, after: AuditedPerson): AuditRecord {
  if (!before) return { ...aboutPerson('user.created', after), after: Object.assign({}, ...factsOf(after)) };
  const [old, now] = [factsOf(before), factsOf(after)];
  const differs = (_: Facts, index: number): boolean => JSON.stringify(old[index]) !== JSON.stringify(now[index]);
  return {
    ...aboutPerson(actionOf(before, after), after),
    before: Object.assign({}, ...old.filter(differs)),
    after: Object.assign({}, ...now.filter(differs)),
  };
}
