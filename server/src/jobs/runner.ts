import { setTimeout as sleep } from 'node:timers/promises';

import type { Services } from '../services';

/** Work that repeats. Every server runs it, so it must be safe to run twice at the same moment. */
export interface Job {
  everyMs: number;
  once?(services: Services): Promise<unknown>;
  forOrganisation?(services: Services, orgId: string): Promise<unknown>;
}

const firstRunMs = 10_000;

export class JobRunner<Name extends string = string> {
  private readonly stopping = new AbortController();
  private loops: Promise<void>[] = [];

  constructor(
    private readonly services: Services,
    private readonly jobs: Record<Name, Job>,
  ) {}

  start(): void {
    this.loops = (Object.keys(this.jobs) as Name[]).map((name) => this.repeat(name));
  }

  /** Runs a job now. Failures are logged, and one organisation's does not stop the others. */
  async run(name: Name): Promise<void> {
    const { services } = this;
    const { once, forOrganisation } = this.jobs[name];
    const report = (orgId?: string) => (error: unknown) =>
      void services.logger.error({ err: error, job: name, orgId }, 'A job failed');

    await once?.(services).catch(report());
    if (!forOrganisation) return;
    for (const orgId of (await services.database.organisationIds().catch(report())) ?? []) {
      if (this.stopping.signal.aborted) return;
      await forOrganisation(services, orgId).catch(report(orgId));
    }
  }

  /** Resolves once the step in progress has finished. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
  }

  private async repeat(name: Name): Promise<void> {
    const { everyMs } = this.jobs[name];
    const waited = (ms: number): Promise<boolean> =>
      sleep(ms, true, { signal: this.stopping.signal }).catch(() => false);
    for (let ms = Math.min(firstRunMs, everyMs); await waited(ms); ms = everyMs) await this.run(name);
  }
}
