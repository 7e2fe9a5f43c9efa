import { GRAMS_RANGE, type Portion, PORTION_UNITS, type PortionUnit } from '@dayring/core/food/amount';
import { splitWords } from '@dayring/core/language/normalizeText';
import { stemWord } from '@dayring/core/language/stemWord';
import { isInRange } from '@dayring/core/units/numberRange';
import { memoize, round, sortBy, uniqBy } from 'es-toolkit';

import type { SourcePortion } from './sourceFood';

const LABEL_WORDS: Record<PortionUnit, string> = {
  piece: `piece pc pcs each item unit whole medium regular large small fruit bar cookie cracker sandwich roll link bun
    olive muffin stick tortilla patty egg pop bagel waffle pancake cupcake pastry pretzel biscuit square burrito taco
    frank donut doughnut burger wafer meatball brownie cone wrap fillet steak chop breast thigh drumstick wing leg
    spear leaf nugget sausage strip chip crisp candy cake pie pizza`,
  slice: 'slice wedge',
  spoon: 'tbsp tbs tablespoon',
  teaspoon: 'tsp teaspoon',
  cup: 'cup',
  glass: 'glass',
  bowl: 'bowl',
  serving: 'serving portion order meal entree',
  handful: 'handful',
  scoop: 'scoop',
  can: 'can',
  bottle: 'bottle',
  pack: 'pack package pkg packet pouch bag box container carton tray tub jar envelope',
  shot: 'shot jigger',
};
const UNITS_BY_STEM = new Map(
  PORTION_UNITS.flatMap((unit) => splitWords(LABEL_WORDS[unit]).map((word) => [stemWord(word), unit])),
);

/** "2", "0.5", "1/2" or "1 1/2". */
const LEADING_QUANTITY = /^(?:about\s+)?(?:(?:(\d+)[\s-]+)?(\d+)\s*\/\s*(\d+)|(\d*\.?\d+))/i;
/** The text after these describes the portion and does not name its unit: "1 oz (about 23 pieces)". */
const LABEL_NOTE = /[(,|]|\b(?:yields?|per)\b/i;
const MEASURE_WORD = /^(g|grm|grams?|ml|mlt|oz|onz|oza|ounces?|fl|lb|cubic|inch|surface|guideline)$/;
const USUAL_SIZE = /\b(medium|regular)\b/i;
const FLUID_OUNCES_PER_GLASS = 8;

interface ParsedLabel {
  quantity: number;
  unit: PortionUnit | undefined;
  /** The unit of weight or volume, when the label counts those. */
  measure: string | undefined;
}

const parseLabel = memoize((label: string): ParsedLabel => {
  const [quantityText = '', whole = 0, numerator, denominator, decimal = 1] =
    LEADING_QUANTITY.exec(label) ?? [];
  const quantity =
    numerator === undefined ? Number(decimal) : Number(whole) + Number(numerator) / Number(denominator);
  const words = splitWords(label.slice(quantityText.length).split(LABEL_NOTE)[0] ?? '');
  const measure = words[0]?.match(MEASURE_WORD)?.[0];
  if (measure !== undefined) return { quantity, unit: undefined, measure };
  // "1 large slice" is a slice, and "1 large" is a piece.
  const units = words.flatMap((word) => UNITS_BY_STEM.get(stemWord(word)) ?? []);
  return { quantity, unit: units.find((unit) => unit !== 'piece') ?? units[0], measure };
});

/** Keeps the first portion of each unit, among those whose weight a diary entry accepts. */
export function selectPortions(portions: readonly Portion[]): Portion[] {
  const roundedPortions = portions.map(({ unit, grams }) => ({ unit, grams: round(grams, 1) }));
  return uniqBy(
    roundedPortions.filter(({ grams }) => isInRange(grams, GRAMS_RANGE)),
    ({ unit }) => unit,
  );
}

export function hasFluidPortion(portions: readonly SourcePortion[]): boolean {
  return portions.some(({ label }) => parseLabel(label).measure === 'fl');
}

/** Maps USDA's household measures to our units. Of several sizes, the medium one is kept. */
export function mapGenericPortions(portions: readonly SourcePortion[]): Portion[] {
  const usualSizesFirst = sortBy(portions, [({ label }) => (USUAL_SIZE.test(label) ? 0 : 1)]);
  return selectPortions(
    usualSizesFirst.flatMap(({ label, amount }): Portion[] => {
      const { quantity, unit, measure } = parseLabel(label);
      if (unit !== undefined) return [{ unit, grams: amount / quantity }];
      if (measure === 'fl') return [{ unit: 'glass', grams: (FLUID_OUNCES_PER_GLASS * amount) / quantity }];
      return measure === 'oz' && quantity > 1 ? [{ unit: 'serving', grams: amount }] : [];
    }),
  );
}

/** A product's portion is the serving on its label. "2 cookies" gives that serving first, and then one piece. */
export function mapProductPortions(portions: readonly SourcePortion[]): Portion[] {
  return selectPortions(
    portions.flatMap(({ label, amount }): Portion[] => {
      const { quantity, unit } = parseLabel(label);
      const serving: Portion = { unit: 'serving', grams: amount };
      if (unit === undefined) return [serving];
      return quantity === 1 ? [{ unit, grams: amount }] : [serving, { unit, grams: amount / quantity }];
    }),
  );
}
