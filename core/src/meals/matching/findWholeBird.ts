import { type FoodMatcher, isSpelledCorrectly } from './foodMatcher';
import type { Food } from '../../food/food';
import type { Quantity } from '../../language/readQuantity';
import { createNameWords } from '../syntax/nameWord';

/** Whether `quantity` is "a whole", a fraction, or "целая", which is read as the number one. */
function isOfWhole({ value, unit, notation }: Quantity): boolean {
  return unit === 'whole' || (unit === null && (value < 1 || (value === 1 && notation === 'words')));
}

/** Returns the whole bird that `quantity` counts, given the `names` of `food`: "half a chicken" is no half breast. */
export async function findWholeBird(
  food: Food,
  names: readonly string[],
  quantity: Quantity | null,
  matcher: FoodMatcher,
): Promise<Food | undefined> {
  if (food.art !== 'poultry' || quantity === null || !isOfWhole(quantity)) return undefined;
  for (const name of names) {
    const match = (await matcher.matchEveryday(createNameWords(`whole ${name}`))).find(isSpelledCorrectly);
    if (match !== undefined) return match.food;
  }
  return undefined;
}
