import pg from 'pg';

import { type Answer, Batch, type Statement } from './batch';

const longestWaitMs = 5;

/** Gathers the statements that are sent without waiting for each other into one round trip. */
export class BatchingClient extends pg.Client {
  private readonly prepared = new Set<string>();
  private gathering?: Batch;
  private inFlight = false;
  private waitingForCompany?: NodeJS.Timeout;

  /** Whether a statement is still to be answered. */
  get busy(): boolean {
    return this.inFlight || this.gathering !== undefined;
  }

  send<Row>(statement: Statement): Promise<Answer<Row>> {
    if (!this.busy || this.waitingForCompany) process.nextTick(() => this.sendGathered());
    clearTimeout(this.waitingForCompany);
    this.waitingForCompany = undefined;
    return this.gather(statement);
  }

  /** For a statement whose answer nobody needs. It goes with the next one, or alone if none comes soon. */
  sendEventually(statement: Statement): void {
    if (!this.busy) {
      this.waitingForCompany = setTimeout(() => {
        this.waitingForCompany = undefined;
        this.sendGathered();
      }, longestWaitMs);
    }
    this.gather(statement).catch(() => undefined);
  }

  private gather<Row>(statement: Statement): Promise<Answer<Row>> {
    this.gathering ??= new Batch(this.prepared, () => this.sendGathered());
    return this.gathering.add(statement);
  }

  private sendGathered(): void {
    const batch = this.gathering;
    this.gathering = undefined;
    this.inFlight = batch !== undefined;
    if (batch) this.query(batch);
  }
}
