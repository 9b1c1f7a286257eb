import { fileURLToPath } from 'node:url';

import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  cwd: fileURLToPath(new URL('../..', import.meta.url)),
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

async function isRefused(filePath: string, code: string) {
  const [{ messages, fatalErrorCount }] = await eslint.lintText(code, { filePath });
  expect(fatalErrorCount).toBe(0);
  return messages.length > 0;
}

test.each([
  [
    'core/src/a.ts',
    'zod',
    ['node:fs', 'react', '@hr-approval/server', '../../server/src/server', '../../mobile/lib/api'],
  ],
  [
    'server/src/a.ts',
    '@hr-approval/core',
    ['../../mobile/lib/api', '@hr-approval/mobile', '../../core/src/leave', '../test/support'],
  ],
  ['server/src/a/routes.ts', './service', ['./queries', '../b/list-queries', 'kysely', 'pg']],
  ['server/src/a/service.ts', './queries', ['./routes', '../http/api', 'fastify', 'kysely', 'pg']],
  ['server/src/a/queries.ts', 'kysely', ['./service', '../b/list-service', './routes', '../http/api', 'fastify']],
  [
    'mobile/app/a.tsx',
    '@/components/ui',
    ['../../server/src/server', '@hr-approval/server', '../../core/src', 'date-fns'],
  ],
  ['mobile/components/a/b.tsx', '@/hooks/use-me', ['@/app/sign-in', '../../app/sign-in']],
  ['mobile/hooks/a.ts', '@/stores/cache-store', ['@/components/ui', '../components/ui', '@/app/sign-in']],
  ['mobile/stores/a.ts', '@/lib/api', ['@/hooks/use-me', './../hooks/use-me', '@/components']],
  ['mobile/lib/a.ts', '@/constants/theme', ['@/stores/cache-store', '../../mobile/stores/cache-store']],
  ['mobile/constants/a.ts', '@hr-approval/core', ['@/lib/api']],
  ['mobile/locales/en/a.ts', '../wording', ['@/lib/api', '../../stores/cache-store']],
])('%s may import %s, but nothing against the arrows, in any way', async (file, allowed, forbidden) => {
  for (const way of ["import 'X';", "export * from 'X';", "void import('X');"]) {
    const refused = [];
    for (const source of [allowed, ...forbidden])
      if (await isRefused(file, way.replace('X', source))) refused.push(source);
    expect(refused, way).toEqual(forbidden);
  }
});

test.each(['new Date()', 'Date.now()', 'Date()', 'Math.random()'])('core may not call %s', async (call) => {
  expect([await isRefused('core/src/a.ts', call), await isRefused('core/src/a.ts', 'new Date(0)')]).toEqual([
    true,
    false,
  ]);
});
