import type { MealItem } from './groupItems';
import { isWeight } from './mealElement';
import { isLine, type PartResult } from './resolveItem';
import { ENGLISH_MEALS } from './vocabulary/english';
import type { AssembledDish } from './vocabulary/mealGrammar';
import { RUSSIAN_MEALS } from './vocabulary/russian';
import type { FoodArtName } from '../food/foodArt';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
import { findSpans } from '../language/reader';
import { type Token, tokenizeText } from '../language/tokenize';

export interface ResolvedItem<Item extends MealItem = MealItem> {
  item: Item;
  results: PartResult[];
}

/** What each dish cannot be made without. A list that has it is the dish's recipe, and any other is of extras. */
const BASE_ARTS: Record<AssembledDish, readonly FoodArtName[]> = {
  sandwich: ['bread', 'baguette', 'bagel', 'flatbread'],
  salad: ['leafyGreen', 'cucumber'],
  smoothie: ['milk', 'juice', 'water'],
  proteinShake: ['jar'],
  porridge: ['grain', 'rice'],
  eggDish: ['egg'],
  stirFry: ['broccoli', 'bellPepper', 'carrot', 'onion'],
  potDish: ['onion'],
};
const LIST_END_SYMBOLS = ['.', ';', ')'];

const readDish = createPhraseReader([ENGLISH_MEALS.assembledDishes, RUSSIAN_MEALS.assembledDishes]);
const skipListOpener = createPhraseSkipper(ENGLISH_MEALS.listOpeners, RUSSIAN_MEALS.listOpeners);

/** Returns the items of the list that the first of `laterItems` opens, or none when it opens no list. */
function listIngredients(laterItems: readonly ResolvedItem[], tokens: readonly Token[]): ResolvedItem[] {
  const start = laterItems[0]?.item.start ?? 0;
  const openerIndex = tokens.slice(0, start).findLastIndex((token) => token.text !== '\n');
  if (skipListOpener(tokens, openerIndex) === openerIndex) return [];
  const end = tokens.findIndex((token, index) => index > start && LIST_END_SYMBOLS.includes(token.text));
  return laterItems.filter(({ item }) => end < 0 || item.start < end);
}

function endsWithTitle({ item, results }: ResolvedItem, ingredients: readonly ResolvedItem[]): boolean {
  const title = results.at(-1);
  const isWeighed = results.length === 1 && isWeight(item.leadingQuantity?.value ?? null);
  if (title === undefined || isWeighed || item.trailingQuantity !== null) return false;
  const titleTokens = tokenizeText(isLine(title) ? title.foodText : title.text, 'en');
  const dish = findSpans(titleTokens, readDish).at(-1)?.value;
  const lines = ingredients.flatMap((ingredient) => ingredient.results).filter(isLine);
  return dish !== undefined && lines.some(({ food }) => BASE_ARTS[dish].includes(food.art));
}

/** Removes the sandwich of "a sandwich with 60 g of bread and 30 g of ham", which its ingredients already count. */
export function removeTitles<Item extends MealItem>(
  resolvedItems: readonly ResolvedItem<Item>[],
  tokens: readonly Token[],
): ResolvedItem<Item>[] {
  return resolvedItems.map((resolvedItem, index) =>
    endsWithTitle(resolvedItem, listIngredients(resolvedItems.slice(index + 1), tokens))
      ? { ...resolvedItem, results: resolvedItem.results.slice(0, -1) }
      : resolvedItem,
  );
}
