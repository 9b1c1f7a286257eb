import { removeOrphanedFiles } from '../attachments/orphan-service';
import { deleteExpired, deleteOldIdempotencyKeys } from '../auth/clean-up-queries';
import { sendReminders } from '../forms/upkeep-service';
import type { Job } from './runner';

const minuteMs = 60_000;
const hourMs = 60 * minuteMs;

export const schedule = {
  reminders: {
    everyMs: 10 * minuteMs,
    forOrganisation: ({ database }, orgId) => database.inOrganisation({ orgId, mode: 'write' }, sendReminders),
  },
  mailRetries: {
    everyMs: minuteMs,
    forOrganisation: async ({ mailer }, orgId) => mailer?.deliver(orgId),
  },
  expiredRecords: {
    everyMs: hourMs,
    once: ({ database }) => deleteExpired(database),
    forOrganisation: ({ database }, orgId) =>
      database.inOrganisation({ orgId, mode: 'write' }, deleteOldIdempotencyKeys),
  },
  orphanedFiles: {
    everyMs: 24 * hourMs,
    once: (services) => removeOrphanedFiles(services, new Date()),
  },
} satisfies Record<string, Job>;

export type JobName = keyof typeof schedule;
