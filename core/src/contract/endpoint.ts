import type { z } from 'zod';

/** One route of the API. The server registers it, the app calls it, and OpenAPI describes it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: 'public' | 'member' | 'admin';
  /**
   * How the call shares its organisation. `read` takes no lock and is the default for GET. `write` runs beside other
   * writes and is the default otherwise. `restructure` runs alone: for changes that routing or day counts depend on.
   */
  mode?: 'read' | 'write' | 'restructure';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart with the field `file`. */
  upload?: true;
  /** Absent when the reply is empty (204) or is `produces` rather than JSON. */
  response?: z.ZodType;
  produces?: string;
  status?: 201;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = { [P in RequestPart & keyof E]: z.input<E[P]> };

/** What a handler receives, after validation. */
export type EndpointRequest<E extends Endpoint> = { [P in RequestPart & keyof E]: z.output<E[P]> };

export type EndpointResult<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : void;

export function defineEndpoints<const T extends Record<string, Endpoint>>(endpoints: T): T {
  return endpoints;
}
