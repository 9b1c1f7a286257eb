import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { resetSignIn } from '../src/auth/access-service';
import { failureLimits } from '../src/auth/throttle';
import { acceptInvitation, beginSignIn, createBrowser, startTestServer, testPassword } from './support';
import type { TestServer } from './support';

let server: TestServer;
// Behind a proxy, the tests can say which address each attempt comes from.
beforeAll(async () => {
  server = await startTestServer({ settings: { BEHIND_PROXY: 'true', PUBLIC_URL: 'https://hr.example.com' } });
});
afterAll(() => server.close());

async function pageFrom(address, { code }) {
  const { submit } = await beginSignIn(
    server.fetch,
    code,
    {},
    createBrowser(server.fetch, { 'x-forwarded-for': address }),
  );
  return (login, password = testPassword) => submit({ login, password });
}
const statusFrom = async (address, company, login, password?) =>
  (await (await pageFrom(address, company))(login, password)).status;
const times = (count, attempt) => Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));

it('stops guesses at one account, also when they come at once, and not its owner elsewhere', async () => {
  const company = await server.company({ people: { ada: { email: 'ada@example.com' } } });
  const guess = await pageFrom('192.0.2.1', company);
  const answers = await times(25, (index) => guess(index % 2 ? 'ADA' : 'ada@example.com', `guess ${index}`));
  expect(answers.filter(({ status }) => status === 422)).toHaveLength(failureLimits.accountFromAddress);

  const refused = await guess('ada');
  expect([refused.status, await refused.text()]).toEqual([429, expect.stringMatching(/Try again in \d+ minutes/)]);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  // Only the proxy's own entry, the last, is believed.
  expect(await statusFrom('192.0.2.99, 192.0.2.1', company, 'ada')).toBe(429);
  expect(await statusFrom('192.0.2.2', company, 'ada')).toBe(303);

  await sql`update throttles set expires_at = now()`.execute(server.database.unscoped);
  expect(await statusFrom('192.0.2.1', company, 'ada')).toBe(303);
});

it('stops guesses at one account from many addresses, until its password is reset', async () => {
  const company = await server.company({ people: { ada: {} } });
  await times(failureLimits.account, (index) => statusFrom(`198.51.100.${index}`, company, 'ada', 'guess'));
  expect(await statusFrom('192.0.2.3', company, 'ada')).toBe(429);

  const { url } = await company.transact((scope) => resetSignIn(scope, company.people.ada.id));
  await acceptInvitation(server.fetch, url, 'a new password');
  expect(await statusFrom('192.0.2.3', company, 'ada', 'a new password')).toBe(303);
});

it('stops one address from trying a password on many accounts', async () => {
  const company = await server.company();
  const guess = await pageFrom('192.0.2.4', company);
  await times(failureLimits.address, (index) => guess(`person${index}`));
  expect((await guess('admin')).status).toBe(429);
  expect(await statusFrom('192.0.2.5', company, 'admin')).toBe(303);
});

it('lets a whole office in from one address, though everyone mistypes first', { timeout: 180_000 }, async () => {
  const logins = Array.from({ length: failureLimits.address + 20 }, (_, index) => `person${index}`);
  const company = await server.company({ people: Object.fromEntries(logins.map((login) => [login, {}])) });
  while (logins.length > 0) {
    const arrivals = logins.splice(0, 30).map(async (login) => {
      const attempt = await pageFrom('192.0.2.6', company);
      return [(await attempt(login, 'mistyped')).status, (await attempt(login)).status];
    });
    expect(await Promise.all(arrivals)).toEqual(arrivals.map(() => [422, 303]));
  }
});
