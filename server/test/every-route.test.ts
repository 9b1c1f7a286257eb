import { delegationEndpoints, formEndpoints, type Endpoint } from '@hr-approval/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { afterAll, describe, expect, it } from 'vitest';

import { encodeCursor } from '../src/db/paging';
import { startTestServer } from './support';
import { answer, pdf, requestsAbout, uploadOf } from './support/route-walk';
import { withOneFieldReplaced } from './support/sample-input';

// The cases come from the routes that the server registered, so a new route is tested without being listed.
const server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
afterAll(() => server.close());

/** An organisation with one of everything, and `mark` in every name. */
async function furnishedCompany(mark: string) {
  const company = await server.company({
    name: mark,
    people: {
      admin: { name: `${mark} Admin`, entitled: 10 },
      ada: { name: `${mark} Ada`, manager: 'admin', unit: mark, entitled: 10 },
      powerful: { name: `${mark} Hr`, roles: ['approver', 'hr'] },
      expired: { roles: ['admin'] },
      deactivated: { roles: ['admin'], active: false },
    },
    holidays: [{ date: '2027-05-19', name: mark }],
  });
  const { admin, ada, powerful, expired } = company.people;
  await sql`update oidc_records set expires_at = now() where user_id = ${expired.id}`.execute(server.database.unscoped);

  const dates = { startDate: '2027-04-05', endDate: '2027-04-06' };
  const body = { formTypeId: company.formTypeIds.leave, data: { ...dates, reason: mark } };
  const pending = await ada.call(formEndpoints.create, { body: { ...body, submit: true } });
  const draft = await admin.call(formEndpoints.create, { body });
  const attachment = await (
    await admin.fetch(`/forms/${draft.id}/attachments`, { method: 'POST', body: uploadOf() })
  ).json();
  const delegation = await admin.call(delegationEndpoints.create, { body: { delegateId: powerful.id, ...dates } });
  const holiday = await company.transact(({ db }) => db.selectFrom('holidays').select('id').executeTakeFirstOrThrow());

  // By the part of the path before `:id`.
  const ids = {
    forms: [pending.id, draft.id],
    users: [ada.id],
    units: [company.units[mark]],
    holidays: [holiday.id],
    attachments: [attachment.id],
    delegations: [delegation.id],
    'form-types': [company.formTypeIds.leave],
  };
  return { ...company, ids };
}

function everyRow(company) {
  return company.transact(async ({ db }) => {
    const tables = await sql`select relname from pg_class where relrowsecurity order by 1`.execute(db);
    const contents = tables.rows.map(({ relname }) =>
      sql`select t::text from ${sql.table(relname)} t order by 1`.execute(db),
    );
    return (await Promise.all(contents)).map(({ rows }) => rows);
  }, 'read');
}

const target = await furnishedCompany('Confidential');
const untouched = await everyRow(target);
const named = (endpoints: Endpoint[]) =>
  endpoints.map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint] as const);

it('opens only the health check, the description and the tenant look-up to the public', () => {
  const paths = server.endpoints.filter(({ access }) => access === 'public').map(({ path }) => path);
  expect(paths.sort()).toEqual(['/auth/tenant', '/health', '/openapi.json']);
});

it('keeps everything under /admin for administrators', () => {
  expect(server.endpoints.filter(({ path, access }) => path.startsWith('/admin') && access !== 'admin')).toEqual([]);
});

describe.each(named(server.endpoints.filter(({ access }) => access !== 'public')))('%s', (_name, endpoint) => {
  it('refuses everyone without the right to call it, before looking at the input', async () => {
    const { expired, deactivated, powerful } = target.people;
    const callers = [server, server.withToken('made-up'), expired, deactivated].map((client) => [client, 401]);
    if (endpoint.access === 'admin') callers.push([powerful, 403]);
    const [valid] = requestsAbout(target, endpoint);
    for (const [client, status] of callers) {
      expect((await answer(client, endpoint, valid)).status).toBe(status);
      expect((await answer(client, endpoint, { params: { ...valid.params, id: 'x' } })).status).toBe(status);
    }
  });

  it("shows and changes nothing for another organisation's administrator", async () => {
    const outsider = (await server.company({ people: { admin: { roles: ['admin', 'hr'] } } })).people.admin;
    const nothing = {
      ids: Object.fromEntries(Object.entries(target.ids).map(([kind, ids]) => [kind, ids.map(() => uuid())])),
    };
    const madeUp = requestsAbout(nothing, endpoint);
    for (const [index, input] of requestsAbout(target, endpoint).entries()) {
      const { status, text } = await answer(outsider, endpoint, input);
      expect(text).not.toContain('Confidential');
      expect(status, text).toBeLessThan(500);
      // A real id must look just like one that does not exist.
      if (input.params?.id) expect(status).toBe((await answer(outsider, endpoint, madeUp[index])).status);
      if (input.params?.id) expect(status, text).toBeGreaterThanOrEqual(400);
    }
    expect(await everyRow(target)).toEqual(untouched);
  });
});

const badValues = [
  ...[null, '', 'a\0b', '\ud800', `%_\\'"`, 'x'.repeat(3000), -1, 0.3, 2 ** 31, 1e308, [], {}],
  ...['0000-00-00', '2027-02-30', uuid(), encodeCursor(2 ** 40)],
  ...['\0', '0000-01-01', '0000-01-01T00:00:00Z'].map((key) => encodeCursor([key, uuid()])),
];

it.each(named(server.endpoints))('%s never fails on malformed input', async (_name, endpoint) => {
  const company = await furnishedCompany('Sample');
  const failures = [];
  for (const { form, ...valid } of requestsAbout(company, endpoint)) {
    const inputs = badValues.flatMap((bad) =>
      Object.keys(valid).flatMap((part) => {
        // Half a surrogate pair cannot be written in an address.
        if (part !== 'body' && bad === '\ud800') return [];
        const variants = [...withOneFieldReplaced(valid[part], bad), ...(part === 'body' ? [bad] : [])];
        return variants.map((variant) => ({ ...valid, form, [part]: variant }));
      }),
    );
    if (form) {
      const uploads = [new FormData(), uploadOf(new Blob([])), uploadOf(pdf, 'a\0b'), uploadOf(pdf, 'x'.repeat(3000))];
      inputs.push({ ...valid, body: {} }, ...uploads.map((upload) => ({ ...valid, form: upload })));
    }
    for (const input of [...inputs, { ...valid, form }]) {
      const { status } = await answer(company.people.admin, endpoint, input);
      if (status >= 500) failures.push(JSON.stringify(input).slice(0, 400));
    }
  }
  expect(failures).toEqual([]);
});
