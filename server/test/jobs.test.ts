import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { JobRunner } from '../src/jobs/runner';
import { askLeave, noticeKindsOf, startTestServer, type TestServer } from './support';

let server: TestServer;

const newCompany = () => server.company({ people: { ayla: { manager: 'mert', entitled: 20 }, mert: {} } });

beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
});
afterAll(() => server.close());

test('approvers in every organisation are reminded once a working day', async () => {
  const companies = [await newCompany(), await newCompany()];
  for (const company of companies) await askLeave(company, company.people.ayla, '2027-04-05');

  const remindersBy = { '03-02': 0, '03-04': 1, '03-05': 2, '03-06': 2 };
  for (const [day, count] of Object.entries(remindersBy)) {
    server.setClock(`2027-${day}T09:00:00Z`);
    await Promise.all([server.runJob('reminders'), server.runJob('reminders')]);
    for (const { people } of companies) {
      expect(await noticeKindsOf(people.mert), day).toEqual(['waiting', ...Array(count).fill('reminder')]);
    }
  }
});

test("one organisation's failure is logged, and the others still have their turn", async () => {
  await Promise.all([newCompany(), newCompany()]);
  const [first, ...others] = await server.database.organisationIds();
  const served: string[] = [];
  const logged: unknown[] = [];
  const logger = { error: (facts: unknown) => logged.push(facts) };
  const forOrganisation = async (_: unknown, orgId: string) => {
    if (orgId === first) throw new Error('Broken');
    served.push(orgId);
  };
  await new JobRunner({ ...server.services, logger } as never, { sample: { everyMs: 1, forOrganisation } }).run(
    'sample',
  );
  expect(served).toEqual(others);
  expect(logged).toMatchObject([{ job: 'sample', orgId: first, err: { message: 'Broken' } }]);
});

test('a job repeats until it is stopped, and stopping waits for the step in progress and starts no other', async () => {
  await Promise.all([newCompany(), newCompany()]);
  const steps: string[] = [];
  let runs = 0;
  let finishStep = () => {};
  const runner = new JobRunner(server.services, {
    sample: {
      everyMs: 1,
      once: async () => runs++,
      async forOrganisation() {
        if (runs < 3) return;
        steps.push('started');
        await new Promise<void>((resolve) => (finishStep = resolve));
        steps.push('finished');
      },
    },
  });
  runner.start();
  await expect.poll(() => steps, { timeout: 20_000 }).toEqual(['started']);
  const stopped = runner.stop().then(() => steps.push('stopped'));
  setImmediate(finishStep);
  await stopped;
  expect(steps).toEqual(['started', 'finished', 'stopped']);
  expect(runs).toBe(3);
});

test('expired throttles are deleted, and live ones kept', async () => {
  const db = server.database.unscoped;
  await sql`insert into throttles values ('old', 1, now() - interval '1 s'), ('live', 1, now() + interval '1 h')`.execute(
    db,
  );
  await server.runJob('expiredRecords');
  expect(await db.selectFrom('throttles').select('key').execute()).toEqual([{ key: 'live' }]);
});
