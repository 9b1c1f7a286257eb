/** Every kind of entry in the audit log. */
export const auditActions = [
  'organisation.created',
  // One line for each action.
] as const;
export type AuditAction = (typeof auditActions)[number];
