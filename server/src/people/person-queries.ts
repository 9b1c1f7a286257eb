import {
  type Page,
  type PeopleFilter,
  type PeopleQuery,
  type Person,
  type PersonRef,
  type Role,
  type RoleCounts,
  roles,
  searchKey,
  sortKey,
} from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import { authSubject, invitationExpiry, signInState } from '../auth/credential-queries';
import { jsonb } from '../db/json';
import type { OrgScope } from '../db/scope';
import { address } from '../mail/queries';
import { holdsRole, inSignInState, matchesFilter } from './filter-queries';
import { namePage, type NameSorted, toNamePage } from './name-queries';

/** What an administrator may change about a person. */
export type PersonRecord = Pick<
  Person,
  'id' | 'displayName' | 'login' | 'email' | 'unitId' | 'managerId' | 'roles' | 'active'
>;

function personColumns(scope: OrgScope): RawBuilder<unknown> {
  return sql`u.id, u.org_id as "orgId", ${authSubject} as "authSubject",
    u.display_name as "displayName", u.login, u.email, u.roles, u.locale, u.active,
    u.unit_id as "unitId", (select name from units where id = u.unit_id) as "unitName",
    u.manager_id as "managerId", (select display_name from users where id = u.manager_id) as "managerName",
    coalesce((select not active from users where id = u.manager_id), false) as "managerInactive",
    u.team_size as "teamSize", u.version,
    ${signInState(scope)} as "signIn", ${invitationExpiry()} as "invitationExpiresAt"`;
}

export async function selectPeople(scope: OrgScope, userIds: string[]): Promise<Person[]> {
  const { rows } = await sql<Person>`
    select ${personColumns(scope)} from users u where u.id = any(${userIds}::uuid[])`.execute(scope.db);
  return rows;
}

/** Inactive ones too. */
export async function selectDirectReports(scope: OrgScope, managerId: string): Promise<Person[]> {
  const { rows } = await sql<Person>`
    select ${personColumns(scope)} from users u where u.manager_id = ${managerId}`.execute(scope.db);
  return rows;
}

export async function searchPeople(scope: OrgScope, query: PeopleQuery): Promise<Page<Person>> {
  // Walking the name index until a page is full is slow when few match. `offset 0` makes it filter first, then sort.
  const fewMayMatch = query.q || query.filter || query.signIn || query.unitId || query.role;
  const { rows } = await sql<NameSorted<Person>>`
    select ${personColumns(scope)}, u.sort_key as "sortKey"
    from (
      select u.id from (
        select u.id, u.sort_key from users u
        where ${matchesFilter(scope, query)} and ${query.role ? holdsRole(query.role) : sql`true`}
        ${fewMayMatch ? sql`offset 0` : sql``}
      ) u where true ${namePage(query)}
    ) page join users u on u.id = page.id order by u.sort_key, u.id`.execute(scope.db);
  return toNamePage(rows, query);
}

export async function countByRole(scope: OrgScope, filter: PeopleFilter): Promise<RoleCounts> {
  const counts = roles.map((role) => sql`count(*) filter (where ${holdsRole(role)}) as ${sql.ref(role)}`);
  const { rows } = await sql<RoleCounts>`
    select ${sql.join(counts)} from users u where ${matchesFilter(scope, filter)}`.execute(scope.db);
  return rows[0]!;
}

function awaitsMail(scope: OrgScope, filter: PeopleFilter): RawBuilder<boolean> {
  return sql`${matchesFilter(scope, filter)} and u.active and ${address} is not null
    and (${inSignInState(scope, 'none')} or ${inSignInState(scope, 'expired')})`;
}

/** Matching people with an e-mail address, and with neither a password nor a link that works. */
export async function selectUninvited(scope: OrgScope, filter: PeopleFilter, limit: number): Promise<PersonRef[]> {
  const { rows } = await sql<PersonRef>`
    select u.id, u.display_name as "displayName" from users u
    where ${awaitsMail(scope, filter)} limit ${limit}`.execute(scope.db);
  return rows;
}

export async function countUninvited(scope: OrgScope, filter: PeopleFilter): Promise<number> {
  const { rows } = await sql<{ people: number }>`
    select count(*) as people from users u where ${awaitsMail(scope, filter)}`.execute(scope.db);
  return rows[0]?.people ?? 0;
}

/** Up to two active holders of the role: enough to tell none, one and several apart. */
export async function someHolders({ db }: OrgScope, role: Extract<Role, 'hr' | 'admin'>): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from users u where active and roles && '{hr,admin}' and ${holdsRole(role)} limit 2`.execute(db);
  return rows.map(({ id }) => id);
}

/** Someone else who signs in with this text, as their login or their e-mail address. */
export async function holderOfLogin({ db }: OrgScope, text: string, exceptId: string): Promise<string | undefined> {
  const key = searchKey(text);
  const { rows } = await sql<{ name: string }>`
    select display_name as name from users where login_key = ${key} and id <> ${exceptId}
    union all
    select display_name from users where email_key = ${key} and id <> ${exceptId}`.execute(db);
  return rows[0]?.name;
}

/** Inserts the new and updates the rest, raising their version. Follow it with `settlePeople`. */
export async function savePeople({ db, org, now }: OrgScope, people: PersonRecord[]): Promise<void> {
  const rows = people.map((person) => ({
    ...person,
    nameKey: searchKey(person.displayName),
    sortKey: sortKey(person.displayName),
    loginKey: searchKey(person.login),
    emailKey: person.email && searchKey(person.email),
  }));
  await sql`
    insert into users (org_id, created_at, id, display_name, name_key, sort_key, login, login_key, email, email_key,
      unit_id, manager_id, roles, active)
    select ${org.id}, ${now}, person.* from jsonb_to_recordset(${jsonb(rows)}) as person (
      id uuid, "displayName" text, "nameKey" text, "sortKey" text, login text, "loginKey" text, email text,
      "emailKey" text, "unitId" uuid, "managerId" uuid, roles text[], active boolean)
    on conflict (org_id, id) do update set display_name = excluded.display_name, name_key = excluded.name_key,
      sort_key = excluded.sort_key, login = excluded.login, login_key = excluded.login_key, email = excluded.email,
      email_key = excluded.email_key, unit_id = excluded.unit_id, manager_id = excluded.manager_id,
      roles = excluded.roles, active = excluded.active, version = users.version + 1`.execute(db);
}
