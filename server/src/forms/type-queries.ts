import type { FormType } from '@hr-approval/core';
import { sql } from 'kysely';

import type { Scope } from '../db/scope';

export async function startableTypes({ db, caller }: Scope): Promise<FormType[]> {
  const { rows } = await sql<FormType>`
    select id, org_id as "orgId", kind, name, active from form_types
    where active and (kind = 'leave' or ${caller.roles.includes('approver')}::boolean
      or (select team_size > 0 from users where id = ${caller.id}))
    order by kind desc`.execute(db);
  return rows;
}
