import { z } from 'zod';

import { flagSchema } from './common';
import { defineEndpoints } from './endpoint';

export const importLimits = {
  rows: 100_000,
  bytes: 25 * 1024 * 1024,
  /** How many changes, new units and bad rows a report lists. The counts are always complete. */
  listed: 200,
} as const;

export const importFields = [
  'login',
  'email',
  'displayName',
  'firstName',
  'lastName',
  'manager',
  'unit',
  'roles',
  'annualEntitled',
] as const;
export type ImportField = (typeof importFields)[number];

/** From our field to the file's heading. Null leaves a field out; one that is absent is matched by its usual names. */
export const importColumnsSchema = z.partialRecord(z.enum(importFields), z.string().max(300).nullable());
export type ImportColumns = z.infer<typeof importColumnsSchema>;

/** Why one row cannot be imported. */
const badRowCodes = [
  'extra_cells',
  'spreadsheet_error',
  'login_missing',
  'login_invalid',
  'login_rounded',
  'login_repeated',
  'login_zeros',
  'email_invalid',
  'email_repeated',
  'email_taken',
  'name_missing',
  'name_invalid',
  'manager_unknown',
  'manager_inactive',
  'manager_loop',
  'unit_invalid',
  'unit_ambiguous',
  'role_unknown',
  'days_invalid',
  'below_used',
] as const;
export type BadRowCode = (typeof badRowCodes)[number];

const badRowSchema = z.object({
  /** As a spreadsheet numbers it, counting titles and empty rows. */
  row: z.int(),
  code: z.enum(badRowCodes),
  value: z.string(),
  /** What the value clashes with: an earlier row's number, a person, a login, the possible units or the days used. */
  other: z.string().optional(),
});
export type BadRow = z.infer<typeof badRowSchema>;

export const importedFields = ['displayName', 'email', 'manager', 'unit', 'roles', 'annualEntitled'] as const;
export type ImportedField = (typeof importedFields)[number];

const importedValue = z.union([z.string(), z.number(), z.array(z.string()), z.null()]);

const personChangeSchema = z.object({
  row: z.int(),
  kind: z.enum(['create', 'update']),
  login: z.string(),
  displayName: z.string(),
  /** Managers and units are given by name. */
  fields: z.array(z.object({ field: z.enum(importedFields), from: importedValue, to: importedValue })),
});
export type ImportedChange = z.infer<typeof personChangeSchema>;

const layoutSchema = z.object({ headings: z.array(z.string()), columns: importColumnsSchema });
export type ImportLayout = z.infer<typeof layoutSchema>;

const importReportSchema = layoutSchema.extend({
  dryRun: z.boolean(),
  /** The worksheet that was read, when the workbook has several. */
  sheet: z.string().nullable(),
  /** The year whose entitlements the file sets. */
  year: z.int(),
  rows: z.int(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  changes: z.array(personChangeSchema),
  unitsCreated: z.int(),
  newUnits: z.array(z.string()),
  badRowCount: z.int(),
  badRows: z.array(badRowSchema),
  /** The file leaves `admin` out of the caller's own roles, and the import keeps it. */
  keptOwnAdmin: z.boolean(),
  /** Steps that have started with someone's former manager. They stay there, unless `moveForms` is set. */
  formsOnOldManagers: z.int(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** Why a file as a whole is refused. */
const importFailureReasons = [
  'not_utf8',
  'unreadable',
  'bad_quotes',
  'no_people',
  'too_many_rows',
  'too_large',
  'no_login_column',
  'heading_not_found',
  'heading_repeated',
  'bad_rows',
] as const;

/** The `params` of an `import_failed` problem. */
export const importFailureSchema = z.object({
  reason: z.enum(importFailureReasons),
  /** The row or the heading at fault. */
  value: z.string().optional(),
  /** Present when choosing other columns would help. */
  layout: layoutSchema.optional(),
  /** With `bad_rows`. */
  report: importReportSchema.optional(),
});
export type ImportFailure = z.infer<typeof importFailureSchema>;

export const importEndpoints = defineEndpoints({
  people: {
    method: 'POST',
    path: '/admin/users/import',
    summary: 'Create and update people from CSV or XLSX. The optional field `columns` maps fields to headings',
    access: 'admin',
    mode: 'restructure',
    query: z.object({ dryRun: flagSchema, moveForms: flagSchema }),
    upload: true,
    response: importReportSchema,
  },
});
