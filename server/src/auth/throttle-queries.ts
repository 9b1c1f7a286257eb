import { sql, type Kysely } from 'kysely';

import type { Tables } from '../db/tables';

export interface Tally {
  attempts: number;
  expires_at: string;
}

/** Adds to a key's count. The count starts again once `windowSeconds` have passed since its first attempt. */
export async function addAttempts(
  db: Kysely<Tables>,
  key: string,
  count: number,
  windowSeconds: number,
): Promise<Tally> {
  const { rows } = await sql<Tally>`
    insert into throttles as t values (${key}, greatest(${count}, 0), now() + make_interval(secs => ${windowSeconds}))
    on conflict (key) do update set
      attempts = case when t.expires_at > now() then greatest(t.attempts + ${count}, 0) else excluded.attempts end,
      expires_at = case when t.expires_at > now() then t.expires_at else excluded.expires_at end
    returning attempts, expires_at`.execute(db);
  return rows[0]!;
}

export function selectTally(db: Kysely<Tables>, key: string): Promise<Tally | undefined> {
  return db
    .selectFrom('throttles')
    .select(['attempts', 'expires_at'])
    .where('key', '=', key)
    .where('expires_at', '>', sql<string>`now()`)
    .executeTakeFirst();
}

export async function deleteTallies(db: Kysely<Tables>, keys: string[]): Promise<void> {
  await db.deleteFrom('throttles').where('key', 'in', keys).execute();
}
