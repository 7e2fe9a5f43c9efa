import { compact, maxBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { MACRO_NAMES } from '../../food/nutrients';

export const LABEL_BASES = ['100g', '100ml', 'serving'] as const;
export type LabelBasis = (typeof LABEL_BASES)[number];

export const LABEL_FIELD_NAMES = ['kcal', ...MACRO_NAMES] as const;
export type LabelFieldName = (typeof LABEL_FIELD_NAMES)[number];

const readValueSchema = z.object({ value: z.number().nonnegative(), isDoubtful: z.boolean() });
export type ReadValue = z.infer<typeof readValueSchema>;

/** What a label states. A value that was not found is null, and "<0.5" is read as 0.5. */
export const labelReadingSchema = z.object({
  basis: z.enum(LABEL_BASES),
  isBasisDoubtful: z.boolean(),
  /** The printed values, for the amount that `basis` names. */
  fields: z.record(z.enum(LABEL_FIELD_NAMES), readValueSchema.nullable()),
  /** Read only for the energy check. */
  fiberGrams: z.number().nonnegative().nullable(),
  /** In millilitres when `isLiquid` is true. */
  servingGrams: readValueSchema.nullable(),
  isLiquid: z.boolean(),
});
export type LabelReading = z.infer<typeof labelReadingSchema>;
export type LabelFields = LabelReading['fields'];

const DOUBTFUL_FIELD_WEIGHT = 0.875;

export function isReadingCertain({ fields, isBasisDoubtful }: LabelReading): boolean {
  return !isBasisDoubtful && Object.values(fields).every((field) => field !== null && !field.isDoubtful);
}

/** Returns the reading with the most values, a doubtful value counting for less. The first wins a tie. */
export function selectBestReading(readings: readonly (LabelReading | null)[]): LabelReading | null {
  const getScore = ({ fields }: LabelReading): number =>
    sumBy(compact(Object.values(fields)), (field) => (field.isDoubtful ? DOUBTFUL_FIELD_WEIGHT : 1));
  return maxBy(compact(readings), getScore) ?? null;
}
