import type { FoodMatcher } from './foodMatcher';
import type { MealItem } from './groupItems';
import { identifyFood } from './identifyFood';
import type { DraftLine, UnresolvedPart } from './mealDraft';
import { joinWords, type NameWord } from './nameWord';
import { interpretTrailingQuantity } from './parseFoodQuery';
import { preferDryFood } from './preferDryFood';
import { resolveAmount } from './resolveAmount';
import { isWeight, type MealQuantity } from './scanMeal';
import { type Segment, splitNames } from './splitNames';
import { type Amount, createGramsAmount, getDefaultAmount } from '../food/amount';
import type { Food } from '../food/food';
import type { Span } from '../language/reader';
import type { Quantity } from '../language/readQuantity';
import { joinTokens, type Token } from '../language/tokenize';

export interface ItemContext {
  tokens: readonly Token[];
  matcher: FoodMatcher;
  /** Whether a food without an amount gets its usual portion. */
  assumesPortions: boolean;
  /** How many more lines the draft has room for. */
  remainingLineCount: number;
}

/** How much milk "americano with milk" has. */
const DRINK_ADDITION_ML = 30;

/** Returns the one amount that a food's two quantities give: "2 eggs (100 g)" or "2 котлеты по 80 г". */
function combineQuantities(
  leading: MealQuantity | undefined,
  trailing: MealQuantity | undefined,
): Quantity | null {
  if (trailing === undefined) return leading ?? null;
  const trailingQuantity = interpretTrailingQuantity(trailing) ?? trailing;
  if (leading === undefined) return trailingQuantity;
  const quantity = isWeight(trailingQuantity) && !isWeight(leading) ? trailingQuantity : leading;
  return trailing.isFactor ? { ...quantity, value: leading.value * trailing.value } : quantity;
}

function getUsualAmount(food: Food, words: readonly NameWord[], previousFood: Food | undefined): Amount {
  const isAddedToDrink = words[0]?.link === 'with' && food.isLiquid && previousFood?.isLiquid === true;
  return isAddedToDrink ? createGramsAmount(DRINK_ADDITION_ML) : getDefaultAmount(food.portions);
}

/** What follows "200 g of" is one food up to the first link after a name: "breaded and fried chicken meat". */
function joinNounPhrase(segments: readonly Segment[]): NameWord[][] {
  const names = segments.map((segment) => segment.words);
  const nextFoodIndex = segments.findIndex(
    ({ words: [word] }, index) =>
      index > 0 && word?.link !== null && segments.slice(0, index).some((segment) => segment.isName),
  );
  const end = nextFoodIndex < 0 ? names.length : nextFoodIndex;
  return [names.slice(0, end).flat(), ...names.slice(end)];
}

/** Returns a line or an unresolved part for each food of `item`. */
export async function resolveItem(
  { words, leadingQuantity, trailingQuantity }: MealItem,
  { tokens, matcher, assumesPortions, remainingLineCount }: ItemContext,
): Promise<(DraftLine | UnresolvedPart)[]> {
  const isWeighed = [leadingQuantity, trailingQuantity].some((span) => isWeight(span?.value ?? null));
  const segments = await splitNames(words, matcher, isWeighed);
  const isNounPhrase = isWeighed && (leadingQuantity?.value.isPartitive === true || !assumesPortions);
  const names =
    isNounPhrase || words.length === 0 ? joinNounPhrase(segments) : segments.map((segment) => segment.words);
  const getText = (span: Span<unknown> | null): string =>
    span === null ? '' : joinTokens(tokens.slice(span.start, span.end));

  const results: (DraftLine | UnresolvedPart)[] = [];
  let previousFood: Food | undefined;
  for (const [index, nameWords] of names.entries()) {
    const leading = index === 0 ? leadingQuantity : null;
    const trailing = index === names.length - 1 ? trailingQuantity : null;
    const quantity = combineQuantities(leading?.value, trailing?.value);
    const foodText = joinWords(nameWords);
    const text = [getText(leading), foodText, getText(trailing)].join(' ').trim();
    const identification = await identifyFood(nameWords, matcher);

    if (index >= remainingLineCount || matcher.isExhausted()) {
      results.push({ text, reason: 'tooManyFoods' });
    } else if (identification === null) {
      results.push({ text, reason: 'unknownFood' });
    } else if (quantity === null) {
      const amount = getUsualAmount(identification.food, nameWords, previousFood);
      const isGuess = !assumesPortions || (isNounPhrase && identification.isApproximate);
      results.push(isGuess ? { text, reason: 'missingAmount' } : { foodText, ...identification, amount });
    } else {
      const amount = resolveAmount(identification.food, quantity);
      const choice =
        amount !== null && isWeight(quantity)
          ? await preferDryFood(identification, nameWords, amount.grams, matcher)
          : identification;
      results.push(amount === null ? { text, reason: 'amountOutOfRange' } : { foodText, ...choice, amount });
    }
    previousFood = identification?.food;
  }
  return results;
}
