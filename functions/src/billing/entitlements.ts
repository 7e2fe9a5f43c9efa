import { MS_PER_DAY } from '@dayring/core/time/localDate';
import type { Firestore } from 'firebase-admin/firestore';

import { getUserDocument } from '../server/userDocument';

const TRIAL_DURATION_MS = 3 * MS_PER_DAY;

/** Decides a paid call. The first paid call of a user without a recorded trial starts it. */
export async function hasProAccess(firestore: Firestore, uid: string, now: number): Promise<boolean> {
  const document = getUserDocument(firestore, uid).collection('billing').doc('entitlement');
  const entitlement = (await document.get()).data();
  if (entitlement === undefined) {
    await document.set({ trialStart: now }, { merge: true });
    return true;
  }
  return now < entitlement.trialStart + TRIAL_DURATION_MS || now < (entitlement.expiresAt ?? 0);
}
