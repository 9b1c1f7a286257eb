import { ApiFailure } from './api-failure';

const defaultTimeoutMs = 15_000;
const gatewayStatuses = [502, 504];

let reportReachable: (reachable: boolean) => void = () => {};

/** Tells `listener`, after each request, whether the server answered. */
export function onReachability(listener: typeof reportReachable): void {
  reportReachable = listener;
}

export interface Reply {
  ok: boolean;
  status: number;
  text: string;
}

/** One request, with a time-out that covers the body too. */
export async function send(url: string, init: RequestInit, timeoutMs = defaultTimeoutMs): Promise<Reply> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, credentials: 'omit', signal: controller.signal });
    if (gatewayStatuses.includes(response.status)) throw new ApiFailure('unreachable');
    const text = await response.text();
    reportReachable(true);
    return { ok: response.ok, status: response.status, text };
  } catch {
    if (controller.signal.aborted) throw new ApiFailure('timeout');
    reportReachable(false);
    throw new ApiFailure('unreachable');
  } finally {
    clearTimeout(timer);
  }
}
