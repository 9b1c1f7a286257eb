import { tenantTable } from './tenant-table';

export const outbox = `
  -- Messages that are still to be sent. Their address, wording and link are worked out when they go.
  create table outbox (
    org_id uuid not null,
    id uuid not null default gen_random_uuid(),
    user_id uuid not null,
    kind text not null,
    form_id uuid,
    about_name text,
    -- The invitation that this message stands for. It is void once the person's is another.
    invitation_hash text collate "C",
    attempts int not null default 0,
    queued_at timestamptz not null,
    due_at timestamptz not null,
    primary key (org_id, id),
    foreign key (org_id, user_id) references users
  );
  create index outbox_due on outbox (org_id, due_at);
  ${tenantTable('outbox')}
`;
