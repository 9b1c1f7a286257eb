import { z } from 'zod';

import { idSchema, instantSchema, pageOf, pageQuery, textUpTo } from './common';
import { defineEndpoints } from './endpoint';

const notificationKinds = [
  'waiting',
  'reminder',
  'approved',
  'rejected',
  'returned',
  'corrected',
  'needs_approver',
  'uncovered',
  'about_you',
  'cover_given',
  'sign_in_reset',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

const noticeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  formId: idSchema.nullable(),
  kind: z.enum(notificationKinds),
  /** In the reader's language. */
  title: z.string(),
  read: z.boolean(),
  at: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

/** The `data` of each server-sent event on `GET /events`. */
export type LiveEvent =
  /** The stream is open: refresh whatever may have been missed. */
  | { type: 'ready' }
  /** The lists changed. `forms` holds the changed forms that this person may still read. */
  | { type: 'changed'; forms: { id: string; version: number }[] }
  | { type: 'notification'; notification: Notice };

export const notificationEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'Notification history, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(noticeSchema),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the given notifications, or all, as read',
    access: 'member',
    body: z.object({ ids: z.array(idSchema).max(200).optional() }),
  },
  savePushToken: {
    method: 'PUT',
    path: '/push-token',
    summary: "Save this device's push token",
    access: 'member',
    body: z.object({ token: textUpTo(500).min(1), platform: textUpTo(20).min(1) }),
  },
  events: { method: 'GET', path: '/events', summary: 'Live changes', access: 'member', produces: 'text/event-stream' },
});
