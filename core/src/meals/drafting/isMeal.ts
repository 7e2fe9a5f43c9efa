import { intersection } from 'es-toolkit';

import { splitWords } from '../../language/normalizeText';
import { isLine, type ResolvedItem } from '../matching/resolveItem';
import type { DraftLine } from '../mealDraft';
import type { ParsedMeal } from '../parseMeal';
import { isRemark } from '../syntax/isRemark';

/** Whether `line` is an exact match, or a text that resembles its food's name: "bananna", but not "hello" for jello. */
function isConfidentMatch({ foodText, food, isApproximate }: DraftLine): boolean {
  const listInitials = (text: string): string[] => splitWords(text).map((word) => word.charAt(0));
  const initials = listInitials(foodText);
  const resemblesName = intersection(initials, listInitials(`${food.name.en} ${food.name.ru}`)).length > 0;
  return !isApproximate || resemblesName;
}

/** Without a verb or a slot, a text is a meal when it has a food with an amount, or mostly names foods. */
export function isMeal(
  { items, mentionsEating }: ParsedMeal,
  resolvedItems: readonly ResolvedItem[],
): boolean {
  if (items.every((item) => item.words.length === 0)) return false;
  const quantities = items
    .flatMap((item) => [item.leadingQuantity, item.trailingQuantity])
    .filter((span) => span !== null);
  const isWeighedFood = quantities.some(
    ({ value }) => value.unit === 'g' && (value.isPartitive || items.length === 1),
  );
  if (mentionsEating || isWeighedFood) return true;

  const results = resolvedItems.flatMap((resolvedItem) => resolvedItem.results);
  const unknownTexts = results.flatMap((result) =>
    !isLine(result) && result.reason === 'unknownFood' ? [result.text] : [],
  );
  const lines = results.filter(isLine);
  if (lines.length === 0) return unknownTexts.length === 0;

  const unknownCount = unknownTexts.filter((text) => !isRemark(text)).length;
  const confidentCount = lines.filter(isConfidentMatch).length;
  const hasUnit = quantities.some(({ value }) => value.unit !== null);
  if (unknownCount === 0) return confidentCount > 0 || quantities.length > 0 || lines.length > 1;
  if (hasUnit || confidentCount > 1) return confidentCount > 0;
  const hasExactFood = lines.some((line) => !line.isApproximate);
  const beginsWithFood = isLine(results[0]) && isConfidentMatch(results[0]);
  return (hasExactFood && quantities.length > 0) || ((hasExactFood || beginsWithFood) && unknownCount === 1);
}
