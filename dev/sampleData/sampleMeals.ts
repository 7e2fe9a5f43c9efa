import { createFoodEntry, entryRecordType } from '@dayring/core/diary/entry';
import { MEAL_SLOTS, type MealSlot } from '@dayring/core/diary/mealSlot';
import { createGramsAmount, createPortionAmount } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import { putRecord, type RecordChange } from '@dayring/core/records/diaryRecord';
import { getTimestamp } from '@dayring/core/time/localDate';

import type { SampleDay } from './sampleDay';

/** A food id with grams, or with a count of its usual portion. */
type MenuItem = { id: string; grams: number } | { id: string; count: number };

const MEAL_MINUTES: Record<MealSlot, number> = { breakfast: 480, lunch: 770, snack: 975, dinner: 1160 };

const MENUS: Record<MealSlot, MenuItem[][]> = {
  breakfast: [
    [
      { id: 'oatmeal-milk', count: 1 },
      { id: 'banana', count: 1 },
      { id: 'cappuccino', count: 1 },
    ],
    [
      { id: 'egg-boiled', count: 2 },
      { id: 'whole-wheat-bread', count: 2 },
      { id: 'avocado', grams: 60 },
      { id: 'cappuccino', count: 1 },
    ],
    [
      { id: 'tvorog-5', grams: 200 },
      { id: 'blueberries', grams: 80 },
      { id: 'honey', grams: 20 },
      { id: 'latte', count: 1 },
    ],
  ],
  lunch: [
    [
      { id: 'chicken-breast-cooked', grams: 180 },
      { id: 'white-rice-cooked', grams: 200 },
      { id: 'cucumber-tomato-salad', grams: 150 },
    ],
    [
      { id: 'borscht', count: 1 },
      { id: 'rye-bread', count: 2 },
      { id: 'cutlet', grams: 130 },
    ],
    [
      { id: 'beef-cooked', grams: 150 },
      { id: 'buckwheat-cooked', grams: 220 },
      { id: 'tomato', count: 1 },
    ],
  ],
  snack: [
    [
      { id: 'yogurt-greek', grams: 170 },
      { id: 'almonds', grams: 25 },
    ],
    [
      { id: 'apple', count: 1 },
      { id: 'peanut-butter', grams: 30 },
    ],
    [
      { id: 'chocolate-dark', grams: 25 },
      { id: 'kefir-2-5', count: 1 },
    ],
  ],
  dinner: [
    [
      { id: 'salmon-cooked', grams: 160 },
      { id: 'potato-boiled', grams: 220 },
      { id: 'broccoli-cooked', grams: 150 },
    ],
    [
      { id: 'pasta-cooked', grams: 220 },
      { id: 'chicken-breast-grilled', grams: 130 },
      { id: 'cherry-tomatoes', grams: 120 },
    ],
    [
      { id: 'omelette', grams: 200 },
      { id: 'rye-bread', count: 2 },
      { id: 'cucumber', grams: 150 },
    ],
    [{ id: 'pizza-cheese', count: 3 }],
  ],
};

export const SAMPLE_FOOD_IDS = Object.values(MENUS).flatMap((menus) => menus.flat().map(({ id }) => id));

export function createSampleMeals(
  { date, endMinute, getRandom }: SampleDay,
  foods: readonly Food[],
): RecordChange[] {
  return MEAL_SLOTS.filter((slot) => MEAL_MINUTES[slot] <= endMinute).flatMap((slot) => {
    const menu = MENUS[slot][Math.floor(getRandom() * MENUS[slot].length)] ?? [];

    return menu.map((item, index) => {
      const food = foods.find(({ id }) => id === item.id);
      const portion = food?.portions[0];
      if (food === undefined || portion === undefined)
        throw new Error(`Sample food "${item.id}" is not in the catalogue`);

      const amount =
        'count' in item
          ? createPortionAmount(portion, item.count)
          : createGramsAmount(Math.round((item.grams * (0.9 + getRandom() * 0.2)) / 5) * 5);
      const loggedAt = getTimestamp(date, MEAL_MINUTES[slot]) + index;
      const entry = createFoodEntry({ food, amount, slot, createdVia: 'search' }, loggedAt);
      return putRecord(entryRecordType, { id: `sample-${date}-${slot}-${index}`, date }, entry);
    });
  });
}
