import { isWeight, type MealElement, type MealQuantity, type Meaning, readFunctionWord } from './mealElement';
import { isRussianWord } from '../../language/normalizeText';
import { createPhraseSkipper } from '../../language/phraseReader';
import type { Reader, Span } from '../../language/reader';
import { readNumber, skipArticle } from '../../language/readNumber';
import { type Quantity, readQuantity } from '../../language/readQuantity';
import { followsDash, type Token } from '../../language/tokenize';
import { ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

const skipFactorPrefix = createPhraseSkipper(ENGLISH_MEALS.perItemPrefixes, RUSSIAN_MEALS.perItemPrefixes);
const skipFactorSuffix = createPhraseSkipper(ENGLISH_MEALS.perItemSuffixes, RUSSIAN_MEALS.perItemSuffixes);
const skipTotalPrefix = createPhraseSkipper(ENGLISH_MEALS.totalPrefixes, RUSSIAN_MEALS.totalPrefixes);
const skipLengthUnit = createPhraseSkipper(ENGLISH_MEALS.lengthUnits, RUSSIAN_MEALS.lengthUnits);
const skipEggDish = createPhraseSkipper(ENGLISH_MEALS.eggDishes, RUSSIAN_MEALS.eggDishes);
const skipEgg = createPhraseSkipper(ENGLISH_MEALS.egg, RUSSIAN_MEALS.egg);

/** What one egg weighs in a dish, with its share of milk or fat. */
const DISH_GRAMS_PER_EGG = 55;
/** "1.5 bananas" is a count, and "23.5 tomatoes" is not. */
const MAX_DECIMAL_COUNT = 5;
/** The length of "tbsp", the longest unit that is written with a full stop. */
const MAX_ABBREVIATION_LENGTH = 4;
const ONE_FOOD: MealQuantity = {
  value: 1,
  unit: null,
  size: null,
  notation: 'implied',
  isPartitive: false,
  isFactor: false,
  isPerFood: false,
  isTotal: false,
  followsDash: false,
};
const NAME_KINDS: readonly Meaning['kind'][] = ['word', 'comma', 'filler'];
const DISH_KINDS: readonly Meaning['kind'][] = [...NAME_KINDS, 'with', 'and', 'description'];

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
export const readEggCount: Reader<Meaning> = (tokens, start) => {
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
    ...ONE_FOOD,
    value: count.value * DISH_GRAMS_PER_EGG,
    unit: 'g',
    notation: 'words',
    isFactor: followsDish,
  };
  return { value: { kind: 'quantity', quantity }, start, end };
};

/** Reads the size in "a 12 inch pizza" or "пицца 30 см" as one whole food, since its number counts nothing. */
export const readDiameter: Reader<Meaning> = (tokens, start) => {
  const length = readNumber(tokens, skipArticle(tokens, start));
  if (length === null) return null;
  const end = skipLengthUnit(tokens, length.end);
  return end > length.end ? { value: { kind: 'quantity', quantity: ONE_FOOD }, start, end } : null;
};

/** Whether only elements of `kinds` have followed a weight such as "200 g of". */
function followsWeight(previousElements: readonly MealElement[], kinds: readonly Meaning['kind'][]): boolean {
  const opening = previousElements.findLast(({ value }) =>
    value.kind === 'quantity' ? value.quantity.notation !== 'implied' : !kinds.includes(value.kind),
  )?.value;
  return opening?.kind === 'quantity' && opening.quantity.isPartitive && isWeight(opening.quantity);
}

/** Whether a comma after `previousElements` is inside the words of a weighed food. */
export function isInWeighedDish(previousElements: readonly MealElement[]): boolean {
  return followsWeight(previousElements, DISH_KINDS);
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

/** Whether a number without a unit is in a weighed name: "20 g of type 500 flour", "200 g of three cheese pizza". */
function isInWeighedName(
  tokens: readonly Token[],
  { value, start, end }: Span<Quantity>,
  previousElements: readonly MealElement[],
): boolean {
  if (value.unit !== null || end > start + 1 || !followsWeight(previousElements, NAME_KINDS)) return false;
  const previousKind = previousElements.at(-1)?.value.kind;
  if (value.notation === 'words') return previousKind === 'quantity';
  const precedesPlural = tokens[end]?.text !== tokens[end]?.stem;
  return value.notation === 'digits' && previousKind === 'word' && !precedesPlural;
}

/** Returns the index after the full stop of an abbreviated unit in the middle of a sentence: "2 ч.л. сахара". */
function skipUnitStop(tokens: readonly Token[], { value, end }: Span<Quantity>): number {
  const isAbbreviated = value.unit !== null && (tokens[end - 1]?.text.length ?? 0) <= MAX_ABBREVIATION_LENGTH;
  const continuesSentence = /^\p{Ll}/u.test(tokens[end + 1]?.source ?? '');
  return isAbbreviated && tokens[end]?.text === '.' && continuesSentence ? end + 1 : end;
}

/** Reads an amount of food. Returns null for a number that is part of a name. */
export function readMealQuantity(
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
  if (isInWeighedName(tokens, span, previousElements)) return null;

  const afterUnit = skipUnitStop(tokens, span);
  const end = skipFactorSuffix(tokens, afterUnit);
  const isFactor = afterPrefix > start || end > afterUnit;
  const hasArticle = tokens[start + 1]?.kind === 'number' && skipArticle(tokens, start) > start;
  const isPartitive = tokens[end - 1]?.text === 'of' || hasArticle;
  const quantity = {
    ...span.value,
    unit: span.value.unit ?? (omitsGrams(tokens, span, previousElements) ? 'g' : null),
    isPartitive,
    isFactor,
    isPerFood: isFactor && isWeight(span.value),
    isTotal: afterTotalPrefix > afterPrefix || hasArticle,
    followsDash: followsDash(tokens[start]),
  };
  // "2x eggs" has the sign after the count.
  const afterSign = skipFactorPrefix(tokens, end);
  return {
    value: { kind: 'quantity', quantity },
    start,
    end: readQuantity(tokens, afterSign) === null ? afterSign : end,
  };
}
