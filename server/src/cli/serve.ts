import cluster from 'node:cluster';

import { Command } from 'commander';

import { batchedOutput, createLogger } from '../logger';
import { readSettings } from '../settings';
import { runServer } from './run-server';
import { type Address, runsJobs, superviseWorkers } from './workers';

export const serveCommand = new Command('serve').description('serve real organisations').action(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL ?? 'info', batchedOutput());
  const logReady = (address: Address): void =>
    logger.info({ host: settings.HOST, ...address }, `Ready at ${address.url}`);
  const serve = (onReady: (address: Address) => unknown): Promise<void> =>
    runServer({ settings, logger, withoutJobs: !runsJobs() }, ({ port, services }) =>
      onReady({ port, url: services.publicUrl }),
    );

  if (cluster.worker) {
    await serve((address) => process.send?.(address));
    cluster.worker.disconnect();
    return;
  }
  if (settings.WORKERS === 1) await serve(logReady);
  else if (!(await superviseWorkers(settings, logger, logReady))) process.exitCode = 1;
  logger.info('Stopped');
});
