import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { profileEndpoints } from '@hr-approval/core';
import { expect, onTestFinished, test } from 'vitest';

import { acceptInvitation, createClient, signIn } from '../support';
import { startCommand, whenServing } from '../support/command-line';

const checkout = fileURLToPath(new URL('../../..', import.meta.url));
// npm tells the scripts that it runs which workspace they are in, and would carry that into these installs.
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD|NODE_ENV)/.test(name)));
const npm = (cwd, ...args) => execFileSync('npm', [...args, '--loglevel=error'], { cwd, env, encoding: 'utf8' });

const sources = {
  'npm pack': (folder) => join(folder, npm(checkout, 'pack', '--pack-destination', folder).trim().split('\n').at(-1)),
  'a git URL': () => `git+${pathToFileURL(checkout)}`,
};

test.each(Object.keys(sources))('installed from %s, it serves the demo and a real organisation', async (source) => {
  const folder = mkdtempSync(join(tmpdir(), 'hr-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', sources[source](folder));
  expect(readdirSync(join(folder, 'node_modules')).filter((name) => /expo|react|metro|tsdown/.test(name))).toEqual([]);

  const executable = join(folder, 'node_modules/.bin/hr-approval');
  const DATA_DIR = join(folder, 'data');
  const start = (args) => {
    const command = startCommand(args.split(' '), { PORT: '0', DATA_DIR }, executable);
    onTestFinished(async () => void (await command.stop('SIGKILL')));
    return command;
  };
  const nameOf = async (fetch, code, form) =>
    (await createClient(fetch, (await signIn(fetch, code, form)).access_token).call(profileEndpoints.me)).displayName;

  const demo = await whenServing(start('demo'), join(DATA_DIR, 'demo'));
  expect(await nameOf(demo, 'DEMO', { demo: '1001' })).toBe('Elif Kaya');
  expect(existsSync(join(DATA_DIR, 'database'))).toBe(false);

  const created = await start(
    'org create --code ACME --name Acme --timezone Europe/Istanbul --admin-name Ayşe --admin-login ayse --json',
  ).finished;
  const served = await whenServing(start('serve'), DATA_DIR);
  await acceptInvitation(served, JSON.parse(created.stdout).invitationUrl, 'sample passphrase');
  expect(await nameOf(served, 'ACME', { login: 'ayse', password: 'sample passphrase' })).toBe('Ayşe');

  for (const fetch of [demo, served]) {
    const [, script] = /src="([^"]+entry[^"]+)"/.exec(await (await fetch('/app/')).text());
    expect((await fetch(script)).headers.get('content-type')).toContain('javascript');
  }
});
