import { calendarEndpoints } from '@hr-approval/core';

import type { Api } from '../http/api';
import {
  addHoliday,
  addTurkishHolidays,
  editHoliday,
  listHolidays,
  readSettings,
  removeHoliday,
  saveSettings,
} from './service';

export function calendarRoutes(api: Api): void {
  api.route(calendarEndpoints.holidays, (scope, { query }) => listHolidays(scope, query));
  api.route(calendarEndpoints.addHoliday, (scope, { body }) => addHoliday(scope, body));
  api.route(calendarEndpoints.editHoliday, (scope, { params, body }) => editHoliday(scope, params.id, body));
  api.route(calendarEndpoints.removeHoliday, (scope, { params }) => removeHoliday(scope, params.id));
  api.route(calendarEndpoints.addTurkishHolidays, async (scope, { body }) => ({
    added: await addTurkishHolidays(scope, body.year),
  }));
  api.route(calendarEndpoints.settings, (scope) => readSettings(scope));
  api.route(calendarEndpoints.saveSettings, (scope, { body }) => saveSettings(scope, body));
}
