import type { Store, Subscription } from '@dayring/core/billing/entitlement';
import { maxBy } from 'es-toolkit';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import type { VerifiedPurchase } from './storeVerifier';
import { hashText } from '../server/hashText';

/** One document a purchase, so it cannot belong to two users. */
interface PurchaseDocument {
  uid: string;
  subscription: Subscription;
  checkedAt: number;
}

function getPurchaseDocument(firestore: Firestore, store: Store, purchaseId: string): DocumentReference {
  return firestore.collection('purchases').doc(hashText(`${store}/${purchaseId}`));
}

export function queryPurchases(firestore: Firestore, uid: string): Query {
  return firestore.collection('purchases').where('uid', '==', uid);
}

/** Returns the subscription of `uid` that ends last. */
export async function readSubscription(firestore: Firestore, uid: string): Promise<Subscription | null> {
  const { docs } = await queryPurchases(firestore, uid).get();
  const subscriptions = docs.map((snapshot) => (snapshot.data() as PurchaseDocument).subscription);
  return maxBy(subscriptions, ({ expiresAt }) => expiresAt) ?? null;
}

/**
 * Stores `purchase` and moves it to `claimantUid`. A notification has no claimant: the purchase then
 * stays with its user, and is not stored while it has none.
 */
export function savePurchase(
  firestore: Firestore,
  purchase: VerifiedPurchase,
  claimantUid: string | null,
): Promise<void> {
  const { purchaseId, replacedPurchaseId } = purchase;
  const { store } = purchase.subscription;
  const document = getPurchaseDocument(firestore, store, purchaseId);
  const replacedDocument =
    replacedPurchaseId === null ? null : getPurchaseDocument(firestore, store, replacedPurchaseId);

  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(document)).data() as PurchaseDocument | undefined;
    const replacedSnapshot = replacedDocument && (await transaction.get(replacedDocument));
    const uid: string | undefined = claimantUid ?? stored?.uid ?? replacedSnapshot?.get('uid');
    if (uid === undefined) return;

    // Of two overlapping look-ups, the one that asked the store later is right.
    const { subscription, checkedAt } =
      stored !== undefined && stored.checkedAt > purchase.checkedAt ? stored : purchase;
    transaction.set(document, { uid, subscription, checkedAt } satisfies PurchaseDocument);
    if (replacedSnapshot?.exists) transaction.delete(replacedSnapshot.ref);
  });
}
