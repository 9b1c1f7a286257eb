import { defineConfig } from 'vitest/config';

// Each file starts a server with a database of its own, which takes some seconds on a busy machine.
export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/scratch-folder.ts',
    testTimeout: 180_000,
    hookTimeout: 120_000,
  },
});
