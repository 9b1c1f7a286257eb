import {
  type ImportedChange,
  type ImportedField,
  importedFields,
  importLimits,
  type ImportReport,
} from '@hr-approval/core';

import type { AuditedPerson } from '../people/person-audit';
import type { Entry } from './identities';
import type { ImportPlan } from './plan';
import type { KnownPerson } from './queries';
import type { PeopleFile } from './read-file';

const storedAs = {
  displayName: 'displayName',
  email: 'email',
  manager: 'managerId',
  unit: 'unitId',
  roles: 'roles',
  annualEntitled: 'annualEntitled',
} as const satisfies Record<ImportedField, keyof KnownPerson>;

export function changedFields({ before, after }: Entry): ImportedField[] {
  const valueOf = (person: KnownPerson | null, field: ImportedField): string =>
    String([person?.[storedAs[field]] ?? ''].flat().sort());
  return importedFields.filter((field) => valueOf(before, field) !== valueOf(after, field));
}

export function withNames({ people, units }: ImportPlan, person: KnownPerson): KnownPerson & AuditedPerson {
  const managerName = (person.managerId && people.get(person.managerId)?.displayName) ?? null;
  return { ...person, managerName, unitName: units.nameOf(person.unitId) };
}

function describeChange(plan: ImportPlan, entry: Entry): ImportedChange {
  const { row, before, after } = entry;
  const shown = (person: KnownPerson | null, field: ImportedField): ImportedChange['fields'][number]['to'] => {
    if (!person) return null;
    const { managerName, unitName, ...rest } = withNames(plan, person);
    return { ...rest, manager: managerName, unit: unitName }[field];
  };
  return {
    row: row.row,
    kind: before ? 'update' : 'create',
    login: after.login,
    displayName: after.displayName,
    fields: changedFields(entry).map((field) => ({ field, from: shown(before, field), to: shown(after, field) })),
  };
}

export function reportOf(
  file: PeopleFile,
  plan: ImportPlan,
  changed: Entry[],
): Omit<ImportReport, 'dryRun' | 'year' | 'formsOnOldManagers'> {
  const listed = <T>(items: T[]): T[] => items.slice(0, importLimits.listed);
  const updated = changed.filter(({ before }) => before);
  const created = changed.filter(({ before }) => !before);
  return {
    ...file.layout,
    sheet: file.sheet,
    rows: file.rowCount,
    created: created.length,
    updated: updated.length,
    unchanged: plan.entries.length - changed.length,
    // What overwrites something deserves the first look.
    changes: listed([...updated, ...created]).map((entry) => describeChange(plan, entry)),
    unitsCreated: plan.units.created.size,
    newUnits: listed([...plan.units.created]).map((unit) => plan.units.pathOf(unit)),
    badRowCount: new Set(plan.badRows.map(({ row }) => row)).size,
    badRows: listed(plan.badRows).map((bad) => ({ ...bad, value: bad.value.slice(0, 300) })),
    keptOwnAdmin: plan.keptOwnAdmin,
  };
}
