import type { FormRow, FormView, TimelineEntry } from '@hr-approval/core';

/** A form as a list or its own screen knows it. */
export type KnownForm = FormRow | FormView;

/** What has happened to a form since a person looked at it. With no entries, its requester edited it. */
export interface FormNews {
  entries: TimelineEntry[];
}

const requesterEdits: TimelineEntry['action'][] = ['submit', 'resubmit', 'attach', 'detach'];

/**
 * What changed after version `seen`, leaving out the reader's own edits and each decision of theirs that `sentHere`.
 * Their decision from another device is news. A write's skips share its version, so they are left out with it.
 */
export function newsSince(
  view: FormView,
  seen: number,
  readerId: string,
  sentHere: (version: number) => boolean,
): FormNews | null {
  if (view.version <= seen) return null;
  const later = view.timeline.filter(({ version }) => version > seen);
  if (later.length === 0) return view.requesterId === readerId ? null : { entries: [] };
  const own = later
    .filter(
      ({ actorId, action, version }) => actorId === readerId && (requesterEdits.includes(action) || sentHere(version)),
    )
    .map(({ version }) => version);
  const entries = later.filter(({ version }) => !own.includes(version));
  return entries.length > 0 ? { entries } : null;
}
