import { type AttachmentChange, attachmentEndpoints, attachmentMaxBytes, Refusal } from '@hr-approval/core';
import contentDisposition from 'content-disposition';
import { v7 as uuid } from 'uuid';

import { checkRoomForAttachment } from '../forms/draft-service';
import type { Api, RawContext } from '../http/api';
import { readUpload } from '../http/upload';
import { fileKey, type FileStore } from '../storage/file-store';
import { inspectFile } from './inspection';
import { addAttachment, deleteAttachment, getAttachment, noSuchAttachment } from './service';

type UploadContext = RawContext<typeof attachmentEndpoints.upload>;

/** Refuses before the bytes are accepted, unless this repeats an upload that succeeded, such as the tenth. */
async function admit({ input, transact }: UploadContext): Promise<void> {
  try {
    await transact((scope) => checkRoomForAttachment(scope, input.params.id), { mode: 'read' });
  } catch (refusal) {
    // No upload has an empty fingerprint, so a key that has been used answers with a mismatch.
    await transact(() => Promise.reject(refusal), { fingerprint: '' }).catch((error: unknown) => {
      if (!(error instanceof Refusal && error.problem.code === 'idempotency_mismatch')) throw error;
    });
  }
}

async function upload(context: UploadContext, files: FileStore): Promise<AttachmentChange> {
  const { request, input, orgId, transact } = context;
  await admit(context);
  const fileId = uuid();
  const key = fileKey(orgId, fileId);
  const facts = await readUpload(request, attachmentMaxBytes, ({ fileName, contents }) =>
    files.receive(contents, async (file) => {
      const inspected = await inspectFile(file, fileName());
      await file.keepAs(key);
      return inspected;
    }),
  );
  const discard = (): Promise<void> =>
    files.delete(key).catch((err: unknown) => request.log.warn({ err }, 'A refused upload could not be removed'));
  const attachment = await transact((scope) => addAttachment(scope, input.params.id, fileId, facts), {
    fingerprint: `${facts.hash} ${facts.name}`,
  }).catch(async (error: unknown) => {
    // After any other failure the commit may have happened, so the file is left for the search for orphans.
    if (error instanceof Refusal) await discard();
    throw error;
  });
  if (attachment.fileId !== fileId) await discard();
  return attachment;
}

export function attachmentRoutes(api: Api): void {
  const { files } = api.services;

  api.rawRoute(attachmentEndpoints.upload, (context) => upload(context, files));

  api.rawRoute(attachmentEndpoints.download, async ({ reply, input, orgId, transact }) => {
    const { fileId, name, mimeType, sizeBytes } = await transact((scope) => getAttachment(scope, input.params.id));
    const contents = await files.get(fileKey(orgId, fileId));
    if (!contents) throw noSuchAttachment();
    // Left alone, letters such as ü would go into the header as Latin-1, which clients read in different ways.
    const disposition = contentDisposition(name, { fallback: name.replace(/[^ -~]/g, '_') });
    return reply
      .type(mimeType)
      .headers({ 'content-length': sizeBytes, 'content-disposition': disposition })
      .send(contents);
  });

  api.route(attachmentEndpoints.remove, (scope, { params }) => deleteAttachment(scope, files, params.id));
}
