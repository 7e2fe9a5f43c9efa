import { round } from 'es-toolkit';

import { createGramsAmount, getDefaultAmount, GRAMS_RANGE } from '../../food/amount';
import type { Token } from '../../language/tokenize';
import { isLine, type ResolvedItem } from '../matching/resolveItem';
import type { DraftLine } from '../mealDraft';
import type { ParsedMeal } from '../parseMeal';
import { findPortion } from '../resolveAmount';

/** A line break is no sentence end here, since a recipe may have one ingredient a line. */
function isSentenceEnd({ text }: Token): boolean {
  return text === '.' || text === '!';
}

function scaleLine(line: DraftLine, ratio: number): DraftLine {
  const { grams, count } = line.amount;
  const amount = createGramsAmount(Math.max(GRAMS_RANGE.min, round(grams * ratio, 2)));
  const quantity = (count?.quantity ?? 0) * ratio;
  const keepsCount = count !== null && Number.isInteger(round(quantity, 2));
  return {
    ...line,
    amount: keepsCount ? { ...amount, count: { ...count, quantity: round(quantity) } } : amount,
  };
}

function listLines(resolvedItems: readonly ResolvedItem[]): DraftLine[] {
  return resolvedItems.flatMap(({ results }) => results.filter(isLine));
}

/** Returns the lines of the last sentence with a food before `index`, or else the first line after it: "shared a pizza". */
function listSharedLines(
  resolvedItems: readonly ResolvedItem[],
  index: number,
  { tokens }: ParsedMeal,
): DraftLine[] {
  const earlierItems = resolvedItems.filter(
    ({ item, results }) => item.start < index && results.some(isLine),
  );
  const lastStart = earlierItems.at(-1)?.item.start;
  if (lastStart === undefined) return listLines(resolvedItems).slice(0, 1);
  const sentenceStart = tokens.slice(0, lastStart).findLastIndex(isSentenceEnd);
  return listLines(earlierItems.filter(({ item }) => item.start > sentenceStart));
}

/** Returns the lines of the recipe whose yield is stated at `index`. A sentence after the yield is about other food. */
function listRecipeLines(
  resolvedItems: readonly ResolvedItem[],
  index: number,
  { tokens }: ParsedMeal,
): DraftLine[] {
  const sentenceEnd = tokens.findIndex((token, tokenIndex) => tokenIndex > index && isSentenceEnd(token));
  const lines = listLines(resolvedItems.filter(({ item }) => item.start < sentenceEnd));
  // One line is only a title, and the ingredients follow: "Chili, serves 4. 400 g beef".
  return lines.length > 1 ? lines : listLines(resolvedItems);
}

/** Returns the share of `line` that `eatenCount` is: of what the line counts, or else in pieces of its food. */
function calculateCountRatio({ food, amount }: DraftLine, eatenCount: number): number {
  if (amount.count !== null && amount.count.quantity >= eatenCount) return eatenCount / amount.count.quantity;
  const piece = findPortion(food, ['piece', 'slice']) ?? getDefaultAmount(food.portions);
  return (eatenCount * piece.grams) / amount.grams;
}

function calculateRatios(resolvedItems: readonly ResolvedItem[], meal: ParsedMeal): Map<DraftLine, number> {
  const servings = meal.shares.find((span) => span.value.kind === 'servings');
  if (servings !== undefined) {
    const eatenCount = meal.shares.find((span) => span.value.kind === 'count')?.value.value ?? 1;
    const ratio = Math.min(1, eatenCount / servings.value.value);
    return new Map(listRecipeLines(resolvedItems, servings.start, meal).map((line) => [line, ratio]));
  }
  // A later share restates an earlier one: "пицца на двоих, съели поровну".
  return new Map(
    meal.shares.flatMap(({ value: share, start }): [DraftLine, number][] => {
      const lines = listSharedLines(resolvedItems, start, meal);
      if (share.kind === 'ratio') return lines.map((line) => [line, share.value]);
      return lines.slice(-1).map((line) => [line, calculateCountRatio(line, share.value)]);
    }),
  );
}

/** Scales the lines to what was eaten of them: "a 400 g pizza, ate half" or "makes 4 servings, had one". */
export function applyShares(resolvedItems: readonly ResolvedItem[], meal: ParsedMeal): ResolvedItem[] {
  const ratiosByLine = calculateRatios(resolvedItems, meal);
  return resolvedItems.map(({ item, results }) => ({
    item,
    results: results.map((result) => {
      const ratio = isLine(result) ? ratiosByLine.get(result) : undefined;
      return ratio === undefined || !isLine(result) ? result : scaleLine(result, ratio);
    }),
  }));
}
