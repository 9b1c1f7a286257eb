import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { trustingFetch } from './server';

const main = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

/** Starts the real command, from its source or an installed `executable`, with only these settings. */
export function startCommand(args: string[], settings: Record<string, string | undefined>, executable?: string) {
  const { PATH, TMPDIR } = process.env;
  const child = spawn(executable ?? process.execPath, executable ? args : ['--import', 'tsx', main, ...args], {
    env: { PATH, TMPDIR, ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const finished = once(child, 'close').then(([status]) => ({ status, ...output }));

  return {
    output,
    finished,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
    /** The first match in what it prints. */
    async printed(pattern: RegExp) {
      while (!pattern.test(output.stdout)) {
        const next = await Promise.race([once(child.stdout, 'data'), finished]);
        if ('status' in next) throw new Error(`The command ended early: ${output.stderr}`);
      }
      return pattern.exec(output.stdout)!;
    },
  };
}

/** Waits for `serve` or `demo`, and returns a `fetch` for it. */
export async function whenServing(command: ReturnType<typeof startCommand>, dataDir: string) {
  const [, url] = await command.printed(/eady at (https:\/\/localhost:\d+)/);
  return trustingFetch(url!, readFileSync(join(dataDir, 'tls', 'certificate.pem'), 'utf8'));
}
