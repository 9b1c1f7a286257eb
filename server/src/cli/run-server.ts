import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import type { RunningServer, ServerOptions } from '../server';

const webFolder = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

/** Serves until Ctrl-C or SIGTERM, then lets the requests in progress finish. */
export async function runServer(options: ServerOptions, onReady: (server: RunningServer) => void): Promise<void> {
  const { startServer } = await import('../server');
  const server = await startServer({ webFolder, ...options });
  const stopAsked = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  // npm passes on a Ctrl-C that the terminal has already sent, and the repeat must not cut the stop short.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  onReady(server);
  await stopAsked;
  await server.close();
}
