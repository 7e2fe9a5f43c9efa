import type { MealItem } from './groupItems';
import { isWeight } from './mealElement';
import { isModifier, isParticiple, listMainWords, type NameWord } from './nameWord';
import type { Token } from '../../language/tokenize';

/** After any other symbol, a participle may be a verb: "I had rice. Decided against tea." */
const PARTICIPLE_OPENERS = [',', '('];

/** Whether `item` has no noun before its first clause: "raw", "without sugar" or "fried in butter". */
function namesNoFood({ words, leadingQuantity, start }: MealItem, tokens: readonly Token[]): boolean {
  const allowsParticiples = PARTICIPLE_OPENERS.includes(tokens[start - 1]?.text ?? '');
  // A remark such as "300 kcal" has no tokens either, and is not a qualifier.
  const isDescribing = (word: NameWord): boolean =>
    word.tokens.length === 0
      ? word.link === 'qualifier'
      : isModifier(word) || (allowsParticiples && isParticiple(word));
  return leadingQuantity === null && listMainWords(words).every(isDescribing);
}

/** Whether the amount of `item`, if it has one, can be that of `previous`: "chicken, grilled, 200 g". */
function canTakeAmount(previous: MealItem, item: MealItem): boolean {
  const isWeighed = previous.trailingQuantity !== null || isWeight(previous.leadingQuantity?.value ?? null);
  return item.trailingQuantity === null || !isWeighed;
}

/** Joins words that name no food to the food before them, or else after them: "chicken 200 g (raw)". */
export function mergeModifiers(items: readonly MealItem[], tokens: readonly Token[]): MealItem[] {
  const firstIndex = items.findIndex((item) => !namesNoFood(item, tokens) || item.trailingQuantity !== null);
  const firstItem = items[firstIndex];
  if (firstItem === undefined) return [...items];
  let previous = { ...firstItem, words: items.slice(0, firstIndex + 1).flatMap((item) => item.words) };
  const mergedItems = [previous];
  for (const item of items.slice(firstIndex + 1)) {
    if (namesNoFood(item, tokens) && canTakeAmount(previous, item)) {
      previous.words.push(...item.words);
      previous.trailingQuantity ??= item.trailingQuantity;
    } else {
      previous = item;
      mergedItems.push(item);
    }
  }
  return mergedItems;
}
