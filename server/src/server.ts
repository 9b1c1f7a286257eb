import type { Endpoint } from '@hr-approval/core';
import type { Logger } from 'pino';

import { isBackupRunning } from './backup/queries';
import type { Database } from './db/database';
import { databaseLocation, openDatabase } from './db/open-database';
import { buildApp, type AppOptions } from './http/app';
import { listen } from './http/listener';
import { JobRunner } from './jobs/runner';
import { type JobName, schedule } from './jobs/schedule';
import { Mailer } from './mail/mailer';
import { openTransport } from './mail/transport';
import type { Services } from './services';
import { publicUrlOf, type Settings } from './settings';
import { openFileStore } from './storage/file-store';

export interface ServerOptions extends AppOptions {
  settings: Settings;
  logger: Logger;
  /** Uses a throwaway database, whatever the settings name. */
  inMemory?: boolean;
  clock?: () => Date;
  /** Periodic jobs then run only when `jobs.run` is called. */
  withoutJobs?: boolean;
  /** Runs before the first request is answered. */
  prepare?: (services: Services) => Promise<void>;
}

export interface RunningServer {
  services: Services;
  endpoints: Endpoint[];
  jobs: JobRunner<JobName>;
  port: number;
  certificate?: string;
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger, clock } = options;
  const listener = await listen(settings);
  let database: Database | undefined;
  try {
    const publicUrl = publicUrlOf(settings, listener.port);
    const location = options.inMemory ? 'memory' : databaseLocation(settings);
    const { SMTP_URL, MAIL_FROM } = settings;
    const transport = SMTP_URL && MAIL_FROM ? await openTransport(SMTP_URL, MAIL_FROM) : undefined;
    database = await openDatabase(location, { logger, publicUrl, clock, sendsMail: transport !== undefined });
    const mailer = transport && new Mailer(database, transport, logger);
    const { unscoped } = database;
    const files = await openFileStore(settings, () => isBackupRunning(unscoped));
    const services: Services = { database, files, mailer, settings, logger, publicUrl };
    await options.prepare?.(services);

    const { app, api } = await buildApp(services, options);
    listener.serve(app.routing);
    const jobs = new JobRunner(services, schedule);
    if (!options.withoutJobs) jobs.start();
    return {
      services,
      jobs,
      endpoints: api.endpoints,
      port: listener.port,
      certificate: listener.certificate,
      async close() {
        const drained = listener.close();
        // Again and again, since a stream may be opening at this moment.
        const cutting = setInterval(() => api.cutStreams(), 20);
        await Promise.all([drained, jobs.stop(), mailer?.close()]);
        clearInterval(cutting);
        await app.close();
        await services.database.close();
      },
    };
  } catch (error) {
    await listener.close();
    await database?.close();
    throw error;
  }
}
