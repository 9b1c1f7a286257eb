import { setTimeout as sleep } from 'node:timers/promises';

import type { Endpoint } from '@hr-approval/core';
import type pg from 'pg';

import { borrow, type SendQuery } from './connection';
import { sqlState } from './errors';

export type Mode = NonNullable<Endpoint['mode']>;

export interface Transaction {
  send: SendQuery;
  /** Sends a statement without waiting for it. The transaction fails if it does, with what `explain` throws. */
  sendAhead(text: string, values?: readonly unknown[], explain?: (error: unknown) => never): void;
}

// A read sees one snapshot, so a form and its timeline always agree.
const beginRead = 'begin isolation level repeatable read read only';
const beginWrite = 'begin isolation level read committed';
const deadlock = '40P01';
const maxAttempts = 5;
const longestPauseMs = 250;

/** A restructure holds the organisation. Waiting for it inside the database would use up the pool's connections. */
export class OrganisationBusy extends Error {}

/** The work began on rights or settings that have changed. */
export class OutdatedStart extends Error {}

/** Runs `work` in one transaction, again from the start if it loses a deadlock, is outdated or finds its organisation busy. */
export async function transact<T>(pool: pg.Pool, mode: Mode, work: (tx: Transaction) => Promise<T>): Promise<T> {
  for (let deadlocks = 0, pauseMs = 5; ; pauseMs = Math.min(2 * pauseMs, longestPauseMs)) {
    try {
      return await transactOnce(pool, mode, work);
    } catch (error) {
      if (error instanceof OutdatedStart) continue;
      if (error instanceof OrganisationBusy) await sleep(pauseMs);
      else if (sqlState(error) !== deadlock || ++deadlocks === maxAttempts) throw error;
    }
  }
}

async function transactOnce<T>(pool: pg.Pool, mode: Mode, work: (tx: Transaction) => Promise<T>): Promise<T> {
  const connection = await borrow(pool);
  const unawaited: Promise<unknown>[] = [];
  let open = true;

  // A straggler must never run on the connection once it serves someone else.
  const send: SendQuery = (text, values) =>
    open ? connection.send(text, values) : Promise.reject(new Error('The transaction has ended.'));
  const sendAhead: Transaction['sendAhead'] = (text, values, explain) => {
    const sent = send(text, values).catch(explain);
    sent.catch(() => undefined);
    unawaited.push(sent);
  };
  const end = (statement: 'commit' | 'rollback'): Promise<pg.QueryResult> => {
    const ended = connection.send(statement);
    ended.then(connection.release, connection.release);
    return ended;
  };

  let result: T;
  try {
    sendAhead(mode === 'read' ? beginRead : beginWrite);
    result = await work({ send, sendAhead });
  } catch (error) {
    void end('rollback');
    throw error;
  } finally {
    open = false;
  }

  if (mode === 'read' && !connection.isBusy()) {
    connection.releaseAndCommit();
    return result;
  }
  const committed = end('commit');
  await Promise.all(unawaited);
  if ((await committed).command !== 'COMMIT') {
    throw new Error('The transaction was rolled back, because an earlier statement failed.');
  }
  return result;
}
