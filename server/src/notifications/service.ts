import {
  idSchema,
  type Notice,
  type NoticeDraft,
  notificationTitle,
  type Page,
  type PageQuery,
} from '@hr-approval/core';

import { decodeCursor, toPage } from '../db/paging';
import type { OrgScope, Scope } from '../db/scope';
import { noticeWrites, notificationRows, setRead, upsertPushToken } from './queries';

export async function notify(scope: OrgScope, notices: NoticeDraft[]): Promise<void> {
  await Promise.all(noticeWrites(scope, notices).map((write) => write.execute(scope.db)));
  scope.announce({ userIds: notices.map(({ userId }) => userId) });
}

export async function listNotifications(scope: Scope, { cursor, limit }: PageQuery): Promise<Page<Notice>> {
  const rows = await notificationRows(scope, limit + 1, decodeCursor(cursor, idSchema));
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    ({ aboutName, ...row }) => ({ ...row, title: notificationTitle(scope.caller.locale, row.kind, aboutName) }),
  );
}

export async function markRead(scope: Scope, ids?: string[]): Promise<void> {
  await setRead(scope, ids);
}

export async function savePushToken(scope: Scope, device: { token: string; platform: string }): Promise<void> {
  await upsertPushToken(scope, device);
}
