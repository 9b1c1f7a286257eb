import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { FolderInUse, lockFolder } from '../src/db/folder-lock';
import { openDatabase } from '../src/db/open-database';
import { createLogger } from '../src/logger';
import { postgresUrl } from './support';

const root = fs.mkdtempSync(join(tmpdir(), 'hr-embedded-'));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));
afterEach(() => void vi.useRealTimers());

const open = () =>
  openDatabase({ dataDir: join(root, 'data') }, { logger: createLogger('error'), publicUrl: 'https://localhost' });

describe.skipIf(postgresUrl)('the embedded database', () => {
  it('syncs to disk at every commit, and has the rows after a restart', async () => {
    const database = await open();
    const fsync = vi.spyOn(fs, 'fsyncSync');
    const syncsPerCommit = [];
    for (let index = 0; index < 200; index++) {
      fsync.mockClear();
      await database.acrossOrganisations('write', (db) =>
        sql`insert into throttles values (${index}, 1, now())`.execute(db),
      );
      syncsPerCommit.push(fsync.mock.calls.length);
    }
    fsync.mockRestore();
    await database.close();
    expect(syncsPerCommit).not.toContain(0);

    const reopened = await open();
    expect(await reopened.unscoped.selectFrom('throttles').select('key').execute()).toHaveLength(200);
    await reopened.close();
  });

  it('analyses and checkpoints by itself, and stays confined afterwards', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const database = await open();
    const state = async () => {
      const { rows } = await sql`
        select current_user as role, reltuples > 100000 as analysed,
          pg_current_wal_lsn() - redo_lsn < 1000000 as checkpointed
        from pg_class, pg_control_checkpoint() where relname = 'throttles'`.execute(database.unscoped);
      return rows[0];
    };
    await sql`insert into throttles select md5(n::text), 1, now() from generate_series(1, 120000) n`.execute(
      database.unscoped,
    );
    await sql`select pg_stat_force_next_flush()`.execute(database.unscoped);
    expect(await state()).toMatchObject({ analysed: false, checkpointed: false });

    vi.advanceTimersToNextTimer();
    await expect.poll(state, { timeout: 30_000 }).toEqual({ role: 'hr_approval', analysed: true, checkpointed: true });
    await database.close();
  });

  it('gives a folder to one of several claimants, however long its path, until it is let go', async () => {
    const folder = join(root, 'a-long-name-'.repeat(15));
    fs.mkdirSync(folder);
    const claims = await Promise.allSettled([1, 2, 3, 4].map(() => lockFolder(folder)));
    const held = claims.filter((claim) => claim.status === 'fulfilled');
    expect(held).toHaveLength(1);
    await expect(lockFolder(folder)).rejects.toBeInstanceOf(FolderInUse);

    await held[0].value();
    await (
      await lockFolder(folder)
    )();
    expect(fs.readdirSync(folder)).toEqual([]);
  });
});
