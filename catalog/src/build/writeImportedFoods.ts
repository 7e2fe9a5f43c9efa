import type { SqlValue } from '@dayring/core/food/catalogDatabase';
import { FOOD_ART_NAMES } from '@dayring/core/food/foodArt';
import {
  DATASETS,
  DECIGRAMS_PER_GRAM,
  encodePortions,
  type ImportedSource,
  SEARCH_TABLES,
} from '@dayring/core/food/search/catalogRows';
import { createPhrase, listIndexTerms } from '@dayring/core/food/search/phrase';
import { memoize, uniq } from 'es-toolkit';
import type Database from 'libsql';

import { insertRows, insertSearchEntries, type SearchEntry } from './insertRows';
import type { ArtClassifier } from '../importing/artClassifier';
import type { ImportedFood } from '../importing/importedFood';

function convertToDecigrams(grams: number | undefined): number | null {
  return grams === undefined ? null : Math.round(grams * DECIGRAMS_PER_GRAM);
}

function* generateFoodRows(
  foods: readonly ImportedFood[],
  brandIds: ReadonlyMap<string | undefined, number>,
  classifyArt: ArtClassifier,
): Generator<SqlValue[]> {
  for (const [position, food] of foods.entries()) {
    const { kcal, proteinGrams, fatGrams, carbsGrams, fiberGrams, sugarGrams, sodiumMilligrams } =
      food.per100;
    yield [
      position,
      DATASETS.indexOf(food.dataset),
      food.number,
      food.name,
      brandIds.get(food.brand) ?? null,
      FOOD_ART_NAMES.indexOf(classifyArt(food.namePhrase) ?? (food.isLiquid ? 'softDrink' : 'plate')),
      Number(food.isLiquid),
      encodePortions(food.portions),
      kcal,
      ...[proteinGrams, fatGrams, carbsGrams, fiberGrams, sugarGrams].map(convertToDecigrams),
      sodiumMilligrams ?? null,
    ];
  }
}

/** When products share a barcode, the highest number wins: USDA numbers each revision of a label anew. */
function mapBarcodesToPositions(foods: readonly ImportedFood[]): Map<number, number> {
  const oldestFirst = [...foods.entries()].sort(([, first], [, second]) => first.number - second.number);
  return new Map(
    oldestFirst.flatMap(([position, food]) => food.barcodes.map((code) => [Number(code), position])),
  );
}

/** Writes `foods` in their order, and returns what it put into each full-text table. */
export function writeImportedFoods(
  database: Database.Database,
  foods: readonly ImportedFood[],
  classifyArt: ArtClassifier,
): Record<ImportedSource, SearchEntry[]> {
  const brands = uniq(foods.flatMap((food) => food.brand ?? []));
  const brandIds = new Map(brands.map((brand, id) => [brand, id]));
  insertRows(database, 'brands', brands.entries());
  insertRows(database, 'imported_foods', generateFoodRows(foods, brandIds, classifyArt));
  insertRows(database, 'barcodes', mapBarcodesToPositions(foods));

  const createBrandPhrase = memoize(createPhrase);
  const entries: Record<ImportedSource, SearchEntry[]> = {
    usdaGeneric: [],
    usdaBranded: [],
    openFoodFacts: [],
  };
  for (const [position, { dataset, namePhrase, brand = '' }] of foods.entries()) {
    entries[dataset.source].push({ position, terms: listIndexTerms([namePhrase, createBrandPhrase(brand)]) });
  }
  for (const source of uniq(DATASETS.map((dataset) => dataset.source))) {
    insertSearchEntries(database, SEARCH_TABLES[source], entries[source]);
  }
  return entries;
}
