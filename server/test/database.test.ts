import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';

import { violatedConstraint } from '../src/db/errors';
import { decodeCursor, encodeCursor, toPage } from '../src/db/paging';
import { startTestServer, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const rows = async (query, db = server.database.unscoped) => (await query.execute(db)).rows;
const addHoliday = ({ db, org }, name, orgId = org.id) =>
  db.insertInto('holidays').values({ org_id: orgId, id: uuid(), date: '2027-05-01', name }).execute();
const holidayNames = (company) =>
  company.transact(async ({ db }) =>
    (await rows(sql`select name from holidays order by name`, db)).map(({ name }) => name),
  );

describe('row-level security', () => {
  it('is forced on every table but those that are read before the organisation is known', async () => {
    const unguarded = await rows(sql`
      select relname from pg_class c where relkind in ('r', 'p') and relnamespace = 'public'::regnamespace and not (
        relrowsecurity and relforcerowsecurity
        and array(select pg_get_expr(polqual, polrelid) || (polwithcheck is null) from pg_policy where polrelid = c.oid)
          = array['(org_id = ( SELECT current_org() AS current_org))true']
      ) order by 1`);
    expect(unguarded.map(({ relname }) => relname)).toEqual([
      'migrations',
      'oidc_records',
      'organisations',
      'server_keys',
      'throttles',
    ]);
  });

  it('cannot be bypassed by the role that the server works as', async () => {
    const role = await rows(sql`select rolsuper, rolbypassrls from pg_roles where rolname = current_user`);
    expect(role).toEqual([{ rolsuper: false, rolbypassrls: false }]);
  });

  it("hides another organisation's rows, refuses to write them, and shows none outside a transaction", async () => {
    const [ours, theirs] = [await server.company(), await server.company({ holidays: ['2027-01-01'] })];
    expect([await holidayNames(ours), await holidayNames(theirs)]).toEqual([[], ['Holiday']]);
    await expect(ours.transact((scope) => addHoliday(scope, 'Planted', theirs.id))).rejects.toThrow(
      'row-level security',
    );
    expect(await rows(sql`select from users`)).toEqual([]);
  });
});

describe('a transaction', () => {
  it('returns dates, instants, counts and arrays the same way on both databases', async () => {
    const query = sql`
      select date '2027-03-28' as day, timestamptz '2027-03-28 03:30:00.25+03' as at, 9000000000::int8 as big,
        array[date '2027-03-28'] as days, ${['a', 'b,"c']}::text[] as words`;
    expect(await rows(query)).toEqual([
      { day: '2027-03-28', at: '2027-03-28T00:30:00.250Z', big: 9e9, days: ['2027-03-28'], words: ['a', 'b,"c'] },
    ]);
  });

  it("knows today in the organisation's time zone, and whom the caller covers for today", async () => {
    const {
      id: orgId,
      people,
      transact,
    } = await server.company({
      timezone: 'Pacific/Auckland',
      people: { cover: {}, away: {}, back: {}, left: { active: false } },
    });
    const lastDays = { away: '2027-07-02', back: '2027-07-01', left: '2027-07-02' };
    const delegations = Object.entries(lastDays).map(([key, end_date]) => ({
      ...{ org_id: orgId, id: uuid(), user_id: people[key].id, delegate_id: people.cover.id },
      ...{ start_date: '2027-07-01', end_date },
    }));
    await transact(({ db }) => db.insertInto('delegations').values(delegations).execute());
    const entry = { orgId, userId: people.cover.id, mode: 'read' as const, now: new Date('2027-07-01T12:00:00Z') };
    expect(await server.database.asPerson(entry, ({ today, caller }) => [today, caller.coveringFor])).toEqual([
      '2027-07-02',
      [people.away.id],
    ]);
  });

  it('names a broken constraint, and goes on from a savepoint', async () => {
    const company = await server.company();
    const broken = await company.transact(async (scope) => {
      await addHoliday(scope, 'First');
      await sql`savepoint attempt`.execute(scope.db);
      const name = await addHoliday(scope, 'First').catch(violatedConstraint);
      await sql`rollback to savepoint attempt`.execute(scope.db);
      await addHoliday(scope, 'Second');
      return name;
    });
    expect([broken, await holidayNames(company)]).toEqual(['holidays_once', ['First', 'Second']]);
  });

  it('does not report success after a failure that its work swallowed', async () => {
    const company = await server.company();
    const work = (scope) => addHoliday(scope, 'Twice').then(() => addHoliday(scope, 'Twice').catch(() => 'ignored'));
    await expect(company.transact(work)).rejects.toThrow('rolled back');
  });

  it('fails whole when the statement sent with the commit does, and leaves the connection usable', async () => {
    const company = await server.company();
    const work = async (scope) => {
      await addHoliday(scope, 'Undone');
      scope.finishWith(sql`select 1 / ${0}`, () => {
        throw new Error('Explained');
      });
    };
    for (let attempt = 0; attempt < 3; attempt++) {
      await expect(company.transact(work)).rejects.toThrow('Explained');
      expect(await holidayNames(company)).toEqual([]);
    }
  });

  it('answers the statements before a failure in the same round trip, and prepares those after it later', async () => {
    const company = await server.company();
    const divide = (divisors) =>
      company.transact(({ db }) =>
        Promise.allSettled(divisors.map((by, nth) => rows(sql`select 6 / ${by} as ${sql.ref(`nth${nth}`)}`, db))).then(
          (outcomes) => Promise.reject(outcomes.map(({ value, reason }) => value?.[0] ?? reason.message)),
        ),
      );
    const skipped = expect.stringContaining('transaction is aborted');
    await expect(divide([1, 0, 3])).rejects.toEqual([{ nth0: 6 }, 'division by zero', skipped]);
    await expect(divide([1, 2, 3])).rejects.toEqual([{ nth0: 6 }, { nth1: 3 }, { nth2: 2 }]);
  });

  it('gives reads and writes that queue for one connection each their own organisation and outcome', async () => {
    const companies = [await server.company(), await server.company()];
    for (const company of companies) await company.transact((scope) => addHoliday(scope, company.id));
    const turns = Array.from({ length: 60 }, (_, turn) => ({ company: companies[turn % 2], fails: turn % 3 === 1 }));
    const seen = await Promise.all(
      turns.map(({ company, fails }) =>
        fails
          ? company.transact((scope) => addHoliday(scope, company.id)).catch(violatedConstraint)
          : company.transact(({ db }) => rows(sql`select name from holidays`, db), 'read'),
      ),
    );
    expect(seen).toEqual(turns.map(({ company, fails }) => (fails ? 'holidays_once' : [{ name: company.id }])));
    expect(await rows(sql`select from holidays`)).toEqual([]);
  });

  it('refuses a write in read mode, and any query after its end', async () => {
    const company = await server.company();
    await expect(company.transact((scope) => addHoliday(scope, 'Read'), 'read')).rejects.toThrow('read-only');
    const leaked = await company.transact((scope) => scope);
    await expect(addHoliday(leaked, 'Late')).rejects.toThrow('has ended');
  });

  it('announces and runs its effects only if it commits, in parts that fit however much changed', async () => {
    const company = await server.company();
    const [heard, effects] = [[], []];
    onTestFinished(server.database.onAnnouncement((part) => part.orgId === company.id && heard.push(part)));
    const change = (name, announcement) => (scope) => {
      scope.announce(announcement);
      scope.afterCommit(async () => void effects.push(name));
      if (name === 'failed') throw new Error(name);
    };
    const ids = (count) => Array.from({ length: count }, () => uuid());
    const forms = [{ id: uuid(), audience: ids(700) }, ...ids(400).map((id) => ({ id, audience: ids(1) }))];
    const userIds = ids(500);

    await expect(company.transact(change('failed', { userIds: ids(1) }))).rejects.toThrow('failed');
    await company.transact(change('committed', { forms, userIds }));

    await expect.poll(() => heard.flatMap((part) => part.userIds), { timeout: 10_000 }).toEqual(userIds);
    const pairs = (list) => list.flatMap(({ id, audience }) => audience.map((userId) => id + userId));
    expect(pairs(heard.flatMap((part) => part.forms))).toEqual(pairs(forms));
    expect(effects).toEqual(['committed']);
  });
});

it('cleans up what has expired, and only that', async () => {
  const { people, transact, id } = await server.company({ people: { stale: {} } });
  await rows(sql`update oidc_records set expires_at = now() where user_id = ${people.stale.id}`);
  await rows(sql`insert into throttles values ('old', 1, now()), ('new', 1, now() + interval '1 hour')`);
  const keys = sql`insert into idempotency_keys values (${id}, 'old', '', now() - interval '25 hours'), (${id}, 'new', '', now())`;
  await transact(({ db }) => keys.execute(db));

  await server.runJob('expiredRecords');

  expect(await rows(sql`select user_id from oidc_records where org_id = ${id}`)).toEqual([
    { user_id: people.admin.id },
  ]);
  expect(await rows(sql`select key from throttles`)).toEqual([{ key: 'new' }]);
  expect(await transact(({ db }) => rows(sql`select id from idempotency_keys`, db))).toEqual([{ id: 'new' }]);
});

describe('paging', () => {
  const key = z.tuple([z.string()]);

  it('gives a cursor only when a row is left over', () => {
    const page = toPage(['a', 'ş', 'z'], 2, (row) => [row]);
    expect([page.items, decodeCursor(page.nextCursor, key)]).toEqual([['a', 'ş'], ['ş']]);
    expect(toPage(['a', 'ş'], 2, (row) => [row]).nextCursor).toBeNull();
  });

  it.each(['!!', encodeCursor([1]), encodeCursor(['\0'])])('refuses the cursor %s', (cursor) => {
    expect(() => decodeCursor(cursor, key)).toThrow('cursor:');
  });
});
