import { listVoiceParts } from './vocabulary/grammars';
import { createPhraseSkipper } from '../language/phraseReader';
import { findSpans, type Reader } from '../language/reader';
import { readNumber } from '../language/readNumber';
import type { Token } from '../language/tokenize';

const DIGIT_LIMIT = 10;
const HUNDRED = 100;

const skipDecimalLink = createPhraseSkipper(...listVoiceParts('decimalLinks'));
const skipCountedUnit = createPhraseSkipper(
  ...listVoiceParts('words').flatMap(({ reps, seconds, set }) => [reps, seconds, set]),
);

function isWholeBetween(value: number, min: number, limit: number): boolean {
  return Number.isInteger(value) && value >= min && value < limit;
}

/** Reads "one eighty five" as 185, and "two zero five" as 205. */
const readClippedHundreds: Reader<number> = (tokens, start) => {
  const hundreds = tokens[start]?.kind === 'word' ? readNumber(tokens, start) : null;
  if (hundreds === null || !isWholeBetween(hundreds.value, 1, DIGIT_LIMIT)) return null;

  const next = tokens[hundreds.end]?.kind === 'word' ? readNumber(tokens, hundreds.end) : null;
  const rest = next?.value === 0 ? readNumber(tokens, next.end) : next;
  const [min, limit] = next?.value === 0 ? [1, DIGIT_LIMIT] : [DIGIT_LIMIT, HUNDRED];
  if (rest === null || rest.value < min || rest.value >= limit) return null;
  return { value: hundreds.value * HUNDRED + rest.value, start, end: rest.end };
};

/** Reads "пять" or "ноль пять" after a decimal point as 0.5 or 0.05. */
const readDecimals: Reader<number> = (tokens, start) => {
  const first = readNumber(tokens, start);
  const second = first?.value === 0 ? readNumber(tokens, first.end) : null;
  const last = second ?? first;
  if (last === null || !Number.isInteger(last.value)) return null;
  // The 8 of "60 и 8 раз" counts repetitions.
  if (skipCountedUnit(tokens, last.end) > last.end) return null;
  const digits = tokens[last.start]?.kind === 'number' ? tokens[last.start]?.text : last.value;
  return { value: Number(`0.${second === null ? '' : '0'}${digits}`), start, end: last.end };
};

/** Reads "62 и 5", "ноль тридцать три" or "point five". */
const readLooseDecimal: Reader<number> = (tokens, start) => {
  const whole = readNumber(tokens, start) ?? { value: 0, end: start };
  const decimalsIndex = skipDecimalLink(tokens, whole.end);
  const isLinked =
    whole.end > start ? decimalsIndex > whole.end || whole.value === 0 : tokens[start]?.text === 'point';
  const decimals = isLinked && Number.isInteger(whole.value) ? readDecimals(tokens, decimalsIndex) : null;
  return decimals === null ? null : { value: whole.value + decimals.value, start, end: decimals.end };
};

/** Replaces each number that only speech has with one token in digits. */
export function joinSpokenNumbers(tokens: readonly Token[]): Token[] {
  const readSpokenNumber: Reader<number | null> = (_, start) => {
    const spokenNumber = readClippedHundreds(tokens, start) ?? readLooseDecimal(tokens, start);
    const plainNumber = readNumber(tokens, start);
    return spokenNumber ?? (plainNumber && { ...plainNumber, value: null });
  };

  const joinedTokens = [...tokens];
  for (const { value, start, end } of findSpans(tokens, readSpokenNumber).reverse()) {
    if (value === null) continue;
    const text = String(value);
    joinedTokens.splice(start, end - start, {
      kind: 'number',
      text,
      stem: text,
      value,
      source: text,
      gap: ' ',
    });
  }
  return joinedTokens;
}
