import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { OrgScope } from '../db/scope';

/** Tokens and throttles, of every organisation. */
export async function deleteExpired(database: Database): Promise<void> {
  await sql`delete from oidc_records where expires_at < now()`.execute(database.unscoped);
  await sql`delete from throttles where expires_at < now()`.execute(database.unscoped);
}

export async function deleteOldIdempotencyKeys({ db, org }: OrgScope): Promise<void> {
  await sql`delete from idempotency_keys where org_id = ${org.id} and created_at < now() - interval '1 day'`.execute(
    db,
  );
}
