import { calculateGoalProgress } from '@dayring/core/profile/goalWeight';
import { listWeightBuckets, weightIndex } from '@dayring/core/profile/weightLog';
import { calculateTrendWeightKg } from '@dayring/core/progress/weightTrend';

import { useProfile } from './useProfile';
import { useToday } from '../app/useClock';
import { useIndex } from '../diary/useRecords';

/** Returns how much of the goal the trend weight has reached, from 0 to 1, or undefined while it loads. */
export function useGoalProgress(): number | undefined {
  const profile = useProfile();
  return useIndex(weightIndex, listWeightBuckets(useToday()), (weights) =>
    calculateGoalProgress(profile, calculateTrendWeightKg(weights) ?? profile.startWeightKg),
  );
}

/** A goal to keep the weight is never finished. */
export function useIsGoalReached(): boolean {
  const { goal } = useProfile();
  const progress = useGoalProgress();
  return goal !== 'keep' && progress === 1;
}
