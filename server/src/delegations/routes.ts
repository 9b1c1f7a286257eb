import { delegationEndpoints as endpoints } from '@hr-approval/core';

import type { Api } from '../http/api';
import { endCover, giveCover, listDelegations } from './service';

export function delegationRoutes(api: Api): void {
  api.route(endpoints.mine, (scope) => listDelegations(scope, scope.caller.id));
  api.route(endpoints.create, (scope, { body }) => giveCover(scope, scope.caller.id, body));
  api.route(endpoints.ofUser, (scope, { params }) => listDelegations(scope, params.id));
  api.route(endpoints.createForUser, (scope, { params, body }) => giveCover(scope, params.id, body));
  api.route(endpoints.remove, (scope, { params }) => endCover(scope, params.id));
}
