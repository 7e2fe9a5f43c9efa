import { isEqual } from 'es-toolkit';

import { createFoodMatcher } from './foodMatcher';
import { isMeal } from './isMeal';
import { isRemark } from './isRemark';
import { canAssumePortions, findMealClues } from './mealClues';
import type { MealContext } from './mealContext';
import { MAX_DRAFT_LINE_COUNT, type MealDraft } from './mealDraft';
import { parseMeal } from './parseMeal';
import { resolveItem } from './resolveItem';
import { getDefaultSlot } from '../diary/mealSlot';
import type { Occasion } from '../language/readOccasion';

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
  const draftOccasion = completeOccasion(firstItem);
  const draft: MealDraft = { ...draftOccasion, lines: [], unresolvedParts: [] };
  const matcher = createFoodMatcher(context);
  const clues = findMealClues(meal.items);

  for (const [index, item] of meal.items.entries()) {
    const occasion = completeOccasion(item);
    const assumesPortions = canAssumePortions(meal.items, index);
    const remainingLineCount = MAX_DRAFT_LINE_COUNT - draft.lines.length;
    const results = await resolveItem(item, {
      tokens: meal.tokens,
      matcher,
      clues,
      assumesPortions,
      remainingLineCount,
    });
    for (const result of results) {
      if ('reason' in result) draft.unresolvedParts.push(result);
      else draft.lines.push(isEqual(occasion, draftOccasion) ? result : { ...result, occasion });
    }
  }
  if (!isMeal(meal, draft)) return null;
  return draft.lines.length === 0
    ? draft
    : { ...draft, unresolvedParts: draft.unresolvedParts.filter(({ text }) => !isRemark(text)) };
}
