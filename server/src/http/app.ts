import multipart from '@fastify/multipart';
import { Refusal } from '@hr-approval/core';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';

import { serveSignIn } from '../auth/sign-in-site';
import type { DemoSignIn } from '../auth/sign-in-service';
import type { Services } from '../services';
import { Api } from './api';
import { features } from './features';
import { sendProblem } from './problems';
import { limitRate } from './rate-limit';
import { serveWebApp } from './web-app';

export interface AppOptions {
  /** The app's web build. Without it, only the API and sign-in are served. */
  webFolder?: string;
  /** Turns on one-tap sign-in for a sample organisation. */
  demo?: DemoSignIn;
}

const megabyte = 1024 * 1024;

export async function buildApp(services: Services, options: AppOptions): Promise<{ app: FastifyInstance; api: Api }> {
  const app = Fastify({
    loggerInstance: services.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: megabyte,
    // Only the proxy's own entry in X-Forwarded-For can be believed.
    trustProxy: services.settings.BEHIND_PROXY && ((_address, hop) => hop === 0),
    frameworkErrors: sendProblem,
  });
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  // The route's pattern is logged, never its address, which can hold a link's secret or a search for a name.
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'Request');
    done();
  });

  const addSecurityHeaders = helmet({
    // The web app signs in through a pop-up, which has to report back to its opener.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => addSecurityHeaders(request.raw, reply.raw, () => done()));

  await limitRate(app, services.settings.RATE_LIMIT);

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) => done(null, text));
  await app.register(multipart, { limits: { fileSize: 10 * megabyte, files: 1, fields: 10 } });

  const api = new Api(app, services);
  for (const addRoutes of features) addRoutes(api);
  await serveSignIn(app, services, options.demo);
  await serveWebApp(app, options.webFolder);
  await app.ready();
  return { app, api };
}
