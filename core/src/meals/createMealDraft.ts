import { isEqual } from 'es-toolkit';

import { applyShares } from './drafting/applyShares';
import { isMeal } from './drafting/isMeal';
import { removeRetracted } from './drafting/removeRetracted';
import { removeTitles } from './drafting/removeTitles';
import { isLine } from './matching/resolveItem';
import { resolveItems } from './matching/resolveItems';
import type { MealContext } from './mealContext';
import type { MealDraft } from './mealDraft';
import { parseMeal } from './parseMeal';
import { isRemark } from './syntax/isRemark';
import { joinOwnNames } from './syntax/joinOwnNames';
import { getDefaultSlot } from '../diary/mealSlot';
import type { Occasion } from '../language/readOccasion';

/**
 * Returns the draft that `text` describes, or null when it is not about a meal. Every part that may be a food
 * becomes a line or an unresolved part. Throws a RangeError when `text` is longer than `MAX_MEAL_TEXT_LENGTH`.
 */
export async function createMealDraft(text: string, context: MealContext): Promise<MealDraft | null> {
  const meal = parseMeal(joinOwnNames(text, context), context.locale, context.today);
  const firstItem = meal?.items[0];
  if (meal === null || firstItem === undefined) return null;
  const namedItems = await resolveItems(meal, context);
  if (!isMeal(meal, namedItems)) return null;
  const eatenItems = applyShares(removeTitles(removeRetracted(namedItems, meal), meal.tokens), meal);

  const completeOccasion = ({ date, slot }: Occasion): Pick<MealDraft, 'date' | 'slot'> => ({
    date: date ?? context.today,
    slot: slot ?? getDefaultSlot(context.minuteOfDay),
  });
  const draftOccasion = completeOccasion(firstItem);
  const draft: MealDraft = { ...draftOccasion, lines: [], unresolvedParts: [] };
  for (const { item, results } of eatenItems) {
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
