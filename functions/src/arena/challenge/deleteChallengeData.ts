import { FieldValue } from 'firebase-admin/firestore';

import { getHistogramShards, getWeekBests } from './documents';
import type { CallContext } from '../../server/createCallable';

/** Takes the user's results out of every week's standing. Safe to run again after a failure. */
export async function deleteChallengeData({ firestore, uid }: CallContext): Promise<void> {
  for (const bestDocument of await getWeekBests(firestore, uid).listDocuments()) {
    await firestore.runTransaction(async (transaction) => {
      const best = (await transaction.get(bestDocument)).data();
      if (best === undefined) return;
      const shardDocument = getHistogramShards(firestore, bestDocument.id).doc(best.shardId);
      transaction.set(
        shardDocument,
        { playerCounts: { [best.repCount]: FieldValue.increment(-1) } },
        { merge: true },
      );
      transaction.delete(bestDocument);
    });
  }
}
