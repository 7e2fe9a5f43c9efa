import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { kebabCase } from 'es-toolkit';
import { afterAll } from 'vitest';
import { stringify } from 'yaml';

import type { SourceFood } from '../importing/sourceFood';

const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'dayring-catalog-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createTemporaryDirectory() {
  return mkdtempSync(rootDirectory + path.sep);
}

export function createFoodRecord(en: string, ru: string, overrides: object = {}) {
  return {
    id: kebabCase(en),
    name: { en, ru },
    per100: { kcal: 125, proteinGrams: 10, fatGrams: 5, carbsGrams: 10 },
    source: 'A label',
    portions: { serving: 100 },
    art: 'plate',
    diet: 'vegan',
    popularity: 50,
    ...overrides,
  };
}

export function createRecipeRecord(overrides: object) {
  return {
    id: 'supper',
    title: { en: 'Supper', ru: 'Ужин' },
    description: { en: 'A quick supper.', ru: 'Быстрый ужин.' },
    sourceUrl: 'https://example.com/supper',
    servings: 2,
    minutes: 20,
    slots: ['dinner'],
    art: 'plate',
    ...overrides,
  };
}

/** Writes a records directory, and returns its path. */
export function writeRecords(recordsByKind: Partial<Record<'foods' | 'dishes' | 'recipes', object[]>>) {
  const directory = createTemporaryDirectory();
  for (const [kind, records] of Object.entries(recordsByKind)) {
    mkdirSync(path.join(directory, kind));
    writeFileSync(path.join(directory, kind, 'sample.yaml'), stringify(records));
  }
  return directory;
}

export const SOURCE_PER_100: SourceFood['per100'] = {
  kcal: 125,
  proteinGrams: 10,
  fatGrams: 5,
  carbsGrams: 10,
  fiberGrams: null,
  sugarGrams: null,
  sodiumMilligrams: null,
};

export function createSourceFood(id: string, name: string, overrides: Partial<SourceFood> = {}): SourceFood {
  const source = id.startsWith('off:') ? 'open_food_facts' : 'usda_branded';
  const defaults = { brand: null, category: null, per100: SOURCE_PER_100, portions: [], barcodes: [] };
  return { id, name, source, unit: 'g', ...defaults, ...overrides };
}

/** Writes a food data directory, and returns its path. */
export function writeFoodData(foods: object[]) {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'foods.jsonl'), foods.map((food) => JSON.stringify(food)).join('\n'));
  return directory;
}
