import type { Notice, NoticeDraft } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';
import { v7 as newId } from 'uuid';

import { jsonb } from '../db/json';
import type { OrgScope, Scope } from '../db/scope';
import { readableBy } from '../forms/access-queries';
import { insertNoticeMail } from '../mail/queries';

/** The statements that store notices, and queue their e-mail. */
export function noticeWrites(scope: OrgScope, notices: NoticeDraft[]): RawBuilder<unknown>[] {
  return [insertNotifications(scope, notices), ...(scope.sendsMail ? [insertNoticeMail(scope, notices)] : [])];
}

function insertNotifications({ org, now }: OrgScope, notices: NoticeDraft[]): RawBuilder<unknown> {
  return sql`
    insert into notifications (org_id, at, id, user_id, form_id, kind, about_name)
    select ${org.id}::uuid, ${now.toISOString()}::timestamptz, n.*
    from jsonb_to_recordset(${jsonb(notices.map((notice) => ({ ...notice, id: newId() })))})
      n(id uuid, "userId" uuid, "formId" uuid, kind text, "aboutName" text)`;
}

/** Whoever acts on a form has seen what they were told about it. */
export function readByActor(actorId: string, formId: string): RawBuilder<unknown> {
  return sql`update notifications set read = true where user_id = ${actorId} and form_id = ${formId} and not read`;
}

/** A notification goes when its form can no longer be read. */
function shownTo({ caller }: Scope): RawBuilder<unknown> {
  return sql`n.user_id = ${caller.id}
    and (n.form_id is null or exists (select from forms f where f.id = n.form_id and ${readableBy(caller)} offset 0))`;
}

export type NotificationRow = Omit<Notice, 'title'> & Pick<NoticeDraft, 'aboutName'>;

export async function notificationRows(scope: Scope, limit: number, before?: string): Promise<NotificationRow[]> {
  const { rows } = await sql<NotificationRow>`
    select id, user_id as "userId", form_id as "formId", kind, about_name as "aboutName", read, at from notifications n
    where ${shownTo(scope)} ${before ? sql`and id < ${before}` : sql``} order by id desc limit ${limit}`.execute(
    scope.db,
  );
  return rows;
}

/** Stops at 100, since a badge shows no more. */
export async function countUnread(scope: Scope): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (select from notifications n where not read and ${shownTo(scope)} limit 100) unread`.execute(
    scope.db,
  );
  return rows[0]!.count;
}

export async function setRead({ db, caller }: Scope, ids?: string[]): Promise<void> {
  await sql`
    update notifications set read = true
    where user_id = ${caller.id} and not read ${ids ? sql`and id = any(${ids}::uuid[])` : sql``}`.execute(db);
}

/** A device belongs to whoever signed in on it last. */
export async function upsertPushToken(
  { db, org, caller, now }: Scope,
  device: { token: string; platform: string },
): Promise<void> {
  await sql`
    insert into push_tokens (org_id, token, user_id, platform, updated_at)
    values (${org.id}, ${device.token}, ${caller.id}, ${device.platform}, ${now.toISOString()})
    on conflict (org_id, token) do update
    set user_id = excluded.user_id, platform = excluded.platform, updated_at = excluded.updated_at`.execute(db);
}
