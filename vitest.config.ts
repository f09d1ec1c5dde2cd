import { defineConfig } from 'vitest/config';

const emulatorTestOptions = {
  globalSetup: 'dev/testing/backend/globalSetup.ts',
  testTimeout: 60_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['domain/**/*.test.ts', 'dev/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'dev/.data/**', 'dev/{rules,smoke}/**'],
          testTimeout: 60_000,
        },
      },
      { test: { name: 'rules', include: ['dev/rules/**/*.test.ts'], ...emulatorTestOptions } },
      { test: { name: 'functions', include: ['functions/src/**/*.test.ts'], ...emulatorTestOptions } },
      {
        test: {
          name: 'smoke',
          include: ['dev/smoke/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
