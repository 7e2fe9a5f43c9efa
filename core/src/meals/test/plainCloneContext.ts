import path from 'node:path';

import { buildCatalog } from '@dayring/catalog/build/buildCatalog';
import { openNodeCatalog } from '@dayring/catalog/openNodeCatalog';
import { OUTPUT_DIRECTORY } from '@dayring/catalog/paths';
import { afterAll } from 'vitest';

import { createMealDraft } from '../createMealDraft';
import type { MealContext } from '../mealContext';
import type { MealDraft } from '../mealDraft';

// The directory is kept, so that only the first test file builds the catalogue.
const { databasePath } = await buildCatalog({
  foodDataDirectory: null,
  outputDirectory: path.join(OUTPUT_DIRECTORY, 'plain-clone'),
});
export const catalog = openNodeCatalog(databasePath);
afterAll(() => catalog.close());

export const CONTEXT: MealContext = {
  catalog,
  locale: 'en',
  personalFoods: [],
  today: '2026-03-11',
  minuteOfDay: 8 * 60,
};

export function draftText(text: string) {
  return createMealDraft(text, CONTEXT);
}

export async function listFoodIds(text: string, context = CONTEXT) {
  const draft = await createMealDraft(text, context);
  return draft?.lines.map((line) => line.food.id).join(', ');
}

/** Returns each line as its food's id and its grams. */
export function describeLines(draft: MealDraft | null) {
  return draft?.lines.map(({ food, amount }) => `${food.id} ${amount.grams}`).join(', ');
}
