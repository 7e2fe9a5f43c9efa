import { cp } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa, type Options, type ResultPromise } from 'execa';

export const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../preview');
export const PHONE_DIRECTORY = path.join(import.meta.dirname, '../phone');

/** Runs the Expo CLI without its account, telemetry and version requests. */
export function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  options: Options = {},
): ResultPromise {
  return execa('expo', commandArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...options.env,
    },
  });
}

/** Copies sqlite-wasm to where the preview's page loads it from. */
export async function copySqliteWasm(): Promise<void> {
  const sourceDirectory = path.dirname(fileURLToPath(import.meta.resolve('@sqlite.org/sqlite-wasm')));
  await cp(sourceDirectory, path.join(PREVIEW_DIRECTORY, 'public/sqlite'), { recursive: true });
}
