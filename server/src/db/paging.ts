import { invalidField, type Page } from '@hr-approval/core';
import type { z } from 'zod';

export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** The key of the last row already seen, or undefined on the first page. */
export function decodeCursor<Key>(cursor: string | undefined, schema: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString(), refuseNul));
  } catch {
    throw invalidField('cursor', 'Not a cursor that this list gave out');
  }
}

function refuseNul(_name: string, value: unknown): unknown {
  if (typeof value === 'string' && value.includes('\0')) throw new Error('PostgreSQL cannot compare NUL');
  return value;
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row>;
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item>;
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem?: (row: Row) => unknown,
): Page<unknown> {
  const shown = rows.slice(0, limit);
  return {
    items: toItem ? shown.map((row) => toItem(row)) : shown,
    nextCursor: rows.length > limit ? encodeCursor(keyOf(shown.at(-1)!)) : null,
  };
}
