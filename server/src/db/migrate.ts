import pg from 'pg';

import { OperatorError } from '../operator-error';
import { migrations } from './migrations';

const confinedRole = 'hr_approval';

/**
 * Brings the schema up to date, one process at a time. Returns the role that connections must switch to, when the
 * one that they sign in with could bypass row-level security.
 */
export async function migrate(client: pg.ClientBase, wanted = Object.keys(migrations)): Promise<string | null> {
  await client.query('begin');
  await client.query(`select pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
  const role = await dropPrivileges(client);
  await client.query('create table if not exists migrations (name text primary key)');
  const applied = (await client.query<{ name: string }>('select name from migrations')).rows.map(({ name }) => name);
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown) throw new OperatorError(`The database was written by a newer version (it has migration ${unknown}).`);

  for (const [name, statements] of Object.entries(migrations)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    await client.query(statements);
    await client.query('insert into migrations values ($1)', [name]);
  }
  await client.query('commit');
  return role;
}

async function dropPrivileges(client: pg.ClientBase): Promise<string | null> {
  const { rows } = await client.query<{ bypasses: boolean; owner: string | null }>(`
    select rolsuper or rolbypassrls as bypasses,
      (select pg_get_userbyid(relowner) from pg_class where oid = to_regclass('migrations')) as owner
    from pg_roles where rolname = current_user`);
  if (!rows[0]?.bypasses) return null;

  if (!rows[0].owner) {
    await client.query(`
      do $$ begin
        begin
          create role ${confinedRole} nologin;
        exception when duplicate_object or unique_violation then null;
        end;
        execute format('grant create, temporary on database %I to ${confinedRole}', current_database());
        grant usage, create on schema public to ${confinedRole};
      end $$`);
  }
  const role = rows[0].owner ?? confinedRole;
  await client.query(`set role ${pg.escapeIdentifier(role)}`);
  const stillBypasses = await client.query(
    'select from pg_roles where rolname = current_user and (rolsuper or rolbypassrls)',
  );
  if (stillBypasses.rowCount) {
    throw new OperatorError(`The tables belong to ${role}, who bypasses row-level security. Use an ordinary owner.`);
  }
  return role;
}
