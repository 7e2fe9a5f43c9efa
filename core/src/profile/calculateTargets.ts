import { clamp } from 'es-toolkit';

import { findDeficitRestriction } from './goalWeight';
import type { ActivityLevel, Goal, Profile, Sex } from './profile';
import { TARGET_RANGES, type Targets } from './targets';
import { KCAL_PER_GRAM } from '../food/nutrients';
import { calculateAgeYears, type LocalDate } from '../time/localDate';

const MIFFLIN_SEX_OFFSET_KCAL: Record<Sex, number> = { female: -161, male: 5 };

const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  high: 1.725,
  extreme: 1.9,
};

export const GOAL_OFFSET_KCAL: Record<Goal, number> = { lose: -500, keep: 0, gain: 300 };
const PROTEIN_GRAMS_PER_KG: Record<Goal, number> = { lose: 1.8, keep: 1.4, gain: 1.8 };
const MAX_PROTEIN_ENERGY_SHARE = 0.35;
const FAT_ENERGY_SHARE = 0.3;

export type TargetsInput = Pick<
  Profile,
  'sex' | 'birthDate' | 'heightCm' | 'goal' | 'goalWeightKg' | 'activityLevel'
> & { weightKg: number; today: LocalDate };

/** Returns daily energy expenditure: Mifflin-St Jeor times the activity factor. */
export function calculateExpenditureKcal(input: TargetsInput): number {
  const ageYears = calculateAgeYears(input.birthDate, input.today);
  const restingKcal =
    10 * input.weightKg + 6.25 * input.heightCm - 5 * ageYears + MIFFLIN_SEX_OFFSET_KCAL[input.sex];
  return restingKcal * ACTIVITY_FACTORS[input.activityLevel];
}

/** `expenditureKcal` replaces the formula's estimate when the expenditure has been measured. */
export function calculateTargets(
  input: TargetsInput,
  expenditureKcal: number = calculateExpenditureKcal(input),
): Targets {
  const goal = input.goal === 'lose' && findDeficitRestriction(input) !== null ? 'keep' : input.goal;
  const { min, max } = TARGET_RANGES.kcal;
  const kcal = clamp(Math.round(expenditureKcal + GOAL_OFFSET_KCAL[goal]), min, max);
  return splitKcalIntoTargets(kcal, goal, input.weightKg);
}

export function splitKcalIntoTargets(kcal: number, goal: Goal, weightKg: number): Targets {
  const proteinKcal = Math.min(
    PROTEIN_GRAMS_PER_KG[goal] * weightKg * KCAL_PER_GRAM.proteinGrams,
    kcal * MAX_PROTEIN_ENERGY_SHARE,
  );
  const fatKcal = kcal * FAT_ENERGY_SHARE;
  return {
    kcal,
    proteinGrams: Math.round(proteinKcal / KCAL_PER_GRAM.proteinGrams),
    fatGrams: Math.round(fatKcal / KCAL_PER_GRAM.fatGrams),
    carbsGrams: Math.round((kcal - proteinKcal - fatKcal) / KCAL_PER_GRAM.carbsGrams),
  };
}

const PROPOSAL_WEIGHT_CHANGE_KG = 2;

/** Returns targets to offer once the weight has moved 2 kg since they were last reviewed. */
export function proposeTargets(profile: Profile, weightKg: number, today: LocalDate): Targets | null {
  if (Math.abs(weightKg - profile.targetsWeightKg) < PROPOSAL_WEIGHT_CHANGE_KG) return null;
  // Only the difference is applied, so a target that was edited or measured stays the basis.
  const getFormulaKcal = (kg: number): number => calculateTargets({ ...profile, weightKg: kg, today }).kcal;
  const kcal = profile.targets.kcal + getFormulaKcal(weightKg) - getFormulaKcal(profile.targetsWeightKg);
  const targets = splitKcalIntoTargets(
    clamp(kcal, TARGET_RANGES.kcal.min, TARGET_RANGES.kcal.max),
    profile.goal,
    weightKg,
  );
  return targets.kcal === profile.targets.kcal ? null : targets;
}
