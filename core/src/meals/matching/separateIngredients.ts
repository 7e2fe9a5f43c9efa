import { createPhraseSkipper } from '../../language/phraseReader';
import { tokenizeText } from '../../language/tokenize';
import {
  isCookedDish,
  isModifier,
  listMainWords,
  listStates,
  listTokens,
  type NameWord,
} from '../syntax/nameWord';
import { ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

const skipSeasoning = createPhraseSkipper(ENGLISH_MEALS.seasonings, RUSSIAN_MEALS.seasonings);
const skipPotIngredient = createPhraseSkipper(
  ENGLISH_MEALS.seasonings,
  ENGLISH_MEALS.cookingBases,
  ENGLISH_MEALS.cookingFats,
  RUSSIAN_MEALS.seasonings,
  RUSSIAN_MEALS.cookingBases,
  RUSSIAN_MEALS.cookingFats,
);
const skipRecipeIngredient = createPhraseSkipper(
  ENGLISH_MEALS.seasonings,
  ENGLISH_MEALS.cookingFats,
  RUSSIAN_MEALS.seasonings,
  RUSSIAN_MEALS.cookingFats,
);
const skipRecipeLink = createPhraseSkipper(ENGLISH_MEALS.recipeLinks, RUSSIAN_MEALS.recipeLinks);

/** Whether every noun of `words` is in a phrase that `skipPhrase` knows. */
function consistsOf(words: readonly NameWord[], skipPhrase: typeof skipSeasoning): boolean {
  const tokens = listTokens(words.filter((word) => !isModifier(word)));
  let start = 0;
  while (skipPhrase(tokens, start) > start) start = skipPhrase(tokens, start);
  return start > 0 && start === tokens.length;
}

/** The figures of a stew or of food "cooked with" something include its base, and those of a recipe such as "pasta with beef" include its fat. */
function selectIngredientSkipper(dish: readonly NameWord[], linkText: string): typeof skipSeasoning {
  if (dish.some(isCookedDish) || listStates(linkText).includes('cooked')) return skipPotIngredient;
  return dish.slice(1).some(({ link }) => link === 'with') ? skipRecipeIngredient : skipSeasoning;
}

/** Returns how many of `additions` continue the list in "salad made with lettuce, tomato and onion". */
function countListedIngredients(dish: readonly NameWord[], additions: readonly NameWord[][]): number {
  const opensRecipe = dish.some(({ linkText }) => skipRecipeLink(tokenizeText(linkText, 'en'), 0) > 0);
  if (!opensRecipe || additions[0]?.[0]?.link !== 'comma') return 0;
  const endIndex = additions.findIndex(([firstWord]) => firstWord?.link !== 'comma');
  return additions[endIndex]?.[0]?.link === 'and' ? endIndex + 1 : 0;
}

/**
 * Separates what follows a weighed `dish` into the words of its own recipe, which need no line, and other foods.
 * The salt of "200 g of rice with salt" and the oil of "200 g of stew with onion and oil" are in the recipe.
 */
export function separateIngredients(
  dish: readonly NameWord[],
  additions: readonly NameWord[][],
): { ingredientWords: NameWord[]; otherNames: NameWord[][] } {
  const followsWith = additions[0]?.[0]?.link === 'with';
  // The carrot of "200 g of soup and carrot" is a food of its own.
  if (!followsWith && listMainWords(dish).length === dish.length)
    return { ingredientWords: [], otherNames: [...additions] };

  const listedCount = countListedIngredients(dish, additions);
  const skipIngredient = selectIngredientSkipper(dish, additions[0]?.[0]?.linkText ?? '');
  const ingredients = additions.filter(
    (words, index) => index < listedCount || consistsOf(words, skipIngredient),
  );
  const [[firstWord, ...otherWords] = [], ...laterNames] = additions.filter(
    (words) => !ingredients.includes(words),
  );
  // The butter of "with salt and butter" is still an addition.
  return {
    ingredientWords: ingredients.flat(),
    otherNames:
      firstWord === undefined
        ? []
        : [[followsWith ? { ...firstWord, link: 'with' } : firstWord, ...otherWords], ...laterNames],
  };
}
