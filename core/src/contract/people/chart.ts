import { z } from 'zod';

import { calendarDateSchema, idSchema, pageOf, pageQuery, personRefSchema } from '../common';
import { defineEndpoints } from '../endpoint';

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

export const chartEndpoints = defineEndpoints({
  chart: {
    method: 'GET',
    path: '/admin/chart/people',
    summary: 'One level of the reporting lines',
    access: 'admin',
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
