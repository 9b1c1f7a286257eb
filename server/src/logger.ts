import { destination, pino, type DestinationStream, type Logger } from 'pino';

import { sqlState, violatedConstraint } from './db/errors';

/** A database error's other fields quote the row, and its message can quote a value, so only its codes are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const state = sqlState(error);
  const quotesValue = state?.startsWith('22');
  return {
    type: error.name,
    message: quotesValue ? 'The database refused a value' : error.message,
    code: (error as NodeJS.ErrnoException).code,
    constraint: violatedConstraint(error),
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

/** A write for each line would cost a tenth of a request. Workers share a pipe, where only 4 KB arrive whole. */
export function batchedOutput(): DestinationStream {
  return destination({ sync: false, minLength: 2048, maxWrite: 4096, periodicFlush: 100 });
}

/** One JSON object on each line. */
export function createLogger(level: string, output?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
      hooks: {
        // With no message of its own, a line would borrow the error's as it is.
        logMethod(parts, write) {
          if (parts.length === 1 && typeof parts[0] === 'object') write.call(this, parts[0], '');
          else write.apply(this, parts);
        },
      },
    },
    output,
  );
}
