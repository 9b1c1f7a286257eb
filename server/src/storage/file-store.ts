import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { Refusal } from '@hr-approval/core';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { v7 as uuid } from 'uuid';

import type { Settings } from '../settings';
import { type Backend, folderBackend, s3Backend } from './backends';

export interface StoredFile {
  key: string;
  modifiedAt: Date;
}

/** A file that has arrived whole and can be inspected, but is not in the store yet. */
export interface IncomingFile {
  path: string;
  sizeBytes: number;
  /** Resolves once the file would survive a power cut. */
  keepAs(key: string): Promise<void>;
}

export function fileKey(orgId: string, fileId: string): string {
  return `${orgId}/${fileId}`;
}

const fullDiskCodes = ['ENOSPC', 'EDQUOT'];

function explainFullDisk(error: unknown): unknown {
  const { code, $metadata } = error as { code?: string; $metadata?: { httpStatusCode?: number } };
  const full = fullDiskCodes.includes(code ?? '') || $metadata?.httpStatusCode === 507;
  return full ? new Refusal('storage_full', 'The server has no room left for files.') : error;
}

async function* filesOn(disk: Disk, prefix: string): AsyncGenerator<StoredFile> {
  let paginationToken: string | undefined;
  do {
    const page = await disk.listAll(prefix, { recursive: true, paginationToken });
    for (const object of page.objects) {
      if (!object.isFile) continue;
      const facts = await object.getMetaData().catch(async (error: unknown) => {
        // Deleted since it was listed.
        if (await object.exists()) throw error;
      });
      if (facts) yield { key: object.key, modifiedAt: facts.lastModified };
    }
    paginationToken = page.paginationToken;
  } while (paginationToken);
}

/** Files by key, in a folder or a bucket. Bytes first land in a folder of their own, so no key holds half a file. */
export class FileStore {
  constructor(
    private readonly backend: Backend,
    private readonly incomingFolder: string,
    private readonly isBeingBackedUp?: () => Promise<boolean>,
  ) {}

  /** Writes `contents` to local disk for `use` to inspect. Whatever it does not keep is removed. */
  async receive<T>(contents: AsyncIterable<Uint8Array>, use: (file: IncomingFile) => Promise<T>): Promise<T> {
    const path = join(this.incomingFolder, uuid());
    try {
      await mkdir(this.incomingFolder, { recursive: true, mode: 0o700 });
      const output = createWriteStream(path, { mode: 0o600 });
      // A failed pipeline can reject while the file is still being opened, which would leave it behind.
      const closed = new Promise<void>((resolve) => output.once('close', resolve));
      await pipeline(contents, output).finally(() => closed);
      const sizeBytes = output.bytesWritten;
      return await use({ path, sizeBytes, keepAs: (key) => this.backend.keep(key, path, sizeBytes) });
    } catch (error) {
      throw explainFullDisk(error);
    } finally {
      await rm(path, { force: true });
    }
  }

  put(key: string, contents: AsyncIterable<Uint8Array>): Promise<void> {
    return this.receive(contents, (file) => file.keepAs(key));
  }

  has(key: string): Promise<boolean> {
    return this.backend.disk.exists(key);
  }

  /** Null when there is no such file. */
  async get(key: string): Promise<Readable | null> {
    return (await this.has(key)) ? this.backend.disk.getStream(key) : null;
  }

  /** Every file, or those of one organisation: keys start with its id. */
  list(orgId?: string): AsyncGenerator<StoredFile> {
    return filesOn(this.backend.disk, orgId ?? '/');
  }

  /** Does nothing when there is no such file. During a backup, which may need it, it is left for the orphan sweep. */
  async delete(key: string): Promise<void> {
    if (!(await this.isBeingBackedUp?.())) await this.backend.disk.delete(key);
  }

  /** Removes what a killed server left of the uploads that it was receiving. Returns how many. */
  async removeUnfinished(olderThan: Date): Promise<number> {
    const incoming = new Disk(new FSDriver({ location: this.incomingFolder, visibility: 'private' }));
    let removed = 0;
    for await (const file of filesOn(incoming, '/')) {
      if (file.modifiedAt >= olderThan) continue;
      await incoming.delete(file.key);
      removed++;
    }
    return removed;
  }
}

export async function openFileStore(settings: Settings, isBeingBackedUp?: () => Promise<boolean>): Promise<FileStore> {
  const { DATA_DIR, S3_BUCKET } = settings;
  const backend = S3_BUCKET ? await s3Backend(S3_BUCKET, settings) : folderBackend(join(DATA_DIR, 'files'));
  return new FileStore(backend, join(DATA_DIR, 'incoming'), isBeingBackedUp);
}
