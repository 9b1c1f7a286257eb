import cluster from 'node:cluster';
import { once } from 'node:events';

import type { Logger } from 'pino';

import { loadCertificate } from '../http/certificate';
import type { Settings } from '../settings';

/** Where a server answers. */
export interface Address {
  port: number;
  url: string;
}

const replaceAfterMs = 1000;
// On a large machine V8 lets each heap grow to four times what is live before it collects.
const heapFlag = '--heap-growing-percent=50';

/** Periodic jobs are safe in every process, but one on each machine is enough. */
export function runsJobs(): boolean {
  return cluster.isPrimary || process.env.HR_APPROVAL_WORKER === '0';
}

/** Keeps `WORKERS` copies of this command serving until Ctrl-C or SIGTERM. False if they could not start. */
export async function superviseWorkers(
  settings: Settings,
  logger: Logger,
  onReady: (address: Address) => void,
): Promise<boolean> {
  // Made here, or each worker would make its own.
  if (!settings.BEHIND_PROXY) await loadCertificate(settings);
  cluster.setupPrimary({ execArgv: [...process.execArgv, heapFlag] });

  let phase: 'starting' | 'serving' | 'stopping' = 'starting';
  const workers = (): NonNullable<typeof cluster.worker>[] =>
    Object.values(cluster.workers ?? {}).filter((worker) => worker !== undefined);
  const stop = (): void => {
    phase = 'stopping';
    for (const worker of workers()) worker.process.kill('SIGTERM');
  };
  const stopAsked = new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve(stop()));
  });

  /** Undefined if the worker ends before it is ready. */
  function start(slot: number): Promise<Address | undefined> {
    const worker = cluster.fork({ HR_APPROVAL_WORKER: String(slot) });
    // A message to a worker that has just died. Its exit is dealt with below.
    worker.on('error', () => undefined);
    return new Promise((resolve) => {
      worker.once('message', resolve).once('exit', (code, signal) => {
        resolve(undefined);
        if (phase === 'starting') stop();
        if (phase === 'stopping') return;
        logger.error({ workerPid: worker.process.pid, code, signal }, 'A worker ended, and will be replaced');
        setTimeout(() => phase === 'serving' && void start(slot), replaceAfterMs);
      });
    });
  }

  // The first goes alone, so that a taken port or an unreachable database is reported once.
  const address = await start(0);
  const others = address ? Array.from({ length: settings.WORKERS - 1 }, (_, index) => start(index + 1)) : [];
  const started = (await Promise.all(others)).every(Boolean) && address !== undefined;
  if (started && phase === 'starting') {
    phase = 'serving';
    onReady(address);
    await stopAsked;
  }
  await Promise.all(workers().map((worker) => worker.isDead() || once(worker.process, 'exit')));
  return started;
}
