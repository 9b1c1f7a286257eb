import { existsSync, readFileSync } from 'node:fs';

import { attachmentEndpoints } from '@hr-approval/core';

import type { Person } from './company';

/** A real file from outside the project. The test skips when it is absent. */
export function sharedFile({ skip }: { skip(absent: boolean, reason: string): void }, path: string) {
  const url = new URL(`../../../../shared/data/${path}`, import.meta.url);
  skip(!existsSync(url), `../shared/data/${path} is absent`);
  return readFileSync(url);
}

export function samplePdf(sizeBytes = 100) {
  return Buffer.concat([Buffer.from('%PDF-1.4\n')], sizeBytes);
}

export function fileForm(bytes: Uint8Array<ArrayBuffer> | string, name: string, fields: Record<string, string> = {}) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  return form;
}

export function tryUpload(
  person: Person,
  { id }: { id: string },
  bytes = samplePdf(),
  name = 'note.pdf',
  idempotencyKey?: string,
) {
  return person.attempt(attachmentEndpoints.upload, { params: { id }, form: fileForm(bytes, name), idempotencyKey });
}
