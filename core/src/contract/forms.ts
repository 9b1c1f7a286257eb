import { z } from 'zod';

import {
  calendarDateSchema,
  flagSchema,
  formKinds,
  idParams,
  idSchema,
  pageOf,
  searchQuery,
  textUpTo,
  versionSchema,
} from './common';
import { defineEndpoints } from './endpoint';
import { formInputSchema, formLimits } from './form-data';
import { formPreviewSchema, formRowSchema, formStatuses, formTypeSchema, formViewSchema } from './form-views';
import { problemSchema } from './problems';
import { colleagueSchema } from './profile';
import { correctionKinds, decisionActions } from './timeline';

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
