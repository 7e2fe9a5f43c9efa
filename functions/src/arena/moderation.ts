import { createRefusal } from '@dayring/core/api/apiError';
import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';
import type {
  listBlocksContract,
  ModerationTarget,
  setBlockContract,
} from '@dayring/core/arena/socialContracts';
import { without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { requireClan, summarizeClan } from './clans/readClans';
import { getClans, getReports } from './documents';
import { unlinkPlayer } from './friends';
import { readPlayerReferences, requireOtherPlayer, requirePlayer, writePlayer } from './players';
import { readByIds } from './readDocuments';
import type { CallContext } from '../server/createCallable';

const MAX_BLOCK_COUNT = 200;

/** Keeps one report for each reporter and target, with the name as it was when reported. */
export function reportName(
  { target }: { target: ModerationTarget },
  context: CallContext<'account'>,
): Promise<void> {
  const { firestore, uid, now } = context;
  return firestore.runTransaction(async (transaction) => {
    await requirePlayer(firestore, uid, transaction);
    const { targetId, name } = await resolveTarget(target, context, transaction);
    const id = `${targetId}_${uid}`;
    const report = { id, reporterId: uid, kind: target.kind, targetId, name, reportedAt: now };
    transaction.set(getReports(firestore).doc(id), report);
  });
}

async function resolveTarget(
  target: ModerationTarget,
  context: CallContext<'account'>,
  transaction: Transaction,
): Promise<{ targetId: string; name: string }> {
  if (target.kind === 'clan') {
    const { id, name } = await requireClan(context.firestore, target.clanId, transaction);
    return { targetId: id, name };
  }
  const { uid, nickname } = await requireOtherPlayer(context, target.nickname, transaction);
  return { targetId: uid, name: nickname };
}

/** Blocking a player also ends a friendship or a request between the two. */
export function setBlock(
  { target, isBlocked }: RequestOf<typeof setBlockContract>,
  context: CallContext<'account'>,
): Promise<void> {
  const { firestore, uid } = context;
  return firestore.runTransaction(async (transaction) => {
    const player = await requirePlayer(firestore, uid, transaction);
    if (target.kind === 'clan') {
      const blockedClanIds = updateBlockList(player.blockedClanIds, target.clanId, isBlocked);
      writePlayer(firestore, { ...player, blockedClanIds }, transaction);
      return;
    }
    const otherPlayer = await requireOtherPlayer(context, target.nickname, transaction);
    const blockedPlayerIds = updateBlockList(player.blockedPlayerIds, otherPlayer.uid, isBlocked);
    const updatedPlayer = isBlocked ? unlinkPlayer(player, otherPlayer.uid) : player;
    writePlayer(firestore, { ...updatedPlayer, blockedPlayerIds }, transaction);
    if (isBlocked) writePlayer(firestore, unlinkPlayer(otherPlayer, uid), transaction);
  });
}

function updateBlockList(blockedIds: string[], id: string, isBlocked: boolean): string[] {
  const otherIds = without(blockedIds, id);
  if (!isBlocked) return otherIds;
  if (otherIds.length >= MAX_BLOCK_COUNT) {
    throw createRefusal('blockLimit', `A block list holds at most ${MAX_BLOCK_COUNT} ids`);
  }
  return [...otherIds, id];
}

export async function listBlocks(
  _request: unknown,
  { firestore, uid }: CallContext<'account'>,
): Promise<ResponseOf<typeof listBlocksContract>> {
  const { blockedPlayerIds, blockedClanIds } = await requirePlayer(firestore, uid);
  const clans = await readByIds(getClans(firestore), blockedClanIds);
  return {
    players: await readPlayerReferences(firestore, blockedPlayerIds),
    clans: clans.map(summarizeClan),
  };
}
