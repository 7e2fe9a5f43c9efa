import { createRefusal } from '@dayring/core/api/apiError';
import type { PlayerReference } from '@dayring/core/arena/socialContracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getNameDocument, getPlayers, type PlayerDocument } from './documents';
import { generateInviteCode } from './generateInviteCode';
import { readByIds } from './readDocuments';
import { reserveName } from './reserveName';
import type { CallContext } from '../server/createCallable';

export function createPlayerDocument(uid: string, nickname: string): PlayerDocument {
  return {
    uid,
    nickname,
    friendCode: generateInviteCode(),
    score: 0,
    scoreExpiresAt: null,
    boards: { global: false, friends: false },
    clanId: null,
    dayResults: {},
    lastResultDate: null,
    duels: [],
    pendingDuelEndsAt: null,
    duelWinCount: 0,
    battleWinCount: 0,
    friendIds: [],
    incomingRequestIds: [],
    outgoingRequestIds: [],
    blockedPlayerIds: [],
    blockedClanIds: [],
  };
}

/** Returns undefined for a user who has not chosen a nickname. */
export async function readPlayer(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<PlayerDocument | undefined> {
  const [player] = await readByIds(getPlayers(firestore), [uid], transaction);
  return player;
}

export async function requirePlayer(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<PlayerDocument> {
  const player = await readPlayer(firestore, uid, transaction);
  if (player === undefined) throw createRefusal('nicknameRequired', 'The caller has no player document');
  return player;
}

/** Returns the player with `nickname`, who must not be the caller. */
export async function requireOtherPlayer(
  { firestore, uid }: CallContext<'account'>,
  nickname: string,
  transaction: Transaction,
): Promise<PlayerDocument> {
  const reservation = (await transaction.get(getNameDocument(firestore, 'nicknames', nickname))).data();
  const player = reservation && (await readPlayer(firestore, reservation.holderId, transaction));
  if (player === undefined || player.uid === uid) {
    throw createRefusal('playerNotFound', 'nickname belongs to no other player');
  }
  return player;
}

export async function readPlayerReferences(firestore: Firestore, uids: string[]): Promise<PlayerReference[]> {
  const players = await readByIds(getPlayers(firestore), uids);
  return players.map(({ nickname }) => ({ nickname }));
}

/** `player` must derive from a document that `transaction` has read. */
export function writePlayer(firestore: Firestore, player: PlayerDocument, transaction: Transaction): void {
  transaction.set(getPlayers(firestore).doc(player.uid), player);
}

export async function saveNickname(
  { nickname }: PlayerReference,
  { firestore, uid }: CallContext<'account'>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const player = await readPlayer(firestore, uid, transaction);
    await reserveName(
      firestore,
      { collection: 'nicknames', holderId: uid, name: nickname, previousName: player?.nickname },
      transaction,
    );
    writePlayer(
      firestore,
      player ? { ...player, nickname } : createPlayerDocument(uid, nickname),
      transaction,
    );
  });
}
