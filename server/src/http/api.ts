import type { ServerResponse } from 'node:http';

import { Refusal, type Endpoint, type EndpointRequest, type EndpointResult } from '@hr-approval/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { hashSecret } from '../auth/secrets';
import type { Replay } from '../db/database';
import type { Caller, Scope } from '../db/scope';
import type { Mode } from '../db/transaction';
import type { Services } from '../services';
import { Encoded } from './encoded';
import { IdempotencyKey } from './idempotency';
import { readInput } from './input';

type Awaitable<T> = T | Promise<T>;

interface TransactOptions {
  /** In place of the endpoint's, as for a quick `read` check before a long upload. */
  mode?: Mode;
  /**
   * Makes this the transaction that `Idempotency-Key` protects. Give what identifies the upload, such as its name and
   * hash. On a repeat, `work` is not run and its first result, which must survive JSON, is returned.
   */
  fingerprint?: string;
}

export interface RawContext<E extends Endpoint> {
  request: FastifyRequest;
  reply: FastifyReply;
  input: EndpointRequest<E>;
  /** As they were when access was checked. */
  caller: Caller;
  orgId: string;
  /** Checks the token and access again each time, so it throws `unauthenticated` once the sign-in has ended. */
  transact<T>(work: (scope: Scope) => Awaitable<T>, options?: TransactOptions): Promise<T>;
}

export function modeOf(endpoint: Endpoint): Mode {
  return endpoint.mode ?? (endpoint.method === 'GET' ? 'read' : 'write');
}

export function statusOf(endpoint: Endpoint): number {
  return endpoint.status ?? (endpoint.response || endpoint.produces ? 200 : 204);
}

/** Turns the contract's endpoints into routes: token, access, validation, transaction, idempotency and reply. */
export class Api {
  /** Everything registered so far. */
  readonly endpoints: Endpoint[] = [];
  private readonly openStreams = new Set<ServerResponse>();

  constructor(
    private readonly app: FastifyInstance,
    readonly services: Services,
  ) {}

  route<E extends Endpoint>(
    endpoint: E,
    handle: (scope: Scope, input: EndpointRequest<E>) => Awaitable<EndpointResult<E> | Encoded<EndpointResult<E>>>,
  ): void {
    const mode = modeOf(endpoint);
    this.register(endpoint, async (request, reply) => {
      const key = mode === 'read' ? undefined : IdempotencyKey.of(endpoint, request);
      const json = await this.authorised(endpoint, request, mode, key, async (scope, replay) => {
        const input = readInput(endpoint, request);
        const work = async (): Promise<string | Buffer> => {
          const result = await handle(scope, input);
          return result instanceof Encoded ? result.json : toJson(result);
        };
        return key ? key.once(replay, input, async () => String(await work())) : work();
      });
      return sendJson(endpoint, reply, json);
    });
  }

  /**
   * For streams, uploads and downloads. With `produces`, the handler sends its own reply; otherwise its result is
   * sent as JSON. An event stream is cut when the server stops.
   */
  rawRoute<E extends Endpoint>(endpoint: E, handle: (context: RawContext<E>) => Awaitable<unknown>): void {
    this.register(endpoint, async (request, reply) => {
      const { caller, org } = await this.authorised(endpoint, request, 'read', undefined, (scope) => scope);
      const input = readInput(endpoint, request);
      const transact: RawContext<E>['transact'] = (work, { mode = modeOf(endpoint), fingerprint } = {}) => {
        const key = fingerprint === undefined || mode === 'read' ? undefined : IdempotencyKey.of(endpoint, request);
        return this.authorised(endpoint, request, mode, key, async (scope, replay) => {
          if (!key) return work(scope);
          return JSON.parse(await key.once(replay, [input, fingerprint], async () => toJson(await work(scope))));
        });
      };
      if (endpoint.produces === 'text/event-stream' && !reply.raw.destroyed) {
        this.openStreams.add(reply.raw.once('close', () => this.openStreams.delete(reply.raw)));
      }

      const result = await handle({ request, reply, input, caller, orgId: org.id, transact });
      if (endpoint.produces || reply.sent) return result ?? reply;
      return sendJson(endpoint, reply, toJson(result));
    });
  }

  publicRoute<E extends Endpoint & { access: 'public' }>(
    endpoint: E,
    handle: (input: EndpointRequest<E>) => Awaitable<EndpointResult<E>>,
  ): void {
    this.register(endpoint, async (request, reply) =>
      sendJson(endpoint, reply, toJson(await handle(readInput(endpoint, request)))),
    );
  }

  /** Runs when the server stops, after the last request and before the database closes. */
  onClose(stop: () => Awaitable<unknown>): void {
    this.app.addHook('onClose', async () => void (await stop()));
  }

  /** Event streams never finish by themselves. Their clients reconnect. */
  cutStreams(): void {
    this.openStreams.forEach((stream) => stream.destroy());
  }

  private register(endpoint: Endpoint, handler: (request: FastifyRequest, reply: FastifyReply) => unknown): void {
    this.endpoints.push(endpoint);
    this.app.route({
      method: endpoint.method,
      url: endpoint.path,
      exposeHeadRoute: endpoint.access === 'public',
      config: { checksToken: endpoint.access !== 'public' },
      handler: (request, reply) => handler(request, reply.header('cache-control', 'no-store')),
    });
  }

  private async authorised<T>(
    endpoint: Endpoint,
    request: FastifyRequest,
    mode: Mode,
    key: IdempotencyKey | undefined,
    work: (scope: Scope, replay: Replay) => Awaitable<T>,
  ): Promise<T> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('unauthenticated', 'Send an access token as "Authorization: Bearer".');
    const entry = { tokenHash: hashSecret(token), mode, replayId: key?.replayId };
    return this.services.database.asTokenHolder(entry, (scope, replay) => {
      if (endpoint.access === 'admin' && !scope.caller.roles.includes('admin')) {
        throw new Refusal('not_allowed', 'Only administrators may do this.');
      }
      return work(scope, replay);
    });
  }
}

function toJson(result: unknown): string {
  return JSON.stringify(result ?? null);
}

function sendJson(endpoint: Endpoint, reply: FastifyReply, json: string | Buffer): FastifyReply {
  reply.code(statusOf(endpoint));
  return endpoint.response ? reply.type('application/json; charset=utf-8').send(json) : reply.send();
}
