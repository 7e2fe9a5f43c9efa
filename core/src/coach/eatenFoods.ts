import type { EatenFood } from './coachLog';
import { sumNutrients } from '../food/nutrients';

/** Adds up the foods that have the same key. */
export function mergeEatenFoods(
  foods: readonly EatenFood[],
  getKey: (food: EatenFood) => string,
): EatenFood[] {
  const foodsByKey = new Map<string, EatenFood>();
  for (const food of foods) {
    const merged = foodsByKey.get(getKey(food));
    foodsByKey.set(
      getKey(food),
      merged === undefined
        ? food
        : {
            ...merged,
            nutrients: sumNutrients([merged.nutrients, food.nutrients]),
            dates: [...merged.dates, ...food.dates],
          },
    );
  }
  return [...foodsByKey.values()];
}
