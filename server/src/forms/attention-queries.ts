import type { FormListQuery } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { OrgScope } from '../db/scope';

/** Forms, aliased `f`, that an administrator should look at. */
export function attentionFilter(scope: OrgScope, kind: NonNullable<FormListQuery['attention']>): RawBuilder<boolean> {
  switch (kind) {
    case 'needs_approver':
      return sql`(f.status = 'pending' and f.approver_ids = '{}')`;
    case 'uncovered':
      return sql`(f.status = 'pending' and f.uncovered)`;
    case 'overdue':
      return sql`(f.status = 'pending' and f.overdue_on <= ${scope.today})`;
    case 'needs_recount':
      return sql`f.needs_recount`;
  }
}
