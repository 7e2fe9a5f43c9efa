import { ledgerIndex } from '../streak/ledger';
import { workoutIndex } from '../workouts/workoutSummary';
import { recentSetsIndex } from '../workouts/recentSets';
import { dailyBestsIndex } from '../workouts/personalRecords';
import { daySummaryIndex } from '../diary/daySummary';
import { foodUsageIndex } from '../food/foodUsage';
import { weightIndex } from '../profile/weightLog';
import type { DayIndex } from './dayIndex';

export const DAY_INDEXES: DayIndex[] = [
  daySummaryIndex,
  weightIndex,
  foodUsageIndex,
  ledgerIndex,
  workoutIndex,
  recentSetsIndex,
  dailyBestsIndex,
];
