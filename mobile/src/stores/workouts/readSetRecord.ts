import type { ExerciseMeasure } from '@dayring/core/exercises/exercise';
import { findSet } from '@dayring/core/workouts/editSets';
import {
  calculateBests,
  calculatePriorBests,
  dailyBestsIndex,
  findPersonalRecords,
  listDailyBestsBuckets,
  type PersonalRecord,
} from '@dayring/core/workouts/personalRecords';
import { selectWorkingSets, type SetPosition } from '@dayring/core/workouts/setLog';
import { readWorkout, selectExerciseSets, type WorkoutAddress } from '@dayring/core/workouts/workout';

import type { DiaryStore } from '../diary/diaryStore';

/** Returns the main record that the working set at `position` sets against every other set so far. */
export async function readSetRecord(
  diary: DiaryStore,
  address: WorkoutAddress,
  position: SetPosition,
  measure: ExerciseMeasure,
): Promise<PersonalRecord | null> {
  const { exerciseId } = position;
  const dayRecords = await diary.readDay(address.date);
  const workout = readWorkout(dayRecords, address);
  const set = workout && findSet(workout, position);
  if (workout === null || set?.kind !== 'working') return null;

  const dailyBests = await diary.readIndex(
    dailyBestsIndex,
    listDailyBestsBuckets(exerciseId, diary.getMonths()),
  );
  const priorBests = calculatePriorBests(dailyBests, dayRecords, workout, exerciseId);
  const otherSets = selectWorkingSets(selectExerciseSets(workout, exerciseId)).filter(
    (otherSet) => otherSet !== set,
  );
  const workoutBests = calculateBests(otherSets);
  return (
    findPersonalRecords([set], priorBests, measure).find(
      ({ metric, value }) => value > workoutBests[metric],
    ) ?? null
  );
}
