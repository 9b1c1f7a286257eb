import { randomUUID } from 'expo-crypto';

import { asFailure } from './api-failure';

export type KeyedSender = <T>(input: unknown, send: (idempotencyKey: string) => Promise<T>) => Promise<T>;

/** Gives each write a new idempotency key, except a repeat of one whose outcome is unknown. */
export function createKeyedSender(): KeyedSender {
  const unanswered = new Map<string, string>();
  return async (input, send) => {
    const fingerprint = JSON.stringify(input);
    const key = unanswered.get(fingerprint) ?? randomUUID();
    unanswered.delete(fingerprint);
    try {
      return await send(key);
    } catch (error) {
      if (asFailure(error).retryable) unanswered.set(fingerprint, key);
      throw error;
    }
  };
}
