import { applySelfCorrections, readSelfCorrection } from './applySelfCorrections';
import { distributeWeights } from './distributeWeights';
import { expandAbbreviations } from './expandAbbreviations';
import { findUneatenSpans, type RetractedStems } from './findUneatenSpans';
import { groupItems, type MealItem } from './groupItems';
import { MAX_MEAL_TEXT_LENGTH } from './mealDraft';
import { readFunctionWord } from './mealElement';
import { mergeGlosses } from './mergeGlosses';
import { mergeModifiers } from './mergeModifiers';
import { readShare, type Share } from './readShare';
import { removeMarkup } from './removeMarkup';
import { scanMeal } from './scanMeal';
import { ENGLISH_MEALS } from './vocabulary/english';
import { RUSSIAN_MEALS } from './vocabulary/russian';
import type { Locale } from '../language/locale';
import { createPhraseSkipper } from '../language/phraseReader';
import { excludeOverlaps, findSpans, type Span } from '../language/reader';
import { findOccasionSpans, type Occasion } from '../language/readOccasion';
import { type Token, tokenizeText } from '../language/tokenize';
import type { LocalDate } from '../time/localDate';

export type DatedItem = MealItem & Occasion;

export interface ParsedMeal {
  tokens: Token[];
  items: DatedItem[];
  retractions: Span<RetractedStems>[];
  shares: Span<Share>[];
  /** Whether the text says that something was eaten, by a verb or a slot. */
  mentionsEating: boolean;
}

const SENTENCE_ENDS = ['.', '!', '\n'];

const skipQuestionOpener = createPhraseSkipper(ENGLISH_MEALS.questionOpeners, RUSSIAN_MEALS.questionOpeners);
const skipNonMealWord = createPhraseSkipper(ENGLISH_MEALS.nonMealWords, RUSSIAN_MEALS.nonMealWords);

/** Throws a RangeError when `text` is longer than `MAX_MEAL_TEXT_LENGTH`. */
export function tokenizeMessage(text: string, locale: Locale): Token[] {
  if (text.length > MAX_MEAL_TEXT_LENGTH) {
    throw new RangeError(
      `text must have at most ${MAX_MEAL_TEXT_LENGTH} characters, received ${text.length}`,
    );
  }
  return tokenizeText(removeMarkup(text).trim(), locale);
}

export function isQuestion(tokens: readonly Token[]): boolean {
  return tokens.at(-1)?.text === '?' || skipQuestionOpener(tokens, 0) > 0;
}

function splitSentences(tokens: readonly Token[]): Token[][] {
  const sentences: Token[][] = [[]];
  for (const token of tokens) {
    sentences.at(-1)?.push(token);
    if (SENTENCE_ENDS.includes(token.text)) sentences.push([]);
  }
  return sentences;
}

/** "Хочу" is a wish, and the longer "хочу добавить" is not. */
function hasNonMealWord(tokens: readonly Token[]): boolean {
  return tokens.some(
    (_, index) => skipNonMealWord(tokens, index) > (readFunctionWord(tokens, index)?.end ?? index),
  );
}

/** Returns the span that applies to `item`. A message puts all of `spans` before their foods, or all after. */
function selectValue<Value>(spans: readonly Span<Value>[], item: MealItem, lastItem: MealItem): Value | null {
  const comesAfterFoods = spans.some((span) => span.start > lastItem.start);
  const span = comesAfterFoods
    ? spans.find(({ start }) => start > item.start)
    : spans.findLast(({ start }) => start < item.start);
  return (span ?? spans[0])?.value ?? null;
}

/** Splits `text` into items without a catalogue. It leaves out a sentence that is a wish or a preference, and returns null for a question. */
export function parseMeal(text: string, locale: Locale, today: LocalDate): ParsedMeal | null {
  const messageTokens = tokenizeMessage(text, locale);
  if (isQuestion(messageTokens)) return null;
  const expandedTokens = expandAbbreviations(messageTokens);
  const tokens = splitSentences(expandedTokens)
    .filter((sentence) => !hasNonMealWord(sentence))
    .flat();

  const { days, slots, dayParts } = findOccasionSpans(tokens, today);
  const retractions = findUneatenSpans(tokens);
  const shares = excludeOverlaps(findSpans(tokens, readShare), retractions);
  const selfCorrections = findSpans(tokens, readSelfCorrection);
  const elements = scanMeal(tokens, [
    ...days,
    ...slots,
    ...dayParts,
    ...retractions,
    ...shares,
    ...selfCorrections,
  ]);
  const namedItems = mergeGlosses(mergeModifiers(groupItems(tokens, elements), tokens), tokens);
  const items = distributeWeights(applySelfCorrections(namedItems, selfCorrections, tokens));
  const mentionsEating =
    slots.length + shares.length > 0 || elements.some((element) => element.value.kind === 'eatingVerb');
  // What follows "I'm allergic to nuts." is more about the allergy, unless it says that something was eaten.
  if (tokens.length < expandedTokens.length && !mentionsEating) return null;

  const slotSpans = slots.length > 0 ? slots : dayParts;
  return {
    tokens,
    items: items.map((item) => {
      const lastItem = items.at(-1) ?? item;
      return {
        ...item,
        date: selectValue(days, item, lastItem),
        slot: selectValue(slotSpans, item, lastItem),
      };
    }),
    retractions,
    shares,
    mentionsEating,
  };
}
