import { compact, keyBy, sortBy, zip } from 'es-toolkit';

import type { PlanOptions } from './planOptions';
import { prescribeExercise } from './prescription';
import { type DayTemplate, PULL_A, PULL_B, selectSplit } from './splits';
import { isStaple, MIN_EXPERIENCE, STAPLES } from './staples';
import {
  type Exercise,
  EXERCISE_LEVELS,
  type ExerciseLevel,
  hasRequiredEquipment,
} from '../../exercises/exercise';
import { ISO_WEEKDAYS, type WeekPlan } from '../planDay';
import type { Routine } from '../routine';

const EXERCISES_PER_DAY: Record<ExerciseLevel, number> = { beginner: 5, intermediate: 6, advanced: 7 };
const MIN_PULL_DAY_EXERCISES = 5;

type ExercisesById = Partial<Record<string, Exercise>>;

/** Builds a week from the staples that the user's equipment and experience allow. It is deterministic. */
export function generatePlan(options: PlanOptions, exercises: readonly Exercise[]): WeekPlan {
  const usableExercises = keyBy(
    exercises.filter((exercise) => isStaple(exercise.id) && isUsable(exercise, options)),
    ({ id }) => id,
  );
  const weekdays = orderWeekdays(options.weekdays);
  const templates = selectSplit({
    dayCount: weekdays.length,
    hasConsecutiveDays: weekdays.some((weekday) => weekdays.includes(getPreviousWeekday(weekday))),
    canFillPullDay: [PULL_A, PULL_B].every(
      (template) => selectExercises(template, usableExercises).length >= MIN_PULL_DAY_EXERCISES,
    ),
  });
  const routines = templates.map((template) => createRoutine(template, usableExercises, options));
  return Object.fromEntries(zip(weekdays, routines));
}

/** Returns whether the equipment allows any row or pull-up. Nothing else loads the back as well. */
export function canTrainBack(options: PlanOptions, exercises: readonly Exercise[]): boolean {
  const pullIds = [...STAPLES.row, ...STAPLES.pullUp];
  return exercises.some(
    (exercise) =>
      pullIds.includes(exercise.id) &&
      ['lats', 'upperBack'].includes(exercise.primaryMuscles[0]) &&
      isUsable(exercise, options),
  );
}

function isUsable(exercise: Exercise, { equipment, experience }: PlanOptions): boolean {
  const minExperience = MIN_EXPERIENCE[exercise.id] ?? 'beginner';
  return (
    hasRequiredEquipment(exercise, equipment) &&
    EXERCISE_LEVELS.indexOf(experience) >= EXERCISE_LEVELS.indexOf(minExperience)
  );
}

function getPreviousWeekday(weekday: number): number {
  return weekday === 1 ? 7 : weekday - 1;
}

/** Starts the cycle after a rest day, so that Sunday and Monday never get the same muscles. */
function orderWeekdays(weekdays: readonly number[]): number[] {
  const sortedWeekdays = ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  const startIndex = sortedWeekdays.findIndex((weekday) => !weekdays.includes(getPreviousWeekday(weekday)));
  return [...sortedWeekdays.slice(startIndex), ...sortedWeekdays.slice(0, startIndex)];
}

function selectExercises({ patterns }: DayTemplate, usableExercises: ExercisesById): Exercise[] {
  const selectedExercises: Exercise[] = [];
  for (const pattern of patterns) {
    const candidates = compact(STAPLES[pattern].map((exerciseId) => usableExercises[exerciseId]));
    const exercise = candidates.find((candidate) => !selectedExercises.includes(candidate));
    if (exercise !== undefined) selectedExercises.push(exercise);
  }
  return selectedExercises;
}

function createRoutine(template: DayTemplate, usableExercises: ExercisesById, options: PlanOptions): Routine {
  const exercises = selectExercises(template, usableExercises).slice(
    0,
    EXERCISES_PER_DAY[options.experience],
  );
  // Compound lifts come first. Trunk work comes last, since the lifts need a fresh brace.
  const orderedExercises = sortBy(exercises, [
    ({ primaryMuscles }) => Number(primaryMuscles[0] === 'abs'),
    ({ mechanic }) => Number(mechanic === 'isolation'),
  ]);
  return {
    focus: template.focus,
    name: '',
    exercises: orderedExercises.map((exercise, index) =>
      prescribeExercise(exercise, { ...options, isMainLift: index === 0 }),
    ),
  };
}
