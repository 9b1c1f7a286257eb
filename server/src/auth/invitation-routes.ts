import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Services } from '../services';
import { acceptInvitation, findInvitee, type InvitationLink } from './invitation-service';
import { invitationPage, passwordSetPage } from './pages/invitation-page';
import { languageOf, sendPage } from './pages/layout';
import { noticePage } from './pages/notice-page';
import { passwordLength } from './passwords';
import { invitationPath } from './paths';

const formSchema = z.object({ password: z.string().min(passwordLength.min).max(passwordLength.max) });

/** Opening a link changes nothing, since mail scanners open links too. */
export function invitationRoutes(app: FastifyInstance, { database }: Services): void {
  // A chat or a mail program can cut a long link short.
  app.get(`${invitationPath}/*`, (request, reply) =>
    sendPage(reply, 410, noticePage(languageOf(request, request.headers['accept-language']), 'deadLink')),
  );
  app.route<{ Params: InvitationLink }>({
    method: ['GET', 'POST'],
    url: `${invitationPath}/:orgId/:secret`,
    async handler(request, reply) {
      const invitee = await findInvitee(database, request.params);
      const language = languageOf(request, request.headers['accept-language'], invitee?.locale);
      const deadLink = noticePage(language, 'deadLink');
      if (!invitee) return sendPage(reply, 410, deadLink);
      if (request.method !== 'POST') return sendPage(reply, 200, invitationPage(language, invitee, false));

      const form = formSchema.safeParse(request.body);
      if (!form.success) return sendPage(reply, 422, invitationPage(language, invitee, true));
      const accepted = await acceptInvitation(database, request.params, form.data.password);
      return accepted ? sendPage(reply, 200, passwordSetPage(language, invitee)) : sendPage(reply, 410, deadLink);
    },
  });
}
