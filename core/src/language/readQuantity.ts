import { createPhraseReader, createPhraseSkipper } from './phraseReader';
import type { Reader, Span } from './reader';
import { readNumber, skipArticle } from './readNumber';
import type { Token } from './tokenize';
import { DISPLAY_UNITS } from '../units/units';
import { ENGLISH } from './vocabulary/english';
import type { MeasureUnit, Size, Unit } from './vocabulary/grammar';
import { RUSSIAN, RUSSIAN_LEADING_UNITS } from './vocabulary/russian';

export interface Quantity {
  value: number;
  /** It is null for a bare number, whose meaning depends on what is counted. */
  unit: Unit | null;
  size: Size | null;
  /** How `value` was given. It is `implied` in "a glass" and "стакан". */
  notation: 'digits' | 'words' | 'implied';
}

/** One millilitre counts as one gram. */
export const GRAMS_PER_UNIT: Record<MeasureUnit, number> = {
  g: 1,
  kg: 1000,
  oz: DISPLAY_UNITS.imperial.foodWeight.metricFactor,
  lb: DISPLAY_UNITS.imperial.bodyWeight.metricFactor * 1000,
  ml: 1,
  l: 1000,
  flOz: DISPLAY_UNITS.imperial.volume.metricFactor,
  // Between the US pint (473 ml) and the imperial one (568 ml).
  pint: 500,
  ladle: 140,
  pinch: 1,
  splash: 10,
  bite: 20,
};

/** Other units count as one by themselves: "стакан кефира". */
const UNITS_THAT_NEED_A_NUMBER: readonly Unit[] = ['g', 'ml', 'oz', 'flOz', 'whole'];
const MAX_LOOKALIKE_LENGTH = 3;
/** Any one letter but the multiplication sign of "x2". */
const CODE_LETTER = /^(?![xх])\p{L}$/u;
const RANGE_DASHES = ['-', '–'];

export const readUnit = createPhraseReader([ENGLISH.units, RUSSIAN.units]);
const readMistypedUnit = createPhraseReader([ENGLISH.units, RUSSIAN.units], { allowsTypos: true });
const readCountedUnit = createPhraseReader([ENGLISH.countedUnits, RUSSIAN.countedUnits]);
const readPluralUnit = createPhraseReader([ENGLISH.pluralUnits, RUSSIAN.pluralUnits]);
const readSize = createPhraseReader([ENGLISH.sizes, RUSSIAN.sizes]);
const skipLookalike = createPhraseSkipper(ENGLISH.amountLookalikes, RUSSIAN.amountLookalikes);
const skipApproximation = createPhraseSkipper(ENGLISH.approximations, RUSSIAN.approximations);
const skipLeadingUnit = createPhraseSkipper(RUSSIAN_LEADING_UNITS);
const skipOutOf = createPhraseSkipper(ENGLISH.outOf, RUSSIAN.outOf);
const skipShareLink = createPhraseSkipper(ENGLISH.shareLink, RUSSIAN.shareLink);
export const skipPercent = createPhraseSkipper(ENGLISH.percent, RUSSIAN.percent);

export function isMeasureUnit(unit: Unit | null): unit is MeasureUnit {
  return unit !== null && unit in GRAMS_PER_UNIT;
}

/** Whether the token at `index` belongs to a name such as "7 up", "pound cake" or "на пару". */
function isInLookalike(tokens: readonly Token[], index: number): boolean {
  for (let start = Math.max(0, index - MAX_LOOKALIKE_LENGTH + 1); start <= index; start++) {
    if (skipLookalike(tokens, start) > index) return true;
  }
  return false;
}

function readOutsideNames<Value>(
  read: Reader<Value>,
  tokens: readonly Token[],
  start: number,
): Span<Value> | null {
  const span = read(tokens, start);
  return span === null || isInLookalike(tokens, span.end - 1) ? null : span;
}

/** Whether the token at `index` is the number of a code such as "V8" or "С1". */
export function isCodeNumber(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  return token?.kind === 'number' && token.gap === '' && CODE_LETTER.test(tokens[index - 1]?.text ?? '');
}

/** Reads a number that is neither a percentage nor part of a code. A range ("2-3") gives its middle. */
const readCount: Reader<number> = (tokens, start) => {
  const number = isCodeNumber(tokens, start) ? null : readOutsideNames(readNumber, tokens, start);
  // Nobody says "zero" of what they ate, so it is the end of "Coke Zero".
  if (number === null || (number.value === 0 && tokens[start]?.kind === 'word')) return null;

  // Only the first number of "2 of the 8 slices" was eaten.
  const afterOutOf = number.value < 1 ? number.end : skipOutOf(tokens, number.end);
  const whole = afterOutOf > number.end ? readNumber(tokens, afterOutOf) : null;
  if (whole !== null && whole.value > number.value && readUnit(tokens, whole.end)?.value !== 'g')
    return { ...number, end: whole.end };

  const hasDash = RANGE_DASHES.includes(tokens[number.end]?.gap ?? '');
  const upperBound = (hasDash ? readNumber(tokens, number.end) : null) ?? number;
  if (skipPercent(tokens, upperBound.end) > upperBound.end) return null;
  return { value: (number.value + upperBound.value) / 2, start, end: upperBound.end };
};

/** Reads an amount: "200g", "about half a cup of", "2 large", "a", "стакан" or "грамм двести". */
export const readQuantity: Reader<Quantity> = (tokens, start) => {
  const countIndex = skipApproximation(tokens, start);
  const afterArticle = skipArticle(tokens, countIndex);
  let count = readCount(tokens, countIndex) ?? readCount(tokens, afterArticle);
  let end = count?.end ?? afterArticle;
  if (count !== null) end = skipShareLink(tokens, end);
  if (count !== null && count.value < 1) end = skipArticle(tokens, end);
  const isCounted = end > countIndex;

  const size = readUnit(tokens, end) === null ? readOutsideNames(readSize, tokens, end) : null;
  const unit =
    (count !== null && count.value >= 2 ? readPluralUnit(tokens, size?.end ?? end) : null) ??
    readOutsideNames(isCounted ? readMistypedUnit : readUnit, tokens, size?.end ?? end) ??
    (count === null ? null : readCountedUnit(tokens, end));
  end = unit?.end ?? size?.end ?? end;

  if (!isCounted && unit !== null) {
    // Russian puts the unit first to say "about": "грамм двести", "штук пять".
    count = skipLeadingUnit(tokens, unit.start) === end ? readCount(tokens, end) : null;
    if (count === null && UNITS_THAT_NEED_A_NUMBER.includes(unit.value)) return null;
    end = count?.end ?? end;
  }
  if (end === countIndex) return null;

  const isInDigits = count !== null && tokens[count.start]?.kind === 'number';
  const quantity: Quantity = {
    value: count?.value ?? 1,
    unit: unit?.value ?? null,
    size: size?.value ?? null,
    notation: count === null ? 'implied' : isInDigits ? 'digits' : 'words',
  };
  return { value: quantity, start, end: tokens[end]?.text === 'of' ? end + 1 : end };
};
