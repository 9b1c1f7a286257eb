import {
  approverIdsOf,
  type FormChange,
  type FormRecords,
  type FormState,
  type FormView,
  Refusal,
  standInIds,
  viewOf,
} from '@hr-approval/core';
import { sql } from 'kysely';

import { violatedConstraint } from '../db/errors';
import type { OrgScope, Scope } from '../db/scope';
import { readableBy } from './access-queries';
import { type LoadedForm, loadForms, type LoadOptions } from './facts-queries';
import { changesStatement } from './save-queries';

/** To anyone who may not read a form, it does not exist. */
export async function openForm(scope: Scope, id: string, options: LoadOptions): Promise<LoadedForm> {
  const [loaded] = await loadForms(scope, sql`f.id = ${id} and ${readableBy(scope.caller)}`, options);
  if (!loaded) throw new Refusal('not_found', 'There is no such form.');
  return loaded;
}

function followersOf(form: FormState, { facts }: FormChange): string[] {
  const subject = form.subjectUserId && form.status === 'approved' ? [form.subjectUserId] : [];
  const deciders = [...approverIdsOf(form), ...standInIds(form, facts)];
  const everyone = [
    form.requesterId,
    ...subject,
    ...deciders,
    ...form.routedIds,
    ...form.routedHrIds,
    ...form.actorIds,
  ];
  return everyone.filter((id) => !form.outsiderIds.includes(id));
}

function announceChanges(scope: OrgScope, changes: FormChange[]): void {
  scope.announce({
    forms: changes.map((change) => ({
      id: change.form.id,
      audience: [...new Set([...followersOf(change.before, change), ...followersOf(change.form, change)])],
    })),
    userIds: changes.flatMap(({ notices }) => notices.map(({ userId }) => userId)),
  });
}

function explainFailure(error: unknown): never {
  // Two overlapping requests that were both checked before either was stored.
  if (violatedConstraint(error) !== 'no_overlap') throw error;
  throw new Refusal('overlap', 'This overlaps other pending or approved leave.');
}

const isChanged = ({ before, form }: FormChange): boolean => form !== before;

/** Returns how many forms had changed. */
export async function saveChanges(scope: OrgScope, all: FormChange[]): Promise<number> {
  const changes = all.filter(isChanged);
  if (changes.length === 0) return 0;
  await changesStatement(scope, changes).execute(scope.db).catch(explainFailure);
  announceChanges(scope, changes);
  return changes.length;
}

/** Ends a request: the view holds only if the transaction then commits. */
export function saveAndView(scope: Scope, change: FormChange, records: FormRecords): FormView {
  const timeline = [...records.timeline, ...change.events];
  const view = viewOf(change.form, change.facts, { ...records, timeline }, scope.caller);
  if (isChanged(change)) {
    scope.finishWith(changesStatement(scope, [change]), explainFailure);
    announceChanges(scope, [change]);
  }
  return view;
}
