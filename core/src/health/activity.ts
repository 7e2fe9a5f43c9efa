import { meanBy } from 'es-toolkit';
import { z } from 'zod';

import type { LocalDate } from '../time/localDate';

/** Health Connect discloses only the 30 days before access was granted. */
export const ACTIVITY_HISTORY_DAY_COUNT = 30;

export const dayActivitySchema = z.object({ steps: z.number(), activeKcal: z.number() });
export type DayActivity = z.infer<typeof dayActivitySchema>;

/** Lacks the dates for which the health platform has nothing. */
export type ActivityHistory = Record<LocalDate, DayActivity>;

export type DailyTotals = Record<LocalDate, number>;

export function joinDailyTotals(stepTotals: DailyTotals, kcalTotals: DailyTotals): ActivityHistory {
  const history: ActivityHistory = {};
  for (const date of Object.keys({ ...stepTotals, ...kcalTotals })) {
    const steps = Math.round(stepTotals[date] ?? 0);
    const activeKcal = Math.round(kcalTotals[date] ?? 0);
    if (steps > 0 || activeKcal > 0) history[date] = { steps, activeKcal };
  }
  return history;
}

/** Averages the days that have data and have ended. Returns null when there is none. */
export function calculateAverageActivity(history: ActivityHistory, today: LocalDate): DayActivity | null {
  const days = Object.entries(history).flatMap(([date, activity]) => (date < today ? [activity] : []));
  if (days.length === 0) return null;
  return { steps: meanBy(days, (day) => day.steps), activeKcal: meanBy(days, (day) => day.activeKcal) };
}
