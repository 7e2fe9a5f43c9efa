import type { MealSlot } from '../../diary/mealSlot';
import type { PortionUnit } from '../../food/amount';
import type { Vocabulary } from '../phraseReader';

export type MeasureUnit =
  'g' | 'kg' | 'oz' | 'lb' | 'ml' | 'l' | 'flOz' | 'pint' | 'ladle' | 'pinch' | 'splash' | 'bite';
export type HouseholdUnit = PortionUnit | 'spoonful' | 'plate' | 'bar' | 'chunk' | 'whole';
export type Unit = MeasureUnit | HouseholdUnit;
export type Size = 'small' | 'medium' | 'large';
export type RelativeDay = 'tomorrow' | 'today' | 'yesterday' | 'dayBeforeYesterday';

/** The words of one language for numbers, amounts, days and slots. Strings are in the syntax of `Vocabulary`. */
export interface Grammar {
  /** The forms of each number, separated by spaces. They are added up: "двести пятьдесят". */
  cardinals: Record<number, string>;
  /** Words that multiply the number before them: "two hundred". */
  multipliers: Record<number, string>;
  /** The forms of the fraction with each denominator. */
  denominators: Record<number, string>;
  /** Phrases that stand for a whole number by themselves. */
  numberIdioms: Vocabulary<`${number}`>;
  decimalPoint: string;
  /** Joins a whole number and what is added to it: "one and a half". */
  numberConjunction: string;
  /** The word between a share and the whole: "half of". */
  shareLink: string;
  /** The word between a count and a larger one: "2 of the 8". */
  outOf: string;
  percent: string;
  /** Names that begin like an amount. */
  amountLookalikes: string;
  units: Vocabulary<Unit>;
  /** Words that are units only right after a number. */
  countedUnits: Vocabulary<Unit>;
  /** Forms that are another unit after a number of two or more: "кружка" is a mug, and "три кружка" are slices. */
  pluralUnits: Vocabulary<Unit>;
  sizes: Vocabulary<Size>;
  /** Words before an amount that do not change it. */
  approximations: string;
  relativeDays: Vocabulary<RelativeDay>;
  /** Monday to Sunday. */
  weekdays: string[];
  /** January to December. */
  months: string[];
  previous: string;
  daysAgo: string;
  dayPrefixes: string;
  slots: Vocabulary<MealSlot>;
  /** Times of day. They give the slot only when no slot is named. */
  dayParts: Vocabulary<MealSlot>;
  /** Words and names that contain or resemble a day or a slot. */
  occasionLookalikes: string;
}
