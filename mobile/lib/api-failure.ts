import { problemSchema, Refusal, type Problem, type ProblemCode } from '@hr-approval/core';

export class ApiFailure extends Error {
  readonly kind: 'problem' | 'timeout' | 'unreachable';
  /** The server's answer. Without one, a write may or may not have happened. */
  readonly problem: Problem | null;

  constructor(cause: Problem | 'timeout' | 'unreachable') {
    super(typeof cause === 'string' ? cause : cause.detail);
    this.kind = typeof cause === 'string' ? cause : 'problem';
    this.problem = typeof cause === 'string' ? null : cause;
  }

  get code(): ProblemCode | null {
    return this.problem?.code ?? null;
  }

  /** Whether sending the same thing again could work. */
  get retryable(): boolean {
    return !this.problem || this.problem.status >= 500;
  }
}

export function failureWithCode(code: ProblemCode, detail: string): ApiFailure {
  return new ApiFailure(new Refusal(code, detail).problem);
}

/** Reads an error reply. One that is not ours, such as a proxy's page, counts as the server being unavailable. */
export function failureOfReply(status: number, text: string): ApiFailure {
  try {
    return new ApiFailure(problemSchema.parse(JSON.parse(text)));
  } catch {
    return failureWithCode(status === 413 ? 'request_too_large' : 'unavailable', `HTTP ${status}`);
  }
}

export function asFailure(error: unknown): ApiFailure {
  if (error instanceof ApiFailure) return error;
  return error instanceof Refusal ? new ApiFailure(error.problem) : failureWithCode('internal', String(error));
}
