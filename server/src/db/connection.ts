import type pg from 'pg';

import type { Answer, Statement } from './batch';
import type { BatchingClient } from './batching-client';
import { DatabaseUnavailable, sqlState } from './errors';

// Every connection keeps a plan for each name. Statements with many parameters are bulk writes, which rarely repeat.
const preparedLimits = { statements: 600, parameters: 80 };
const statementNames = new Map<string, string>();

export const transactionStatements = {
  // A read sees one snapshot, so a form and its timeline always agree.
  beginRead: 'begin isolation level repeatable read read only',
  beginWrite: 'begin isolation level read committed',
  commit: 'commit',
};
for (const [name, text] of Object.entries(transactionStatements)) statementNames.set(text, name);

function statementName(text: string, parameterCount: number): string | undefined {
  let name = statementNames.get(text);
  if (!name && parameterCount > 0 && parameterCount <= preparedLimits.parameters) {
    if (statementNames.size >= preparedLimits.statements) return undefined;
    name = `s${statementNames.size}`;
    statementNames.set(text, name);
  }
  return name;
}

function statementOf(text: string, values: readonly unknown[] = []): Statement {
  return { text, values, name: statementName(text, values.length) };
}

export type SendQuery = <Row>(text: string, values?: readonly unknown[]) => Promise<Answer<Row>>;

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
  })) as pg.PoolClient & BatchingClient;
  let broken = false;
  const markBroken = (): void => void (broken = true);
  client.on('error', markBroken);
  const release = (): void => {
    client.off('error', markBroken);
    client.release(broken);
  };

  return {
    send: (text, values) =>
      client.send<never>(statementOf(text, values)).catch((error: unknown) => {
        if (/^(08|57P)/.test(sqlState(error) ?? '')) markBroken();
        throw broken ? new DatabaseUnavailable(error) : error;
      }),
    isBusy: () => client.busy,
    release,
    releaseAndCommit() {
      client.sendEventually(statementOf(transactionStatements.commit));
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
