import { PassThrough } from 'node:stream';

import { notificationEndpoints as endpoints } from '@hr-approval/core';

import type { Api } from '../http/api';
import { LiveHub } from './live-hub';
import { LiveStream } from './live-stream';
import { listNotifications, markRead, savePushToken } from './service';

export function notificationRoutes(api: Api): void {
  api.route(endpoints.list, (scope, { query }) => listNotifications(scope, query));
  api.route(endpoints.markRead, (scope, { body }) => markRead(scope, body.ids));
  api.route(endpoints.savePushToken, (scope, { body }) => savePushToken(scope, body));

  const hub = new LiveHub();
  api.onClose(api.services.database.onAnnouncement((announcement) => hub.hear(announcement)));
  api.rawRoute(endpoints.events, async ({ reply, caller, orgId, transact }) => {
    if (reply.raw.destroyed) return reply.hijack();
    const body = new PassThrough();
    const stream = new LiveStream(caller, {
      transact,
      // A reader that has stopped reading is dropped, not buffered for.
      write: (text) => void (body.writable && !body.write(text) && body.end()),
      end: () => void body.end(),
    });
    reply.raw.once('close', hub.add(orgId, stream));
    await stream.open();
    // The second header stops nginx from holding events back.
    return reply.type(endpoints.events.produces).header('x-accel-buffering', 'no').send(body);
  });
}
