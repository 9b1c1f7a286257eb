import { invalidField, Refusal, type Problem } from '@hr-approval/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { DatabaseUnavailable, sqlState } from '../db/errors';

const diskFull = '53100';

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return new Refusal('unavailable', 'The database cannot be reached.');

  const { code, statusCode = 500, message } = error as FastifyError;
  if (code === 'ENOSPC' || sqlState(error) === diskFull) return new Refusal('storage_full', 'The disk is full.');
  if (code === 'FST_REQ_FILE_TOO_LARGE') return new Refusal('file_too_large', 'The file is too large.');
  if (statusCode === 413) return new Refusal('request_too_large', 'The request is too large.');
  if (statusCode === 404) return new Refusal('not_found', 'There is no such route.');
  if (statusCode >= 400 && statusCode < 500) return invalidField('request', message);
  return new Refusal('internal', 'The server failed. The cause is in its log.');
}

/** What to tell the caller about an error. One that is the server's fault is logged. */
export function reportProblem(error: unknown, request: FastifyRequest): Problem {
  const { problem } = asRefusal(error);
  if (problem.status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return problem;
}

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const problem = reportProblem(error, request);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  if (problem.status === 503) reply.header('retry-after', 1);
  if (problem.status === 429) reply.header('retry-after', problem.params?.retryAfterSeconds);
  reply.removeHeader('content-disposition').header('cache-control', 'no-store');
  void reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}
