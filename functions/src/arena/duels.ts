import { createRefusal } from '@dayring/core/api/apiError';
import type { RequestOf } from '@dayring/core/api/contract';
import type { startDuelContract } from '@dayring/core/arena/arenaContracts';
import { canStartDuel, type Duel, getDateEndTime, resolveDuel } from '@dayring/core/arena/duel';
import { getTier } from '@dayring/core/arena/tier';
import { MAX_UTC_OFFSET_MINUTES, MIN_UTC_OFFSET_MINUTES } from '@dayring/core/arena/week';
import { MS_PER_HOUR } from '@dayring/core/time/localDate';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getPlayers, type PlayerDocument } from './documents';
import { readGhost } from './ghosts';
import { readPlayer, requirePlayer, writePlayer } from './players';
import { processQuery } from './readDocuments';
import { grantReward } from './rewards';
import type { CallContext } from '../server/createCallable';
import type { JobContext } from '../server/createScheduledJob';

type DuelRequest = RequestOf<typeof startDuelContract>;

const MAX_STORED_DUEL_COUNT = 14;
/** The day on which clocks go back. */
const MAX_DAY_DURATION_MS = 25 * MS_PER_HOUR;

export async function startDuel(
  request: DuelRequest,
  { firestore, uid, now }: CallContext<'account'>,
): Promise<void> {
  const { date, endsAt } = request;
  if (!isCurrentDay(request, now)) {
    throw createRefusal(
      'wrongDate',
      `endsAt ${endsAt} is not the coming midnight of ${date} in any time zone`,
    );
  }
  await firestore.runTransaction(async (transaction) => {
    const storedPlayer = await requirePlayer(firestore, uid, transaction);
    if (!canStartDuel(storedPlayer.duels[0], date, now)) {
      throw createRefusal('duelAlreadyPlayed', `The latest duel has not ended or is not before ${date}`);
    }
    const ghost = await readGhost(firestore, getTier(storedPlayer.score), date);
    const player = settleEndedDuel({ firestore, now }, storedPlayer, transaction);
    const duel: Duel = {
      ...ghost,
      date,
      endsAt,
      userScore: player.dayResults[date]?.score ?? 0,
      result: 'pending',
    };
    const duels = [duel, ...player.duels].slice(0, MAX_STORED_DUEL_COUNT);
    writePlayer(firestore, { ...player, duels, pendingDuelEndsAt: endsAt }, transaction);
  });
}

function isCurrentDay({ date, endsAt }: DuelRequest, now: number): boolean {
  const isEndOfDate =
    endsAt >= getDateEndTime(date, MAX_UTC_OFFSET_MINUTES) &&
    endsAt <= getDateEndTime(date, MIN_UTC_OFFSET_MINUTES);
  return isEndOfDate && endsAt > now && endsAt - now <= MAX_DAY_DURATION_MS;
}

/** Returns `player` with an ended duel settled and its win rewarded, for the caller to write in `transaction`. */
export function settleEndedDuel(
  { firestore, now }: { firestore: Firestore; now: number },
  player: PlayerDocument,
  transaction: Transaction,
): PlayerDocument {
  const [latestDuel, ...earlierDuels] = player.duels;
  if (latestDuel?.result !== 'pending') return player;
  const duel = resolveDuel(latestDuel, now);
  if (duel.result === 'pending') return player;

  const settledPlayer = { ...player, duels: [duel, ...earlierDuels], pendingDuelEndsAt: null };
  if (duel.result === 'loss') return settledPlayer;
  const reward = { reason: 'duelWin', subject: duel.date, date: duel.date, at: duel.endsAt } as const;
  return grantReward(firestore, settledPlayer, reward, transaction);
}

export function settleDuels(context: JobContext): Promise<void> {
  const { firestore, now } = context;
  return processQuery(getPlayers(firestore).where('pendingDuelEndsAt', '<=', now), ({ uid }) =>
    firestore.runTransaction(async (transaction) => {
      const player = await readPlayer(firestore, uid, transaction);
      if (player) writePlayer(firestore, settleEndedDuel(context, player, transaction), transaction);
    }),
  );
}
