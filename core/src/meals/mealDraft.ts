import { z } from 'zod';

import { mealSlotSchema } from '../diary/mealSlot';
import { amountSchema } from '../food/amount';
import { foodSchema } from '../food/food';
import { calculateNutrients, type Nutrients, sumNutrients } from '../food/nutrients';
import { localDateSchema } from '../time/localDate';

export const MAX_MEAL_TEXT_LENGTH = 2000;
export const MAX_DRAFT_LINE_COUNT = 40;

export const draftLineSchema = z.object({
  /** The user's words for the food, without the amount. */
  foodText: z.string(),
  food: foodSchema,
  amount: amountSchema,
  /** Other foods that `foodText` may mean, best first. */
  alternatives: z.array(foodSchema),
  /** Whether `food` is only the closest match: it lacks a word of `foodText`, or a typo was corrected. */
  isApproximate: z.boolean(),
  /** Present when one message names several meals and this line is not in the draft's own. */
  occasion: z.object({ date: localDateSchema, slot: mealSlotSchema }).optional(),
});
export type DraftLine = z.infer<typeof draftLineSchema>;

/** A part of the message that became no line. */
export const unresolvedPartSchema = z.object({
  /** The part as it was typed, with its amount. It is also a query for the search field. */
  text: z.string(),
  reason: z.enum(['unknownFood', 'missingAmount', 'amountOutOfRange', 'tooManyFoods']),
});
export type UnresolvedPart = z.infer<typeof unresolvedPartSchema>;

export const mealDraftSchema = z.object({
  date: localDateSchema,
  slot: mealSlotSchema,
  lines: z.array(draftLineSchema),
  unresolvedParts: z.array(unresolvedPartSchema),
});
export type MealDraft = z.infer<typeof mealDraftSchema>;

export function sumDraftLines(lines: readonly DraftLine[]): Nutrients {
  return sumNutrients(lines.map(({ food, amount }) => calculateNutrients(food.per100, amount.grams)));
}
