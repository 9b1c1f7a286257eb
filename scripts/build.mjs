// `npm run build`, and npm's `prepare` step, which builds the package for `npm pack` and for installs from git.
import { relative } from 'node:path';

import { buildAll } from './build-steps.mjs';
import { root } from './run.mjs';

const { npm_command: command, npm_config_global: global, INIT_CWD: calledFrom = root } = process.env;
// npm also runs `prepare` after each install inside the checkout, which should stay quick.
const installingHere =
  ['install', 'ci'].includes(command) && global !== 'true' && !relative(root, calledFrom).startsWith('..');
if (!installingHere) await buildAll();
