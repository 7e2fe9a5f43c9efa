import { isEqual } from 'es-toolkit';

import { createFoodMatcher } from './foodMatcher';
import type { MealItem } from './groupItems';
import { isMeal } from './isMeal';
import { isRemark } from './isRemark';
import { canAssumePortions, findMealClues } from './mealClues';
import type { MealContext } from './mealContext';
import { MAX_DRAFT_LINE_COUNT, type MealDraft } from './mealDraft';
import { type ParsedMeal, parseMeal } from './parseMeal';
import { removeTitles, type ResolvedItem } from './removeTitles';
import { isLine, resolveItem } from './resolveItem';
import { getDefaultSlot } from '../diary/mealSlot';
import type { Occasion } from '../language/readOccasion';

async function resolveItems(
  { items, tokens }: ParsedMeal,
  context: MealContext,
): Promise<ResolvedItem<MealItem & Occasion>[]> {
  const matcher = createFoodMatcher(context);
  const clues = findMealClues(items);
  const resolvedItems = [];
  let remainingLineCount = MAX_DRAFT_LINE_COUNT;
  for (const [index, item] of items.entries()) {
    const assumesPortions = canAssumePortions(items, index);
    const results = await resolveItem(item, { tokens, matcher, clues, assumesPortions, remainingLineCount });
    remainingLineCount -= results.filter(isLine).length;
    resolvedItems.push({ item, results });
  }
  return resolvedItems;
}

/**
 * Returns the draft that `text` describes, or null when it is not about a meal. Every part that may be a food
 * becomes a line or an unresolved part. Throws a RangeError when `text` is longer than `MAX_MEAL_TEXT_LENGTH`.
 */
export async function createMealDraft(text: string, context: MealContext): Promise<MealDraft | null> {
  const meal = parseMeal(text, context.locale, context.today);
  const firstItem = meal?.items[0];
  if (meal === null || firstItem === undefined) return null;

  const completeOccasion = ({ date, slot }: Occasion): Pick<MealDraft, 'date' | 'slot'> => ({
    date: date ?? context.today,
    slot: slot ?? getDefaultSlot(context.minuteOfDay),
  });
  const resolvedItems = await resolveItems(meal, context);
  if (
    !isMeal(
      meal,
      resolvedItems.flatMap(({ results }) => results),
    )
  )
    return null;

  const draftOccasion = completeOccasion(firstItem);
  const draft: MealDraft = { ...draftOccasion, lines: [], unresolvedParts: [] };
  for (const { item, results } of removeTitles(resolvedItems, meal.tokens)) {
    const occasion = completeOccasion(item);
    for (const result of results) {
      if (!isLine(result)) draft.unresolvedParts.push(result);
      else draft.lines.push(isEqual(occasion, draftOccasion) ? result : { ...result, occasion });
    }
  }
  return draft.lines.length === 0
    ? draft
    : { ...draft, unresolvedParts: draft.unresolvedParts.filter(({ text }) => !isRemark(text)) };
}
