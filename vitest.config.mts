import { defineConfig } from 'vitest/config';

// The timeouts only catch a hang: a busy machine must not fail a test.
const TIMEOUT_MS = 180_000;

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
          testTimeout: TIMEOUT_MS,
          hookTimeout: TIMEOUT_MS,
        },
      },
      {
        test: {
          name: 'release',
          include: ['e2e/release/*.test.ts'],
          fileParallelism: false,
          testTimeout: TIMEOUT_MS,
          hookTimeout: 3_000_000,
        },
      },
    ],
  },
});
