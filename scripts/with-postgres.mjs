// Runs a command with TEST_DATABASE_URL set, beside a throwaway PostgreSQL server unless it names one already.
// Usage: node scripts/with-postgres.mjs npm test --workspace server
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startCluster } from './postgres-cluster.mjs';
import { fail } from './run.mjs';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) fail('Name the command to run.');

const sizing = { shared_buffers: '2GB', max_wal_size: '8GB', max_connections: 300 };
const cluster = process.env.TEST_DATABASE_URL ? null : await startCluster(sizing).catch(({ message }) => fail(message));
try {
  const env = { ...process.env, ...(cluster && { TEST_DATABASE_URL: cluster.url }) };
  const child = spawn(command, commandArguments, { stdio: 'inherit', env });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  process.exitCode = (await once(child, 'exit'))[0] ?? 1;
} finally {
  await cluster?.remove();
}
