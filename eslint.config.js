const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const DOMAIN_FILES = ['src/{analysis,audio,measurement,scan,sessions,settings,storage,utils}/**'];

const DEV = { regex: '^@dev/|/dev/', message: 'Production code must not import dev/.' };
const ADAPTERS = { regex: '/adapters/', message: 'Only index.ts imports src/adapters.' };
const SCREENS = { regex: '^@/screens/', message: 'Only routes and bootstrap import screens.' };
const STATE = { regex: '^@/state/', message: 'This layer receives its data as arguments.' };
const USER_INTERFACE = {
  regex: '^(react|expo|@expo|zustand$|@/(components|design)/)',
  message: 'Domain code must run in Node, without React, React Native or Expo.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['ios', '**/dist', '**/.expo', '**/expo-env.d.ts', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  restrictImports(['index.ts', 'modules/**', 'src/adapters/**'], [DEV, SCREENS, STATE]),
  restrictImports(['app/**', 'src/{bootstrap,screens}/**'], [DEV, ADAPTERS]),
  restrictImports(['src/state/**'], [DEV, ADAPTERS, SCREENS]),
  restrictImports(
    ['src/{components,constants,design,services}/**'],
    [DEV, ADAPTERS, SCREENS, STATE],
  ),
  restrictImports(DOMAIN_FILES, [DEV, ADAPTERS, SCREENS, STATE, USER_INTERFACE]),
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
