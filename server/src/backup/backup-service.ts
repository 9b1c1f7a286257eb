import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { fileKey } from '../storage/file-store';
import { type Entry, writeArchive } from './archive';
import {
  certificateEntries,
  endEntry,
  fileEntryPrefix,
  formatVersion,
  type Manifest,
  manifestEntry,
  type Totals,
} from './format';
import {
  beginBackup,
  selectFileIds,
  selectMigrations,
  selectOrganisationIds,
  selectRows,
  selectTables,
} from './queries';

export type Stores = Pick<Services, 'database' | 'files' | 'settings'>;

export interface BackupResult extends Totals {
  /** The keys of attachments whose file is not in the store. */
  missingFiles: string[];
}

function jsonEntry(name: string, value: object): Entry {
  return { name, contents: Buffer.from(JSON.stringify(value)) };
}

/** Writes everything as it was at one moment, while servers carry on. */
export async function backUp({ database, files, settings }: Stores, path: string): Promise<BackupResult> {
  if (existsSync(path)) throw new OperatorError(`${path} exists already. Name a new file.`);

  return database.acrossOrganisations('read', async (db) => {
    await beginBackup(db);
    const migrations = await selectMigrations(db);
    const orgIds = migrations.length > 0 ? await selectOrganisationIds(db) : [];
    if (orgIds.length === 0) {
      throw new OperatorError('This database holds no organisation. Check DATA_DIR and DATABASE_URL.');
    }
    const result: BackupResult = { organisations: orgIds.length, rows: 0, files: 0, missingFiles: [] };

    async function* rowEntries(): AsyncGenerator<Entry> {
      for (const table of await selectTables(db)) {
        let pageNumber = 0;
        for (const orgId of table.hasTenant ? orgIds : [null]) {
          for await (const page of selectRows(db, table, orgId)) {
            result.rows += page.rows.length;
            yield jsonEntry(`rows/${table.name}/${++pageNumber}.json`, page);
          }
        }
      }
    }

    async function* fileEntries(orgId: string): AsyncGenerator<Entry> {
      for await (const fileId of selectFileIds(db, orgId)) {
        const key = fileKey(orgId, fileId);
        const contents = await files.get(key);
        if (contents) {
          result.files++;
          yield { name: fileEntryPrefix + key, contents: await buffer(contents) };
        } else {
          result.missingFiles.push(key);
        }
      }
    }

    async function* entries(): AsyncGenerator<Entry> {
      yield jsonEntry(manifestEntry, { product: 'hr-approval', format: formatVersion, migrations } satisfies Manifest);
      yield* rowEntries();
      for (const orgId of orgIds) yield* fileEntries(orgId);
      for (const name of certificateEntries) {
        const source = join(settings.DATA_DIR, name);
        if (existsSync(source)) yield { name, contents: await readFile(source) };
      }
      yield { name: endEntry, contents: Buffer.alloc(0) };
    }

    await writeArchive(path, entries());
    return result;
  });
}
