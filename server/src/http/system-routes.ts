import { systemEndpoints } from '@hr-approval/core';

import type { Api } from './api';
import { describeApi } from './openapi';

export function systemRoutes(api: Api): void {
  const { database, publicUrl } = api.services;

  api.publicRoute(systemEndpoints.health, async () => {
    await database.ping();
    return { status: 'ok' as const };
  });

  let document: Record<string, unknown> | undefined;
  api.publicRoute(systemEndpoints.openApi, () => (document ??= describeApi(api.endpoints, publicUrl)));
}
