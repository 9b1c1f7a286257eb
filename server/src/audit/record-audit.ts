import type { AuditAction } from '@hr-approval/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';

import { jsonb } from '../db/json';
import type { OrgScope, Scope } from '../db/scope';

export interface AuditRecord {
  action: AuditAction;
  targetId?: string | null;
  /** As it was at the time. */
  targetName?: string | null;
  /** Set on anything about a form, so that only the form's readers are shown the entry. */
  formId?: string | null;
  reason?: string | null;
  before?: unknown;
  after?: unknown;
}

/** Appends to the audit log in one statement. With no caller, the actor is the operator or the system. */
export async function recordAudit(scope: OrgScope | Scope, ...entries: AuditRecord[]): Promise<void> {
  if (entries.length === 0) return;
  const actor = 'caller' in scope ? scope.caller : undefined;
  await sql`
    insert into audit_log
      (org_id, id, at, actor_id, actor_name, action, target_id, target_name, form_id, reason, before, after)
    select ${scope.org.id}, id, ${scope.now}, ${actor?.id ?? null}, ${actor?.displayName ?? null},
      action, "targetId", "targetName", "formId", reason, before, after
    from jsonb_to_recordset(${jsonb(entries.map((entry) => ({ ...entry, id: uuid() })))}) as entry (
      id uuid, action text, "targetId" uuid, "targetName" text, "formId" uuid, reason text, before jsonb, after jsonb
    )
  `.execute(scope.db);
}
