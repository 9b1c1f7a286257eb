import { formInputSchema } from '@hr-approval/core';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { decideForm, viewForm } from '../src/forms/decision-service';
import { createForm } from '../src/forms/draft-service';
import { listForms } from '../src/forms/list-service';
import { getCounts, getProfile } from '../src/profile/service';
import { startTestServer } from './support';

const server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
afterAll(() => server.close());

test("one person's calls do not read the whole organisation", async () => {
  const company = await server.company({
    people: { boss: {}, ada: { manager: 'boss', entitled: 9 }, hr: { roles: ['hr'] } },
  });
  const { boss, ada } = company.people;
  await company.transact(async ({ db, org }) => {
    await sql`
      insert into users (org_id, id, display_name, name_key, sort_key, login, login_key, manager_id)
      select ${org.id}, md5(n::text)::uuid, n, n, n, n, n, case when n > 9 then md5((n / 10)::text)::uuid end
      from generate_series(1, 5000) n`.execute(db);
    await sql`analyze users`.execute(db);
  });

  async function within(person, work) {
    return person.transact(async (scope) => {
      const counter = sql`select seq_tup_read + idx_tup_fetch as rows from pg_stat_xact_user_tables where relname = 'users'`;
      const before = (await counter.execute(scope.db)).rows[0].rows;
      const result = await work(scope);
      expect((await counter.execute(scope.db)).rows[0].rows - before).toBeLessThan(100);
      return result;
    });
  }
  const data = formInputSchema.parse({ startDate: '2027-04-05', endDate: '2027-04-05' });
  const { id, version } = await within(ada, (scope) =>
    createForm(scope, { formTypeId: company.formTypeIds.leave, data, submit: true }),
  );
  await within(boss, (scope) =>
    Promise.all([getProfile(scope), getCounts(scope), listForms(scope, { inbox: '1', limit: 50 })]),
  );
  await within(boss, (scope) => viewForm(scope, id));
  await within(boss, (scope) => decideForm(scope, id, { action: 'approve', version }));
});
