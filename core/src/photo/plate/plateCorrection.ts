import { clamp, maxBy } from 'es-toolkit';
import { z } from 'zod';

import { calculateSimilarity, type Embedding, embeddingSchema } from './embedding';
import { roundEstimate } from './portionEstimate';
import { GRAMS_RANGE } from '../../food/amount';
import { defineRecordType, type LiveRecord } from '../../records/diaryRecord';
import { createRangeSchema } from '../../units/numberRange';

const MIN_MATCH_SIMILARITY = 0.78;
// Two photos of one portion differ in measured area by about this much.
const SAME_PORTION_AREA_TOLERANCE = 0.15;
const MAX_AREA_RATIO = 2;

const plateCorrectionSchema = z.object({
  embedding: embeddingSchema,
  foodId: z.string().min(1),
  grams: createRangeSchema(GRAMS_RANGE),
  /** Null when the photo had no plate to measure against. */
  areaSquareCm: z.number().positive().nullable(),
});

/** What the user said that a region of a photo was, and how much it weighed. */
export type PlateCorrection = z.infer<typeof plateCorrectionSchema>;

export const plateCorrectionRecordType = defineRecordType('plateCorrection', plateCorrectionSchema);

/** Returns the correction whose region looks most like `embedding`, if one is close enough to be the same dish. */
export function findCorrection(
  corrections: readonly LiveRecord<PlateCorrection>[],
  embedding: Embedding,
): LiveRecord<PlateCorrection> | undefined {
  const getSimilarity = ({ data }: LiveRecord<PlateCorrection>): number =>
    calculateSimilarity(data.embedding, embedding);
  const closest = maxBy(corrections, getSimilarity);
  return closest !== undefined && getSimilarity(closest) >= MIN_MATCH_SIMILARITY ? closest : undefined;
}

/** Returns the corrected weight, scaled when both portions were measured and clearly differ. */
export function scaleCorrectedGrams(correction: PlateCorrection, areaSquareCm: number | null): number {
  if (areaSquareCm === null || correction.areaSquareCm === null) return correction.grams;
  const areaRatio = areaSquareCm / correction.areaSquareCm;
  if (Math.abs(areaRatio - 1) <= SAME_PORTION_AREA_TOLERANCE) return correction.grams;
  return roundEstimate(correction.grams * clamp(areaRatio, 1 / MAX_AREA_RATIO, MAX_AREA_RATIO));
}
