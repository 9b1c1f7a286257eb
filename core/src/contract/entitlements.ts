import { z } from 'zod';

import { yearSchema } from './calendar';
import { idParams, idSchema, pageOf, personRefSchema, textUpTo } from './common';
import { defineEndpoints } from './endpoint';
import { balanceSchema } from './profile';

export const maxEntitledDays = 999;
export const entitledDaysSchema = z.number().min(0).max(maxEntitledDays).multipleOf(0.5);

/** `annualEntitled` is `base + carriedIn - carriedOut`. */
const entitlementSchema = balanceSchema.extend({
  userId: idSchema,
  base: z.number(),
  carriedIn: z.number(),
  carriedOut: z.number(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementInputSchema = z.object({ annualEntitled: entitledDaysSchema, reason: textUpTo(500).min(1) });
export type EntitlementInput = z.infer<typeof entitlementInputSchema>;

const openingBody = z.object({
  carryForward: z.boolean().default(false),
  /** The most that one person carries out of the old year, counting earlier transfers. */
  carryLimit: entitledDaysSchema.nullish(),
});
export type OpeningOptions = z.infer<typeof openingBody>;

const yearOpeningSchema = z.object({
  /** Active people who get the old year's base, who have a figure already, and who have none in either year. */
  copied: z.int(),
  alreadySet: z.int(),
  withoutEntitlement: z.int(),
  carriedPeople: z.int(),
  carriedDays: z.number(),
  /** Unused days that stay in the old year because pending requests ask for them. */
  heldDays: z.number(),
});
export type YearOpening = z.infer<typeof yearOpeningSchema>;

const yearParams = z.object({ year: yearSchema });

export const entitlementEndpoints = defineEndpoints({
  ofUser: {
    method: 'GET',
    path: '/admin/users/:id/balances',
    summary: "A person's entitlements, newest year first",
    access: 'admin',
    params: idParams,
    response: pageOf(entitlementSchema).extend({ user: personRefSchema }),
  },
  set: {
    method: 'PUT',
    path: '/admin/users/:id/balances/:year',
    summary: "Set a person's total entitlement for a year",
    access: 'admin',
    mode: 'restructure',
    params: idParams.extend(yearParams.shape),
    body: entitlementInputSchema,
    response: entitlementSchema,
  },
  fill: {
    method: 'POST',
    path: '/admin/balances/:year/fill',
    summary: 'Give one figure to every active person who has none for the year',
    access: 'admin',
    mode: 'restructure',
    params: yearParams,
    body: entitlementInputSchema,
    response: z.object({ people: z.int() }),
  },
  previewOpening: {
    method: 'POST',
    path: '/admin/balances/:year/opening/preview',
    summary: 'What opening the year would do',
    access: 'admin',
    mode: 'read',
    params: yearParams,
    body: openingBody,
    response: yearOpeningSchema,
  },
  open: {
    method: 'POST',
    path: '/admin/balances/:year/opening',
    summary: 'Copy base entitlements from the year before, and optionally move unused days; safe to repeat',
    access: 'admin',
    mode: 'restructure',
    params: yearParams,
    body: openingBody,
    response: yearOpeningSchema,
  },
});
