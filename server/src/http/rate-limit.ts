import rateLimit from '@fastify/rate-limit';
import { Refusal, systemEndpoints } from '@hr-approval/core';
import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    checksToken?: boolean;
  }
}

/**
 * Stops a runaway client. Calls are counted by access token, so an office behind one address shares nothing, and by
 * address where no token is checked, since anyone could make one up there. Each process counts for itself. A limit of 0
 * turns it off.
 */
export async function limitRate(app: FastifyInstance, perMinute: number): Promise<void> {
  if (perMinute === 0) return;
  await app.register(rateLimit, {
    max: perMinute,
    timeWindow: 60_000,
    keyGenerator: ({ headers, ip, routeOptions }) =>
      (routeOptions.config.checksToken && headers.authorization?.slice(0, 100)) || ip,
    allowList: ({ url }) => url === systemEndpoints.health.path || url.startsWith('/app/'),
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('rate_limited', `More than ${perMinute} requests in a minute.`, {
        params: { retryAfterSeconds: Math.ceil(ttl / 1000) },
      }),
  });
}
