import { type Attachment, type AttachmentChange, Refusal } from '@hr-approval/core';
import { v7 as uuid } from 'uuid';

import type { OrgScope, Scope } from '../db/scope';
import { changeAttachments } from '../forms/draft-service';
import { fileKey, type FileStore } from '../storage/file-store';
import type { FileFacts } from './inspection';
import { findReadableAttachment, insertAttachment, markDeleted } from './queries';

export const noSuchAttachment = (): Refusal => new Refusal('not_found', 'There is no such attachment.');

export async function getAttachment(scope: Scope, id: string): Promise<Attachment> {
  const attachment = await findReadableAttachment(scope, id);
  if (!attachment) throw noSuchAttachment();
  return attachment;
}

/** Call once the file is in the store under `fileId`. */
export async function addAttachment(
  scope: Scope,
  formId: string,
  fileId: string,
  { name, mimeType, sizeBytes }: Omit<FileFacts, 'hash'>,
): Promise<AttachmentChange> {
  const formVersion = await changeAttachments(scope, formId, 'attach', name);
  const uploaded = { uploadedBy: scope.caller.id, uploadedAt: scope.now.toISOString() };
  const attachment = { id: uuid(), formId, fileId, name, mimeType, sizeBytes, ...uploaded, deleted: false };
  await insertAttachment(scope, attachment);
  return { ...attachment, formVersion };
}

/** Only after the commit, so that a rollback loses nothing. A file that survives this is removed as an orphan. */
export function removeStoredFiles(scope: OrgScope, files: FileStore, fileIds: string[]): void {
  for (const fileId of fileIds) scope.afterCommit(() => files.delete(fileKey(scope.org.id, fileId)));
}

/** Only a form's requester may attach or detach, so whoever passes that check is the uploader. */
export async function deleteAttachment(scope: Scope, files: FileStore, id: string): Promise<AttachmentChange> {
  const attachment = await getAttachment(scope, id);
  const formVersion = await changeAttachments(scope, attachment.formId, 'detach', attachment.name);
  // Another request may have deleted it while this one waited for the form's lock.
  if (!(await markDeleted(scope, id))) throw noSuchAttachment();
  removeStoredFiles(scope, files, [attachment.fileId]);
  return { ...attachment, deleted: true, formVersion };
}
