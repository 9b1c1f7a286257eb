import { oversightEndpoints } from '@hr-approval/core';

import type { Api } from '../http/api';
import { listAudit, readOverview } from './service';

export function oversightRoutes(api: Api): void {
  api.route(oversightEndpoints.overview, (scope) => readOverview(scope));
  api.route(oversightEndpoints.audit, (scope, { query }) => listAudit(scope, query));
}
