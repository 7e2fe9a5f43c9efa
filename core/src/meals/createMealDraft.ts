import { intersection, isEqual } from 'es-toolkit';

import { createFoodMatcher } from './foodMatcher';
import type { MealItem } from './groupItems';
import type { MealContext } from './mealContext';
import { type DraftLine, MAX_DRAFT_LINE_COUNT, type MealDraft } from './mealDraft';
import { joinWords, listMainWords, listStates, listTokens } from './nameWord';
import { type ParsedMeal, parseMeal } from './parseMeal';
import { resolveItem } from './resolveItem';
import { isWeight } from './scanMeal';
import { ENGLISH_MEALS } from './vocabulary/english';
import { RUSSIAN_MEALS } from './vocabulary/russian';
import { getDefaultSlot } from '../diary/mealSlot';
import { splitWords } from '../language/normalizeText';
import { createPhraseSkipper } from '../language/phraseReader';
import type { Occasion } from '../language/readOccasion';

const MIN_WEIGHT_COUNT_OF_WEIGHED_MEAL = 2;
const MIN_WEIGHT_COUNT_WITHOUT_PORTIONS = 3;
const MAX_PLAIN_NAME_WORD_COUNT = 6;

const skipRawIngredient = createPhraseSkipper(ENGLISH_MEALS.rawIngredients, RUSSIAN_MEALS.rawIngredients);
const skipCookingIngredient = createPhraseSkipper(
  ENGLISH_MEALS.cookingIngredients,
  RUSSIAN_MEALS.cookingIngredients,
);

function isWeighedInProse({ leadingQuantity, trailingQuantity }: MealItem): boolean {
  return [leadingQuantity, trailingQuantity].some(
    (span) => span !== null && isWeight(span.value) && (span.value.isPartitive || span.value.isTotal),
  );
}

/** Whether `item` is a weight that is taken only before cooking: "200 g of raw chicken" or "3 g of salt". */
function isWeighedIngredient({ words, leadingQuantity, trailingQuantity }: MealItem): boolean {
  if (![leadingQuantity, trailingQuantity].some((span) => isWeight(span?.value ?? null))) return false;
  const tokens = listTokens(listMainWords(words));
  const isRaw = listStates(joinWords(words)).includes('raw');
  return (
    skipCookingIngredient(tokens, tokens.length - 1) === tokens.length ||
    (isRaw && tokens.some((_, index) => skipRawIngredient(tokens, index) > index))
  );
}

/**
 * In "50 g of bread with butter and 200 g of milk" the butter may be part of the 50 g, and someone who weighs
 * food wants no guess. So no portion is assumed between weights, in a meal that has many, or for the
 * ingredients of a weighed food ("100 g of puree made from peas and carrots").
 */
function canAssumePortions(items: readonly MealItem[], index: number): boolean {
  if (items.filter(isWeighedInProse).length >= MIN_WEIGHT_COUNT_WITHOUT_PORTIONS) return false;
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
    (food.group !== 'branded' && resemblesName && initials.length <= MAX_PLAIN_NAME_WORD_COUNT)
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
  const isWeighedMeal = meal.items.filter(isWeighedInProse).length >= MIN_WEIGHT_COUNT_OF_WEIGHED_MEAL;
  const listsIngredients = meal.items.some(isWeighedIngredient);

  for (const [index, item] of meal.items.entries()) {
    const occasion = completeOccasion(item);
    const assumesPortions = canAssumePortions(meal.items, index);
    const remainingLineCount = MAX_DRAFT_LINE_COUNT - draft.lines.length;
    const results = await resolveItem(item, {
      tokens: meal.tokens,
      matcher,
      isWeighedMeal,
      assumesPortions,
      listsIngredients,
      remainingLineCount,
    });
    for (const result of results) {
      if ('reason' in result) draft.unresolvedParts.push(result);
      else draft.lines.push(isEqual(occasion, draftOccasion) ? result : { ...result, occasion });
    }
  }
  return isMeal(meal, draft) ? draft : null;
}
