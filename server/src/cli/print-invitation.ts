import type { Invitation } from '../auth/access-service';

export function printInvitation(summary: string, facts: object, { url, expiresAt }: Invitation, json?: boolean): void {
  console.log(
    json
      ? JSON.stringify({ ...facts, invitationUrl: url, invitationExpiresAt: expiresAt })
      : `${summary}\nThey choose a password at this link, which works once, until ${expiresAt}:\n\ninvitationUrl: ${url}`,
  );
}
