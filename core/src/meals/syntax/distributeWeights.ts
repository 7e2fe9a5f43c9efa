import { takeRightWhile, takeWhile } from 'es-toolkit';

import type { MealItem } from './groupItems';
import type { MealQuantity } from './mealElement';
import type { Span } from '../../language/reader';

/** Returns the weight of "50 g each" or "по 50 г", unless `item` also has a count for it to multiply. */
export function getWeightPerFood({ leadingQuantity, trailingQuantity }: MealItem): Span<MealQuantity> | null {
  if (leadingQuantity !== null && trailingQuantity !== null) return null;
  const span = leadingQuantity ?? trailingQuantity;
  return span?.value.isPerFood === true ? span : null;
}

function hasNoAmount({ leadingQuantity, trailingQuantity }: MealItem): boolean {
  return leadingQuantity === null && trailingQuantity === null;
}

function endsList({ words }: MealItem): boolean {
  return words.some(({ link }) => link === 'and');
}

/** Returns the other items of the list "A, B and C" that the item at `index` begins or ends. */
function listOtherMembers(items: readonly MealItem[], index: number, item: MealItem): MealItem[] {
  if (item.trailingQuantity !== null)
    return endsList(item) ? takeRightWhile(items.slice(0, index), hasNoAmount) : [];
  const laterItems = endsList(item) ? [] : takeWhile(items.slice(index + 1), hasNoAmount);
  return laterItems.slice(0, laterItems.findIndex(endsList) + 1);
}

/** Gives the weight of "морковь, лук и перец по 50 г" to every item of its list. */
export function distributeWeights(items: readonly MealItem[]): MealItem[] {
  const weightsByItem = new Map<MealItem, Span<MealQuantity>>();
  for (const [index, item] of items.entries()) {
    const weight = getWeightPerFood(item);
    if (weight === null) continue;
    for (const member of listOtherMembers(items, index, item)) weightsByItem.set(member, weight);
  }
  return items.map((item) => ({ ...item, leadingQuantity: weightsByItem.get(item) ?? item.leadingQuantity }));
}
