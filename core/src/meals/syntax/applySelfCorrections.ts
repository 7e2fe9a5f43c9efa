import type { MealItem } from './groupItems';
import { createPhraseReader } from '../../language/phraseReader';
import type { Span } from '../../language/reader';
import type { Token } from '../../language/tokenize';
import { ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

export const readSelfCorrection = createPhraseReader([
  { correction: ENGLISH_MEALS.selfCorrections },
  { correction: RUSSIAN_MEALS.selfCorrections },
]);

/** Returns what remains of `slip` once `replacement` is said in its place. */
function correctSlip(slip: MealItem, replacement: MealItem): MealItem[] {
  if (replacement.words.length === 0)
    return [{ ...slip, leadingQuantity: replacement.leadingQuantity, trailingQuantity: null }];
  // Only the cappuccino of "a croissant and cappuccino, no wait, a latte" was a slip.
  const keptWords = slip.words.slice(
    0,
    Math.max(
      0,
      slip.words.findLastIndex(({ link }) => link === 'and'),
    ),
  );
  return keptWords.length === 0
    ? [replacement]
    : [{ ...slip, words: keptWords, trailingQuantity: null }, replacement];
}

/** Replaces the food or the amount before each of `markers` with the one after it: "rice 150 g, no wait, 200 g". */
export function applySelfCorrections(
  items: readonly MealItem[],
  markers: readonly Span<unknown>[],
  tokens: readonly Token[],
): MealItem[] {
  const correctedItems: MealItem[] = [];
  for (const item of items) {
    // "Ой, и конфету" adds a food, so nothing but punctuation may stand between the marker and the item.
    const markerEnd = tokens.slice(0, item.start).findLastIndex((token) => token.kind !== 'symbol') + 1;
    const slip = markers.some(({ end }) => end === markerEnd) ? correctedItems.pop() : undefined;
    correctedItems.push(...(slip === undefined ? [item] : correctSlip(slip, item)));
  }
  return correctedItems;
}
