import { oidcScopes, problemSchema, type Endpoint } from '@hr-approval/core';
import { z } from 'zod';

import { modeOf, statusOf } from './api';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: place === 'path' || required.includes(name),
    schema: property,
  }));
}

function requestBody({ body, upload }: Endpoint): object | undefined {
  if (upload) {
    const schema = { type: 'object', properties: { file: { type: 'string', format: 'binary' } }, required: ['file'] };
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: jsonSchema(body, 'input') } } };
}

function successContent({ response, produces }: Endpoint): object | undefined {
  if (produces) return { [produces]: {} };
  return response && { 'application/json': { schema: jsonSchema(response, 'output') } };
}

const idempotencyHeader = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string', maxLength: 255 } };

function operation(endpoint: Endpoint): object {
  return {
    summary: endpoint.summary,
    tags: [{ public: 'Public', member: 'Everyone', admin: 'Administrators' }[endpoint.access]],
    security: endpoint.access === 'public' ? [] : [{ signIn: oidcScopes }],
    parameters: [
      ...parameters(endpoint.params, 'path'),
      ...parameters(endpoint.query, 'query'),
      ...(modeOf(endpoint) === 'read' ? [] : [idempotencyHeader]),
    ],
    requestBody: requestBody(endpoint),
    responses: {
      [statusOf(endpoint)]: { description: 'Success', content: successContent(endpoint) },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function describeApi(endpoints: Endpoint[], publicUrl: string): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = operation(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'HR Approval', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: {
        signIn: { type: 'openIdConnect', openIdConnectUrl: `${publicUrl}/.well-known/openid-configuration` },
      },
      responses: {
        Problem: {
          description: 'A refusal or failure, with a stable code',
          content: { 'application/problem+json': { schema: jsonSchema(problemSchema, 'output') } },
        },
      },
    },
  };
}
