import { z } from 'zod';

import { calendarDateSchema, idParams, idSchema, pageOf, personRefSchema } from './common';
import { defineEndpoints } from './endpoint';

const delegationSchema = z.object({
  id: idSchema,
  user: personRefSchema,
  delegate: personRefSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
});
export type Delegation = z.infer<typeof delegationSchema>;

const delegationBody = z.object({ delegateId: idSchema, startDate: calendarDateSchema, endDate: calendarDateSchema });
export type DelegationInput = z.infer<typeof delegationBody>;

/** Those given and received that have not ended, and the approver's own approved leave that has no cover yet. */
const delegationListSchema = pageOf(delegationSchema).extend({
  uncoveredLeave: z.array(z.object({ formId: idSchema, startDate: calendarDateSchema, endDate: calendarDateSchema })),
});
export type DelegationList = z.infer<typeof delegationListSchema>;

export const delegationEndpoints = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/me/delegations',
    summary: 'My stand-ins',
    access: 'member',
    response: delegationListSchema,
  },
  create: {
    method: 'POST',
    path: '/me/delegations',
    summary: 'Name a stand-in for a date range',
    access: 'member',
    mode: 'restructure',
    body: delegationBody,
    response: delegationSchema,
    status: 201,
  },
  ofUser: {
    method: 'GET',
    path: '/admin/users/:id/delegations',
    summary: "A person's stand-ins",
    access: 'admin',
    params: idParams,
    response: delegationListSchema,
  },
  createForUser: {
    method: 'POST',
    path: '/admin/users/:id/delegations',
    summary: 'Name a stand-in for someone',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    body: delegationBody,
    response: delegationSchema,
    status: 201,
  },
  remove: {
    method: 'DELETE',
    path: '/delegations/:id',
    summary: 'End cover, as its giver or an administrator',
    access: 'member',
    mode: 'restructure',
    params: idParams,
  },
});
