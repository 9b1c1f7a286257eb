import { z } from 'zod';

import { formKinds, idParams, idSchema, instantSchema, roles, versionSchema } from '../common';
import { defineEndpoints } from '../endpoint';
import { formStatuses } from '../form-views';
import { personSchema } from './records';

const offboardingPlanSchema = z.object({
  person: personSchema,
  directReports: z.int(),
  /** As far as the reader may know of them. */
  waitingForms: z.int(),
  /** Form types whose chain names this person. */
  chains: z.array(z.object({ id: idSchema, kind: z.enum(formKinds), name: z.string() })),
  coverGiven: z.int(),
  coverReceived: z.int(),
  /** Their own pending and returned forms, which offboarding leaves as they are. */
  openForms: z.array(
    z.object({
      id: idSchema,
      kind: z.enum(formKinds),
      status: z.enum(formStatuses),
      submittedAt: instantSchema.nullable(),
    }),
  ),
  /** The roles that no other active person holds. */
  soleRoles: z.array(z.enum(roles)),
});
export type OffboardingPlan = z.infer<typeof offboardingPlanSchema>;

const offboardingBody = z.object({ successorId: idSchema.nullish(), version: versionSchema });
export type Offboarding = z.infer<typeof offboardingBody>;

export const offboardingEndpoints = defineEndpoints({
  offboardingPlan: {
    method: 'GET',
    path: '/admin/users/:id/offboarding',
    summary: 'What a leaver holds',
    access: 'admin',
    params: idParams,
    response: offboardingPlanSchema,
  },
  offboard: {
    method: 'POST',
    path: '/admin/users/:id/offboarding',
    summary: "Hand over a leaver's duties and deactivate them",
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    body: offboardingBody,
    response: personSchema,
  },
});
