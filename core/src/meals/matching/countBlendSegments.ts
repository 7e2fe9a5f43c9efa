import { skipFilling } from './continuesFood';
import { findCategory } from './findCategory';
import type { FoodMatcher } from './foodMatcher';
import type { Segment } from './splitNames';
import { createPhraseSkipper } from '../../language/phraseReader';
import { isModifier, type NameWord } from '../syntax/nameWord';
import { ENGLISH_BLENDED_DISHES, ENGLISH_GRAINS, ENGLISH_MIXED_DISHES } from '../vocabulary/english';

const skipBlendedDish = createPhraseSkipper(ENGLISH_BLENDED_DISHES, ENGLISH_MIXED_DISHES);
const skipMixedDish = createPhraseSkipper(ENGLISH_MIXED_DISHES);
const skipGrain = createPhraseSkipper(ENGLISH_GRAINS);

async function findIngredientKind(word: NameWord | undefined, matcher: FoodMatcher): Promise<string | null> {
  if (word === undefined) return null;
  return skipGrain(word.tokens, 0) > 0 ? 'grain' : findCategory(word, matcher);
}

/**
 * Returns how many of `segments` one dish of several ingredients has, or 0 when they begin with no such dish. The
 * ingredients are of one kind, as in "apple and mango juice" and unlike "chicken and orange juice". In a weighed meal,
 * where a second food would have a weight of its own, a mixed dish may have any: "beef and vegetable pie".
 */
export async function countBlendSegments(
  segments: readonly Segment[],
  matcher: FoodMatcher,
  isWeighedMeal: boolean,
): Promise<number> {
  const clauseIndex = segments.findIndex(({ words }, index) => index > 0 && words[0]?.link === 'with');
  const listedSegments = segments.slice(0, clauseIndex < 0 ? segments.length : clauseIndex);
  const words = listedSegments.flatMap((segment) => segment.words);
  const dishWord = words.at(-1);
  if (dishWord?.link !== null || skipBlendedDish(dishWord.tokens, 0) === 0) return 0;
  if (listedSegments.length < 2 || words.some(({ link }) => link === 'description')) return 0;

  const ingredientWords = listedSegments.map((segment) =>
    segment.words.findLast((word) => word !== dishWord && !isModifier(word)),
  );
  const [firstKind, ...otherKinds] = await Promise.all(
    ingredientWords.map((word) => findIngredientKind(word, matcher)),
  );
  const isIngredient = firstKind !== null || skipFilling(ingredientWords[0]?.tokens ?? [], 0) > 0;
  const isMixedDish = isWeighedMeal && isIngredient && skipMixedDish(dishWord.tokens, 0) > 0;
  const isOfOneKind = firstKind !== null && otherKinds.every((kind) => kind === firstKind);
  return isOfOneKind || isMixedDish ? listedSegments.length : 0;
}
