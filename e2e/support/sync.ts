import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '@dayring/dev/functions/devServer';

import { signInWithPassword } from './account';
import type { AppDriver } from './appDriver';
import { openSettings } from './openSettings';

const DOCUMENTS_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;

// The emulator's administrator, as whom the Admin SDK also connects.
const ADMIN_HEADERS = { Authorization: 'Bearer owner' };

/** Reads one day of the signed-in user's first backup generation straight from the Firestore emulator. */
export async function readServerDay(app: AppDriver, date: string): Promise<DiaryRecord[]> {
  const uid = await app.control(({ services }) => services.auth.getUser()?.uid);
  const url = `${DOCUMENTS_URL}/users/${uid}/backupGenerations/1/partitions/${date}`;
  const response = await fetch(url, { headers: ADMIN_HEADERS });
  if (response.status === 404) return [];
  if (!response.ok) throw new Error(`Firestore answered ${url} with HTTP status ${response.status}`);
  const { fields } = (await response.json()) as { fields: { recordsJson: { stringValue: string } } };
  return JSON.parse(fields.recordsJson.stringValue);
}

/** Opens Settings, and waits there until the diary is backed up. */
export async function waitForBackup(app: AppDriver): Promise<void> {
  await openSettings(app);
  await app.expectText(app.t('sync:status.synced.title'));
}

/** Reinstalls the app, and signs in from its first screen. */
export async function reinstallAndSignIn(app: AppDriver, email: string): Promise<void> {
  await app.control(({ services }) => services.auth.signOut());
  await app.control((controls) => controls.reinstallApp());
  await app.press(app.t('account:haveAccount'));
  await signInWithPassword(app, email);
}
