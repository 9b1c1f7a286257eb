import { setImmediate } from 'node:timers/promises';

import { type ImportReport, searchKey, yearOf } from '@hr-approval/core';

import { type AuditRecord, recordAudit } from '../audit/record-audit';
import type { Scope } from '../db/scope';
import { setEntitlements } from '../entitlements/service';
import { findFormIds, movableBy, routedThrough } from '../forms/upkeep-queries';
import { moveFormsToNewManagers } from '../forms/upkeep-service';
import { auditOfChange } from '../people/person-audit';
import { savePeople } from '../people/person-queries';
import { settlePeople } from '../people/settle-service';
import { importFailed } from './failure';
import { type Entry, withoutZeros } from './identities';
import { type ImportPlan, planImport } from './plan';
import { deferChecks, insertUnits, refreshStatistics, selectAllUnits, selectKnownPeople } from './queries';
import type { PeopleFile } from './read-file';
import { changedFields, reportOf, withNames } from './report';
import { forEachPolitely } from './table';

export interface ImportOptions {
  fileName: string;
  dryRun: boolean;
  moveForms: boolean;
}

/** Keeps each statement, and so each pause of the embedded database, short. */
const batchSize = 2000;
const largeImport = 200;

async function planFor(scope: Scope, file: PeopleFile, year: number): Promise<ImportPlan> {
  const names = new Set(file.people.flatMap(({ login, email, manager }) => [login, email, manager]));
  const keys = new Set<string>();
  await forEachPolitely(names, (name) => name && keys.add(searchKey(name)));
  const numbers = file.people.flatMap(({ login = '' }) => withoutZeros(login) ?? []);
  const people = await selectKnownPeople(scope, [...new Set([...keys, ...numbers])], numbers, year);
  return planImport(file, { people, units: await selectAllUnits(scope) }, scope.caller.id);
}

const changesPerson = (entry: Entry): boolean => changedFields(entry).some((field) => field !== 'annualEntitled');

async function writeBatch(scope: Scope, plan: ImportPlan, batch: Entry[], year: number, reason: string): Promise<void> {
  const people = batch.filter(changesPerson);
  const entitlements = batch.flatMap(({ before, after: { id, displayName, annualEntitled } }) => {
    const old = before?.annualEntitled ?? null;
    return annualEntitled === null || annualEntitled === old ? [] : [{ userId: id, displayName, annualEntitled, old }];
  });
  await savePeople(
    scope,
    people.map(({ after }) => after),
  );
  await setEntitlements(scope, year, entitlements);
  await recordAudit(
    scope,
    ...people.map(({ before, after }) => ({
      ...auditOfChange(before && withNames(plan, before), withNames(plan, after)),
      reason,
    })),
    ...entitlements.map(({ userId, displayName, annualEntitled, old }): AuditRecord => ({
      action: 'entitlement.set',
      targetId: userId,
      targetName: displayName,
      reason,
      before: { year, annualEntitled: old },
      after: { year, annualEntitled },
    })),
  );
}

async function inBatches<T>(items: T[], write: (batch: T[]) => Promise<void>): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    await write(items.slice(start, start + batchSize));
    // The embedded database answers without ever yielding to timers or sockets.
    await setImmediate();
  }
}

async function apply(scope: Scope, plan: ImportPlan, changed: Entry[], year: number, reason: string): Promise<void> {
  await deferChecks(scope);
  await inBatches([...plan.units.created], async (units) => {
    await insertUnits(scope, units);
    const entries = units.map(({ id, name, parentUnitId }): AuditRecord => {
      const after = { name, parentUnitId, parentUnit: plan.units.nameOf(parentUnitId) };
      return { action: 'unit.created', targetId: id, targetName: name, reason, after };
    });
    await recordAudit(scope, ...entries);
  });
  const write = (batch: Entry[]): Promise<void> => writeBatch(scope, plan, batch, year, reason);
  await write(changed.slice(0, largeImport));
  if (changed.length > largeImport) {
    // Once so that the remaining rows are written by index, and again for whatever reads them all.
    await refreshStatistics(scope);
    await inBatches(changed.slice(largeImport), write);
    await refreshStatistics(scope);
  }
  await settlePeople(scope, changed);
}

/** A dry run writes nothing and reports bad rows. A real one needs a `restructure` transaction, and refuses them. */
export async function importPeople(scope: Scope, file: PeopleFile, options: ImportOptions): Promise<ImportReport> {
  const { fileName, dryRun, moveForms } = options;
  const year = yearOf(scope.today);
  const plan = await planFor(scope, file, year);
  const changed: Entry[] = [];
  await forEachPolitely(plan.entries, (entry) => changedFields(entry).length > 0 && changed.push(entry));
  const movedIds = changed.flatMap(({ before, after }) =>
    before && before.managerId !== after.managerId ? after.id : [],
  );
  const waiting = movedIds.length > 0 ? await findFormIds(scope, movableBy(scope), routedThrough(movedIds)) : [];
  const report = { ...reportOf(file, plan, changed), dryRun, year, formsOnOldManagers: waiting.length };
  if (dryRun) return report;
  if (report.badRowCount > 0) throw importFailed({ reason: 'bad_rows', report });

  await apply(scope, plan, changed, year, fileName);
  if (moveForms && waiting.length > 0) await moveFormsToNewManagers(scope, movedIds);
  const { created, updated, unchanged, unitsCreated } = report;
  const after = { created, updated, unchanged, unitsCreated };
  await recordAudit(scope, { action: 'people.imported', targetName: fileName, after });
  return report;
}
