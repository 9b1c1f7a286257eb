import { attachmentEndpoints, attachmentMaxBytes, type FormView } from '@hr-approval/core';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { type ApiFailure, asFailure, failureWithCode } from '@/lib/api-failure';
import type { LocalFile } from '@/lib/local-file';
import { uploadFile } from '@/lib/transfer';

import { showAttachmentChange, versionAfter } from './file-copies';

/** A file that has been picked and is not attached yet. */
export interface Upload {
  /** Also its idempotency key, so a retry after a lost reply attaches nothing twice. */
  id: string;
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  error: ApiFailure | null;
}

export interface UploadQueue {
  store: StoreApi<{ uploads: Upload[] }>;
  add(files: LocalFile[]): void;
  retry(id: string): void;
  remove(id: string): void;
  clear(): void;
  /** Marks what is still waiting, when the draft that it belongs to could not be saved. */
  fail(error: ApiFailure): void;
  /** Sends what is waiting, one file at a time. Resolves to the form's version, or to null while a file has failed. */
  send(form: Pick<FormView, 'id' | 'version'>): Promise<number | null>;
}

function refusalOf({ sizeBytes }: LocalFile): ApiFailure | null {
  if (sizeBytes === undefined || sizeBytes <= attachmentMaxBytes) return null;
  return failureWithCode('file_too_large', 'Refused before it was sent.');
}

export function createUploadQueue(): UploadQueue {
  const store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  const transfers = new Map<string, AbortController>();
  const all = (): Upload[] => store.getState().uploads;
  const nextWaiting = (): Upload | undefined => all().find(({ error }) => !error);
  const update = (id: string, change: Partial<Upload>): void =>
    store.setState({ uploads: all().map((upload) => (upload.id === id ? { ...upload, ...change } : upload)) });

  function remove(id: string): void {
    transfers.get(id)?.abort();
    store.setState({ uploads: all().filter((upload) => upload.id !== id) });
  }

  async function send(form: Pick<FormView, 'id' | 'version'>): Promise<number | null> {
    let { version } = form;
    for (let upload = nextWaiting(); upload; upload = nextWaiting()) {
      const { id, file } = upload;
      const transfer = new AbortController();
      transfers.set(id, transfer);
      try {
        const change = await uploadFile(attachmentEndpoints.upload, { params: { id: form.id } }, file, {
          idempotencyKey: id,
          signal: transfer.signal,
          onProgress: (progress) => update(id, { progress }),
        });
        version = versionAfter(version, change);
        showAttachmentChange(change);
        remove(id);
      } catch (cause) {
        update(id, { error: asFailure(cause) });
      }
      transfers.delete(id);
    }
    return all().length > 0 ? null : version;
  }

  return {
    store,
    add(files) {
      const added = files.map((file) => ({ id: randomUUID(), file, progress: 0, error: refusalOf(file) }));
      store.setState({ uploads: [...all(), ...added] });
    },
    retry: (id) => update(id, { progress: 0, error: null }),
    remove,
    clear: () => all().forEach(({ id }) => remove(id)),
    fail: (error) => all().forEach((upload) => update(upload.id, { error: upload.error ?? error })),
    send,
  };
}
