import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { emblemSchema } from './clan';
import { scoreSchema, type Tier } from './tier';
import type { WeekId } from './week';
import { listWeekDates, type LocalDate, localDateSchema } from '../time/localDate';

/** A player's recent day scores, each with the tier in which it was first submitted. */
export type DayResults = Record<LocalDate, { score: number; tier: Tier }>;

const battleSideSchema = z.object({
  clanId: z.string(),
  name: z.string(),
  emblem: emblemSchema,
  score: scoreSchema,
  isBlocked: z.boolean(),
});
export type BattleSide = z.infer<typeof battleSideSchema>;

/** A battle as one of its clans sees it. */
export const battleSchema = z.object({
  id: z.string(),
  weekId: localDateSchema,
  state: z.enum(['scheduled', 'live', 'done']),
  startsAt: z.int(),
  endsAt: z.int(),
  clan: battleSideSchema,
  /** Null for a bye. */
  opponent: battleSideSchema.nullable(),
  /** Whether the viewer's day scores count in this live battle. */
  isViewerOnRoster: z.boolean(),
});
export type Battle = z.infer<typeof battleSchema>;

export const battleStatusSchema = z.enum(['bye', 'scheduled', 'live', 'win', 'loss', 'draw']);
export type BattleStatus = z.infer<typeof battleStatusSchema>;

export function getBattleStatus({ state, clan, opponent }: Battle): BattleStatus {
  if (opponent === null) return 'bye';
  if (state !== 'done') return state;
  if (clan.score === opponent.score) return 'draw';
  return clan.score > opponent.score ? 'win' : 'loss';
}

export function listElapsedDates(weekId: WeekId, today: LocalDate): LocalDate[] {
  return listWeekDates(weekId).filter((date) => date <= today);
}

export function sumDayScores(results: DayResults, dates: readonly LocalDate[]): number {
  return sumBy(dates, (date) => results[date]?.score ?? 0);
}

/** A date without a result counts as zero. */
export function calculateMeanDayScore(
  members: readonly { dayResults: DayResults }[],
  dates: readonly LocalDate[],
): number {
  const resultCount = members.length * dates.length;
  if (resultCount === 0) return 0;
  return Math.round(sumBy(members, ({ dayResults }) => sumDayScores(dayResults, dates)) / resultCount);
}
