import { invalidField, Refusal } from '@hr-approval/core';
import type { FastifyRequest } from 'fastify';

export interface Upload {
  /** Throws if the file passes the limit or breaks off. */
  contents: AsyncIterable<Buffer>;
  /** The text fields. Those sent after the file are here once `contents` has ended. */
  fields: Record<string, string>;
  /** The field `name` if there is one, since phones percent-encode the file's own. Call it after `contents`. */
  fileName(): string;
}

/** Room for the multipart boundaries and the text fields. */
const envelopeBytes = 64 * 1024;

function tooLarge(maxBytes: number): Refusal {
  const megabytes = maxBytes / 1024 / 1024;
  return new Refusal('file_too_large', `A file may be at most ${megabytes} MB.`, { params: { megabytes } });
}

/** Without folders or invisible characters, which can disguise a name's ending. */
function plainName(given = ''): string {
  const name = given.split(/[/\\]/).at(-1) ?? '';
  return name
    .normalize('NFC')
    .replace(/[\p{C}\p{Zl}\p{Zp}]/gu, '')
    .trim();
}

/** Whatever goes wrong in reading a request is the sender's doing, not a failure of the server. */
async function* blamingSender<T>(source: AsyncIterable<T>, maxBytes: number): AsyncGenerator<T> {
  try {
    yield* source;
  } catch (error) {
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(maxBytes);
    throw invalidField('file', `The upload is incomplete or malformed: ${(error as Error).message}`);
  }
}

/** Hands the multipart field `file` to `use` as a stream, and reads the rest of the request. */
export async function readUpload<T>(
  request: FastifyRequest,
  maxBytes: number,
  use: (upload: Upload) => Promise<T>,
): Promise<T> {
  const missing = invalidField('file', 'Send one file as the multipart field `file`.');
  if (!request.isMultipart()) throw missing;
  if (Number(request.headers['content-length']) > maxBytes + envelopeBytes) throw tooLarge(maxBytes);

  const fields: Record<string, string> = {};
  const parts = blamingSender(request.parts({ limits: { fileSize: maxBytes, fieldSize: envelopeBytes } }), maxBytes);
  const readToNextFile = async () => {
    for (let next = await parts.next(); !next.done; next = await parts.next()) {
      const part = next.value;
      if (part.type === 'file') return part;
      fields[part.fieldname] = typeof part.value === 'string' ? part.value : JSON.stringify(part.value);
    }
  };
  try {
    const part = await readToNextFile();
    if (part?.fieldname !== 'file') throw missing;
    const { file } = part;
    async function* contents(): AsyncGenerator<Buffer> {
      yield* blamingSender<Buffer>(file, maxBytes);
      if (file.truncated) throw tooLarge(maxBytes);
      await readToNextFile();
    }
    return await use({ contents: contents(), fields, fileName: () => plainName(fields.name || part.filename) });
  } finally {
    // Browsers read no reply until they have sent everything, so what is left of a refused upload is let through.
    request.raw.unpipe().resume();
  }
}
