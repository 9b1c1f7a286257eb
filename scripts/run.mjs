// The scripts in this folder run before anything is installed, so they import only what Node has.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command line in the repository's root, with its output shown. Returns whether it succeeded. */
export function succeeds(command, env = {}) {
  // Standard output belongs to whoever called us: `npm pack` prints its result there.
  const stdio = ['inherit', process.stderr, 'inherit'];
  return spawnSync(command, { cwd: root, shell: true, stdio, env: { ...process.env, ...env } }).status === 0;
}

export function announce(step) {
  console.error(`\n▸ ${step}`);
}

export function fail(message) {
  console.error(`error: ${message}`);
  process.exit(1);
}

export function run(command, env) {
  if (!succeeds(command, env)) fail(`"${command}" failed. Its output is above.`);
}
