import pg from 'pg';

import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { columnTypes } from './column-types';
import { Database, type DatabaseOptions } from './database';
import { keepTidy } from './embedded-upkeep';
import { DatabaseUnavailable, sqlState } from './errors';
import { migrate } from './migrate';
import { PipelinedClient } from './pipelined-client';
import { connectTimeoutMs, RemoteClient } from './remote-client';

/** A PostgreSQL server, the embedded database in a folder, or the embedded database in memory. */
export type DatabaseLocation = { url: string; poolSize?: number } | { dataDir: string } | 'memory';

export function databaseLocation(settings: Settings): DatabaseLocation {
  const { DATABASE_URL: url, DATA_DIR: dataDir, WORKERS } = settings;
  // About 40 for each machine at most, so that two of them fit in PostgreSQL's default of 100 connections. Once every
  // core has a worker, more than five each only take turns on those cores.
  const usualSize = WORKERS === 1 ? 10 : Math.max(2, Math.min(5, Math.floor(40 / WORKERS)));
  const poolSize = settings.DATABASE_POOL_SIZE ?? usualSize;
  return url ? { url, poolSize } : { dataDir };
}

// Compiling costs more than any of these short queries saves.
const sessionSettings = `set jit = off; set timezone = 'UTC'; set datestyle = 'ISO'`;
const permissionDenied = '42501';
const queueTimeoutMs = 30_000;

/** Connects and migrates. Both kinds of database are driven through `pg`, so values and errors look the same. */
export async function openDatabase(location: DatabaseLocation, options: DatabaseOptions): Promise<Database> {
  if (location !== 'memory' && 'url' in location) {
    const config = {
      connectionString: location.url,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      application_name: 'hr-approval',
    };
    const poolConfig = { ...config, Client: RemoteClient, max: location.poolSize, idleTimeoutMillis: 300_000 };
    const database = new Database(await migratedPool(poolConfig, options), options);
    try {
      await database.announcements.shareThrough({ ...config, connectionTimeoutMillis: connectTimeoutMs });
    } catch (error) {
      await database.close();
      throw new DatabaseUnavailable(error);
    }
    return database;
  }

  const { startInMemory, startOnDisk } = await import('./embedded');
  const embedded = await (location === 'memory' ? startInMemory() : startOnDisk(location.dataDir));
  try {
    const pool = await migratedPool({ ...embedded.poolConfig, Client: PipelinedClient }, options);
    const stopTidying = keepTidy(pool, options.logger);
    return new Database(pool, options, () => {
      stopTidying();
      return embedded.close();
    });
  } catch (error) {
    await embedded.close();
    throw error;
  }
}

async function migratedPool(config: pg.PoolConfig, { onlyMigrations }: DatabaseOptions): Promise<pg.Pool> {
  let role: string | null = null;
  const pool = new pg.Pool({
    ...config,
    types: columnTypes,
    connectionTimeoutMillis: queueTimeoutMs,
    async onConnect(client) {
      await client.query(`${sessionSettings}; ${role ? `set role ${pg.escapeIdentifier(role)}` : ''}`);
      if (client instanceof RemoteClient) await client.watchForSilence();
    },
  });
  // The pool drops an idle connection that breaks, and the next query reports the outage.
  pool.on('error', () => undefined);

  try {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailable(error);
    });
    role = await migrate(client, onlyMigrations).finally(() => client.release());
    return pool;
  } catch (error) {
    await pool.end();
    if (sqlState(error) !== permissionDenied) throw error;
    throw new OperatorError(`The user in DATABASE_URL must own the database: ${(error as Error).message}.`);
  }
}
