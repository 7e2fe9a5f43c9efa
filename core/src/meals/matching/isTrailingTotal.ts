import { findClosestFoods } from './findClosestFoods';
import type { FoodMatcher } from './foodMatcher';
import { getDefaultAmount } from '../../food/amount';
import { interpretTrailingQuantity } from '../parseFoodQuery';
import type { MealItem } from '../syntax/groupItems';
import { getStatedGrams } from '../syntax/mealElement';
import type { NameWord } from '../syntax/nameWord';

const MIN_DISH_GRAMS = 250;
/** A weight of at least this many portions of the addition, and of the dish, is that of both. */
const MIN_PORTION_COUNTS = { addition: 3, dish: 0.5 };

async function findPortionGrams(words: readonly NameWord[], matcher: FoodMatcher): Promise<number> {
  const [closest] = await findClosestFoods(words, matcher);
  return getDefaultAmount(closest?.food.portions ?? []).grams;
}

/**
 * Whether the weight that ends `item` is that of a dish with its additions, whose words are `names`. It is in "weighing
 * 180 g" and in "potatoes with butter 200 g", and it is not in "rice with chicken 200 g".
 */
export async function isTrailingTotal(
  { leadingQuantity, trailingQuantity }: MealItem,
  names: readonly NameWord[][],
  matcher: FoodMatcher,
): Promise<boolean> {
  if (trailingQuantity === null) return false;
  const quantity = interpretTrailingQuantity(trailingQuantity.value);
  const grams = getStatedGrams(quantity);
  if (grams === null) return false;
  if (trailingQuantity.value.isTotal) return true;
  if (leadingQuantity !== null) return false;
  if (quantity?.unit === 'g' && grams >= MIN_DISH_GRAMS) return true;
  return (
    grams >= MIN_PORTION_COUNTS.addition * (await findPortionGrams(names.at(-1) ?? [], matcher)) &&
    grams >= MIN_PORTION_COUNTS.dish * (await findPortionGrams(names[0] ?? [], matcher))
  );
}
