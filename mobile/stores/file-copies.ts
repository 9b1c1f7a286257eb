import { type Attachment, attachmentEndpoints, type AttachmentChange, formEndpoints } from '@hr-approval/core';

import { failureWithCode } from '@/lib/api-failure';
import { dropCopy, findCopy, saveCopy } from '@/lib/device-files';
import type { FileLabel, LocalFile } from '@/lib/local-file';
import { downloadBytes } from '@/lib/transfer';

import { peekResource, putResource } from './cache-store';
import { useSessionStore } from './session-store';

/** Keeps a download on the device until sign-out. One that arrives after that is dropped. */
export async function keepDownload(id: string, label: FileLabel, bytes: Promise<ArrayBuffer>): Promise<LocalFile> {
  const { owner } = useSessionStore.getState();
  const contents = await bytes;
  if (useSessionStore.getState().owner !== owner) throw failureWithCode('unauthenticated', 'The sign-in has ended.');
  return saveCopy(id, label, contents);
}

const downloading = new Map<string, Promise<LocalFile>>();

export async function copyOfAttachment({ id, name, mimeType, sizeBytes }: Attachment): Promise<LocalFile> {
  const label = { name, mimeType, sizeBytes };
  const known = findCopy(id, label) ?? downloading.get(id);
  if (known) return known;
  const download = keepDownload(id, label, downloadBytes(attachmentEndpoints.download, { params: { id } }));
  downloading.set(id, download);
  return download.finally(() => downloading.delete(id));
}

/** A change of one's own moves the version on by one. After a larger step, someone else has changed the form too. */
export function versionAfter(version: number, { formVersion }: AttachmentChange): number {
  return formVersion === version + 1 ? formVersion : version;
}

/** Shows an upload or a deletion at once, ahead of the next read of the form. */
export function showAttachmentChange(change: AttachmentChange): void {
  const { formVersion: _followed, ...attachment } = change;
  if (attachment.deleted) dropCopy(attachment.id);
  const input = { params: { id: attachment.formId } };
  const form = peekResource(formEndpoints.get, input);
  if (!form) return;
  const others = form.attachments.filter(({ id }) => id !== attachment.id);
  const attachments = attachment.deleted ? others : [...others, attachment];
  const version = versionAfter(form.version, change);
  putResource(formEndpoints.get, input, { ...form, attachments, attachmentCount: attachments.length, version });
}
