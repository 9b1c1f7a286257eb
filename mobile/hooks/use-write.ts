import type { Endpoint, EndpointResult } from '@hr-approval/core';
import { useRef, useState } from 'react';

import { callApi, type ApiInput } from '@/lib/api';
import { asFailure, type ApiFailure } from '@/lib/api-failure';
import { createKeyedSender } from '@/lib/attempt-keys';
import { refreshMounted } from '@/stores/cache-store';

/** `error` is null for a tap that was ignored because the write was already running. */
export type WriteOutcome<T> = { ok: true; data: T } | { ok: false; error: ApiFailure | null };

export interface Write<Input, Result> {
  /** Never throws. */
  run(input: Input): Promise<WriteOutcome<Result>>;
  pending: boolean;
  error: ApiFailure | null;
  clearError(): void;
}

/** Runs `perform` once at a time, and refreshes every mounted list and form after a success or a conflict. */
export function useTask<Input, Result>(perform: (input: Input) => Promise<Result>): Write<Input, Result> {
  const running = useRef(false);
  const [pending, setPending] = useState(false);
  const [error, setError] = useState<ApiFailure | null>(null);

  async function run(input: Input): Promise<WriteOutcome<Result>> {
    if (running.current) return { ok: false, error: null };
    running.current = true;
    setPending(true);
    setError(null);
    const outcome = await perform(input).then(
      (data): WriteOutcome<Result> => ({ ok: true, data }),
      (cause: unknown): WriteOutcome<Result> => ({ ok: false, error: asFailure(cause) }),
    );
    running.current = false;
    setPending(false);
    if (!outcome.ok) setError(outcome.error);
    if (outcome.ok || outcome.error?.code === 'version_conflict') void refreshMounted();
    return outcome;
  }

  return { run, pending, error, clearError: () => setError(null) };
}

/** One write. Running it again with the same input after a time-out or a lost connection repeats its idempotency key. */
export function useWrite<E extends Endpoint>(endpoint: E): Write<ApiInput<E>, EndpointResult<E>> {
  const [sendKeyed] = useState(createKeyedSender);
  return useTask((input: ApiInput<E>) =>
    sendKeyed(input, (idempotencyKey) => callApi(endpoint, { ...input, idempotencyKey })),
  );
}
