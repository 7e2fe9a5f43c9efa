import { getExercise, listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { putSetting } from '@dayring/core/settings/setting';
import { getIsoWeekday, getTimestamp, MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { putWorkout } from '@dayring/core/workouts/editWorkout';
import { roundToIncrementKg } from '@dayring/core/workouts/load';
import { generatePlan } from '@dayring/core/workouts/plan/generatePlan';
import {
  createDefaultPlanOptions,
  type PlanOptions,
  planOptionsSetting,
} from '@dayring/core/workouts/plan/planOptions';
import { putWeekPlan } from '@dayring/core/workouts/planDay';
import type { PlannedExercise } from '@dayring/core/workouts/routine';
import { createRepSet, createTimedSet, type SetLog, type SetValues } from '@dayring/core/workouts/setLog';
import { createWorkout, getLastActivityTime } from '@dayring/core/workouts/workout';
import { range } from 'es-toolkit';

import type { SampleDay } from './sampleDay';

const SAMPLE_PLAN_OPTIONS: PlanOptions = { ...createDefaultPlanOptions('gym'), weekdays: [1, 2, 4, 6] };
const SAMPLE_PLAN = generatePlan(SAMPLE_PLAN_OPTIONS, listExercises());

const START_MINUTE = 18 * 60 + 30;
const MINUTES_PER_SET = 3.5;
const SKIPPED_WORKOUT_SHARE = 0.08;

/** Today's working loads. An exercise that is not listed uses `DEFAULT_LOAD_KG`. */
const CURRENT_LOADS_KG: Partial<Record<string, number>> = {
  'back-squat': 65,
  'barbell-row': 40,
  'bench-press': 40,
  deadlift: 85,
  'lat-pulldown': 42.5,
  'leg-press': 120,
  'lying-leg-curl': 30,
  'overhead-press': 27.5,
  'romanian-deadlift': 55,
  'seated-cable-row': 40,
  'standing-calf-raise': 50,
};
const DEFAULT_LOAD_KG = 12;

/** Loads approach this share of today's as the history goes back. */
const STARTING_LOAD_SHARE = 0.55;
const PROGRESS_TIME_CONSTANT_DAYS = 120;

export function createSamplePlan(): RecordChange[] {
  return [...putWeekPlan(SAMPLE_PLAN), putSetting(planOptionsSetting, SAMPLE_PLAN_OPTIONS)];
}

/** Follows the sample plan on past days. Today's workout is left to be started. */
export function createSampleWorkout(day: SampleDay): RecordChange[] {
  const routine = SAMPLE_PLAN[getIsoWeekday(day.date)];
  if (routine === undefined || day.daysAgo === 0) return [];
  if (day.daysAgo > 7 && day.getRandom() < SKIPPED_WORKOUT_SHARE) return [];

  const workout = createWorkout(routine, `sample-${day.date}`, getTimestamp(day.date, START_MINUTE));
  const sets = routine.exercises
    .flatMap((planned) => range(planned.setCount).map((setIndex) => ({ planned, setIndex })))
    .map(({ planned, setIndex }, order): SetLog => ({
      ...createSampleSet(planned, setIndex, day),
      sessionId: workout.sessionId,
      exerciseId: planned.exerciseId,
      kind: 'working',
      setIndex,
      loggedAt: workout.startedAt + (order + 1) * MINUTES_PER_SET * MS_PER_MINUTE,
    }));
  return putWorkout({ ...workout, sets, finishedAt: getLastActivityTime({ ...workout, sets }) });
}

function createSampleSet(
  { exerciseId, targetRange }: PlannedExercise,
  setIndex: number,
  { daysAgo, getRandom }: SampleDay,
): SetValues {
  const exercise = getExercise(exerciseId);
  const amount = targetRange.max - Math.floor(getRandom() * (setIndex + 1.5));
  if (exercise?.measure === 'time') return createTimedSet(amount);
  if (exercise?.measure !== 'weightReps') return createRepSet(0, amount);

  const loadShare =
    STARTING_LOAD_SHARE + (1 - STARTING_LOAD_SHARE) * Math.exp(-daysAgo / PROGRESS_TIME_CONSTANT_DAYS);
  const weightKg = (CURRENT_LOADS_KG[exerciseId] ?? DEFAULT_LOAD_KG) * loadShare;
  return createRepSet(roundToIncrementKg(weightKg, exercise, 'metric'), amount);
}
