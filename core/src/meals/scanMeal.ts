import { ENGLISH_COMPOUND_ADJECTIVES, ENGLISH_MEALS, ENGLISH_VERB_LOOKALIKES } from './vocabulary/english';
import type { FunctionWord } from './vocabulary/mealGrammar';
import { RUSSIAN_MEALS } from './vocabulary/russian';
import { isRussianWord } from '../language/normalizeText';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
import type { Reader, Span } from '../language/reader';
import { readNumber, skipArticle } from '../language/readNumber';
import {
  GRAMS_PER_UNIT,
  isCodeNumber,
  isMeasureUnit,
  type Quantity,
  readQuantity,
  skipPercent,
} from '../language/readQuantity';
import type { Token } from '../language/tokenize';

export interface MealQuantity extends Quantity {
  /** Whether it opens an English noun phrase, as in "200 g of rice" and "a 200 g steak". */
  isPartitive: boolean;
  /** Whether it multiplies the other quantity of its food: "по 80 г", "30 g each" or "x2". */
  isFactor: boolean;
  /** Whether it weighs a dish together with what the dish comes with: "a 300 g burger with cheese", "weighing 300 g". */
  isTotal: boolean;
}

/** A `remark` is a number of something other than food: "300 kcal". */
export type Meaning =
  | { kind: Exclude<FunctionWord, 'without'> | 'word' | 'remark' }
  | { kind: 'quantity'; quantity: MealQuantity };
export type MealElement = Span<Meaning>;

export const readFunctionWord = createPhraseReader([
  ENGLISH_MEALS.functionWords,
  RUSSIAN_MEALS.functionWords,
]);
const skipFactorPrefix = createPhraseSkipper(ENGLISH_MEALS.perItemPrefixes, RUSSIAN_MEALS.perItemPrefixes);
const skipFactorSuffix = createPhraseSkipper(ENGLISH_MEALS.perItemSuffixes, RUSSIAN_MEALS.perItemSuffixes);
const skipTotalPrefix = createPhraseSkipper(ENGLISH_MEALS.totalPrefixes, RUSSIAN_MEALS.totalPrefixes);
export const skipChain = createPhraseSkipper(ENGLISH_MEALS.chains, RUSSIAN_MEALS.chains);
const skipClockPrefix = createPhraseSkipper(ENGLISH_MEALS.clockPrefixes, RUSSIAN_MEALS.clockPrefixes);
const skipClockSuffix = createPhraseSkipper(ENGLISH_MEALS.clockSuffixes, RUSSIAN_MEALS.clockSuffixes);
const skipOtherUnit = createPhraseSkipper(ENGLISH_MEALS.otherUnits, RUSSIAN_MEALS.otherUnits);
const skipAdditive = createPhraseSkipper(ENGLISH_MEALS.additives, RUSSIAN_MEALS.additives);
const skipCompoundAdjective = createPhraseSkipper(ENGLISH_COMPOUND_ADJECTIVES);
const skipVerbLookalike = createPhraseSkipper(ENGLISH_VERB_LOOKALIKES);
const skipEggDish = createPhraseSkipper(ENGLISH_MEALS.eggDishes, RUSSIAN_MEALS.eggDishes);
const skipEgg = createPhraseSkipper(ENGLISH_MEALS.egg, RUSSIAN_MEALS.egg);

/** What one egg weighs in a dish, with its share of milk or fat. */
const DISH_GRAMS_PER_EGG = 55;
/** "1.5 bananas" is a count, and "23.5 tomatoes" is not. */
const MAX_DECIMAL_COUNT = 5;
/** The syntax of `Vocabulary` cannot express these. */
const SEPARATOR_SYMBOLS = [',', '\n', '?'];
const NAME_KINDS: readonly Meaning['kind'][] = ['word', 'comma', 'filler'];
const DISH_KINDS: readonly Meaning['kind'][] = [...NAME_KINDS, 'with', 'and'];

/** Whether `quantity` is a stated weight or volume. */
export function isWeight(quantity: Quantity | null): boolean {
  return getStatedGrams(quantity) !== null;
}

/** Returns the grams of a stated weight or volume, or null for any other `quantity`. */
export function getStatedGrams(quantity: Quantity | null): number | null {
  if (quantity === null || !isMeasureUnit(quantity.unit) || quantity.notation === 'implied') return null;
  return quantity.value * GRAMS_PER_UNIT[quantity.unit];
}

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
  const end = skipOtherUnit(tokens, number.end);
  return end > number.end ? { value: { kind: 'remark' }, start, end } : null;
};

/** Returns the index after what "without" applies to: a list of additives, or else one word. */
function skipExcluded(tokens: readonly Token[], start: number): number {
  let end = skipAdditive(tokens, start);
  if (end === start) return tokens[start]?.kind === 'word' ? start + 1 : start;
  for (;;) {
    const conjunction = readFunctionWord(tokens, end);
    const continuesList = conjunction?.value === 'and' || conjunction?.value === 'description';
    if (!continuesList || skipAdditive(tokens, conjunction.end) === conjunction.end) return end;
    end = skipAdditive(tokens, conjunction.end);
  }
}

/** Whether an amount right after a word belongs to the name: "молоко 3,2", "творог 5 200 г" or "poke bowl". */
function continuesName(tokens: readonly Token[], { value, start, end }: Span<Quantity>): boolean {
  if (value.notation === 'implied') {
    const hasArticle = skipArticle(tokens, start) > start;
    return !hasArticle && tokens[end - 1]?.text !== 'of' && !isRussianWord(tokens[start]?.text ?? '');
  }
  if (value.unit !== null || value.notation !== 'digits') return false;
  const isDecimal = end === start + 1 && value.value > 1 && !Number.isInteger(value.value);
  return isDecimal || isWeight(readQuantity(tokens, end)?.value ?? null);
}

/** Reads the eggs of "3 egg omelette" or "омлет из трёх яиц" as the weight of the dish. */
const readEggCount: Reader<Meaning> = (tokens, start) => {
  const link = skipEggDish(tokens, start - 1) === start ? readFunctionWord(tokens, start) : null;
  const followsDish = link?.value === 'description' || link?.value === 'with';
  const count = readNumber(tokens, followsDish ? link.end : skipArticle(tokens, start));
  if (count === null) return null;
  const end = skipEgg(tokens, count.end);
  const precedesDish =
    tokens[count.end]?.text === ENGLISH_MEALS.egg &&
    [end, end + 1].some((index) => skipEggDish(tokens, index) > index);
  if (end === count.end || !(followsDish || precedesDish)) return null;
  const quantity: MealQuantity = {
    value: count.value * DISH_GRAMS_PER_EGG,
    unit: 'g',
    size: null,
    notation: 'words',
    isPartitive: false,
    isFactor: followsDish,
    isTotal: false,
  };
  return { value: { kind: 'quantity', quantity }, start, end };
};

/** Whether only elements of `kinds` have followed a weight such as "200 g of". */
function followsWeight(previousElements: readonly MealElement[], kinds: readonly Meaning['kind'][]): boolean {
  const opening = previousElements.findLast(({ value }) =>
    value.kind === 'quantity' ? value.quantity.notation !== 'implied' : !kinds.includes(value.kind),
  )?.value;
  return opening?.kind === 'quantity' && opening.quantity.isPartitive && isWeight(opening.quantity);
}

/** Whether a bare number continues a list of weights: "40 g of ham, 2.5 of butter". */
function omitsGrams(
  tokens: readonly Token[],
  { value, start, end }: Span<Quantity>,
  previousElements: readonly MealElement[],
): boolean {
  const previous = previousElements.findLast((element) => element.value.kind === 'quantity')?.value;
  const followsGrams =
    previous?.kind === 'quantity' && previous.quantity.unit === 'g' && previous.quantity.isPartitive;
  const isDecimal = tokens[start]?.text.includes('.') === true && value.value > MAX_DECIMAL_COUNT;
  return (
    followsGrams &&
    value.notation === 'digits' &&
    (isDecimal || (tokens[end - 1]?.text === 'of' && value.value > 1))
  );
}

function readMealQuantity(
  tokens: readonly Token[],
  start: number,
  previousElements: readonly MealElement[],
): MealElement | null {
  const afterPrefix = skipFactorPrefix(tokens, start);
  const afterTotalPrefix = skipTotalPrefix(tokens, afterPrefix);
  const span = readQuantity(tokens, afterTotalPrefix);
  if (span === null) return null;
  const followsWord = previousElements.at(-1)?.value.kind === 'word';
  if (followsWord && continuesName(tokens, span)) return null;

  // The bare number in "20 g of type 500 flour" is part of the name.
  const isBareNumber = span.end === start + 1 && tokens[start]?.kind === 'number';
  const precedesPlural = tokens[span.end]?.text !== tokens[span.end]?.stem;
  if (followsWord && followsWeight(previousElements, NAME_KINDS) && isBareNumber && !precedesPlural)
    return null;

  const end = skipFactorSuffix(tokens, span.end);
  const hasArticle = tokens[start + 1]?.kind === 'number' && skipArticle(tokens, start) > start;
  const isPartitive = tokens[end - 1]?.text === 'of' || hasArticle;
  const quantity = {
    ...span.value,
    unit: span.value.unit ?? (omitsGrams(tokens, span, previousElements) ? 'g' : null),
    isPartitive,
    isFactor: afterPrefix > start || end > span.end,
    isTotal: afterTotalPrefix > afterPrefix || hasArticle,
  };
  // "2x eggs" has the sign after the count.
  const afterSign = skipFactorPrefix(tokens, end);
  return {
    value: { kind: 'quantity', quantity },
    start,
    end: readQuantity(tokens, afterSign) === null ? afterSign : end,
  };
}

function readElement(
  tokens: readonly Token[],
  start: number,
  previousElements: readonly MealElement[],
): MealElement {
  if (SEPARATOR_SYMBOLS.includes(tokens[start]?.text ?? '')) {
    const isLink = tokens[start]?.text === ',' && followsWeight(previousElements, DISH_KINDS);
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
      readNumber(tokens, chainEnd) !== null && previousElements.at(-1)?.value.kind !== 'word';
    return { value: { kind: precedesCount ? 'filler' : 'word' }, start, end: chainEnd };
  }

  const numeric =
    readClockTime(tokens, start) ??
    readOtherNumber(tokens, start) ??
    readEggCount(tokens, start) ??
    readMealQuantity(tokens, start, previousElements);
  const functionWord = readFunctionWord(tokens, start);
  if (functionWord !== null && functionWord.end > (numeric?.end ?? start)) {
    if (functionWord.value !== 'without') return { ...functionWord, value: { kind: functionWord.value } };
    return { value: { kind: 'qualifier' }, start, end: skipExcluded(tokens, functionWord.end) };
  }
  const kind = tokens[start]?.kind === 'symbol' ? 'filler' : 'word';
  return numeric ?? { value: { kind }, start, end: start + 1 };
}

/** Gives every token a meaning. Each of `occasions`, which name a day or a slot, becomes a separator. */
export function scanMeal(tokens: readonly Token[], occasions: readonly Span<unknown>[]): MealElement[] {
  const maskedTokens = [...tokens];
  const separator: Token = { kind: 'symbol', text: ';', stem: ';', value: null, source: ';', gap: '' };
  for (const { start, end } of occasions) maskedTokens.fill(separator, start, end);

  const elements: MealElement[] = [];
  for (let start = 0; start < tokens.length;) {
    const element = readElement(maskedTokens, start, elements);
    elements.push(element);
    start = element.end;
  }
  return elements.filter((element) => element.value.kind !== 'filler');
}
