import { z } from 'zod';

import {
  formKinds,
  idParams,
  idSchema,
  instantSchema,
  leaveTypes,
  pageOf,
  pageQuery,
  personRefSchema,
  versionSchema,
} from './common';
import { defineEndpoints } from './endpoint';
import { plannedStepSchema, resolvers, stepConditionSchema, stepRoles, stepRuleSchema } from './steps';

export const maxChainSteps = 12;

/** A step with the names that it takes to read it. */
export const namedStepSchema = z.object({
  resolver: z.enum(resolvers),
  roleName: z.enum(stepRoles).nullable(),
  userId: idSchema.nullable(),
  when: stepConditionSchema.nullable(),
  userName: z.string().nullable(),
  unitName: z.string().nullable(),
});
export type NamedStep = z.infer<typeof namedStepSchema>;

const chainSchema = z.object({
  formTypeId: idSchema,
  kind: z.enum(formKinds),
  name: z.string(),
  version: z.int(),
  savedAt: instantSchema,
  /** Null for the chain that the organisation started with. */
  savedBy: z.string().nullable(),
  steps: z.array(
    namedStepSchema.extend({ id: idSchema, formTypeId: idSchema, order: z.int(), userInactive: z.boolean() }),
  ),
});
export type Chain = z.infer<typeof chainSchema>;

/** Names are as they were when the version was saved. */
const chainVersionSchema = chainSchema.pick({ version: true, savedAt: true, savedBy: true }).extend({
  steps: z.array(namedStepSchema),
  previousSteps: z.array(namedStepSchema).nullable(),
});
export type ChainVersion = z.infer<typeof chainVersionSchema>;

export const sampleLeaveSchema = z.object({
  leaveType: z.enum(leaveTypes),
  workingDays: z.number().min(0.5).max(999),
});
export type SampleLeave = z.infer<typeof sampleLeaveSchema>;

export const conditionNames = stepConditionSchema.keyof().options;

const triedStepSchema = z.object({
  /** The step's place in the chain that was sent. Null for an HR step that had to be added. */
  position: z.int().nullable(),
  /** The conditions that the request does not meet, in which case `planned` is null. */
  unmet: z.array(z.enum(conditionNames)),
  planned: plannedStepSchema.nullable(),
});
export type TriedStep = z.infer<typeof triedStepSchema>;

/** From best to worst. A person counts under the worst that any request of theirs would meet. */
export const routeOutcomes = ['clean', 'skips', 'fallback', 'twice', 'nobody'] as const;
export type RouteOutcome = (typeof routeOutcomes)[number];

const simulationSchema = z.object({
  /** Active people who may start this form. */
  people: z.int(),
  outcomes: z.record(z.enum(routeOutcomes), z.int()),
  /** For each step, how many people have a request that would stop there. */
  stepReach: z.array(z.int()),
  /** How many requests, each meeting other conditions, were tried for every person. */
  requestsTried: z.int(),
  /** Pending forms, of those that the caller may read, which keep the chain that they were submitted with. */
  pendingForms: z.int(),
});
export type Simulation = z.infer<typeof simulationSchema>;

const simulatedPersonSchema = personRefSchema.extend({
  unitName: z.string().nullable(),
  /** A request with this outcome. Null when every request has it. */
  example: sampleLeaveSchema.nullable(),
  route: z.array(plannedStepSchema),
});
export type SimulatedPerson = z.infer<typeof simulatedPersonSchema>;

const stepsBody = z.object({ steps: z.array(stepRuleSchema).max(maxChainSteps) });

const trialBody = stepsBody.extend({
  requesterId: idSchema,
  /** For a disciplinary form. */
  subjectUserId: idSchema.nullish(),
  /** For a leave form. */
  leave: sampleLeaveSchema.nullish(),
});
export type ChainTrial = z.infer<typeof trialBody>;

export const chainEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/admin/form-types',
    summary: 'Every form type with its chain',
    access: 'admin',
    response: pageOf(chainSchema.extend({ id: idSchema, orgId: idSchema, active: z.boolean() })),
  },
  get: {
    method: 'GET',
    path: '/admin/form-types/:id/chain',
    summary: "A form type's approval chain",
    access: 'admin',
    params: idParams,
    response: chainSchema,
  },
  save: {
    method: 'PUT',
    path: '/admin/form-types/:id/chain',
    summary: 'Save the chain as a new version; pending forms keep theirs',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    body: stepsBody.extend({ version: versionSchema }),
    response: chainSchema,
  },
  versions: {
    method: 'GET',
    path: '/admin/form-types/:id/chain/versions',
    summary: 'Saved versions, newest first',
    access: 'admin',
    params: idParams,
    query: pageQuery,
    response: pageOf(chainVersionSchema),
  },
  tryAs: {
    method: 'POST',
    path: '/admin/form-types/:id/chain/trial',
    summary: "Whom one person's request would reach on an unsaved chain",
    access: 'admin',
    mode: 'read',
    params: idParams,
    body: trialBody,
    response: z.object({ steps: z.array(triedStepSchema) }),
  },
  simulate: {
    method: 'POST',
    path: '/admin/form-types/:id/chain/simulation',
    summary: 'How an unsaved chain would route for everyone',
    access: 'admin',
    mode: 'read',
    params: idParams,
    body: stepsBody,
    response: simulationSchema,
  },
  simulatedPeople: {
    method: 'POST',
    path: '/admin/form-types/:id/chain/simulation/people',
    summary: 'The people behind one count of the simulation',
    access: 'admin',
    mode: 'read',
    params: idParams,
    query: pageQuery,
    body: stepsBody.extend({ outcome: z.enum(routeOutcomes) }),
    response: pageOf(simulatedPersonSchema),
  },
});
