/** Every kind of entry in the audit log. */
export const auditActions = [
  'organisation.created',
  'password.set',
  'admin.recovered',
  'chain.saved',
  'holiday.added',
  'holiday.changed',
  'holiday.removed',
  'holidays.imported',
  'settings.changed',
  'entitlement.set',
  'entitlements.filled',
  'year.opened',
  'form.reassigned',
  'form.corrected',
  'cover.given',
  'cover.ended',
  'people.imported',
  'payroll.exported',
  // One line for each action.
] as const;
export type AuditAction = (typeof auditActions)[number];
