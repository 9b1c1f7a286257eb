import type { Socket } from 'node:net';

import pg from 'pg';

import { sqlState } from './errors';
import { PipelinedClient } from './pipelined-client';

export const connectTimeoutMs = 3000;
const silenceMs = 10_000;
// A machine that vanishes in a transaction must not keep its organisation's lock for hours.
const keepAliveSettings = 'set tcp_keepalives_idle = 20; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 4';

/** A connection to a PostgreSQL server, whose host may be unreachable or vanish. */
export class RemoteClient extends PipelinedClient {
  private readonly config: pg.ClientConfig;

  /** The pool has one time-out for both connecting and queueing, but an unreachable server should fail sooner. */
  constructor(poolConfig?: pg.ClientConfig) {
    const config = { ...poolConfig, connectionTimeoutMillis: connectTimeoutMs };
    super(config);
    this.config = config;
  }

  /**
   * Keep-alive does not notice a host that has vanished while bytes are on their way to it, and a plain time-out would
   * cut honest work short. So after a long silence, a new connection asks whether this one is still being served.
   */
  async watchForSilence(): Promise<void> {
    await this.query(keepAliveSettings);
    const { rows } = await this.query<{ pid: number }>('select pg_backend_pid() as pid');
    const socket = this.connection.stream as Socket;
    socket.setTimeout(silenceMs).on('timeout', async () => {
      if (!this.busy) return;
      const heard = socket.bytesRead;
      const lost = !(await this.isServed(rows[0]!.pid)) && socket.bytesRead === heard;
      if (lost) socket.destroy(new Error('it does not answer'));
      else socket.setTimeout(silenceMs);
    });
  }

  private async isServed(pid: number): Promise<boolean> {
    const probe = new pg.Client({ ...this.config, query_timeout: connectTimeoutMs }).on('error', () => undefined);
    try {
      await probe.connect();
      const { rowCount } = await probe.query(
        `select from pg_stat_activity where pid = $1 and (state not like 'idle%' or state_change > now() - interval '3 s')`,
        [pid],
      );
      return rowCount === 1;
    } catch (error) {
      // A server that refuses one more connection is at least there.
      return sqlState(error) !== undefined;
    } finally {
      void probe.end();
    }
  }
}
