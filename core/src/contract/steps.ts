import { z } from 'zod';

import { idSchema, leaveTypes, personRefSchema } from './common';

export const resolvers = ['manager', 'manager2', 'role', 'user'] as const;
export const stepRoles = ['hr', 'admin'] as const;

export const stepConditionSchema = z.object({
  leaveTypes: z.array(z.enum(leaveTypes)).min(1).optional(),
  /** The step applies from this many working days upwards. */
  minDays: z.number().min(0.5).max(999).optional(),
  /** The requester's unit, or any unit above it. */
  unitId: idSchema.optional(),
});
export type StepCondition = z.infer<typeof stepConditionSchema>;

export const stepRuleSchema = z.object({
  resolver: z.enum(resolvers),
  roleName: z.enum(stepRoles).nullish(),
  userId: idSchema.nullish(),
  when: stepConditionSchema.nullish(),
});
export type StepRule = z.infer<typeof stepRuleSchema>;

/** Why a step did not simply go to the people that it names. */
const routeNotes = [
  // The step is skipped.
  'no_manager',
  'manager_ineligible',
  // The step goes to someone else.
  'hr_added',
  'user_ineligible',
  'no_admin',
  'no_hr',
] as const;
export type RouteNote = (typeof routeNotes)[number];

export const plannedStepSchema = z.object({
  order: z.int(),
  resolver: z.enum(resolvers),
  roleName: z.enum(stepRoles).nullable(),
  skipped: z.boolean(),
  /** Empty on a step that is not skipped means that nobody can take it. */
  approvers: z.array(personRefSchema),
  notes: z.array(z.enum(routeNotes)),
});
export type PlannedStep = z.infer<typeof plannedStepSchema>;
