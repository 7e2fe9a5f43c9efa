import type { WeekId } from '@dayring/core/arena/week';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { getUserDocument } from '../../server/userDocument';

/** A player's best of one week. Its id is the week's. */
export interface WeekBestDocument {
  repCount: number;
  /** The histogram shard that counts this result. */
  shardId: string;
}

export interface HistogramShardDocument {
  /** The number of players by rep count. */
  playerCounts: Record<string, number>;
}

export function getWeekBests(firestore: Firestore, uid: string): CollectionReference<WeekBestDocument> {
  return getUserDocument(firestore, uid).collection(
    'challengeBests',
  ) as CollectionReference<WeekBestDocument>;
}

export function getHistogramShards(
  firestore: Firestore,
  weekId: WeekId,
): CollectionReference<HistogramShardDocument> {
  return firestore.collection(
    `challenges/${weekId}/histogramShards`,
  ) as CollectionReference<HistogramShardDocument>;
}
