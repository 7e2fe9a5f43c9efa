import { resolveEntitlement } from '@dayring/core/billing/entitlement';
import type { Firestore } from 'firebase-admin/firestore';

import { readSubscription } from './purchases';
import { getUserDocument } from '../server/userDocument';

/** Stores `trialStart` unless an earlier one is recorded, and returns the earliest. */
export async function recordTrialStart(
  firestore: Firestore,
  uid: string,
  trialStart: number,
): Promise<number> {
  const document = getUserDocument(firestore, uid).collection('billing').doc('entitlement');

  // Nearly every call changes nothing, and a plain read takes no lock.
  const recordedStart: number = (await document.get()).get('trialStart') ?? Infinity;
  if (recordedStart <= trialStart) return recordedStart;

  return firestore.runTransaction(async (transaction) => {
    const earliestStart = Math.min(
      trialStart,
      (await transaction.get(document)).get('trialStart') ?? Infinity,
    );
    transaction.set(document, { trialStart: earliestStart });
    return earliestStart;
  });
}

/** Decides a paid call. The first paid call of a user without a recorded trial starts it. */
export async function hasProAccess(firestore: Firestore, uid: string, now: number): Promise<boolean> {
  const [trialStart, subscription] = await Promise.all([
    recordTrialStart(firestore, uid, now),
    readSubscription(firestore, uid),
  ]);
  return resolveEntitlement({ trialStart, subscription }, now).isPro;
}
