import { entitlementEndpoints } from '@hr-approval/core';

import type { Api } from '../http/api';
import { fillEntitlements, listEntitlements, openYear, previewOpening, setEntitlement } from './service';

export function entitlementRoutes(api: Api): void {
  api.route(entitlementEndpoints.ofUser, (scope, { params }) => listEntitlements(scope, params.id));
  api.route(entitlementEndpoints.set, (scope, { params, body }) => setEntitlement(scope, params.id, params.year, body));
  api.route(entitlementEndpoints.fill, (scope, { params, body }) => fillEntitlements(scope, params.year, body));
  api.route(entitlementEndpoints.previewOpening, (scope, { params, body }) => previewOpening(scope, params.year, body));
  api.route(entitlementEndpoints.open, (scope, { params, body }) => openYear(scope, params.year, body));
}
