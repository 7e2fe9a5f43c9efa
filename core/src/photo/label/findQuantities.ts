import type { TextRange } from './findTerms';
import { type Unit, UNIT_PATTERNS, UPPER_BOUND_PATTERN, ZERO_WORD_PATTERN } from './vocabulary';

export interface QuantityMatch extends TextRange {
  /** The number as it was read, with a decimal point and without group separators. */
  digits: string;
  unit: Unit | null;
  /** True for "g", which the recognizer confuses with digits, and false for the Cyrillic "г". */
  isUnitLatin: boolean;
}

const LOOKALIKES_AFTER_DIGIT = /(?<=\d[.,]?)[oоil]+(?=[\d.,\s]|m?g|ml|k|г|$)/g;
const LOOKALIKES_AT_WORD_START = /(?<!\p{L})[oоil]{1,2}(?=[.,]?\d|\s?m?[gг](?!\p{L}))/gu;
const NINE_CLOSING_WEIGHT = /(?<=\(\d{2,3}\s?)9(?=\))/g;
/** Only kilojoules reach the thousands, so any other separator is a decimal one. */
const NUMBER = /(?<grouped>[1-3][,\s]\d{3}(?=\s?(?:k(?!c)|кд)))|\d+(?:[.,]\s?\d+)?/g;

function replaceLookalikes(letters: string): string {
  return letters.replace(/[oо]/g, '0').replace(/[il]/g, '1');
}

/** Repairs "Og", "0.lg" and "(559)" for "(55g)", keeping the length of `text`. */
function repairDigits(text: string): string {
  return text
    .replace(LOOKALIKES_AT_WORD_START, replaceLookalikes)
    .replace(LOOKALIKES_AFTER_DIGIT, replaceLookalikes)
    .replace(NINE_CLOSING_WEIGHT, 'g');
}

/** Finds the numbers in lower-case `rawText`, and the words that stand for zero. */
export function findQuantities(rawText: string): QuantityMatch[] {
  const text = repairDigits(rawText);
  const numbers = [...text.matchAll(NUMBER)].map((match): QuantityMatch => {
    const end = match.index + match[0].length;
    const followingText = text.slice(end).trimStart();
    const upperBoundPrefix = UPPER_BOUND_PATTERN.exec(text.slice(0, match.index));
    return {
      start: upperBoundPrefix?.index ?? match.index,
      end,
      digits: match[0].replace(/\D+/, match.groups?.grouped === undefined ? '.' : ''),
      unit: UNIT_PATTERNS.find(([, pattern]) => pattern.test(followingText))?.[0] ?? null,
      isUnitLatin: /^[a-z]/.test(followingText),
    };
  });
  const zeros = [...text.matchAll(ZERO_WORD_PATTERN)].map((match): QuantityMatch => ({
    start: match.index,
    end: match.index + match[0].length,
    digits: '0',
    unit: null,
    isUnitLatin: false,
  }));
  return [...numbers, ...zeros];
}
