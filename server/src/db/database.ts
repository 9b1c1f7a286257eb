import { once } from 'node:events';

import { sql, type Kysely } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';

import { Announcements, type AnnouncementListener } from './announcements';
import { sendAlone } from './connection';
import { Entrance, type Entered, type Entry } from './entrance';
import { DatabaseUnavailable } from './errors';
import { queryBuilder } from './query-builder';
import type { Announcement, OrgScope, Scope } from './scope';
import type { Tables } from './tables';
import { transact, type Mode, type Transaction } from './transaction';

export interface DatabaseOptions {
  logger: Logger;
  publicUrl: string;
  clock?: () => Date;
  sendsMail?: boolean;
  /** For backup and restore. By default, all are applied. */
  onlyMigrations?: string[];
}

interface OrgEntry {
  orgId: string;
  mode: Mode;
  now?: Date;
}

interface TokenEntry {
  tokenHash: string;
  mode: Mode;
  /** Transactions of one person with the same id run one after the other, and later ones find the first's reply. */
  replayId?: string;
}

export interface Replay {
  sealedReply: Buffer | null;
  keep(sealedReply: Buffer): void;
}

type Work<S, T> = (scope: S) => T | Promise<T>;
type ScopedWork<T> = (scope: OrgScope, replay: Replay) => T | Promise<T>;

interface Outcome<T> {
  result: T;
  orgId: string;
  announcements: Announcement[];
  effects: (() => Promise<void>)[];
}

const pingTimeoutMs = 4000;

/** The only way to the data. Never open a transaction inside another: the embedded database has one connection. */
export class Database {
  /** Single statements outside any organisation, which see only the tables that have no tenant. */
  readonly unscoped: Kysely<Tables>;
  readonly announcements: Announcements;
  private readonly entrance = new Entrance();
  private readonly runningEffects = new Set<Promise<void>>();

  constructor(
    private readonly pool: pg.Pool,
    private readonly options: DatabaseOptions,
    private readonly afterClose?: () => Promise<void>,
  ) {
    const send = sendAlone(pool);
    this.unscoped = queryBuilder(send);
    this.announcements = new Announcements(send, options.logger);
  }

  now(): Date {
    return this.options.clock?.() ?? new Date();
  }

  asPerson<T>(entry: OrgEntry & { userId: string }, work: Work<Scope, T>): Promise<T> {
    return this.enter(entry, (scope) => work(scope as Scope));
  }

  asTokenHolder<T>(entry: TokenEntry, work: (scope: Scope, replay: Replay) => T | Promise<T>): Promise<T> {
    return this.enter(entry, (scope, replay) => work(scope as Scope, replay));
  }

  inOrganisation<T>(entry: OrgEntry, work: Work<OrgScope, T>): Promise<T> {
    return this.enter(entry, work);
  }

  /** `insert` adds the organisation's row, in the same transaction as `work`. */
  inNewOrganisation<T>(
    entry: Omit<OrgEntry, 'mode'>,
    insert: Work<Kysely<Tables>, unknown>,
    work: Work<OrgScope, T>,
  ): Promise<T> {
    return this.enter({ ...entry, mode: 'restructure' }, work, insert);
  }

  /** One transaction with no tenant set and no lock, for backup and restore, which set `app.org_id` themselves. */
  acrossOrganisations<T>(mode: 'read' | 'write', work: Work<Kysely<Tables>, T>): Promise<T> {
    return transact(this.pool, mode, async ({ send }) => work(queryBuilder(send)));
  }

  async organisationIds(): Promise<string[]> {
    const rows = await this.unscoped.selectFrom('organisations').select('id').orderBy('id').execute();
    return rows.map(({ id }) => id);
  }

  async ping(): Promise<void> {
    const silence = once(AbortSignal.timeout(pingTimeoutMs), 'abort').then(() => {
      throw new DatabaseUnavailable(new Error('it does not answer'));
    });
    await Promise.race([sql`select 1`.execute(this.unscoped), silence]);
  }

  /** Returns the function that stops listening. */
  onAnnouncement(listener: AnnouncementListener): () => void {
    return this.announcements.subscribe(listener);
  }

  async close(): Promise<void> {
    await Promise.all(this.runningEffects);
    await this.announcements.close();
    await this.pool.end();
    await this.afterClose?.();
  }

  private async enter<T>(entry: Entry, work: ScopedWork<T>, prepare?: Work<Kysely<Tables>, unknown>): Promise<T> {
    const outcome = await transact(this.pool, entry.mode, async (opened) => {
      if (prepare) await prepare(queryBuilder(opened.send));
      const now = entry.now ?? this.now();
      return this.entrance.enter(opened, entry, now, (tx, entered) =>
        this.runInScope(tx, { ...entry, ...entered, now }, work),
      );
    });

    this.announcements.publish(outcome.orgId, outcome.announcements);
    outcome.effects.forEach((effect) => this.startEffect(effect));
    return outcome.result;
  }

  private async runInScope<T>(
    tx: Transaction,
    entered: Entry & Entered & { now: Date },
    work: ScopedWork<T>,
  ): Promise<Outcome<T>> {
    const { org, now, today, caller, replayId, sealedReply } = entered;
    const db = queryBuilder(tx.send);
    const announcements: Announcement[] = [];
    const effects: Outcome<T>['effects'] = [];
    const scope: OrgScope = {
      db,
      org,
      now,
      today,
      publicUrl: this.options.publicUrl,
      sendsMail: this.options.sendsMail ?? false,
      finishWith(statement, explain) {
        const { sql: text, parameters } = statement.compile(db);
        tx.sendAhead(text, parameters, explain);
      },
      announce: (announcement) => void announcements.push(announcement),
      afterCommit: (effect) => void effects.push(effect),
      ...(caller && { caller }),
    };
    const result = await work(scope, {
      sealedReply: sealedReply ? Buffer.from(sealedReply, 'base64') : null,
      keep: (reply) =>
        tx.sendAhead('insert into idempotency_keys (org_id, id, sealed_reply) values ($1, $2, $3)', [
          org.id,
          `${caller?.id}${replayId}`,
          reply,
        ]),
    });
    return { result, orgId: org.id, announcements, effects };
  }

  private startEffect(effect: () => Promise<void>): void {
    const running: Promise<void> = Promise.resolve()
      .then(effect)
      .catch((error: unknown) => this.options.logger.error({ err: error }, 'An effect after a commit failed'))
      .finally(() => this.runningEffects.delete(running));
    this.runningEffects.add(running);
  }
}
