import type { CalendarDate, Language, Role } from '@hr-approval/core';
import type { Kysely, RawBuilder } from 'kysely';

import type { Tables } from './tables';

export interface Caller {
  id: string;
  displayName: string;
  /** As stored: `approver` is not implied here by having reports. */
  roles: Role[];
  locale: Language;
  /** The active people for whom the caller stands in today. */
  coveringFor: string[];
}

export interface OrganisationFacts {
  id: string;
  timezone: string;
  countedWeekdays: number[];
  reminderDays: number;
}

/** What open apps should hear about once the transaction has committed. */
export interface Announcement {
  /** Forms that changed, each with everyone who could read it before or after. Administrators are implied. */
  forms?: { id: string; audience: string[] }[];
  /** People with a new notification, changed rights or an ended sign-in: their streams look again. */
  userIds?: string[];
  /** What anyone's next request depends on has changed: the calendar, many entitlements, or who approves. */
  everyone?: boolean;
}

/** One transaction inside one organisation. Jobs and the command line work in this. */
export interface OrgScope {
  db: Kysely<Tables>;
  org: OrganisationFacts;
  now: Date;
  /** In the organisation's time zone. */
  today: CalendarDate;
  /** Where people reach this server, for links. It has no slash at the end. */
  publicUrl: string;
  /** Whether messages put in the outbox will be sent. */
  sendsMail: boolean;
  /** Sends the transaction's last statement together with the commit. If it fails, `explain` throws the error. */
  finishWith(statement: RawBuilder<unknown>, explain: (error: unknown) => never): void;
  announce(announcement: Announcement): void;
  /** For effects outside the database. A failure is logged and never fails the request. */
  afterCommit(effect: () => Promise<void>): void;
}

/** One transaction on behalf of one person. */
export interface Scope extends OrgScope {
  caller: Caller;
}
