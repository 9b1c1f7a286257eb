import type { Endpoint } from '@hr-approval/core';
import { z } from 'zod';

type Schema = z.core.JSONSchema.BaseSchema;

/** Gives the value for a field, by its name, where the schema alone would not make a useful one. */
type Hint = (name: string, schema: Schema) => unknown;

function sample(schema: Schema, name: string, hint: Hint, withOptional: boolean): unknown {
  const choice = schema.anyOf?.[0] ?? schema.oneOf?.[0];
  if (choice) return sample(choice, name, hint, withOptional);
  const given = hint(name, schema) ?? schema.const ?? schema.enum?.[0];
  if (given !== undefined) return given;

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).filter(
        ([key]) => withOptional || schema.required?.includes(key),
      );
      return Object.fromEntries(fields.map(([key, field]) => [key, sample(field as Schema, key, hint, withOptional)]));
    }
    case 'array':
      return [sample(schema.items as Schema, name, hint, withOptional)];
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    case 'boolean':
      return true;
    default:
      if (schema.format === 'date') return '2027-06-07';
      return schema.format === 'email' ? 'sample@example.com' : 'Sample'.padEnd(schema.minLength ?? 0, '.');
  }
}

/** A request that the endpoint's schemas accept, with its optional fields too where they go together. */
export function sampleInput(endpoint: Endpoint, hint: Hint, optionalToo = true): Record<string, unknown> {
  const input: Record<string, unknown> = {};
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = endpoint[part];
    if (!schema) continue;
    const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    const candidates = [optionalToo, false].map((withOptional) => sample(described, part, hint, withOptional));
    input[part] = candidates.find((candidate) => schema.safeParse(candidate).success);
    if (!input[part]) throw new Error(`Add a hint for the ${part}: ${schema.safeParse(candidates[1]).error}`);
  }
  return input;
}

/** Copies of `value`, each with one field, however deep, replaced. */
export function* withOneFieldReplaced(value: unknown, replacement: unknown): Generator<unknown> {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, field] of Object.entries(value)) {
    for (const changed of [replacement, ...withOneFieldReplaced(field, replacement)]) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: changed });
    }
  }
}
