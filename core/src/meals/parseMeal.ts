import { MAX_MEAL_TEXT_LENGTH } from './mealDraft';
import { applySelfCorrections, readSelfCorrection } from './syntax/applySelfCorrections';
import { distributeWeights } from './syntax/distributeWeights';
import { expandAbbreviations } from './syntax/expandAbbreviations';
import { findPreferenceSpans, isInSameSentence } from './syntax/findPreferenceSpans';
import { findUneatenSpans, type RetractedStems } from './syntax/findUneatenSpans';
import { groupItems, type MealItem } from './syntax/groupItems';
import { mergeGlosses } from './syntax/mergeGlosses';
import { mergeModifiers } from './syntax/mergeModifiers';
import { readShare, type Share } from './syntax/readShare';
import { removeMarkup } from './syntax/removeMarkup';
import { scanMeal } from './syntax/scanMeal';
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

const skipQuestionOpener = createPhraseSkipper(ENGLISH_MEALS.questionOpeners, RUSSIAN_MEALS.questionOpeners);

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

/** Returns the span that applies to `item`. A message puts all of `spans` before their foods, or all after. */
function selectValue<Value>(spans: readonly Span<Value>[], item: MealItem, lastItem: MealItem): Value | null {
  const comesAfterFoods = spans.some((span) => span.start > lastItem.start);
  const span = comesAfterFoods
    ? spans.find(({ start }) => start > item.start)
    : spans.findLast(({ start }) => start < item.start);
  return (span ?? spans[0])?.value ?? null;
}

/** Splits `text` into items without a catalogue. Returns null for a question, a wish or a preference. */
export function parseMeal(text: string, locale: Locale, today: LocalDate): ParsedMeal | null {
  const tokens = expandAbbreviations(tokenizeMessage(text, locale));
  if (isQuestion(tokens)) return null;

  const { days, slots, dayParts } = findOccasionSpans(tokens, today);
  const preferences = findPreferenceSpans(tokens);
  const retractions = findUneatenSpans(tokens);
  const shares = excludeOverlaps(findSpans(tokens, readShare), retractions);
  const selfCorrections = findSpans(tokens, readSelfCorrection);
  const readSpans = [days, slots, dayParts, preferences, retractions, shares, selfCorrections].flat();
  const elements = scanMeal(tokens, readSpans);

  // What follows "I'm allergic to nuts." is more about the allergy, unless its own sentence says that it was eaten.
  const mentionsEating = [
    ...slots,
    ...shares,
    ...elements.filter(({ value }) => value.kind === 'eatingVerb'),
  ].some((span) => !preferences.some((preference) => isInSameSentence(tokens, span, preference)));
  if (preferences.length > 0 && !mentionsEating) return null;

  const namedItems = mergeGlosses(mergeModifiers(groupItems(tokens, elements), tokens), tokens);
  const items = distributeWeights(applySelfCorrections(namedItems, selfCorrections, tokens));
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
