// Runs a command beside a throwaway SeaweedFS on loopback, with its address in TEST_S3_*.
// Usage: node scripts/with-s3.mjs npm test      (`weed` must be on PATH)
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';

import { freePorts, loopback as host } from './free-ports.mjs';

async function createBucket(client, bucket, isRunning) {
  const deadline = Date.now() + 90_000;
  for (;;) {
    try {
      return await client.send(new CreateBucketCommand({ Bucket: bucket }));
    } catch (error) {
      if (!isRunning() || Date.now() > deadline) throw error;
      await sleep(300);
    }
  }
}

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) throw new Error('Name the command to run.');

const folder = await mkdtemp(join(tmpdir(), 's3-'));
const credentials = { accessKeyId: 'test', secretAccessKey: randomUUID() };
const identity = {
  name: 'test',
  credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
  actions: ['Admin'],
};
await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
const ports = await freePorts(
  ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]),
);
const options = {
  ...ports,
  dir: folder,
  ip: host,
  'ip.bind': host,
  s3: true,
  's3.config': join(folder, 's3.json'),
  's3.port.iceberg': 0,
  's3.localSocket': join(folder, 's3.sock'),
  'filer.localSocket': join(folder, 'filer.sock'),
  'master.telemetry': false,
  'master.volumeSizeLimitMB': 64,
  'volume.max': 30,
};
const weed = spawn('weed', ['server', ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)], {
  cwd: folder,
  stdio: ['ignore', 'ignore', 'pipe'],
});
let log = '';
weed.stderr.on('data', (text) => (log = (log + text).slice(-4000)));
weed.on('error', (error) => (log = `Could not start weed (SeaweedFS): ${error.message}`));
const stopped = new Promise((resolve) => weed.on('close', resolve));

let child;
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (child ?? weed).kill(signal));

try {
  const endpoint = `http://${host}:${ports['s3.port']}`;
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await createBucket(client, 'attachments', () => weed.exitCode === null && !weed.killed);
  client.destroy();
  child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: {
      ...process.env,
      TEST_S3_ENDPOINT: endpoint,
      TEST_S3_BUCKET: 'attachments',
      TEST_S3_ACCESS_KEY_ID: credentials.accessKeyId,
      TEST_S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
  });
  process.exitCode = (await once(child, 'exit'))[0] ?? 1;
} catch (error) {
  console.error(child ? error.message : `${log}\n${error.message}`);
  process.exitCode = 1;
} finally {
  // Its data is thrown away, so there is no reason to wait for a graceful stop.
  weed.kill('SIGKILL');
  await stopped;
  await rm(folder, { recursive: true, force: true });
}
