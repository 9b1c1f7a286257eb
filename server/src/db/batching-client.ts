import pg from 'pg';

import { type Answer, Batch, type Statement } from './batch';

/** Gathers the statements that are sent without waiting for each other into one round trip. */
export class BatchingClient extends pg.Client {
  private readonly prepared = new Set<string>();
  private gathering?: Batch;
  private inFlight = false;

  /** Whether a statement is still to be answered. */
  get busy(): boolean {
    return this.inFlight || this.gathering !== undefined;
  }

  send<Row>(statement: Statement): Promise<Answer<Row>> {
    if (!this.busy) process.nextTick(() => this.sendGathered());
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
