import pg from 'pg';
import type { Logger } from 'pino';

import type { SendQuery } from './connection';
import type { Announcement } from './scope';

export type OrgAnnouncement = Announcement & Required<Pick<Announcement, 'forms' | 'userIds'>> & { orgId: string };

/** `null` means that anything may have been missed. A form with a large audience can arrive in several parts. */
export type AnnouncementListener = (announcement: OrgAnnouncement | null) => void;

const channel = 'announcements';
// Each NOTIFY wakes every process, so a busy one sends few and full ones.
const gatherMs = 100;
const retryMs = 500;
// NOTIFY carries under 8,000 bytes, and an id takes 39 of them.
const idsPerPayload = 180;
const idsPerFormEntry = 2;

/** Carries news of committed changes to every process. It is sent after the commit, since NOTIFY serialises commits. */
export class Announcements {
  private readonly listeners = new Set<AnnouncementListener>();
  private gathered = new Map<string, Announcement[]>();
  private missed = false;
  private flushTimer?: NodeJS.Timeout;
  private reconnectTimer?: NodeJS.Timeout;
  private subscriber?: pg.Client;
  private closed = false;

  constructor(
    private readonly send: SendQuery,
    private readonly logger: Logger,
  ) {}

  /** Until this is called, news stays inside the process, which is all that the embedded database needs. */
  async shareThrough(config: pg.ClientConfig): Promise<void> {
    const subscriber = new pg.Client(config);
    this.subscriber = subscriber;
    subscriber.on('error', () => void subscriber.end());
    subscriber.on('notification', ({ payload }) => this.deliver(JSON.parse(payload ?? 'null')));
    subscriber.once('end', () => {
      if (this.closed) return;
      this.reconnectTimer = setTimeout(() => {
        this.shareThrough(config).then(
          () => this.deliver(null),
          () => void this.subscriber?.end(),
        );
      }, retryMs);
    });
    await subscriber.connect();
    await subscriber.query(`listen ${channel}`);
  }

  subscribe(listener: AnnouncementListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  publish(orgId: string, announcements: Announcement[]): void {
    if (announcements.length === 0) return;
    this.gathered.set(orgId, (this.gathered.get(orgId) ?? []).concat(announcements));
    this.flushTimer ??= setTimeout(() => void this.flush(), gatherMs);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.reconnectTimer);
    await this.flush();
    await this.subscriber?.end();
  }

  private async flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const parts = this.missed ? [null] : [...this.gathered].flatMap(([orgId, list]) => splitToFit(orgId, list));
    this.gathered = new Map();
    this.missed = false;
    if (!this.subscriber || parts.length === 0) return parts.forEach((part) => this.deliver(part));
    try {
      const payloads = parts.map((part) => JSON.stringify(part));
      await this.send(`select pg_notify('${channel}', payload) from unnest($1::text[]) payload`, [payloads]);
    } catch {
      this.missed = true;
      if (!this.closed) this.flushTimer ??= setTimeout(() => void this.flush(), retryMs);
    }
  }

  private deliver(announcement: OrgAnnouncement | null): void {
    for (const listener of this.listeners) {
      try {
        listener(announcement);
      } catch (error) {
        this.logger.error({ err: error }, 'An announcement listener failed');
      }
    }
  }
}

function splitToFit(orgId: string, announcements: Announcement[]): OrgAnnouncement[] {
  const parts: OrgAnnouncement[] = [];
  let room = 0;
  const partWithRoom = (needed: number): OrgAnnouncement => {
    if (room < needed) {
      parts.push({ orgId, forms: [], userIds: [] });
      room = idsPerPayload;
    }
    room -= needed;
    return parts.at(-1)!;
  };

  for (const { id, audience } of announcements.flatMap(({ forms = [] }) => forms)) {
    const remaining = [...audience];
    do {
      const slice = remaining.splice(0, idsPerPayload - idsPerFormEntry);
      partWithRoom(slice.length + idsPerFormEntry).forms.push({ id, audience: slice });
    } while (remaining.length > 0);
  }
  for (const userId of new Set(announcements.flatMap(({ userIds = [] }) => userIds))) {
    partWithRoom(1).userIds.push(userId);
  }
  if (announcements.some(({ everyone }) => everyone)) partWithRoom(1).everyone = true;
  return parts;
}
