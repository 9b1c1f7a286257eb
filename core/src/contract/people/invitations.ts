import { z } from 'zod';

import { idParams } from '../common';
import { defineEndpoints } from '../endpoint';
import { invitedPersonSchema, peopleFilterSchema, personSchema } from './records';

/** The most people that one call invites by e-mail. */
export const mailInvitationLimit = 10_000;

export const invitationEndpoints = defineEndpoints({
  invite: {
    method: 'POST',
    path: '/admin/users/:id/invitation',
    summary: 'Send a new invitation, which voids any earlier one',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    response: invitedPersonSchema,
  },
  mailable: {
    method: 'GET',
    path: '/admin/users/invitations',
    summary: 'How many of the matching people need an invitation and can be e-mailed one',
    access: 'admin',
    query: peopleFilterSchema,
    response: z.object({ people: z.int() }),
  },
  inviteByMail: {
    method: 'POST',
    path: '/admin/users/invitations',
    summary: 'E-mail an invitation to the next 10,000 of those people',
    access: 'admin',
    mode: 'restructure',
    query: peopleFilterSchema,
    response: z.object({ people: z.int() }),
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/admin/users/:id/invitation',
    summary: 'Void the invitation',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    response: personSchema,
  },
  resetSignIn: {
    method: 'POST',
    path: '/admin/users/:id/sign-in-reset',
    summary: 'Clear the password, end every sign-in and invite again',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    response: invitedPersonSchema,
  },
});
