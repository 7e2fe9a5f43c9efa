import { intersection } from 'es-toolkit';

import type { DraftLine } from './mealDraft';
import type { ParsedMeal } from './parseMeal';
import { isLine, type PartResult } from './resolveItem';
import { splitWords } from '../language/normalizeText';

const MAX_PLAIN_NAME_WORD_COUNT = 6;

/** Whether `line` is an exact match, or a short text that resembles its food's name: "bananna", but not "hello" for jello. */
function isConfidentMatch({ foodText, food, isApproximate }: DraftLine): boolean {
  const listInitials = (text: string): string[] => splitWords(text).map((word) => word.charAt(0));
  const initials = listInitials(foodText);
  const resemblesName = intersection(initials, listInitials(`${food.name.en} ${food.name.ru}`)).length > 0;
  return (
    !isApproximate ||
    (food.group !== 'branded' && resemblesName && initials.length <= MAX_PLAIN_NAME_WORD_COUNT)
  );
}

/** Without a verb or a slot, a text is a meal when it has a food with an amount, or begins with a food and mostly names foods. */
export function isMeal({ items, mentionsEating }: ParsedMeal, results: readonly PartResult[]): boolean {
  const firstWord = items.flatMap((item) => item.words)[0];
  if (firstWord === undefined) return false;
  const quantities = items
    .flatMap((item) => [item.leadingQuantity, item.trailingQuantity])
    .filter((span) => span !== null);
  const isWeighedFood = quantities.some(
    ({ value }) => value.unit === 'g' && (value.isPartitive || items.length === 1),
  );
  if (mentionsEating || isWeighedFood) return true;

  const lines = results.filter(isLine);
  const confidentLines = lines.filter(isConfidentMatch);
  const unknownCount = results.filter((result) => !isLine(result) && result.reason === 'unknownFood').length;
  if (quantities.some(({ value }) => value.unit !== null))
    return confidentLines.length > 0 || unknownCount === 0;

  const beginsWithFood = confidentLines[0]?.foodText.startsWith(firstWord.text) === true;
  const hasCountedFood = quantities.length > 0 && lines.some((line) => !line.isApproximate);
  const hasOnlyBadAmounts = lines.length === 0 && unknownCount === 0;
  return hasOnlyBadAmounts || ((beginsWithFood || hasCountedFood) && confidentLines.length >= unknownCount);
}
