import type { Food } from '../../../food/food';
import type { LiveRecord } from '../../../records/diaryRecord';
import type { PlateRegion } from '../plateContract';
import { type PlateCorrection, plateCorrectionRecordType } from '../plateCorrection';

export const SOUP_EMBEDDING = { modelVersion: 1, vector: [127, 20, 0] };

export function createFood(id: string, overrides: Partial<Food> = {}): Food {
  return {
    id,
    name: { en: id, ru: id },
    source: 'catalog',
    group: 'everyday',
    art: 'plate',
    isLiquid: false,
    per100: { kcal: 100, proteinGrams: 5, fatGrams: 4, carbsGrams: 11 },
    portions: [],
    ...overrides,
  };
}

export function createRegion(overrides: Partial<PlateRegion> = {}): PlateRegion {
  return {
    plateClass: 'soup',
    alternativeClasses: ['sauce'],
    areaShare: 0.3,
    areaSquareCm: 120,
    standardAreaSquareCm: 120,
    pin: { x: 0.5, y: 0.5 },
    embedding: SOUP_EMBEDDING,
    ...overrides,
  };
}

export function createCorrection(
  overrides: Partial<PlateCorrection> = {},
  updatedAt = 0,
): LiveRecord<PlateCorrection> {
  return {
    type: plateCorrectionRecordType.name,
    id: `correction-${updatedAt}`,
    date: null,
    updatedAt,
    data: { embedding: SOUP_EMBEDDING, foodId: 'kharcho', grams: 333, areaSquareCm: 120, ...overrides },
  };
}
