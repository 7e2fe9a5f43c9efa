import type { FoodMatcher } from './foodMatcher';
import { isNameOf, skipCompoundHead } from './isNameOf';
import {
  isFlavorSuffix,
  isModifier,
  isRussian,
  isRussianAdjective,
  listTokens,
  type NameWord,
} from './nameWord';
import { skipChain } from './scanMeal';
import { ENGLISH_ATTRIBUTES, ENGLISH_FILLINGS, ENGLISH_MEALS } from './vocabulary/english';
import { RUSSIAN_FLAVORED_FOODS, RUSSIAN_FLAVORS } from './vocabulary/russian';
import { createPhraseSkipper } from '../language/phraseReader';

export interface Segment {
  words: NameWord[];
  /** Whether the words contain the name of a personal or everyday food. */
  isName: boolean;
}

const MAX_NAME_WORD_COUNT = 6;
/** Subtracted for each name, so that one long name beats two short ones of slightly better quality. */
const SEGMENT_PENALTY = 0.3;

const skipFilledDish = createPhraseSkipper(ENGLISH_MEALS.filledDishes);
export const skipFilling = createPhraseSkipper(ENGLISH_FILLINGS);
const skipAttribute = createPhraseSkipper(ENGLISH_ATTRIBUTES);
const skipFlavoredFood = createPhraseSkipper(RUSSIAN_FLAVORED_FOODS);
const skipFlavor = createPhraseSkipper(RUSSIAN_FLAVORS);

/** Covers as many of `words` as possible with names, by dynamic programming over the end index. */
async function findSegments(
  words: readonly NameWord[],
  matcher: FoodMatcher,
  grams: number | null,
): Promise<Segment[]> {
  const bestByEnd: { score: number; segments: Segment[] }[] = [{ score: 0, segments: [] }];

  function offerSegment(start: number, segment: Segment, segmentScore: number): void {
    const { score, segments } = bestByEnd[start] ?? { score: 0, segments: [] };
    const end = start + segment.words.length;
    if (score + segmentScore > (bestByEnd[end]?.score ?? -1)) {
      bestByEnd[end] = { score: score + segmentScore, segments: [...segments, segment] };
    }
  }

  for (const [start, word] of words.entries()) {
    offerSegment(start, { words: [word], isName: false }, 0);
    if (word.tokens.length === 0) continue;
    for (let end = start + 1; end <= Math.min(words.length, start + MAX_NAME_WORD_COUNT); end++) {
      const nameWords = words.slice(start, end);
      if (nameWords.every(isModifier)) continue;
      const matches = await matcher.matchEveryday(nameWords);
      // One unknown word may still begin a name that is usually written without the space.
      if (matches.length === 0 && nameWords.length > 1) break;
      const match = matches.find((candidate) => isNameOf(nameWords, candidate, grams));
      if (match === undefined) continue;
      offerSegment(
        start,
        { words: nameWords, isName: true },
        match.quality * nameWords.length - SEGMENT_PENALTY,
      );
    }
  }
  return bestByEnd[words.length]?.segments ?? [];
}

/** Whether one of two adjacent words only describes the other: "vanilla whey", "rye and wheat", "йогурт манго". */
function isAttributePair(first: NameWord, second: NameWord): boolean {
  const beginsWithAttribute = skipAttribute(first.tokens, 0) > 0;
  if (second.link === 'and') return beginsWithAttribute && skipAttribute(second.tokens, 0) > 0;
  const endsWithFlavor = skipFlavoredFood(first.tokens, 0) > 0 && skipFlavor(second.tokens, 0) > 0;
  return (
    second.link === null && (beginsWithAttribute || endsWithFlavor || [first, second].some(isFlavorSuffix))
  );
}

/** Whether a name comes before any link or other noun, so that the words up to it describe it: "dry grated breadcrumbs". */
function beginsWithName(segments: readonly Segment[]): boolean {
  const segment = segments.find(
    ({ words, isName }) => isName || words.some((word) => word.link !== null || !isModifier(word)),
  );
  return segment?.isName === true && segment.words[0]?.link === null;
}

/** Whether `next` says more about the food that `previous` began, by the word order of its language. */
function continuesFood(previous: Segment, next: Segment, laterSegments: readonly Segment[]): boolean {
  const [following] = laterSegments;
  const link = next.words[0]?.link ?? null;
  if (link === 'description' || link === 'qualifier') return true;

  const [lastWord, nextWord] = [previous.words.at(-1), next.words[0]];
  if (lastWord !== undefined && nextWord !== undefined && isAttributePair(lastWord, nextWord)) return true;

  const lastToken = lastWord?.tokens.at(-1);
  const nextTokens = listTokens(next.words);
  if (lastToken === undefined) return false;
  // The bread of "a ham sandwich on rye" is part of the sandwich.
  if (link === 'with')
    return (
      next.words[0]?.linkText === 'on' && previous.words.some((word) => word.tokens[0]?.stem === 'sandwich')
    );
  const previousTokens = listTokens(previous.words);
  if (link === null && skipChain(previousTokens, 0) === previousTokens.length) return true;
  if (link === 'and') {
    const [, headWord] = [...next.words, ...(following?.words ?? [])];
    return (
      skipFilling([lastToken], 0) > 0 && headWord?.link === null && skipFilledDish(headWord.tokens, 0) > 0
    );
  }
  const precedesName = beginsWithName(laterSegments);
  if (nextTokens[0]?.kind === 'number' && !next.isName) return true;

  if (isRussian(previous.words)) {
    if (!previous.isName) return !next.isName || isRussianAdjective(previous.words.at(-1));
    return !next.isName && isRussianAdjective(next.words[0]) && !precedesName;
  }
  if (!previous.isName) return true;
  if (!next.isName) return !precedesName;
  const isFlavor = lastToken.text === lastToken.stem && skipCompoundHead([lastToken], 0) === 0;
  // "Chicken avocado sandwich" and "ham egg and cheese sandwich" are one food.
  const fillingTokens = [lastToken, ...nextTokens, ...listTokens(following?.words ?? [])];
  const dishIndex = fillingTokens.findIndex((token) => skipFilling([token], 0) === 0);
  const listsFillings =
    dishIndex > 1 &&
    skipFilledDish(fillingTokens, dishIndex) > dishIndex &&
    following?.words[0]?.link !== 'with';
  return listsFillings || (isFlavor && skipCompoundHead(nextTokens, 0) > 0);
}

/** Russian puts a brand after the food, where an unknown food could also stand: "йогурт активиа". */
async function isBrandOf(previous: Segment, next: Segment, matcher: FoodMatcher): Promise<boolean> {
  const [word] = next.words;
  const isUnknownNoun = !next.isName && word?.link === null && isRussian([word]) && !isRussianAdjective(word);
  return previous.isName && isUnknownNoun && (await matcher.matchAll([...previous.words, word])).length > 0;
}

/** Splits `words` into the words of each food: "mac and cheese and coke" into two, "борщ хлеб чай" into three. */
export async function splitNames(
  words: readonly NameWord[],
  matcher: FoodMatcher,
  grams: number | null,
): Promise<Segment[]> {
  const segments = await findSegments(words, matcher, grams);
  const foods: Segment[] = [];
  for (const [index, segment] of segments.entries()) {
    const previous = foods.at(-1);
    if (
      previous !== undefined &&
      (continuesFood(previous, segment, segments.slice(index + 1)) ||
        (await isBrandOf(previous, segment, matcher)))
    ) {
      previous.words.push(...segment.words);
      previous.isName ||= segment.isName;
    } else {
      foods.push({ ...segment, words: [...segment.words] });
    }
  }
  return foods;
}
