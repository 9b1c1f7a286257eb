import { notificationTitle, type NotificationKind } from '@hr-approval/core';

import { recordAudit } from '../audit/record-audit';
import { invitationLifeDays, issueInvitation, revokeInvitation, type Invitation } from '../auth/access-service';
import type { OrgScope, Scope } from '../db/scope';
import {
  deleteMail,
  followNewInvitation,
  insertInvitationMail,
  type InvitationKind,
  lockInvitationOf,
  type QueuedMail,
  type Recipient,
  selectDisplayName,
  selectFormStanding,
  selectRecipient,
} from './queries';
import { wording } from './wording';

interface Content {
  subject: string;
  text: string;
}

export interface Message extends Content {
  to: { name: string; address: string };
}

/** E-mails the invitations that it can. Returns the others, whose links someone has to pass on. */
export async function mailInvitations(
  scope: OrgScope,
  invitations: Invitation[],
  kind: InvitationKind,
): Promise<Invitation[]> {
  if (!scope.sendsMail) return invitations;
  const invitedIds = invitations.map(({ userId }) => userId);
  const mailed = new Set(await insertInvitationMail(scope, invitedIds, kind));
  scope.announce({ userIds: [...mailed] });
  return invitations.filter(({ userId }) => !mailed.has(userId));
}

/** An invitation that cannot arrive is withdrawn, so that its person is listed as not invited again. */
export async function giveUpMail(scope: OrgScope, { id, userId }: QueuedMail): Promise<void> {
  if (await lockInvitationOf(scope, id)) {
    await revokeInvitation(scope, userId);
    const targetName = await selectDisplayName(scope, userId);
    await recordAudit(scope, { action: 'user.invitation_undelivered', targetId: userId, targetName });
  }
  await deleteMail(scope, id);
}

/** Call as the message's recipient. Undefined when it should no longer go. */
export async function composeMessage(scope: Scope, { kind, ...mail }: QueuedMail): Promise<Message | undefined> {
  const recipient = await selectRecipient(scope);
  if (!recipient) return undefined;
  const content = await (kind === 'invitation' || kind === 'reset'
    ? invitationContent(scope, kind, mail.id, recipient)
    : noticeContent(scope, kind, mail));
  return content && { to: { name: scope.caller.displayName, address: recipient.address }, ...content };
}

/** Each attempt makes a fresh link, so that a usable one is never stored. */
async function invitationContent(
  scope: Scope,
  kind: InvitationKind,
  mailId: string,
  recipient: Recipient,
): Promise<Content | undefined> {
  if (!(await lockInvitationOf(scope, mailId))) return undefined;
  const { url } = await issueInvitation(scope, scope.caller.id);
  await followNewInvitation(scope, mailId);
  const words = wording[scope.caller.locale];
  return {
    subject: words.subjects[kind](recipient.organisationName),
    text: words.invitation(scope.caller.displayName, url, invitationLifeDays, recipient),
  };
}

async function noticeContent(
  scope: Scope,
  kind: NotificationKind,
  { formId, aboutName }: Pick<QueuedMail, 'formId' | 'aboutName'>,
): Promise<Content | undefined> {
  if (formId) {
    const standing = await selectFormStanding(scope, formId);
    const asksForDecision = kind === 'waiting' || kind === 'reminder';
    if (!standing || (asksForDecision && !standing.waitsOnCaller)) return undefined;
  }
  const { locale } = scope.caller;
  const subject = notificationTitle(locale, kind, aboutName);
  const link = formId
    ? `${wording[locale].openForm}\n${scope.publicUrl}/app/form/${formId}`
    : `${wording[locale].openApp}\n${scope.publicUrl}/app/`;
  return { subject, text: `${subject}.\n\n${link}` };
}
