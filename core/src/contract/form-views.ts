import { z } from 'zod';

import { calendarDateSchema, formKinds, idSchema, instantSchema, personRefSchema } from './common';
import { formContentSchema } from './form-data';
import { problemSchema } from './problems';
import { plannedStepSchema } from './steps';
import { correctionKinds, decisionActions, timelineEntrySchema } from './timeline';

export const formStatuses = ['draft', 'pending', 'approved', 'rejected', 'returned', 'withdrawn'] as const;
export type FormStatus = (typeof formStatuses)[number];

const formActions = [...decisionActions, 'edit', 'delete', 'attach', 'reassign', 'correct'] as const;
export type FormAction = (typeof formActions)[number];

const formFlags = [
  /** Started before it was submitted. */
  'backdated',
  /** The balance cannot cover it now, or not together with the requester's other pending leave. */
  'overdraws',
  'needs_approver',
  /** Every approver is away and no stand-in may take it. */
  'uncovered',
  /** Approved before the holidays or the counted week changed its count. */
  'needs_recount',
] as const;
export type FormFlag = (typeof formFlags)[number];

export const attachmentSchema = z.object({
  id: idSchema,
  formId: idSchema,
  fileId: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  uploadedBy: idSchema,
  uploadedAt: instantSchema,
  deleted: z.boolean(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const formHeaderSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  formTypeId: idSchema,
  /** Null in the subject's view of a disciplinary form. */
  requesterId: idSchema.nullable(),
  requesterName: z.string().nullable(),
  subjectUserId: idSchema.nullable(),
  subjectName: z.string().nullable(),
  status: z.enum(formStatuses),
  currentStepOrder: z.int().nullable(),
  currentApproverId: idSchema.nullable(),
  stepCount: z.int(),
  createdAt: instantSchema,
  submittedAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  version: z.int(),
  daysPending: z.int().nullable(),
  attachmentCount: z.int(),
  /** Why an approver should take it first. */
  urgency: z.enum(['started', 'starts_soon', 'waiting_long']).nullable(),
  /** Set when the reader would decide as this person's stand-in. */
  onBehalfOf: personRefSchema.nullable(),
  correction: z.enum(correctionKinds).nullable(),
  flags: z.array(z.enum(formFlags)),
  allowedActions: z.array(z.enum(formActions)),
});
export type FormHeader = z.infer<typeof formHeaderSchema>;

/** Rows leave the free text (`reason`, `description`) empty. */
export const formRowSchema = formHeaderSchema
  .extend({
    /** Inbox only: annual days left if this is approved, and how many others in the team are away or have asked. */
    balanceAfter: z.number().nullable(),
    teamAway: z.int().nullable(),
    teamAsked: z.int().nullable(),
    /** "Decided by me" only. */
    myDecision: z.object({ action: z.enum(decisionActions), at: instantSchema }).nullable(),
    /** "All forms" only. */
    currentApprovers: z.array(personRefSchema).optional(),
  })
  .and(formContentSchema);
export type FormRow = z.infer<typeof formRowSchema>;

const balanceEffectSchema = z.object({
  year: z.int(),
  days: z.number(),
  /** Null when the year has no entitlement. */
  before: z.number().nullable(),
  after: z.number().nullable(),
  /** Days that the person's other pending requests would take. */
  otherPending: z.number(),
});
export type BalanceEffect = z.infer<typeof balanceEffectSchema>;

const absenceSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  status: z.enum(['pending', 'approved']),
});
export type Absence = z.infer<typeof absenceSchema>;

export const formViewSchema = formHeaderSchema
  .extend({
    /** The subject's view: date, category, description and outcome only. */
    limited: z.boolean(),
    round: z.int(),
    currentApprovers: z.array(personRefSchema),
    /** While pending: the step that is waiting, then those expected after it. */
    upcomingSteps: z.array(plannedStepSchema),
    /** Annual leave that is not closed yet: one entry for each year that it touches. */
    balances: z.array(balanceEffectSchema),
    /** While pending, for everyone but the requester: people with the same manager, away on these dates. */
    teamAbsences: z.array(absenceSchema),
    /** Deleted files are left out. */
    attachments: z.array(attachmentSchema),
    timeline: z.array(timelineEntrySchema),
  })
  .and(formContentSchema);
export type FormView = z.infer<typeof formViewSchema>;

export const formTypeSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  kind: z.enum(formKinds),
  name: z.string(),
  active: z.boolean(),
});
export type FormType = z.infer<typeof formTypeSchema>;

export const formPreviewSchema = z.object({
  workingDays: z.number(),
  balances: z.array(balanceEffectSchema),
  steps: z.array(plannedStepSchema),
  /** What submitting would be refused for. */
  problem: problemSchema.nullable(),
});
export type FormPreview = z.infer<typeof formPreviewSchema>;
