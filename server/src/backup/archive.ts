import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { Header } from 'tar/header';
import { Parser } from 'tar/parse';

export interface Entry {
  name: string;
  contents: Buffer;
}

const blockSize = 512;

async function* tarBlocks(entries: AsyncIterable<Entry>): AsyncGenerator<Buffer> {
  for await (const { name, contents } of entries) {
    const block = Buffer.alloc(blockSize);
    const header = new Header({ path: name, size: contents.length, type: 'File', mode: 0o600, mtime: new Date() });
    if (header.encode(block)) throw new Error(`The name ${name} does not fit in a tar header.`);
    yield* [block, contents, Buffer.alloc(-contents.length & (blockSize - 1))];
  }
  yield Buffer.alloc(2 * blockSize);
}

/** Writes a .tar.gz that only its owner can read. It appears whole or not at all. */
export async function writeArchive(path: string, entries: AsyncIterable<Entry>): Promise<void> {
  const unfinished = `${path}.${process.pid}.unfinished`;
  try {
    const output = createWriteStream(unfinished, { flags: 'wx', mode: 0o600, flush: true });
    await pipeline(tarBlocks(entries), createGzip({ level: 1 }), output);
    await rename(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
}

/** Holds one entry in memory at a time. A changed or missing byte makes it throw, at the latest when it ends. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const finished: Entry[] = [];
  let fault: unknown;
  const parser = new Parser({
    strict: true,
    onReadEntry(entry) {
      const chunks: Buffer[] = [];
      entry.on('end', () => finished.push({ name: entry.path, contents: Buffer.concat(chunks) }));
      entry.on('data', (chunk) => chunks.push(chunk));
    },
  });
  parser.on('error', (error) => (fault ??= error));

  // The loop reads the gunzip itself, which gets the file's errors too. `compose` loses those after the last byte.
  const unzipped = createGunzip({ chunkSize: 1 << 18 });
  pipeline(createReadStream(path), unzipped).catch(() => undefined);
  for await (const chunk of unzipped) {
    parser.write(chunk);
    if (fault) throw fault;
    yield* finished.splice(0);
  }
}
