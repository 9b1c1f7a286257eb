import { Refusal } from '@hr-approval/core';
import { LRUCache } from 'lru-cache';

import type { Caller, OrgScope } from './scope';
import { OrganisationBusy, OutdatedStart, type Mode, type Transaction } from './transaction';

export interface Entry {
  mode: Mode;
  orgId?: string;
  userId?: string;
  tokenHash?: string;
  replayId?: string;
  now?: Date;
}

export type Entered = Pick<OrgScope, 'org' | 'today'> & { caller: Caller | null; sealedReply: string | null };

/** The answer stays text, so that two can be compared. */
async function askToEnter({ send }: Transaction, entry: Entry, now: Date): Promise<string> {
  const { rows } = await send<{ answer: string | null }>('select enter_scope($1, $2, $3, $4, $5, $6)::text as answer', [
    entry.tokenHash,
    entry.orgId,
    entry.userId,
    entry.mode,
    now.toISOString(),
    entry.replayId,
  ]);
  const answer = rows[0]?.answer;
  if (answer === '"busy"') throw new OrganisationBusy();
  if (answer) return answer;
  if (entry.tokenHash || entry.userId) throw new Refusal('unauthenticated', 'This sign-in has ended. Sign in again.');
  throw new Refusal('not_found', 'There is no such organisation.');
}

/**
 * Every transaction asks the database who its caller is. To save a round trip, work starts on the token's last answer,
 * but gets no rows and has no result until the new answer has proved to be the same. If it differs, all starts again.
 */
export class Entrance {
  private readonly lastAnswers = new LRUCache<string, string>({ max: 5000 });

  async enter<T>(
    tx: Transaction,
    entry: Entry,
    now: Date,
    work: (tx: Transaction, entered: Entered) => Promise<T>,
  ): Promise<T> {
    const { tokenHash } = entry;
    const asked = askToEnter(tx, entry, now);
    const expected = tokenHash && this.lastAnswers.get(tokenHash);
    if (!expected) {
      const answer = await asked;
      const entered = JSON.parse(answer) as Entered;
      if (tokenHash && !entered.sealedReply) this.lastAnswers.set(tokenHash, answer);
      return work(tx, entered);
    }

    const confirmed = asked
      .then((answer) => (answer === expected ? undefined : Promise.reject(new OutdatedStart())))
      .catch((error: unknown) => {
        this.lastAnswers.delete(tokenHash);
        throw error;
      });
    const send: Transaction['send'] = (text, values) =>
      Promise.all([tx.send<never>(text, values), confirmed]).then(([result]) => result);
    const working = work({ ...tx, send }, JSON.parse(expected) as Entered);
    await Promise.allSettled([confirmed, working]);
    await confirmed;
    return working;
  }
}
