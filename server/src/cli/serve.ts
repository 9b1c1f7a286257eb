import { Command } from 'commander';

import { createLogger } from '../logger';
import { readSettings } from '../settings';
import { runServer } from './run-server';

export const serveCommand = new Command('serve').description('serve real organisations').action(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL ?? 'info');
  await runServer({ settings, logger }, ({ port, services }) =>
    logger.info({ host: settings.HOST, port, url: services.publicUrl }, `Ready at ${services.publicUrl}`),
  );
  logger.info('Stopped');
});
