import { sql } from 'kysely';

import type { Database } from '../db/database';

/** Deletes expired tokens and throttles, and idempotency keys that are over a day old. For the periodic job. */
export async function deleteExpired(database: Database): Promise<void> {
  await sql`delete from oidc_records where expires_at < now()`.execute(database.unscoped);
  await sql`delete from throttles where expires_at < now()`.execute(database.unscoped);
  for (const orgId of await database.organisationIds()) {
    await database.inOrganisation({ orgId, mode: 'write' }, ({ db }) =>
      sql`delete from idempotency_keys where org_id = ${orgId} and created_at < now() - interval '1 day'`.execute(db),
    );
  }
}
