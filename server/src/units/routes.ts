import { unitEndpoints as units } from '@hr-approval/core';

import type { Api } from '../http/api';
import { createUnit, deleteUnit, listUnits, readUnit, unitLevel, updateUnit } from './service';

export function unitRoutes(api: Api): void {
  api.route(units.list, (scope, { query }) => listUnits(scope, query));
  api.route(units.get, (scope, { params }) => readUnit(scope, params.id));
  api.route(units.level, (scope, { query }) => unitLevel(scope, query));
  api.route(units.create, (scope, { body }) => createUnit(scope, body));
  api.route(units.update, (scope, { params, body }) => updateUnit(scope, params.id, body));
  api.route(units.remove, (scope, { params, query }) => deleteUnit(scope, params.id, query.version));
}
