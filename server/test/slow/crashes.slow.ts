import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { formEndpoints, shiftDate } from '@hr-approval/core';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startCluster } from '../../../scripts/postgres-cluster.mjs';
import { openDatabase } from '../../src/db/open-database';
import { createLogger } from '../../src/logger';
import { createCompany, leaveBody } from '../support';
import { startCommand, whenServing } from '../support/command-line';

const root = mkdtempSync(join(tmpdir(), 'hr-crash-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

const kills = 20;
const writers = Array.from({ length: 8 }, (_, index) => `writer${index}`);
const years = Array.from({ length: 20 }, (_, index) => 2030 + index);
const firstMonday = '2030-01-07';

async function withDatabase(location, work) {
  const database = await openDatabase(location, { logger: createLogger('silent'), publicUrl: '' });
  return work(database).finally(() => database.close());
}

/** Servers that can be killed and started again. Each request goes to the next in turn, dead or alive. */
function serverGroup(settingsOfEach) {
  const running = [];
  let turn = 0;
  const start = async (index) => {
    const command = startCommand(['serve'], { PORT: '0', LOG_LEVEL: 'info', ...settingsOfEach[index] });
    onTestFinished(async () => void (await command.stop('SIGKILL')));
    running[index] = { command, fetch: await whenServing(command, settingsOfEach[index].DATA_DIR) };
  };
  return {
    fetch: (path, init) => running[turn++ % running.length].fetch(path, init),
    startAll: () => Promise.all(settingsOfEach.map((_, index) => start(index))),
    stopAll: () => Promise.all(running.map(({ command }) => command.stop('SIGKILL'))),
    async killAndRestart(round) {
      const index = round % running.length;
      await running[index].command.stop('SIGKILL');
      await start(index);
    },
  };
}

/** Submits and approves leave without pause while `disrupt` runs, then checks the database against what was acknowledged. */
async function survives(location, servers, disrupt) {
  const entitled = Object.fromEntries(years.map((year) => [year, 300]));
  const people = {
    boss: {},
    hr: { roles: ['hr'] },
    ...Object.fromEntries(writers.map((key) => [key, { manager: 'boss', entitled }])),
  };
  const company = await withDatabase(location, (database) => createCompany(database, servers.fetch, { people }));
  await servers.startAll();

  let retries = 0;
  async function untilAnswered(person, endpoint, input) {
    const idempotencyKey = crypto.randomUUID();
    for (const deadline = Date.now() + 120_000; Date.now() < deadline; retries++, await sleep(40)) {
      const outcome = await person.attempt(endpoint, { ...input, idempotencyKey }).catch(() => null);
      if (outcome?.ok) return outcome.result;
      // A conflict would mean that an acknowledged write was lost, or a repeated one applied again.
      if (outcome) expect(outcome.problem).toMatchObject({ code: 'unavailable' });
    }
    throw new Error('The servers did not come back.');
  }

  const acknowledged = [];
  let disrupting = true;
  async function write(person) {
    for (let nth = 0; disrupting && nth < 5000; nth++) {
      const date = shiftDate(firstMonday, Math.floor(nth / 5) * 7 + (nth % 5));
      let form = await untilAnswered(person, formEndpoints.create, { body: leaveBody(company, date) });
      for (const approver of [company.people.boss, company.people.hr]) {
        const body = { action: 'approve', version: form.version };
        form = await untilAnswered(approver, formEndpoints.decide, { params: { id: form.id }, body });
      }
      acknowledged.push(form.id);
    }
  }
  // Every kill comes under load, and after an uneven pause, so that it lands at a different point of a write.
  async function pause(round) {
    const before = acknowledged.length;
    await expect.poll(() => acknowledged.length, { timeout: 120_000 }).toBeGreaterThan(before + 2 * writers.length);
    await sleep((round * 37) % 100);
  }
  await Promise.all([
    ...writers.map((key) => write(company.people[key])),
    disrupt(pause).finally(() => (disrupting = false)),
  ]);
  await servers.stopAll();

  const [forms, events, balances] = await withDatabase(location, (database) =>
    database.inOrganisation({ orgId: company.id, mode: 'read' }, ({ db }) =>
      Promise.all(
        ['forms', 'form_events', 'leave_balances'].map((table) => db.selectFrom(table).selectAll().execute()),
      ),
    ),
  );
  console.log(`${acknowledged.length} forms approved, with ${retries} retries`);
  expect(retries).toBeGreaterThanOrEqual(kills);
  expect(acknowledged.length).toBeGreaterThan(kills);
  expect(forms.map(({ id, status }) => `${id} ${status}`).sort()).toEqual(
    acknowledged.map((id) => `${id} approved`).sort(),
  );
  expect(events.map(({ form_id, action }) => `${form_id} ${action}`).sort()).toEqual(
    acknowledged.flatMap((id) => [`${id} submit`, `${id} approve`, `${id} approve`]).sort(),
  );
  for (const { user_id, year, used } of balances) {
    expect(used).toBe(forms.filter((form) => form.requester_id === user_id && form.start_date.startsWith(year)).length);
  }
}

test('two servers lose and repeat nothing through twenty kills and two crashes of PostgreSQL', async () => {
  const cluster = await startCluster();
  onTestFinished(() => cluster.remove());
  const servers = serverGroup(['a', 'b'].map((name) => ({ DATABASE_URL: cluster.url, DATA_DIR: join(root, name) })));
  await survives({ url: cluster.url }, servers, async (pause) => {
    for (let round = 1; round <= kills; round++) {
      await pause(round);
      await servers.killAndRestart(round);
      if (round % 8 > 0) continue;
      await cluster.crash();
      await cluster.start();
    }
  });
});

test('the embedded database loses and repeats nothing through twenty kills', async () => {
  const dataDir = join(root, 'embedded');
  const servers = serverGroup([{ DATA_DIR: dataDir }]);
  await survives({ dataDir }, servers, async (pause) => {
    for (let round = 1; round <= kills; round++) {
      await pause(round);
      await servers.killAndRestart(round);
    }
  });
});
