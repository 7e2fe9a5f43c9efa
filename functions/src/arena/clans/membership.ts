import { createRefusal } from '@dayring/core/api/apiError';
import { MAX_CLAN_MEMBER_COUNT } from '@dayring/core/arena/clan';
import type { ClanFields } from '@dayring/core/arena/clanContracts';
import { listSearchKeys } from '@dayring/core/arena/names';
import { without } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { requireClan } from './readClans';
import type { CallContext } from '../../server/createCallable';
import { type ClanDocument, getClans, getNameDocument, getPlayers, type PlayerDocument } from '../documents';
import { generateInviteCode } from '../generateInviteCode';
import { readPlayer, requirePlayer, writePlayer } from '../players';
import { reserveName } from '../reserveName';

export function createClanDocument(id: string, ownerId: string, { name, emblem }: ClanFields): ClanDocument {
  return {
    id,
    name,
    searchKeys: listSearchKeys(name),
    emblem,
    ownerId,
    memberIds: [ownerId],
    isFull: false,
    removedIds: [],
    weekScore: 0,
    strength: 0,
    pairedWeekId: null,
  };
}

export async function createClan(
  fields: ClanFields,
  { firestore, uid }: CallContext<'account'>,
): Promise<{ clanId: string }> {
  const clanId = generateInviteCode();
  await firestore.runTransaction(async (transaction) => {
    const player = await requirePlayer(firestore, uid, transaction);
    checkHasNoClan(player);
    await reserveName(
      firestore,
      { collection: 'clanNames', holderId: clanId, name: fields.name },
      transaction,
    );
    transaction.create(getClans(firestore).doc(clanId), createClanDocument(clanId, uid, fields));
    writePlayer(firestore, { ...player, clanId }, transaction);
  });
  return { clanId };
}

export function joinClan(
  { clanId }: { clanId: string },
  { firestore, uid }: CallContext<'account'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const player = await requirePlayer(firestore, uid, transaction);
    if (player.clanId === clanId) return;
    checkHasNoClan(player);
    const clan = await requireClan(firestore, clanId, transaction);
    if (clan.removedIds.includes(uid))
      throw createRefusal('removedFromClan', `The caller was removed from clan ${clanId}`);
    if (clan.memberIds.length >= MAX_CLAN_MEMBER_COUNT) {
      throw createRefusal('clanFull', `Clan ${clanId} has ${MAX_CLAN_MEMBER_COUNT} members`);
    }
    writeClan(firestore, { ...clan, memberIds: [...clan.memberIds, uid] }, transaction);
    writePlayer(
      firestore,
      { ...player, clanId, blockedClanIds: without(player.blockedClanIds, clanId) },
      transaction,
    );
  });
}

export function leaveClan(_request: unknown, { firestore, uid }: CallContext<'account'>): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const clanId = (await readPlayer(firestore, uid, transaction))?.clanId;
    if (clanId)
      removeFromClan(firestore, await requireClan(firestore, clanId, transaction), uid, transaction);
  });
}

/** The longest-standing member replaces a founder, and a clan without members is deleted. */
export function removeFromClan(
  firestore: Firestore,
  clan: ClanDocument,
  uid: string,
  transaction: Transaction,
): void {
  const memberIds = without(clan.memberIds, uid);
  const [successorId] = memberIds;
  if (successorId === undefined) {
    deleteClan(firestore, clan, transaction);
    return;
  }
  writeClan(
    firestore,
    { ...clan, memberIds, ownerId: clan.ownerId === uid ? successorId : clan.ownerId },
    transaction,
  );
  transaction.update(getPlayers(firestore).doc(uid), { clanId: null });
}

export function deleteClan(firestore: Firestore, clan: ClanDocument, transaction: Transaction): void {
  for (const uid of clan.memberIds) transaction.update(getPlayers(firestore).doc(uid), { clanId: null });
  transaction.delete(getNameDocument(firestore, 'clanNames', clan.name));
  transaction.delete(getClans(firestore).doc(clan.id));
}

/** `clan` must derive from a document that `transaction` has read. */
export function writeClan(firestore: Firestore, clan: ClanDocument, transaction: Transaction): void {
  transaction.set(getClans(firestore).doc(clan.id), {
    ...clan,
    searchKeys: listSearchKeys(clan.name),
    isFull: clan.memberIds.length >= MAX_CLAN_MEMBER_COUNT,
  });
}

function checkHasNoClan({ clanId }: PlayerDocument): void {
  if (clanId !== null) throw createRefusal('alreadyInClan', `The caller is a member of clan ${clanId}`);
}
