import { Command } from 'commander';

import type { Totals } from '../backup/format';
import { OperatorError } from '../operator-error';
import { openFileStore } from '../storage/file-store';
import { withDatabase } from './with-database';

function summary({ organisations, rows, files }: Totals): string {
  return `organisations: ${organisations}, rows: ${rows}, attachments: ${files}`;
}

export const backupCommand = new Command('backup')
  .description('write the database, attachments and keys to one new file')
  .argument('<file>', 'such as hr.tar.gz')
  .action(async (file: string) => {
    const { backUp } = await import('../backup/backup-service');
    // A backup is what one takes before an upgrade, so it migrates nothing.
    const { missingFiles, ...totals } = await withDatabase(
      async (database, settings) => backUp({ database, settings, files: await openFileStore(settings) }, file),
      { onlyMigrations: [] },
    );
    console.log(`Wrote ${file} (${summary(totals)}).`);
    if (missingFiles.length > 0) {
      throw new OperatorError(
        `It lacks ${missingFiles.length} of the attachments, such as ${missingFiles[0]}, because they are not in the file store. Check DATA_DIR and S3_BUCKET.`,
      );
    }
  });

export const restoreCommand = new Command('restore')
  .description('load a backup into an empty database, embedded or PostgreSQL')
  .argument('<file>', 'made by backup')
  .action(async (file: string) => {
    const { checkBackup, restore } = await import('../backup/restore-service');
    const manifest = await checkBackup(file);
    const totals = await withDatabase(
      async (database, settings) =>
        restore({ database, settings, files: await openFileStore(settings) }, file, manifest),
      { onlyMigrations: manifest.migrations },
    );
    console.log(`Restored ${file} (${summary(totals)}).`);
  });
