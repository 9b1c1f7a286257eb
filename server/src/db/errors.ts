import type pg from 'pg';

// Matched by shape, because the embedded database has its own copy of the error class.
function asDatabaseError(error: unknown): pg.DatabaseError | undefined {
  return error instanceof Error && 'severity' in error ? (error as pg.DatabaseError) : undefined;
}

/** The name of the constraint that a statement broke, if that is why it failed. */
export function violatedConstraint(error: unknown): string | undefined {
  return asDatabaseError(error)?.constraint;
}

export function sqlState(error: unknown): string | undefined {
  return asDatabaseError(error)?.code;
}

export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`The database cannot be reached: ${message || code}`, { cause });
  }
}
