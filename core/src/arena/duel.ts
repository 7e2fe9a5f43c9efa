import { sum } from 'es-toolkit';
import { z } from 'zod';

import { calculateMedianScore, type ScoreHistogram } from './scoreHistogram';
import { scoreSchema, type Tier, tierSchema } from './tier';
import { addDays, type LocalDate, localDateSchema, MS_PER_MINUTE } from '../time/localDate';

const MIN_GHOST_RESULT_COUNT = 5;
const DEFAULT_GHOST_SCORES: Record<Tier, number> = {
  bronze: 40,
  silver: 50,
  gold: 60,
  platinum: 70,
  diamond: 80,
};

export const ghostSchema = z.object({
  tier: tierSchema,
  ghostScore: scoreSchema,
  isDefaultGhost: z.boolean(),
});
export type Ghost = z.infer<typeof ghostSchema>;

export const duelSchema = ghostSchema.extend({
  date: localDateSchema,
  userScore: scoreSchema,
  endsAt: z.int(),
  result: z.enum(['pending', 'win', 'loss']),
});
export type Duel = z.infer<typeof duelSchema>;

/** `histogram` holds the previous day's scores in `tier`. */
export function createGhost(tier: Tier, histogram: ScoreHistogram): Ghost {
  const isDefaultGhost = sum(histogram) < MIN_GHOST_RESULT_COUNT;
  const ghostScore = isDefaultGhost ? DEFAULT_GHOST_SCORES[tier] : calculateMedianScore(histogram);
  return { tier, ghostScore, isDefaultGhost };
}

/** Returns the midnight that ends `date` at `utcOffsetMinutes`. */
export function getDateEndTime(date: LocalDate, utcOffsetMinutes: number): number {
  return Date.parse(addDays(date, 1)) - utcOffsetMinutes * MS_PER_MINUTE;
}

/** A change of time zone can repeat a date or bring the next one early. Neither gives another duel. */
export function canStartDuel(latestDuel: Duel | undefined, date: LocalDate, now: number): boolean {
  return latestDuel === undefined || (date > latestDuel.date && now >= latestDuel.endsAt);
}

/** Returns `duel` with its result once it has ended. A tie is a win. */
export function resolveDuel(duel: Duel, now: number): Duel {
  if (duel.result !== 'pending' || now < duel.endsAt) return duel;
  return { ...duel, result: duel.userScore >= duel.ghostScore ? 'win' : 'loss' };
}
