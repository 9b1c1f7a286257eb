import { idSchema, type Page, type PageQuery } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import { decodeCursor, encodeCursor } from '../db/paging';

export type NameSorted<Row> = Row & { sortKey: string };

const cursorSchema = z.tuple([z.string(), idSchema]);

/** Ends a `where` over people or units aliased `u`: one page in alphabetical order, and one row more. */
export function namePage({ cursor, limit }: PageQuery): RawBuilder<unknown> {
  const after = decodeCursor(cursor, cursorSchema);
  return sql`${after ? sql`and (u.sort_key, u.id) > (${after[0]}, ${after[1]}::uuid)` : sql``}
    order by u.sort_key, u.id limit ${limit + 1}`;
}

export function toNamePage<Row extends { id: string }>(rows: NameSorted<Row>[], { limit }: PageQuery): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => ({ ...row, sortKey: undefined })),
    nextCursor: last ? encodeCursor([last.sortKey, last.id]) : null,
  };
}
