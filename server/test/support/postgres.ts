import { randomBytes } from 'node:crypto';

import pg from 'pg';

/** A PostgreSQL server to test on, as a user who may create roles and databases. Unset, tests run on PGlite. */
export const postgresUrl = process.env.TEST_DATABASE_URL || undefined;

interface TestDatabase {
  url: string;
  name: string;
  drop(): Promise<void>;
}

/** Runs statements as the `TEST_DATABASE_URL` user. */
export async function administer(...statements: string[]): Promise<void> {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database, with an ordinary owner who has no other rights. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `hr_test_${randomBytes(6).toString('hex')}`;
  const password = randomBytes(12).toString('hex');
  await administer(
    `create role ${name} login password '${password}'`,
    `grant ${name} to current_user`,
    `create database ${name} owner ${name} template template0 encoding 'UTF8'`,
  );
  const { host, port } = new pg.Client(postgresUrl);
  return {
    url: `postgres://${name}:${password}@${encodeURIComponent(host)}:${port}/${name}`,
    name,
    drop: () => administer(`drop database ${name} with (force)`, `drop role ${name}`),
  };
}
