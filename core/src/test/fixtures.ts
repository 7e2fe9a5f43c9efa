import { createFoodEntry, entryRecordType } from '../diary/entry';
import type { MealSlot } from '../diary/mealSlot';
import { createGramsAmount } from '../food/amount';
import type { Food } from '../food/food';
import type { Profile } from '../profile/profile';
import { putRecord } from '../records/diaryRecord';

/** A food with 200 kcal per 100 g. */
export const GRANOLA: Food = {
  id: 'test-granola',
  name: { en: 'Test granola', ru: 'Тестовая гранола' },
  source: 'user',
  art: 'bowl',
  isLiquid: false,
  per100: { kcal: 200, proteinGrams: 10, fatGrams: 4, carbsGrams: 31 },
  portions: [{ unit: 'spoon', grams: 15 }],
};

export const PROFILE: Profile = {
  sex: 'male',
  birthDate: '1997-01-01',
  heightCm: 180,
  goal: 'lose',
  startWeightKg: 80,
  goalWeightKg: 75,
  diet: 'omni',
  activityLevel: 'moderate',
  trainingLocation: 'gym',
  targets: { kcal: 2259, proteinGrams: 144, fatGrams: 75, carbsGrams: 251 },
  targetsWeightKg: 80,
  startDate: '2027-01-01',
};

/** Builds the change that logs `grams` of `food` at the local `time`. */
export function putTestEntry({
  id = 'entry-1',
  date = '2027-01-07',
  time = '09:00',
  food = GRANOLA,
  grams = 100,
  slot = 'breakfast' as MealSlot,
} = {}) {
  const input = { food, amount: createGramsAmount(grams), slot, createdVia: 'search' as const };
  return putRecord(
    entryRecordType,
    { id, date },
    createFoodEntry(input, new Date(`${date}T${time}`).getTime()),
  );
}
