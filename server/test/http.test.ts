import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { gzipSync } from 'node:zlib';

import { formEndpoints, profileEndpoints, systemEndpoints } from '@hr-approval/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { resetSignIn } from '../src/auth/access-service';
import { acceptInvitation, signIn, startTestServer, type TestServer } from './support';

const webFolder = mkdtempSync(join(tmpdir(), 'hr-web-'));
const script = `_expo/entry-${'0a'.repeat(16)}.js`;
let server: TestServer;
let company;

beforeAll(async () => {
  mkdirSync(join(webFolder, '_expo'));
  writeFileSync(join(webFolder, 'index.html'), 'the app');
  writeFileSync(join(webFolder, script), 'plain');
  writeFileSync(join(webFolder, `${script}.gz`), gzipSync('compressed'));
  server = await startTestServer({ webFolder });
  company = await server.company({ people: { ada: {}, bob: {}, cem: {} } });
});
afterAll(async () => {
  await server.close();
  rmSync(webFolder, { recursive: true });
});

const draft = (reason) => ({ formTypeId: company.formTypeIds.leave, data: { reason } });

describe('errors', () => {
  it.each([
    ['malformed JSON', 'application/json', '{"locale":', 'body'],
    ['another content type', 'text/plain', '{"locale":"tr"}', 'Content-Type'],
    ['multipart', 'multipart/form-data; boundary=x', '--x--', 'Content-Type'],
    ['a wrong value', 'application/json; charset=utf-8', '{"locale":"de"}', 'locale'],
    ['no body', 'application/json', '', 'locale'],
  ])('name the field for %s, but only to someone who is signed in', async (_case, type, body, field) => {
    const request = { method: 'PATCH', headers: { 'content-type': type }, body };
    const response = await company.people.ada.fetch('/me', request);
    expect(response.headers.get('content-type')).toContain('application/problem+json');
    expect(await response.json()).toMatchObject({ status: 422, code: 'invalid', fields: [{ field }] });
    expect((await server.fetch('/me', request)).status).toBe(401);
  });

  it.each([
    ['/nowhere', 'not_found'],
    ['/forms/%zz', 'invalid'],
    [`/forms/${'a'.repeat(500)}`, expect.stringMatching(/invalid|not_found/)],
  ])('are problems for an unusable address (%#)', async (path, code) => {
    expect(await (await company.people.ada.fetch(path)).json()).toMatchObject({ code });
  });

  it('refuse a body over 1 MB', async () => {
    const { problem } = await company.people.ada.attempt(formEndpoints.create, {
      body: draft('x'.repeat(1024 * 1024)),
    });
    expect(problem.code).toBe('request_too_large');
  });
});

describe('Idempotency-Key', () => {
  const create = (person, idempotencyKey, reason = 'Sample') =>
    company.people[person].attempt(formEndpoints.create, { body: draft(reason), idempotencyKey });

  it('gives repeats the first result, also at the same time, and changes nothing more', async () => {
    const outcomes = [
      ...(await Promise.all([1, 2, 3, 4, 5].map(() => create('cem', 'one')))),
      await create('cem', 'one'),
    ];
    expect(outcomes).toEqual(outcomes.map(() => ({ ...outcomes[0], status: 201 })));
    expect((await company.people.cem.call(formEndpoints.list, { query: { mine: '1' } })).items).toHaveLength(1);
  });

  it('belongs to one person and route, and refuses another body', async () => {
    const { result: form } = await create('ada', 'two');
    expect((await create('bob', 'two')).result.id).not.toBe(form.id);
    expect((await create('ada', 'two', 'Another')).problem.code).toBe('idempotency_mismatch');
    const input = { body: { locale: 'en' }, idempotencyKey: 'two' };
    expect((await company.people.ada.attempt(profileEndpoints.setLocale, input)).status).toBe(200);
  });

  it('is checked before the version, works for an empty reply, and is not used up by a refusal', async () => {
    const { ada } = company.people;
    const { id, version } = (await create('ada', undefined)).result;
    const update = (sent) =>
      ada.attempt(formEndpoints.update, { params: { id }, body: { data: {}, version: sent }, idempotencyKey: 'three' });
    expect((await update(version + 5)).status).toBe(409);
    expect([(await update(version)).status, (await update(version)).status]).toEqual([200, 200]);

    const remove = () => ada.attempt(formEndpoints.remove, { params: { id }, idempotencyKey: 'three' });
    expect([(await remove()).status, (await remove()).status]).toEqual([204, 204]);
  });

  it('leaves neither the key nor the reply readable in the database', async () => {
    await create('ada', 'a-secret-key', 'A private reason');
    const query = sql`select id, encode(sealed_reply, 'escape') from idempotency_keys`;
    const { rows } = await company.transact(({ db }) => query.execute(db));
    expect(rows.length).toBeGreaterThan(0);
    expect(JSON.stringify(rows)).not.toMatch(/a-secret-key|private reason/);
  });
});

describe('the web app', () => {
  it.each(['/app/', '/app/form/123', '/app/signed-in?code=x'])(
    'is served at %s, and always revalidated',
    async (path) => {
      const response = await server.fetch(path);
      expect([await response.text(), response.headers.get('cache-control')]).toEqual(['the app', 'no-cache']);
    },
  );

  it('is where the root leads', async () => {
    expect((await server.fetch('/')).headers.get('location')).toBe('/app/');
  });

  it('has hashed assets that are compressed and kept, and no page in place of a missing one', async () => {
    const response = await server.fetch(`/app/${script}`);
    expect(await response.text()).toBe('compressed');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect((await server.fetch('/app/_expo/older.js')).status).toBe(404);
  });
});

describe('transport', () => {
  it.each(['/me', '/auth/keys', '/auth/sign-in/unknown', '/app/', '/nowhere'])('sends HSTS with %s', async (path) => {
    const { headers } = await company.people.ada.fetch(path);
    expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  });

  it('keeps API replies out of caches', async () => {
    expect((await company.people.ada.fetch('/me')).headers.get('cache-control')).toBe('no-store');
  });

  it('accepts TLS 1.2 and refuses 1.1', async () => {
    const handshake = async (version) => {
      const address = { host: '127.0.0.1', port: Number(new URL(server.url).port), ca: server.certificate };
      const socket = connect({ ...address, minVersion: version, maxVersion: version, ciphers: 'DEFAULT@SECLEVEL=0' });
      await once(socket, 'secureConnect').finally(() => socket.destroy());
    };
    await handshake('TLSv1.2');
    await expect(handshake('TLSv1.1')).rejects.toThrow('alert protocol version');
  });
});

it('describes every route in OpenAPI', async () => {
  const { paths } = await server.call(systemEndpoints.openApi);
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(server.endpoints.length);
  const { parameters, requestBody } = paths['/forms/{id}/decisions'].post;
  expect(parameters.map(({ name }) => name)).toEqual(['id', 'Idempotency-Key']);
  expect(requestBody.content['application/json'].schema.required).toEqual(['action', 'version']);
});

it('logs JSON lines with no token, password, link, search or form content', async () => {
  const { code, people, transact, formTypeIds } = await server.company({ people: { ada: {} } });
  const { url } = await transact((scope) => resetSignIn(scope, people.ada.id));
  await acceptInvitation(server.fetch, url, 'hush-password');
  const tokens = await signIn(server.fetch, code, { login: 'ada', password: 'hush-password' });
  const ada = server.withToken(tokens.access_token);
  await ada.call(formEndpoints.create, { body: { formTypeId: formTypeIds.leave, data: { reason: 'hush-reason' } } });
  await ada.call(formEndpoints.list, { query: { mine: '1', q: 'hush-search' } });
  await ada.fetch('/nowhere/hush-path');
  for (const query of [sql`select ${'hush-value'}::int`, sql`insert into throttles (key) values (${'hush-row'})`]) {
    server.services.logger.warn({ err: await query.execute(server.database.unscoped).catch((error) => error) });
  }

  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ level: 'info', method: 'POST', route: '/forms', status: 201 }),
  );
  for (const secret of ['hush', url.split('/').at(-1), tokens.access_token, tokens.refresh_token]) {
    expect(server.logLines.filter((line) => line.includes(secret))).toEqual([]);
  }
});

it('gives a made-up token no allowance of its own where no token is checked', async () => {
  const limited = await startTestServer({ settings: { RATE_LIMIT: '2' } });
  const statuses = [];
  for (const token of ['a', 'b', 'c'])
    statuses.push((await limited.withToken(token).fetch('/auth/tenant?code=NONE')).status);
  await limited.close();
  expect(statuses).toEqual([404, 404, 429]);
});

it('limits the rate for each sign-in, and at shutdown cuts streams but finishes requests', async () => {
  const limited = await startTestServer({ settings: { RATE_LIMIT: '3' } });
  const { people, transact } = await limited.company({ people: { ada: {} } });
  for (let call = 0; call < 3; call++) await people.ada.call(profileEndpoints.me);
  const refused = await people.ada.send(profileEndpoints.me);
  expect(await refused.json()).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);

  const streamEnd = (await people.admin.fetch('/events')).text().catch(() => 'cut');
  const { write, closed } = await transact(async () => {
    const write = people.admin.attempt(profileEndpoints.setLocale, { body: { locale: 'tr' } });
    // The write now waits for this transaction, which lasts until the shutdown has cut the stream.
    await new Promise((resolve) => setTimeout(resolve, 1500));
    const closed = limited.close();
    expect(await streamEnd).toBe('cut');
    return { write, closed };
  });
  expect((await write).status).toBe(200);
  await closed;
});
