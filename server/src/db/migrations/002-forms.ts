import { appendOnly, tenantTable, withoutStatistics } from './tenant-table';

export const forms = `
  -- What every list reads comes first, since a row is unpacked only as far as its last column in use.
  create table forms (
    org_id uuid not null,
    id uuid not null,
    version int not null,
    requester_id uuid not null,
    subject_user_id uuid,
    -- The requester's present manager, kept by a trigger, so that "who else is away" is one index range.
    team_id uuid,
    -- The dates are set only while leave is pending, or approved and not cancelled.
    start_date date,
    end_date date,
    kind text not null,
    status text not null,

    -- Who may read it: see forms/access-queries.ts.
    outsider_ids uuid[] not null,
    routed_ids uuid[] not null,
    actor_ids uuid[] not null,
    routed_hr_ids uuid[] not null,
    -- Who decides now, and who has approved in this round.
    approver_ids uuid[] not null,
    approved_ids uuid[] not null,

    form_type_id uuid not null,
    requester_name text not null,
    subject_name text,
    charges jsonb not null,
    data jsonb not null,
    correction text,
    needs_recount boolean not null,
    created_at timestamptz not null,
    submitted_at timestamptz,
    submitted_on date,
    closed_at timestamptz,
    attachment_count int not null,
    event_count int not null,

    round int not null,
    submitted_data jsonb,
    chain_version int,
    steps jsonb not null,
    current_step_order int,
    waiting jsonb,
    hr_approved boolean not null,
    uncovered boolean not null,
    due_on date,
    overdue_on date,
    remind_on date,

    primary key (org_id, id),
    foreign key (org_id, form_type_id) references form_types,
    foreign key (org_id, requester_id) references users,
    foreign key (org_id, subject_user_id) references users,
    constraint no_overlap exclude using gist (requester_id with =, daterange(start_date, end_date, '[]') with &&)
      where (start_date is not null)
  ) with (fillfactor = 85);
  ${withoutStatistics('forms', 'data', 'submitted_data', 'steps', 'waiting', 'charges')}
  create index forms_of_requester on forms (org_id, requester_id, id);
  create index forms_of_subject on forms (org_id, subject_user_id, id) where subject_user_id is not null;
  create index forms_by_status on forms (org_id, status, id);
  create index forms_of_team on forms (org_id, team_id, end_date, start_date, status, requester_id) where start_date is not null;
  create index forms_by_end on forms (org_id, end_date, id) where start_date is not null;
  create index forms_leave_of_requester on forms (org_id, requester_id, end_date) where start_date is not null;
  create index forms_disciplinary on forms (org_id, id) where kind = 'disciplinary';
  create index forms_needing_recount on forms (org_id, id) where needs_recount;
  ${tenantTable('forms')}

  create function follow_manager() returns trigger language plpgsql as $$
  begin
    update forms set team_id = case when new.active then new.manager_id end
    where org_id = new.org_id and requester_id = new.id and start_date is not null;
    return null;
  end $$;
  create trigger follow_manager after update of manager_id, active on users
    for each row when (old.manager_id is distinct from new.manager_id or old.active <> new.active)
    execute function follow_manager();

  -- The inbox: one row for each person that a form is waiting on, in the order shown.
  -- It has no foreign key, since only the statement that stores a form writes its rows.
  create table form_waits (
    org_id uuid not null,
    form_id uuid not null,
    user_id uuid not null,
    kind text not null,
    due_on date not null,
    primary key (org_id, form_id, user_id)
  );
  create index form_waits_inbox on form_waits (org_id, user_id, due_on, form_id) include (kind);
  ${tenantTable('form_waits')}

  create table form_events (
    org_id uuid not null,
    form_id uuid not null,
    id int not null,
    round int not null,
    version int not null,
    action text not null,
    step_order int,
    actor_id uuid,
    actor_name text,
    comment text,
    at timestamptz not null,
    detail jsonb not null,
    primary key (org_id, form_id, id),
    foreign key (org_id, form_id) references forms
  );
  ${withoutStatistics('form_events', 'detail', 'comment')}
  create index form_events_decided on form_events (org_id, actor_id, at, form_id)
    where action in ('approve', 'reject', 'return');
  ${tenantTable('form_events')}
  ${appendOnly('form_events')}

  create table attachments (
    org_id uuid not null,
    id uuid not null,
    form_id uuid not null,
    file_id text not null,
    name text not null,
    mime_type text not null,
    size_bytes int not null,
    uploaded_by uuid not null,
    uploaded_at timestamptz not null,
    deleted boolean not null default false,
    primary key (org_id, id),
    foreign key (org_id, form_id) references forms on delete cascade,
    foreign key (org_id, uploaded_by) references users
  );
  create index attachments_of_form on attachments (org_id, form_id);
  create index attachments_by_file on attachments (org_id, file_id) where not deleted;
  ${tenantTable('attachments')}

  -- People are never deleted, and a foreign key would make every decision lock the rows of all HR officers.
  create table notifications (
    org_id uuid not null,
    user_id uuid not null,
    id uuid not null,
    form_id uuid,
    kind text not null,
    -- The person named in the title, which is worded in the reader's language when it is read.
    about_name text,
    read boolean not null default false,
    at timestamptz not null,
    primary key (org_id, user_id, id)
  );
  create index notifications_unread on notifications (org_id, user_id, form_id) where not read;
  ${tenantTable('notifications')}

  create table push_tokens (
    org_id uuid not null,
    token text not null,
    user_id uuid not null,
    platform text not null,
    updated_at timestamptz not null,
    primary key (org_id, token),
    foreign key (org_id, user_id) references users
  );
  ${tenantTable('push_tokens')}
`;
