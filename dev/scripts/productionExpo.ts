import path from 'node:path';

import { runExpo } from './expo';

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');

/** Placeholders for the settings of a store build. */
const BUILD_SETTINGS = {
  BUILD_NUMBER: '7',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-check',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'release-check.apps.googleusercontent.com',
  PASSKEY_DOMAIN: 'dayring.example',
};

export async function runProductionExpo(commandArguments: string[]): Promise<void> {
  await runExpo(MOBILE_DIRECTORY, commandArguments, {
    stdio: 'pipe',
    env: { ...BUILD_SETTINGS, NODE_ENV: 'production', CI: '1' },
  });
}
