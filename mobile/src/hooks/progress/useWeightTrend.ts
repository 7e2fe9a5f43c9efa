import { listWeightBuckets, weightIndex } from '@dayring/core/profile/weightLog';
import {
  calculateTrendWeightKg,
  calculateWeeklyRateKg,
  calculateWeightTrend,
  type TrendPoint,
} from '@dayring/core/progress/weightTrend';
import { countDaysBetween } from '@dayring/core/time/localDate';

import { useToday } from '../app/useClock';
import { useDiaryMonths, useIndex } from '../diary/useRecords';

/** The weigh-ins just before a range shape the start of its trend. */
const LEAD_IN_DAYS = 60;

/** Returns the trend of the last `dayCount` days, or undefined while it loads. */
export function useWeightTrend(dayCount: number): TrendPoint[] | undefined {
  const today = useToday();
  const months = useDiaryMonths().filter(
    (month) => countDaysBetween(`${month}-01`, today) <= dayCount + LEAD_IN_DAYS,
  );
  return useIndex(weightIndex, months, (weights) =>
    calculateWeightTrend(weights).filter(({ date }) => countDaysBetween(date, today) < dayCount),
  );
}

interface CurrentTrend {
  trendKg: number | null;
  weeklyRateKg: number | null;
}

/** Each figure is null while it loads, and without enough weigh-ins. */
export function useCurrentTrend(): CurrentTrend {
  const today = useToday();
  const trend = useIndex(weightIndex, listWeightBuckets(today), (weights) => ({
    trendKg: calculateTrendWeightKg(weights),
    weeklyRateKg: calculateWeeklyRateKg(weights, today),
  }));
  return trend ?? { trendKg: null, weeklyRateKg: null };
}
