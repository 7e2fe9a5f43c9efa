import { getUtcDate, getWeekId } from '@dayring/core/arena/week';
import { getWeekMovement, type Movement } from '@dayring/core/challenge/challenge';
import { getHistogramShards } from '@dayring/functions/arena/challenge/documents';
import type { CallContext } from '@dayring/functions/server/createCallable';
import { range } from 'es-toolkit';

const TYPICAL_REP_COUNTS: Record<Movement, number> = { squat: 32, pushUp: 22, jumpingJack: 52 };
const PEAK_PLAYER_COUNT = 12;

/** Fills this week's standing with a bell curve of sample results. Running it again changes nothing. */
export async function seedChallengeStandings({
  firestore,
  now,
}: Pick<CallContext, 'firestore' | 'now'>): Promise<void> {
  const weekId = getWeekId(getUtcDate(now));
  const mean = TYPICAL_REP_COUNTS[getWeekMovement(weekId)];
  const deviation = mean / 3;
  const entries = range(1, 2 * mean).map((repCount) => [
    repCount,
    Math.round(PEAK_PLAYER_COUNT * Math.exp(-(((repCount - mean) / deviation) ** 2) / 2)),
  ]);
  await getHistogramShards(firestore, weekId)
    .doc('sample')
    .set({ playerCounts: Object.fromEntries(entries) });
}
