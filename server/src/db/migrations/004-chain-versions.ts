import { appendOnly, tenantTable } from './tenant-table';

export const chainVersions = `
  create table chain_versions (
    org_id uuid not null,
    form_type_id uuid not null,
    version int not null,
    -- With the names of people and units as they were.
    steps jsonb not null,
    saved_at timestamptz not null,
    saved_by text,
    primary key (org_id, form_type_id, version),
    foreign key (org_id, form_type_id) references form_types
  );
  ${tenantTable('chain_versions')}
  ${appendOnly('chain_versions')}
`;
