import { notificationEndpoints, type LiveEvent } from '@hr-approval/core';
import { EventSourceParserStream } from 'eventsource-parser/stream';

import type { Client } from './client';

/** Opens `GET /events` and collects what arrives, until the server closes it. */
export async function listen(client: Client) {
  const response = await client.send(notificationEndpoints.events);
  const stream = { events: [] as LiveEvent[], closed: false };
  void response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .pipeTo(new WritableStream({ write: ({ data }) => void stream.events.push(JSON.parse(data)) }))
    .catch(() => undefined)
    .then(() => (stream.closed = true));
  return stream;
}
