import { defineConfig } from 'vitest/config';

import firebaseConfig from '../firebase.json' with { type: 'json' };

const { emulators } = firebaseConfig;

// These tests need the emulators and the mail catcher, which `npm run test:integration` starts.
export default defineConfig({
  test: {
    name: 'server',
    root: import.meta.dirname,
    include: ['test/**/*.test.ts'],
    env: {
      FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${emulators.auth.port}`,
      FIRESTORE_EMULATOR_HOST: `127.0.0.1:${emulators.firestore.port}`,
      METADATA_SERVER_DETECTION: 'none',
    },
    // Loading the Firebase SDKs once per worker instead of once per file saves seconds each time.
    isolate: false,
    // The emulators share these cores, and a cold function must answer within the client's 15 s.
    maxWorkers: 2,
    testTimeout: 90_000,
    hookTimeout: 120_000,
  },
});
