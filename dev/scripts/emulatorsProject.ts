import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getBundleOptions, writePackageFiles } from '../../functions/scripts/bundleFunctions';
import { DEV_PORTS } from '../functions/devServer';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** A generated Firebase project, apart from the deployed one so that the dev entry cannot be deployed. */
export const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/dist/dev');

const BUNDLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'functions');

export const DEV_BUNDLE_OPTIONS = getBundleOptions(
  path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'),
  BUNDLE_DIRECTORY,
);

/** Writes everything but the bundle. The app never reaches Firestore directly, so that stays on loopback. */
export async function writeEmulatorsProject(host: string): Promise<void> {
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: DEV_PORTS.auth },
      functions: { host, port: DEV_PORTS.functions },
      firestore: { port: DEV_PORTS.firestore },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writePackageFiles(BUNDLE_DIRECTORY);
  await writeFile(path.join(PROJECT_DIRECTORY, 'firebase.json'), JSON.stringify(config, null, 2));
  await copyFile(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(PROJECT_DIRECTORY, 'firestore.rules'),
  );
}
