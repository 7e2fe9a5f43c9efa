import { clamp, isEqual, pickBy } from 'es-toolkit';
import type { z } from 'zod';

import {
  calculateMinHealthyWeightKg,
  type DeficitRestriction,
  findDeficitRestriction,
  findGoalWeightError,
  type GoalWeightError,
} from '../profile/goalWeight';
import { AGE_YEARS_RANGE, type Goal, type Profile, profileSchema } from '../profile/profile';
import type { Targets } from '../profile/targets';
import { WEIGHT_KG_RANGE } from '../profile/weightLog';
import { calculateAgeYears, type LocalDate, localDateSchema } from '../time/localDate';
import { createRangeSchema, isInRange } from '../units/numberRange';

/** In the order in which onboarding asks them. Each names the answer that it sets. */
export const QUESTIONS = [
  'sex',
  'birthDate',
  'heightCm',
  'weightKg',
  'goal',
  'goalWeightKg',
  'diet',
  'activityLevel',
  'trainingLocation',
] as const;
export type Question = (typeof QUESTIONS)[number];

export const answersSchema = profileSchema
  .omit({ startWeightKg: true, targets: true, targetsWeightKg: true, startDate: true })
  .extend({ weightKg: createRangeSchema(WEIGHT_KG_RANGE) });
export type Answers = z.infer<typeof answersSchema>;

/** The pickers always show a value, while the option cards start with none chosen. */
export type DraftAnswers = Partial<Answers> &
  Pick<Answers, 'birthDate' | 'heightCm' | 'weightKg' | 'goalWeightKg'>;

export const INITIAL_ANSWERS: DraftAnswers = {
  birthDate: '1995-06-15',
  heightCm: 170,
  weightKg: 70,
  goalWeightKg: 70,
};

export type AnswerError = GoalWeightError | 'impossibleDate' | 'ageOutOfRange';

export function findAnswerError(
  question: Question,
  answers: DraftAnswers,
  today: LocalDate,
): AnswerError | null {
  switch (question) {
    case 'birthDate':
      if (!localDateSchema.safeParse(answers.birthDate).success) return 'impossibleDate';
      return isInRange(calculateAgeYears(answers.birthDate, today), AGE_YEARS_RANGE) ? null : 'ageOutOfRange';
    case 'goal':
      return answers.goal === 'lose' ? findWeightLossRestriction(answers, today) : null;
    case 'goalWeightKg':
      return findGoalWeightError({ ...answers, goal: answers.goal ?? 'keep', today });
    default:
      return null;
  }
}

/** Returns why losing weight is not offered at all, or null when it is. */
export function findWeightLossRestriction(
  answers: DraftAnswers,
  today: LocalDate,
): DeficitRestriction | null {
  return findDeficitRestriction({ ...answers, goalWeightKg: answers.weightKg, today });
}

const SUGGESTED_CHANGE_KG: Record<Goal, number> = { lose: -5, keep: 0, gain: 3 };

/** Applies `change`. A new goal or weight also suggests a goal weight that fits it. */
export function updateAnswers(answers: DraftAnswers, change: Partial<Answers>): DraftAnswers {
  const updated = { ...answers, ...change };
  if (updated.goal === answers.goal && updated.weightKg === answers.weightKg) return updated;

  const lowestKg = Math.min(updated.weightKg, Math.ceil(calculateMinHealthyWeightKg(updated.heightCm)));
  const suggestedKg = updated.weightKg + SUGGESTED_CHANGE_KG[updated.goal ?? 'keep'];
  return {
    ...updated,
    goalWeightKg: clamp(suggestedKg, Math.max(lowestKg, WEIGHT_KG_RANGE.min), WEIGHT_KG_RANGE.max),
  };
}

/** Returns the fields of `profile` that new answers change. A new goal starts from the current weight. */
export function listProfileChanges(
  profile: Profile,
  { weightKg, ...answers }: Answers,
  targets: Targets,
): Partial<Profile> {
  const updatedProfile: Profile = {
    ...profile,
    ...answers,
    targets,
    startWeightKg: answers.goal === profile.goal ? profile.startWeightKg : weightKg,
    targetsWeightKg: isEqual(targets, profile.targets) ? profile.targetsWeightKg : weightKg,
  };
  return pickBy(updatedProfile, (value, name) => !isEqual(value, profile[name]));
}
