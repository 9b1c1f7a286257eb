import { sql, type RawBuilder } from 'kysely';

/** A value for a `jsonb` column. Passed bare, an array would be sent as a PostgreSQL array. */
export function jsonb<T>(value: T): RawBuilder<T> {
  return sql<T>`${JSON.stringify(value)}::text::jsonb`;
}
