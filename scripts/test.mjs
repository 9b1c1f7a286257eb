// `npm test`: from a fresh clone to the result of every test.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildAll } from './build-steps.mjs';
import { ensureChromium } from './chromium.mjs';
import { announce, fail, root, succeeds } from './run.mjs';

const manifestOf = (folder) => JSON.parse(readFileSync(join(root, folder, 'package.json'), 'utf8'));

await buildAll();
ensureChromium();

const tested = manifestOf('.').workspaces.filter((workspace) => manifestOf(workspace).scripts?.test);
const failed = tested.filter((workspace) => {
  announce(`Testing ${workspace}`);
  return !succeeds(`npm test --silent --workspace ${workspace}`);
});
if (failed.length > 0) fail(`Tests failed in: ${failed.join(', ')}.`);
announce(`Tests passed in: ${tested.join(', ')}`);
