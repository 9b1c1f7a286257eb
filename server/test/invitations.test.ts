import { profileEndpoints } from '@hr-approval/core';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';

import { issueInvitation, resetSignIn, revokeInvitation } from '../src/auth/access-service';
import { signInState } from '../src/auth/credential-queries';
import { createOrganisation } from '../src/organisations/service';
import { acceptInvitation, signIn, startTestServer, testPassword, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => server.setClock(null));
afterAll(() => server.close());

async function invitedAda() {
  const company = await server.company({ people: { ada: {} } });
  const { ada } = company.people;
  const invitation = await company.transact((scope) => resetSignIn(scope, ada.id));
  const state = () =>
    company.transact(async (scope) => {
      const query = scope.db.selectFrom('users as u').select(signInState(scope).as('state')).where('id', '=', ada.id);
      return (await query.executeTakeFirstOrThrow()).state;
    });
  return { ...company, ...invitation, ada, state };
}
const accept = async (url, password = 'a good password') =>
  (await acceptInvitation(server.fetch, url, password)).status;

it('works once, however often it is opened first, and stores the password as argon2id', async () => {
  const { url, code, state, transact, ada } = await invitedAda();
  expect([(await server.fetch(url)).status, (await server.fetch(url)).status]).toEqual([200, 200]);
  expect([await accept(url, 'short'), await state()]).toEqual([422, 'invited']);

  const done = await acceptInvitation(server.fetch, url, 'güçlü şifre'.normalize('NFD'));
  expect(await done.text()).toContain(code);
  expect([await accept(url), await state()]).toEqual([410, 'ready']);
  expect(await signIn(server.fetch, code, { login: 'ada', password: 'güçlü şifre' })).toHaveProperty('access_token');
  const stored = await transact(({ db }) =>
    db.selectFrom('credentials').selectAll().where('user_id', '=', ada.id).execute(),
  );
  expect(stored).toMatchObject([{ password_hash: expect.stringMatching(/^\$argon2id\$/), invitation_hash: null }]);
});

it('has one winner when it is used several times at once', async () => {
  const { url } = await invitedAda();
  expect((await Promise.all([1, 2, 3].map(() => accept(url)))).sort()).toEqual([200, 410, 410]);
});

it('explains itself on a page, wherever it was cut short', async () => {
  const { url, id } = await invitedAda();
  for (const end of [url.indexOf(id) + 8, url.lastIndexOf('/'), url.lastIndexOf('/') + 1, url.length - 1]) {
    const page = await server.fetch(url.slice(0, end), { headers: { 'accept-language': 'en' } });
    expect([page.status, await page.text()]).toEqual([410, expect.stringContaining('is incomplete')]);
  }
});

it('expires after seven days', async () => {
  const { url, state } = await invitedAda();
  const sentAt = server.now().getTime();
  server.setClock(new Date(sentAt + 6.9 * 86_400_000));
  expect((await server.fetch(url)).status).toBe(200);
  server.setClock(new Date(sentAt + 7.1 * 86_400_000));
  expect([await accept(url), await state()]).toEqual([410, 'expired']);
});

it('stops working when it is replaced or revoked', async () => {
  const { url, transact, ada, state } = await invitedAda();
  const second = await transact((scope) => issueInvitation(scope, ada.id));
  expect([await accept(url), (await server.fetch(second.url)).status]).toEqual([410, 200]);
  await transact((scope) => revokeInvitation(scope, ada.id));
  expect([await accept(second.url), await state()]).toEqual([410, 'none']);
});

it('does not work for a deactivated person, under another organisation, or when mangled', async () => {
  const { url, id, transact, ada } = await invitedAda();
  for (const orgId of [(await server.company()).id, ada.id, 'nonsense']) {
    expect(await accept(url.replace(id, orgId))).toBe(410);
  }
  await transact(({ db }) => db.updateTable('users').set({ active: false }).where('id', '=', ada.id).execute());
  expect(await accept(url)).toBe(410);
});

it('follows a reset, which ends the old password and every sign-in', async () => {
  const { code, ada } = await invitedAda();
  expect((await ada.attempt(profileEndpoints.me)).status).toBe(401);
  await expect(signIn(server.fetch, code, { login: 'ada', password: testPassword })).rejects.toThrow('422');
});

it("lets a new organisation's administrator in, under a Turkish code", async () => {
  const details = { code: 'IŞIK', name: 'Işık', timezone: 'Europe/Istanbul', adminName: 'Ayşe', adminLogin: '1' };
  await accept((await createOrganisation(server.database, details)).invitation.url);
  const { access_token } = await signIn(server.fetch, 'isik', { login: '1', password: 'a good password' });
  expect((await server.withToken(access_token).call(profileEndpoints.me)).roles).toEqual(['employee', 'admin']);

  await expect(createOrganisation(server.database, { ...details, code: 'ışık' })).rejects.toThrow('already exists');
  for (const timezone of ['Istanbul', '+03:00']) {
    await expect(createOrganisation(server.database, { ...details, timezone })).rejects.toThrow('timezone:');
  }
});
