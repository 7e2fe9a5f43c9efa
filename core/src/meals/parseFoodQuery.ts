import type { Locale } from '../language/locale';
import { findSpans } from '../language/reader';
import { type Quantity, readQuantity } from '../language/readQuantity';
import { joinTokens, type Token, tokenizeText } from '../language/tokenize';

export interface FoodQuery {
  foodText: string;
  quantity: Quantity | null;
}

/** A bare number after a name is grams from this value on: "almonds 30", but "dumplings 12". */
const MIN_TRAILING_GRAMS = 20;

/**
 * Returns what `quantity` means after a food's name, or null when it belongs to the name: the fat content
 * in "молоко 3,2", or the last word of "poke bowl".
 */
export function interpretTrailingQuantity(quantity: Quantity): Quantity | null {
  if (quantity.notation === 'implied') return null;
  if (quantity.unit !== null) return quantity;
  if (quantity.value >= MIN_TRAILING_GRAMS) return { ...quantity, unit: 'g' };
  const isFatContent =
    quantity.notation === 'digits' && quantity.value > 1 && !Number.isInteger(quantity.value);
  return isFatContent ? null : quantity;
}

function joinName(tokens: readonly Token[]): string {
  const start = tokens.findIndex((token) => token.kind !== 'symbol');
  const end = tokens.findLastIndex((token) => token.kind !== 'symbol' || token.text === '%') + 1;
  return tokens.some((token) => token.kind === 'word') ? joinTokens(tokens.slice(start, end)) : '';
}

/** Separates the amount at either end of a search query from the food. Without one, `foodText` is `text`. */
export function parseFoodQuery(text: string, locale: Locale): FoodQuery {
  const tokens = tokenizeText(text, locale);
  const spans = findSpans(tokens, readQuantity);

  const lastSpan = spans.at(-1);
  if (lastSpan !== undefined && tokens.slice(lastSpan.end).every((token) => token.kind === 'symbol')) {
    const quantity = interpretTrailingQuantity(lastSpan.value);
    const foodText = joinName(tokens.slice(0, lastSpan.start));
    if (quantity !== null && foodText !== '') return { foodText, quantity };
  }

  const [firstSpan] = spans;
  if (firstSpan?.start === 0) {
    const { value: quantity, end } = firstSpan;
    const foodText = joinName(tokens.slice(end));
    const isAmount = quantity.notation !== 'implied' || quantity.unit !== null;
    if (isAmount && foodText !== '') return { foodText, quantity };
  }
  return { foodText: text, quantity: null };
}
