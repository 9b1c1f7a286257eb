import type pg from 'pg';
import type { Logger } from 'pino';

import { sendAlone } from './connection';
import { transact } from './transaction';

const intervalMs = 15_000;
const walBytesPerCheckpoint = 16 * 1024 * 1024;

/**
 * What a PostgreSQL server's background processes would do. Without it the embedded database plans with no statistics,
 * never reclaims dead rows, and lets its log grow until a restart after a crash takes minutes.
 */
async function tidy(pool: pg.Pool): Promise<void> {
  const send = sendAlone(pool);
  // Autovacuum's own thresholds.
  const changed = await send<{ name: string }>(`
    select s.relid::regclass::text as name from pg_stat_user_tables s join pg_class c on c.oid = s.relid
    where s.n_mod_since_analyze > 50 + 0.1 * c.reltuples`);
  for (const { name } of changed.rows) {
    await send(`vacuum (analyze) ${name}`);
    // A query blocks the event loop, so requests get a turn between tables.
    await new Promise(setImmediate);
  }

  const wal = await send<{ bytes: number }>(
    'select pg_current_wal_lsn() - redo_lsn as bytes from pg_control_checkpoint()',
  );
  if (wal.rows[0]!.bytes <= walBytesPerCheckpoint) return;
  await transact(pool, 'write', (tx) => Promise.all([tx.send('set local role none'), tx.send('checkpoint')]));
}

/** Returns the function that stops it. */
export function keepTidy(pool: pg.Pool, logger: Logger): () => void {
  const timer = setInterval(() => {
    tidy(pool).catch((error: unknown) => pool.ending || logger.error({ err: error }, 'Database upkeep failed'));
  }, intervalMs).unref();
  return () => clearInterval(timer);
}
