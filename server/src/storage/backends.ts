import { createReadStream } from 'node:fs';
import { mkdir, open, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { Disk, KeyNormalizer } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

import type { Settings } from '../settings';

export interface Backend {
  disk: Disk;
  /** Makes a finished local file appear under `key`, whole and durable. It may move the file. */
  keep(key: string, path: string, sizeBytes: number): Promise<void>;
}

async function syncToDisk(path: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export function folderBackend(location: string): Backend {
  return {
    disk: new Disk(new FSDriver({ location, visibility: 'private' })),
    // flydrive writes in place and never syncs, so a crash could leave half a file under a committed key.
    async keep(key, path) {
      const target = join(location, new KeyNormalizer().normalize(key));
      await syncToDisk(path, 'r+');
      const createdFolder = await mkdir(dirname(target), { recursive: true, mode: 0o700 });
      await rename(path, target);
      // Windows cannot open a folder, and journals the rename by itself.
      if (process.platform === 'win32') return;
      const folders = createdFolder ? [dirname(target), location, dirname(location)] : [dirname(target)];
      for (const folder of folders) await syncToDisk(folder, 'r');
    },
  };
}

export async function s3Backend(bucket: string, settings: Settings): Promise<Backend> {
  // The AWS SDK takes long to load and much memory, so only those who use it pay.
  const { S3Driver } = await import('flydrive/drivers/s3');
  const driver = new S3Driver({
    bucket,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID ?? '', secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '' },
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    visibility: 'private',
    supportsACL: false,
    // Many compatible stores do not understand the SDK's trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 60_000 },
  });
  return {
    disk: new Disk(driver),
    async keep(key, path, contentLength) {
      const contents = createReadStream(path);
      await driver
        .putStream(new KeyNormalizer().normalize(key), contents, { contentLength })
        .finally(() => contents.destroy());
    },
  };
}
