import { type InvitedPerson, type Person, Refusal } from '@hr-approval/core';

import { recordAudit } from '../audit/record-audit';
import { issueInvitation, resetSignIn, revokeInvitation } from '../auth/access-service';
import type { Scope } from '../db/scope';
import { markOutsiders } from '../forms/upkeep-service';
import { notify } from '../notifications/service';
import { aboutPerson } from './person-audit';
import { readPerson, withInvitation } from './person-service';

async function readActive(scope: Scope, userId: string): Promise<Person> {
  const person = await readPerson(scope, userId);
  if (person.active) return person;
  throw new Refusal('person_inactive', `${person.displayName} is inactive. Reactivate them first.`);
}

/** For someone without a password. Anyone else needs a reset, which tells them. */
export async function invitePerson(scope: Scope, userId: string): Promise<InvitedPerson> {
  const person = await readActive(scope, userId);
  if (person.signIn === 'ready') {
    throw new Refusal('already_joined', `${person.displayName} has a password already. Reset their sign-in instead.`);
  }
  await markOutsiders(scope, [userId]);
  await recordAudit(scope, aboutPerson('user.invited', person));
  return withInvitation(scope, await issueInvitation(scope, userId));
}

export async function withdrawInvitation(scope: Scope, userId: string): Promise<Person> {
  const person = await readPerson(scope, userId);
  if (person.signIn === 'ready') {
    throw new Refusal('already_joined', `${person.displayName} has used the invitation already.`);
  }
  if (person.signIn === 'none') return person;
  await revokeInvitation(scope, userId);
  await recordAudit(scope, aboutPerson('user.invitation_revoked', person));
  return readPerson(scope, userId);
}

export async function resetPersonSignIn(scope: Scope, userId: string): Promise<InvitedPerson> {
  const person = await readActive(scope, userId);
  // It would sign them out before they had the link, and could lock out the only administrator.
  if (userId === scope.caller.id) throw new Refusal('not_allowed', 'Another administrator must reset your sign-in.');
  await markOutsiders(scope, [userId]);
  await recordAudit(scope, aboutPerson('user.sign_in_reset', person));
  await notify(scope, [{ userId, kind: 'sign_in_reset', formId: null, aboutName: scope.caller.displayName }]);
  return withInvitation(scope, await resetSignIn(scope, userId), 'reset');
}
