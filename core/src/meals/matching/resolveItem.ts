import { sumBy } from 'es-toolkit';

import { adjustState } from './adjustState';
import type { FoodMatcher } from './foodMatcher';
import { type Identification, identifyFood, identifyMisspelledFood } from './identifyFood';
import { type FoodPart, listFoodParts } from './listFoodParts';
import type { MealClues } from './mealClues';
import { type Amount, createGramsAmount, getDefaultAmount, GRAMS_RANGE } from '../../food/amount';
import type { Food } from '../../food/food';
import type { Span } from '../../language/reader';
import type { Quantity } from '../../language/readQuantity';
import { joinTokens, type Token } from '../../language/tokenize';
import type { DraftLine, UnresolvedPart } from '../mealDraft';
import { interpretTrailingQuantity } from '../parseFoodQuery';
import type { DatedItem } from '../parseMeal';
import { resolveLineAmount } from '../resolveAmount';
import type { MealItem } from '../syntax/groupItems';
import { isWeight } from '../syntax/mealElement';
import { joinWords } from '../syntax/nameWord';

export interface ItemContext {
  tokens: readonly Token[];
  matcher: FoodMatcher;
  clues: MealClues;
  /** Whether a food without an amount gets its usual portion. */
  assumesPortions: boolean;
  /** How many more lines the draft has room for. */
  remainingLineCount: number;
}

export type PartResult = DraftLine | UnresolvedPart;

export interface ResolvedItem {
  item: DatedItem;
  results: PartResult[];
}

/** How much milk "americano with milk" has. */
const DRINK_ADDITION_ML = 30;

export function isLine(result: PartResult | undefined): result is DraftLine {
  return result !== undefined && 'food' in result;
}

/** Returns the one amount that a food's two quantities give: "2 eggs (100 g)" or "2 котлеты по 80 г". */
function combineQuantities({ leadingQuantity, trailingQuantity }: FoodPart): Quantity | null {
  const leading = leadingQuantity?.value;
  const trailing = trailingQuantity?.value;
  if (trailing === undefined) return leading ?? null;
  const interpreted = interpretTrailingQuantity(trailing) ?? trailing;
  const isArticle = leading?.notation === 'implied' && leading.unit === null && leading.size === null;
  if (leading === undefined || isArticle) return interpreted;
  // Drinks are sold as "0.5": "три бутылки по 0,5".
  if (trailing.unit === null && trailing.notation === 'digits' && trailing.value < 1)
    return { ...trailing, value: leading.value * trailing.value, unit: 'l' };
  const quantity = isWeight(interpreted) && !isWeight(leading) ? interpreted : leading;
  return trailing.isFactor ? { ...quantity, value: leading.value * trailing.value } : quantity;
}

function getUsualAmount(food: Food, { words }: FoodPart, previous: PartResult | undefined): Amount {
  const isAddedToDrink =
    words[0]?.link === 'with' && food.isLiquid && isLine(previous) && previous.food.isLiquid;
  return isAddedToDrink ? createGramsAmount(DRINK_ADDITION_ML) : getDefaultAmount(food.portions);
}

/** Whether any amount for `part` would be a guess that someone who weighs food does not want. */
function needsAmount(part: FoodPart, { isApproximate }: Identification, context: ItemContext): boolean {
  const quantity = combineQuantities(part);
  if (quantity !== null) {
    const isArticle = quantity.notation === 'implied' && quantity.unit === null;
    return isArticle && isApproximate && context.clues.isWeighedMeal;
  }
  if (part.relation === 'withinWeight') return false;
  return (
    !context.assumesPortions ||
    part.relation === 'possiblyWithinWeight' ||
    (part.relation === 'afterWeight' && isApproximate)
  );
}

function getPartText(
  { words, ingredientWords, leadingQuantity, trailingQuantity }: FoodPart,
  tokens: readonly Token[],
): string {
  const getText = (span: Span<unknown> | null): string =>
    span === null ? '' : joinTokens(tokens.slice(span.start, span.end));
  return [getText(leadingQuantity), joinWords([...words, ...ingredientWords]), getText(trailingQuantity)]
    .join(' ')
    .trim();
}

async function resolvePart(
  part: FoodPart,
  previous: PartResult | undefined,
  context: ItemContext,
): Promise<PartResult> {
  const { tokens, matcher, clues } = context;
  const text = getPartText(part, tokens);
  const quantity = combineQuantities(part);
  const identification =
    (await identifyFood(part.words, matcher)) ??
    (quantity === null ? null : await identifyMisspelledFood(part.words, matcher));
  if (matcher.isExhausted()) return { text, reason: 'tooManyFoods' };
  if (identification === null) return { text, reason: 'unknownFood' };
  if (needsAmount(part, identification, context)) return { text, reason: 'missingAmount' };

  const choice = await adjustState(identification, part.words, { ...clues, quantity }, matcher);
  const amount =
    quantity === null
      ? getUsualAmount(choice.food, part, previous)
      : resolveLineAmount(choice.food, quantity);
  return amount === null
    ? { text, reason: 'amountOutOfRange' }
    : { foodText: joinWords([...part.words, ...part.ingredientWords]), ...choice, amount };
}

/** Divides the weight of the first of `results` among its lines, in the ratio of their usual portions. */
function shareWeight(results: readonly PartResult[]): PartResult[] {
  const [dish] = results;
  const lines = results.filter(isLine);
  if (!isLine(dish) || lines.length === 1) return [...results];
  const getUsualGrams = ({ food }: DraftLine): number => getDefaultAmount(food.portions).grams;
  const scale = dish.amount.grams / sumBy(lines, getUsualGrams);
  return results.map((result) => {
    if (!isLine(result)) return result;
    const grams = Math.max(GRAMS_RANGE.min, Math.round(scale * getUsualGrams(result)));
    return { ...result, amount: createGramsAmount(grams), isApproximate: true };
  });
}

/** Returns a line or an unresolved part for each food of `item`. */
export async function resolveItem(item: MealItem, context: ItemContext): Promise<PartResult[]> {
  const parts = await listFoodParts(item, context.matcher, context.clues.isWeighedMeal);
  const results: PartResult[] = [];
  for (const [index, part] of parts.entries()) {
    results.push(
      index < context.remainingLineCount
        ? await resolvePart(part, results.at(-1), context)
        : { text: getPartText(part, context.tokens), reason: 'tooManyFoods' },
    );
  }
  const dishIndex = parts.findIndex((part) => part.relation === 'withinWeight') - 1;
  return dishIndex < 0 ? results : [...results.slice(0, dishIndex), ...shareWeight(results.slice(dishIndex))];
}
