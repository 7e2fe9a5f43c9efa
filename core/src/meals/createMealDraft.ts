import { intersection, isEqual } from 'es-toolkit';

import { createFoodMatcher } from './foodMatcher';
import type { MealItem } from './groupItems';
import type { MealContext } from './mealContext';
import { type DraftLine, MAX_DRAFT_LINE_COUNT, type MealDraft } from './mealDraft';
import { type ParsedMeal, parseMeal } from './parseMeal';
import { resolveItem } from './resolveItem';
import { isWeight } from './scanMeal';
import { getDefaultSlot } from '../diary/mealSlot';
import { splitWords } from '../language/normalizeText';
import type { Occasion } from '../language/readOccasion';

const MIN_WEIGHT_COUNT_OF_WEIGHED_MEAL = 3;
const MAX_PLAIN_NAME_WORD_COUNT = 6;

function isWeighedInProse({ leadingQuantity }: MealItem): boolean {
  return leadingQuantity !== null && leadingQuantity.value.isPartitive && isWeight(leadingQuantity.value);
}

/**
 * In "50 g of bread with butter and 200 g of milk" the butter may be part of the 50 g, and someone who weighs
 * food wants no guess. So no portion is assumed between weights, in a meal that has many, or for the
 * ingredients of a weighed food ("100 g of puree made from peas and carrots").
 */
function canAssumePortions(items: readonly MealItem[], index: number): boolean {
  if (items.filter(isWeighedInProse).length >= MIN_WEIGHT_COUNT_OF_WEIGHED_MEAL) return false;
  const weighedItem = items.slice(0, index + 1).findLast(isWeighedInProse);
  if (weighedItem === undefined) return true;
  return (
    !items.slice(index + 1).some(isWeighedInProse) &&
    weighedItem.words.every((word) => word.link !== 'description')
  );
}

/** Whether `line` is an exact match, or a short text that resembles its food's name: "bananna", but not "hello" for jello. */
function isConvincing({ foodText, food, isApproximate }: DraftLine): boolean {
  const listInitials = (text: string): string[] => splitWords(text).map((word) => word.charAt(0));
  const initials = listInitials(foodText);
  const resemblesName = intersection(initials, listInitials(`${food.name.en} ${food.name.ru}`)).length > 0;
  return (
    !isApproximate ||
    (food.group === 'everyday' && resemblesName && initials.length <= MAX_PLAIN_NAME_WORD_COUNT)
  );
}

/** Without a verb or a slot, a text is a meal when it has a food with an amount, or begins with a food and mostly names foods. */
function isMeal({ items, mentionsEating }: ParsedMeal, { lines, unresolvedParts }: MealDraft): boolean {
  const firstWord = items.flatMap((item) => item.words)[0];
  if (firstWord === undefined) return false;
  const quantities = items
    .flatMap((item) => [item.leadingQuantity, item.trailingQuantity])
    .filter((span) => span !== null);
  if (mentionsEating || quantities.some(({ value }) => value.unit === 'g' && value.isPartitive)) return true;

  const convincingLines = lines.filter(isConvincing);
  const unknownCount = unresolvedParts.filter((part) => part.reason === 'unknownFood').length;
  if (quantities.some(({ value }) => value.unit !== null))
    return convincingLines.length > 0 || unknownCount === 0;

  const beginsWithFood = convincingLines[0]?.foodText.startsWith(firstWord.text) === true;
  const hasCountedFood = quantities.length > 0 && lines.some((line) => !line.isApproximate);
  const hasOnlyBadAmounts = lines.length === 0 && unknownCount === 0;
  return hasOnlyBadAmounts || ((beginsWithFood || hasCountedFood) && convincingLines.length >= unknownCount);
}

/**
 * Returns the draft that `text` describes, or null when it is not about a meal. Every part of the text becomes
 * a line or an unresolved part. Throws a RangeError when `text` is longer than `MAX_MEAL_TEXT_LENGTH`.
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

  for (const [index, item] of meal.items.entries()) {
    const occasion = completeOccasion(item);
    const assumesPortions = canAssumePortions(meal.items, index);
    const remainingLineCount = MAX_DRAFT_LINE_COUNT - draft.lines.length;
    const results = await resolveItem(item, {
      tokens: meal.tokens,
      matcher,
      assumesPortions,
      remainingLineCount,
    });
    for (const result of results) {
      if ('reason' in result) draft.unresolvedParts.push(result);
      else draft.lines.push(isEqual(occasion, draftOccasion) ? result : { ...result, occasion });
    }
  }
  return isMeal(meal, draft) ? draft : null;
}
