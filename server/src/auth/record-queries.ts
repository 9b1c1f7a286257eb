import { sql, type Insertable, type Kysely } from 'kysely';

import { jsonb } from '../db/json';
import type { Tables } from '../db/tables';

type Db = Kysely<Tables>;

const refreshGraceSeconds = 60;

export async function upsertRecord(db: Db, record: Insertable<Tables['oidc_records']>): Promise<void> {
  const row = { ...record, payload: jsonb(record.payload) };
  await db
    .insertInto('oidc_records')
    .values(row)
    .onConflict((conflict) => conflict.column('id_hash').doUpdateSet(row))
    .execute();
}

/**
 * A code is spent once it is used. A refresh token is spent only when the sign-in has gone on without it: another of
 * its tokens was used since this one was issued, over a minute ago. So a lost reply can be retried at any time, while
 * of two holders of one sign-in, the second to come back ends it.
 */
export async function selectRecord(
  db: Db,
  model: string,
  idHash: string,
): Promise<{ payload: object; spent: boolean } | undefined> {
  const { rows } = await sql<{ payload: object; spent: boolean }>`
    select payload, case
      when model = 'RefreshToken' then exists (
        select from oidc_records other
        where other.grant_hash = r.grant_hash and other.model = r.model and other.id_hash <> r.id_hash
          and other.consumed_at > r.created_at
          and other.consumed_at < now() - make_interval(secs => ${refreshGraceSeconds})
      )
      else consumed_at is not null
    end as spent
    from oidc_records r where id_hash = ${idHash} and model = ${model} and expires_at > now()`.execute(db);
  return rows[0];
}

/** False when it had been used before. */
export async function consumeRecord(db: Db, idHash: string): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update oidc_records set consumed_at = clock_timestamp() where id_hash = ${idHash} and consumed_at is null
  `.execute(db);
  return numAffectedRows === 1n;
}

export function deleteRecord(
  db: Db,
  idHash: string,
): Promise<{ org_id: string | null; user_id: string | null } | undefined> {
  return db
    .deleteFrom('oidc_records')
    .where('id_hash', '=', idHash)
    .returning(['org_id', 'user_id'])
    .executeTakeFirst();
}

/** The key under this name. When several processes make one at the same time, the first wins for all. */
export async function keptKey<Key>(db: Db, name: string, make: () => Promise<Key>): Promise<Key> {
  const kept = db.selectFrom('server_keys').select('value').where('name', '=', name);
  const existing = await kept.executeTakeFirst();
  if (existing) return existing.value as Key;
  await db
    .insertInto('server_keys')
    .values({ name, value: jsonb(await make()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await kept.executeTakeFirstOrThrow()).value as Key;
}
