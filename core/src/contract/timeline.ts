import { z } from 'zod';

import { idSchema, instantSchema, personRefSchema } from './common';
import { plannedStepSchema } from './steps';

export const decisionActions = ['submit', 'approve', 'reject', 'return', 'withdraw', 'resubmit'] as const;
export type DecisionAction = (typeof decisionActions)[number];

export const correctionKinds = ['shorten', 'recount', 'cancel'] as const;
export type CorrectionKind = (typeof correctionKinds)[number];

const fieldValue = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const fieldChangeSchema = z.object({ field: z.string(), from: fieldValue, to: fieldValue });
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const timelineDetailSchema = z.object({
  /** On a decision, `skip`, `reroute` and `reassign`: the step, with whom it was waiting on or now waits on. */
  step: plannedStepSchema.optional(),
  onBehalfOf: personRefSchema.optional(),
  /** On `reroute` and `reassign`: who had the step before. */
  previous: z.array(personRefSchema).optional(),
  /** On `resubmit`, `recount` and `correct`. */
  changes: z.array(fieldChangeSchema).optional(),
  correction: z.enum(correctionKinds).optional(),
  /** On `attach` and `detach`. */
  fileName: z.string().optional(),
});
export type TimelineDetail = z.infer<typeof timelineDetailSchema>;

export const timelineEntrySchema = z.object({
  /** Counts from 1 within the form. */
  id: z.int(),
  formId: idSchema,
  round: z.int(),
  /** The form's version after this entry, so a conflict can say what happened since. */
  version: z.int(),
  action: z.enum([...decisionActions, 'skip', 'reroute', 'reassign', 'recount', 'correct', 'attach', 'detach']),
  stepOrder: z.int().nullable(),
  /** Null when the system acted: a skip, a re-routing, a recount, or a return because no working day is left. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  comment: z.string().nullable(),
  at: instantSchema,
  detail: timelineDetailSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
