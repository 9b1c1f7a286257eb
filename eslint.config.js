import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

// A layer of the app may import only the layers after it.
const appLayers = ['app', 'components', 'hooks', 'stores', 'lib', 'constants', 'locales'];

const ban = (regex, message) => ({ regex, message });
const workspace = (...names) => ban(`(^@hr-approval|\\.\\.)/(${names.join('|')})(/|$)`, 'Only core is shared.');
const insideCore = ban('\\.\\./core(/|$)', 'Import core as @hr-approval/core.');
const serverBans = [workspace('mobile'), insideCore, ban('\\.\\./test/', 'The server does not depend on its tests.')];
const sqlLibrary = { ...ban('^(kysely|pg)$', 'SQL stays in queries.'), allowTypeImports: true };
const httpLayer = ban('^fastify$|routes$|/http/api$', 'HTTP stays in routes.');
const wholeDateFns = ban('^date-fns(/locale)?$', 'Import one function: the index adds 1 MB to the app.');

const clock = "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='Date']";
const member = (object, property) => `MemberExpression[object.name='${object}'][property.name='${property}']`;

/** Refuses these imports, `import()` included, and any further `syntax`. */
function forbid(files, patterns, ...syntax) {
  const dynamic = patterns.map(({ regex, message }) => ({
    selector: `ImportExpression[source.value=/${regex.replaceAll('/', '\\x2f')}/]`,
    message,
  }));
  return {
    files: [files],
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', ...dynamic, ...syntax],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', '**/test-results', '**/expo-env.d.ts', 'data']),
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } } },
  },
  { ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  forbid(
    'core/src/**',
    [workspace('server', 'mobile'), ban('^(?!\\.|zod$|date-fns/)', 'core is pure: no I/O and no framework.')],
    {
      selector: `${clock}, ${member('Date', 'now')}, ${member('Math', 'random')}`,
      message: 'core has no clock and no chance: take them as arguments.',
    },
  ),
  forbid('server/src/**', serverBans),
  forbid('server/src/**/*routes.ts', [...serverBans, sqlLibrary, ban('queries$', 'Routes call services.')]),
  forbid('server/src/**/*service.ts', [...serverBans, sqlLibrary, httpLayer]),
  forbid('server/src/**/*queries.ts', [...serverBans, httpLayer, ban('service$', 'Services call queries.')]),
  appLayers.map((layer, index) =>
    forbid(`mobile/${layer}/**`, [
      workspace('server'),
      insideCore,
      wholeDateFns,
      ban(
        `(^@|\\.\\.(/mobile)?)/(${['app', ...appLayers.slice(1, index)].join('|')})(/|$)`,
        `Imports run one way: ${appLayers.join(' → ')}.`,
      ),
    ]),
  ),
  forbid('e2e/**/*.spec.ts', [], {
    selector: clock,
    message: 'Tests run on a fixed day: use `today` or `server.now()`.',
  }),
);
