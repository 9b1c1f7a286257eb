import {
  fieldRefusal,
  invalidField,
  type NewUnit,
  type Page,
  Refusal,
  requireVersion,
  type Unit,
  type UnitEdit,
  type UnitLevel,
  type UnitLevelQuery,
  type UnitListQuery,
} from '@hr-approval/core';
import { v7 as uuid } from 'uuid';

import { recordAudit } from '../audit/record-audit';
import type { OrgScope, Scope } from '../db/scope';
import {
  countMembers,
  deleteUnitRow,
  hasNamesake,
  saveUnit,
  selectChildUnits,
  selectUnits,
  unitFigures,
  type UnitRecord,
  unitTrail,
  unitUse,
} from './queries';

const notFound = (): Refusal => new Refusal('not_found', 'There is no such unit.');

const factsOf = ({ name, parentUnitId, parentName }: Unit): object => ({ name, parentUnitId, parentUnit: parentName });

export function listUnits(scope: OrgScope, query: UnitListQuery): Promise<Page<Unit>> {
  return selectUnits(scope, query);
}

export async function readUnit(scope: OrgScope, unitId: string): Promise<Unit> {
  const unit = (await unitTrail(scope, unitId)).at(-1);
  if (!unit) throw notFound();
  return unit;
}

export async function unitLevel(scope: Scope, query: UnitLevelQuery): Promise<UnitLevel> {
  const parentId = query.parentId ?? null;
  const [trail, page, members] = await Promise.all([
    parentId ? unitTrail(scope, parentId) : [],
    selectChildUnits(scope, parentId, query),
    countMembers(scope, parentId),
  ]);
  if (parentId && trail.length === 0) throw notFound();
  const figures = await unitFigures(
    scope,
    page.items.map(({ id }) => id),
  );
  const items = page.items.map((unit) => ({ ...unit, ...figures.get(unit.id)! }));
  return { ...page, items, trail, members };
}

async function placeUnit(scope: OrgScope, unit: UnitRecord): Promise<Unit> {
  if (unit.parentUnitId) {
    const trail = await unitTrail(scope, unit.parentUnitId);
    if (trail.length === 0) throw invalidField('parentUnitId', 'There is no such unit');
    if (trail.some(({ id }) => id === unit.id)) {
      const message = `${unit.name} cannot be put under itself or one of its own sub-units.`;
      throw fieldRefusal('unit_loop', 'parentUnitId', message, { name: unit.name });
    }
  }
  if (await hasNamesake(scope, unit)) {
    throw fieldRefusal('name_taken', 'name', `A unit named ${unit.name} is there already.`, { name: unit.name });
  }
  await saveUnit(scope, unit);
  return readUnit(scope, unit.id);
}

export async function createUnit(scope: Scope, { name, parentUnitId = null }: NewUnit): Promise<Unit> {
  const unit = await placeUnit(scope, { id: uuid(), name, parentUnitId });
  await recordAudit(scope, { action: 'unit.created', targetId: unit.id, targetName: name, after: factsOf(unit) });
  return unit;
}

export async function updateUnit(scope: Scope, id: string, edit: UnitEdit): Promise<Unit> {
  const before = await readUnit(scope, id);
  requireVersion(before.version, edit.version);
  const { name = before.name, parentUnitId = before.parentUnitId } = edit;
  if (name === before.name && parentUnitId === before.parentUnitId) return before;
  const after = await placeUnit(scope, { id, name, parentUnitId });
  await recordAudit(scope, {
    action: 'unit.updated',
    targetId: id,
    targetName: name,
    before: factsOf(before),
    after: factsOf(after),
  });
  scope.announce({ everyone: true });
  return after;
}

export async function deleteUnit(scope: Scope, id: string, version?: number): Promise<void> {
  const unit = await readUnit(scope, id);
  if (version !== undefined) requireVersion(unit.version, version);
  const use = await unitUse(scope, id);
  if (Object.values(use).some((count) => count > 0)) {
    const detail =
      `${unit.name} is in use. Active people: ${use.people}; inactive people: ${use.inactivePeople}; ` +
      `sub-units: ${use.subUnits}; approval chains: ${use.chains}.`;
    throw new Refusal('unit_in_use', detail, { params: { name: unit.name, ...use } });
  }
  await deleteUnitRow(scope, id);
  await recordAudit(scope, { action: 'unit.deleted', targetId: id, targetName: unit.name, before: factsOf(unit) });
}
