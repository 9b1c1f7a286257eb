import { Refusal } from '@hr-approval/core';
import type { NodemailerError, Transporter } from 'nodemailer';
import type { Logger } from 'pino';

import type { Database } from '../db/database';
import { claimDueMail, deleteMail, type QueuedMail } from './queries';
import { composeMessage, giveUpMail, type Message } from './service';

const gatherMs = 250;

/** Sends what committed transactions have left in the outbox. No transaction is open while the mail server is talked to. */
export class Mailer {
  private readonly passes = new Map<string, Promise<void>>();
  private readonly wakeUps = new Map<string, NodeJS.Timeout>();
  private readonly stopListening: () => void;
  private closed = false;

  constructor(
    private readonly database: Database,
    private readonly transport: Transporter,
    private readonly logger: Logger,
  ) {
    // Whatever queues a message also announces its recipient.
    this.stopListening = database.onAnnouncement((news) => {
      if (news?.userIds.length) this.wake(news.orgId);
    });
  }

  /** Sends an organisation's due messages, after any pass that this process is already making. */
  async deliver(orgId: string): Promise<void> {
    while (this.passes.has(orgId)) await Promise.allSettled([this.passes.get(orgId)]);
    const pass = this.sendDue(orgId).finally(() => this.passes.delete(orgId));
    this.passes.set(orgId, pass);
    await pass;
  }

  /** Waits for the messages that are on their way. The rest stay in the outbox. */
  async close(): Promise<void> {
    this.closed = true;
    this.stopListening();
    this.wakeUps.forEach((timer) => clearTimeout(timer));
    await Promise.allSettled(this.passes.values());
  }

  private wake(orgId: string): void {
    if (this.wakeUps.has(orgId)) return;
    const start = async (): Promise<void> => {
      await Promise.allSettled([this.passes.get(orgId)]);
      this.wakeUps.delete(orgId);
      await this.deliver(orgId).catch((error: unknown) => this.logger.error({ err: error, orgId }, 'Mail failed'));
    };
    this.wakeUps.set(orgId, setTimeout(start, gatherMs));
  }

  private async sendDue(orgId: string): Promise<void> {
    const entry = { orgId, mode: 'write' } as const;
    while (!this.closed) {
      const mail = await this.database.inOrganisation(entry, claimDueMail);
      if (!mail) return;
      if (mail.stale) {
        this.logger.warn({ orgId, userId: mail.userId, kind: mail.kind }, 'A message was given up after three days');
      }
      const message = mail.stale ? undefined : await this.compose(orgId, mail);
      const failure = message && (await this.send(message));
      if (failure) {
        const { code, command, responseCode = 0 } = failure;
        const aboutThisMessage = code === 'EENVELOPE' || code === 'EMESSAGE';
        // Words about one message can quote its address.
        const reason = aboutThisMessage ? undefined : failure.message;
        const facts = { orgId, userId: mail.userId, attempt: mail.attempts, code, command, responseCode, reason };
        this.logger.warn(facts, 'The mail server did not take a message');
        // If the server itself is at fault, the others would fail too, so they keep their place.
        if (!aboutThisMessage) return;
        const noSuchMailbox = command === 'RCPT TO' && responseCode >= 500;
        if (!noSuchMailbox) continue;
      }
      await this.database.inOrganisation(entry, (scope) =>
        mail.stale || failure ? giveUpMail(scope, mail) : deleteMail(scope, mail.id),
      );
    }
  }

  private compose(orgId: string, mail: QueuedMail): Promise<Message | undefined> {
    return this.database
      .asPerson({ orgId, userId: mail.userId, mode: 'write' }, (scope) => composeMessage(scope, mail))
      .catch((error: unknown) => {
        const deactivated = error instanceof Refusal && error.problem.code === 'unauthenticated';
        if (deactivated) return undefined;
        throw error;
      });
  }

  private send(message: Message): Promise<NodemailerError | undefined> {
    return this.transport.sendMail(message).then(
      () => undefined,
      (error: NodemailerError) => error,
    );
  }
}
