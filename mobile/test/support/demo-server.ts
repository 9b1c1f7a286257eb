import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

async function freePort() {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const { port } = holder.address();
  await once(holder.close(), 'close');
  return port;
}

/** The real server with its sample company. The returned `fetch` plays the proxy that ends TLS. */
export async function startDemo() {
  const publicUrl = process.env.EXPO_PUBLIC_API_URL;
  const port = await freePort();
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'demo', '--in-memory'], {
    cwd: join(__dirname, '../../..'),
    env: {
      PATH: process.env.PATH,
      TMPDIR: process.env.TMPDIR,
      PORT: String(port),
      BEHIND_PROXY: 'true',
      PUBLIC_URL: publicUrl,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => line.includes('eady at') && resolve());
    void ended.then(() => reject(new Error('The demo did not start.')));
  });

  async function fetch(url, { method, headers, body, signal } = {}) {
    const outgoing = request({ host: '127.0.0.1', port, path: url.replace(publicUrl, ''), method, headers });
    signal?.addEventListener('abort', () => outgoing.destroy());
    const [incoming] = await once(outgoing.on('error', () => {}).end(body), 'response');
    return {
      ok: incoming.statusCode < 300,
      status: incoming.statusCode,
      headers: incoming.headers,
      text: () => text(incoming),
      get body() {
        return (this.stream ??= Readable.toWeb(incoming));
      },
    };
  }

  /** Does what a person does on the hosted page, and returns the address that leads back to the app. */
  async function walkSignIn(startUrl, login) {
    const cookies = [];
    let url = startUrl;
    while (/^(https:|\/)/.test(url)) {
      const form = url.includes('/auth/sign-in/') && { method: 'POST', body: `demo=${login}` };
      const headers = { cookie: cookies.join('; '), 'content-type': 'application/x-www-form-urlencoded' };
      const reply = await fetch(url, { ...form, headers });
      cookies.push(...(reply.headers['set-cookie'] ?? []).map((cookie) => cookie.split(';')[0]));
      url = reply.headers.location ?? (await reply.text());
    }
    return url;
  }

  return { fetch, walkSignIn, stop: () => (child.kill(), ended) };
}
