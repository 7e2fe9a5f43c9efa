import type { RequestOf } from '@dayring/core/api/contract';
import { calculateHistogramRank, calculateRank, createHistogram } from '@dayring/core/arena/scoreHistogram';
import type {
  Board,
  Leaderboard,
  LeaderboardRow,
  setLeaderboardContract,
} from '@dayring/core/arena/socialContracts';
import { getTier } from '@dayring/core/arena/tier';
import { orderBy } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getLeaderboardHistogram, getPlayers, type PlayerDocument } from './documents';
import { readPlayer, requirePlayer, writePlayer } from './players';
import { processQuery, readByIds, readQuery } from './readDocuments';
import type { CallContext } from '../server/createCallable';
import type { JobContext } from '../server/createScheduledJob';

const GLOBAL_ROW_COUNT = 50;

export function setLeaderboard(
  { board, isOn }: RequestOf<typeof setLeaderboardContract>,
  { firestore, uid }: CallContext<'account'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const player = await requirePlayer(firestore, uid, transaction);
    writePlayer(firestore, { ...player, boards: { ...player.boards, [board]: isOn } }, transaction);
  });
}

export async function getLeaderboard(
  { board }: { board: Board },
  { firestore, uid }: CallContext<'account'>,
): Promise<{ leaderboard: Leaderboard | null }> {
  const viewer = await requirePlayer(firestore, uid);
  if (!viewer.boards[board]) return { leaderboard: null };
  const readBoard = board === 'global' ? readGlobalBoard : readFriendsBoard;
  return { leaderboard: await readBoard(firestore, viewer) };
}

async function readFriendsBoard(firestore: Firestore, viewer: PlayerDocument): Promise<Leaderboard> {
  const friends = await readByIds(getPlayers(firestore), viewer.friendIds);
  const players = [viewer, ...friends.filter(({ boards }) => boards.friends)];
  const rows = orderBy(players, ['score'], ['desc']).map(createRow);
  return { rows, ownRow: createRow(viewer), ownRank: calculateRank(rows, viewer.score) };
}

async function readGlobalBoard(firestore: Firestore, viewer: PlayerDocument): Promise<Leaderboard> {
  const players = await readQuery(
    getGlobalPlayers(firestore).orderBy('score', 'desc').limit(GLOBAL_ROW_COUNT),
  );
  const rows = players.filter(({ uid }) => !viewer.blockedPlayerIds.includes(uid)).map(createRow);
  const board = { rows, ownRow: createRow(viewer), ownRank: calculateRank(rows, viewer.score) };
  if (players.some(({ score }) => score <= viewer.score)) return board;

  // The histogram can be an hour old, and must not rank the viewer above the rows.
  const counts = (await getLeaderboardHistogram(firestore).get()).data()?.counts ?? createHistogram();
  return { ...board, ownRank: Math.max(board.ownRank, calculateHistogramRank(counts, viewer.score)) };
}

export async function refreshLeaderboard({ firestore, now }: JobContext): Promise<void> {
  await processQuery(getPlayers(firestore).where('scoreExpiresAt', '<=', now), ({ uid }) =>
    firestore.runTransaction(async (transaction) => {
      const player = await readPlayer(firestore, uid, transaction);
      if (!player?.scoreExpiresAt || player.scoreExpiresAt > now) return;
      writePlayer(firestore, { ...player, score: 0, scoreExpiresAt: null }, transaction);
    }),
  );

  // Firestore bills a count at one read per 1,000 index entries.
  const counts = createHistogram();
  for (const score of counts.keys()) {
    counts[score] = (
      await getGlobalPlayers(firestore).where('score', '==', score).count().get()
    ).data().count;
  }
  await getLeaderboardHistogram(firestore).set({ counts });
}

function getGlobalPlayers(firestore: Firestore): Query<PlayerDocument> {
  return getPlayers(firestore).where('boards.global', '==', true);
}

function createRow({ nickname, score }: PlayerDocument): LeaderboardRow {
  return { nickname, score, tier: getTier(score) };
}
