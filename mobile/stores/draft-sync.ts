import { formEndpoints, type FormView } from '@hr-approval/core';

import { callApi } from '@/lib/api';
import { asFailure, type ApiFailure } from '@/lib/api-failure';
import { changedElsewhere, draftOf, newDraft, requestBodyOf, sameContent, type Draft } from '@/lib/draft';

import { putResource, refreshMounted } from './cache-store';
import { currentShelf, useDraftStore, type DraftShelf } from './draft-store';

/** Unless it is `saved`, the draft is still on the phone, as `draft`. */
export type DraftUpload =
  | { result: 'saved'; draft: Draft; form: FormView }
  /** The form holds other text, and the person has to choose. */
  | { result: 'conflict'; draft: Draft }
  /** The form was submitted or deleted elsewhere, so this text is now a new draft. */
  | { result: 'detached'; draft: Draft }
  | { result: 'failed'; draft: Draft; error: ApiFailure };

/** Drafts that an editor has open, which only that editor may send. */
const beingEdited = new Set<string>();

export function holdDraft(id: string): () => void {
  beingEdited.add(id);
  return () => void beingEdited.delete(id);
}

export function showForm(form: FormView): FormView {
  putResource(formEndpoints.get, { params: { id: form.id } }, form);
  return form;
}

async function replace(shelf: DraftShelf, old: Draft, next: Draft): Promise<Draft> {
  await shelf.keep(next);
  await shelf.drop(old.id);
  return next;
}

/** Saves the draft on the phone, then on the server. Whatever goes wrong, no text is lost on either. */
export async function uploadDraft(start: Draft): Promise<DraftUpload> {
  const shelf = currentShelf();
  const { values } = start;
  let draft = start;

  async function sending(sent: Draft['unanswered']): Promise<void> {
    draft = { ...draft, unanswered: sent };
    await shelf.keep(draft);
  }

  async function saved(form: FormView): Promise<DraftUpload> {
    await shelf.drop(draft.id);
    return { result: 'saved', draft: draftOf(form), form };
  }

  async function create(): Promise<FormView> {
    // An earlier try may have arrived. Repeating it exactly finds that form rather than making a second.
    const sent = draft.unanswered ?? values;
    await sending(sent);
    const body = { formTypeId: draft.formTypeId, ...requestBodyOf(sent) };
    return callApi(formEndpoints.create, { body, idempotencyKey: draft.id });
  }

  await shelf.keep(draft);
  try {
    if (!draft.base) {
      const repeated = draft.unanswered !== null;
      const created = await create();
      if (!repeated) return await saved(showForm(created));
      draft = await replace(shelf, draft, { ...draftOf(created), values });
    }

    const params = { id: draft.id };
    const form = showForm(await callApi(formEndpoints.get, { params }));
    if (sameContent(values, draftOf(form).values)) return await saved(form);
    if (!form.allowedActions.includes('edit')) return await detach();
    if (changedElsewhere(draft, form)) return { result: 'conflict', draft };

    draft = { ...draftOf(form), values };
    await sending(values);
    const body = { ...requestBodyOf(values), version: form.version };
    return await saved(showForm(await callApi(formEndpoints.update, { params, body })));
  } catch (cause) {
    const error = asFailure(cause);
    if (draft.base && error.code === 'not_found') return detach();
    if (!error.retryable && error.code !== 'unauthenticated') await sending(null);
    return { result: 'failed', draft, error };
  }

  async function detach(): Promise<DraftUpload> {
    return { result: 'detached', draft: await replace(shelf, draft, newDraft(draft.formTypeId, values)) };
  }
}

let syncing: Promise<void> = Promise.resolve();

/** Sends what was saved offline. It never submits, and leaves a conflict for the person. */
export function syncDrafts(): Promise<void> {
  const syncAll = async (): Promise<void> => {
    const ids = Object.keys(useDraftStore.getState().drafts);
    for (const id of ids) {
      const draft = useDraftStore.getState().drafts[id];
      if (!draft || beingEdited.has(id)) continue;
      const upload = await uploadDraft(draft);
      if (upload.result === 'detached') ids.push(upload.draft.id);
    }
    if (ids.length) await refreshMounted();
  };
  // A draft that could not be sent is still on the phone, for the next time.
  syncing = syncing.then(syncAll).catch(() => {});
  return syncing;
}
