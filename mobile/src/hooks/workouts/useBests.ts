import type { DotsLift } from '@dayring/core/exercises/exercise';
import type { IndexBucket } from '@dayring/core/records/dayIndex';
import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import {
  type Bests,
  calculatePriorBests,
  dailyBestsIndex,
  findPersonalRecords,
  listDailyBestsBuckets,
  type MetricPoint,
  type PersonalRecord,
} from '@dayring/core/workouts/personalRecords';
import { selectWorkingSets } from '@dayring/core/workouts/setLog';
import { type LiftHistories, mergeLiftHistory } from '@dayring/core/workouts/strength/liftHistory';
import { selectExerciseSets, type Workout } from '@dayring/core/workouts/workout';

import { useDiary } from '../../context/DiaryContext';
import { listLiftBuckets } from '../../stores/workouts/readBestLifts';
import { useStoredValues } from '../app/useStoredValue';
import { useDay, useDiaryMonths, useIndex } from '../diary/useRecords';

/** Returns an exercise's bests on every date on which it was logged, or undefined while they load. */
export function useDailyBests(exerciseId: string): IndexBucket<Bests> | undefined {
  return useIndex(dailyBestsIndex, listDailyBestsBuckets(exerciseId, useDiaryMonths()), (bucket) => bucket);
}

/** Returns the records that `workout` set in one exercise. */
export function useWorkoutRecords(workout: Workout, { id, measure }: LibraryExercise): PersonalRecord[] {
  const dailyBests = useDailyBests(id);
  const priorBests = useDay(
    workout.date,
    (records) => dailyBests && calculatePriorBests(dailyBests, records, workout, id),
  );
  return priorBests
    ? findPersonalRecords(selectWorkingSets(selectExerciseSets(workout, id)), priorBests, measure)
    : [];
}

function useLiftHistory(lift: DotsLift): MetricPoint[] | undefined {
  return useStoredValues(useDiary().values, listLiftBuckets(lift, useDiaryMonths()), mergeLiftHistory);
}

/** Returns undefined while they load. */
export function useLiftHistories(): LiftHistories | undefined {
  const squat = useLiftHistory('squat');
  const bench = useLiftHistory('bench');
  const deadlift = useLiftHistory('deadlift');
  return squat && bench && deadlift && { squat, bench, deadlift };
}
