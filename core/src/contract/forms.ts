import { z } from 'zod';

import {
  calendarDateSchema,
  flagSchema,
  formKinds,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  personRefSchema,
  searchQuery,
  textUpTo,
  versionSchema,
} from './common';
import { defineEndpoints } from './endpoint';
import { formContentSchema, formInputSchema, formLimits } from './form-data';
import { problemSchema } from './problems';
import { colleagueSchema } from './profile';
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
const formRowSchema = formHeaderSchema
  .extend({
    /** Inbox only: annual days left if this is approved, and how many of the team are away during it. */
    balanceAfter: z.number().nullable(),
    teamAway: z.int().nullable(),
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

const formViewSchema = formHeaderSchema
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

const formTypeSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  kind: z.enum(formKinds),
  name: z.string(),
  active: z.boolean(),
});
export type FormType = z.infer<typeof formTypeSchema>;

const formPreviewSchema = z.object({
  workingDays: z.number(),
  balances: z.array(balanceEffectSchema),
  steps: z.array(plannedStepSchema),
  /** What submitting would be refused for. */
  problem: problemSchema.nullable(),
});
export type FormPreview = z.infer<typeof formPreviewSchema>;

export const formListQuery = searchQuery.extend({
  inbox: flagSchema,
  mine: flagSchema,
  decided: flagSchema,
  all: flagSchema,
  kind: z.enum(formKinds).optional(),
  status: z.enum(formStatuses).optional(),
  /** With `all`: forms that need an administrator, one person's forms, or those waiting on one person. */
  attention: z.enum(['needs_approver', 'uncovered', 'overdue', 'needs_recount']).optional(),
  requesterId: idSchema.optional(),
  approverId: idSchema.optional(),
});
export type FormListQuery = z.infer<typeof formListQuery>;

const commentSchema = textUpTo(formLimits.comment).nullish();
const draftBody = z.object({ subjectUserId: idSchema.nullish(), data: formInputSchema });
const decisionBody = z.object({ action: z.enum(decisionActions), comment: commentSchema, version: versionSchema });

export const bulkLimit = 100;
const bulkResultSchema = z.object({
  formId: idSchema,
  ok: z.boolean(),
  /** The HTTP status that this decision would have had by itself. */
  status: z.int(),
  version: z.int().nullable(),
  problem: problemSchema.nullable(),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

const correctionBody = z.object({
  kind: z.enum(correctionKinds),
  /** For `shorten`: the dates that stay. One that is left out does not move. */
  startDate: calendarDateSchema.optional(),
  endDate: calendarDateSchema.optional(),
  comment: commentSchema,
  version: versionSchema,
});
export type CorrectionInput = z.infer<typeof correctionBody>;

export const formEndpoints = defineEndpoints({
  formTypes: {
    method: 'GET',
    path: '/form-types',
    summary: 'The types that this person may start',
    access: 'member',
    response: pageOf(formTypeSchema),
  },
  list: {
    method: 'GET',
    path: '/forms',
    summary: 'One of the lists inbox, mine, decided and all',
    access: 'member',
    query: formListQuery,
    response: pageOf(formRowSchema),
  },
  get: {
    method: 'GET',
    path: '/forms/:id',
    summary: 'A form with its timeline',
    access: 'member',
    params: idParams,
    response: formViewSchema,
  },
  preview: {
    method: 'POST',
    path: '/forms/preview',
    summary: 'Days, balance and approvers before submitting',
    access: 'member',
    mode: 'read',
    body: draftBody.extend({ formTypeId: idSchema }),
    response: formPreviewSchema,
  },
  create: {
    method: 'POST',
    path: '/forms',
    summary: 'Save a draft, or submit at once',
    access: 'member',
    body: draftBody.extend({ formTypeId: idSchema, submit: z.boolean().default(false) }),
    response: formViewSchema,
    status: 201,
  },
  update: {
    method: 'PUT',
    path: '/forms/:id',
    summary: 'Edit a draft or a returned form',
    access: 'member',
    params: idParams,
    body: draftBody.extend({ version: versionSchema }),
    response: formViewSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/forms/:id',
    summary: 'Delete a draft',
    access: 'member',
    params: idParams,
    query: z.object({ version: z.coerce.number<number>().int().optional() }),
  },
  decide: {
    method: 'POST',
    path: '/forms/:id/decisions',
    summary: 'Submit, approve, reject, return, withdraw or resubmit',
    access: 'member',
    params: idParams,
    body: decisionBody,
    response: formViewSchema,
  },
  decideMany: {
    method: 'POST',
    path: '/decisions',
    summary: 'Decide on several leave forms, each with its own result',
    access: 'member',
    body: z.object({
      items: z
        .array(decisionBody.extend({ formId: idSchema }))
        .min(1)
        .max(bulkLimit),
    }),
    response: z.object({ items: z.array(bulkResultSchema) }),
  },
  candidates: {
    method: 'GET',
    path: '/forms/:id/candidates',
    summary: 'People to whom the waiting step may be reassigned',
    access: 'admin',
    params: idParams,
    query: searchQuery,
    response: pageOf(colleagueSchema),
  },
  reassign: {
    method: 'POST',
    path: '/forms/:id/reassign',
    summary: 'Give the waiting step to someone else',
    access: 'admin',
    params: idParams,
    body: z.object({ userId: idSchema, comment: commentSchema, version: versionSchema }),
    response: formViewSchema,
  },
  correct: {
    method: 'POST',
    path: '/forms/:id/corrections',
    summary: 'Shorten, recount or cancel approved leave',
    access: 'admin',
    params: idParams,
    body: correctionBody,
    response: formViewSchema,
  },
});
