import { compact, mapValues, maxBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { MACRO_NAMES, type Nutrients, OPTIONAL_NUTRIENT_NAMES } from '../../food/nutrients';

export const LABEL_BASES = ['100g', '100ml', 'serving'] as const;
export type LabelBasis = (typeof LABEL_BASES)[number];

export const LABEL_FIELD_NAMES = ['kcal', ...MACRO_NAMES] as const;
export type LabelFieldName = (typeof LABEL_FIELD_NAMES)[number];

export const SODIUM_MILLIGRAMS_PER_SALT_GRAM = 400;

const readValueSchema = z.object({ value: z.number().nonnegative(), isDoubtful: z.boolean() });
export type ReadValue = z.infer<typeof readValueSchema>;

/** What a label states. A value that was not found is null, and "<0.5" is read as 0.5. */
export const labelReadingSchema = z.object({
  basis: z.enum(LABEL_BASES),
  isBasisDoubtful: z.boolean(),
  /** The printed values, for the amount that `basis` names. */
  fields: z.record(z.enum(LABEL_FIELD_NAMES), readValueSchema.nullable()),
  /** Values that a label may leave out, for the same amount. Salt is converted to sodium. */
  details: z.record(z.enum(OPTIONAL_NUTRIENT_NAMES), readValueSchema.nullable()),
  /** In millilitres when `isLiquid` is true. */
  servingGrams: readValueSchema.nullable(),
  isLiquid: z.boolean(),
});
export type LabelReading = z.infer<typeof labelReadingSchema>;
export type LabelFields = LabelReading['fields'];
export type LabelDetails = LabelReading['details'];

const DOUBTFUL_FIELD_WEIGHT = 0.875;
/** Low, so that details decide only between readings with equally good fields. */
const DETAIL_WEIGHT = 0.01;
/** Energy that was converted from kJ differs a little from the printed kcal. */
const SAME_VALUE_TOLERANCE_RATIO = 0.025;

export function isReadingCertain({ fields, isBasisDoubtful }: LabelReading): boolean {
  return !isBasisDoubtful && Object.values(fields).every((field) => field !== null && !field.isDoubtful);
}

/** Lists the nutrients that the user is shown: the required ones, and the details that were read. */
export function listShownNutrients({ details }: LabelReading): (keyof Nutrients)[] {
  return [...LABEL_FIELD_NAMES, ...OPTIONAL_NUTRIENT_NAMES.filter((name) => details[name] !== null)];
}

function scoreValues(values: LabelFields | LabelDetails): number {
  return sumBy(compact(Object.values(values)), ({ isDoubtful }) => (isDoubtful ? DOUBTFUL_FIELD_WEIGHT : 1));
}

/** Returns the reading with the most values, a doubtful value counting for less. The first wins a tie. */
export function selectBestReading(readings: readonly (LabelReading | null)[]): LabelReading | null {
  const getScore = ({ fields, details }: LabelReading): number =>
    scoreValues(fields) + DETAIL_WEIGHT * scoreValues(details);
  return maxBy(compact(readings), getScore) ?? null;
}

/** Returns the better of two readings of one text, and flags each value that the other confidently contradicts. */
export function reconcileReadings(
  first: LabelReading | null,
  second: LabelReading | null,
): LabelReading | null {
  const best = selectBestReading([first, second]);
  const other = best === first ? second : first;
  if (best === null || other === null) return best;
  return {
    ...best,
    fields: mapValues(best.fields, (field, name) => flagContradiction(field, other.fields[name])),
    details: mapValues(best.details, (detail, name) => flagContradiction(detail, other.details[name])),
  };
}

function flagContradiction(value: ReadValue | null, other: ReadValue | null): ReadValue | null {
  if (value === null || other === null || other.isDoubtful) return value;
  const isContradicted = Math.abs(value.value - other.value) > SAME_VALUE_TOLERANCE_RATIO * value.value;
  return isContradicted ? { ...value, isDoubtful: true } : value;
}
