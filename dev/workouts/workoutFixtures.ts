import { MS_PER_HOUR } from '@dayring/core/time/localDate';
import type { Routine } from '@dayring/core/workouts/routine';
import { createRepSet, type SetLog } from '@dayring/core/workouts/setLog';
import { createWorkout, type Workout } from '@dayring/core/workouts/workout';

export type RepSet = [weightKg: number, reps: number];

/** Three sets of 6 to 8 reps with two minutes of rest for each exercise. */
export function createRoutine(...exerciseIds: string[]): Routine {
  const prescription = { setCount: 3, warmUpCount: 0, targetRange: { min: 6, max: 8 }, restSeconds: 120 };
  return {
    focus: 'push',
    name: '',
    exercises: exerciseIds.map((exerciseId) => ({ exerciseId, ...prescription })),
  };
}

/** A finished workout that began at `time` (local, such as `2027-01-04T18:00`) and took an hour. */
export function createLoggedWorkout(time: string, setsByExerciseId: Record<string, RepSet[]>): Workout {
  const startedAt = new Date(time).getTime();
  const workout = createWorkout(
    createRoutine(...Object.keys(setsByExerciseId)),
    `workout-${startedAt}`,
    startedAt,
  );
  const sets = Object.entries(setsByExerciseId).flatMap(([exerciseId, repSets]) =>
    repSets.map(([weightKg, reps], setIndex): SetLog => ({
      ...createRepSet(weightKg, reps),
      sessionId: workout.sessionId,
      exerciseId,
      kind: 'working',
      setIndex,
      loggedAt: startedAt,
    })),
  );
  return { ...workout, sets, finishedAt: startedAt + MS_PER_HOUR };
}
