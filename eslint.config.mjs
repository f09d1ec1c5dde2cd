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
  restrictImports('domain', ['app', 'functions']),
  restrictImports('app', ['functions']),
  restrictImports('functions', ['app']),
);
