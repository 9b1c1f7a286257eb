import { z } from 'zod';

import {
  idParams,
  idSchema,
  instantSchema,
  locales,
  pageOf,
  pageQuery,
  personRefSchema,
  roles,
  textUpTo,
  versionSchema,
} from '../common';
import { defineEndpoints } from '../endpoint';

/** `none`: no password and no invitation. `ready`: has chosen a password. */
export const signInStates = ['none', 'invited', 'expired', 'ready'] as const;
export type SignInState = (typeof signInStates)[number];

export const personGaps = ['no_manager', 'no_entitlement', 'no_unit'] as const;
export type PersonGap = (typeof personGaps)[number];

/** The most people that one move takes. Their teams follow them and are not counted. */
export const moveLimit = 200;

export const personSchema = personRefSchema.extend({
  orgId: idSchema,
  authSubject: z.string(),
  login: z.string(),
  email: z.string().nullable(),
  unitId: idSchema.nullable(),
  unitName: z.string().nullable(),
  managerId: idSchema.nullable(),
  managerName: z.string().nullable(),
  managerInactive: z.boolean(),
  /** As granted: having a team makes someone an approver without the role. */
  roles: z.array(z.enum(roles)),
  locale: z.enum(locales),
  active: z.boolean(),
  /** Active people anywhere under this person. */
  teamSize: z.int(),
  signIn: z.enum(signInStates),
  invitationExpiresAt: instantSchema.nullable(),
  version: z.int(),
});
export type Person = z.infer<typeof personSchema>;

/** The link is left out when it was e-mailed. It cannot be read again later. */
export const invitedPersonSchema = personSchema.extend({ invitationUrl: z.string().optional() });
export type InvitedPerson = z.infer<typeof invitedPersonSchema>;

export const newPersonSchema = z.object({
  displayName: textUpTo(120).min(1),
  login: textUpTo(254).min(1),
  email: textUpTo(254)
    .pipe(z.email({ pattern: z.regexes.unicodeEmail }))
    .nullish(),
  managerId: idSchema.nullish(),
  unitId: idSchema.nullish(),
  roles: z.array(z.enum(roles)).max(20).optional(),
});
export type NewPerson = z.infer<typeof newPersonSchema>;

const personEditBody = newPersonSchema.partial().extend({
  active: z.boolean().optional(),
  /** With a new manager: also move the forms that are waiting on the old one. */
  moveForms: z.boolean().optional(),
  version: versionSchema,
});
export type PersonEdit = z.infer<typeof personEditBody>;

export const peopleFilterSchema = z.object({
  /** Every word must be in the name, the login or the e-mail address. */
  q: textUpTo(100).optional(),
  status: z.enum(['active', 'inactive']).optional(),
  /** The unit with every unit under it. */
  unitId: idSchema.optional(),
  managerId: idSchema.optional(),
  signIn: z.enum(signInStates).optional(),
  filter: z.enum(personGaps).optional(),
  /** Ids joined by commas: keeps the active people who could manage them all without making a loop. */
  canManage: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(moveLimit))
    .optional(),
});
export type PeopleFilter = z.infer<typeof peopleFilterSchema>;

const peopleQuery = peopleFilterSchema.extend({ ...pageQuery.shape, role: z.enum(roles).optional() });
export type PeopleQuery = z.infer<typeof peopleQuery>;

const roleCountsSchema = z.record(z.enum(roles), z.int());
export type RoleCounts = z.infer<typeof roleCountsSchema>;

export const recordEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/admin/users',
    summary: 'People by name',
    access: 'admin',
    query: peopleQuery,
    response: pageOf(personSchema),
  },
  counts: {
    method: 'GET',
    path: '/admin/users/counts',
    summary: 'How many of the matching people hold each role',
    access: 'admin',
    query: peopleFilterSchema,
    response: roleCountsSchema,
  },
  get: {
    method: 'GET',
    path: '/admin/users/:id',
    summary: 'A person',
    access: 'admin',
    params: idParams,
    response: personSchema,
  },
  create: {
    method: 'POST',
    path: '/admin/users',
    summary: 'Add a person and invite them',
    access: 'admin',
    mode: 'restructure',
    body: newPersonSchema,
    response: invitedPersonSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Edit, deactivate or reactivate a person',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    body: personEditBody,
    response: personSchema,
  },
});
