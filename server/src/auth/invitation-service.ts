import { idSchema, Refusal } from '@hr-approval/core';

import { recordAudit } from '../audit/record-audit';
import type { Database } from '../db/database';
import { endSignIns } from './access-service';
import { redeemInvitation, selectInvitee, type Invitee } from './credential-queries';
import { hashPassword } from './passwords';
import { hashSecret } from './secrets';

export interface InvitationLink {
  orgId: string;
  secret: string;
}

/** Undefined when the link is used, replaced, expired or made up. */
export async function findInvitee(database: Database, { orgId, secret }: InvitationLink): Promise<Invitee | undefined> {
  if (!idSchema.safeParse(orgId).success) return undefined;
  try {
    return await database.inOrganisation({ orgId, mode: 'read' }, (scope) => selectInvitee(scope, hashSecret(secret)));
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** Sets the password and ends sign-ins made with an earlier one. False when the link no longer works. */
export async function acceptInvitation(database: Database, link: InvitationLink, password: string): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  const invitationHash = hashSecret(link.secret);
  return database.inOrganisation({ orgId: link.orgId, mode: 'write' }, async (scope) => {
    const invitee = await selectInvitee(scope, invitationHash);
    if (!invitee || !(await redeemInvitation(scope, invitationHash, passwordHash))) return false;
    await endSignIns(scope, [invitee.userId]);
    await recordAudit(scope, { action: 'password.set', targetId: invitee.userId, targetName: invitee.displayName });
    return true;
  });
}
