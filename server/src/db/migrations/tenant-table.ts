/** Keeps a table's rows inside the transaction's organisation, for the table's owner too. */
export function tenantTable(table: string): string {
  return `
    alter table ${table} enable row level security;
    alter table ${table} force row level security;
    create policy tenant on ${table} using (org_id = (select current_org()));`;
}

export function appendOnly(table: string): string {
  return `
    create trigger append_only before update or delete or truncate on ${table}
      for each statement execute function refuse_change();`;
}

/** For wide columns that no plan depends on. Sorting them is most of what `analyze` would cost. */
export function withoutStatistics(table: string, ...columns: string[]): string {
  return `alter table ${table} ${columns.map((column) => `alter ${column} set statistics 0`).join(', ')};`;
}
