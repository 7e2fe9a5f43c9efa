import type { ServerReward } from '@dayring/core/wallet/earnings';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getRewards, type PlayerDocument } from './documents';
import { readQuery } from './readDocuments';

const REWARD_PAGE_SIZE = 50;

export function countRewards({ duelWinCount, battleWinCount }: PlayerDocument): number {
  return duelWinCount + battleWinCount;
}

/** Writes `reward` and returns `player` with the win counted, for the caller to write in `transaction`. */
export function grantReward(
  firestore: Firestore,
  player: PlayerDocument,
  reward: ServerReward,
  transaction: Transaction,
): PlayerDocument {
  const rewardDocument = getRewards(firestore, player.uid).doc(`${reward.reason}_${reward.subject}`);
  transaction.create(rewardDocument, { ...reward, index: countRewards(player) });
  return reward.reason === 'duelWin'
    ? { ...player, duelWinCount: player.duelWinCount + 1 }
    : { ...player, battleWinCount: player.battleWinCount + 1 };
}

/** Returns the next page of rewards after the first `cursor`. */
export async function readRewards(
  firestore: Firestore,
  player: PlayerDocument,
  cursor: number,
): Promise<ServerReward[]> {
  if (cursor >= countRewards(player)) return [];
  return readQuery(
    getRewards(firestore, player.uid).orderBy('index').startAt(cursor).limit(REWARD_PAGE_SIZE),
  );
}
