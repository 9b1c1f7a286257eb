import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { readSettings } from '../src/settings';
import { fileKey, openFileStore } from '../src/storage/file-store';
import { s3Settings } from './support/s3';

async function* breaksOff(error) {
  yield randomBytes(1000);
  throw error;
}

describe.for([
  { where: 'a folder', s3: undefined },
  { where: 'a bucket', s3: s3Settings },
])('files in $where', { timeout: 60_000 }, ({ where, s3 }) => {
  let dataDir, store, orgId;

  const keysOf = async (id) => {
    const keys = [];
    for await (const file of store.list(id)) keys.push(file.key);
    return keys;
  };
  const incoming = () => readdir(join(dataDir, 'incoming'));

  beforeEach(async ({ skip }) => {
    dataDir = await mkdtemp(join(tmpdir(), 'file-store-'));
    skip(where === 'a bucket' && !s3, 'TEST_S3_* is not set: run under scripts/with-s3.mjs');
    store = await openFileStore(readSettings({ DATA_DIR: dataDir, ...s3 }));
    orgId = randomUUID();
  });
  afterEach(() => rm(dataDir, { recursive: true }));

  it('gives back what was put, until it is deleted', async () => {
    const key = fileKey(orgId, 'scan');
    const bytes = randomBytes(3_000_000);
    await store.put(key, Readable.from([bytes]));
    await store.put(fileKey(randomUUID(), 'other'), Readable.from([bytes.subarray(0, 5)]));

    expect((await buffer(await store.get(key))).equals(bytes)).toBe(true);
    expect((await store.list(orgId).next()).value.modifiedAt.getTime()).toBeGreaterThan(Date.now() - 3_600_000);
    expect(await keysOf(orgId)).toEqual([key]);
    expect(await keysOf()).toContain(key);
    expect(await incoming()).toEqual([]);

    await store.delete(key);
    await store.delete(key);
    expect(await store.get(key)).toBeNull();
    expect(await keysOf(orgId)).toEqual([]);
  });

  it('keeps nothing of a stream that breaks off', async () => {
    await expect(store.put(fileKey(orgId, 'half'), breaksOff(new Error('gone')))).rejects.toThrow('gone');
    expect(await keysOf(orgId)).toEqual([]);
    expect(await incoming()).toEqual([]);
  });

  it('fails, and keeps nothing, when the file that arrived cannot be read again', async () => {
    const kept = store.receive(Readable.from([randomBytes(1000)]), async (file) => {
      await rm(file.path);
      await file.keepAs(fileKey(orgId, 'gone'));
    });
    await expect(kept).rejects.toMatchObject({ code: 'ENOENT' });
    expect(await keysOf(orgId)).toEqual([]);
  });

  it('names a full disk', async () => {
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    await expect(store.put(fileKey(orgId, 'big'), breaksOff(full))).rejects.toMatchObject({
      problem: { status: 507, code: 'storage_full' },
    });
    expect(await incoming()).toEqual([]);
  });

  it('removes old unfinished uploads, and leaves those in progress', async () => {
    await store.put(fileKey(orgId, 'kept'), Readable.from([randomBytes(5)]));
    for (const name of ['old', 'new']) await writeFile(join(dataDir, 'incoming', name), name);
    await utimes(join(dataDir, 'incoming', 'old'), 0, 0);

    expect(await store.removeUnfinished(new Date(Date.now() - 60_000))).toBe(1);
    expect(await incoming()).toEqual(['new']);
  });
});

it('refuses half of the S3 settings, rather than keeping files on one machine', () => {
  expect(() => readSettings({ S3_ENDPOINT: 'https://s3.example.com', S3_ACCESS_KEY_ID: 'id' })).toThrow(
    'S3_BUCKET must be set to keep files in S3; S3_SECRET_ACCESS_KEY must be set to keep files in S3.',
  );
});
