import { z } from 'zod';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const mealSlotSchema = z.enum(MEAL_SLOTS);
export type MealSlot = z.infer<typeof mealSlotSchema>;

const MEAL_HOURS: { slot: MealSlot; startHour: number; endHour: number }[] = [
  { slot: 'breakfast', startHour: 4, endHour: 11 },
  { slot: 'lunch', startHour: 11, endHour: 15.5 },
  { slot: 'dinner', startHour: 17.5, endHour: 22 },
];

/** Returns the slot that a food logged at `minuteOfDay` most likely belongs to. */
export function getDefaultSlot(minuteOfDay: number): MealSlot {
  const hour = minuteOfDay / 60;
  return MEAL_HOURS.find(({ startHour, endHour }) => hour >= startHour && hour < endHour)?.slot ?? 'snack';
}
