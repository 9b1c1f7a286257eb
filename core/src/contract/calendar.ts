import { z } from 'zod';

import { calendarDateSchema, idParams, idSchema, pageOf, pageQuery, textUpTo, versionSchema } from './common';
import { defineEndpoints } from './endpoint';

export const yearSchema = z.coerce.number<number>().int().min(1970).max(2199);

const holidayFields = z.object({ date: calendarDateSchema, name: textUpTo(100).min(1), halfDay: z.boolean() });
export const holidayInputSchema = holidayFields.extend({ halfDay: z.boolean().default(false) });
export type HolidayInput = z.infer<typeof holidayInputSchema>;

const holidaySchema = holidayFields.extend({ id: idSchema, orgId: idSchema });
export type Holiday = z.infer<typeof holidaySchema>;

export const reminderDayLimits = { min: 1, max: 30 };

export const workSettingsSchema = z.object({
  /** 1 is Monday and 7 is Sunday. */
  countedWeekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  /** Working days that a step may wait before it is overdue and its approvers are reminded. */
  reminderDays: z.int().min(reminderDayLimits.min).max(reminderDayLimits.max),
  version: versionSchema,
});
export type WorkSettings = z.infer<typeof workSettingsSchema>;

export const calendarEndpoints = defineEndpoints({
  holidays: {
    method: 'GET',
    path: '/admin/holidays',
    summary: 'Holidays by date',
    access: 'admin',
    query: pageQuery.extend({ year: yearSchema.optional() }),
    response: pageOf(holidaySchema),
  },
  addHoliday: {
    method: 'POST',
    path: '/admin/holidays',
    summary: 'Add a holiday and recount the leave that it touches',
    access: 'admin',
    mode: 'restructure',
    body: holidayInputSchema,
    response: holidaySchema,
    status: 201,
  },
  editHoliday: {
    method: 'PATCH',
    path: '/admin/holidays/:id',
    summary: 'Change a holiday and recount the leave that it touches',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
    body: holidayFields.partial(),
    response: holidaySchema,
  },
  removeHoliday: {
    method: 'DELETE',
    path: '/admin/holidays/:id',
    summary: 'Delete a holiday and recount the leave that it touched',
    access: 'admin',
    mode: 'restructure',
    params: idParams,
  },
  addTurkishHolidays: {
    method: 'POST',
    path: '/admin/holidays/turkey',
    summary: "Add those of a year's Turkish public holidays that are missing",
    access: 'admin',
    mode: 'restructure',
    body: z.object({ year: yearSchema }),
    response: z.object({ added: z.array(holidaySchema) }),
  },
  settings: {
    method: 'GET',
    path: '/admin/settings',
    summary: 'The counted week and the reminder days',
    access: 'admin',
    response: workSettingsSchema,
  },
  saveSettings: {
    method: 'PUT',
    path: '/admin/settings',
    summary: 'Save the settings; a new counted week recounts leave',
    access: 'admin',
    mode: 'restructure',
    body: workSettingsSchema,
    response: workSettingsSchema,
  },
});
