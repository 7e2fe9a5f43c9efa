import { combinations, range, sortBy, uniqBy } from 'es-toolkit';

import { type FoodMatcher, MIN_NAME_QUALITY } from './foodMatcher';
import type { NameWord } from './groupItems';
import type { DraftLine } from './mealDraft';
import { isRussianAdjective } from './splitNames';
import { ENGLISH_VAGUE_HEADS } from './vocabulary/english';
import type { FoodMatch } from '../food/search/findMatches';
import { isRussianWord, splitWords } from '../language/normalizeText';
import { createPhraseSkipper } from '../language/phraseReader';

export type Identification = Pick<DraftLine, 'food' | 'alternatives' | 'isApproximate'>;

const MAX_ALTERNATIVE_COUNT = 4;
/** Leaves room among the alternatives for another kind of match. */
const MAX_LEADING_MATCH_COUNT = 3;
const MAX_FOOD_WORD_COUNT = 24;
const MAX_MODIFIER_COUNT = 3;
/** Below this quality, a food has the words only in passing: "hello" in "Hello Kitty candies". */
const MIN_DESCRIPTION_QUALITY = 0.79;
const MAX_ENERGY_RATIO = 2;

const skipVagueHead = createPhraseSkipper(ENGLISH_VAGUE_HEADS);

function isName(match: FoodMatch): boolean {
  return match.quality >= MIN_NAME_QUALITY;
}

function isDescribed(match: FoodMatch): boolean {
  return match.quality >= MIN_DESCRIPTION_QUALITY;
}

function namesBrand(words: readonly NameWord[], { food }: FoodMatch): boolean {
  const texts = words.map((word) => word.tokens[0]?.text);
  return (
    words.length > 1 &&
    food.brand !== undefined &&
    splitWords(food.brand).every((text) => texts.includes(text))
  );
}

/** A packaged food with far more energy than its everyday kind is sold dry or concentrated, and not eaten so. */
function isReadyToEat({ food }: FoodMatch, everydayMatch: FoodMatch | undefined): boolean {
  return (
    food.group !== 'branded' ||
    food.per100.kcal <= MAX_ENERGY_RATIO * (everydayMatch?.food.per100.kcal ?? Infinity)
  );
}

/** Gives a product without portions those of its everyday kind, so that it can be counted. */
function addPortions(match: FoodMatch, everydayMatch: FoodMatch | undefined): FoodMatch {
  if (match.food.portions.length > 0 || everydayMatch === undefined) return match;
  return { ...match, food: { ...match.food, portions: everydayMatch.food.portions } };
}

/** Lists `words` by how likely each is to say what the food is: Russian nouns from the left, others from the right. */
function listHeads(words: readonly NameWord[]): NameWord[] {
  const heads = words.filter((word) => word.tokens[0]?.kind === 'word');
  if (heads.some((word) => isRussianWord(word.tokens[0]?.text ?? '')))
    return sortBy(heads, [(word) => Number(isRussianAdjective(word))]);
  return sortBy(heads.reverse(), [(word) => skipVagueHead(word.tokens, 0)]);
}

/** Returns the matches of the longest everyday name that is left when some of `words` are removed. */
async function matchSubset(words: readonly NameWord[], matcher: FoodMatcher): Promise<FoodMatch[]> {
  for (const head of listHeads(words)) {
    if ((await matcher.matchEveryday([head])).length === 0) continue;
    const modifiers: NameWord[] = [];
    for (const word of words) {
      const pair = words.filter((other) => other === word || other === head);
      if (word !== head && (await matcher.matchEveryday(pair)).length > 0) modifiers.push(word);
    }
    for (const size of range(MAX_MODIFIER_COUNT, -1, -1)) {
      for (const subset of combinations(modifiers.slice(-MAX_MODIFIER_COUNT), size)) {
        const matches = await matcher.matchEveryday(
          words.filter((word) => word === head || subset.includes(word)),
        );
        if (matches.some(size === 0 ? isDescribed : isName)) return matches;
      }
    }
  }
  return [];
}

function createIdentification(matches: readonly FoodMatch[], isApproximate: boolean): Identification | null {
  const [food, ...others] = uniqBy(
    matches.map((match) => match.food),
    ({ id }) => id,
  );
  return food === undefined
    ? null
    : { food, alternatives: others.slice(0, MAX_ALTERNATIVE_COUNT), isApproximate };
}

/** Identifies a food such as "tuna in olive oil" or "chicken and avocado wrap", whose whole text is not a name. */
async function identifyLinkedFood(
  leftWords: readonly NameWord[],
  rightWords: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<Identification | null> {
  const link = rightWords[0]?.link;
  if (link === 'qualifier') return identifyFood(leftWords, matcher);

  const shortenedMatches = await matcher.matchEveryday([...leftWords, ...rightWords.slice(-1)]);
  if (shortenedMatches.some(isDescribed)) return createIdentification(shortenedMatches, true);

  const left = await identifyFood(leftWords, matcher);
  if (left !== null && link !== 'and') return { ...left, isApproximate: true };
  // Only an everyday food counts here, since "went to McDonald's" names none.
  const right = await identifyFood(rightWords, matcher);
  const identification = right?.food.group === 'everyday' || link === 'and' ? (right ?? left) : null;
  return identification === null ? null : { ...identification, isApproximate: true };
}

/** Returns the food that `words` describe, or null when none of them names a food. */
export async function identifyFood(
  words: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<Identification | null> {
  if (matcher.isExhausted() || words.length > MAX_FOOD_WORD_COUNT) return null;
  if (words.every((word) => word.tokens[0]?.kind !== 'word')) return null;
  const everydayMatches = await matcher.matchEveryday(words);
  if (everydayMatches.some(isName)) return createIdentification(everydayMatches, false);

  const linkIndex = words.findLastIndex((word) => word.link !== null);
  if (linkIndex > 0) return identifyLinkedFood(words.slice(0, linkIndex), words.slice(linkIndex), matcher);
  if (everydayMatches.some(isDescribed)) return createIdentification(everydayMatches, true);

  const allMatches = await matcher.matchAll(words);
  const subsetMatches = await matchSubset(words, matcher);
  const productMatches = allMatches.filter(
    (match) => namesBrand(words, match) || (isName(match) && isReadyToEat(match, subsetMatches[0])),
  );
  if (productMatches.length > 0)
    return createIdentification(
      [
        ...productMatches
          .slice(0, MAX_LEADING_MATCH_COUNT)
          .map((match) => addPortions(match, subsetMatches[0])),
        ...subsetMatches,
      ],
      false,
    );
  if (subsetMatches.length > 0)
    return createIdentification([...subsetMatches.slice(0, MAX_LEADING_MATCH_COUNT), ...allMatches], true);

  const describedMatches = allMatches.filter(
    (match) => isDescribed(match) || (words.length > 1 && match.food.group !== 'branded'),
  );
  if (describedMatches.length > 0 || words.length === 1) return createIdentification(describedMatches, true);
  const leastLikelyHead = listHeads(words).at(-1);
  const identification = await identifyFood(
    words.filter((word) => word !== leastLikelyHead),
    matcher,
  );
  return identification === null || identification.food.group === 'branded'
    ? null
    : { ...identification, isApproximate: true };
}
