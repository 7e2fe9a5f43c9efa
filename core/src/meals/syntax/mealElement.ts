import { createPhraseReader } from '../../language/phraseReader';
import type { Span } from '../../language/reader';
import { GRAMS_PER_UNIT, isMeasureUnit, type Quantity } from '../../language/readQuantity';
import { ENGLISH_MEALS } from '../vocabulary/english';
import type { FunctionWord } from '../vocabulary/mealGrammar';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

export interface MealQuantity extends Quantity {
  /** Whether it opens an English noun phrase, as in "200 g of rice" and "a 200 g steak". */
  isPartitive: boolean;
  /** Whether it multiplies the other quantity of its food: "по 80 г", "30 g each" or "x2". */
  isFactor: boolean;
  /** Whether it is a weight that each food of a list may have: "30 g each" or "по 30 г". */
  isPerFood: boolean;
  /** Whether it weighs a dish together with what the dish comes with: "a 300 g burger with cheese", "weighing 300 g". */
  isTotal: boolean;
  /** Whether a dash sets it off, as it does the first ingredient in "porridge - 50 g oats, 200 ml milk". */
  followsDash: boolean;
}

/** A `remark` is a number of something other than food: "300 kcal". */
export type Meaning =
  | { kind: Exclude<FunctionWord, 'without'> | 'word' | 'remark' }
  | { kind: 'quantity'; quantity: MealQuantity };
export type MealElement = Span<Meaning>;

export const readFunctionWord = createPhraseReader([
  ENGLISH_MEALS.functionWords,
  RUSSIAN_MEALS.functionWords,
]);

/** Whether `quantity` is a stated weight or volume. */
export function isWeight(quantity: Quantity | null): boolean {
  return getStatedGrams(quantity) !== null;
}

/** Returns the grams of a stated weight or volume, or null for any other `quantity`. */
export function getStatedGrams(quantity: Quantity | null): number | null {
  if (quantity === null || !isMeasureUnit(quantity.unit) || quantity.notation === 'implied') return null;
  return quantity.value * GRAMS_PER_UNIT[quantity.unit];
}
