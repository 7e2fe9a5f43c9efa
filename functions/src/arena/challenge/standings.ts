import { createRefusal } from '@dayring/core/api/apiError';
import { isDateOpen, type WeekId } from '@dayring/core/arena/week';
import { calculateMaxRepCount, getWeekMovement } from '@dayring/core/challenge/challenge';
import type { AttemptResult } from '@dayring/core/challenge/challengeAttempt';
import type { Standing } from '@dayring/core/challenge/standing';
import { dropRightWhile, randomInt, range, sumBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { getHistogramShards, getWeekBests, type HistogramShardDocument } from './documents';
import type { CallContext } from '../../server/createCallable';
import { readQuery } from '../readDocuments';

/** A week's histogram is spread over this many documents, so that concurrent writes rarely contend. */
const SHARD_COUNT = 10;

function validateAttempt({ weekId, repCount, durationMs }: AttemptResult, now: number): void {
  if (!isDateOpen(weekId, now))
    throw createRefusal('weekClosed', `weekId ${weekId} has not begun or is settled`);
  const maxRepCount = calculateMaxRepCount(getWeekMovement(weekId), durationMs);
  if (repCount > maxRepCount) {
    throw createRefusal(
      'impossibleCount',
      `repCount must be at most ${maxRepCount} for durationMs ${durationMs}, received ${repCount}`,
    );
  }
}

export async function submitAttempt(
  attempt: AttemptResult,
  { firestore, uid, now }: CallContext<'account'>,
): Promise<Record<string, never>> {
  validateAttempt(attempt, now);
  const { weekId, repCount } = attempt;
  const bestDocument = getWeekBests(firestore, uid).doc(weekId);

  await firestore.runTransaction(async (transaction) => {
    const previousBest = (await transaction.get(bestDocument)).data();
    if (previousBest !== undefined && previousBest.repCount >= repCount) return;

    const shardId = previousBest?.shardId ?? String(randomInt(SHARD_COUNT));
    const playerCounts = { [repCount]: FieldValue.increment(1) };
    if (previousBest !== undefined) playerCounts[previousBest.repCount] = FieldValue.increment(-1);
    transaction.set(bestDocument, { repCount, shardId });
    transaction.set(getHistogramShards(firestore, weekId).doc(shardId), { playerCounts }, { merge: true });
  });
  return {};
}

function mergeShards(shards: HistogramShardDocument[]): number[] {
  const repCounts = shards.flatMap(({ playerCounts }) => Object.keys(playerCounts).map(Number));
  const histogram = range(Math.max(0, ...repCounts) + 1).map((repCount) =>
    sumBy(shards, ({ playerCounts }) => playerCounts[repCount] ?? 0),
  );
  return dropRightWhile(histogram, (playerCount) => playerCount === 0);
}

/** Reads at most `SHARD_COUNT` + 1 documents, whatever the number of players. */
export async function getStanding(
  { weekId }: { weekId: WeekId },
  { firestore, uid }: CallContext<'account'>,
): Promise<Standing> {
  const [best, shards] = await Promise.all([
    getWeekBests(firestore, uid).doc(weekId).get(),
    readQuery(getHistogramShards(firestore, weekId)),
  ]);
  return { histogram: mergeShards(shards), bestRepCount: best.data()?.repCount ?? null };
}
