import { z } from 'zod';

import { portionSchema } from './amount';
import { dietSchema } from './diet';
import { FOOD_ART_NAMES } from './foodArt';
import { nutrientsSchema } from './nutrients';
import { localizedTextSchema } from '../language/locale';
import { defineRecordType } from '../records/diaryRecord';

/** The parts of the catalogue, in the order in which search prefers them. */
const CATALOG_GROUPS = ['everyday', 'generic', 'branded'] as const;

export const foodSchema = z.object({
  id: z.string().min(1).max(120),
  /** A food that is known in one language has the same text for both. */
  name: localizedTextSchema,
  brand: z.string().optional(),
  source: z.enum(['catalog', 'user', 'label', 'ai']),
  /** Present on catalogue foods. */
  group: z.enum(CATALOG_GROUPS).optional(),
  /** Who published the figures of a catalogue food. */
  publisher: z.enum(['usda', 'openFoodFacts', 'dayring']).optional(),
  // Art that a later version adds must not make a synced day unreadable.
  art: z.enum(FOOD_ART_NAMES).catch('plate'),
  /** The most restrictive diet that allows the food, where known. */
  diet: dietSchema.optional(),
  /** A liquid is shown in millilitres, and one millilitre counts as one gram. */
  isLiquid: z.boolean(),
  per100: nutrientsSchema,
  /** The first portion is the usual one. */
  portions: z.array(portionSchema),
  barcode: z.string().optional(),
});
export type Food = z.infer<typeof foodSchema>;

/** A food that the user created. The record's id is the food's id. */
export const ownFoodRecordType = defineRecordType('food', foodSchema);
