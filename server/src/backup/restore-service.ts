import { join } from 'node:path';
import { Readable } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';

import type { Kysely } from 'kysely';

import { migrations } from '../db/migrations';
import type { Tables } from '../db/tables';
import { writeWhole } from '../http/certificate';
import { OperatorError } from '../operator-error';
import { type Entry, readArchive } from './archive';
import type { Stores } from './backup-service';
import {
  certificateEntries,
  endEntry,
  fileEntryPrefix,
  formatVersion,
  type Manifest,
  manifestEntry,
  manifestSchema,
  type RowPage,
  type Totals,
} from './format';
import {
  analyse,
  beginRestore,
  deleteRows,
  insertRows,
  selectMigrations,
  selectOrganisationIds,
  selectTables,
  type Table,
} from './queries';

/** Reads the whole file once, so that damage is found before anything is written. */
export async function checkBackup(path: string): Promise<Manifest> {
  let manifest: Manifest | undefined;
  let last: string | undefined;
  try {
    for await (const { name, contents } of readArchive(path)) {
      if (name === manifestEntry) manifest = manifestSchema.parse(JSON.parse(contents.toString()));
      last = name;
    }
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) throw error;
    last = undefined;
  }
  if (manifest && (manifest.format > formatVersion || manifest.migrations.some((name) => !(name in migrations)))) {
    throw new OperatorError(`${path} was written by a newer version. Upgrade, then restore it.`);
  }
  if (!manifest || last !== endEntry) {
    throw new OperatorError(`${path} is damaged, cut short, or not a backup. Nothing was restored.`);
  }
  return manifest;
}

async function claimEmptyTables(db: Kysely<Tables>, manifest: Manifest): Promise<Table[]> {
  await beginRestore(db);
  if ((await selectOrganisationIds(db)).length > 0) {
    throw new OperatorError('This database holds data already. Restore into a new DATA_DIR or an empty database.');
  }
  if ((await selectMigrations(db)).some((name) => !manifest.migrations.includes(name))) {
    throw new OperatorError('The backup is from an older version, so it needs a database that no server has opened.');
  }
  const tables = await selectTables(db);
  // A server that was started here once has left its keys.
  for (const table of tables.toReversed()) if (!table.hasTenant) await deleteRows(db, table);
  return tables;
}

async function loadPage(db: Kysely<Tables>, tables: Table[], { contents }: Entry): Promise<number> {
  const page = JSON.parse(contents.toString()) as RowPage;
  const table = tables.find(({ name }) => name === page.table);
  if (!table || !isDeepStrictEqual(new Set(page.columns), new Set(table.columns.map(({ name }) => name)))) {
    throw new OperatorError(`The backup's table ${page.table} differs from this database's. Nothing was restored.`);
  }
  await insertRows(db, table, page);
  return page.rows.length;
}

/** All or nothing. The database must have been opened with only the manifest's migrations. */
export async function restore(
  { database, files, settings }: Stores,
  path: string,
  manifest: Manifest,
): Promise<Totals> {
  // A file that is there already may belong to the server that the backup came from, so it is never removed.
  const addedKeys: string[] = [];
  const certificates: Entry[] = [];

  const totals = await database.acrossOrganisations('write', async (db) => {
    const tables = await claimEmptyTables(db, manifest);
    const count = { rows: 0, files: 0 };
    try {
      for await (const entry of readArchive(path)) {
        if (entry.name.startsWith('rows/')) count.rows += await loadPage(db, tables, entry);
        if (certificateEntries.includes(entry.name)) certificates.push(entry);
        if (!entry.name.startsWith(fileEntryPrefix)) continue;
        const key = entry.name.slice(fileEntryPrefix.length);
        if (!(await files.has(key))) addedKeys.push(key);
        await files.put(key, Readable.from(entry.contents));
        count.files++;
      }
      await analyse(db, tables);
    } catch (error) {
      for (const key of addedKeys) await files.delete(key).catch(() => undefined);
      throw error;
    }
    return { organisations: (await selectOrganisationIds(db)).length, ...count };
  });

  for (const { name, contents } of certificates) await writeWhole(join(settings.DATA_DIR, name), contents.toString());
  return totals;
}
