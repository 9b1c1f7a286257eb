import { z } from 'zod';

import { formKinds, idSchema, instantSchema, pageOf, pageQuery } from './common';
import { defineEndpoints } from './endpoint';
import { formListQuery } from './forms';

const attentionSchema = formListQuery.shape.attention.unwrap();
export const attentionKinds = attentionSchema.options;
export type AttentionKind = (typeof attentionKinds)[number];

/** Everything about forms counts only those that the reader may read. */
const overviewSchema = z.object({
  /** The current year in the organisation's time zone. */
  year: z.int(),
  /** False until a form has been submitted: the organisation is still being set up. */
  inUse: z.boolean(),
  forms: z.record(attentionSchema, z.int()),
  /** Active people, and those of them with a gap. The one head of the company needs no manager. */
  people: z.int(),
  withoutManager: z.int(),
  withoutEntitlement: z.int(),
  /** Those with no password and no invitation. */
  uninvited: z.int(),
  hasHr: z.boolean(),
  inactiveSteps: z.array(
    z.object({ formTypeId: idSchema, kind: z.enum(formKinds), order: z.int(), displayName: z.string() }),
  ),
  /** The current year, and the next once it is near. */
  yearsWithoutHolidays: z.array(z.int()),
  /** A year that is here or near, in which active people lack an entitlement that they had the year before. */
  yearToOpen: z.int().nullable(),
});
export type Overview = z.infer<typeof overviewSchema>;

const auditFactsSchema = z.record(z.string(), z.unknown()).nullable();

const auditRecordSchema = z.object({
  id: idSchema,
  at: instantSchema,
  /** Null when the command line or a job acted. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  action: z.string(),
  targetId: idSchema.nullable(),
  targetName: z.string().nullable(),
  formId: idSchema.nullable(),
  reason: z.string().nullable(),
  before: auditFactsSchema,
  after: auditFactsSchema,
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;

export const oversightEndpoints = defineEndpoints({
  overview: {
    method: 'GET',
    path: '/admin/overview',
    summary: 'What needs an administrator',
    access: 'admin',
    response: overviewSchema,
  },
  audit: {
    method: 'GET',
    path: '/admin/audit',
    summary: 'The audit log, newest first',
    access: 'admin',
    query: pageQuery,
    response: pageOf(auditRecordSchema),
  },
});
