import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import { Refusal } from '@hr-approval/core';
import type { FastifyInstance } from 'fastify';

const hashedName = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;
const assetPath = /^\/app\/(_expo|assets)\//;

/** Serves the app's web build at `/app`. Its own routes all get `index.html`. */
export async function serveWebApp(app: FastifyInstance, folder: string | undefined): Promise<void> {
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/app', (request, reply) => reply.redirect(`/app/${request.url.slice('/app'.length)}`));

  await app.register(
    async (web) => {
      if (folder) {
        await web.register(fastifyStatic, {
          root: resolve(folder),
          preCompressed: true,
          cacheControl: false,
          prefixAvoidTrailingSlash: false,
          setHeaders(response, path) {
            const caching = hashedName.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
            response.setHeader('cache-control', caching);
            response.setHeader('vary', 'accept-encoding');
          },
        });
      }
      web.setNotFoundHandler((request, reply) => {
        if (!folder || !existsSync(join(folder, 'index.html'))) {
          throw new Refusal('not_found', 'The web app has not been built. In a checkout, run "npm start".');
        }
        if (!['GET', 'HEAD'].includes(request.method) || assetPath.test(request.url)) {
          throw new Refusal('not_found', 'There is no such file.');
        }
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
