import { createPhraseReader, createPhraseSkipper } from './phraseReader';
import type { Reader } from './reader';
import { ENGLISH } from './vocabulary/english';
import { RUSSIAN } from './vocabulary/russian';

function indexForms(...tables: Record<number, string>[]): Map<string | undefined, number> {
  const entries = tables.flatMap((table) => Object.entries(table));
  return new Map(entries.flatMap(([value, forms]) => forms.split(' ').map((form) => [form, Number(value)])));
}

const CARDINALS = indexForms(ENGLISH.cardinals, RUSSIAN.cardinals);
const MULTIPLIERS = indexForms(ENGLISH.multipliers, RUSSIAN.multipliers);
const DENOMINATORS = indexForms(ENGLISH.denominators, RUSSIAN.denominators);

const readIdiom = createPhraseReader([ENGLISH.numberIdioms, RUSSIAN.numberIdioms]);
const skipDecimalPoint = createPhraseSkipper(ENGLISH.decimalPoint, RUSSIAN.decimalPoint);
const skipConjunction = createPhraseSkipper(ENGLISH.numberConjunction, RUSSIAN.numberConjunction);
const skipEnglishConjunction = createPhraseSkipper(ENGLISH.numberConjunction);
export const skipArticle = createPhraseSkipper('a|an');

/** Whether `addend` fits the trailing zeros of `total`: "twenty five" is one number, "five twenty" is two. */
function canAdd(total: number, addend: number): boolean {
  return addend > 0 && total >= 20 && total % 10 ** String(addend).length === 0;
}

const readCardinalWords: Reader<number> = (tokens, start) => {
  const afterArticle = skipArticle(tokens, start);
  let end = MULTIPLIERS.has(tokens[afterArticle]?.text) ? afterArticle : start;
  let total: number | null = null;
  for (;;) {
    const multiplier = MULTIPLIERS.get(tokens[end]?.text);
    const multiplicand: number = total === null ? 1 : total % (multiplier ?? 1);
    const addendIndex: number = total !== null && total >= 100 ? skipEnglishConjunction(tokens, end) : end;
    const addend = CARDINALS.get(tokens[addendIndex]?.text);
    if (multiplier !== undefined && multiplicand > 0) {
      total = (total ?? 1) + multiplicand * (multiplier - 1);
      end++;
    } else if (addend !== undefined && (total === null || canAdd(total, addend))) {
      total = (total ?? 0) + addend;
      end = addendIndex + 1;
    } else {
      return total === null ? null : { value: total, start, end };
    }
  }
};

const readCardinal: Reader<number> = (tokens, start) => {
  const value = tokens[start]?.value ?? null;
  if (value === null) return readCardinalWords(tokens, start);
  const multiplier = MULTIPLIERS.get(tokens[start + 1]?.text);
  return { value: value * (multiplier ?? 1), start, end: start + (multiplier === undefined ? 1 : 2) };
};

/** Reads "1/2", "half", "a quarter" or "две трети". */
const readFraction: Reader<number> = (tokens, start) => {
  const numerator = readCardinal(tokens, start);
  if (numerator !== null && numerator.value < 1 && !/[.,]|^0/.test(tokens[start]?.text ?? '')) {
    return numerator.value > 0 ? numerator : null;
  }
  const index = numerator?.end ?? skipArticle(tokens, start);
  const denominator = DENOMINATORS.get(tokens[index]?.text);
  const count = numerator?.value ?? 1;
  return denominator === undefined || count > denominator
    ? null
    : { value: count / denominator, start, end: index + 1 };
};

/** Reads what follows a whole number in "one and a half", "1 ½" or "seventy two point five". */
const readFractionalPart: Reader<number> = (tokens, start) => {
  const afterPoint = skipDecimalPoint(tokens, start);
  if (afterPoint === start) {
    const index = skipConjunction(tokens, start);
    return index > start || tokens[index]?.kind === 'number' ? readFraction(tokens, index) : null;
  }
  let digits = '';
  let end = afterPoint;
  for (let part = readCardinal(tokens, end); part !== null; part = readCardinalWords(tokens, end)) {
    digits += part.value;
    end = part.end;
  }
  return /^\d+$/.test(digits) ? { value: Number(`0.${digits}`), start, end } : null;
};

/** Reads a non-negative number in digits or words of either language. */
export const readNumber: Reader<number> = (tokens, start) => {
  const idiom = readIdiom(tokens, start);
  if (idiom !== null) return { ...idiom, value: Number(idiom.value) };

  const fraction = readFraction(tokens, start);
  const cardinal = readCardinal(tokens, start);
  if (fraction !== null || cardinal === null) return fraction;

  const fractionalPart = readFractionalPart(tokens, cardinal.end);
  if (fractionalPart === null) return cardinal;
  return { value: cardinal.value + fractionalPart.value, start, end: fractionalPart.end };
};
