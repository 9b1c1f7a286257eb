import { profileEndpoints as endpoints } from '@hr-approval/core';

import type { Api } from '../http/api';
import { changeLocale, findColleagues, getCalendar, getCounts, getProfile } from './service';

export function profileRoutes(api: Api): void {
  api.route(endpoints.me, getProfile);
  api.route(endpoints.setLocale, (scope, { body }) => changeLocale(scope, body.locale));
  api.route(endpoints.counts, getCounts);
  api.route(endpoints.calendar, getCalendar);
  api.route(endpoints.colleagues, (scope, { query }) => findColleagues(scope, query));
}
