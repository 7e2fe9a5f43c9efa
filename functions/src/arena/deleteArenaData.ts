import { without } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { deleteChallengeData } from './challenge/deleteChallengeData';
import { removeFromClan } from './clans/membership';
import { requireClan } from './clans/readClans';
import { getBattles, getClans, getNameDocument, getPlayers, getReports } from './documents';
import { FRIEND_FIELDS } from './friends';
import { readPlayer } from './players';
import { processQuery } from './readDocuments';
import type { CallContext } from '../server/createCallable';

/** Removes the user from every Arena document outside users/{uid}. Safe to run again after a failure. */
export async function deleteArenaData(context: CallContext): Promise<void> {
  const { firestore, uid } = context;
  // Without the player document, no call can add a new reference to `uid`.
  await deletePlayer(firestore, uid);
  await deleteReferences(firestore, uid);
  await deleteChallengeData(context);
  await firestore.recursiveDelete(getPlayers(firestore).doc(uid));
}

function deletePlayer(firestore: Firestore, uid: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const player = await readPlayer(firestore, uid, transaction);
    if (player === undefined) return;
    if (player.clanId !== null) {
      removeFromClan(firestore, await requireClan(firestore, player.clanId, transaction), uid, transaction);
    }
    transaction.delete(getNameDocument(firestore, 'nicknames', player.nickname));
    transaction.delete(getPlayers(firestore).doc(uid));
  });
}

async function deleteReferences(firestore: Firestore, uid: string): Promise<void> {
  const players = getPlayers(firestore);
  for (const field of [...FRIEND_FIELDS, 'blockedPlayerIds']) {
    await processQuery(players.where(field, 'array-contains', uid), (player) =>
      players.doc(player.uid).update(field, FieldValue.arrayRemove(uid)),
    );
  }
  await processQuery(getClans(firestore).where('removedIds', 'array-contains', uid), ({ id }) =>
    getClans(firestore).doc(id).update('removedIds', FieldValue.arrayRemove(uid)),
  );
  await processQuery(getBattles(firestore).where('rosterIds', 'array-contains', uid), ({ id }) =>
    removeFromRoster(firestore, id, uid),
  );
  for (const field of ['reporterId', 'targetId']) {
    await processQuery(getReports(firestore).where(field, '==', uid), ({ id }) =>
      getReports(firestore).doc(id).delete(),
    );
  }
}

function removeFromRoster(firestore: Firestore, battleId: string, uid: string): Promise<void> {
  const battleDocument = getBattles(firestore).doc(battleId);
  return firestore.runTransaction(async (transaction) => {
    const battle = (await transaction.get(battleDocument)).data();
    if (battle === undefined) return;
    const sides = battle.sides.map((side) => ({ ...side, rosterIds: without(side.rosterIds, uid) }));
    transaction.set(battleDocument, { ...battle, sides, rosterIds: without(battle.rosterIds, uid) });
  });
}
