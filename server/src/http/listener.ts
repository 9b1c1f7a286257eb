import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';

import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { loadCertificate } from './certificate';

export interface Listener {
  port: number;
  /** Absent behind a proxy. */
  certificate?: string;
  /** Requests that came earlier have been waiting for this. */
  serve(handle: http.RequestListener): void;
  /** Stops accepting, and resolves once the requests in progress have finished or run out of time. */
  close(): Promise<void>;
}

// The keep-alive time is longer than that of common proxies, so that they close first.
const timeouts = { keepAliveTimeout: 72_000, headersTimeout: 30_000, requestTimeout: 600_000 };
const drainMs = 10_000;

const listenFaults: Record<string, (settings: Settings) => string> = {
  EADDRINUSE: ({ PORT }) => `Port ${PORT} is already in use. Stop what is using it, or set PORT to another.`,
  EACCES: ({ PORT }) => `This user may not listen on port ${PORT}. Set PORT to 1024 or above.`,
};

/** Takes the port before anything slow starts, so that a taken one is reported at once and port 0 is known. */
export async function listen(settings: Settings): Promise<Listener> {
  const certificate = settings.BEHIND_PROXY ? undefined : await loadCertificate(settings);
  const server = certificate
    ? https.createServer({ ...timeouts, ...certificate, minVersion: 'TLSv1.2' })
    : http.createServer(timeouts);

  const early: Parameters<http.RequestListener>[] = [];
  let handle: http.RequestListener = (...exchange) => void early.push(exchange);
  server.on('request', (request, response) => handle(request, response));

  try {
    await once(server.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new OperatorError(listenFaults[code]?.(settings) ?? `HOST ${settings.HOST} cannot be used: ${message}`);
  }

  return {
    port: (server.address() as AddressInfo).port,
    certificate: certificate?.cert,
    serve(ready) {
      handle = ready;
      early.splice(0).forEach((exchange) => ready(...exchange));
    },
    async close() {
      early.forEach(([request]) => request.destroy());
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), drainMs);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
