import type { Sex } from '../profile/profile';

const REFERENCE_INTAKE_ML: Record<Sex, number> = { female: 2000, male: 2500 };
const ML_PER_BODY_KG = 35;
const ML_PER_WORKOUT = 500;

interface WaterTargetInput {
  sex: Sex;
  weightKg: number;
  workoutCount: number;
}

export function calculateWaterTargetMl(input: WaterTargetInput): number {
  const baselineMl = Math.max(REFERENCE_INTAKE_ML[input.sex], input.weightKg * ML_PER_BODY_KG);
  return Math.round(baselineMl) + input.workoutCount * ML_PER_WORKOUT;
}
