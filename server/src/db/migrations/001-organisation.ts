import { appendOnly, tenantTable } from './tenant-table';

export const organisation = `
  create extension if not exists btree_gist;

  create function current_org() returns uuid language sql stable parallel safe
    return nullif(current_setting('app.org_id', true), '')::uuid;

  create function refuse_change() returns trigger language plpgsql as $$
  begin
    raise exception '% is append-only', tg_table_name;
  end $$;

  -- The list of tenants, which the tenant look-up and jobs read across organisations.
  create table organisations (
    id uuid primary key,
    code text not null,
    code_key text not null unique,
    name text not null,
    timezone text not null,
    counted_weekdays int[] not null default '{1,2,3,4,5}',
    reminder_days int not null default 2,
    version int not null default 1,
    created_at timestamptz not null default now()
  );

  create table units (
    org_id uuid not null references organisations,
    id uuid not null,
    name text not null,
    name_key text collate "C" not null,
    sort_key text collate "C" not null,
    parent_unit_id uuid,
    -- Active people in the unit itself, kept by a trigger.
    members int not null default 0,
    version int not null default 1,
    primary key (org_id, id),
    foreign key (org_id, parent_unit_id) references units deferrable
  );
  create index units_children on units (org_id, parent_unit_id, sort_key, id);
  ${tenantTable('units')}

  create table users (
    org_id uuid not null references organisations,
    id uuid not null,
    display_name text not null,
    name_key text collate "C" not null,
    sort_key text collate "C" not null,
    login text not null,
    login_key text collate "C" not null,
    email text,
    email_key text collate "C",
    unit_id uuid,
    manager_id uuid,
    roles text[] not null default '{employee}',
    locale text not null default 'tr',
    locale_chosen boolean not null default false,
    active boolean not null default true,
    -- Active people anywhere under this person. Whatever writes manager_id or active calls recountTeams.
    team_size int not null default 0,
    version int not null default 1,
    created_at timestamptz not null default now(),
    primary key (org_id, id),
    constraint users_login unique (org_id, login_key),
    constraint users_email unique (org_id, email_key) deferrable,
    foreign key (org_id, unit_id) references units deferrable,
    foreign key (org_id, manager_id) references users deferrable
  );
  create index users_by_name on users (org_id, sort_key, id) include (name_key, active, manager_id);
  create index users_reports on users (org_id, manager_id, sort_key, id);
  create index users_leading on users (org_id, manager_id) include (id) where team_size > 0;
  create index users_of_unit on users (org_id, unit_id, sort_key, id) include (active);
  create index users_with_duties on users (org_id, sort_key) where active and roles && '{hr,admin}';
  ${tenantTable('users')}

  create function recount_members() returns trigger language plpgsql as $$
  declare
    touched uuid[];
  begin
    if tg_op = 'INSERT' then
      touched := array(select distinct unit_id from saved);
    else
      touched := array(
        select distinct unit_id from (select id, unit_id, active from saved union all select id, unit_id, active from replaced) u
        group by id, unit_id, active having count(*) = 1);
    end if;
    update units set members = (select count(*) from users u where u.unit_id = units.id and u.active)
    where id = any(touched);
    return null;
  end $$;
  create trigger count_joiners after insert on users referencing new table as saved
    for each statement execute function recount_members();
  create trigger count_movers after update on users referencing old table as replaced new table as saved
    for each statement execute function recount_members();

  create table form_types (
    org_id uuid not null references organisations,
    id uuid not null,
    kind text not null,
    name text not null,
    active boolean not null default true,
    steps jsonb not null,
    version int not null default 1,
    primary key (org_id, id)
  );
  ${tenantTable('form_types')}

  create table holidays (
    org_id uuid not null references organisations,
    id uuid not null,
    date date not null,
    name text not null,
    half_day boolean not null default false,
    primary key (org_id, id),
    constraint holidays_once unique (org_id, date, name)
  );
  ${tenantTable('holidays')}

  create table leave_balances (
    org_id uuid not null,
    user_id uuid not null,
    year int not null,
    base float8 not null,
    carried_in float8 not null default 0,
    carried_out float8 not null default 0,
    entitled float8 not null generated always as (base + carried_in - carried_out) stored,
    used float8 not null default 0,
    primary key (org_id, user_id, year),
    foreign key (org_id, user_id) references users,
    constraint never_overdrawn check (used >= 0 and used <= entitled)
  );
  ${tenantTable('leave_balances')}

  create table delegations (
    org_id uuid not null,
    id uuid not null,
    user_id uuid not null,
    delegate_id uuid not null,
    start_date date not null,
    end_date date not null,
    primary key (org_id, id),
    foreign key (org_id, user_id) references users,
    foreign key (org_id, delegate_id) references users,
    constraint one_stand_in exclude using gist (user_id with =, daterange(start_date, end_date, '[]') with &&)
  );
  create index delegations_given on delegations (org_id, user_id, end_date);
  create index delegations_received on delegations (org_id, delegate_id, end_date);
  ${tenantTable('delegations')}

  create table audit_log (
    org_id uuid not null references organisations,
    id uuid not null,
    at timestamptz not null,
    actor_id uuid,
    actor_name text,
    action text not null,
    target_id uuid,
    target_name text,
    -- An entry about a form is shown only to that form's readers.
    form_id uuid,
    reason text,
    before jsonb,
    after jsonb,
    primary key (org_id, id)
  );
  ${tenantTable('audit_log')}
  ${appendOnly('audit_log')}
`;
