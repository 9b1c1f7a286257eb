import { type LiveEvent, versionSeenBy } from '@hr-approval/core';

import type { Caller, Scope } from '../db/scope';
import { readableVersions } from '../forms/list-queries';
import { listNotifications } from './service';

export interface LiveConnection {
  /** Opens a transaction as the token's owner, and throws once their sign-in has ended. */
  transact<T>(work: (scope: Scope) => Promise<T>): Promise<T>;
  write(text: string): void;
  end(): void;
}

// A burst of changes costs each stream one query, and still arrives well within a second.
const gatherMs = 150;
const notificationsPerLook = 20;

/** One open `GET /events`. It is told what may have changed, and asks the database what its person may hear of. */
export class LiveStream {
  private formIds = new Set<string>();
  private concernsMe = false;
  private wantsNotifications = false;
  private due = false;
  private timer?: NodeJS.Timeout;
  private told = new Set<string>();
  private openedAt = '';

  constructor(
    public caller: Caller,
    private readonly connection: LiveConnection,
  ) {}

  async open(): Promise<void> {
    this.openedAt = await this.connection.transact(async ({ now }) => now.toISOString());
    this.send({ type: 'ready' });
  }

  /** `concernsMe` is for a follower of the form, whose lists change even if they can no longer read it. */
  formChanged(id: string, concernsMe: boolean): void {
    this.formIds.add(id);
    this.concernsMe ||= concernsMe;
    this.lookSoon();
  }

  personChanged(): void {
    this.concernsMe = this.wantsNotifications = true;
    this.lookSoon();
  }

  /** Keeps proxies from closing the connection, and notices an expired token. */
  beat(): void {
    this.connection.write(':\n\n');
    this.lookSoon();
  }

  /** The app reconnects and catches up. */
  end(): void {
    clearTimeout(this.timer);
    this.connection.end();
  }

  private lookSoon(): void {
    this.due = true;
    this.timer ??= setTimeout(() => {
      this.look().then(
        () => {
          this.timer = undefined;
          if (this.due) this.lookSoon();
        },
        () => this.end(),
      );
    }, gatherMs);
  }

  private async look(): Promise<void> {
    const { formIds, concernsMe, wantsNotifications } = this;
    this.formIds = new Set();
    this.due = this.concernsMe = this.wantsNotifications = false;

    const [forms, notices] = await this.connection.transact((scope) => {
      this.caller = scope.caller;
      return Promise.all([
        formIds.size > 0 ? readableVersions(scope, [...formIds]) : [],
        wantsNotifications ? listNotifications(scope, { limit: notificationsPerLook }) : null,
      ]);
    });
    if (concernsMe || forms.length > 0) {
      this.send({
        type: 'changed',
        forms: forms.map((form) => ({ id: form.id, version: versionSeenBy(this.caller, form) })),
      });
    }
    if (!notices) return;
    const fresh = notices.items.filter(({ id, at, read }) => !read && at >= this.openedAt && !this.told.has(id));
    this.told = new Set(notices.items.map(({ id }) => id));
    for (const notification of fresh.reverse()) this.send({ type: 'notification', notification });
  }

  private send(event: LiveEvent): void {
    this.connection.write(`data: ${JSON.stringify(event)}\n\n`);
  }
}
