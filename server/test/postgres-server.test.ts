import { profileEndpoints, systemEndpoints } from '@hr-approval/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { openDatabase } from '../src/db/open-database';
import { createLogger } from '../src/logger';
import { administer, createTestDatabase, postgresUrl, startTestServer, type TestServer } from './support';
import { startRelay } from './support/relay';

const open = (url) => openDatabase({ url }, { logger: createLogger('error'), publicUrl: 'https://localhost' });
const patiently = { timeout: 20_000 };

function gate() {
  let release;
  return Object.assign(new Promise((resolve) => (release = resolve)), { release });
}

describe.skipIf(!postgresUrl)('on a PostgreSQL server (needs TEST_DATABASE_URL)', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  it('migrates once when several processes start together', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    const databases = await Promise.all([url, url, url].map(open));
    expect(await Promise.all(databases.map((database) => database.organisationIds()))).toEqual([[], [], []]);
    await Promise.all(databases.map((database) => database.close()));
  });

  it.each(['an empty database', "an ordinary owner's database"])('confines a superuser in %s', async (kind) => {
    const { url, name, drop } = await createTestDatabase();
    onTestFinished(drop);
    if (kind !== 'an empty database') await (await open(url)).close();
    const database = await open(Object.assign(new URL(postgresUrl), { pathname: name }).href);
    const who = () => sql`select current_user as role, pg_sleep(0.05)`.execute(database.unscoped);
    const roles = (await Promise.all([who(), who(), who()])).map(({ rows }) => rows[0].role);
    await database.close();
    expect(new Set(roles)).toEqual(new Set([kind === 'an empty database' ? 'hr_approval' : name]));
  });

  it('holds writes behind a restructure, judges them by its result, and lets reads and other tenants by', async () => {
    const [{ people, transact }, other] = [await server.company({ people: { ada: {} } }), await server.company()];
    // Known to the process, so that her writes are sent on without waiting to hear that the organisation is busy.
    await people.ada.call(profileEndpoints.me);
    const [locked, finish] = [gate(), gate()];
    const deactivation = transact(async ({ db }) => {
      await db.updateTable('users').set({ active: false }).where('id', '=', people.ada.id).execute();
      locked.release();
      await finish;
    });
    await locked;
    const input = { body: { locale: 'tr' as const } };
    const arrivals = vi.spyOn(server.database, 'asTokenHolder');
    // More than the pool has connections.
    const writes = Array.from({ length: 30 }, () => people.ada.attempt(profileEndpoints.setLocale, input));
    await expect.poll(() => arrivals.mock.calls.length, patiently).toBe(writes.length);
    expect((await people.ada.attempt(profileEndpoints.me)).status).toBe(200);
    expect((await other.people.admin.attempt(profileEndpoints.setLocale, input)).status).toBe(200);

    finish.release();
    await deactivation;
    expect(new Set((await Promise.all(writes)).map(({ status }) => status))).toEqual(new Set([401]));
  });

  it('runs writes side by side, and repeats the loser of a deadlock', async () => {
    const { people, transact } = await server.company({ people: { ada: {} } });
    const holding = [gate(), gate()];
    const ids = [people.ada.id, people.admin.id];
    let attempts = 0;
    const crossing = (own) =>
      transact(async ({ db }) => {
        attempts++;
        const raise = (id) => sql`update users set version = version + 1 where id = ${id}`.execute(db);
        await raise(ids[own]);
        holding[own].release();
        await holding[1 - own];
        await raise(ids[1 - own]);
      }, 'write');
    await Promise.all([crossing(0), crossing(1)]);
    expect(attempts).toBeGreaterThan(2);
    expect(await transact(({ db }) => db.selectFrom('users').select('version').execute())).toEqual([
      { version: 3 },
      { version: 3 },
    ]);
  });

  it('gives up a connection whose host has vanished without a word, and opens another', async () => {
    const { people } = await server.company();
    const relay = await startRelay(server.databaseUrl);
    const behindRelay = await startTestServer({ settings: { DATABASE_URL: relay.url, DATABASE_POOL_SIZE: '1' } });
    onTestFinished(() => relay.cutSilenced().then(behindRelay.close).then(relay.close));
    const status = async () => (await behindRelay.withToken(people.admin.token).attempt(profileEndpoints.me)).status;

    await behindRelay.call(systemEndpoints.health);
    relay.silence();
    expect([await status(), await status()]).toEqual([503, 200]);
  });

  it('gives up on a host that vanishes in mid-transaction, but waits for a slow statement', async () => {
    const { id, transact } = await server.company();
    const relay = await startRelay(server.databaseUrl);
    const behindRelay = await open(relay.url);
    onTestFinished(() =>
      relay
        .cutSilenced()
        .then(() => behindRelay.close())
        .then(relay.close),
    );

    const slow = transact(({ db }) => sql`select 'done' as state from pg_sleep(12)`.execute(db), 'read');
    const cutOff = behindRelay.inOrganisation({ orgId: id, mode: 'write' }, ({ db }) => {
      relay.silence();
      return sql`select 1`.execute(db);
    });
    await expect(cutOff).rejects.toThrow('does not answer');
    expect((await slow).rows).toEqual([{ state: 'done' }]);
  });

  it('answers 503 while the database is away, then recovers and tells other processes to catch up', async () => {
    const { id, people, transact } = await server.company();
    const otherProcess = await open(server.databaseUrl);
    onTestFinished(() => otherProcess.close());
    const heard = [];
    otherProcess.onAnnouncement((announcement) => heard.push(announcement));
    const name = new URL(server.databaseUrl).pathname.slice(1);
    const statuses = async () => [
      (await people.admin.attempt(profileEndpoints.me)).status,
      (await server.attempt(systemEndpoints.health)).status,
    ];

    const inFlight = transact(async ({ db }) => {
      await administer(
        `alter database ${name} allow_connections false`,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
      );
      await sql`select 1`.execute(db);
    });
    await expect(inFlight).rejects.toThrow('cannot be reached');
    expect(await statuses()).toEqual([503, 503]);
    // Long enough for the listeners to have failed to reconnect too.
    await new Promise((resolve) => setTimeout(resolve, 1500));

    await administer(`alter database ${name} allow_connections true`);
    expect(await statuses()).toEqual([200, 200]);
    await expect.poll(() => heard, patiently).toEqual([null]);
    await transact((scope) => scope.announce({ userIds: [people.admin.id] }));
    await expect.poll(() => heard, patiently).toEqual([null, { orgId: id, forms: [], userIds: [people.admin.id] }]);
  });
});
