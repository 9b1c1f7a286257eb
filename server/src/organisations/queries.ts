import { searchKey, sortKey, type FormKind, type Language, type StepRule } from '@hr-approval/core';
import type { Kysely } from 'kysely';
import { v7 as uuid } from 'uuid';

import { jsonb } from '../db/json';
import type { OrgScope } from '../db/scope';
import type { Tables } from '../db/tables';

export interface Organisation {
  id: string;
  code: string;
  name: string;
  timezone: string;
}

export function selectOrganisation(db: Kysely<Tables>, code: string): Promise<Organisation | undefined> {
  return db
    .selectFrom('organisations')
    .select(['id', 'code', 'name', 'timezone'])
    .where('code_key', '=', searchKey(code))
    .executeTakeFirst();
}

export async function insertOrganisation(db: Kysely<Tables>, organisation: Organisation): Promise<void> {
  await db
    .insertInto('organisations')
    .values({ ...organisation, code_key: searchKey(organisation.code) })
    .execute();
}

export async function insertFormType(
  scope: OrgScope,
  { kind, name, steps }: { kind: FormKind; name: string; steps: StepRule[] },
): Promise<string> {
  const id = uuid();
  await scope.db
    .insertInto('form_types')
    .values({ org_id: scope.org.id, id, kind, name, steps: jsonb(steps) })
    .execute();
  return id;
}

export async function insertFirstAdministrator(
  scope: OrgScope,
  { name, login, locale }: { name: string; login: string; locale: Language },
): Promise<string> {
  const id = uuid();
  await scope.db
    .insertInto('users')
    .values({
      org_id: scope.org.id,
      id,
      display_name: name,
      name_key: searchKey(name),
      sort_key: sortKey(name),
      login,
      login_key: searchKey(login),
      roles: ['employee', 'admin'],
      locale,
      created_at: scope.now,
    })
    .execute();
  return id;
}
