import { GOAL_OFFSET_KCAL } from '../profile/calculateTargets';
import type { Goal } from '../profile/profile';
import { KCAL_PER_BODY_KG } from '../progress/expenditure';
import { DAYS_PER_WEEK } from '../time/localDate';

export interface GoalForecast {
  /** Unsigned. */
  kgPerWeek: number;
  weekCount: number;
  dayCount: number;
}

/** Returns how long `changeKg` takes at the goal's usual calorie offset, in whole weeks. */
export function calculateGoalForecast(goal: Exclude<Goal, 'keep'>, changeKg: number): GoalForecast {
  const kgPerWeek = (Math.abs(GOAL_OFFSET_KCAL[goal]) * DAYS_PER_WEEK) / KCAL_PER_BODY_KG;
  const weekCount = Math.max(1, Math.round(Math.abs(changeKg) / kgPerWeek));
  return { kgPerWeek, weekCount, dayCount: weekCount * DAYS_PER_WEEK };
}
