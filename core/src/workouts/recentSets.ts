import { groupBy, mapValues, maxBy } from 'es-toolkit';
import { z } from 'zod';

import { getSetValues, selectWorkingSets, SET_KINDS, setValuesSchema } from './setLog';
import { selectWorkouts } from './workout';
import type { DayIndex, IndexBucket } from '../records/dayIndex';

const pastSetSchema = setValuesSchema.extend({ kind: z.enum(SET_KINDS) });
export type PastSet = z.infer<typeof pastSetSchema>;

const exerciseSessionSchema = z.object({ startedAt: z.int(), sets: z.array(pastSetSchema) });
type ExerciseSession = z.infer<typeof exerciseSessionSchema>;

/** An exercise's sets on its latest dates, by exercise id. The spare dates cover deleted workouts. */
export const recentSetsIndex: DayIndex<ExerciseSession[]> = {
  name: 'recentSets',
  schema: z.array(exerciseSessionSchema),
  maxDateCount: 6,
  getValues: (records, date) => {
    const sessions = selectWorkouts(records, date).flatMap(({ startedAt, sets }) =>
      Object.entries(groupBy(sets, ({ exerciseId }) => exerciseId))
        .filter(([, exerciseSets]) => selectWorkingSets(exerciseSets).length > 0)
        .map(([exerciseId, exerciseSets]) => ({
          exerciseId,
          startedAt,
          sets: exerciseSets.map((set) => ({ ...getSetValues(set), kind: set.kind })),
        })),
    );
    const sessionsByExercise = groupBy(sessions, ({ exerciseId }) => exerciseId);
    return mapValues(sessionsByExercise, (group) =>
      group.map(({ startedAt, sets }) => ({ startedAt, sets })),
    );
  },
};

/** Returns the sets of the last workout in `bucket` that began before `startedAt`. */
export function findPreviousSets(bucket: IndexBucket<ExerciseSession[]>, startedAt: number): PastSet[] {
  const earlierSessions = Object.values(bucket)
    .flat()
    .filter((session) => session.startedAt < startedAt);
  return maxBy(earlierSessions, (session) => session.startedAt)?.sets ?? [];
}
