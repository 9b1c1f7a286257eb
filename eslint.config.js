import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

// A layer of the app may import only the layers after it.
const appLayers = ['app', 'components', 'hooks', 'stores', 'lib', 'constants'];

const forbid = (files, ...patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } });
const notServer = { regex: '(^@hr-approval|\\.\\.)/server(/|$)', message: 'Only the contract in core is shared.' };
const notMobile = { regex: '(^@hr-approval|\\.\\.)/mobile(/|$)', message: 'Only the contract in core is shared.' };
const wholeDateFns = { regex: '^date-fns(/locale)?$', message: 'Import one function: the index adds 1 MB to the app.' };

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
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock: take the time as an argument.',
        },
      ],
    },
  },
  forbid(['core/src/**'], notServer, notMobile, {
    regex: '^(?!\\.|zod$|date-fns/)',
    message: 'core is pure: no I/O and no framework.',
  }),
  forbid(['server/src/**'], notMobile),
  forbid(['server/src/**/*routes.ts'], notMobile, {
    regex: '^kysely$|queries$',
    message: 'Routes call services; SQL stays in queries.',
  }),
  appLayers.map((layer, index) =>
    forbid([`mobile/${layer}/**`], notServer, wholeDateFns, {
      regex: `^(@|\\.\\.(/\\.\\.)*)/(${['app', ...appLayers.slice(1, index)].join('|')})/`,
      message: `Imports run one way: ${appLayers.join(' → ')}.`,
    }),
  ),
);
