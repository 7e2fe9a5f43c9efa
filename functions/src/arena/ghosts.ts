import { createGhost, type Ghost } from '@dayring/core/arena/duel';
import { addToHistogram, createHistogram, type ScoreHistogram } from '@dayring/core/arena/scoreHistogram';
import type { Tier } from '@dayring/core/arena/tier';
import { getUtcDate } from '@dayring/core/arena/week';
import { addDays, listDates, type LocalDate } from '@dayring/core/time/localDate';
import type { Firestore } from 'firebase-admin/firestore';

import { getDayHistograms, getPlayers } from './documents';
import { iterateQuery } from './readDocuments';
import type { JobContext } from '../server/createScheduledJob';

interface DayTally {
  date: LocalDate;
  histograms: Partial<Record<Tier, ScoreHistogram>>;
}

export async function readGhost(firestore: Firestore, tier: Tier, duelDate: LocalDate): Promise<Ghost> {
  const histograms = (await getDayHistograms(firestore, addDays(duelDate, -1)).get()).data();
  return createGhost(tier, histograms?.[tier] ?? createHistogram());
}

/** Recounts the day scores of the three dates that can be "yesterday" in some time zone. */
export async function refreshGhosts({ firestore, now }: JobContext): Promise<void> {
  const startDate = addDays(getUtcDate(now), -2);
  const tallies = listDates(startDate, getUtcDate(now)).map((date): DayTally => ({ date, histograms: {} }));

  for await (const player of iterateQuery(getPlayers(firestore).where('lastResultDate', '>=', startDate))) {
    for (const { date, histograms } of tallies) {
      const result = player.dayResults[date];
      if (result === undefined) continue;
      const histogram = (histograms[result.tier] ??= createHistogram());
      addToHistogram(histogram, result.score);
    }
  }
  for (const { date, histograms } of tallies) await getDayHistograms(firestore, date).set(histograms);
}
