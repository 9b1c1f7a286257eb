import { sql } from 'kysely';

import { deleteExpired } from '../auth/clean-up-queries';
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
  },
  // A PostgreSQL server does this by itself. The embedded database never does.
  vacuum: {
    everyMs: hourMs,
    once: async ({ database, settings }) => settings.DATABASE_URL ?? sql`vacuum analyze`.execute(database.unscoped),
  },
} satisfies Record<string, Job>;

export type JobName = keyof typeof schedule;
