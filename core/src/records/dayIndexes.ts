import type { DayIndex } from './dayIndex';
import { completedDaysIndex } from '../blocks/completedDays';
import { movementBestsIndex, weekBestsIndex } from '../challenge/challengeAttempt';
import { chatIndex } from '../coach/chatMessage';
import { daySummaryIndex } from '../diary/daySummary';
import { foodUsageIndex } from '../food/foodUsage';
import { sampleRevisionIndex } from '../health/healthSample';
import { weightIndex } from '../profile/weightLog';
import { ledgerIndex } from '../streak/ledger';
import { dailyBestsIndex } from '../workouts/personalRecords';
import { recentSetsIndex } from '../workouts/recentSets';
import { workoutIndex } from '../workouts/workoutSummary';

export const DAY_INDEXES: DayIndex[] = [
  daySummaryIndex,
  weightIndex,
  foodUsageIndex,
  ledgerIndex,
  workoutIndex,
  recentSetsIndex,
  dailyBestsIndex,
  chatIndex,
  completedDaysIndex,
  sampleRevisionIndex,
  weekBestsIndex,
  movementBestsIndex,
];
