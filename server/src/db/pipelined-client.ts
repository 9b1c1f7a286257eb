import pg from 'pg';

const longestWaitMs = 5;

/** Statements that are sent without waiting for each other leave in one packet, and share a round trip. */
export class PipelinedClient extends pg.Client {
  private unanswered = 0;
  private postponed?: { text: string; timer: NodeJS.Timeout };

  constructor(config?: pg.ClientConfig) {
    super({ ...config, pipeline: true });
  }

  /** Whether a statement is still to be answered. */
  get busy(): boolean {
    return this.unanswered > 0;
  }

  async send(statement: pg.QueryConfig): Promise<pg.QueryResult> {
    const { stream } = this.connection;
    // The embedded database has no socket to cork.
    if (stream.writableCorked === 0) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    this.sendPostponed();
    this.unanswered++;
    try {
      return await this.query(statement);
    } finally {
      this.unanswered--;
    }
  }

  /** For a statement whose answer nobody needs. It goes with the next one, or alone if none comes soon. */
  sendEventually(text: string): void {
    this.sendPostponed();
    this.postponed = { text, timer: setTimeout(() => this.sendPostponed(), longestWaitMs) };
  }

  private sendPostponed(): void {
    if (!this.postponed) return;
    const { text, timer } = this.postponed;
    this.postponed = undefined;
    clearTimeout(timer);
    this.send({ text }).catch(() => undefined);
  }
}
