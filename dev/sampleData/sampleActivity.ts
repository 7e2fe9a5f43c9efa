import { type ActivityHistory, joinDailyTotals } from '@dayring/core/health/activity';
import { getTimestamp, type LocalDate, MS_PER_DAY, MS_PER_HOUR } from '@dayring/core/time/localDate';
import { toMinuteOfDay } from '@dayring/core/time/minuteOfDay';
import { clamp, mapValues } from 'es-toolkit';

import { createRandom } from './sampleDay';

const MIN_DAILY_STEPS = 5000;
const DAILY_STEPS_SPREAD = 7500;
const WAKE_MINUTE = toMinuteOfDay(7);
const WAKING_MS = 14 * MS_PER_HOUR;
const KCAL_PER_STEP = 0.03;

/** A date always has the same total, which builds up over its waking hours. */
export function createSampleActivity(dates: readonly LocalDate[], now: number): ActivityHistory {
  const stepTotals = Object.fromEntries(
    dates.map((date) => {
      const getRandom = createRandom(Date.parse(date) / MS_PER_DAY);
      const elapsedShare = clamp((now - getTimestamp(date, WAKE_MINUTE)) / WAKING_MS, 0, 1);
      return [date, (MIN_DAILY_STEPS + getRandom() * getRandom() * DAILY_STEPS_SPREAD) * elapsedShare];
    }),
  );
  return joinDailyTotals(
    stepTotals,
    mapValues(stepTotals, (steps) => steps * KCAL_PER_STEP),
  );
}
