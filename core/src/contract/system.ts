import { z } from 'zod';

import { defineEndpoints } from './endpoint';

export const systemEndpoints = defineEndpoints({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description of the API',
    access: 'public',
    response: z.record(z.string(), z.unknown()),
  },
});
