import type { MealItem } from './groupItems';
import { isWeight } from './mealElement';
import { listTokens } from './nameWord';
import type { Token } from '../../language/tokenize';

function hasWeight({ leadingQuantity, trailingQuantity }: MealItem): boolean {
  return [leadingQuantity, trailingQuantity].some((span) => isWeight(span?.value ?? null));
}

/** Whether `item` is one name in brackets. An amount may follow the brackets, and is then that of the food before them. */
function isBracketedName({ words, leadingQuantity, start }: MealItem, tokens: readonly Token[]): boolean {
  const end = start + listTokens(words).length;
  return leadingQuantity === null && tokens[start - 1]?.text === '(' && tokens[end]?.text === ')';
}

/** Joins a name in brackets to the weighed food that it explains: "100 g of cheese (cheddar)" is one food. */
export function mergeGlosses(items: readonly MealItem[], tokens: readonly Token[]): MealItem[] {
  const mergedItems: MealItem[] = [];
  for (const item of items) {
    const previous = mergedItems.at(-1);
    const [firstWord, ...otherWords] = item.words;
    const isGloss =
      previous !== undefined && isBracketedName(item, tokens) && hasWeight(previous) !== hasWeight(item);
    if (!isGloss || firstWord === undefined) {
      mergedItems.push(item);
      continue;
    }
    mergedItems.splice(-1, 1, {
      ...previous,
      words: [...previous.words, { ...firstWord, link: 'description' }, ...otherWords],
      trailingQuantity: previous.trailingQuantity ?? item.trailingQuantity,
    });
  }
  return mergedItems;
}
