import { z } from 'zod';

import {
  calendarDateSchema,
  flagSchema,
  idSchema,
  locales,
  pageOf,
  personRefSchema,
  roles,
  searchQuery,
} from './common';
import { defineEndpoints } from './endpoint';

export const balanceSchema = z.object({ year: z.int(), annualEntitled: z.number(), annualUsed: z.number() });
export type YearBalance = z.infer<typeof balanceSchema>;

const meSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** The ID token's `sub`. */
  authSubject: z.string(),
  displayName: z.string(),
  login: z.string(),
  unitId: idSchema.nullable(),
  managerId: idSchema.nullable(),
  /** Includes `approver` for anyone with active reports. */
  roles: z.array(z.enum(roles)),
  locale: z.enum(locales),
  active: z.boolean(),
  hasReports: z.boolean(),
  organisation: z.object({ id: idSchema, code: z.string(), name: z.string(), timezone: z.string() }),
  unit: z.object({ id: idSchema, name: z.string() }).nullable(),
  manager: personRefSchema.nullable(),
  balances: z.array(balanceSchema),
});
export type Me = z.infer<typeof meSchema>;

const workCalendarSchema = z.object({
  /** 1 is Monday and 7 is Sunday. */
  countedWeekdays: z.array(z.int().min(1).max(7)),
  holidays: z.array(z.object({ date: calendarDateSchema, name: z.string(), halfDay: z.boolean() })),
});

export type NamedCalendar = z.infer<typeof workCalendarSchema>;

const countsSchema = z.object({
  inbox: z.object({ leave: z.int(), disciplinary: z.int() }),
  unreadNotifications: z.int(),
});
export type Counts = z.infer<typeof countsSchema>;

export const colleagueSchema = personRefSchema.extend({ unitName: z.string().nullable() });
export type Colleague = z.infer<typeof colleagueSchema>;

export const profileEndpoints = defineEndpoints({
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in person and their balances',
    access: 'member',
    response: meSchema,
  },
  setLocale: {
    method: 'PATCH',
    path: '/me',
    summary: 'Save the language',
    access: 'member',
    body: z.object({ locale: z.enum(locales) }),
    response: meSchema,
  },
  counts: {
    method: 'GET',
    path: '/me/counts',
    summary: 'Figures for badges and filters',
    access: 'member',
    response: countsSchema,
  },
  calendar: {
    method: 'GET',
    path: '/calendar',
    summary: 'The counted week and the holidays',
    access: 'member',
    response: workCalendarSchema,
  },
  colleagues: {
    method: 'GET',
    path: '/colleagues',
    summary: "Active people by name; with `reports`, the caller's subtree",
    access: 'member',
    query: searchQuery.extend({ reports: flagSchema }),
    response: pageOf(colleagueSchema),
  },
});
