import { type BadRow, type BadRowCode, findLoops, searchKey, storedRoles } from '@hr-approval/core';

import type { UnitRecord } from '../units/queries';
import { type Entry, identify } from './identities';
import type { KnownPerson } from './queries';
import type { PeopleFile } from './read-file';
import { forEachPolitely } from './table';
import { UnitFinder } from './unit-finder';

export interface ImportPlan {
  entries: Entry[];
  /** Everyone who is in the file or above someone who is, as they would be after the import. */
  people: Map<string, KnownPerson>;
  units: UnitFinder;
  badRows: BadRow[];
  keptOwnAdmin: boolean;
}

/** Works out what the file would do to the organisation, and writes nothing. */
export async function planImport(
  file: PeopleFile,
  known: { people: KnownPerson[]; units: UnitRecord[] },
  callerId: string,
): Promise<ImportPlan> {
  const badRows = [...file.badRows];
  const { entries, holders } = await identify(file.people, known.people, badRows);
  const units = new UnitFinder(known.units, new Set(entries.flatMap(({ row }) => row.unit ?? [])));
  const refuse = ({ row }: Entry, code: BadRowCode, value: string, other?: string): void =>
    void badRows.push({ row: row.row, code, value, other });
  const faultyRows = new Set(file.badRows.map(({ row }) => row));
  let keptOwnAdmin = false;

  function setName(entry: Entry): void {
    const { row, after } = entry;
    after.displayName = row.displayName ?? after.displayName;
    // A name that was refused is not missing as well.
    if (!after.displayName && !faultyRows.has(row.row)) refuse(entry, 'name_missing', after.login);
  }

  function setManager(entry: Entry, text: string): void {
    const manager = holders.get(searchKey(text));
    if (!manager) refuse(entry, 'manager_unknown', text);
    else if (!manager.active && manager.id !== entry.after.managerId) refuse(entry, 'manager_inactive', text);
    else entry.after.managerId = manager.id;
  }

  function setUnit(entry: Entry, text: string): void {
    const found = units.find(text);
    const unit = found.length === 1 ? found[0] : found.find(({ id }) => id === entry.after.unitId);
    const examples = (): string[] => found.slice(0, 5).map((namesake) => units.exactPathOf(namesake));
    if (unit) entry.after.unitId = unit.id;
    else if (found.length === 0) refuse(entry, 'unit_invalid', text);
    else refuse(entry, 'unit_ambiguous', text, examples().join('; '));
  }

  function setRoles({ row, after }: Entry): void {
    if (!row.roles) return;
    const dropsOwnAdmin = after.id === callerId && !row.roles.includes('admin');
    keptOwnAdmin ||= dropsOwnAdmin;
    after.roles = dropsOwnAdmin ? storedRoles([...row.roles, 'admin']) : row.roles;
  }

  // A personnel list knows the year's own days, and importing it again must not take away those carried in.
  function setEntitlement(entry: Entry, days: number): void {
    const used = entry.after.annualUsed ?? 0;
    const total = days + (entry.after.carried ?? 0);
    if (total < used) refuse(entry, 'below_used', String(days), String(used));
    else entry.after.annualEntitled = total;
  }

  await forEachPolitely(entries, (entry) => {
    const { row, after } = entry;
    setName(entry);
    if (row.manager === null) after.managerId = null;
    if (row.manager) setManager(entry, row.manager);
    if (row.unit === null) after.unitId = null;
    if (row.unit) setUnit(entry, row.unit);
    setRoles(entry);
    if (row.annualEntitled !== undefined) setEntitlement(entry, row.annualEntitled);
  });

  const people = new Map([...known.people, ...entries.map(({ after }) => after)].map((person) => [person.id, person]));
  const inLoops = new Set(findLoops(new Map([...people].map(([id, { managerId }]) => [id, managerId]))).flat());
  for (const entry of entries) {
    const { row, before, after } = entry;
    if (inLoops.has(after.id) && after.managerId !== before?.managerId)
      refuse(entry, 'manager_loop', row.manager ?? '');
  }
  return { entries, people, units, badRows: badRows.sort((a, b) => a.row - b.row), keptOwnAdmin };
}
