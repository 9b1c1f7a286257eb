import type { CalendarDate, FormKind, Language, Role, StepRule } from '@hr-approval/core';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** Read as an ISO string. */
type Instant = ColumnType<string, Date | string, Date | string>;
type InstantOrNow = ColumnType<string, Date | string | undefined, Date | string>;

interface Owned {
  org_id: string;
}

interface Identified extends Owned {
  id: string;
}

interface Organisations {
  id: string;
  code: string;
  code_key: string;
  name: string;
  timezone: string;
  counted_weekdays: Generated<number[]>;
  reminder_days: Generated<number>;
  version: Generated<number>;
  created_at: InstantOrNow;
}

interface Units extends Identified {
  name: string;
  name_key: string;
  sort_key: string;
  parent_unit_id: string | null;
  members: Generated<number>;
  version: Generated<number>;
}

interface Users extends Identified {
  display_name: string;
  name_key: string;
  sort_key: string;
  login: string;
  login_key: string;
  email: string | null;
  email_key: string | null;
  unit_id: string | null;
  manager_id: string | null;
  roles: Generated<Role[]>;
  locale: Generated<Language>;
  locale_chosen: Generated<boolean>;
  active: Generated<boolean>;
  team_size: Generated<number>;
  version: Generated<number>;
  created_at: InstantOrNow;
}

interface FormTypes extends Identified {
  kind: FormKind;
  name: string;
  active: Generated<boolean>;
  steps: StepRule[];
  version: Generated<number>;
}

interface ChainVersions extends Owned {
  form_type_id: string;
  version: number;
  steps: unknown;
  saved_at: Instant;
  saved_by: string | null;
}

interface Holidays extends Identified {
  date: CalendarDate;
  name: string;
  half_day: Generated<boolean>;
}

interface LeaveBalances extends Owned {
  user_id: string;
  year: number;
  base: number;
  carried_in: Generated<number>;
  carried_out: Generated<number>;
  entitled: GeneratedAlways<number>;
  used: Generated<number>;
}

interface Delegations extends Identified {
  user_id: string;
  delegate_id: string;
  start_date: CalendarDate;
  end_date: CalendarDate;
}

interface AuditLog extends Identified {
  at: Instant;
  actor_id: string | null;
  actor_name: string | null;
  action: string;
  target_id: string | null;
  target_name: string | null;
  form_id: string | null;
  reason: string | null;
  before: unknown;
  after: unknown;
}

interface Forms extends Identified {
  form_type_id: string;
  kind: FormKind;
  requester_id: string;
  requester_name: string;
  subject_user_id: string | null;
  subject_name: string | null;
  status: string;
  version: number;
  data: unknown;
  created_at: Instant;
  submitted_at: Instant | null;
  submitted_on: CalendarDate | null;
  closed_at: Instant | null;
  attachment_count: number;
  event_count: number;
  round: number;
  submitted_data: unknown;
  chain_version: number | null;
  steps: unknown;
  current_step_order: number | null;
  waiting: unknown;
  approver_ids: string[];
  approved_ids: string[];
  hr_approved: boolean;
  uncovered: boolean;
  due_on: CalendarDate | null;
  overdue_on: CalendarDate | null;
  remind_on: CalendarDate | null;
  actor_ids: string[];
  routed_ids: string[];
  routed_hr_ids: string[];
  outsider_ids: string[];
  start_date: CalendarDate | null;
  end_date: CalendarDate | null;
  charges: unknown;
  correction: string | null;
  needs_recount: boolean;
  team_id: string | null;
}

interface FormWaits extends Owned {
  form_id: string;
  user_id: string;
  kind: FormKind;
  due_on: CalendarDate;
}

interface FormEvents extends Owned {
  form_id: string;
  id: number;
  round: number;
  version: number;
  action: string;
  step_order: number | null;
  actor_id: string | null;
  actor_name: string | null;
  comment: string | null;
  at: Instant;
  detail: unknown;
}

interface Attachments extends Identified {
  form_id: string;
  file_id: string;
  name: string;
  mime_type: string;
  size_bytes: number;
  uploaded_by: string;
  uploaded_at: Instant;
  deleted: Generated<boolean>;
}

interface Notifications extends Identified {
  user_id: string;
  form_id: string | null;
  kind: string;
  about_name: string | null;
  read: Generated<boolean>;
  at: Instant;
}

interface PushTokens extends Owned {
  token: string;
  user_id: string;
  platform: string;
  updated_at: Instant;
}

interface Credentials extends Owned {
  user_id: string;
  password_hash: string | null;
  invitation_hash: string | null;
  invitation_expires_at: Instant | null;
}

interface IdempotencyKeys extends Identified {
  sealed_reply: Buffer;
  created_at: InstantOrNow;
}

interface OidcRecords {
  model: string;
  id_hash: string;
  payload: unknown;
  grant_hash: string | null;
  org_id: string | null;
  user_id: string | null;
  created_at: InstantOrNow;
  consumed_at: Instant | null;
  expires_at: Instant;
}

interface Throttles {
  key: string;
  attempts: number;
  expires_at: Instant;
}

interface ServerKeys {
  name: string;
  value: unknown;
}

export interface Tables {
  organisations: Organisations;
  units: Units;
  users: Users;
  form_types: FormTypes;
  chain_versions: ChainVersions;
  holidays: Holidays;
  leave_balances: LeaveBalances;
  delegations: Delegations;
  audit_log: AuditLog;
  forms: Forms;
  form_waits: FormWaits;
  form_events: FormEvents;
  attachments: Attachments;
  notifications: Notifications;
  push_tokens: PushTokens;
  credentials: Credentials;
  idempotency_keys: IdempotencyKeys;
  oidc_records: OidcRecords;
  throttles: Throttles;
  server_keys: ServerKeys;
}
