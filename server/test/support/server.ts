import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Endpoint } from '@hr-approval/core';
import { Agent } from 'undici';

import type { Database } from '../../src/db/database';
import type { JobName } from '../../src/jobs/schedule';
import { createLogger } from '../../src/logger';
import { startServer, type ServerOptions } from '../../src/server';
import type { Services } from '../../src/services';
import { readSettings } from '../../src/settings';
import { createClient, type Client, type Fetch } from './client';
import { createCompany, type Company, type CompanySpec } from './company';
import { createTestDatabase, postgresUrl } from './postgres';

/** Where every test's clock starts unless it says otherwise, so that no test depends on the day it is run: a Wednesday. */
export const testStart = '2027-01-06T09:00:00Z';

export interface TestServerOptions extends Omit<ServerOptions, 'settings' | 'logger' | 'inMemory' | 'clock'> {
  /** Environment variables. With `DATABASE_URL`, this server shares another's database. */
  settings?: Record<string, string | undefined>;
  /** Where the clock starts, in place of `testStart`. */
  now?: string | Date;
}

/** As a client, it sends no token. */
export interface TestServer extends Client {
  url: string;
  /** Unset on PGlite. */
  databaseUrl?: string;
  database: Database;
  services: Services;
  endpoints: Endpoint[];
  certificate?: string;
  /** Every line logged so far. Errors are printed as well. */
  logLines: string[];
  company<Key extends string = never>(spec?: CompanySpec<Key>): Promise<Company<Key>>;
  withToken(token: string): Client;
  /** Periodic jobs run only through this. */
  runJob(name: JobName): Promise<void>;
  /** Moves `scope.now`, which runs on from there; null puts it back. Tokens expire by the real time. */
  setClock(now: string | Date | null): void;
  now(): Date;
  close(): Promise<void>;
}

/** A `fetch` that trusts the server's certificate, takes paths, and does not follow redirects. */
export function trustingFetch(url: string, certificate?: string): Fetch & { close(): Promise<void> } {
  const dispatcher = new Agent({ connect: { ca: certificate } });
  const send: Fetch = (path, init) =>
    fetch(new URL(path, url), { redirect: 'manual', ...init, dispatcher } as RequestInit);
  return Object.assign(send, { close: () => dispatcher.destroy() });
}

/** The real server over HTTPS on a free loopback port, with a database of its own. */
export async function startTestServer({
  settings: given,
  now = testStart,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'hr-test-'));
  const ownDatabase = postgresUrl && !given?.DATABASE_URL ? await createTestDatabase() : undefined;
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, DATABASE_URL: ownDatabase?.url, ...given });

  const offsetTo = (time: string | Date) => new Date(time).getTime() - Date.now();
  const firstOffset = offsetTo(now);
  let clockOffset = firstOffset;
  const clock = () => new Date(Date.now() + clockOffset);

  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (line.startsWith('{"level":"error"')) console.error(line);
    },
  });

  const running = await startServer({
    withoutJobs: true,
    ...options,
    settings,
    logger,
    inMemory: !settings.DATABASE_URL,
    clock,
  });
  const { services, endpoints, certificate } = running;
  const url = `${certificate ? 'https' : 'http'}://localhost:${running.port}`;
  const fetch = trustingFetch(url, certificate);

  return {
    ...createClient(fetch),
    url,
    databaseUrl: settings.DATABASE_URL,
    database: services.database,
    services,
    endpoints,
    certificate,
    logLines,
    company: (spec = {}) => createCompany(services.database, fetch, spec),
    withToken: (token) => createClient(fetch, token),
    runJob: (name) => running.jobs.run(name),
    setClock: (time) => void (clockOffset = time === null ? firstOffset : offsetTo(time)),
    now: clock,
    async close() {
      // This ends the client's connections too, after any reply that is still on its way.
      await running.close();
      await ownDatabase?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
