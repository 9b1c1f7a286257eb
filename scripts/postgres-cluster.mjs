import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { freePorts, loopback } from './free-ports.mjs';

const exec = promisify(execFile);
const debianFolder = '/usr/lib/postgresql';

function programFolder() {
  const debian = existsSync(debianFolder)
    ? readdirSync(debianFolder).map((version) => join(debianFolder, version, 'bin'))
    : [];
  const found = [...process.env.PATH.split(delimiter), ...debian].find((folder) => existsSync(join(folder, 'pg_ctl')));
  if (!found) throw new Error('PostgreSQL 15 or later is needed: install it, or put its pg_ctl on PATH.');
  return found;
}

/** A throwaway PostgreSQL server on loopback, as durable as a real one. `settings` go to its command line. */
export async function startCluster(settings = {}) {
  const programs = programFolder();
  // Not under TMPDIR, which the postgres user may be unable to enter.
  const folder = await mkdtemp('/tmp/hr-postgres-');
  const [data, passwordFile, password] = [join(folder, 'data'), join(folder, 'password'), randomUUID()];
  await writeFile(passwordFile, password);
  const asRoot = process.getuid() === 0;
  if (asRoot) await exec('chown', ['-R', 'postgres', folder]);
  const run = (program, ...args) => {
    const [command, ...rest] = [
      ...(asRoot ? ['runuser', '-u', 'postgres', '--'] : []),
      join(programs, program),
      ...args,
    ];
    return exec(command, rest, { cwd: folder });
  };

  const { port } = await freePorts(['port']);
  const options = Object.entries({ ...settings, port, listen_addresses: loopback, unix_socket_directories: folder })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => run('pg_ctl', 'start', '--wait', '-D', data, '-l', join(folder, 'log'), '-o', options);
  /** With no checkpoint, so the next start recovers as after a crash. */
  const crash = () => run('pg_ctl', 'stop', '--wait', '-D', data, '-m', 'immediate');

  await run(
    'initdb',
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'scram-sha-256',
    '--pwfile',
    passwordFile,
    '-E',
    'UTF8',
    '--no-locale',
  );
  await start();
  return {
    url: `postgres://postgres:${password}@${loopback}:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rm(folder, { recursive: true, force: true })),
  };
}
