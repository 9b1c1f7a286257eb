import { z } from 'zod';

import {
  calendarDateSchema,
  formKinds,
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
} from './common';
import { defineEndpoints } from './endpoint';
import { formStatuses } from './forms';
import { problemSchema } from './problems';

/** `none`: no password and no invitation. `ready`: has chosen a password. */
export const signInStates = ['none', 'invited', 'expired', 'ready'] as const;
export type SignInState = (typeof signInStates)[number];

export const personGaps = ['no_manager', 'no_entitlement', 'no_unit'] as const;
export type PersonGap = (typeof personGaps)[number];

/** The most people that one move takes. Their teams follow them and are not counted. */
export const moveLimit = 200;

/** The most people that one call invites by e-mail. */
export const mailInvitationLimit = 10_000;

export const personSchema = personRefSchema.extend({
  orgId: idSchema,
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
const invitedPersonSchema = personSchema.extend({ invitationUrl: z.string().optional() });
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

const peopleFilterSchema = z.object({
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

/** A field that is left out stays as it is; null clears it. */
const destination = { managerId: idSchema.nullish(), unitId: idSchema.nullish() };

const movePreviewBody = z.object({ userIds: z.array(idSchema).min(1).max(moveLimit), ...destination });
export type MovePlan = z.infer<typeof movePreviewBody>;

const moveBody = z.object({
  people: z
    .array(z.object({ id: idSchema, version: versionSchema }))
    .min(1)
    .max(moveLimit),
  ...destination,
  moveForms: z.boolean().default(false),
});
export type Move = z.infer<typeof moveBody>;

const moveEffectSchema = z.object({
  /** Those whose manager or unit changes. */
  people: z.int(),
  /** Others who come under the new manager because their own manager moves. */
  followers: z.int(),
  /** Forms waiting on an old manager, as far as the reader may know of them. */
  waitingForms: z.int(),
});
export type MoveEffect = z.infer<typeof moveEffectSchema>;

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

const teamMemberSchema = personRefSchema.extend({
  unitName: z.string().nullable(),
  active: z.boolean(),
  teamSize: z.int(),
  /** Forms waiting on this person that the reader may read. */
  waitingForms: z.int(),
  /** The last day of the approved leave that they are on today. */
  awayUntil: calendarDateSchema.nullable(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

const teamLevelSchema = pageOf(teamMemberSchema).extend({
  /** From the top down to the person whose reports these are; empty at the top. */
  trail: z.array(personRefSchema),
  /** Active people at this level and under it. */
  headCount: z.int(),
});
export type TeamLevel = z.infer<typeof teamLevelSchema>;

const teamLevelQuery = pageQuery.extend({ managerId: idSchema.optional() });
export type TeamLevelQuery = z.infer<typeof teamLevelQuery>;

export const awayHorizonDays = 14;

const teamAbsenceSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
});
export type TeamAbsence = z.infer<typeof teamAbsenceSchema>;

const reading = { method: 'GET', access: 'admin' } as const;
const restructuring = { access: 'admin', mode: 'restructure' } as const;

export const peopleEndpoints = defineEndpoints({
  list: {
    ...reading,
    path: '/admin/users',
    summary: 'People by name',
    query: peopleQuery,
    response: pageOf(personSchema),
  },
  counts: {
    ...reading,
    path: '/admin/users/counts',
    summary: 'How many of the matching people hold each role',
    query: peopleFilterSchema,
    response: roleCountsSchema,
  },
  get: { ...reading, path: '/admin/users/:id', summary: 'A person', params: idParams, response: personSchema },
  create: {
    ...restructuring,
    method: 'POST',
    path: '/admin/users',
    summary: 'Add a person and invite them',
    body: newPersonSchema,
    response: invitedPersonSchema,
    status: 201,
  },
  update: {
    ...restructuring,
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Edit, deactivate or reactivate a person',
    params: idParams,
    body: personEditBody,
    response: personSchema,
  },
  previewMove: {
    method: 'POST',
    path: '/admin/users/move/preview',
    summary: 'What a move would do, or why it would be refused',
    access: 'admin',
    mode: 'read',
    body: movePreviewBody,
    response: moveEffectSchema.extend({ problem: problemSchema.nullable() }),
  },
  move: {
    ...restructuring,
    method: 'POST',
    path: '/admin/users/move',
    summary: 'Give several people a new manager or unit, all or none',
    body: moveBody,
    response: moveEffectSchema,
  },
  offboardingPlan: {
    ...reading,
    path: '/admin/users/:id/offboarding',
    summary: 'What a leaver holds',
    params: idParams,
    response: offboardingPlanSchema,
  },
  offboard: {
    ...restructuring,
    method: 'POST',
    path: '/admin/users/:id/offboarding',
    summary: "Hand over a leaver's duties and deactivate them",
    params: idParams,
    body: offboardingBody,
    response: personSchema,
  },
  invite: {
    ...restructuring,
    method: 'POST',
    path: '/admin/users/:id/invitation',
    summary: 'Send a new invitation, which voids any earlier one',
    params: idParams,
    response: invitedPersonSchema,
  },
  mailable: {
    ...reading,
    path: '/admin/users/invitations',
    summary: 'How many of the matching people need an invitation and can be e-mailed one',
    query: peopleFilterSchema,
    response: z.object({ people: z.int() }),
  },
  inviteByMail: {
    ...restructuring,
    method: 'POST',
    path: '/admin/users/invitations',
    summary: 'E-mail an invitation to the next 10,000 of those people',
    query: peopleFilterSchema,
    response: z.object({ people: z.int() }),
  },
  revokeInvitation: {
    ...restructuring,
    method: 'DELETE',
    path: '/admin/users/:id/invitation',
    summary: 'Void the invitation',
    params: idParams,
    response: personSchema,
  },
  resetSignIn: {
    ...restructuring,
    method: 'POST',
    path: '/admin/users/:id/sign-in-reset',
    summary: 'Clear the password, end every sign-in and invite again',
    params: idParams,
    response: invitedPersonSchema,
  },
  chart: {
    ...reading,
    path: '/admin/chart/people',
    summary: 'One level of the reporting lines',
    query: teamLevelQuery,
    response: teamLevelSchema,
  },
  team: {
    method: 'GET',
    path: '/team',
    summary: "One level of the caller's own subtree",
    access: 'member',
    query: teamLevelQuery,
    response: teamLevelSchema,
  },
  teamAbsences: {
    method: 'GET',
    path: '/team/absences',
    summary: "Who in the caller's subtree is on approved leave now or within two weeks",
    access: 'member',
    query: pageQuery,
    response: pageOf(teamAbsenceSchema).extend({ today: calendarDateSchema }),
  },
});
