import { defineConfig } from 'vitest/config';

// These take minutes, and need PostgreSQL's programs and the package registry.
export default defineConfig({
  test: { include: ['test/slow/*.slow.ts'], testTimeout: 900_000, hookTimeout: 120_000, fileParallelism: false },
});
