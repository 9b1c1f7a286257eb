import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { attachmentEndpoints, formEndpoints, oidcPaths, profileEndpoints } from '@hr-approval/core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  askLeave,
  beginSignIn,
  createClient,
  leaveBody,
  listen,
  noticeKindsOf,
  postForm,
  postgresUrl,
  signIn,
  startTestServer,
  testPassword,
  type TestServer,
} from './support';
import { startCommand, whenServing } from './support/command-line';
import { samplePdf, tryUpload } from './support/files';
import { s3Settings } from './support/s3';

describe.runIf(postgresUrl)('two servers on one PostgreSQL (needs TEST_DATABASE_URL)', () => {
  let first: TestServer;
  let second: TestServer;
  beforeAll(async () => {
    const settings = { ...s3Settings, PUBLIC_URL: 'https://localhost:8443' };
    first = await startTestServer({ settings });
    second = await startTestServer({ settings: { ...settings, DATABASE_URL: first.databaseUrl } });
  });
  afterAll(async () => {
    await second.close();
    await first.close();
  });

  async function firm() {
    const company = await first.company({ people: { boss: {}, ada: { manager: 'boss' }, hr: { roles: ['hr'] } } });
    return { company, ...company.people };
  }
  const unpaid = { leaveType: 'unpaid' };

  test('honour, refresh and revoke the same tokens', async () => {
    const { company, ada } = await firm();
    const issued = await signIn(first.fetch, company.code, { login: 'ada', password: testPassword });
    const renewal = await postForm(second.fetch, oidcPaths.token, {
      grant_type: 'refresh_token',
      refresh_token: issued.refresh_token,
    });
    const { access_token, refresh_token } = await renewal.json();
    const stream = await listen(first.withToken(access_token));
    expect((await first.withToken(access_token).call(profileEndpoints.me)).id).toBe(ada.id);

    await postForm(second.fetch, oidcPaths.revocation, { token: refresh_token });
    expect((await first.withToken(access_token).attempt(profileEndpoints.me)).status).toBe(401);
    await vi.waitFor(() => expect(stream.closed).toBe(true), { timeout: 10_000 });
  });

  test('share one count of wrong passwords', async () => {
    const { company } = await firm();
    const attempt = async (server, password) =>
      (await (await beginSignIn(server.fetch, company.code)).submit({ login: 'ada', password })).status;
    for (let tries = 0; tries < 30 && (await attempt(first, 'wrong')) !== 429; tries++);
    expect(await attempt(second, testPassword)).toBe(429);
  });

  test("pass on each other's changes, and send one reminder between them", async () => {
    const { company, ada, boss } = await firm();
    const stream = await listen(second.withToken(boss.token));
    const { id, version } = await askLeave(company, ada, '2040-04-02', '2040-04-02', unpaid);
    await vi.waitFor(() => expect(stream.events).toContainEqual({ type: 'changed', forms: [{ id, version }] }), {
      timeout: 10_000,
    });

    for (const server of [first, second]) server.setClock('2040-03-05T09:00:00Z');
    onTestFinished(() => [first, second].forEach((server) => server.setClock(null)));
    await Promise.all([first, second].map((server) => server.runJob('reminders')));
    expect(await noticeKindsOf(boss)).toEqual(['waiting', 'reminder']);
  });

  test.runIf(s3Settings)("serve each other's files from S3 (needs TEST_S3_*)", async () => {
    const { company, ada } = await firm();
    const draft = await ada.call(formEndpoints.create, {
      body: leaveBody(company, '2040-04-02', '2040-04-02', unpaid, false),
    });
    const { result } = await tryUpload(ada, draft, samplePdf(5000));
    const download = await second
      .withToken(ada.token)
      .send(attachmentEndpoints.download, { params: { id: result.id } });
    expect(Buffer.from(await download.arrayBuffer())).toEqual(samplePdf(5000));
  });

  test('WORKERS replaces a killed worker, and stops cleanly', { timeout: 180_000 }, async () => {
    const { ada } = await firm();
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'hr-workers-'));
    const command = startCommand(['serve'], { PORT: '0', WORKERS: '2', DATA_DIR, DATABASE_URL: first.databaseUrl });
    onTestFinished(async () => {
      await command.stop();
      rmSync(DATA_DIR, { recursive: true, force: true });
    });
    const client = createClient(await whenServing(command, DATA_DIR), ada.token);
    const workersSeen = async () => {
      await Promise.allSettled(
        Array.from({ length: 8 }, () => client.fetch('/me', { headers: { connection: 'close' } })),
      );
      return [
        ...new Set(
          [...command.output.stdout.matchAll(/"pid":(\d+).*"route":"\/me","status":200/g)].map(([, pid]) =>
            Number(pid),
          ),
        ),
      ];
    };
    await expect.poll(workersSeen, { timeout: 60_000 }).toHaveLength(2);
    process.kill((await workersSeen())[0], 'SIGKILL');
    await expect.poll(workersSeen, { timeout: 60_000, interval: 500 }).toHaveLength(3);
    expect((await command.stop()).status).toBe(0);
  });
});
