import { clamp, sumBy } from 'es-toolkit';

import { type DayBlock, isBlockDone } from '../blocks/dayBlock';
import type { MealSlot } from '../diary/mealSlot';
import { toMinuteOfDay } from '../time/minuteOfDay';

/** In order of priority. */
export const HINT_KINDS = ['nothingLogged', 'overshoot', 'workout', 'protein', 'water'] as const;
export type HintKind = (typeof HINT_KINDS)[number];

export interface DayStanding {
  blocks: DayBlock[];
  hasStartedWorkout: boolean;
  eatenKcal: number;
  /** The calorie target plus active energy. */
  budgetKcal: number;
  proteinGrams: number;
  proteinTargetGrams: number;
  waterMl: number;
  waterTargetMl: number;
}

const NOTHING_LOGGED_MINUTE = toMinuteOfDay(14);

/** Protein and water are expected to accumulate evenly between these times. */
const INTAKE_START_MINUTE = toMinuteOfDay(8);
const INTAKE_END_MINUTE = toMinuteOfDay(21);
/** Before this, a late lunch would look like a shortfall. */
const SHORTFALL_MINUTE = toMinuteOfDay(15);
const SHORTFALL_SHARE = 0.5;

const OVERSHOOT_SHARE = 1.1;
/** With less than this left no meal fits, and a hint would amount to advising to skip one. */
const MIN_MEAL_KCAL = 150;
const LATER_MEALS: { slot: MealSlot; budgetShare: number; endMinute: number }[] = [
  { slot: 'lunch', budgetShare: 0.35, endMinute: toMinuteOfDay(15, 30) },
  { slot: 'dinner', budgetShare: 0.3, endMinute: toMinuteOfDay(22) },
];

const WORKOUT_GRACE_MINUTES = 30;
const LATEST_WORKOUT_HINT_MINUTE = toMinuteOfDay(18, 30);

/** Returns whether `day`, with nothing more logged, is off plan in the way of `kind` at `minuteOfDay`. */
export function isOffPlan(kind: HintKind, day: DayStanding, minuteOfDay: number): boolean {
  switch (kind) {
    case 'nothingLogged':
      return minuteOfDay >= NOTHING_LOGGED_MINUTE && day.waterMl === 0 && !day.blocks.some(isBlockDone);
    case 'overshoot':
      return isOnCourseToOvershoot(day, minuteOfDay);
    case 'workout':
      return !day.hasStartedWorkout && isWorkoutOverdue(day, minuteOfDay);
    case 'protein':
      return (
        day.eatenKcal > 0 &&
        hasRoomForMeal(day) &&
        isFarBehind(day.proteinGrams, day.proteinTargetGrams, minuteOfDay)
      );
    case 'water':
      return isFarBehind(day.waterMl, day.waterTargetMl, minuteOfDay);
  }
}

function hasRoomForMeal({ budgetKcal, eatenKcal }: DayStanding): boolean {
  return budgetKcal - eatenKcal >= MIN_MEAL_KCAL;
}

function isOnCourseToOvershoot(day: DayStanding, minuteOfDay: number): boolean {
  const mealsAhead = LATER_MEALS.filter(
    ({ slot, endMinute }) =>
      minuteOfDay < endMinute && day.blocks.some((block) => block.kind === slot && !isBlockDone(block)),
  );
  const projectedShare = day.eatenKcal / day.budgetKcal + sumBy(mealsAhead, ({ budgetShare }) => budgetShare);
  return hasRoomForMeal(day) && projectedShare > OVERSHOOT_SHARE;
}

function isWorkoutOverdue({ blocks }: DayStanding, minuteOfDay: number): boolean {
  const workout = blocks.find(({ kind }) => kind === 'workout');
  if (workout === undefined || isBlockDone(workout)) return false;
  return minuteOfDay >= Math.min(workout.minuteOfDay + WORKOUT_GRACE_MINUTES, LATEST_WORKOUT_HINT_MINUTE);
}

function isFarBehind(amount: number, target: number, minuteOfDay: number): boolean {
  const elapsedShare = clamp(
    (minuteOfDay - INTAKE_START_MINUTE) / (INTAKE_END_MINUTE - INTAKE_START_MINUTE),
    0,
    1,
  );
  return minuteOfDay >= SHORTFALL_MINUTE && amount < target * elapsedShare * SHORTFALL_SHARE;
}
