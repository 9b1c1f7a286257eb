import { chainEndpoints } from '@hr-approval/core';

import type { Api } from '../http/api';
import { listChains, listChainVersions, readChain, saveChain } from './chain-service';
import { listSimulatedPeople, simulateChain, tryChainAs } from './trial-service';

export function chainRoutes(api: Api): void {
  api.route(chainEndpoints.list, async (scope) => ({ items: await listChains(scope), nextCursor: null }));
  api.route(chainEndpoints.get, (scope, { params }) => readChain(scope, params.id));
  api.route(chainEndpoints.save, (scope, { params, body }) => saveChain(scope, params.id, body));
  api.route(chainEndpoints.versions, (scope, { params, query }) => listChainVersions(scope, params.id, query));
  api.route(chainEndpoints.tryAs, async (scope, { params, body }) => ({
    steps: await tryChainAs(scope, params.id, body),
  }));
  api.route(chainEndpoints.simulate, (scope, { params, body }) => simulateChain(scope, params.id, body.steps));
  api.route(chainEndpoints.simulatedPeople, (scope, { params, query, body }) =>
    listSimulatedPeople(scope, params.id, { ...query, ...body }),
  );
}
