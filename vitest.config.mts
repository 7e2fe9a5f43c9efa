import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{core,catalog,functions}/src/**/*.test.ts',
            '{benchmarks,dev}/**/*.test.ts',
            'mobile/src/{constants,locales,stores}/**/*.test.ts',
          ],
          setupFiles: ['core/testSetup.ts'],
          // No unit test mocks a module, so the files can share the loaded ones.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'release',
          include: ['e2e/release/*.test.ts'],
          fileParallelism: false,
          hookTimeout: 1_800_000,
        },
      },
    ],
  },
});
