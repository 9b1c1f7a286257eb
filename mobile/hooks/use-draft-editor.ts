import {
  disciplinaryRequestSchema,
  formEndpoints,
  leaveRequestSchema,
  personRefSchema,
  type FormType,
  type FormView,
} from '@hr-approval/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type Resolver, type UseFormReturn } from 'react-hook-form';

import { callApi } from '@/lib/api';
import { failureWithCode } from '@/lib/api-failure';
import { createKeyedSender } from '@/lib/attempt-keys';
import { baseOf, changedElsewhere, draftOf, newDraft, sameContent, type Draft, type DraftValues } from '@/lib/draft';
import { useConnectionStore } from '@/stores/connection-store';
import { currentShelf } from '@/stores/draft-store';
import { holdDraft, showForm, syncDrafts, uploadDraft } from '@/stores/draft-sync';
import { useSessionStore } from '@/stores/session-store';

import { useResource } from './use-resource';
import { useTask, type Write } from './use-write';

export type SaveIntent = 'save' | 'submit';
export type ConflictChoice = 'both' | 'mine' | 'theirs';

export type SaveResult =
  | { outcome: 'saved' | 'submitted'; formId: string }
  | { outcome: 'on-device' | 'conflict' | 'detached' | 'files-unsent' };

/** Runs between saving and submitting, and resolves to the form's newest version, or to null if a file failed. */
export type UploadStep = (saved: FormView) => Promise<number | null>;

export interface DraftEditor {
  fields: UseFormReturn<DraftValues>;
  values: DraftValues;
  formTypeId: string;
  /** The server's copy, once there is one. */
  form: FormView | undefined;
  /** Nothing has been sent yet, so the type can still change. */
  isNew: boolean;
  unsaved: boolean;
  /** Set while the server's copy holds other text. Saving waits for `resolveConflict`. */
  theirs: DraftValues | null;
  resolveConflict(choice: ConflictChoice): Promise<void>;
  save: Write<SaveIntent, SaveResult>;
  remove: Write<void, void>;
}

const submitSchemas = {
  leave: leaveRequestSchema,
  disciplinary: disciplinaryRequestSchema.extend({ subject: personRefSchema }),
};

// Only submitting is validated: a draft may be unfinished.
const resolver: Resolver<DraftValues> = (values, context, options) =>
  (zodResolver(submitSchemas[values.kind] as never, undefined, { raw: true }) as unknown as Resolver<DraftValues>)(
    values,
    context,
    options,
  );

const fileIdsOf = ({ attachments }: FormView): string =>
  attachments
    .map(({ id }) => id)
    .sort()
    .join();

export function useDraftEditor(start: Draft, formTypes: FormType[], uploadFiles: UploadStep): DraftEditor {
  const fields = useForm<DraftValues>({ defaultValues: start.values, resolver });
  const values = useWatch({ control: fields.control }) as DraftValues;
  /** As it was last saved, on the phone or on the server. */
  const [stored, setStored] = useState(start);
  const [sendKeyed] = useState(createKeyedSender);
  const form = useResource(formEndpoints.get, stored.base && { params: { id: stored.base.formId } }).data;

  const isNew = !stored.base && !stored.unanswered;
  const formTypeId = (isNew && formTypes.find((type) => type.kind === values.kind)?.id) || stored.formTypeId;
  const draft: Draft = { ...stored, formTypeId, values };
  const unsaved = !sameContent(values, { ...stored.values, kind: values.kind });
  const inConflict = form?.allowedActions.includes('edit') && changedElsewhere(draft, form);

  useEffect(() => holdDraft(stored.id), [stored.id]);

  const rescue = useEffectEvent(() => unsaved && void currentShelf().keep(draft));
  useEffect(() => useSessionStore.subscribe(({ status }) => status === 'expired' && rescue()), []);

  const save = useTask(async (intent: SaveIntent): Promise<SaveResult> => {
    if (intent === 'save' && !useConnectionStore.getState().online) {
      await currentShelf().keep(draft);
      setStored(draft);
      return { outcome: 'on-device' };
    }

    const upload = await uploadDraft(draft);
    setStored(upload.draft);
    if (upload.result === 'failed') {
      if (intent === 'save' && upload.error.kind === 'unreachable') return { outcome: 'on-device' };
      throw upload.error;
    }
    if (upload.result !== 'saved') return { outcome: upload.result };

    const formId = upload.form.id;
    // The same text has been submitted already, as when the reply to the last try was lost.
    if (!upload.form.allowedActions.includes('edit')) return { outcome: 'submitted', formId };
    if (intent === 'submit' && form && fileIdsOf(form) !== fileIdsOf(upload.form)) {
      throw failureWithCode('version_conflict', 'Its files were changed elsewhere.');
    }
    const version = await uploadFiles(upload.form);
    if (version === null) return { outcome: 'files-unsent' };
    if (intent === 'save') return { outcome: 'saved', formId };
    const action = upload.form.status === 'returned' ? 'resubmit' : 'submit';
    showForm(await callApi(formEndpoints.decide, { params: { id: formId }, body: { action, version } }));
    return { outcome: 'submitted', formId };
  });

  const remove = useTask(async (): Promise<void> => {
    const shelf = currentShelf();
    if (stored.base) {
      if (inConflict) throw failureWithCode('version_conflict', 'The draft was changed elsewhere.');
      const version = Math.max(stored.base.version, form?.version ?? 0);
      const input = { params: { id: stored.base.formId }, query: { version } };
      await sendKeyed(input, (idempotencyKey) => callApi(formEndpoints.remove, { ...input, idempotencyKey }));
    }
    await shelf.drop(stored.id);
  });

  async function resolveConflict(choice: ConflictChoice): Promise<void> {
    if (!form) return;
    const shelf = currentShelf();
    if (choice === 'theirs') {
      await shelf.drop(stored.id);
      fields.reset(draftOf(form).values);
      return setStored(draftOf(form));
    }
    const next = choice === 'both' ? newDraft(formTypeId, values) : { ...draft, base: baseOf(form), unanswered: null };
    await shelf.keep(next);
    if (next.id !== stored.id) await shelf.drop(stored.id);
    setStored(next);
  }

  // Whatever is left on the phone when the editor closes goes up like any other offline draft.
  useEffect(() => () => void syncDrafts(), []);

  const theirs = form && inConflict ? draftOf(form).values : null;
  return { fields, values, formTypeId, form, isNew, unsaved, theirs, resolveConflict, save, remove };
}
