import { defineConfig } from 'vitest/config';

// The timeouts only catch a hang: a busy machine must not fail a test.
const UNIT_OPTIONS = { setupFiles: ['core/testSetup.ts'], testTimeout: 180_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...UNIT_OPTIONS,
          name: 'unit',
          include: [
            '{core,functions}/src/**/*.test.ts',
            '{benchmarks,dev}/**/*.test.ts',
            'mobile/src/{constants,locales,stores}/**/*.test.ts',
          ],
          // None of these mocks a module, so the files can share the loaded ones.
          isolate: false,
        },
      },
      { test: { ...UNIT_OPTIONS, name: 'catalog', include: ['catalog/src/**/*.test.ts'] } },
      {
        test: {
          name: 'release',
          include: ['e2e/release/*.test.ts'],
          fileParallelism: false,
          testTimeout: 180_000,
          hookTimeout: 3_000_000,
        },
      },
    ],
  },
});
