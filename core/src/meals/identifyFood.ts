import { uniqBy } from 'es-toolkit';

import { type FoodMatcher, isDescribed, isName, isSpelledCorrectly } from './foodMatcher';
import { listHeads, matchSubset } from './matchSubset';
import type { DraftLine } from './mealDraft';
import type { NameWord } from './nameWord';
import type { FoodMatch } from '../food/search/findMatches';
import { splitWords } from '../language/normalizeText';

export type Identification = Pick<DraftLine, 'food' | 'alternatives' | 'isApproximate'>;

const MAX_ALTERNATIVE_COUNT = 4;
/** Leaves room among the alternatives for another kind of match. */
const MAX_LEADING_MATCH_COUNT = 3;
const MAX_FOOD_WORD_COUNT = 24;
const MAX_KCAL_DIFFERENCE_PER_100 = 80;

function namesBrand(words: readonly NameWord[], { food }: FoodMatch): boolean {
  const texts = words.map((word) => word.tokens[0]?.text);
  return (
    words.length > 1 &&
    food.brand !== undefined &&
    splitWords(food.brand).every((text) => texts.includes(text))
  );
}

/** A packaged food whose energy is far from its everyday kind's is sold dry or concentrated, or is mislabelled. */
function hasPlausibleEnergy({ food }: FoodMatch, everydayMatch: FoodMatch | undefined): boolean {
  if (food.group !== 'branded' || everydayMatch === undefined) return true;
  return Math.abs(food.per100.kcal - everydayMatch.food.per100.kcal) <= MAX_KCAL_DIFFERENCE_PER_100;
}

/** Gives a product without portions those of its everyday kind, so that it can be counted. */
function addPortions(match: FoodMatch, everydayMatch: FoodMatch | undefined): FoodMatch {
  if (match.food.portions.length > 0 || everydayMatch === undefined) return match;
  return { ...match, food: { ...match.food, portions: everydayMatch.food.portions } };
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

function markApproximate(identification: Identification | null): Identification | null {
  return identification === null ? null : { ...identification, isApproximate: true };
}

/** Identifies a food such as "tuna in olive oil" or "chicken and avocado wrap", whose whole text is not a name. */
async function identifyLinkedFood(
  leftWords: readonly NameWord[],
  rightWords: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<Identification | null> {
  const link = rightWords[0]?.link;
  if (link === 'qualifier') return identifyFood(leftWords, matcher);

  // Adjectives in a row describe one food, as they would without the link.
  if (link === 'and' || link === 'comma') {
    const identification = await identifyFood(
      [...leftWords, ...rightWords.map((word) => ({ ...word, link: null, linkText: '' }))],
      matcher,
    );
    return markApproximate(identification);
  }

  const shortenedMatches = await matcher.matchEveryday([...leftWords, ...rightWords.slice(-1)]);
  if (shortenedMatches.some((match) => isDescribed(leftWords, match)))
    return createIdentification(shortenedMatches, true);

  const left = await identifyFood(leftWords, matcher);
  if (left !== null) return markApproximate(left);
  // Only an everyday food counts here, since "went to McDonald's" names none.
  const right = await identifyFood(rightWords, matcher);
  return right?.food.group === 'everyday' ? markApproximate(right) : null;
}

/** Identifies unlinked `words` that no everyday food has all of: as a product, or else by some of them. */
async function identifyRareFood(
  words: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<Identification | null> {
  const allMatches = await matcher.matchAll(words);
  const subsetMatches = await matchSubset(words, matcher);
  const [everydayMatch] = subsetMatches;
  const productMatches = allMatches
    .filter(
      (match) => namesBrand(words, match) || (isName(match) && hasPlausibleEnergy(match, everydayMatch)),
    )
    .slice(0, MAX_LEADING_MATCH_COUNT)
    .map((match) => addPortions(match, everydayMatch));
  if (productMatches.length > 0) return createIdentification([...productMatches, ...subsetMatches], false);
  if (everydayMatch !== undefined) {
    return createIdentification([...subsetMatches.slice(0, MAX_LEADING_MATCH_COUNT), ...allMatches], true);
  }

  const describedMatches = allMatches.filter(
    (match) => isDescribed(words, match) || (words.length > 1 && match.food.group !== 'branded'),
  );
  if (describedMatches.length > 0 || words.length === 1) return createIdentification(describedMatches, true);

  const leastLikelyHead = listHeads(words).at(-1);
  const identification = await identifyFood(
    words.filter((word) => word !== leastLikelyHead),
    matcher,
  );
  return identification?.food.group === 'branded' ? null : markApproximate(identification);
}

/** Returns the food that `words` describe, or null when none of them names a food. */
export async function identifyFood(
  words: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<Identification | null> {
  if (matcher.isExhausted() || words.length > MAX_FOOD_WORD_COUNT) return null;
  if (words.every((word) => word.tokens[0]?.kind !== 'word')) return null;
  const everydayMatches = await matcher.matchEveryday(words);
  if (everydayMatches.some(isName)) {
    const isMisspelled = words.length === 1 && !everydayMatches.some(isSpelledCorrectly);
    return createIdentification(everydayMatches, isMisspelled);
  }

  const linkIndex = words.findLastIndex((word) => word.link !== null);
  if (linkIndex > 0) return identifyLinkedFood(words.slice(0, linkIndex), words.slice(linkIndex), matcher);
  const describedMatches = everydayMatches.filter((match) => isDescribed(words, match));
  return createIdentification(describedMatches, true) ?? identifyRareFood(words, matcher);
}
