import type { Database } from '../db/database';
import { hashSecret } from './secrets';
import { addAttempts, deleteTallies, selectTally, type Tally } from './throttle-queries';

const windowSeconds = 15 * 60;

/** Failures allowed in a window. One address stops long before it could lock the account's owner out elsewhere. */
export const failureLimits = { accountFromAddress: 10, account: 50, address: 100 };

export type Throttled = { retryAfterSeconds: number };

function waitFor({ expires_at }: Tally): Throttled {
  return { retryAfterSeconds: Math.max(1, Math.ceil((Date.parse(expires_at) - Date.now()) / 1000)) };
}

/** Runs `check` unless this account or address has failed too often. */
export async function throttled(
  { unscoped: db }: Database,
  { account, address }: { account: string; address: string },
  check: () => Promise<boolean>,
): Promise<boolean | Throttled> {
  const addressKey = hashSecret(`address ${address}`);
  const accountKey = hashSecret(`account ${account}`);
  const pairKey = hashSecret(`pair ${address} ${account}`);

  const ofAddress = await selectTally(db, addressKey);
  if (ofAddress && ofAddress.attempts >= failureLimits.address) return waitFor(ofAddress);
  // Counted before the check, so that guesses sent all at once cannot outrun the count.
  const ofPair = await addAttempts(db, pairKey, 1, windowSeconds);
  if (ofPair.attempts > failureLimits.accountFromAddress) return waitFor(ofPair);
  const ofAccount = await addAttempts(db, accountKey, 1, windowSeconds);
  if (ofAccount.attempts > failureLimits.account) return waitFor(ofAccount);

  if (!(await check())) {
    await addAttempts(db, addressKey, 1, windowSeconds);
    return false;
  }
  await deleteTallies(db, [pairKey, accountKey]);
  // Mistakes that their owner has put right are not held against the rest of the office.
  const ownMistakes = ofPair.attempts - 1;
  if (ownMistakes > 0) await addAttempts(db, addressKey, -ownMistakes, windowSeconds);
  return true;
}
