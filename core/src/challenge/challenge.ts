import { z } from 'zod';

import { addWeeks, getWeekId, type WeekId } from '../arena/week';
import { defineSetting } from '../settings/setting';
import { countDaysBetween, type LocalDate, localDateSchema } from '../time/localDate';

export const MOVEMENTS = ['squat', 'pushUp', 'jumpingJack'] as const;
export type Movement = (typeof MOVEMENTS)[number];

export const ATTEMPT_DURATION_MS = 60_000;

/** The shortest time between two full reps. The counter and the server share these limits. */
export const MIN_REP_DURATION_MS: Record<Movement, number> = { squat: 500, pushUp: 400, jumpingJack: 400 };

/** A week of squats, from which the rotation is counted. */
const FIRST_WEEK_ID: WeekId = '2027-01-04';

export const weekIdSchema = localDateSchema.refine(
  (date) => getWeekId(date) === date,
  'weekId must be a Monday',
);

export const challengeVoiceOnSetting = defineSetting('challengeVoiceOn', z.boolean(), true);

export function getWeekMovement(weekId: WeekId): Movement {
  const weekIndex = countDaysBetween(FIRST_WEEK_ID, weekId) / 7;
  return MOVEMENTS.at(weekIndex % MOVEMENTS.length) ?? MOVEMENTS[0];
}

/** Counts `today` and the later days of its week. */
export function countRemainingDays(today: LocalDate): number {
  return countDaysBetween(today, addWeeks(getWeekId(today), 1));
}

export function calculateMaxRepCount(movement: Movement, durationMs: number): number {
  return Math.floor(durationMs / MIN_REP_DURATION_MS[movement]);
}
