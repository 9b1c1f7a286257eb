import { type Kysely, type RawBuilder, sql } from 'kysely';

import { jsonb } from '../db/json';
import type { Tables } from '../db/tables';
import type { RowPage } from './format';

type Db = Kysely<Tables>;

export interface Table {
  name: string;
  hasTenant: boolean;
  /** Without those that the database computes. */
  columns: { name: string; type: string }[];
  /** The tables whose rows must be there first. */
  needs: string[];
}

const pageSize = 2000;

/** Every table of ours, from the catalogue, each after those that it refers to. */
export async function selectTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select c.relname as name, c.relrowsecurity as "hasTenant",
      (select json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum)
        from pg_attribute where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
      array(select p.relname::text from pg_constraint k join pg_class p on p.oid = k.confrelid
        where k.conrelid = c.oid and p.oid <> c.oid and not k.condeferrable) as needs
    from pg_class c join pg_class ours using (relnamespace, relowner)
    where ours.oid = 'migrations'::regclass and c.oid <> ours.oid and c.relkind = 'r' order by c.relname`.execute(db);

  const ordered = new Set<Table>();
  const place = (table: Table): void => {
    rows.filter(({ name }) => table.needs.includes(name)).forEach(place);
    ordered.add(table);
  };
  rows.forEach(place);
  return [...ordered];
}

export async function selectMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from migrations order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export async function selectOrganisationIds(db: Db): Promise<string[]> {
  return (await db.selectFrom('organisations').select('id').orderBy('id').execute()).map(({ id }) => id);
}

async function actFor(db: Db, orgId: string | null): Promise<void> {
  await sql`select set_config('app.org_id', ${orgId ?? ''}, true)`.execute(db);
}

async function* pagesOf<Row>(db: Db, orgId: string | null, query: RawBuilder<Row>): AsyncGenerator<Row[]> {
  await actFor(db, orgId);
  await sql`declare pages no scroll cursor for ${query}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(pageSize)} from pages`.execute(db);
    if (rows.length > 0) yield rows;
    if (rows.length < pageSize) break;
  }
  await sql`close pages`.execute(db);
}

export async function* selectRows(db: Db, table: Table, orgId: string | null): AsyncGenerator<RowPage> {
  const columns = table.columns.map(({ name }) => name);
  const texts = sql.join(columns.map((column) => sql`${sql.id(column)}::text`));
  const query = sql<{
    row: RowPage['rows'][number];
  }>`select to_json(array[${texts}]) as row from ${sql.id(table.name)}`;
  for await (const page of pagesOf(db, orgId, query)) {
    yield { table: table.name, orgId, columns, rows: page.map(({ row }) => row) };
  }
}

export async function* selectFileIds(db: Db, orgId: string): AsyncGenerator<string> {
  const query = sql<{ id: string }>`select file_id as id from attachments where not deleted`;
  for await (const page of pagesOf(db, orgId, query)) yield* page.map(({ id }) => id);
}

/** `page.columns` must be the table's. */
export async function insertRows(db: Db, table: Table, page: RowPage): Promise<void> {
  const names = table.columns.map(({ name }) => sql.id(name));
  const values = table.columns.map(
    ({ name, type }) => sql`(r ->> ${sql.lit(page.columns.indexOf(name))})::${sql.raw(type)}`,
  );
  await actFor(db, page.orgId);
  await sql`
    insert into ${sql.id(table.name)} (${sql.join(names)})
    select ${sql.join(values)} from jsonb_array_elements(${jsonb(page.rows)}) r`.execute(db);
}

/** Keeps everyone else out, and lets rows refer to ones that come later. */
export async function beginRestore(db: Db): Promise<void> {
  await sql`lock table organisations in exclusive mode`.execute(db);
  await sql`set constraints all deferred`.execute(db);
}

export async function deleteRows(db: Db, table: Table): Promise<void> {
  await sql`delete from ${sql.id(table.name)}`.execute(db);
}

export async function analyse(db: Db, tables: Table[]): Promise<void> {
  await sql`analyze ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(db);
}

/**
 * Must be the transaction's first statement. Unlike a query, a lock takes no snapshot, so `isBackupRunning` is true
 * from before the moment that the backup shows. It also holds migrations back.
 */
export async function beginBackup(db: Db): Promise<void> {
  await sql`lock table migrations in share mode`.execute(db);
}

export async function isBackupRunning(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select from pg_locks where relation = 'migrations'::regclass and mode = 'ShareLock'
      and database = (select oid from pg_database where datname = current_database())`.execute(db);
  return rows.length > 0;
}
