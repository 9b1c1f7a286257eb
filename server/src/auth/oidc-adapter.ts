import type { Adapter, AdapterFactory, AdapterPayload } from 'oidc-provider';

import type { Database } from '../db/database';
import { sqlState, violatedConstraint } from '../db/errors';
import type { OidcLibrary } from './oidc-library';
import { consumeRecord, deleteRecord, selectRecord, upsertRecord } from './record-queries';
import { hashSecret } from './secrets';

/** The `sub` of a person's tokens. */
export function accountIdOf(orgId: string, userId: string): string {
  return `${orgId}.${userId}`;
}

export function parseAccountId(accountId: string): { orgId: string; userId: string } {
  const [orgId = '', userId = ''] = accountId.split('.');
  return { orgId, userId };
}

const nothing = async (): Promise<undefined> => undefined;

const keepsNothing: Adapter = {
  upsert: nothing,
  find: nothing,
  findByUid: nothing,
  findByUserCode: nothing,
  consume: nothing,
  destroy: nothing,
  revokeByGrantId: nothing,
};

const unstorableText = ['22P05', '22P02'];

/**
 * Browser sessions are not kept, so the page always asks who is signing in: a shared phone never lets the next person
 * in, and one organisation's sign-in is never taken for another's.
 */
export function databaseAdapter(database: Database, { errors }: OidcLibrary): AdapterFactory {
  const db = database.unscoped;

  async function destroy(id: string): Promise<void> {
    const deleted = await deleteRecord(db, hashSecret(id));
    if (deleted?.org_id && deleted.user_id) {
      database.announcements.publish(deleted.org_id, [{ userIds: [deleted.user_id] }]);
    }
  }

  const storing = (model: string): Adapter => ({
    ...keepsNothing,

    async upsert(id, payload, expiresIn = 0) {
      const accountId = payload.accountId ?? payload.result?.login?.accountId;
      const owner = accountId ? parseAccountId(accountId) : undefined;
      try {
        await upsertRecord(db, {
          model,
          id_hash: hashSecret(id),
          payload: { ...payload, jti: undefined },
          grant_hash: payload.grantId ? hashSecret(payload.grantId) : null,
          org_id: owner?.orgId ?? null,
          user_id: owner?.userId ?? null,
          expires_at: new Date(Date.now() + expiresIn * 1000),
        });
      } catch (error) {
        if (violatedConstraint(error) === 'needs_grant') throw new errors.InvalidGrant('the sign-in has ended');
        if (unstorableText.includes(sqlState(error) ?? '')) throw new errors.InvalidRequest('a parameter is not text');
        throw error;
      }
    },

    async find(id): Promise<AdapterPayload | undefined> {
      const record = await selectRecord(db, model, hashSecret(id));
      return record && { ...record.payload, jti: id, consumed: record.spent || undefined };
    },

    async consume(id) {
      const first = await consumeRecord(db, hashSecret(id));
      if (!first && model === 'AuthorizationCode') throw new errors.InvalidGrant('authorization code already consumed');
    },

    destroy,
    revokeByGrantId: destroy,
  });

  return (model) => (model === 'Session' || model === 'Client' ? keepsNothing : storing(model));
}
