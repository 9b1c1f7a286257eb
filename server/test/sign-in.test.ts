import { oidcClients, oidcPaths, profileEndpoints, signInEndpoints } from '@hr-approval/core';
import { sql } from 'kysely';
import * as openid from 'openid-client';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { endSignIns } from '../src/auth/access-service';
import { beginSignIn, createBrowser, postForm, signIn, startTestServer, testPassword } from './support';
import type { TestServer } from './support';

let server: TestServer;
let company;
const ada = { login: 'ada', password: testPassword };

beforeAll(async () => {
  server = await startTestServer();
  company = await server.company({
    name: 'Işık <b>& Co',
    people: { ada: {}, isik: { login: 'IŞIK-7', email: 'isik@example.com' }, gone: { active: false } },
  });
});
afterAll(() => server.close());

const whoIs = async ({ access_token }) =>
  (await server.withToken(access_token).attempt(profileEndpoints.me)).result?.id;
const refresh = ({ refresh_token }) =>
  postForm(server.fetch, oidcPaths.token, { grant_type: 'refresh_token', refresh_token });
const refreshed = async (tokens) => (await refresh(tokens)).json();
const letTimePass = () =>
  sql`update oidc_records set created_at = created_at - interval '1 hour', consumed_at = consumed_at - interval '1 hour'`.execute(
    server.database.unscoped,
  );

describe('a standard client', () => {
  it('signs in, refreshes and signs out from the discovery document alone', async () => {
    const config = await openid.discovery(new URL(server.url), oidcClients.web.id, undefined, openid.None(), {
      [openid.customFetch]: server.fetch,
      execute: [openid.enableNonRepudiationChecks],
    });
    const verifier = openid.randomPKCECodeVerifier();
    const browser = createBrowser(server.fetch);
    await browser.open(
      openid.buildAuthorizationUrl(config, {
        redirect_uri: server.url + oidcClients.web.redirectPath,
        scope: 'openid offline_access',
        state: 'kept',
        code_challenge: await openid.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }),
    );
    expect(await (await browser.submit({ ...ada, organisation: 'NOPE' })).text()).toContain('No organisation has this');
    const back = await browser.submit({ ...ada, organisation: company.code });

    const tokens = await openid.authorizationCodeGrant(config, new URL(back.headers.get('location')), {
      pkceCodeVerifier: verifier,
      expectedState: 'kept',
    });
    expect(await whoIs(tokens)).toBe(company.people.ada.id);
    const next = await openid.refreshTokenGrant(config, tokens.refresh_token);
    expect(await whoIs(next)).toBe(company.people.ada.id);

    await openid.tokenRevocation(config, next.refresh_token);
    expect([await whoIs(tokens), await whoIs(next)]).toEqual([undefined, undefined]);
    await expect(openid.refreshTokenGrant(config, next.refresh_token)).rejects.toMatchObject({
      error: 'invalid_grant',
    });
  });

  it('is told the public address whatever host the request claims', async () => {
    const headers = { 'x-forwarded-host': 'elsewhere.example' };
    const document = await (await server.fetch('/.well-known/openid-configuration', { headers })).json();
    expect(document.token_endpoint).toBe(server.url + oidcPaths.token);
  });
});

describe('the hosted page', () => {
  it('is found by a code in any case, and not by an unknown one', async () => {
    const tenant = await server.call(signInEndpoints.tenant, { query: { code: ` ${company.code.toLowerCase()} ` } });
    expect(tenant).toMatchObject({ code: company.code, name: company.name });
    expect((await server.attempt(signInEndpoints.tenant, { query: { code: 'NOPE' } })).status).toBe(404);
  });

  it.each(['ışık-7', ' isik-7 ', 'ISIK@example.com'])('accepts the login %j', async (login) => {
    expect(await whoIs(await signIn(server.fetch, company.code, { ...ada, login }))).toBe(company.people.isik.id);
  });

  it.each([
    ['a wrong password', { login: 'ada', password: 'wrong' }],
    ['an unknown login', { login: 'nobody', password: testPassword }],
    ['a deactivated person', { login: 'gone', password: testPassword }],
  ])('gives %s the same answer', async (_case, form) => {
    const answer = await (await beginSignIn(server.fetch, company.code)).submit(form);
    expect(answer.status).toBe(422);
    expect(await answer.text()).toContain('e-mail or password is wrong');
  });

  it('speaks the language of the app, and shows what people typed as text', async () => {
    const { page, submit } = await beginSignIn(server.fetch, company.code, { ui_locales: 'de tr-TR' });
    expect(await page.text()).toContain('<h1>Giriş yap</h1>');
    expect(await (await beginSignIn(server.fetch, company.code)).page.text()).toContain('<h1>Sign in</h1>');

    const text = await (await submit({ login: '"><img src=x>', password: 'wrong' })).text();
    expect(text).toContain('Işık &#60;b&#62;&#38; Co');
    expect(text).toContain('value="&#34;&#62;&#60;img src=x&#62;"');
  });

  it('never signs anyone in from a cookie, in the same organisation or another', async () => {
    const other = await server.company({ people: { bob: {} } });
    const browser = createBrowser(server.fetch);
    const begin = (code, params = {}) => beginSignIn(server.fetch, code, params, browser);
    expect((await (await begin(company.code)).submit(ada)).status).toBe(303);

    expect((await begin(company.code)).page.status).toBe(200);
    expect((await begin(company.code, { prompt: 'none' })).page.headers.get('location')).toContain('login_required');

    const attempt = await begin(other.code, { tenant: company.code });
    expect((await attempt.submit({ ...ada, organisation: company.code })).status).toBe(422);
    const tokens = await (await attempt.redeem(await attempt.submit({ ...ada, login: 'bob' }))).json();
    expect(await whoIs(tokens)).toBe(other.people.bob.id);
  });

  it('has no one-tap sign-in outside the demo', async () => {
    const { page, submit } = await beginSignIn(server.fetch, company.code);
    expect(await page.text()).not.toContain('name="demo"');
    expect((await submit({ demo: 'ada' })).status).toBe(422);
  });

  it('offers one tap, in the demo, only for the sample people of the sample organisation', async () => {
    const demo = { code: '', accounts: [{ login: 'ada', displayName: 'Ada', role: 'employee' as const }] };
    const demoServer = await startTestServer({ demo });
    const [sample, real] = await Promise.all([1, 2].map(() => demoServer.company({ people: { ada: {} } })));
    demo.code = sample.code;
    const tap = async ({ code }, login) =>
      (await (await beginSignIn(demoServer.fetch, code)).submit({ demo: login })).status;
    const statuses = [await tap(sample, 'ada'), await tap(sample, 'admin'), await tap(real, 'ada')];
    await demoServer.close();
    expect(statuses).toEqual([303, 422, 422]);
  });

  it('says that it has expired when it is posted without its cookie', async () => {
    const answer = await createBrowser(server.fetch).open('/auth/sign-in/unknown', ada);
    expect([answer.status, await answer.text()]).toEqual([400, expect.stringContaining('has expired')]);
  });
});

describe('codes', () => {
  it.each(['https://elsewhere.example/app/signed-in', 'exp://192.168.1.20:8081/--/signed-in'])(
    'are never sent to %s',
    async (redirect_uri) => {
      const { page } = await beginSignIn(server.fetch, company.code, { redirect_uri });
      expect([page.status, page.headers.get('location')]).toEqual([400, null]);
    },
  );

  it.each([{ code_challenge: '', code_challenge_method: '' }, { code_challenge_method: 'plain' }, { state: '\0' }])(
    'are refused for %j',
    async (params) => {
      const { page } = await beginSignIn(server.fetch, company.code, params);
      expect(page.headers.get('location')).toContain('error=invalid_request');
    },
  );

  it('need the right verifier, and work once', async () => {
    const { submit, redeem } = await beginSignIn(server.fetch, company.code);
    const back = await submit(ada);
    expect(await (await redeem(back, { code_verifier: 'x'.repeat(43) })).json()).toMatchObject({
      error: 'invalid_grant',
    });

    const tokens = await (await redeem(back)).json();
    expect(await whoIs(tokens)).toBe(company.people.ada.id);
    expect(await (await redeem(back)).json()).toMatchObject({ error: 'invalid_grant' });
    expect(await whoIs(tokens)).toBeUndefined();
  });

  it('work at most once when sent at the same time', async () => {
    const { submit, redeem } = await beginSignIn(server.fetch, company.code);
    const back = await submit(ada);
    const statuses = (await Promise.all([1, 2, 3, 4].map(() => redeem(back)))).map(({ status }) => status);
    expect(statuses.filter((status) => status !== 400)).toBeOneOf([[200], []]);
  });
});

describe('refresh tokens', () => {
  it('survive a lost reply, even an hour later, and two refreshes at once', async () => {
    const tokens = await signIn(server.fetch, company.code, ada);
    await refresh(tokens);
    await letTimePass();
    const [kept, dropped] = await Promise.all([refreshed(tokens), refreshed(tokens)]);
    expect(await whoIs(dropped)).toBe(company.people.ada.id);
    await letTimePass();
    expect(await whoIs(await refreshed(kept))).toBe(company.people.ada.id);
  });

  it('end the sign-in when one comes back after the sign-in has moved on', async () => {
    const stolen = await signIn(server.fetch, company.code, ada);
    const current = await refreshed(await refreshed(stolen));
    await letTimePass();
    expect((await refresh(stolen)).status).toBe(400);
    expect([await whoIs(current), (await refresh(current)).status]).toEqual([undefined, 400]);
  });

  it('are no access tokens, and are not stored', async () => {
    const tokens = await signIn(server.fetch, company.code, ada);
    expect(await whoIs({ access_token: tokens.refresh_token })).toBeUndefined();
    const stored = JSON.stringify(await server.database.unscoped.selectFrom('oidc_records').selectAll().execute());
    expect(stored).not.toContain(tokens.access_token);
    expect(stored).not.toContain(tokens.refresh_token);
  });

  it("end one device's sign-in and live stream when revoked, and leave the other device", async () => {
    const [phone, tablet] = await Promise.all([1, 2].map(() => signIn(server.fetch, company.code, ada)));
    const stream = await server.withToken(phone.access_token).fetch('/events');
    const racing = refreshed(phone);
    await postForm(server.fetch, oidcPaths.revocation, { token: phone.refresh_token });

    expect(await stream.text()).toContain('"ready"');
    expect([await whoIs(phone), await whoIs(await racing)]).toEqual([undefined, undefined]);
    expect(await whoIs(tablet)).toBe(company.people.ada.id);
  });

  it.each([
    ['is signed out everywhere', (scope, id) => endSignIns(scope, [id])],
    ['is deactivated', ({ db }, id) => db.updateTable('users').set({ active: false }).where('id', '=', id).execute()],
  ])('stop working when the person %s', async (_case, change) => {
    const { code, people, transact } = await server.company({ people: { ada: {} } });
    const tokens = await signIn(server.fetch, code, ada);
    await transact((scope) => change(scope, people.ada.id));
    expect([await whoIs(tokens), (await refresh(tokens)).status]).toEqual([undefined, 400]);
  });
});

it('gives an account the language of its sign-in, until its owner chooses one', async () => {
  const { code, people, transact } = await server.company({ people: { ada: { locale: 'tr' } } });
  await transact(({ db }) => db.updateTable('users').set({ locale_chosen: false }).execute());
  const localeAfterSigningIn = async (ui_locales) => {
    await (await beginSignIn(server.fetch, code, { ui_locales })).submit(ada);
    return (await people.ada.call(profileEndpoints.me)).locale;
  };
  expect(await localeAfterSigningIn('en')).toBe('en');
  await people.ada.call(profileEndpoints.setLocale, { body: { locale: 'tr' } });
  expect(await localeAfterSigningIn('en')).toBe('tr');
});
