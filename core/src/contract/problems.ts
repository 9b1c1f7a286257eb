import { z } from 'zod';

/** Every error code, with its HTTP status. The app has a sentence for each. */
const problemStatuses = {
  unauthenticated: 401,
  not_allowed: 403,
  not_found: 404,
  version_conflict: 409,
  file_too_large: 413,
  request_too_large: 413,
  file_type: 415,
  rate_limited: 429,
  invalid: 422,
  comment_required: 422,
  end_before_start: 422,
  half_day_range: 422,
  no_working_days: 422,
  insufficient_balance: 422,
  no_entitlement: 422,
  below_used: 422,
  overlap: 422,
  no_approver: 422,
  not_eligible: 422,
  future_incident: 422,
  not_a_report: 422,
  cover_overlap: 422,
  too_many_attachments: 422,
  file_empty: 422,
  manager_loop: 422,
  manager_inactive: 422,
  unit_loop: 422,
  unit_in_use: 422,
  name_taken: 422,
  login_taken: 422,
  person_inactive: 422,
  already_joined: 422,
  last_admin: 422,
  import_failed: 422,
  idempotency_mismatch: 422,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ProblemCode = keyof typeof problemStatuses;

const fieldProblemSchema = z.object({ field: z.string(), message: z.string() });
export type FieldProblem = z.infer<typeof fieldProblemSchema>;

export const problemSchema = z.object({
  status: z.int(),
  code: z.enum(Object.keys(problemStatuses) as [ProblemCode, ...ProblemCode[]]),
  /** In English, for logs and integrations. */
  detail: z.string(),
  fields: z.array(fieldProblemSchema).optional(),
  /** Values for the translated sentence, such as the days that remain. */
  params: z.record(z.string(), z.unknown()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** A rule said no. The server sends it as a problem, which the app translates by its code. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, extra: Pick<Problem, 'fields' | 'params'> = {}) {
    super(detail);
    this.problem = { status: problemStatuses[code], code, detail, ...extra };
  }
}

/** A refusal that the app shows beside one field. */
export function fieldRefusal(code: ProblemCode, field: string, message: string, params?: Problem['params']): Refusal {
  return new Refusal(code, message, { fields: [{ field, message }], ...(params && { params }) });
}

export function invalidFields(fields: FieldProblem[]): Refusal {
  return new Refusal('invalid', fields.map(({ field, message }) => `${field}: ${message}`).join('; '), { fields });
}

export function invalidField(field: string, message: string): Refusal {
  return invalidFields([{ field, message }]);
}

export function requireVersion(current: number, sent: number): void {
  if (current !== sent) throw new Refusal('version_conflict', `Version ${sent} is stale; it is now ${current}.`);
}

/** Runs `check` and hands back the rule that it broke, if any. */
export function problemOf(check: () => unknown): Problem | null {
  try {
    check();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.problem;
    throw error;
  }
}
