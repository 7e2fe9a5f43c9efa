import type { LocalDate } from '@dayring/core/time/localDate';
import { sumWaterMl } from '@dayring/core/water/waterLog';
import { calculateWaterTargetMl } from '@dayring/core/water/waterTarget';
import { countLoggedWorkouts } from '@dayring/core/workouts/workout';

import { useDay } from '../diary/useRecords';
import { useLatestWeightKg } from '../profile/useLatestWeightKg';
import { useProfile } from '../profile/useProfile';

interface WaterProgress {
  totalMl: number;
  targetMl: number;
}

/** Returns undefined while the day loads. */
export function useWaterProgress(date: LocalDate): WaterProgress | undefined {
  const { sex } = useProfile();
  const weightKg = useLatestWeightKg(date);
  return useDay(date, (records) => ({
    totalMl: sumWaterMl(records),
    targetMl: calculateWaterTargetMl({ sex, weightKg, workoutCount: countLoggedWorkouts(records) }),
  }));
}
