import type { Endpoint } from '@hr-approval/core';
import type { Logger } from 'pino';

import type { Database } from './db/database';
import { databaseLocation, openDatabase } from './db/open-database';
import { buildApp, type AppOptions } from './http/app';
import { listen } from './http/listener';
import type { Services } from './services';
import { publicUrlOf, type Settings } from './settings';
import { openFileStore } from './storage/file-store';

export interface ServerOptions extends AppOptions {
  settings: Settings;
  logger: Logger;
  /** Uses a throwaway database, whatever the settings name. */
  inMemory?: boolean;
  clock?: () => Date;
  /** Runs before the first request is answered. */
  prepare?: (services: Services) => Promise<void>;
}

export interface RunningServer {
  services: Services;
  endpoints: Endpoint[];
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
    database = await openDatabase(location, { logger, publicUrl, clock });
    const services: Services = { database, files: await openFileStore(settings), settings, logger, publicUrl };
    await options.prepare?.(services);

    const { app, api } = await buildApp(services, options);
    listener.serve(app.routing);
    return {
      services,
      endpoints: api.endpoints,
      port: listener.port,
      certificate: listener.certificate,
      async close() {
        const drained = listener.close();
        api.cutStreams();
        await drained;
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
