import { type Colleague, type Language, type Me, type NamedCalendar, type PageQuery } from '@hr-approval/core';
import { sql } from 'kysely';

import { authSubject } from '../auth/credential-queries';
import type { OrgScope, Scope } from '../db/scope';
import { holdsWords } from '../people/filter-queries';
import { leadersUnder } from '../people/tree-queries';

export async function loadProfile({ db, caller }: Scope): Promise<Me> {
  const { rows } = await sql<Me>`
    select u.id, u.org_id as "orgId", ${authSubject} as "authSubject", u.display_name as "displayName", u.login, u.unit_id as "unitId",
      u.manager_id as "managerId", u.roles, u.locale, u.active,
      u.team_size > 0 as "hasReports",
      (select json_build_object('id', id, 'code', code, 'name', name, 'timezone', timezone) from organisations where id = u.org_id) as organisation,
      (select json_build_object('id', id, 'name', name) from units where id = u.unit_id) as unit,
      (select json_build_object('id', id, 'displayName', display_name) from users where id = u.manager_id) as manager,
      (select coalesce(json_agg(json_build_object('year', year, 'annualEntitled', entitled, 'annualUsed', used) order by year), '[]')
        from leave_balances where user_id = u.id) as balances
    from users u where u.id = ${caller.id}`.execute(db);
  return rows[0]!;
}

export async function saveLocale({ db, caller }: Scope, locale: Language): Promise<void> {
  await db.updateTable('users').set({ locale, locale_chosen: true }).where('id', '=', caller.id).execute();
}

/** Until a person chooses a language, their account follows the one that they sign in with. */
export async function suggestLocale({ db }: OrgScope, userId: string, locale: Language): Promise<void> {
  await db.updateTable('users').set({ locale }).where('id', '=', userId).where('locale_chosen', '=', false).execute();
}

export async function loadCalendar({ db, org }: OrgScope): Promise<NamedCalendar> {
  const holidays = await db
    .selectFrom('holidays')
    .select(['date', 'name', 'half_day as halfDay'])
    .orderBy('date')
    .execute();
  return { countedWeekdays: org.countedWeekdays, holidays };
}

export interface ColleagueSearch extends PageQuery {
  q?: string;
  /** Only the caller's subtree. */
  reports?: '1';
  except?: string[];
}

export async function colleagueRows(
  { db, caller }: Scope,
  search: ColleagueSearch,
  after?: [string, string],
): Promise<(Colleague & { sortKey: string })[]> {
  // A rare name passes over everyone, so the page is found in the index alone, and only its rows are opened.
  const { rows } = await sql<Colleague & { sortKey: string }>`
    select id, display_name as "displayName", sort_key as "sortKey", (select name from units where id = u.unit_id) as "unitName"
    from (
      select id, sort_key from users u
      where active and id <> all(${search.except ?? []}::uuid[])
        ${search.reports ? sql`and manager_id in ${leadersUnder([caller.id])}` : sql``}
        and ${holdsWords(search.q, ['u.name_key'])}
        ${after ? sql`and (sort_key, id) > (${after[0]}, ${after[1]}::uuid)` : sql``}
      order by sort_key, id limit ${search.limit + 1}
    ) page, lateral (select display_name, unit_id from users where id = page.id offset 0) u
    order by sort_key, id`.execute(db);
  return rows;
}
