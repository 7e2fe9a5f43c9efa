import { sumBy } from 'es-toolkit';

import type { FoodArtName } from '../../food/foodArt';
import { createPhraseReader, createPhraseSkipper } from '../../language/phraseReader';
import { findSpans } from '../../language/reader';
import { followsDash, type Token, tokenizeText } from '../../language/tokenize';
import { isLine, type ResolvedItem } from '../matching/resolveItem';
import type { DraftLine } from '../mealDraft';
import type { MealItem } from '../syntax/groupItems';
import { isWeight } from '../syntax/mealElement';
import { listStates } from '../syntax/nameWord';
import { ENGLISH_MEALS } from '../vocabulary/english';
import type { AssembledDish } from '../vocabulary/mealGrammar';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

/** What each dish cannot be made without. A list that has it is the dish's recipe, and any other is of extras. */
const BASE_ARTS: Record<AssembledDish, readonly FoodArtName[]> = {
  sandwich: ['bread', 'baguette', 'bagel', 'flatbread'],
  salad: ['leafyGreen', 'cucumber', 'carrot'],
  smoothie: ['milk', 'juice', 'water'],
  proteinShake: ['jar'],
  porridge: ['grain', 'rice'],
  batterDish: ['grain', 'egg'],
  eggDish: ['egg'],
  stirFry: ['broccoli', 'bellPepper', 'carrot', 'onion'],
  potDish: ['onion'],
};
/** Nobody eats these raw or dry, so they went into the dish. */
const COOKED_ARTS: readonly FoodArtName[] = [
  'steak',
  'poultry',
  'meatOnBone',
  'potato',
  'rice',
  'pasta',
  'beans',
];
/** After a heading, a list is a recipe whatever the dish when it has this many amounts and this share of a portion. */
const MIN_RECIPE = { amountCount: 3, portionShare: 0.8 };
const HEADING_SYMBOLS = [':', '('];
const LIST_END_SYMBOLS = ['.', ';', ')'];

const readDish = createPhraseReader([ENGLISH_MEALS.assembledDishes, RUSSIAN_MEALS.assembledDishes]);
const skipListOpener = createPhraseSkipper(ENGLISH_MEALS.listOpeners, RUSSIAN_MEALS.listOpeners);

function hasAmount({ item }: ResolvedItem): boolean {
  return (item.leadingQuantity ?? item.trailingQuantity) !== null;
}

function isWeighed({ item, results }: ResolvedItem): boolean {
  const quantities = [item.trailingQuantity, results.length === 1 ? item.leadingQuantity : null];
  return quantities.some((span) => isWeight(span?.value ?? null));
}

function isUncooked({ food }: DraftLine): boolean {
  return COOKED_ARTS.includes(food.art) && listStates(food.name.en).some((state) => state !== 'cooked');
}

/** Returns the tokens after the last word of `title`, up to and with the first one of `next`. */
function listJoiningTokens(title: MealItem, next: MealItem, tokens: readonly Token[]): Token[] {
  const lastToken = title.words.flatMap((word) => word.tokens).at(-1);
  return tokens.slice(tokens.findIndex((token) => token === lastToken) + 1, next.start + 1);
}

function endsWithTitle(
  resolvedItem: ResolvedItem,
  laterItems: readonly ResolvedItem[],
  tokens: readonly Token[],
): boolean {
  const title = resolvedItem.results.at(-1);
  const next = laterItems.find(({ results }) => results.some(isLine))?.item;
  if (title === undefined || next === undefined || isWeighed(resolvedItem)) return false;
  const joiningTokens = listJoiningTokens(resolvedItem.item, next, tokens);
  const isHeading = joiningTokens.some((token) => HEADING_SYMBOLS.includes(token.text) || followsDash(token));
  const opensList = joiningTokens.some(
    ({ text }, index) => text === '\n' || skipListOpener(joiningTokens, index) > index,
  );
  if (!isHeading && !opensList) return false;

  const end = tokens.findIndex((token, index) => index > next.start && LIST_END_SYMBOLS.includes(token.text));
  const ingredients = laterItems.filter(({ item }) => end < 0 || item.start < end);
  const lines = ingredients.flatMap(({ results }) => results).filter(isLine);
  const dish = findSpans(tokenizeText(isLine(title) ? title.foodText : title.text, 'en'), readDish).at(
    -1,
  )?.value;
  if (dish !== undefined && lines.some((line) => BASE_ARTS[dish].includes(line.food.art) || isUncooked(line)))
    return true;
  const portionGrams = isLine(title) ? title.amount.grams : 0;
  return (
    isHeading &&
    !hasAmount(resolvedItem) &&
    ingredients.filter(hasAmount).length >= MIN_RECIPE.amountCount &&
    sumBy(lines, (line) => line.amount.grams) >= MIN_RECIPE.portionShare * portionGrams
  );
}

/** Removes the sandwich of "a sandwich with 60 g of bread and 30 g of ham", which its ingredients already count. */
export function removeTitles(
  resolvedItems: readonly ResolvedItem[],
  tokens: readonly Token[],
): ResolvedItem[] {
  return resolvedItems.map((resolvedItem, index) =>
    endsWithTitle(resolvedItem, resolvedItems.slice(index + 1), tokens)
      ? { ...resolvedItem, results: resolvedItem.results.slice(0, -1) }
      : resolvedItem,
  );
}
