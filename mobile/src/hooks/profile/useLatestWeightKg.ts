import { findLatestWeightKg, listWeightBuckets, weightIndex } from '@dayring/core/profile/weightLog';
import type { LocalDate } from '@dayring/core/time/localDate';

import { useProfile } from './useProfile';
import { useIndex } from '../diary/useRecords';

/** Returns the last weight logged on or before `date`, or the profile's while there is none. */
export function useLatestWeightKg(date: LocalDate): number {
  const { startWeightKg } = useProfile();
  const weightKg = useIndex(weightIndex, listWeightBuckets(date), (weights) =>
    findLatestWeightKg(weights, date),
  );
  return weightKg ?? startWeightKg;
}
