import { invalidField, invalidFields, type Endpoint, type EndpointRequest, type FieldProblem } from '@hr-approval/core';
import type { FastifyRequest } from 'fastify';

const maxFieldsReported = 50;

// The body arrives as text and is parsed only here, so that access is checked before anything is said about it.
function jsonBody(request: FastifyRequest): unknown {
  const type = request.headers['content-type'] ?? '';
  if (!request.body && !type.startsWith('multipart/')) return {};
  if (!/^application\/([\w.-]+\+)?json\s*(;|$)/i.test(type))
    throw invalidField('Content-Type', 'Must be application/json');
  try {
    return JSON.parse(request.body as string);
  } catch {
    throw invalidField('body', 'Not valid JSON');
  }
}

export function readInput<E extends Endpoint>(endpoint: E, request: FastifyRequest): EndpointRequest<E> {
  const input: Record<string, unknown> = {};
  const fields: FieldProblem[] = [];
  for (const part of ['params', 'query', 'body'] as const) {
    const result = endpoint[part]?.safeParse(part === 'body' ? jsonBody(request) : request[part]);
    if (!result) continue;
    input[part] = result.data;
    for (const { path, message } of result.error?.issues.slice(0, maxFieldsReported) ?? []) {
      fields.push({ field: path.join('.') || part, message });
    }
  }
  if (fields.length > 0) throw invalidFields(fields);
  return input as EndpointRequest<E>;
}
