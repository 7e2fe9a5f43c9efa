import { getIsoWeekday, getMonth, type LocalMonth, MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { findNextTrainingWeekday, readWeekPlan, type WeekPlan } from '@dayring/core/workouts/planDay';
import type { Routine } from '@dayring/core/workouts/routine';
import { readWorkout, type Workout, type WorkoutAddress } from '@dayring/core/workouts/workout';
import {
  findActiveWorkout,
  isWorkoutActive,
  listWorkoutSummaries,
  summarizeWorkout,
  UNFINISHED_BUCKET,
  workoutIndex,
  type WorkoutSummary,
} from '@dayring/core/workouts/workoutSummary';

import { useClockValue, useToday } from '../app/useClock';
import { useDay, useIndex, useLibrary } from '../diary/useRecords';

export type TodayWorkout =
  | { status: 'active' | 'logged'; summary: WorkoutSummary }
  | { status: 'planned'; routine: Routine }
  | { status: 'rest'; nextWeekday: number }
  | { status: 'noPlan' };

export function useWeekPlan(): WeekPlan {
  return useLibrary(readWeekPlan);
}

/** Returns undefined while the day loads, and null when it has no such workout. */
export function useWorkout(address: WorkoutAddress): Workout | null | undefined {
  return useDay(address.date, (records) => readWorkout(records, address));
}

/** Returns the logged workouts of `months`, the latest first, or undefined while they load. */
export function useWorkoutSummaries(months: readonly LocalMonth[]): WorkoutSummary[] | undefined {
  return useIndex(workoutIndex, months, listWorkoutSummaries);
}

/** Returns the workout in progress, null without one, or undefined while it loads. */
export function useActiveWorkout(): WorkoutSummary | null | undefined {
  const minuteStart = useClockValue((now) => now - (now % MS_PER_MINUTE));
  return useIndex(workoutIndex, [UNFINISHED_BUCKET], (bucket) => findActiveWorkout(bucket, minuteStart));
}

export function useIsWorkoutActive(workout: Workout): boolean {
  return useClockValue((now) => isWorkoutActive(summarizeWorkout(workout), now));
}

/** Returns undefined while it loads. */
export function useTodayWorkout(): TodayWorkout | undefined {
  const today = useToday();
  const plan = useWeekPlan();
  const activeSummary = useActiveWorkout();
  const summaries = useWorkoutSummaries([getMonth(today)]);
  if (activeSummary === undefined || summaries === undefined) return undefined;
  if (activeSummary !== null) return { status: 'active', summary: activeSummary };

  const summary = summaries.find(({ date }) => date === today);
  if (summary !== undefined) return { status: 'logged', summary };

  const routine = plan[getIsoWeekday(today)];
  if (routine !== undefined) return { status: 'planned', routine };

  const nextWeekday = findNextTrainingWeekday(plan, getIsoWeekday(today));
  return nextWeekday === undefined ? { status: 'noPlan' } : { status: 'rest', nextWeekday };
}
