import type { Endpoint, EndpointInput, EndpointResult, Problem } from '@hr-approval/core';
import { problemSchema } from '@hr-approval/core';

export type Fetch = (pathOrUrl: string | URL, init?: RequestInit) => Promise<Response>;

type CallInput<E extends Endpoint> = Partial<EndpointInput<E>> & {
  idempotencyKey?: string;
  /** For an `upload` endpoint. */
  form?: FormData;
};

type Outcome<T> =
  | { ok: true; status: number; result: T; problem?: undefined }
  | { ok: false; status: number; problem: Problem; result?: undefined };

/** What `call` throws, so `rejects.toMatchObject({ code: 'overlap' })` works. */
export class ProblemError extends Error {
  status: number;
  code: Problem['code'];
  problem: Problem;

  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
    this.status = problem.status;
    this.code = problem.code;
    this.problem = problem;
  }
}

export interface Client {
  /** The result, parsed with the endpoint's response schema. Throws a `ProblemError` on a refusal. */
  call<E extends Endpoint>(endpoint: E, input?: CallInput<E>): Promise<EndpointResult<E>>;
  /** The same, but a refusal is returned. */
  attempt<E extends Endpoint>(endpoint: E, input?: CallInput<E>): Promise<Outcome<EndpointResult<E>>>;
  /** The bare response, for downloads and streams. */
  send<E extends Endpoint>(endpoint: E, input?: CallInput<E>): Promise<Response>;
  /** Any path, with this client's token. */
  fetch: Fetch;
}

export function createClient(serverFetch: Fetch, token?: string): Client {
  const fetch: Fetch = (path, init) => {
    const headers = new Headers(init?.headers);
    if (token && !headers.has('authorization')) headers.set('authorization', `Bearer ${token}`);
    return serverFetch(path, { ...init, headers });
  };

  const send: Client['send'] = (endpoint, input = {}) => {
    const { form, idempotencyKey } = input;
    const { params = {}, query, body } = input as Record<string, Record<string, string> | undefined>;
    const path = endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]!));
    const pairs = Object.entries<string>(query ?? {}).filter(([, value]) => value !== undefined);
    const headers = new Headers();
    if (body !== undefined) headers.set('content-type', 'application/json');
    if (idempotencyKey) headers.set('idempotency-key', idempotencyKey);
    return fetch(pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path, {
      method: endpoint.method,
      headers,
      body: form ?? JSON.stringify(body),
    });
  };

  const attempt: Client['attempt'] = async (endpoint, input) => {
    const response = await send(endpoint, input);
    const { status } = response;
    if (!response.ok) return { ok: false, status, problem: problemSchema.parse(await response.json()) };
    const text = await response.text();
    return { ok: true, status, result: endpoint.response?.parse(JSON.parse(text)) as never };
  };

  const call: Client['call'] = async (endpoint, input) => {
    const outcome = await attempt(endpoint, input);
    if (!outcome.ok) throw new ProblemError(outcome.problem);
    return outcome.result;
  };

  return { call, attempt, send, fetch };
}
