import { round } from 'es-toolkit';

import {
  type Amount,
  createGramsAmount,
  createPortionAmount,
  getDefaultAmount,
  GRAMS_RANGE,
  type Portion,
  type PortionUnit,
} from '../food/amount';
import type { Food } from '../food/food';
import type { FoodArtName } from '../food/foodArt';
import { GRAMS_PER_UNIT, isMeasureUnit, type Quantity } from '../language/readQuantity';
import type { HouseholdUnit, Size } from '../language/vocabulary/grammar';
import { isInRange } from '../units/numberRange';

interface HouseholdMeasure {
  /** The food's portions that stand for the measure, best first. */
  portionUnits: PortionUnit[];
  /** The weight for a food without such a portion. A `volume` is scaled by the food's density. */
  fallback: { grams: number } | { volumeMl: number };
}

const SLICE_GRAMS = 25;

const HOUSEHOLD_MEASURES: Record<HouseholdUnit, HouseholdMeasure> = {
  piece: { portionUnits: ['piece', 'slice', 'pack', 'can', 'bottle', 'serving'], fallback: { grams: 100 } },
  chunk: { portionUnits: ['slice', 'piece', 'serving'], fallback: { grams: 50 } },
  slice: { portionUnits: ['slice'], fallback: { grams: SLICE_GRAMS } },
  spoon: { portionUnits: ['spoon'], fallback: { volumeMl: 15 } },
  spoonful: { portionUnits: ['spoon'], fallback: { volumeMl: 15 } },
  teaspoon: { portionUnits: ['teaspoon'], fallback: { volumeMl: 5 } },
  cup: { portionUnits: ['cup'], fallback: { volumeMl: 240 } },
  glass: { portionUnits: ['glass'], fallback: { volumeMl: 250 } },
  bowl: { portionUnits: ['bowl'], fallback: { volumeMl: 300 } },
  plate: { portionUnits: ['bowl', 'serving'], fallback: { volumeMl: 300 } },
  serving: { portionUnits: ['serving', 'bowl', 'piece', 'cup', 'glass'], fallback: { grams: 100 } },
  handful: { portionUnits: ['handful'], fallback: { grams: 30 } },
  scoop: { portionUnits: ['scoop'], fallback: { volumeMl: 60 } },
  can: { portionUnits: ['can', 'pack'], fallback: { volumeMl: 330 } },
  bottle: { portionUnits: ['bottle'], fallback: { grams: 500 } },
  pack: { portionUnits: ['pack', 'can', 'bottle', 'serving', 'piece'], fallback: { grams: 100 } },
  bar: { portionUnits: ['pack', 'piece', 'serving'], fallback: { grams: 100 } },
  whole: { portionUnits: ['piece', 'pack', 'bottle', 'serving'], fallback: { grams: 100 } },
  shot: { portionUnits: ['shot'], fallback: { grams: 40 } },
};

/** How many slices make "a whole pizza", for foods whose portion is a slice. */
const SLICES_PER_WHOLE: Partial<Record<FoodArtName, number>> = {
  pizza: 6,
  cake: 8,
  pie: 8,
  melon: 8,
  pineapple: 10,
  bread: 16,
  baguette: 14,
  watermelon: 16,
};
const SIZE_FACTORS: Record<Size, number> = { small: 0.75, medium: 1, large: 1.25 };
const DENSITY_UNITS: readonly PortionUnit[] = ['cup', 'glass', 'spoon', 'teaspoon'];
/** A bare number below this is always a count. From it on, it counts only pieces of a plausible total weight. */
const MIN_BARE_GRAMS = 5;
const MAX_BARE_COUNT = 50;
/** "A pizza" is a whole one, and "pizza 3" is three slices. */
const MAX_WHOLE_PIZZA_COUNT = 2;
/** Nobody eats half of a piece lighter than this: "half a chocolate" is half the bar. */
const MIN_DIVIDED_PIECE_GRAMS = 10;
const MAX_SERVING_PIECE_COUNT = 2;
const MAX_COUNTED_GRAMS = 1500;

export function findPortion(food: Food, units: readonly PortionUnit[]): Portion | undefined {
  return units.flatMap((unit) => food.portions.filter((portion) => portion.unit === unit))[0];
}

/** Returns grams per millilitre by the food's own cup or spoon, or 1 without one. */
function estimateDensity(food: Food): number {
  const portion = findPortion(food, DENSITY_UNITS);
  if (portion === undefined || food.isLiquid) return 1;
  const { fallback } = HOUSEHOLD_MEASURES[portion.unit];
  return 'volumeMl' in fallback ? portion.grams / fallback.volumeMl : 1;
}

/** Returns `count` whole foods as slices, or null when `food` is not something that is cut up. */
function sliceWholeFood(food: Food, count: number): Amount | null {
  const slice = findPortion(food, ['piece', 'slice']);
  const sliceCount = SLICES_PER_WHOLE[food.art];
  return slice?.unit === 'slice' && sliceCount !== undefined
    ? createPortionAmount(slice, count * sliceCount)
    : null;
}

function isOnBread({ art, name }: Food): boolean {
  return art === 'sandwich' || /\btoast\b/i.test(name.en);
}

function measureAmount(food: Food, unit: HouseholdUnit, count: number): Amount {
  // "A spoon of sugar" is the spoon that the food is usually taken with.
  if (unit === 'spoonful' && food.portions[0]?.unit === 'teaspoon')
    return measureAmount(food, 'teaspoon', count);
  const { portionUnits, fallback } = HOUSEHOLD_MEASURES[unit];
  const portion = findPortion(food, portionUnits);
  // A piece of salmon is a serving, and six pieces are not six servings.
  const isCutServing = unit === 'chunk' && portion?.unit === 'serving' && count > MAX_SERVING_PIECE_COUNT;
  if (portion !== undefined && !isCutServing) return createPortionAmount(portion, count);

  // A slice is one piece of a food that comes in small pieces or on bread: "долька шоколада", "a slice of avocado toast".
  const piece = findPortion(food, ['piece']);
  if (unit === 'slice' && piece !== undefined && (piece.grams < SLICE_GRAMS || isOnBread(food)))
    return createPortionAmount(piece, count);
  return createGramsAmount(
    count * ('grams' in fallback ? fallback.grams : fallback.volumeMl * estimateDensity(food)),
  );
}

function interpretBareNumber(food: Food, { value, notation }: Quantity): Amount {
  // Drinks are sold as "0.5" and "0.33".
  if (food.isLiquid && notation === 'digits' && value < 1) return createGramsAmount(value * GRAMS_PER_UNIT.l);

  const piece = findPortion(food, ['piece', 'slice']);
  const pack = findPortion(food, ['pack']);
  if (value < 1 && pack !== undefined && (piece?.grams ?? 0) < MIN_DIVIDED_PIECE_GRAMS)
    return createPortionAmount(pack, value);
  // "A California roll" is all of its pieces.
  if (notation === 'implied' && food.art === 'sushi') return getDefaultAmount(food.portions);
  if (value < MIN_BARE_GRAMS) {
    const portion = (value === 1 ? findPortion(food, ['piece']) : piece) ?? food.portions[0];
    return portion === undefined
      ? createGramsAmount(value * getDefaultAmount([]).grams)
      : createPortionAmount(portion, value);
  }
  const isCount = piece !== undefined && value < MAX_BARE_COUNT && value * piece.grams <= MAX_COUNTED_GRAMS;
  return isCount ? createPortionAmount(piece, value) : createGramsAmount(value);
}

/** Returns `quantity` of `food`, whether or not a diary entry may hold that much. */
export function calculateAmount(food: Food, quantity: Quantity): Amount {
  const { value, unit, size } = quantity;
  if (isMeasureUnit(unit)) return createGramsAmount(round(value * GRAMS_PER_UNIT[unit], 2));

  // "Half a pizza" is of the whole, but "half a toast" is of one slice.
  const isFraction = unit === null && value < 1 && food.art !== 'bread';
  const countsPizzas = unit === null && food.art === 'pizza' && value <= MAX_WHOLE_PIZZA_COUNT;
  const isOfWhole = unit === 'whole' || isFraction || countsPizzas;
  const amount =
    (isOfWhole ? sliceWholeFood(food, value) : null) ??
    (unit === null ? interpretBareNumber(food, quantity) : measureAmount(food, unit, value));
  // "Large" is the standard grade of an egg, which its portion already weighs.
  const isStandardEgg = size === 'large' && (food.art === 'egg' || food.art === 'friedEgg');
  const sizeFactor = size === null || isStandardEgg ? 1 : SIZE_FACTORS[size];
  return { grams: round(amount.grams * sizeFactor, 2), count: sizeFactor === 1 ? amount.count : null };
}

/** Returns `quantity` of `food`, or null when its weight is outside `GRAMS_RANGE`. */
export function resolveAmount(food: Food, quantity: Quantity): Amount | null {
  const amount = calculateAmount(food, quantity);
  return isInRange(amount.grams, GRAMS_RANGE) ? amount : null;
}

/** As `resolveAmount`, except that a trace such as 0.5 g of salt is raised to the least weight of an entry. */
export function resolveLineAmount(food: Food, quantity: Quantity): Amount | null {
  const { grams } = calculateAmount(food, quantity);
  return grams > 0 && grams < GRAMS_RANGE.min
    ? createGramsAmount(GRAMS_RANGE.min)
    : resolveAmount(food, quantity);
}
