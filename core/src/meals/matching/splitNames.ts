import { continuesFood } from './continuesFood';
import type { FoodMatcher } from './foodMatcher';
import { isNameOf } from './isNameOf';
import type { FoodArtName } from '../../food/foodArt';
import { foldCase } from '../../language/normalizeText';
import { isModifier, isRussian, isRussianAdjective, type NameWord } from '../syntax/nameWord';

export interface Segment {
  words: NameWord[];
  /** The art of the personal or everyday food whose name the words contain, or null without one. */
  art: FoodArtName | null;
}

const MAX_NAME_WORD_COUNT = 6;
/** Subtracted for each name, so that one long name beats two short ones of slightly better quality. */
const SEGMENT_PENALTY = 0.3;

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
    offerSegment(start, { words: [word], art: null }, 0);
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
        { words: nameWords, art: match.food.art },
        match.quality * nameWords.length - SEGMENT_PENALTY,
      );
    }
  }
  return bestByEnd[words.length]?.segments ?? [];
}

/** Whether an unknown word beside a Russian food is its brand, where an unknown food could also stand: "йогурт активиа". */
async function isBrandedFood(previous: Segment, next: Segment, matcher: FoodMatcher): Promise<boolean> {
  const words = [...previous.words, ...next.words];
  const [brandWord] = previous.art === null ? previous.words : next.words;
  const hasOneName = (previous.art === null) !== (next.art === null);
  if (!hasOneName || next.words[0]?.link !== null || !isRussian(words) || isRussianAdjective(brandWord))
    return false;
  const matches = await matcher.matchAll(words);
  // A dictated list is more likely than a brand before the food, unless a product has that brand.
  return matches.some(
    ({ food }) =>
      previous.art !== null || foldCase(food.brand ?? '').includes(foldCase(brandWord?.text ?? '')),
  );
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
        (await isBrandedFood(previous, segment, matcher)))
    ) {
      previous.words.push(...segment.words);
      // The dish is the first name in Russian, and the last in English.
      previous.art = isRussian(previous.words)
        ? (previous.art ?? segment.art)
        : (segment.art ?? previous.art);
    } else {
      foods.push({ ...segment, words: [...segment.words] });
    }
  }
  return foods;
}
