import { tenantTable, withoutStatistics } from './tenant-table';

export const signIn = `
  create table credentials (
    org_id uuid not null,
    user_id uuid not null,
    password_hash text,
    invitation_hash text collate "C",
    invitation_expires_at timestamptz,
    primary key (org_id, user_id),
    foreign key (org_id, user_id) references users
  );
  create index credentials_invited on credentials (org_id, invitation_hash) where invitation_hash is not null;
  ${tenantTable('credentials')}

  create table idempotency_keys (
    org_id uuid not null,
    id text collate "C" not null,
    sealed_reply bytea not null,
    created_at timestamptz not null default now(),
    primary key (org_id, id)
  ) with (toast_tuple_target = 8160);
  -- Encrypted bytes do not compress.
  alter table idempotency_keys alter sealed_reply set storage external;
  ${withoutStatistics('idempotency_keys', 'sealed_reply')}
  create index idempotency_keys_by_age on idempotency_keys (org_id, created_at);
  ${tenantTable('idempotency_keys')}

  -- The next three are read before the organisation is known, so they have no row-level security.

  -- Tokens, codes, grants and sign-ins in progress, each under the hash of its secret.
  create table oidc_records (
    model text collate "C" not null,
    id_hash text collate "C" primary key,
    payload jsonb not null,
    -- Deleting a grant takes its tokens with it, even one that is being issued at that moment.
    grant_hash text collate "C" constraint needs_grant references oidc_records on delete cascade deferrable,
    org_id uuid,
    user_id uuid,
    created_at timestamptz not null default clock_timestamp(),
    consumed_at timestamptz,
    expires_at timestamptz not null
  );
  create index oidc_records_of_grant on oidc_records (grant_hash);
  create index oidc_records_of_user on oidc_records (user_id);
  create index oidc_records_by_expiry on oidc_records (expires_at);

  create table throttles (
    key text collate "C" primary key,
    attempts int not null,
    expires_at timestamptz not null
  );

  create table server_keys (
    name text primary key,
    value jsonb not null
  );

  -- Everything that a transaction needs before its first query, in one round trip. Null means "not signed in".
  -- The person is read after the lock is held, so a change of rights that was ahead in the queue already counts.
  create function enter_scope(token_hash text, org uuid, person uuid, mode text, at_time timestamptz, replay_id text)
  returns json language plpgsql as $$
  declare
    facts organisations;
    today date;
    caller json;
    reply bytea;
    -- An assignment costs much less than \`perform\`.
    ignored text;
  begin
    if token_hash is not null then
      select t.org_id, t.user_id into org, person from oidc_records t
      where t.id_hash = token_hash and t.model = 'AccessToken' and t.expires_at > now();
      if person is null then return null; end if;
    end if;

    if mode = 'write' then
      if not pg_try_advisory_xact_lock_shared(hashtextextended(org::text, 0)) then return '"busy"'; end if;
    elsif mode <> 'read' then
      perform pg_advisory_xact_lock(hashtextextended(org::text, 0));
    end if;
    -- Only now, so that a statement sent behind a "busy" finds no rows to wait for.
    ignored := set_config('app.org_id', org::text, true);

    if mode <> 'read' then
      if replay_id is not null then
        replay_id := person::text || replay_id;
        ignored := pg_advisory_xact_lock(hashtextextended(replay_id, 0));
        select k.sealed_reply into reply from idempotency_keys k where k.org_id = org and k.id = replay_id;
      end if;
      if token_hash is not null then
        perform from oidc_records t where t.id_hash = token_hash and t.model = 'AccessToken';
        if not found then return null; end if;
      end if;
    end if;

    select * into facts from organisations o where o.id = org;
    if not found then return null; end if;
    today := (at_time at time zone facts.timezone)::date;

    if person is not null then
      select json_build_object(
        'id', u.id, 'displayName', u.display_name, 'roles', u.roles, 'locale', u.locale,
        'coveringFor', array(
          select d.user_id from delegations d
          where d.org_id = org and d.delegate_id = person and d.end_date >= today and d.start_date <= today
            and (select giver.active from users giver where giver.org_id = org and giver.id = d.user_id)
        )
      ) into caller
      from users u where u.org_id = org and u.id = person and u.active;
      if not found then return null; end if;
    end if;

    return json_build_object(
      'org', json_build_object(
        'id', org, 'timezone', facts.timezone,
        'countedWeekdays', facts.counted_weekdays, 'reminderDays', facts.reminder_days
      ),
      'today', today, 'caller', caller, 'sealedReply', encode(reply, 'base64')
    );
  end $$;
`;
