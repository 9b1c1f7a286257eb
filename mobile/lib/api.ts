import type { Endpoint, EndpointInput, EndpointResult } from '@hr-approval/core';

import { ApiFailure, failureOfReply, failureWithCode } from './api-failure';
import { send } from './http';
import { serverAddress } from './server-address';

export interface TokenSource {
  /** A token that has not expired, as far as the phone knows. */
  current(): Promise<string>;
  /** A token to replace one that the server refused. */
  replace(refused: string): Promise<string>;
}

/** An endpoint's `params`, `query` and `body`. A part with nothing required may be left out. */
export type ApiInput<E extends Endpoint, Parts = EndpointInput<E>> = Partial<Parts> & {
  [P in keyof Parts as P extends 'query' ? (object extends Parts[P] ? never : P) : P]: Parts[P];
};

interface CallOptions {
  idempotencyKey?: string;
  timeoutMs?: number;
}

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

let tokenSource: TokenSource | null = null;

export function setTokenSource(source: TokenSource | null): void {
  tokenSource = source;
}

/**
 * Runs `attempt` with a fresh access token, and once more with a new one if it throws `unauthenticated`.
 * Uploads, downloads and the event stream use this with `endpointUrl` and `failureOfReply`.
 */
export async function withAccessToken<T>(attempt: (token: string) => Promise<T>): Promise<T> {
  const source = tokenSource;
  if (!source) throw failureWithCode('unauthenticated', 'Nobody is signed in.');
  const token = await source.current();
  try {
    return await attempt(token);
  } catch (error) {
    if (!(error instanceof ApiFailure) || error.code !== 'unauthenticated') throw error;
    return attempt(await source.replace(token));
  }
}

/** The path and query, the same for equal inputs. */
export function endpointPath<E extends Endpoint>(endpoint: E, input: Partial<EndpointInput<E>>): string {
  const { params = {}, query = {} } = input as RequestParts;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .sort();
  return pairs.length ? `${path}?${pairs.join('&')}` : path;
}

export function endpointUrl<E extends Endpoint>(endpoint: E, input: Partial<EndpointInput<E>>): string {
  return serverAddress() + endpointPath(endpoint, input);
}

/** Calls one route of the contract. Throws only `ApiFailure`. */
export function callApi<E extends Endpoint>(endpoint: E, input: ApiInput<E> & CallOptions): Promise<EndpointResult<E>> {
  const { body } = input as RequestParts;

  const attempt = async (token?: string): Promise<EndpointResult<E>> => {
    const headers: Record<string, string> = {};
    if (token) headers.Authorization = `Bearer ${token}`;
    if (body !== undefined) headers['Content-Type'] = 'application/json';
    if (input.idempotencyKey) headers['Idempotency-Key'] = input.idempotencyKey;

    const request = { method: endpoint.method, headers, body: JSON.stringify(body) };
    const reply = await send(endpointUrl(endpoint, input), request, input.timeoutMs);
    if (!reply.ok) throw failureOfReply(reply.status, reply.text);
    try {
      return endpoint.response ? JSON.parse(reply.text) : (undefined as EndpointResult<E>);
    } catch {
      throw failureWithCode('unavailable', 'The reply is not JSON.');
    }
  };

  return endpoint.access === 'public' ? attempt() : withAccessToken(attempt);
}
