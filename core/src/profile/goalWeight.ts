import { clamp } from 'es-toolkit';

import type { Profile } from './profile';
import { calculateAgeYears, type LocalDate } from '../time/localDate';

const ADULT_AGE_YEARS = 18;
const MIN_HEALTHY_BMI = 18.5;
export const KEEP_FULL_PROGRESS_KG = 1.5;
const KEEP_ZERO_PROGRESS_KG = 5;

export type DeficitRestriction = 'underage' | 'underweight';
export type GoalWeightError = DeficitRestriction | 'notBelowWeight' | 'notAboveWeight';

type DeficitInput = Pick<Profile, 'birthDate' | 'heightCm' | 'goalWeightKg'> & {
  weightKg: number;
  today: LocalDate;
};

export function calculateMinHealthyWeightKg(heightCm: number): number {
  return MIN_HEALTHY_BMI * (heightCm / 100) ** 2;
}

/** Returns why a calorie deficit is not offered, or null when it is. */
export function findDeficitRestriction(input: DeficitInput): DeficitRestriction | null {
  if (calculateAgeYears(input.birthDate, input.today) < ADULT_AGE_YEARS) return 'underage';
  const lowestWeightKg = Math.min(input.weightKg, input.goalWeightKg);
  return lowestWeightKg < calculateMinHealthyWeightKg(input.heightCm) ? 'underweight' : null;
}

export function findGoalWeightError(input: DeficitInput & Pick<Profile, 'goal'>): GoalWeightError | null {
  switch (input.goal) {
    case 'keep':
      return null;
    case 'gain':
      return input.goalWeightKg > input.weightKg ? null : 'notAboveWeight';
    case 'lose':
      return findDeficitRestriction(input) ?? (input.goalWeightKg < input.weightKg ? null : 'notBelowWeight');
  }
}

/** Returns how much of the goal `weightKg` has reached, from 0 to 1. */
export function calculateGoalProgress(
  { goal, startWeightKg, goalWeightKg }: Pick<Profile, 'goal' | 'startWeightKg' | 'goalWeightKg'>,
  weightKg: number,
): number {
  if (goal === 'keep' || startWeightKg === goalWeightKg) {
    const distanceKg = Math.abs(weightKg - goalWeightKg);
    const progress = (KEEP_ZERO_PROGRESS_KG - distanceKg) / (KEEP_ZERO_PROGRESS_KG - KEEP_FULL_PROGRESS_KG);
    return clamp(progress, 0, 1);
  }
  return clamp((startWeightKg - weightKg) / (startWeightKg - goalWeightKg), 0, 1);
}
