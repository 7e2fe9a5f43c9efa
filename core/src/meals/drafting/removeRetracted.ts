import { isEqual } from 'es-toolkit';

import { listStems } from './findDraftLine';
import { isLine, type PartResult, type ResolvedItem } from '../matching/resolveItem';
import type { ParsedMeal } from '../parseMeal';

/** "Skipped the cheese" takes back the cheese, and not the cheese sandwich. */
function isNamedBy(result: PartResult, stems: readonly string[]): boolean {
  const foodStems = listStems(isLine(result) ? result.foodText : result.text);
  return stems.length > 0 && isEqual(foodStems.slice(-stems.length), stems);
}

/** Removes the foods that a later clause takes back: "a burger and fries, but I skipped the fries". */
export function removeRetracted(
  resolvedItems: readonly ResolvedItem[],
  { retractions }: ParsedMeal,
): ResolvedItem[] {
  return resolvedItems.map(({ item, results }) => ({
    item,
    results: results.filter(
      (result) => !retractions.some(({ value, start }) => start > item.start && isNamedBy(result, value)),
    ),
  }));
}
