import type pg from 'pg';

import { DatabaseUnavailable, sqlState } from './errors';
import type { PipelinedClient } from './pipelined-client';

// Every connection keeps a plan for each name. Statements with many parameters are bulk writes, which rarely repeat.
const preparedLimits = { statements: 600, parameters: 80 };
const statementNames = new Map<string, string>();

function statementName(text: string, parameterCount: number): string | undefined {
  let name = statementNames.get(text);
  if (!name && parameterCount > 0 && parameterCount <= preparedLimits.parameters) {
    if (statementNames.size >= preparedLimits.statements) return undefined;
    name = `s${statementNames.size}`;
    statementNames.set(text, name);
  }
  return name;
}

export type SendQuery = <Row>(text: string, values?: readonly unknown[]) => Promise<pg.QueryResult<Row & object>>;

/** A connection borrowed from the pool. Statements sent without waiting for each other share one round trip. */
export interface Connection {
  send: SendQuery;
  /** Whether a statement is still to be answered. */
  isBusy(): boolean;
  release(): void;
  /** Gives it back at once. The commit shares the next borrower's round trip, so it is only for one that cannot fail. */
  releaseAndCommit(): void;
}

export async function borrow(pool: pg.Pool): Promise<Connection> {
  const client = (await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailable(error);
  })) as pg.PoolClient & PipelinedClient;
  let broken = false;
  const markBroken = (): void => void (broken = true);
  client.on('error', markBroken);
  const release = (): void => {
    client.off('error', markBroken);
    client.release(broken);
  };

  return {
    send: (text, values = []) =>
      client.send({ text, values: [...values], name: statementName(text, values.length) }).catch((error: unknown) => {
        if (/^(08|57P)/.test(sqlState(error) ?? '')) markBroken();
        throw broken ? new DatabaseUnavailable(error) : error;
      }),
    isBusy: () => client.busy,
    release,
    releaseAndCommit() {
      client.sendEventually('commit');
      release();
    },
  };
}

/** Sends each statement in a transaction of its own. */
export function sendAlone(pool: pg.Pool): SendQuery {
  return async (text, values) => {
    const connection = await borrow(pool);
    return connection.send<never>(text, values).finally(connection.release);
  };
}
