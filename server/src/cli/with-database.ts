import type { Database, DatabaseOptions } from '../db/database';
import { FolderInUse } from '../db/folder-lock';
import { databaseLocation, openDatabase } from '../db/open-database';
import { createLogger } from '../logger';
import { OperatorError } from '../operator-error';
import { publicUrlOf, readSettings, type Settings } from '../settings';

/** Opens the database that `serve` would use, for one command. */
export async function withDatabase<T>(
  work: (database: Database, settings: Settings) => Promise<T>,
  given: Pick<DatabaseOptions, 'onlyMigrations'> = {},
): Promise<T> {
  const settings = readSettings(process.env);
  const options = { logger: createLogger('warn', process.stderr), publicUrl: publicUrlOf(settings), ...given };
  const database = await openDatabase(databaseLocation(settings), options).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
    throw new OperatorError(
      `${error.message} The embedded database allows one at a time: stop the server, run this again, then start it.`,
    );
  });
  try {
    return await work(database, settings);
  } finally {
    await database.close();
  }
}
