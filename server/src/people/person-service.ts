import { isDeepStrictEqual } from 'node:util';

import {
  type InvitedPerson,
  type NewPerson,
  type Page,
  type PeopleFilter,
  type PeopleQuery,
  type Person,
  type PersonEdit,
  Refusal,
  requireVersion,
  type RoleCounts,
  storedRoles,
} from '@hr-approval/core';
import { v7 as uuid } from 'uuid';

import { recordAudit } from '../audit/record-audit';
import { type Invitation, issueInvitation } from '../auth/access-service';
import type { OrgScope, Scope } from '../db/scope';
import { moveFormsToNewManagers } from '../forms/upkeep-service';
import type { InvitationKind } from '../mail/queries';
import { mailInvitations } from '../mail/service';
import { auditOfChange } from './person-audit';
import { checkPerson } from './person-checks';
import { countByRole, type PersonRecord, savePeople, searchPeople, selectPeople } from './person-queries';
import { settlePeople } from './settle-service';

export interface PlannedChange {
  before: Person | null;
  after: PersonRecord;
}

export function listPeople(scope: OrgScope, query: PeopleQuery): Promise<Page<Person>> {
  return searchPeople(scope, query);
}

export function countPeople(scope: OrgScope, filter: PeopleFilter): Promise<RoleCounts> {
  return countByRole(scope, filter);
}

export async function readPerson(scope: OrgScope, userId: string): Promise<Person> {
  const [person] = await selectPeople(scope, [userId]);
  if (!person) throw new Refusal('not_found', 'There is no such person.');
  return person;
}

/** E-mails the link if it can, and otherwise hands it to the caller to pass on. */
export async function deliverInvitation(
  scope: OrgScope,
  invitation: Invitation,
  kind: InvitationKind = 'invitation',
): Promise<InvitedPerson> {
  const [unsent] = await mailInvitations(scope, [invitation], kind);
  return { ...(await readPerson(scope, invitation.userId)), invitationUrl: unsent?.url };
}

/** The change that `edit` makes to the person, or nothing if it makes none. Undefined leaves a field as it is. */
export function changeTo(before: Person, edit: Partial<Omit<PersonRecord, 'id'>>): PlannedChange[] {
  const given = Object.fromEntries(Object.entries(edit).filter(([, value]) => value !== undefined));
  const after = { ...before, ...given };
  return isDeepStrictEqual({ ...before }, after) ? [] : [{ before, after }];
}

/** Writes changes that have been checked, audits each, and does all that must follow. */
export async function applyChanges(scope: Scope, changes: PlannedChange[]): Promise<void> {
  if (changes.length === 0) return;
  const records = changes.map(({ after }) => after);
  await savePeople(scope, records);
  const before = new Map(changes.map((change) => [change.after.id, change.before]));
  const saved = await selectPeople(scope, [...before.keys()]);
  await recordAudit(scope, ...saved.map((person) => auditOfChange(before.get(person.id) ?? null, person)));
  await settlePeople(scope, changes);
}

export async function createPerson(scope: Scope, input: NewPerson): Promise<InvitedPerson> {
  const { displayName, login, email = null, managerId = null, unitId = null, roles } = input;
  const after = { id: uuid(), displayName, login, email, managerId, unitId, roles: storedRoles(roles), active: true };
  await checkPerson(scope, null, after);
  await applyChanges(scope, [{ before: null, after }]);
  return deliverInvitation(scope, await issueInvitation(scope, after.id));
}

export async function updatePerson(scope: Scope, userId: string, input: PersonEdit): Promise<Person> {
  const { version, moveForms, roles, ...edit } = input;
  const before = await readPerson(scope, userId);
  requireVersion(before.version, version);
  const [change] = changeTo(before, { ...edit, roles: roles && storedRoles(roles) });
  if (!change) return before;
  await checkPerson(scope, before, change.after);
  await applyChanges(scope, [change]);
  if (moveForms && change.after.managerId !== before.managerId) await moveFormsToNewManagers(scope, [userId]);
  return readPerson(scope, userId);
}
