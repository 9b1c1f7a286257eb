import { notificationEndpoints, type LiveEvent } from '@hr-approval/core';
import { createParser } from 'eventsource-parser';

import { endpointUrl, withAccessToken } from './api';
import { failureOfReply } from './api-failure';

/** The server writes a heartbeat well within this, so a longer silence is a dead connection. */
const silenceLimitMs = 75_000;
const firstRetryMs = 500;
const longestRetryMs = 30_000;

interface StreamEvents {
  onEvent(event: LiveEvent): void;
  onBroken(): void;
}

/** Listens to `GET /events`, reconnecting until the returned function is called. */
export function listenToServer({ onEvent, onBroken }: StreamEvents): () => void {
  let stopped = false;
  let retryMs = firstRetryMs;
  let connection: AbortController;
  /** Ends a silent connection, or starts the next one. */
  let timer: ReturnType<typeof setTimeout>;

  function after(delayMs: number, action: () => void): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(action, delayMs);
  }
  const awaitSignOfLife = (): void => after(silenceLimitMs, () => connection.abort());

  async function read(token: string): Promise<void> {
    // Expo's fetch streams on phones too, and unlike EventSource it can send a token.
    const response = await fetch(endpointUrl(notificationEndpoints.events, {}), {
      headers: { Authorization: `Bearer ${token}`, Accept: 'text/event-stream' },
      credentials: 'omit',
      signal: connection.signal,
    });
    if (!response.ok || !response.body) throw failureOfReply(response.status, await response.text());

    const parser = createParser({
      onEvent({ data }) {
        retryMs = firstRetryMs;
        if (!stopped) onEvent(JSON.parse(data));
      },
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      awaitSignOfLife();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    connection = new AbortController();
    awaitSignOfLife();
    await withAccessToken(read).catch(() => stopped || onBroken());
    connection.abort();
    // Spread out, so that a restarted server is not met by every phone at once.
    after(retryMs * (0.5 + Math.random()), connect);
    retryMs = Math.min(retryMs * 2, longestRetryMs);
  }

  void connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    connection.abort();
  };
}
