import { DEV_PROJECT_ID } from '@dayring/dev/functions/devServer';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const app = initializeApp({ projectId: DEV_PROJECT_ID });

/** The users and the database that the emulated functions see. Tests share them and never clear them. */
export const auth = getAuth(app);
export const firestore = getFirestore(app);

/** Returns an empty database, for a test that calls a handler or a job directly. */
export function createIsolatedFirestore() {
  const projectId = `demo-${crypto.randomUUID().slice(0, 18)}`;
  return getFirestore(initializeApp({ projectId }, projectId));
}
