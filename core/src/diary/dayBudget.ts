import type { Nutrients } from '../food/nutrients';
import type { Targets } from '../profile/targets';

interface RemainderInput {
  targets: Targets;
  eaten: Nutrients;
  /** Active energy from the health platform, or 0 without access. */
  activeKcal: number;
}

/** Returns what is left of each target. A negative value is the amount over it. */
export function calculateRemainder({ targets, eaten, activeKcal }: RemainderInput): Targets {
  return {
    kcal: targets.kcal - eaten.kcal + activeKcal,
    proteinGrams: targets.proteinGrams - eaten.proteinGrams,
    fatGrams: targets.fatGrams - eaten.fatGrams,
    carbsGrams: targets.carbsGrams - eaten.carbsGrams,
  };
}

export type BudgetStatus = 'empty' | 'under' | 'onTarget' | 'over';

const ON_TARGET_TOLERANCE = 0.1;

/** A day is on target within 10% of its budget. */
export function getBudgetStatus(eatenKcal: number, budgetKcal: number): BudgetStatus {
  if (eatenKcal === 0) return 'empty';
  const deviation = (eatenKcal - budgetKcal) / budgetKcal;
  if (Math.abs(deviation) <= ON_TARGET_TOLERANCE) return 'onTarget';
  return deviation > 0 ? 'over' : 'under';
}
