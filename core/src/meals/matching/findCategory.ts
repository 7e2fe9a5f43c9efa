import { type FoodMatcher, isSpelledCorrectly } from './foodMatcher';
import type { FoodArtName } from '../../food/foodArt';
import { isModifier, isRussian, type NameWord } from '../syntax/nameWord';
import { ENGLISH_MEALS } from '../vocabulary/english';
import type { FoodCategory } from '../vocabulary/mealGrammar';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

// prettier-ignore
const CATEGORIES: readonly { category: FoodCategory; arts: readonly FoodArtName[] }[] = [
  {
    category: 'fruit',
    arts: ['apple', 'greenApple', 'banana', 'blueberries', 'cherries', 'grapes', 'kiwi', 'mango', 'orange', 'peach',
      'pear', 'pineapple', 'strawberry', 'watermelon'],
  },
  {
    category: 'vegetable',
    arts: ['bellPepper', 'broccoli', 'carrot', 'cucumber', 'eggplant', 'leafyGreen', 'onion', 'peas', 'tomato'],
  },
  { category: 'meat', arts: ['steak', 'poultry', 'meatOnBone'] },
  { category: 'fish', arts: ['fish'] },
];

/** Whether dishes are named after `categoryWord` itself, as "battered fish" is. A star gooseberry is no star fruit. */
export function isMainIngredient(categoryWord: string): boolean {
  return [ENGLISH_MEALS, RUSSIAN_MEALS].some(({ categories }) =>
    [categories.meat, categories.fish].includes(categoryWord),
  );
}

/** Returns the general word for the food that `word` names, in its language: "fish" for "haddock". */
export async function findCategory(word: NameWord, matcher: FoodMatcher): Promise<string | null> {
  if (isModifier(word)) return null;
  const match = (await matcher.matchEveryday([word])).find(isSpelledCorrectly);
  const category = CATEGORIES.find(
    ({ arts }) => match !== undefined && arts.includes(match.food.art),
  )?.category;
  if (category === undefined) return null;
  return (isRussian([word]) ? RUSSIAN_MEALS : ENGLISH_MEALS).categories[category];
}
