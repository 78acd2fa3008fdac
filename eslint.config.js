import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', 'mobile/jest/**'];

const NO_DEV = { group: ['**/dev/**'], message: 'Product code never imports dev/.' };
const NO_SERVER = {
  group: ['**/supabase/functions/**', '**/scripts/**'],
  message: 'The app shares only @roomwren/rules with the server.',
};
const NO_SERVICES = {
  group: ['@supabase/*', '@react-native-async-storage/*', '@sentry/*', '**/lib/supabase'],
  message: 'Only mobile/lib touches Supabase, storage and Sentry.',
};
const NO_IO = { group: ['node:*', '@supabase/*', '../*'], message: 'Rules do no I/O.' };

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }],
});
const above = (...folders) => ({
  group: folders.map((folder) => `../**/${folder}/**`),
  message: 'Imports point down: app, components, hooks and stores, lib, utils and constants.',
});
const layer = (files, rules) => ({ files, ignores: TESTS, rules });

export default defineConfig([
  globalIgnores(['.local', '**/dist', '**/.expo', 'mobile/android', 'mobile/ios']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      // Settings reach the app through expo-constants, so Metro never inlines process.env.
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'import/named': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  { files: ['supabase/functions/**'], languageOptions: { globals: { Deno: 'readonly' } } },
  { files: ['mobile/**/*.test.js', 'mobile/jest/**'], languageOptions: { globals: globals.jest } },
  layer(['scripts/**/*.js', 'supabase/**/*.js'], forbid()),
  layer(['supabase/functions/_shared/rules/*.js'], {
    ...forbid(NO_IO),
    'no-restricted-globals': ['error', 'fetch', 'process', 'Deno'],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
        message: 'Rules are passed the clock.',
      },
    ],
  }),
  layer(['mobile/**/*.js'], forbid(NO_SERVER, NO_SERVICES, above('app'))),
  layer(
    ['mobile/{hooks,stores}/**/*.js'],
    forbid(NO_SERVER, NO_SERVICES, above('app', 'components')),
  ),
  layer(['mobile/lib/**/*.js'], forbid(NO_SERVER, above('app', 'components', 'hooks', 'stores'))),
  layer(
    ['mobile/{utils,constants}/**/*.js'],
    forbid(NO_SERVER, NO_SERVICES, above('app', 'components', 'hooks', 'stores', 'lib')),
  ),
  {
    files: ['mobile/**/*.js'],
    ignores: ['mobile/constants/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
          message: 'Colours live in mobile/constants.',
        },
      ],
    },
  },
]);
