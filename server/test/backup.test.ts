import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { attachmentEndpoints, formEndpoints } from '@hr-approval/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { readArchive, writeArchive, type Entry } from '../src/backup/archive';
import { backUp, type Stores } from '../src/backup/backup-service';
import { checkBackup, restore } from '../src/backup/restore-service';
import { migrations } from '../src/db/migrations';
import { openDatabase } from '../src/db/open-database';
import { seedDemo } from '../src/demo/seed';
import { createLogger } from '../src/logger';
import { readSettings } from '../src/settings';
import { openFileStore } from '../src/storage/file-store';
import {
  approveBy,
  askLeave,
  createTestDatabase,
  leaveBody,
  postgresUrl,
  readForm,
  startTestServer,
  type TestServer,
} from './support';
import { samplePdf, tryUpload } from './support/files';

const root = mkdtempSync(join(tmpdir(), 'hr-backup-'));
const newPath = () => join(root, randomBytes(6).toString('hex'));
const backupFile = newPath();
let server: TestServer;

async function companyWithHistory() {
  const company = await server.company({
    people: {
      ayla: { name: 'Ayla "Işık"\\ \u2028{}', manager: 'mert', entitled: 14.5 },
      mert: {},
      hale: { roles: ['hr'] },
    },
  });
  const { ayla, mert, hale } = company.people;
  await approveBy(await askLeave(company, ayla, '2027-03-08', '2027-03-09', { reason: 'NULL,\n\t🙂' }), mert, hale);
  const draft = await ayla.call(formEndpoints.create, {
    body: leaveBody(company, '2027-04-05', '2027-04-05', {}, false),
  });
  const { result } = await tryUpload(ayla, draft, Buffer.concat([samplePdf(), randomBytes(700_000)]));
  return { ...company, draft, attachment: result! };
}

/** An empty database and folder, opened as the restore command opens them. */
async function emptyTarget(onlyMigrations?: string[]): Promise<Stores> {
  const created = postgresUrl ? await createTestDatabase() : undefined;
  const settings = readSettings({ DATA_DIR: newPath(), DATABASE_URL: created?.url });
  const options = { logger: createLogger('silent'), publicUrl: '', onlyMigrations };
  const database = await openDatabase(created ? { url: created.url } : 'memory', options);
  onTestFinished(async () => {
    await database.close();
    await created?.drop();
  });
  return { database, settings, files: await openFileStore(settings) };
}

const restoreInto = async (target: Stores, path = backupFile) => restore(target, path, await checkBackup(path));

/** Every row and file, read without the backup's own code. */
async function contentsOf({ database, files }: Stores) {
  const contents: Record<string, unknown> = {};
  for (const orgId of await database.organisationIds()) {
    await database.inOrganisation({ orgId, mode: 'read' }, async ({ db }) => {
      const tables = await sql<{
        name: string;
      }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
      for (const { name } of tables.rows) {
        contents[`${orgId} ${name}`] = (await sql`select t::text from ${sql.id(name)} t order by 1`.execute(db)).rows;
      }
    });
  }
  for await (const { key } of files.list()) {
    contents[key] = Buffer.concat(await (await files.get(key))!.toArray()).toString('base64');
  }
  return contents;
}

async function rewritten(change: (entry: Entry) => Entry | undefined) {
  const path = newPath();
  async function* entries() {
    for await (const entry of readArchive(backupFile)) yield* [change(entry) ?? []].flat();
  }
  await writeArchive(path, entries());
  return path;
}

function withManifest(changes: object) {
  return rewritten(({ name, contents }) => ({
    name,
    contents:
      name === 'manifest.json'
        ? Buffer.from(JSON.stringify({ ...JSON.parse(String(contents)), ...changes }))
        : contents,
  }));
}

let original: Record<string, unknown>;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
  await companyWithHistory();
  const large = await companyWithHistory();
  // More than a page of people, each of whom reports to someone who comes later.
  await large.transact(({ db, org }) =>
    sql`
      insert into users (org_id, id, display_name, name_key, sort_key, login, login_key, manager_id)
      select ${org.id}, md5(n::text)::uuid, n, n, n, n, n, case when n < 4500 then md5((n + 1)::text)::uuid end
      from generate_series(1, 4500) n`.execute(db),
  );
  await sql`insert into server_keys values ('json null', 'null')`.execute(server.database.unscoped);
  original = await contentsOf(server.services);
  await backUp(server.services, backupFile);
});
afterAll(async () => {
  await server.close();
  rmSync(root, { recursive: true, force: true });
});

describe('restoring', () => {
  test('moves the demo from the embedded database to the one under test, with everything equal', async () => {
    const settings = readSettings({ DATA_DIR: newPath() });
    const database = await openDatabase(
      { dataDir: settings.DATA_DIR },
      { logger: createLogger('silent'), publicUrl: '' },
    );
    onTestFinished(() => database.close());
    const demo = { database, settings, files: await openFileStore(settings) };
    await seedDemo(demo);
    const [path, target] = [newPath(), await emptyTarget()];
    await backUp(demo, path);
    await restoreInto(target, path);
    expect(await contentsOf(target)).toEqual(await contentsOf(demo));
  });

  test('gives back every row, file and key, also where a server has left keys of its own', async () => {
    const target = await emptyTarget();
    await sql`insert into server_keys values ('json null', '1')`.execute(target.database.unscoped);
    expect(await restoreInto(target)).toMatchObject({ organisations: 2, files: 2 });
    expect(await contentsOf(target)).toEqual(original);
    const privateKey = ({ settings }: Stores) => readFileSync(join(settings.DATA_DIR, 'tls/private.pem'), 'utf8');
    expect(privateKey(target)).toBe(privateKey(server.services));

    await expect(restoreInto(target)).rejects.toThrow('holds data already');
    expect(await contentsOf(target)).toEqual(original);
  });

  test('refuses a file that is damaged, cut short, foreign or newer', async () => {
    const bytes = readFileSync(backupFile);
    const flipped = (at: number) => Buffer.from(bytes).fill(bytes.at(at)! ^ 1, at, at + 1);
    const ends = [bytes.subarray(0, bytes.length >> 1), bytes.subarray(0, -4), Buffer.alloc(0), Buffer.from('id,name')];
    for (const damaged of [flipped(0), flipped(bytes.length >> 1), flipped(bytes.length - 6), ...ends]) {
      const path = newPath();
      writeFileSync(path, damaged);
      await expect(checkBackup(path)).rejects.toThrow('is damaged, cut short, or not a backup');
    }
    await expect(checkBackup(await rewritten((entry) => (entry.name === 'end' ? undefined : entry)))).rejects.toThrow(
      'is damaged',
    );
    await expect(checkBackup(await withManifest({ format: 2 }))).rejects.toThrow('newer version');
    await expect(checkBackup(await withManifest({ migrations: ['999-next'] }))).rejects.toThrow('newer version');
    await expect(checkBackup(newPath())).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('leaves nothing behind when it fails part of the way', async () => {
    const target = await emptyTarget();
    const put = target.files.put.bind(target.files);
    vi.spyOn(target.files, 'put').mockImplementationOnce(put).mockRejectedValueOnce(new Error('The disk is full'));
    await expect(restoreInto(target)).rejects.toThrow('The disk is full');
    expect(await contentsOf(target)).toEqual({});
    expect(await target.database.unscoped.selectFrom('server_keys').selectAll().execute()).toEqual([]);
  });

  test('a later release loads the tables as they were, for its own migrations to follow', async () => {
    migrations['999-next'] = 'alter table users rename display_name to full_name';
    onTestFinished(() => void delete migrations['999-next']);
    await expect(restoreInto(await emptyTarget())).rejects.toThrow('from an older version');
    const target = await emptyTarget((await checkBackup(backupFile)).migrations);
    await restoreInto(target);
    expect(await contentsOf(target)).toEqual(original);
  });
});

describe('backing up', () => {
  test.skipIf(process.platform === 'win32')('writes an ordinary archive that only its owner can read', () => {
    expect(statSync(backupFile).mode & 0o777).toBe(0o600);
    expect(execFileSync('tar', ['-tzf', backupFile], { encoding: 'utf8' })).toMatch(
      /^manifest.json\n.*files\/.*\nend\n$/s,
    );
  });

  test('never replaces a file, and refuses an empty database', async () => {
    await expect(backUp(server.services, backupFile)).rejects.toThrow('exists already');
    await expect(backUp(await emptyTarget([]), newPath())).rejects.toThrow('holds no organisation');
  });

  test('leaves no file when it fails', async () => {
    const before = readdirSync(root);
    vi.spyOn(server.services.files, 'get').mockRejectedValueOnce(new Error('The store is away'));
    await expect(backUp(server.services, newPath())).rejects.toThrow('The store is away');
    expect(readdirSync(root)).toEqual(before);
  });

  test('names the attachments that the store has lost', async () => {
    const { missingFiles, files } = await backUp(
      { ...server.services, files: (await emptyTarget([])).files },
      newPath(),
    );
    expect([missingFiles.length, files]).toEqual([2, 0]);
  });

  test('the schema has no sequence, whose position a backup would miss', async () => {
    expect((await sql`select sequencename from pg_sequences`.execute(server.database.unscoped)).rows).toEqual([]);
  });

  test.runIf(postgresUrl)('shows one moment, though a file is deleted meanwhile', async () => {
    const { people, draft, attachment } = await companyWithHistory();
    const before = await contentsOf(server.services);
    const { files } = server.services;
    const get = files.get.bind(files);
    const deletion = vi.spyOn(files, 'delete');
    vi.spyOn(files, 'get').mockImplementationOnce(async (key) => {
      await people.ayla.call(attachmentEndpoints.remove, { params: { id: attachment.id } });
      await expect.poll(() => deletion.mock.settledResults).toMatchObject([{ type: 'fulfilled' }]);
      return get(key);
    });
    const path = newPath();
    expect(await backUp(server.services, path)).toMatchObject({ files: 3, missingFiles: [] });
    expect((await readForm(people.ayla, draft)).attachments).toEqual([]);

    const target = await emptyTarget();
    await restoreInto(target, path);
    expect(await contentsOf(target)).toEqual(before);
  });
});
