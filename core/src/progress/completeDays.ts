import { medianBy } from 'es-toolkit';

import type { DaySummary } from '../diary/daySummary';
import type { IndexBucket } from '../records/dayIndex';

const MIN_COMPLETE_DAY_KCAL = 800;
const MIN_SHARE_OF_MEDIAN_KCAL = 0.6;

export type DayIntake = Pick<DaySummary, 'eaten' | 'loggedSlots'>;

/**
 * Returns the calories of the days that look fully logged: those with as many main meals as the user
 * usually logs, and not far below the user's usual energy.
 */
export function selectCompleteDayKcal(summaries: IndexBucket<DayIntake>): IndexBucket<number> {
  const days = Object.entries(summaries)
    .map(([date, { eaten, loggedSlots }]) => ({
      date,
      kcal: eaten.kcal,
      mealCount: loggedSlots.filter((slot) => slot !== 'snack').length,
    }))
    .filter(({ kcal }) => kcal >= MIN_COMPLETE_DAY_KCAL);

  const usualMealCount = medianBy(days, ({ mealCount }) => mealCount);
  const usualDays = days.filter(({ mealCount }) => mealCount >= usualMealCount);
  const minKcal = MIN_SHARE_OF_MEDIAN_KCAL * medianBy(usualDays, ({ kcal }) => kcal);
  return Object.fromEntries(
    usualDays.filter(({ kcal }) => kcal >= minKcal).map(({ date, kcal }) => [date, kcal]),
  );
}
