import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

/** Imports run one way: dev imports app and functions, and each of those imports only domain. */
function restrictImports(workspace, forbiddenWorkspaces) {
  const createRule = (devPattern) => ({
    'no-restricted-imports': [
      'error',
      {
        patterns: [...forbiddenWorkspaces, devPattern].map((pattern) => ({
          regex: `^(@lanyard/|(\\.\\./)+)${pattern}(/|$)`,
          message: `${workspace}/ must not import this workspace. See docs/architecture.md.`,
        })),
      },
    ],
  });
  return [
    { files: [`${workspace}/**/*.{ts,tsx}`], rules: createRule('dev') },
    {
      files: [`${workspace}/**/*.test.{ts,tsx}`, `${workspace}/**/testing/**/*.{ts,tsx}`],
      rules: createRule('dev(?!/testing/)'),
    },
  ];
}

const HERMES_MESSAGE = 'Hermes or React Native lacks this, although Chromium and Node have it.';

/** TypeScript's `lib` already excludes everything newer than ES2023. */
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'crypto',
      'document',
      'FinalizationRegistry',
      'indexedDB',
      'localStorage',
      'location',
      'navigator',
      'sessionStorage',
      'window',
    ].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'] },
      { object: 'URL', property: 'createObjectURL' },
      { property: 'formatRange' },
      { property: 'throwIfAborted' },
      { property: 'toSorted' },
    ].map((option) => ({ ...option, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'ImportDeclaration[importKind="value"][source.value=/^(jose|@date-fns.tz|node:.+)$/]',
      message: HERMES_MESSAGE,
    },
  ],
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.data',
    '**/.expo',
    'app/android',
    'app/ios',
    'dev/public',
    'screenshots',
    'test-results',
  ]),
  expoConfig,
  {
    // TypeScript checks imports, and these rules parse every imported module a second time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/array-type': ['error', { default: 'array' }],
    },
  },
  {
    // This code runs in Node. Playwright's `use` callback and test harnesses are not React hooks.
    files: ['{functions,e2e}/**/*.ts', 'dev/{rules,smoke,scripts,stack,testing/backend}/**/*.ts'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: ['{app,domain}/src/**/*.{ts,tsx}'],
    // The two named files run only on the server and in the archive checker.
    ignores: ['**/*.test.*', '**/testing/**', 'domain/src/{records/seals,reports/verifyArchive}.ts'],
    rules: hermesRules,
  },
  { files: ['dev/metro.config.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports('domain', ['app', 'functions']),
  restrictImports('app', ['functions']),
  restrictImports('functions', ['app']),
);
