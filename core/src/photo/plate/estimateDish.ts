import { last, round, sortBy, sumBy, takeWhile, uniq, uniqBy } from 'es-toolkit';

import { getStandardPortionGrams } from './portionEstimate';
import type { Food } from '../../food/food';
import type { FoodCatalog } from '../../food/foodCatalog';
import { type Nutrients, scaleNutrients, sumNutrients } from '../../food/nutrients';
import type { Locale } from '../../language/locale';
import { isRussianWord, splitWords } from '../../language/normalizeText';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_COUNT = 6;
const MATCHES_PER_WORD = 40;
const CLOSEST_FOOD_COUNT = 3;
const MIN_SCORE_RATIO = 0.8;
const HEAD_WORD_SCORE = 1.3;
const MAIN_WORD_SCORE = 1;
// Packaged products are often dry mixes, or only flavoured like the dish.
const IMPORTED_FOOD_FACTOR = 0.4;
// What the photo looks like counts a little less than one word of the name.
const LOOKALIKE_SCORE = 0.8;
// In "pancakes with salmon" the words after the preposition name a lesser part of the dish.
const ADDITION_WORDS = ['with', 'in', 'on', 'с', 'со', 'в', 'из', 'на', 'под', 'по'];
const ADDITION_WORD_SCORE = 0.4;
const EXCLUSION_WORDS = ['without', 'no', 'без'];
const FILLER_WORDS = ['and', 'the', ...ADDITION_WORDS];

export interface DishEstimate extends Pick<Food, 'per100' | 'portions' | 'art'> {
  /** The catalogue foods whose figures were averaged, closest first. */
  closestFoods: Food[];
}

export interface EstimateContext {
  catalog: Pick<FoodCatalog, 'matchFoods'>;
  locale: Locale;
  /** The foods that the dish resembles in the photo, likeliest first. */
  lookalikeFoods: readonly Food[];
}

/** Estimates a dish that the catalogue lacks from its closest dishes, or returns null when nothing is close. */
export async function estimateDish(
  name: string,
  { catalog, locale, lookalikeFoods }: EstimateContext,
): Promise<DishEstimate | null> {
  const wordMatches = await Promise.all(
    listScoredWords(name).map(async ({ word, score }) => {
      const matches = await catalog.matchFoods(word, { locale, limit: MATCHES_PER_WORD });
      return matches.map(({ food }) => ({
        food,
        score: food.group === 'everyday' ? score : IMPORTED_FOOD_FACTOR * score,
      }));
    }),
  );
  const evidence = [
    ...wordMatches.flat(),
    ...lookalikeFoods.map((food) => ({ food, score: LOOKALIKE_SCORE })),
  ];
  const candidates = uniqBy(evidence, ({ food }) => food.id).map(({ food }) => ({
    food,
    score: sumBy(evidence, (item) => (item.food.id === food.id ? item.score : 0)),
  }));
  const [best, ...others] = sortBy(candidates, [({ score }) => -score]).slice(0, CLOSEST_FOOD_COUNT);
  if (best === undefined) return null;

  const closestFoods = [best, ...others.filter(({ score }) => score >= MIN_SCORE_RATIO * best.score)].map(
    ({ food }) => food,
  );
  return {
    per100: averageNutrients(closestFoods),
    portions: [{ unit: 'serving', grams: getStandardPortionGrams(best.food) }],
    art: best.food.art,
    closestFoods,
  };
}

function listScoredWords(name: string): { word: string; score: number }[] {
  const words = uniq(takeWhile(splitWords(name), (word) => !EXCLUSION_WORDS.includes(word)));
  const mainWords = takeWhile(words, (word) => !ADDITION_WORDS.includes(word));
  // English puts the kind of dish last ("chicken wrap"), and Russian menus put it first ("суп куриный").
  const headWord = mainWords.some(isRussianWord) ? mainWords[0] : last(mainWords);
  const scoreWord = (word: string): number => {
    if (word === headWord) return HEAD_WORD_SCORE;
    return mainWords.includes(word) ? MAIN_WORD_SCORE : ADDITION_WORD_SCORE;
  };
  return words
    .filter((word) => word.length >= MIN_WORD_LENGTH && !FILLER_WORDS.includes(word))
    .slice(0, MAX_WORD_COUNT)
    .map((word) => ({ word, score: scoreWord(word) }));
}

function averageNutrients(foods: readonly Food[]): Nutrients {
  const mean = scaleNutrients(sumNutrients(foods.map((food) => food.per100)), 1 / foods.length);
  return {
    kcal: round(mean.kcal),
    proteinGrams: round(mean.proteinGrams, 1),
    fatGrams: round(mean.fatGrams, 1),
    carbsGrams: round(mean.carbsGrams, 1),
  };
}
