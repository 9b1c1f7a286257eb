import { z } from 'zod';

import { idParams, idSchema, pageOf, pageQuery, searchQuery, textUpTo, versionSchema } from './common';
import { defineEndpoints } from './endpoint';

export const unitNameSchema = textUpTo(120).min(1);

const unitRefSchema = z.object({ id: idSchema, name: z.string() });
export type UnitRef = z.infer<typeof unitRefSchema>;

const unitSchema = unitRefSchema.extend({
  orgId: idSchema,
  parentUnitId: idSchema.nullable(),
  parentName: z.string().nullable(),
  version: z.int(),
});
export type Unit = z.infer<typeof unitSchema>;

const unitNodeSchema = unitSchema.extend({
  subUnits: z.int(),
  /** Active people in the unit and in every unit under it. */
  headCount: z.int(),
  /** Those people's pending forms, as far as the reader may know of them. */
  waitingForms: z.int(),
});
export type UnitNode = z.infer<typeof unitNodeSchema>;

const unitLevelSchema = pageOf(unitNodeSchema).extend({
  /** From the top down to the unit that is open; empty at the top. */
  trail: z.array(unitSchema),
  /** Active people placed in the open unit itself; at the top, those without a unit. */
  members: z.int(),
});
export type UnitLevel = z.infer<typeof unitLevelSchema>;

const unitListQuery = searchQuery.extend({
  /** Leaves out this unit and all under it: what remains could be its parent. */
  outside: idSchema.optional(),
});
export type UnitListQuery = z.infer<typeof unitListQuery>;

const unitLevelQuery = pageQuery.extend({ parentId: idSchema.optional() });
export type UnitLevelQuery = z.infer<typeof unitLevelQuery>;

const newUnitBody = z.object({ name: unitNameSchema, parentUnitId: idSchema.nullish() });
export type NewUnit = z.infer<typeof newUnitBody>;

const unitEditBody = newUnitBody.partial().extend({ version: versionSchema });
export type UnitEdit = z.infer<typeof unitEditBody>;

export const unitEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/admin/units',
    summary: 'Units by name',
    access: 'admin',
    query: unitListQuery,
    response: pageOf(unitSchema),
  },
  get: {
    method: 'GET',
    path: '/admin/units/:id',
    summary: 'A unit',
    access: 'admin',
    params: idParams,
    response: unitSchema,
  },
  level: {
    method: 'GET',
    path: '/admin/chart/units',
    summary: 'One level of the chart of units',
    access: 'admin',
    query: unitLevelQuery,
    response: unitLevelSchema,
  },
  create: {
    method: 'POST',
    path: '/admin/units',
    summary: 'Create a unit',
    access: 'admin',
    mode: 'restructure',
    body: newUnitBody,
    response: unitSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/admin/units/:id',
    summary: 'Rename or move a unit',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    body: unitEditBody,
    response: unitSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/units/:id',
    summary: 'Delete a unit that nothing uses',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    query: z.object({ version: z.coerce.number<number>().int().optional() }),
  },
});
