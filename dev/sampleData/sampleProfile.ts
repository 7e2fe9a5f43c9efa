import type { Profile } from '@dayring/core/profile/profile';
import type { LocalDate } from '@dayring/core/time/localDate';

/** A profile with a 2,000 kcal target and a 2,450 ml water target. */
export function createSampleProfile(startDate: LocalDate): Profile {
  return {
    sex: 'female',
    birthDate: '1995-06-15',
    heightCm: 174,
    goal: 'lose',
    startWeightKg: 70,
    goalWeightKg: 67,
    diet: 'omni',
    activityLevel: 'moderate',
    trainingLocation: 'gym',
    targets: { kcal: 2000, proteinGrams: 126, fatGrams: 67, carbsGrams: 224 },
    targetsWeightKg: 70,
    startDate,
  };
}
