import { findLatestWeightKg, listWeightBuckets, weightIndex } from '@dayring/core/profile/weightLog';
import { calculateWeeklyRateKg } from '@dayring/core/progress/weightTrend';
import { selectRecords } from '@dayring/core/records/diaryRecord';
import { getUtcOffsetMinutes } from '@dayring/core/streak/daySuccess';
import { replayStreak } from '@dayring/core/streak/replayStreak';
import type { LocalDate } from '@dayring/core/time/localDate';
import { waterLogRecordType } from '@dayring/core/water/waterLog';
import { streakRescueSetting } from '@dayring/core/widgets/rescue';

import type { DayFigures } from '../../stores/widgets/createSnapshotDay';
import { useClockValue } from '../app/useClock';
import { useDayBudget } from '../diary/useDayBudget';
import { useDay, useIndex } from '../diary/useRecords';
import { useDayActivity } from '../health/useActivity';
import { useProfile } from '../profile/useProfile';
import { useSettingValue } from '../settings/useSetting';
import { useLedger } from '../streak/useLedger';
import { useWaterProgress } from '../water/useWaterProgress';

/** Returns undefined while any of the figures loads. */
export function useDayFigures(date: LocalDate): DayFigures | undefined {
  const profile = useProfile();
  const budget = useDayBudget(date);
  const water = useWaterProgress(date);
  const logIds = useDay(date, (records) => selectRecords(records, waterLogRecordType).map(({ id }) => id));
  const steps = useDayActivity(date)?.steps ?? null;
  const isRescueOn = useSettingValue(streakRescueSetting);
  const utcOffsetMinutes = useClockValue(getUtcOffsetMinutes);
  const streak = useLedger((ledger) => replayStreak(ledger, { today: date, utcOffsetMinutes }).streak);
  const weight = useIndex(weightIndex, listWeightBuckets(date), (weights) => ({
    latestKg: findLatestWeightKg(weights, date),
    weeklyRateKg: calculateWeeklyRateKg(weights, date),
    startKg: profile.startWeightKg,
    goalKg: profile.goalWeightKg,
  }));

  if (!budget || !water || !logIds || !streak || !weight) return undefined;
  return { date, budget, water: { ...water, logIds }, weight, streak, steps, isRescueOn };
}
