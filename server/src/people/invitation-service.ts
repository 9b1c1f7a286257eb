import { type InvitedPerson, mailInvitationLimit, type PeopleFilter, type Person, Refusal } from '@hr-approval/core';

import { recordAudit } from '../audit/record-audit';
import { issueInvitation, issueInvitations, resetSignIn, revokeInvitation } from '../auth/access-service';
import type { Scope } from '../db/scope';
import { markOutsiders } from '../forms/upkeep-service';
import { mailInvitations } from '../mail/service';
import { notify } from '../notifications/service';
import { aboutPerson } from './person-audit';
import { countUninvited, selectUninvited } from './person-queries';
import { deliverInvitation, readPerson } from './person-service';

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
  return deliverInvitation(scope, await issueInvitation(scope, userId));
}

export async function countMailable(scope: Scope, filter: PeopleFilter): Promise<{ people: number }> {
  return { people: scope.sendsMail ? await countUninvited(scope, filter) : 0 };
}

/** For the people of an import. It leaves alone anyone whose link still works, so repeating it is harmless. */
export async function inviteByMail(scope: Scope, filter: PeopleFilter): Promise<{ people: number }> {
  const people = scope.sendsMail ? await selectUninvited(scope, filter, mailInvitationLimit) : [];
  const userIds = people.map(({ id }) => id);
  await markOutsiders(scope, userIds);
  await recordAudit(scope, ...people.map((person) => aboutPerson('user.invited', person)));
  await mailInvitations(scope, await issueInvitations(scope, userIds), 'invitation');
  return { people: people.length };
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
  return deliverInvitation(scope, await resetSignIn(scope, userId), 'reset');
}
