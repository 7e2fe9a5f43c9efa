import { queryPurchases } from './purchases';
import type { CallContext } from '../server/createCallable';

/** Deletes the caller's purchases. The store keeps the subscription, and a restore binds it again. */
export async function deleteBillingData({ firestore, uid }: CallContext): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryPurchases(firestore, uid));
    for (const snapshot of docs) transaction.delete(snapshot.ref);
  });
}
