import type { NoticeDraft, NotificationKind } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import { jsonb } from '../db/json';
import type { OrgScope, Scope } from '../db/scope';
import { coverableBy, readableBy } from '../forms/access-queries';

export type InvitationKind = 'invitation' | 'reset';

export interface QueuedMail extends Omit<NoticeDraft, 'kind'> {
  id: string;
  kind: NotificationKind | InvitationKind;
  attempts: number;
  /** It has been tried for three days. */
  stale: boolean;
}

export interface Recipient {
  address: string;
  login: string;
  organisationCode: string;
  organisationName: string;
}

// Of a person aliased `u`. A login may be a work e-mail address.
export const address = sql`coalesce(u.email, substring(u.login from '^[^@[:space:]<>(),;:"]+@[^@[:space:]<>(),;:"]+$'))`;

export function insertNoticeMail({ org, now }: OrgScope, notices: NoticeDraft[]): RawBuilder<unknown> {
  return sql`
    insert into outbox (org_id, queued_at, due_at, user_id, form_id, kind, about_name)
    select ${org.id}::uuid, ${now}::timestamptz, ${now}::timestamptz, n.*
    from jsonb_to_recordset(${jsonb(notices)}) n("userId" uuid, "formId" uuid, kind text, "aboutName" text)
    where (select ${address} from users u where u.id = n."userId") is not null`;
}

/** Returns those of the people who have an address. */
export async function insertInvitationMail(
  { db, org, now }: OrgScope,
  userIds: string[],
  kind: InvitationKind,
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    insert into outbox (org_id, queued_at, due_at, kind, user_id, invitation_hash)
    select ${org.id}::uuid, ${now}::timestamptz, ${now}::timestamptz, ${kind}, u.id, c.invitation_hash
    from users u join credentials c on c.user_id = u.id
    where u.id = any(${userIds}::uuid[]) and ${address} is not null
    returning user_id as "userId"`.execute(db);
  return rows.map(({ userId }) => userId);
}

/**
 * Takes the message that is most overdue by booking its next attempt, 2, 4, 8 … and at most 60 minutes ahead. Other
 * servers leave it alone until then, and it comes round again by itself if this one fails or dies.
 */
export async function claimDueMail({ db, now }: OrgScope): Promise<QueuedMail | undefined> {
  const { rows } = await sql<QueuedMail>`
    update outbox set attempts = attempts + 1,
      due_at = ${now}::timestamptz + least(2 ^ (attempts + 1), 60) * interval '1 minute'
    where id = (select id from outbox where due_at <= ${now} order by due_at limit 1 for update skip locked)
    returning id, user_id as "userId", kind, form_id as "formId", about_name as "aboutName", attempts,
      queued_at <= ${now}::timestamptz - interval '3 days' as stale`.execute(db);
  return rows[0];
}

export async function deleteMail({ db }: OrgScope, id: string): Promise<void> {
  await sql`delete from outbox where id = ${id}`.execute(db);
}

/** Undefined when the caller has no address any more. */
export async function selectRecipient({ db, caller }: Scope): Promise<Recipient | undefined> {
  const { rows } = await sql<Recipient>`
    select ${address} as address, u.login, o.code as "organisationCode", o.name as "organisationName"
    from users u join organisations o on o.id = u.org_id
    where u.id = ${caller.id} and ${address} is not null`.execute(db);
  return rows[0];
}

/** Undefined when the caller may not read the form. */
export async function selectFormStanding(
  { db, caller }: Scope,
  formId: string,
): Promise<{ waitsOnCaller: boolean } | undefined> {
  const { rows } = await sql<{ waitsOnCaller: boolean }>`
    select f.status = 'pending' and (${caller.id} = any(f.approver_ids) or ${coverableBy(caller)}) as "waitsOnCaller"
    from forms f where f.id = ${formId} and ${readableBy(caller)}`.execute(db);
  return rows[0];
}

/** False when the message's invitation was used, revoked or replaced. It stays locked until the transaction ends. */
export async function lockInvitationOf({ db }: OrgScope, mailId: string): Promise<boolean> {
  const { rows } = await sql`
    select from outbox m join credentials c using (user_id, invitation_hash) where m.id = ${mailId} for update of c
  `.execute(db);
  return rows.length > 0;
}

export async function selectDisplayName({ db }: OrgScope, userId: string): Promise<string> {
  const person = db.selectFrom('users').select('display_name').where('id', '=', userId);
  return (await person.executeTakeFirstOrThrow()).display_name;
}

export async function followNewInvitation({ db }: OrgScope, mailId: string): Promise<void> {
  await sql`
    update outbox m set invitation_hash = c.invitation_hash
    from credentials c where c.user_id = m.user_id and m.id = ${mailId}`.execute(db);
}
