import { type BadRow, searchKey } from '@hr-approval/core';
import { v7 as uuid } from 'uuid';

import type { PersonRow } from './cells';
import type { KnownPerson } from './queries';
import { forEachPolitely } from './table';

/** One person in the file. `after` starts as `before` and takes on what the row says. */
export interface Entry {
  row: PersonRow;
  before: KnownPerson | null;
  after: KnownPerson;
}

export interface Identities {
  entries: Entry[];
  /** Who signs in with each login and e-mail address once the import is done. */
  holders: Map<string, KnownPerson>;
}

export function withoutZeros(login: string): string | undefined {
  return /^\d+$/.test(login) ? login.replace(/^0+/, '') : undefined;
}

function newPerson(login: string): KnownPerson {
  const unplaced = { email: null, unitId: null, managerId: null, annualEntitled: null, annualUsed: null };
  return { id: uuid(), login, displayName: '', roles: ['employee'], active: true, ...unplaced };
}

async function matchRows(rows: PersonRow[], known: KnownPerson[], badRows: BadRow[]): Promise<Map<string, Entry>> {
  const byLogin = new Map<string, KnownPerson>();
  const byEmail = new Map<string, KnownPerson>();
  await forEachPolitely(known, (person) => {
    byLogin.set(searchKey(person.login), person);
    if (person.email) byEmail.set(searchKey(person.email), person);
  });

  const entries = new Map<string, Entry>();
  await forEachPolitely(rows, (row) => {
    const login = row.login ?? row.email ?? '';
    const before = byLogin.get(searchKey(login)) ?? byEmail.get(searchKey(login)) ?? null;
    const after = { ...(before ?? newPerson(login)) };
    const key = searchKey(after.login);
    const earlier = entries.get(key);
    if (earlier) badRows.push({ row: row.row, code: 'login_repeated', value: login, other: String(earlier.row.row) });
    else entries.set(key, { row, before, after });
    if (row.email && searchKey(row.email) !== searchKey(after.email ?? '')) after.email = row.email;
  });
  return entries;
}

/** Says whom each row is about. Logins and e-mail addresses share one space, since both sign in. */
export async function identify(rows: PersonRow[], known: KnownPerson[], badRows: BadRow[]): Promise<Identities> {
  const byLogin = await matchRows(rows, known, badRows);
  const entries = [...byLogin.values()];
  const rowOf = new Map(entries.map(({ row, after }) => [after.id, row.row]));
  const absent = known.filter(({ id }) => !rowOf.has(id));

  const holders = new Map([...byLogin].map(([key, { after }]) => [key, after]));
  for (const person of absent) {
    for (const name of [person.login, person.email]) if (name) holders.set(searchKey(name), person);
  }
  // Addresses that stay are claimed first, so that a clash is blamed on the row that causes it.
  const keepsEmail = ({ before, after }: Entry): boolean => before?.email === after.email;
  await forEachPolitely([...entries.filter(keepsEmail), ...entries.filter((entry) => !keepsEmail(entry))], (entry) => {
    const { email, id } = entry.after;
    if (!email) return;
    const holder = holders.get(searchKey(email));
    if (!holder || holder.id === id) return void holders.set(searchKey(email), entry.after);
    const otherRow = rowOf.get(holder.id);
    const clash = otherRow
      ? ({ code: 'email_repeated', other: String(otherRow) } as const)
      : ({ code: 'email_taken', other: holder.displayName } as const);
    badRows.push({ row: entry.row.row, value: email, ...clash });
  });

  // A spreadsheet that has dropped the zeros of 0042 would otherwise make a second person, 42.
  const absentByNumber = new Map(absent.map((person) => [withoutZeros(person.login), person]));
  absentByNumber.delete(undefined);
  for (const { row, before, after } of entries) {
    const twin = !before && absentByNumber.get(withoutZeros(after.login));
    if (twin) badRows.push({ row: row.row, code: 'login_zeros', value: after.login, other: twin.login });
  }
  return { entries, holders };
}
