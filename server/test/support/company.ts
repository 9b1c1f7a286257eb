import { randomBytes } from 'node:crypto';

import { searchKey, sortKey, type FormKind, type Language, type Role, type StepRule } from '@hr-approval/core';
import { v7 as uuid } from 'uuid';

import { savePassword } from '../../src/auth/credential-queries';
import { hashPassword } from '../../src/auth/passwords';
import { hashSecret, newSecret } from '../../src/auth/secrets';
import type { Database } from '../../src/db/database';
import { jsonb } from '../../src/db/json';
import type { OrgScope, Scope } from '../../src/db/scope';
import type { Mode } from '../../src/db/transaction';
import { createOrganisation } from '../../src/organisations/service';
import { recountTeams } from '../../src/people/settle-service';
import { createClient, type Client, type Fetch } from './client';

export const testPassword = 'sample passphrase 42';
let testPasswordHash: Promise<string> | undefined;

export interface PersonSpec {
  /** Defaults to the key with a capital letter. */
  name?: string;
  /** Defaults to the key. */
  login?: string;
  email?: string;
  /** Another person's key. */
  manager?: string;
  /** `employee` is always added. */
  roles?: Role[];
  /** A unit's name, or a path such as `Operations/Depot`. Units are made as needed. */
  unit?: string;
  /** Days by year. A number is given for last year, this year and next, by the server's clock. Default: none. */
  entitled?: number | Record<number, number>;
  /** Defaults to English. */
  locale?: Language;
  active?: boolean;
}

export interface CompanySpec<Key extends string> {
  /** `admin` always exists, as the first administrator. Name that key to change them. */
  people?: Record<Key, PersonSpec>;
  holidays?: (string | { date: string; name?: string; halfDay?: boolean })[];
  /** A step's `userId` may be a person's key, and its `when.unitId` a unit's name. */
  chains?: Partial<Record<FormKind, StepRule[]>>;
  name?: string;
  timezone?: string;
}

export interface Person extends Client {
  id: string;
  name: string;
  login: string;
  password: string;
  token: string;
  /** Calls a service directly, in a transaction as this person. */
  transact<T>(work: (scope: Scope) => T | Promise<T>, mode?: Mode): Promise<T>;
}

export interface Company<Key extends string = string> {
  id: string;
  code: string;
  name: string;
  people: Record<Key | 'admin', Person>;
  /** Ids by name. */
  units: Record<string, string>;
  formTypeIds: Record<FormKind, string>;
  /** A transaction in this organisation with no caller, for jobs and for looking at rows. */
  transact<T>(work: (scope: OrgScope) => T | Promise<T>, mode?: Mode): Promise<T>;
}

export async function createCompany<Key extends string>(
  database: Database,
  fetch: Fetch,
  spec: CompanySpec<Key>,
): Promise<Company<Key>> {
  const {
    id: orgId,
    code,
    name,
    adminId,
    formTypeIds,
  } = await createOrganisation(database, {
    code: `T${randomBytes(4).toString('hex').toUpperCase()}`,
    name: spec.name ?? 'Sample Company',
    timezone: spec.timezone ?? 'Europe/Istanbul',
    adminName: 'Admin',
    adminLogin: 'admin',
  });
  const given: Record<string, PersonSpec> = spec.people ?? {};
  const specs = Object.entries<PersonSpec>({ ...given, admin: { roles: ['admin'], ...given.admin } });

  const people: Record<string, Person> = {};
  for (const [key, person] of specs) {
    const id = key === 'admin' ? adminId : uuid();
    const token = newSecret();
    people[key] = {
      ...createClient(fetch, token),
      id,
      name: person.name ?? key.charAt(0).toUpperCase() + key.slice(1),
      login: person.login ?? key,
      password: testPassword,
      token,
      transact: (work, mode = 'restructure') => database.asPerson({ orgId, userId: id, mode }, work),
    };
  }

  const transact: Company['transact'] = (work, mode = 'restructure') => database.inOrganisation({ orgId, mode }, work);
  const passwordHash = await (testPasswordHash ??= hashPassword(testPassword));
  const units = await transact(async (scope) => {
    const unitIds = await insertUnits(scope, specs);
    await insertPeople(scope, specs, people, unitIds);
    await recountTeams(
      scope,
      Object.values(people).map(({ id }) => id),
    );
    await savePassword(
      scope,
      Object.values(people).map(({ id }) => id),
      passwordHash,
    );
    await insertTokens(scope, Object.values(people));
    await insertHolidays(scope, spec.holidays ?? []);
    for (const [kind, steps] of Object.entries(spec.chains ?? {})) {
      const resolved = steps.map(({ userId, when, ...step }) => ({
        ...step,
        userId: userId && (people[userId]?.id ?? userId),
        when: when && { ...when, unitId: when.unitId && (unitIds[when.unitId] ?? when.unitId) },
      }));
      const id = formTypeIds[kind as FormKind];
      await scope.db
        .updateTable('form_types')
        .set({ steps: jsonb(resolved) })
        .where('id', '=', id)
        .execute();
    }
    return unitIds;
  });
  return { id: orgId, code, name, people, units, formTypeIds, transact };
}

async function insertUnits({ db, org }: OrgScope, specs: [string, PersonSpec][]) {
  const ids: Record<string, string> = {};
  for (const [, { unit }] of specs) {
    let parentId: string | null = null;
    for (const name of unit?.split('/') ?? []) {
      if (!ids[name]) {
        ids[name] = uuid();
        const keys = { name_key: searchKey(name), sort_key: sortKey(name) };
        await db
          .insertInto('units')
          .values({ org_id: org.id, id: ids[name], name, ...keys, parent_unit_id: parentId })
          .execute();
      }
      parentId = ids[name];
    }
  }
  return ids;
}

async function insertPeople(
  { db, org, today }: OrgScope,
  specs: [string, PersonSpec][],
  people: Record<string, Person>,
  unitIds: Record<string, string>,
) {
  const thisYear = Number(today.slice(0, 4));
  const rows = specs.map(([key, { email, manager, unit, roles = [], locale = 'en', active = true }]) => {
    const { id, name, login } = people[key]!;
    if (manager && !people[manager]) throw new Error(`${key}'s manager, ${manager}, is not in the company.`);
    return {
      org_id: org.id,
      id,
      display_name: name,
      name_key: searchKey(name),
      sort_key: sortKey(name),
      login,
      login_key: searchKey(login),
      email: email ?? null,
      email_key: email ? searchKey(email) : null,
      unit_id: unit ? unitIds[unit.split('/').at(-1)!] : null,
      manager_id: manager ? people[manager]!.id : null,
      roles: [...new Set<Role>(['employee', ...roles])],
      locale,
      locale_chosen: true,
      active,
    };
  });
  const admin = rows.find(({ id }) => id === people.admin!.id)!;
  const others = rows.filter((row) => row !== admin);
  if (others.length > 0) await db.insertInto('users').values(others).execute();
  await db.updateTable('users').set(admin).where('id', '=', admin.id).execute();

  const balances = specs.flatMap(([key, { entitled = {} }]) => {
    const years =
      typeof entitled === 'number'
        ? [-1, 0, 1].map((offset) => [thisYear + offset, entitled])
        : Object.entries(entitled);
    return years.map(([year, days]) => ({ org_id: org.id, user_id: people[key]!.id, year: Number(year), base: days! }));
  });
  if (balances.length > 0) await db.insertInto('leave_balances').values(balances).execute();
}

/** The same rows that the token endpoint writes, without the cost of signing everyone in. */
async function insertTokens({ db, org }: OrgScope, people: Person[]) {
  const rows = people.map(({ id, token }) => ({
    model: 'AccessToken',
    id_hash: hashSecret(token),
    payload: {},
    org_id: org.id,
    user_id: id,
    expires_at: new Date(Date.now() + 3_600_000),
  }));
  await db.insertInto('oidc_records').values(rows).execute();
}

async function insertHolidays({ db, org }: OrgScope, holidays: NonNullable<CompanySpec<string>['holidays']>) {
  const rows = holidays.map((holiday) => {
    const { date, name = 'Holiday', halfDay = false } = typeof holiday === 'string' ? { date: holiday } : holiday;
    return { org_id: org.id, id: uuid(), date, name, half_day: halfDay };
  });
  if (rows.length > 0) await db.insertInto('holidays').values(rows).execute();
}
