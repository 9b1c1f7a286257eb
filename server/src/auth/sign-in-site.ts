import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Provider } from 'oidc-provider';

import { reportProblem } from '../http/problems';
import type { Services } from '../services';
import { invitationRoutes } from './invitation-routes';
import { createProvider } from './oidc-provider';
import { languageOf, sendPage } from './pages/layout';
import { noticePage } from './pages/notice-page';
import { discoveryPath, providerPaths, tenantAuthorizationPath } from './paths';
import { signInPageRoutes } from './sign-in-page-routes';
import type { DemoSignIn } from './sign-in-service';

const formLimitBytes = 16 * 1024;

/** The OpenID Connect provider, and the pages that people meet on their way in. */
export async function serveSignIn(app: FastifyInstance, services: Services, demo?: DemoSignIn): Promise<void> {
  const provider = await createProvider(services, demo !== undefined);
  const { host } = new URL(services.publicUrl);

  await app.register(async (site) => {
    site.removeAllContentTypeParsers();
    // The provider builds its addresses from these, and they must be PUBLIC_URL whatever the request claims.
    site.addHook('onRequest', async ({ raw }) => {
      Object.assign(raw.headers, { 'x-forwarded-host': host, 'x-forwarded-proto': 'https' });
    });

    await site.register(async (protocol) => mountProvider(protocol, provider));
    await site.register(async (pages) => {
      await pages.register(formBody, { bodyLimit: formLimitBytes });
      pages.setErrorHandler((error, request, reply) => {
        const { status, detail } = reportProblem(error, request);
        return sendPage(reply, status, noticePage(languageOf(request), 'failed', detail));
      });
      signInPageRoutes(pages, services, provider, demo);
      invitationRoutes(pages, services);
    });
  });
}

function mountProvider(app: FastifyInstance, provider: Provider): void {
  const handle = provider.callback();
  const handOver = ({ raw }: FastifyRequest, reply: FastifyReply): void => void handle(raw, reply.hijack().raw);

  // The provider reads the body itself.
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));
  for (const path of [discoveryPath, ...Object.values(providerPaths), `${providerPaths.authorization}/:uid`]) {
    app.all(path, handOver);
  }

  app.get<{ Params: { code: string } }>(`${tenantAuthorizationPath}/:code`, (request, reply) => {
    const { searchParams } = new URL(request.url, provider.issuer);
    searchParams.set('tenant', request.params.code);
    // Fastify remembers the address that it first saw here, and the provider would take it for a mount point.
    Object.assign(request.raw, { url: `${providerPaths.authorization}?${searchParams}`, originalUrl: undefined });
    handOver(request, reply);
  });
}
