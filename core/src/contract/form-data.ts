import { z } from 'zod';

import { calendarDateSchema, leaveTypes, textUpTo } from './common';

export const incidentCategories = ['attendance', 'conduct', 'safety', 'other'] as const;
export const formLimits = { reason: 500, descriptionMin: 20, description: 2000, comment: 2000, leaveSpanDays: 731 };

/** A draft may be unfinished; `leaveRequestSchema` is what submitting needs. */
const leaveDraftSchema = z.object({
  leaveType: z.enum(leaveTypes).default('annual'),
  startDate: calendarDateSchema.nullable().default(null),
  endDate: calendarDateSchema.nullable().default(null),
  halfDay: z.boolean().default(false),
  reason: textUpTo(formLimits.reason).default(''),
});
export type LeaveDraft = z.infer<typeof leaveDraftSchema>;

export const leaveRequestSchema = leaveDraftSchema.extend({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
});
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;

const leaveDataSchema = leaveDraftSchema.extend({ workingDays: z.number() });
export type LeaveData = z.infer<typeof leaveDataSchema>;

const disciplinaryDataSchema = z.object({
  incidentDate: calendarDateSchema.nullable().default(null),
  category: z.enum(incidentCategories).default('other'),
  description: textUpTo(formLimits.description).default(''),
});
export type DisciplinaryData = z.infer<typeof disciplinaryDataSchema>;

export const disciplinaryRequestSchema = disciplinaryDataSchema.extend({
  incidentDate: calendarDateSchema,
  description: textUpTo(formLimits.description).min(formLimits.descriptionMin),
});

/** The form's type decides which fields count. Others, and a client's `workingDays`, are ignored. */
export const formInputSchema = leaveDraftSchema.extend(disciplinaryDataSchema.shape);
export type FormInput = z.infer<typeof formInputSchema>;

export const formContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('leave'), data: leaveDataSchema }),
  z.object({ kind: z.literal('disciplinary'), data: disciplinaryDataSchema }),
]);
export type FormContent = z.infer<typeof formContentSchema>;
