import { putWorkoutExercises } from '@dayring/core/workouts/editWorkout';
import { putPlanDay } from '@dayring/core/workouts/planDay';
import { EMPTY_ROUTINE, type PlannedExercise, type Routine } from '@dayring/core/workouts/routine';
import { readWorkout, type Workout, type WorkoutAddress } from '@dayring/core/workouts/workout';

import { useWeekPlan } from './useWorkouts';
import { useDiary } from '../../context/DiaryContext';
import { updateWorkout } from '../../stores/workouts/workoutCommands';
import { useDays } from '../diary/useRecords';
import { useReportWrite } from '../diary/useSave';

/** Where a routine is stored: in a day of the plan, or in a workout. */
export type RoutineAddress = { weekday: number } | WorkoutAddress;

export interface RoutineEditor {
  routine: Routine;
  /** Null when the routine is a plan day. */
  workout: Workout | null;
  saveExercises: (exercises: PlannedExercise[], undoMessage?: string) => Promise<boolean>;
}

export function useRoutineEditor(address: RoutineAddress): RoutineEditor {
  const diary = useDiary();
  const reportWrite = useReportWrite();
  const plan = useWeekPlan();
  const isPlanDay = 'weekday' in address;
  const workout =
    useDays(isPlanDay ? [] : [address.date], (records) =>
      isPlanDay ? null : readWorkout(records, address),
    ) ?? null;
  const routine = (isPlanDay ? plan[address.weekday] : workout) ?? EMPTY_ROUTINE;

  return {
    routine,
    workout,
    saveExercises: (exercises, undoMessage) => {
      const write = isPlanDay
        ? diary.write([putPlanDay(address.weekday, { ...routine, exercises })])
        : updateWorkout(diary, address, (storedWorkout) => putWorkoutExercises(storedWorkout, exercises));
      return reportWrite(write, { undoMessage });
    },
  };
}
