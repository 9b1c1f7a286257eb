import { createHash, hash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { readArchive, writeArchive } from '../src/backup/archive';

const root = mkdtempSync(join(tmpdir(), 'hr-archive-'));
afterAll(() => rmSync(root, { recursive: true }));

const noise = (outputLength) => createHash('shake256', { outputLength }).update('seed').digest();
/** Rows unpack to many times their size and attachments to the same, so the reader meets the end in both states. */
const entries = [
  { name: 'rows/first', contents: Buffer.from('["a","b"],'.repeat(60_000)) },
  { name: 'files/scan', contents: noise(140_000) },
  { name: 'rows/last', contents: Buffer.from('["c","d"],'.repeat(60_000)) },
  { name: 'end', contents: Buffer.alloc(0) },
];

async function archived() {
  const path = join(root, 'whole');
  await writeArchive(
    path,
    (async function* () {
      yield* entries;
    })(),
  );
  return readFileSync(path);
}

const digestOf = ({ name, contents }) => `${name} ${hash('sha256', contents)}`;

async function digestsIn(bytes) {
  const path = join(root, 'copy');
  writeFileSync(path, bytes);
  const found = [];
  for await (const entry of readArchive(path)) found.push(digestOf(entry));
  return found;
}

/** Spread over the whole file, and each of its last bytes, where the checksum and the length are. */
const placesIn = ({ length }) => [...Array(length).keys()].filter((at) => at % 997 === 20 || at >= length - 8);

test('gives back what was written', async () => {
  expect(await digestsIn(await archived())).toEqual(entries.map(digestOf));
});

test('throws for a file that is cut short, wherever the cut is', async () => {
  const bytes = await archived();
  for (const at of placesIn(bytes)) {
    await expect(digestsIn(bytes.subarray(0, at)), `cut at ${at}`).rejects.toThrow('unexpected end of file');
  }
});

test('throws for a changed byte, unless it unpacks to the same', async () => {
  const bytes = await archived();
  for (const at of placesIn(bytes)) {
    const outcome = await digestsIn(bytes.with(at, bytes[at] ^ 0xff)).catch(() => 'thrown');
    expect(outcome, `changed at ${at}`).toBeOneOf(['thrown', entries.map(digestOf)]);
  }
});

test('passes on why a file cannot be read', async () => {
  await expect(readArchive(join(root, 'missing')).next()).rejects.toMatchObject({ code: 'ENOENT' });
  await expect(readArchive(root).next()).rejects.toMatchObject({ code: 'EISDIR' });
});
