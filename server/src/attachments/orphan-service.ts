import { basename } from 'node:path/posix';

import type { Services } from '../services';
import { fileKey } from '../storage/file-store';
import { unattachedAmong } from './queries';

/** A file is stored before its row is committed, so a young one may be an upload in progress. */
const graceMs = 24 * 60 * 60 * 1000;
const batchSize = 1000;

/** Removes files that a crash left without an attachment. Safe on several servers at once. Returns how many. */
export async function removeOrphanedFiles(
  { database, files }: Pick<Services, 'database' | 'files'>,
  now: Date,
): Promise<number> {
  const olderThan = new Date(now.getTime() - graceMs);
  let removed = await files.removeUnfinished(olderThan);
  for (const orgId of await database.organisationIds()) {
    const batch: string[] = [];
    const sweep = async (): Promise<void> => {
      const fileIds = batch.splice(0);
      const orphans = await database.inOrganisation({ orgId, mode: 'read' }, (scope) =>
        unattachedAmong(scope, fileIds),
      );
      for (const fileId of orphans) await files.delete(fileKey(orgId, fileId));
      removed += orphans.length;
    };
    for await (const { key, modifiedAt } of files.list(orgId)) {
      if (modifiedAt < olderThan && batch.push(basename(key)) === batchSize) await sweep();
    }
    if (batch.length > 0) await sweep();
  }
  return removed;
}
