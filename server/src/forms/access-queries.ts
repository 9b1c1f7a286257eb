import { type RawBuilder, sql } from 'kysely';

import type { Caller } from '../db/scope';

/** A form, aliased `f`, that the caller could take as someone's stand-in. */
export function coverableBy(caller: Caller): RawBuilder<boolean> {
  return sql`(f.kind = 'leave' and f.approver_ids && ${caller.coveringFor}::uuid[]
    and f.requester_id <> ${caller.id} and ${caller.id} <> all(f.approved_ids))`;
}

/** Who may read a form, aliased `f`. Everything that is sent to a person about forms passes through this. */
export function readableBy(caller: Caller): RawBuilder<boolean> {
  const ways = caller.roles.includes('admin')
    ? [sql`true`]
    : [
        sql`${caller.id} = any(f.routed_ids)`,
        sql`${caller.id} = any(f.actor_ids)`,
        ...(caller.roles.includes('hr') ? [sql`${caller.id} = any(f.routed_hr_ids)`] : []),
        ...(caller.coveringFor.length > 0 ? [coverableBy(caller)] : []),
      ];
  // Being the subject, or an account that the subject has had a hand in, outranks every role.
  return sql`(case
    when f.subject_user_id = ${caller.id} then f.status = 'approved'
    when ${caller.id} = any(f.outsider_ids) then false
    when f.requester_id = ${caller.id} then true
    else f.status <> 'draft' and (${sql.join(ways, sql` or `)}) end)`;
}

/** Readable in full, with comments, attachments and who raised it, none of which its subject ever sees. */
export function fullyReadableBy(caller: Caller): RawBuilder<boolean> {
  return sql`(${readableBy(caller)} and f.subject_user_id is distinct from ${caller.id})`;
}
