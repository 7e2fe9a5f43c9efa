import { clamp } from 'es-toolkit';

import { DOTS_LIFTS, type DotsLift } from '../../exercises/exercise';
import type { Sex } from '../../profile/profile';

/** Coefficients are listed from the highest degree down. */
const DOTS_POLYNOMIALS: Record<Sex, { minKg: number; maxKg: number; coefficients: number[] }> = {
  male: {
    minKg: 40,
    maxKg: 210,
    coefficients: [-0.000001093, 0.0007391293, -0.1918759221, 24.0900756, -307.75076],
  },
  female: {
    minKg: 40,
    maxKg: 150,
    coefficients: [-0.0000010706, 0.0005158568, -0.1126655495, 13.6175032, -57.96288],
  },
};

export interface Lifter {
  sex: Sex;
  bodyweightKg: number;
}

/** The best estimated 1RM of each lift in kilograms, or 0 when it has not been logged. */
export type BestLifts = Record<DotsLift, number>;

export function calculateDots({ sex, bodyweightKg, totalKg }: Lifter & { totalKg: number }): number {
  const { minKg, maxKg, coefficients } = DOTS_POLYNOMIALS[sex];
  const clampedKg = clamp(bodyweightKg, minKg, maxKg);
  return (totalKg * 500) / coefficients.reduce((value, coefficient) => value * clampedKg + coefficient);
}

export function listMissingLifts(bestLifts: BestLifts): DotsLift[] {
  return DOTS_LIFTS.filter((lift) => bestLifts[lift] === 0);
}
