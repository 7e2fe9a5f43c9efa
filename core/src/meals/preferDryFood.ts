import type { FoodMatcher } from './foodMatcher';
import type { Identification } from './identifyFood';
import { listTokens, type NameWord } from './nameWord';
import { ENGLISH_MEALS } from './vocabulary/english';
import { RUSSIAN_MEALS } from './vocabulary/russian';
import { getDefaultAmount } from '../food/amount';
import type { FoodArtName } from '../food/foodArt';
import { createPhraseReader } from '../language/phraseReader';
import { findSpans } from '../language/reader';

/** The foods that absorb water as they cook. */
const STAPLE_ARTS: readonly FoodArtName[] = ['rice', 'grain', 'bowl', 'pasta', 'noodles', 'beans'];
/** Nobody serves less than this share of a cooked portion, so such a weight was taken before cooking. */
const MAX_DRY_SHARE_OF_PORTION = 0.22;
const MIN_DRY_ENERGY_RATIO = 2;
const DRY_WORD: NameWord = { text: 'dry', tokens: [], link: null, linkText: '' };

const readState = createPhraseReader([ENGLISH_MEALS.states, RUSSIAN_MEALS.states]);

/** Swaps a cooked staple for the dry one in "raw chickpeas" and "50 г овсянки". `grams` is a stated weight. */
export async function preferDryFood(
  identification: Identification,
  words: readonly NameWord[],
  grams: number,
  matcher: FoodMatcher,
): Promise<Identification> {
  const { food, alternatives } = identification;
  const states = findSpans(listTokens(words), readState).map((span) => span.value);
  const isDry =
    states.includes('uncooked') || grams <= MAX_DRY_SHARE_OF_PORTION * getDefaultAmount(food.portions).grams;
  if (food.group !== 'everyday' || !STAPLE_ARTS.includes(food.art) || !isDry || states.includes('cooked'))
    return identification;

  const [plainName = ''] = food.name.en.split(/,| with /);
  const matches = await matcher.matchEveryday([{ ...DRY_WORD, text: plainName }, DRY_WORD]);
  const dryFood = matches.find(
    (match) => match.food.per100.kcal >= MIN_DRY_ENERGY_RATIO * food.per100.kcal,
  )?.food;
  if (dryFood === undefined) return identification;
  return {
    food: dryFood,
    alternatives: [food, ...alternatives.filter(({ id }) => id !== dryFood.id)],
    isApproximate: true,
  };
}
