import { readFileSync } from 'node:fs';

import { defineConfig } from 'tsdown';

const { dependencies } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

export default defineConfig({
  entry: 'src/cli/main.ts',
  // As deep as the source, so that the path to the web app is the same from both.
  outDir: 'dist/cli',
  target: 'node20.19',
  fixedExtension: false,
  dts: false,
  logLevel: 'warn',
  // Only our own code is bundled. The rest must be a dependency of the published package, or the build fails.
  deps: {
    alwaysBundle: ['@hr-approval/core'],
    neverBundle: Object.keys(dependencies).map((name) => new RegExp(`^${name}(/|$)`)),
    onlyBundle: [],
  },
});
