import type { Attachment } from '@hr-approval/core';
import { sql } from 'kysely';

import type { OrgScope, Scope } from '../db/scope';
import { fullyReadableBy } from '../forms/access-queries';

export async function findReadableAttachment({ db, caller }: Scope, id: string): Promise<Attachment | undefined> {
  const { rows } = await sql<Attachment>`
    select a.id, a.form_id as "formId", a.file_id as "fileId", a.name, a.mime_type as "mimeType",
      a.size_bytes as "sizeBytes", a.uploaded_by as "uploadedBy", a.uploaded_at as "uploadedAt", a.deleted
    from attachments a join forms f on f.id = a.form_id
    where a.id = ${id} and not a.deleted and ${fullyReadableBy(caller)}`.execute(db);
  return rows[0];
}

export async function insertAttachment({ db, org }: OrgScope, attachment: Attachment): Promise<void> {
  await db
    .insertInto('attachments')
    .values({
      org_id: org.id,
      id: attachment.id,
      form_id: attachment.formId,
      file_id: attachment.fileId,
      name: attachment.name,
      mime_type: attachment.mimeType,
      size_bytes: attachment.sizeBytes,
      uploaded_by: attachment.uploadedBy,
      uploaded_at: attachment.uploadedAt,
    })
    .execute();
}

/** False when it had been deleted already. */
export async function markDeleted({ db }: OrgScope, id: string): Promise<boolean> {
  const { rows } =
    await sql`update attachments set deleted = true where id = ${id} and not deleted returning id`.execute(db);
  return rows.length > 0;
}

export async function unattachedAmong({ db }: OrgScope, fileIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select stored.id from unnest(${fileIds}::text[]) as stored (id)
    where not exists (select from attachments where file_id = stored.id and not deleted)`.execute(db);
  return rows.map(({ id }) => id);
}
