import { attentionKinds, type AuditRecord, type Overview } from '@hr-approval/core';
import { sql } from 'kysely';

import type { Scope } from '../db/scope';
import { fullyReadableBy, readableBy } from '../forms/access-queries';
import { attentionFilter } from '../forms/attention-queries';
import { hasGap, inSignInState } from '../people/filter-queries';

type Findings = Omit<Overview, 'year' | 'inactiveSteps'>;

/** `years` are those that should be ready by now, in order. */
export async function selectFindings(scope: Scope, years: number[]): Promise<Findings> {
  const readable = readableBy(scope.caller);
  const formCounts = attentionKinds.map(
    (kind) =>
      sql`${sql.lit(kind)}, (select count(*) from forms f where ${attentionFilter(scope, kind)} and ${readable})`,
  );
  const { rows } = await sql<Findings>`
    select
      exists (select from forms f where f.status <> 'draft' and ${readable}) as "inUse",
      json_build_object(${sql.join(formCounts)}) as forms,
      (select count(*) from users where active) as people,
      (select count(*) from users u where ${hasGap(scope, 'no_manager')}) as "withoutManager",
      (select count(*) from users u where ${hasGap(scope, 'no_entitlement')}) as "withoutEntitlement",
      (select count(*) from users u where u.active and ${inSignInState(scope, 'none')}) as uninvited,
      exists (select from users where active and roles && '{hr,admin}' and 'hr' = any(roles)) as "hasHr",
      array(
        select year from unnest(${years}::int[]) year
        where not exists (select from holidays where date between make_date(year, 1, 1) and make_date(year, 12, 31))
      ) as "yearsWithoutHolidays",
      (select min(due) from unnest(${years}::int[]) due where exists (
        select from leave_balances b where year in (due - 1, due)
        group by user_id having max(year) < due and (select active from users where id = b.user_id))) as "yearToOpen"`.execute(
    scope.db,
  );
  return rows[0]!;
}

export async function selectAudit(
  { db, caller }: Scope,
  before: string | undefined,
  limit: number,
): Promise<AuditRecord[]> {
  const { rows } = await sql<AuditRecord>`
    select id, at, actor_id as "actorId", actor_name as "actorName", action, target_id as "targetId",
      target_name as "targetName", form_id as "formId", reason, before, after
    from audit_log a
    where (a.form_id is null or (select ${fullyReadableBy(caller)} from forms f where f.id = a.form_id))
      ${before ? sql`and a.id < ${before}` : sql``}
    order by id desc limit ${limit}`.execute(db);
  return rows;
}
