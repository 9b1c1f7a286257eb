import { sql, type Kysely, type RawBuilder } from 'kysely';

import type { Tables } from './tables';

/** An instant inside JSON, spelt as the driver spells one. */
export function instantText(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The driver takes longer to describe and parse forty columns than one JSON value. Select instants as `instantText`. */
export async function wideRows<Row>(db: Kysely<Tables>, select: RawBuilder<unknown>): Promise<Row[]> {
  const { rows } = await sql<{ wide: Row }>`select to_json(wide) as wide from (${select}) wide`.execute(db);
  return rows.map(({ wide }) => wide);
}

/** A value for a `jsonb` column. Passed bare, an array would be sent as a PostgreSQL array. */
export function jsonb<T>(value: T): RawBuilder<T> {
  return sql<T>`${JSON.stringify(value)}::text::jsonb`;
}
