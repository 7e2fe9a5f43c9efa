import { minBy } from 'es-toolkit';

import { calculateDots, type Lifter } from './dots';
import type { DotsLift } from '../../exercises/exercise';
import type { Sex } from '../../profile/profile';

export const STRENGTH_LEVELS = ['beginner', 'novice', 'intermediate', 'advanced', 'elite'] as const;
export type StrengthLevel = (typeof STRENGTH_LEVELS)[number];

type Ratios = [percentile10: number, percentile50: number, percentile90: number];
type WeightClass = { bodyweightKg: number } & Record<DotsLift, Ratios>;

/**
 * Lift-to-bodyweight ratios of drug-tested, unequipped powerlifters, from van den Hoek et al. 2024,
 * doi:10.1016/j.jsams.2024.07.005 (CC BY 4.0).
 */
const WEIGHT_CLASSES: Record<Sex, [WeightClass, ...WeightClass[]]> = {
  female: [
    { bodyweightKg: 47, squat: [1.22, 1.79, 2.4], bench: [0.74, 1.07, 1.58], deadlift: [1.64, 2.29, 2.96] },
    { bodyweightKg: 57, squat: [1.26, 1.78, 2.32], bench: [0.72, 1.02, 1.4], deadlift: [1.64, 2.2, 2.77] },
    { bodyweightKg: 69, squat: [1.18, 1.67, 2.16], bench: [0.67, 0.93, 1.27], deadlift: [1.52, 2.01, 2.52] },
    { bodyweightKg: 84, squat: [1.06, 1.51, 1.97], bench: [0.6, 0.84, 1.15], deadlift: [1.36, 1.78, 2.23] },
  ],
  male: [
    { bodyweightKg: 59, squat: [1.46, 2.18, 2.95], bench: [1.03, 1.54, 2.29], deadlift: [1.9, 2.71, 3.49] },
    { bodyweightKg: 74, squat: [1.69, 2.33, 2.91], bench: [1.15, 1.58, 2.01], deadlift: [2.1, 2.77, 3.38] },
    { bodyweightKg: 93, squat: [1.66, 2.2, 2.72], bench: [1.14, 1.52, 1.89], deadlift: [1.99, 2.54, 3.06] },
    { bodyweightKg: 120, squat: [1.47, 1.98, 2.45], bench: [1.02, 1.4, 1.75], deadlift: [1.69, 2.18, 2.64] },
  ],
};

/** The study has no untrained lifters, so the two lower levels are shares of its 10th percentile. */
const LEVEL_BASES: Record<StrengthLevel, { ratioIndex: 0 | 1 | 2; share: number }> = {
  beginner: { ratioIndex: 0, share: 0.5 },
  novice: { ratioIndex: 0, share: 0.75 },
  intermediate: { ratioIndex: 0, share: 1 },
  advanced: { ratioIndex: 1, share: 1 },
  elite: { ratioIndex: 2, share: 1 },
};

export interface StandardInput extends Lifter {
  lift: DotsLift;
}

export interface LiftRank {
  /** Null below the beginner standard. */
  level: StrengthLevel | null;
  /** Null at the elite level. `progress` runs from 0 at the current level to 1 at the next. */
  next: { level: StrengthLevel; remainingKg: number; progress: number } | null;
}

/** Interpolates between weight classes, and follows the DOTS curve beyond the lightest and the heaviest. */
export function getStandardKg({ sex, bodyweightKg, lift }: StandardInput, level: StrengthLevel): number {
  const { ratioIndex, share } = LEVEL_BASES[level];
  const getClassStandardKg = (weightClass: WeightClass): number =>
    weightClass.bodyweightKg * weightClass[lift][ratioIndex] * share;
  const weightClasses = WEIGHT_CLASSES[sex];
  const lighterClass = weightClasses.filter((weightClass) => weightClass.bodyweightKg <= bodyweightKg).at(-1);
  const heavierClass = weightClasses.find((weightClass) => weightClass.bodyweightKg > bodyweightKg);

  if (lighterClass && heavierClass) {
    const fraction =
      (bodyweightKg - lighterClass.bodyweightKg) / (heavierClass.bodyweightKg - lighterClass.bodyweightKg);
    return Math.round(
      (1 - fraction) * getClassStandardKg(lighterClass) + fraction * getClassStandardKg(heavierClass),
    );
  }
  const nearestClass = minBy(weightClasses, (weightClass) =>
    Math.abs(weightClass.bodyweightKg - bodyweightKg),
  );
  const classDots = calculateDots({
    sex,
    bodyweightKg: nearestClass.bodyweightKg,
    totalKg: getClassStandardKg(nearestClass),
  });
  return Math.round(classDots / calculateDots({ sex, bodyweightKg, totalKg: 1 }));
}

export function rankLift(input: StandardInput, oneRepMaxKg: number): LiftRank {
  const reachedLevels = STRENGTH_LEVELS.filter((level) => oneRepMaxKg >= getStandardKg(input, level));
  const level = reachedLevels.at(-1) ?? null;
  const nextLevel = STRENGTH_LEVELS[reachedLevels.length];
  if (nextLevel === undefined) return { level, next: null };

  const levelKg = level === null ? 0 : getStandardKg(input, level);
  const nextLevelKg = getStandardKg(input, nextLevel);
  const progress = (oneRepMaxKg - levelKg) / (nextLevelKg - levelKg);
  return { level, next: { level: nextLevel, remainingKg: nextLevelKg - oneRepMaxKg, progress } };
}
