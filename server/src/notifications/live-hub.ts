import type { OrgAnnouncement } from '../db/announcements';
import type { LiveStream } from './live-stream';

const heartbeatMs = 25_000;

/** This process's open streams. It passes each announcement to those whom it may concern. */
export class LiveHub {
  private readonly streamsByOrg = new Map<string, Set<LiveStream>>();

  /** Returns the function that removes the stream. */
  add(orgId: string, stream: LiveStream): () => void {
    const streams = this.streamsByOrg.get(orgId) ?? new Set();
    this.streamsByOrg.set(orgId, streams.add(stream));
    const heartbeat = setInterval(() => stream.beat(), heartbeatMs);
    return () => {
      clearInterval(heartbeat);
      streams.delete(stream);
      stream.end();
    };
  }

  hear(announcement: OrgAnnouncement | null): void {
    if (announcement === null) {
      for (const streams of this.streamsByOrg.values()) streams.forEach((stream) => stream.end());
      return;
    }
    const streams = this.streamsByOrg.get(announcement.orgId);
    if (!streams?.size) return;

    const people = new Set(announcement.userIds);
    const formsByFollower = new Map<string, string[]>();
    for (const { id, audience } of announcement.forms) {
      for (const userId of audience) formsByFollower.set(userId, [...(formsByFollower.get(userId) ?? []), id]);
    }
    for (const stream of streams) {
      const { id, roles } = stream.caller;
      if (announcement.everyone || people.has(id)) stream.personChanged();
      formsByFollower.get(id)?.forEach((formId) => stream.formChanged(formId, true));
      if (roles.includes('admin')) announcement.forms.forEach((form) => stream.formChanged(form.id, false));
    }
  }
}
