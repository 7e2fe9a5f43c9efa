import { isWeight, type MealElement, type Meaning, readFunctionWord } from './mealElement';
import { readExclusion } from './readExclusion';
import { isInWeighedDish, readDiameter, readEggCount, readMealQuantity } from './readMealQuantity';
import { createPhraseSkipper } from '../../language/phraseReader';
import type { Reader, Span } from '../../language/reader';
import { readNumber } from '../../language/readNumber';
import { isCodeNumber, readQuantity, skipPercent } from '../../language/readQuantity';
import type { Token } from '../../language/tokenize';
import {
  ENGLISH_COMPOUND_ADJECTIVES,
  ENGLISH_MEALS,
  ENGLISH_OVERLAPPING_NAMES,
  ENGLISH_VERB_LOOKALIKES,
} from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

export const skipChain = createPhraseSkipper(ENGLISH_MEALS.chains, RUSSIAN_MEALS.chains);
const skipClockPrefix = createPhraseSkipper(ENGLISH_MEALS.clockPrefixes, RUSSIAN_MEALS.clockPrefixes);
const skipClockSuffix = createPhraseSkipper(ENGLISH_MEALS.clockSuffixes, RUSSIAN_MEALS.clockSuffixes);
const skipOtherUnit = createPhraseSkipper(ENGLISH_MEALS.otherUnits, RUSSIAN_MEALS.otherUnits);
const skipCompoundAdjective = createPhraseSkipper(ENGLISH_COMPOUND_ADJECTIVES);
const skipOverlappingName = createPhraseSkipper(ENGLISH_OVERLAPPING_NAMES);
const skipVerbLookalike = createPhraseSkipper(ENGLISH_VERB_LOOKALIKES);

/** The syntax of `Vocabulary` cannot express these. */
const SEPARATOR_SYMBOLS = [',', '\n', '?'];

/** Reads "at 8 pm", "в 9 утра" or "13:30". */
const readClockTime: Reader<Meaning> = (tokens, start) => {
  const hour = readNumber(tokens, skipClockPrefix(tokens, start));
  if (hour === null) return null;
  const hasMinutes = tokens[hour.end]?.text === ':' && tokens[hour.end + 1]?.gap === '';
  const end = skipClockSuffix(tokens, hasMinutes ? hour.end + 2 : hour.end);
  return end > hour.end ? { value: { kind: 'separator' }, start, end } : null;
};

/** Reads a percentage, which is one word of a name, or a remark. */
const readOtherNumber: Reader<Meaning> = (tokens, start) => {
  const number = readNumber(tokens, start);
  if (number === null) return null;
  const afterPercent = skipPercent(tokens, number.end);
  if (afterPercent > number.end) return { value: { kind: 'word' }, start, end: afterPercent };
  // The lean share of mince: "93/7".
  if (tokens[number.end]?.gap === '/' && number.value + (tokens[number.end]?.value ?? 0) === 100)
    return { value: { kind: 'word' }, start, end: number.end + 1 };
  const end = skipOtherUnit(tokens, number.end);
  return end > number.end ? { value: { kind: 'remark' }, start, end } : null;
};

const readWordOutsideNames: typeof readFunctionWord = (tokens, start) => {
  const word = readFunctionWord(tokens, start);
  const overlapsName = word !== null && skipOverlappingName(tokens, word.end - 1) > word.end;
  return overlapsName ? readFunctionWord(tokens.slice(0, word.end - 1), start) : word;
};

function readElement(
  tokens: readonly Token[],
  start: number,
  previousElements: readonly MealElement[],
): MealElement {
  if (SEPARATOR_SYMBOLS.includes(tokens[start]?.text ?? '')) {
    const isLink = tokens[start]?.text === ',' && isInWeighedDish(previousElements);
    return { value: { kind: isLink ? 'comma' : 'separator' }, start, end: start + 1 };
  }
  if (isCodeNumber(tokens, start + 1)) return { value: { kind: 'word' }, start, end: start + 2 };

  const compoundEnd = skipCompoundAdjective(tokens, start);
  if (compoundEnd > start) return { value: { kind: 'word' }, start, end: compoundEnd };
  if (skipVerbLookalike(tokens, start) > start && previousElements.at(-1)?.value.kind !== 'filler')
    return { value: { kind: 'word' }, start, end: start + 1 };
  // The restaurant in "KFC 2 wings" is not a food of its own.
  const chainEnd = skipChain(tokens, start);
  if (chainEnd > start) {
    const precedesCount =
      readNumber(tokens, chainEnd) !== null &&
      !isWeight(readQuantity(tokens, chainEnd)?.value ?? null) &&
      previousElements.at(-1)?.value.kind !== 'word';
    return { value: { kind: precedesCount ? 'filler' : 'word' }, start, end: chainEnd };
  }

  const numeric =
    readClockTime(tokens, start) ??
    readOtherNumber(tokens, start) ??
    readEggCount(tokens, start) ??
    readDiameter(tokens, start) ??
    readMealQuantity(tokens, start, previousElements);
  const functionWord = readWordOutsideNames(tokens, start);
  if (functionWord !== null && functionWord.end > (numeric?.end ?? start)) {
    if (functionWord.value !== 'without') return { ...functionWord, value: { kind: functionWord.value } };
    return {
      value: { kind: 'qualifier' },
      start,
      end: readExclusion(tokens, start)?.end ?? functionWord.end,
    };
  }
  const kind = tokens[start]?.kind === 'symbol' ? 'filler' : 'word';
  return numeric ?? { value: { kind }, start, end: start + 1 };
}

/** Gives every token a meaning. Each of `spans`, which have been read already, becomes a separator. */
export function scanMeal(tokens: readonly Token[], spans: readonly Span<unknown>[]): MealElement[] {
  const maskedTokens = [...tokens];
  const separator: Token = { kind: 'symbol', text: ';', stem: ';', value: null, source: ';', gap: '' };
  for (const { start, end } of spans) maskedTokens.fill(separator, start, end);

  const elements: MealElement[] = [];
  for (let start = 0; start < tokens.length;) {
    const element = readElement(maskedTokens, start, elements);
    elements.push(element);
    start = element.end;
  }
  return elements.filter((element) => element.value.kind !== 'filler');
}
