import { createFoodMatcher } from './foodMatcher';
import { canAssumePortions, findMealClues } from './mealClues';
import type { MealContext } from '../mealContext';
import { MAX_DRAFT_LINE_COUNT } from '../mealDraft';
import type { DatedItem, ParsedMeal } from '../parseMeal';
import { isLine, type ResolvedItem, resolveItem } from './resolveItem';
import { isWeight } from '../syntax/mealElement';

/** Whether the weight after unknown words belongs to `next` instead: "my version is 200 g rice". */
function hasStrayWeight({ item, results }: ResolvedItem, next: DatedItem): boolean {
  const isAdjacent = item.trailingQuantity?.end === next.start && isWeight(item.trailingQuantity.value);
  return isAdjacent && !results.some(isLine) && (next.leadingQuantity ?? next.trailingQuantity) === null;
}

/** Looks up the foods of every item of `meal`. */
export async function resolveItems(
  { items, tokens }: ParsedMeal,
  context: MealContext,
): Promise<ResolvedItem[]> {
  const matcher = createFoodMatcher(context);
  const clues = findMealClues(items);
  const resolvedItems: ResolvedItem[] = [];

  async function appendItem(item: DatedItem): Promise<void> {
    const assumesPortions = canAssumePortions(items, resolvedItems.length);
    const remainingLineCount =
      MAX_DRAFT_LINE_COUNT - resolvedItems.flatMap(({ results }) => results).filter(isLine).length;
    const results = await resolveItem(item, { tokens, matcher, clues, assumesPortions, remainingLineCount });
    resolvedItems.push({ item, results });
  }

  for (const item of items) {
    const previous = resolvedItems.at(-1);
    if (previous !== undefined && hasStrayWeight(previous, item)) {
      resolvedItems.pop();
      await appendItem({ ...previous.item, trailingQuantity: null });
      await appendItem({ ...item, leadingQuantity: previous.item.trailingQuantity });
    } else {
      await appendItem(item);
    }
  }
  return resolvedItems;
}
