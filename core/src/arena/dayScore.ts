import { clamp, maxBy, sum } from 'es-toolkit';

import type { DaySummary } from '../diary/daySummary';
import type { Sex } from '../profile/profile';
import type { Targets } from '../profile/targets';
import { calculateWaterTargetMl } from '../water/waterTarget';

export const DAY_SCORE_PARTS = ['calories', 'protein', 'water', 'movement', 'weight'] as const;
export type DayScorePart = (typeof DAY_SCORE_PARTS)[number];

export const MAX_DAY_POINTS: Record<DayScorePart, number> = {
  calories: 40,
  protein: 15,
  water: 15,
  movement: 20,
  weight: 10,
};

const FULL_POINTS_DEVIATION_PERCENT = 10;
const ZERO_POINTS_DEVIATION_PERCENT = 40;

export interface DayScoreInput {
  /** Null for a day without records. */
  summary: Pick<DaySummary, 'eaten' | 'waterMl' | 'weightKg' | 'recordCounts'> | null;
  targets: Pick<Targets, 'kcal' | 'proteinGrams'>;
  activeKcal: number;
  sex: Sex;
  latestWeightKg: number;
  workoutCount: number;
  isRestDay: boolean;
}

export interface DayScore {
  points: Record<DayScorePart, number>;
  total: number;
  /** What is left of each target. A negative value is the amount over it. It never leaves the phone. */
  remainder: { kcal: number; proteinGrams: number; waterMl: number };
}

export function calculateDayScore(input: DayScoreInput): DayScore {
  const { summary, targets, sex, workoutCount } = input;
  const { kcal, proteinGrams } = summary?.eaten ?? { kcal: 0, proteinGrams: 0 };
  const waterMl = summary?.waterMl ?? 0;
  const budgetKcal = targets.kcal + input.activeKcal;
  const waterTargetMl = calculateWaterTargetMl({ sex, weightKg: input.latestWeightKg, workoutCount });
  const hasMoved = workoutCount > 0 || (summary?.recordCounts.challengeAttempt ?? 0) > 0;
  const hasWeight = summary !== null && summary.weightKg !== null;

  const points = {
    calories: calculateCaloriePoints(kcal, budgetKcal),
    protein: kcal === 0 ? 0 : calculateTargetPoints('protein', proteinGrams, targets.proteinGrams),
    water: calculateTargetPoints('water', waterMl, waterTargetMl),
    movement: hasMoved || input.isRestDay ? MAX_DAY_POINTS.movement : 0,
    weight: hasWeight ? MAX_DAY_POINTS.weight : 0,
  };
  return {
    points,
    total: sum(Object.values(points)),
    remainder: {
      kcal: budgetKcal - kcal,
      proteinGrams: targets.proteinGrams - proteinGrams,
      waterMl: waterTargetMl - waterMl,
    },
  };
}

function calculateCaloriePoints(eatenKcal: number, budgetKcal: number): number {
  const deviationPercent = (100 * Math.abs(eatenKcal - budgetKcal)) / budgetKcal;
  const share =
    (ZERO_POINTS_DEVIATION_PERCENT - deviationPercent) /
    (ZERO_POINTS_DEVIATION_PERCENT - FULL_POINTS_DEVIATION_PERCENT);
  return Math.round(MAX_DAY_POINTS.calories * clamp(share, 0, 1));
}

/** Rounds down, so that full points mean that the target is met. */
function calculateTargetPoints(part: DayScorePart, amount: number, target: number): number {
  return amount >= target ? MAX_DAY_POINTS[part] : Math.floor((MAX_DAY_POINTS[part] * amount) / target);
}

/** Returns the points that `part` can still gain. Those lost by eating over the budget cannot be regained. */
export function getAvailablePoints({ points, remainder }: DayScore, part: DayScorePart): number {
  return part === 'calories' && remainder.kcal < 0 ? 0 : MAX_DAY_POINTS[part] - points[part];
}

/** Returns the part that can gain the most, or null when none can. */
export function findBestImprovement(score: DayScore): DayScorePart | null {
  const openParts = DAY_SCORE_PARTS.filter((part) => getAvailablePoints(score, part) > 0);
  return maxBy(openParts, (part) => getAvailablePoints(score, part)) ?? null;
}
