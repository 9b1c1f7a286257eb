import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { attachmentTypes, Refusal } from '@hr-approval/core';
import { fileTypeFromFile } from 'file-type';

import type { IncomingFile } from '../storage/file-store';

export interface FileFacts {
  name: string;
  mimeType: string;
  sizeBytes: number;
  hash: string;
}

/** Leaves room for an ending within the 255 bytes that phones allow a file's name. */
const maxStemBytes = 240;

/** Formats that are a kind of one that is allowed. Some Android phones mark their HEIC photos as plain HEIF. */
const sameAs: Record<string, string> = { 'image/heif': 'image/heic', 'image/apng': 'image/png' };

/** The given name, short enough to save, and with an ending that tells the truth. */
function storedName(name: string, endings: string[]): string {
  const ending = /\.(\w+)$/.exec(name)?.[1] ?? '';
  const isTrue = endings.includes(ending.toLowerCase());
  const stem = isTrue ? name.slice(0, -ending.length - 1) : name;
  const { read } = new TextEncoder().encodeInto(stem, new Uint8Array(maxStemBytes));
  return `${stem.slice(0, read) || 'file'}.${isTrue ? ending : endings[0]}`;
}

/** Judges a file by its content, whatever its name and the sender claim. */
export async function inspectFile({ path, sizeBytes }: IncomingFile, givenName: string): Promise<FileFacts> {
  if (sizeBytes === 0) throw new Refusal('file_empty', 'The file is empty.');
  const detected = (await fileTypeFromFile(path))?.mime ?? '';
  const mimeType = sameAs[detected] ?? detected;
  const endings = attachmentTypes[mimeType];
  if (!endings) throw new Refusal('file_type', 'Only PDF, JPEG, PNG, HEIC and DOCX files can be attached.');
  const hasher = createHash('sha256');
  await pipeline(createReadStream(path), hasher);
  return { name: storedName(givenName, endings), mimeType, sizeBytes, hash: hasher.digest('base64url') };
}
