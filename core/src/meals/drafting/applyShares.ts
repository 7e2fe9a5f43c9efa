import { round } from 'es-toolkit';

import { createGramsAmount, GRAMS_RANGE } from '../../food/amount';
import { isLine, type ResolvedItem } from '../matching/resolveItem';
import type { DraftLine } from '../mealDraft';
import type { ParsedMeal } from '../parseMeal';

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
  const sentenceStart = tokens.slice(0, lastStart).findLastIndex((token) => token.text === '.');
  return listLines(earlierItems.filter(({ item }) => item.start > sentenceStart));
}

function calculateRatios(resolvedItems: readonly ResolvedItem[], meal: ParsedMeal): Map<DraftLine, number> {
  const servingCount = meal.shares.find((span) => span.value.kind === 'servings')?.value.value;
  if (servingCount !== undefined) {
    const eatenCount = meal.shares.find((span) => span.value.kind === 'count')?.value.value ?? 1;
    return new Map(listLines(resolvedItems).map((line) => [line, Math.min(1, eatenCount / servingCount)]));
  }
  // A later share restates an earlier one: "пицца на двоих, съели поровну".
  return new Map(
    meal.shares.flatMap(({ value: share, start }): [DraftLine, number][] => {
      const lines = listSharedLines(resolvedItems, start, meal);
      if (share.kind === 'ratio') return lines.map((line) => [line, share.value]);
      return lines.slice(-1).map((line) => [line, share.value / (line.amount.count?.quantity ?? 1)]);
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
