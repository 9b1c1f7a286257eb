import type { OrgScope } from '../db/scope';
import { clearInvitation, deleteSignIns, saveInvitations, savePassword } from './credential-queries';
import { invitationPath } from './paths';
import { hashSecret, newSecret } from './secrets';

export interface Invitation {
  userId: string;
  url: string;
  /** An ISO instant. */
  expiresAt: string;
}

export const invitationLifeDays = 7;

/** One link for each person, at which they choose a password. Their earlier links stop working. */
export async function issueInvitations(scope: OrgScope, userIds: string[]): Promise<Invitation[]> {
  const expiresAt = new Date(scope.now.getTime() + invitationLifeDays * 86_400_000).toISOString();
  const secrets = userIds.map((userId) => ({ userId, secret: newSecret() }));
  await saveInvitations(
    scope,
    secrets.map(({ userId, secret }) => ({ userId, hash: hashSecret(secret) })),
    expiresAt,
  );
  const base = `${scope.publicUrl}${invitationPath}/${scope.org.id}`;
  return secrets.map(({ userId, secret }) => ({ userId, url: `${base}/${secret}`, expiresAt }));
}

export async function issueInvitation(scope: OrgScope, userId: string): Promise<Invitation> {
  return (await issueInvitations(scope, [userId]))[0]!;
}

export function revokeInvitation(scope: OrgScope, userId: string): Promise<void> {
  return clearInvitation(scope, userId);
}

/** Drops the password, signs the person out everywhere, and makes a new link. */
export async function resetSignIn(scope: OrgScope, userId: string): Promise<Invitation> {
  await savePassword(scope, [userId], null);
  await endSignIns(scope, [userId]);
  return issueInvitation(scope, userId);
}

/** Signs people out on every device, live streams included. */
export async function endSignIns(scope: OrgScope, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  await deleteSignIns(scope, userIds);
  scope.announce({ userIds });
}
