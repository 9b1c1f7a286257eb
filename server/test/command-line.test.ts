import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { profileEndpoints } from '@hr-approval/core';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { demoAccounts } from '../src/demo/accounts';
import { readSettings } from '../src/settings';
import { acceptInvitation, beginSignIn, createClient, createTestDatabase, postgresUrl, signIn } from './support';
import { startCommand, whenServing } from './support/command-line';

const root = mkdtempSync(join(tmpdir(), 'hr-cli-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

const run = (args, settings) => startCommand(args, settings).finished;
const create =
  'org create --code ACME --name Acme --timezone Europe/Istanbul --admin-name Ayşe --admin-login ayse --json';

async function serve(args, settings, dataDir = settings.DATA_DIR) {
  const command = startCommand(args, settings);
  onTestFinished(async () => void (await command.stop('SIGKILL')));
  return { ...command, fetch: await whenServing(command, dataDir) };
}

function expectOneLine({ status, stderr }, pattern) {
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(pattern)]);
  expect(status).toBe(1);
}

describe('the command line', { timeout: 240_000 }, () => {
  it('takes a company from nothing through kill -9 and a lock-out', async () => {
    const database = postgresUrl ? await createTestDatabase() : undefined;
    onTestFinished(() => database?.drop());
    const settings = { PORT: '0', DATA_DIR: join(root, 'company'), DATABASE_URL: database?.url };
    const { invitationUrl } = JSON.parse((await run(create.split(' '), settings)).stdout);

    const first = await serve(['serve'], settings);
    expect((await first.fetch('/auth/tenant?code=DEMO')).status).toBe(404);
    expect((await acceptInvitation(first.fetch, invitationUrl, 'first password')).status).toBe(200);
    const { access_token: token } = await signIn(first.fetch, 'acme', { login: 'AYŞE', password: 'first password' });
    const keys = await (await first.fetch('/auth/keys')).json();
    if (!database) {
      expectOneLine(await run(['serve'], settings), /Another hr-approval process is using .*company/);
      expectOneLine(await run(create.split(' '), settings), /stop the server, run this again/);
    }
    await createClient(first.fetch, token).call(profileEndpoints.setLocale, { body: { locale: 'en' } });
    await first.stop('SIGKILL');

    const second = await serve(['serve'], settings);
    expect(await createClient(second.fetch, token).call(profileEndpoints.me)).toMatchObject({ locale: 'en' });
    expect(await (await second.fetch('/auth/keys')).json()).toEqual(keys);
    const stream = await createClient(second.fetch, token).fetch('/events');
    expect(stream.status).toBe(200);
    expect(await second.stop()).toMatchObject({ status: 0, stderr: '' });

    expectOneLine(await run(create.split(' '), settings), /code ACME already exists/);
    expectOneLine(await run('org admin-link --code ACME --login nobody'.split(' '), settings), /These are: ayse/);
    const link = JSON.parse((await run('org admin-link --code ACME --login ayse --json'.split(' '), settings)).stdout);

    const third = await serve(['serve'], settings);
    expect((await createClient(third.fetch, token).attempt(profileEndpoints.me)).status).toBe(401);
    await acceptInvitation(third.fetch, link.invitationUrl, 'second password');
    expect(await signIn(third.fetch, 'ACME', { login: 'ayse', password: 'second password' })).toHaveProperty(
      'access_token',
    );
  });

  it.skipIf(postgresUrl)('stops with the cause when the disk is full, and loses nothing', async () => {
    const settings = { PORT: '0', DATA_DIR: join(root, 'full'), FULL_DISK_WHEN: join(root, 'disk-is-full') };
    const { invitationUrl } = JSON.parse((await run(create.split(' '), settings)).stdout);
    const preload = new URL('support/full-disk.mjs', import.meta.url);
    const first = await serve(['serve'], { ...settings, NODE_OPTIONS: `--import=${preload}` });
    const account = { login: 'Ayse', password: 'first password' };
    await acceptInvitation(first.fetch, invitationUrl, account.password);
    const { access_token: token } = await signIn(first.fetch, 'ACME', account);
    const setLocale = (locale) =>
      createClient(first.fetch, token).call(profileEndpoints.setLocale, { body: { locale } });
    await setLocale('en');

    writeFileSync(settings.FULL_DISK_WHEN, '');
    await expect(setLocale('tr')).rejects.toThrow();
    expectOneLine(await first.finished, /^error: The embedded database had to stop: .*No space left on device/);

    const second = await serve(['serve'], settings);
    expect(await createClient(second.fetch, token).call(profileEndpoints.me)).toMatchObject({ locale: 'en' });
  });

  it.skipIf(postgresUrl)('seeds the demo once, apart from real data, and again after an interrupted seed', async () => {
    // Nothing is there: the demo must not try it.
    const DATABASE_URL = `postgres://nobody@${encodeURIComponent(root)}/real`;
    const settings = { PORT: '0', DATA_DIR: join(root, 'trial'), DATABASE_URL };
    const folder = join(settings.DATA_DIR, 'demo');
    const admin = demoAccounts.find(({ role }) => role === 'admin')!;

    const first = await serve(['demo'], settings, folder);
    const { access_token: token } = await signIn(first.fetch, 'demo', { demo: admin.login });
    const { page } = await beginSignIn(first.fetch, 'demo', { redirect_uri: 'exp://192.168.1.20:8081/--/signed-in' });
    expect(page.status).toBe(200);
    await first.stop();
    expect(existsSync(join(settings.DATA_DIR, 'database'))).toBe(false);

    const second = await serve(['demo'], settings, folder);
    expect(await createClient(second.fetch, token).call(profileEndpoints.me)).toMatchObject({ login: admin.login });
    expect((await second.stop()).stdout).not.toContain('Making');

    writeFileSync(join(folder, 'seeding'), '');
    const third = await serve(['demo'], settings, folder);
    expect((await createClient(third.fetch, token).attempt(profileEndpoints.me)).status).toBe(401);
    await third.stop();
  });

  it('says in one line that the port is taken, a setting is bad or the database is away', async () => {
    const holder = createServer().listen(0, '127.0.0.1');
    await once(holder, 'listening');
    onTestFinished(() => void holder.close());
    const settings = { DATA_DIR: join(root, 'faults'), PORT: '0' };
    const PORT = String(holder.address().port);
    const DATABASE_URL = `postgres://nobody:hunter2@${encodeURIComponent(root)}/absent`;

    expectOneLine(await run(['serve'], { ...settings, PORT }), new RegExp(`Port ${PORT} is already in use`));
    expectOneLine(await run(['serve'], { ...settings, PORT: 'eighty' }), /PORT must be a whole number/);
    expectOneLine(await run(['serve'], { ...settings, TLS_CERT: root, TLS_KEY: root }), /TLS_CERT and TLS_KEY must/);
    expectOneLine(await run(['serve'], { ...settings, DATABASE_URL }), /^(?!.*hunter2).*database cannot be reached/);
  });
});

describe('settings', () => {
  it.each([
    [{ PUBLIC_URL: 'http://hr.example.com' }, 'PUBLIC_URL must be an https address'],
    [{ PUBLIC_URL: 'hr.example.com' }, 'PUBLIC_URL must be an https address'],
    [{ PUBLIC_URL: 'https://example.com/hr' }, 'with no path'],
    [{ BEHIND_PROXY: 'true' }, 'PUBLIC_URL must be set'],
    [{ BEHIND_PROXY: 'perhaps' }, 'BEHIND_PROXY must be true or false'],
    [{ TLS_CERT: 'cert.pem' }, 'TLS_KEY must be set'],
    [{ DATABASE_URL: 'mysql://db/hr' }, 'DATABASE_URL must look like'],
    ...['a#b', 'a/b', 'a?b', '12#b', '12/b', '12?b'].flatMap((password) => [
      [{ DATABASE_URL: `postgres://hr:${password}@db/hr` }, '%23 %2F %3F'],
      [{ SMTP_URL: `smtps://hr:${password}@mail:465`, MAIL_FROM: 'hr@example.com' }, '%23 %2F %3F'],
    ]),
    [{ PORT: '70000' }, 'PORT must be a whole number'],
  ])('refuses %o', (environment, message) => {
    expect(() => readSettings(environment)).toThrow(message);
  });

  it.each([
    'postgres://hr:a%23b@db:5432/hr?sslmode=verify-full',
    'postgres://hr:a b@c@db/hr',
    'postgres://hr@/hr?host=/run/postgresql',
    'postgres://db/hr?user=hr@example.com',
  ])('accepts the database %s', (DATABASE_URL) => {
    expect(readSettings({ DATABASE_URL })).toMatchObject({ DATABASE_URL });
  });

  it('listens on loopback by default, and treats an empty value as unset', () => {
    expect(readSettings({ PORT: '', PUBLIC_URL: 'https://HR.example.com/' })).toMatchObject({
      PORT: 8443,
      HOST: '127.0.0.1',
      PUBLIC_URL: 'https://hr.example.com',
    });
  });
});
