import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import lockfile from 'proper-lockfile';

import { OperatorError } from '../operator-error';

const socketName = 'in-use.sock';

export class FolderInUse extends OperatorError {}

/**
 * Claims a folder for this process, and returns the function that gives it up. The claim is a listening socket:
 * the system drops it the moment that the process dies, and keeps it however long a query blocks the event loop.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const target = await realpath(folder);
  // Two processes that start together must not both replace a dead one's socket.
  const endTurn = await lockfile.lock(target, {
    lockfilePath: join(target, 'starting.lock'),
    stale: 5000,
    retries: { retries: 80, factor: 1, minTimeout: 100 },
  });
  try {
    return await withSocketAddress(target, async (address) => {
      if (await answers(address)) throw new FolderInUse(`Another hr-approval process is using ${folder}.`);
      await rm(join(target, socketName), { force: true });
      const server = createServer((socket) => socket.destroy()).unref();
      await once(server.listen({ path: address, exclusive: true }), 'listening');
      return async () => {
        await rm(join(target, socketName), { force: true });
        server.close();
      };
    });
  } finally {
    await endTurn();
  }
}

async function withSocketAddress<T>(folder: string, use: (address: string) => Promise<T>): Promise<T> {
  if (process.platform === 'win32') return use(`\\\\.\\pipe\\${createHash('sha256').update(folder).digest('hex')}`);
  // A socket's path is limited to about 100 bytes, so the folder is reached through a short link.
  const scratch = await mkdtemp(join(tmpdir(), 'hr-'));
  try {
    await symlink(folder, join(scratch, 'd'));
    return await use(join(scratch, 'd', socketName));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

async function answers(address: string): Promise<boolean> {
  const socket = connect(address);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return !['ENOENT', 'ECONNREFUSED'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    socket.destroy();
  }
}
