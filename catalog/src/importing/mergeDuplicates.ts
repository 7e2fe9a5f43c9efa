import { MACRO_NAMES, type Nutrients } from '@dayring/core/food/nutrients';
import { createPhrase } from '@dayring/core/food/search/phrase';
import { splitWords } from '@dayring/core/language/normalizeText';
import { memoize } from 'es-toolkit';

import { findMostFrequent } from './findMostFrequent';
import type { ImportedFood } from './importedFood';
import { selectPortions } from './mapPortions';
import type { EverydayFood } from '../records/resolveFoods';

/** Package sizes of one product differ by about this much, because each label rounds its own serving. */
const TOLERANCES = { ratio: 0.05, kcal: 3, macroGrams: 1.5 };

const createBrandKey = memoize((brand: string): string => splitWords(brand).join(''));

function groupFoods(
  foods: readonly ImportedFood[],
  getKey: (food: ImportedFood) => string,
): ImportedFood[][] {
  const groups = new Map<string, ImportedFood[]>();
  for (const food of foods) {
    const key = getKey(food);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [food]);
    else group.push(food);
  }
  return [...groups.values()];
}

function isClose(first: number, second: number, tolerance: number): boolean {
  return Math.abs(first - second) <= Math.max(tolerance, TOLERANCES.ratio * first);
}

function hasSameFigures(first: Nutrients, second: Nutrients): boolean {
  return (
    isClose(first.kcal, second.kcal, TOLERANCES.kcal) &&
    MACRO_NAMES.every((name) => isClose(first[name], second[name], TOLERANCES.macroGrams))
  );
}

/** Products with different figures stay apart, so that a barcode gives the figures on its own label. */
function mergeSameNameFoods(
  sameNameFoods: readonly ImportedFood[],
  brand: string | undefined,
): ImportedFood[] {
  const mergedFoods: ImportedFood[] = [];
  for (const food of sameNameFoods) {
    const original = mergedFoods.find(
      ({ per100 }) => food.dataset.group === 'generic' || hasSameFigures(per100, food.per100),
    );
    if (original === undefined) {
      mergedFoods.push({ ...food, brand });
    } else {
      original.barcodes = [...original.barcodes, ...food.barcodes];
      original.portions = selectPortions([...original.portions, ...food.portions]);
    }
  }
  return mergedFoods;
}

/**
 * Merges each food into the first one with its brand and name, which takes over its barcodes and portions.
 * Every brand gets its most frequent spelling.
 */
export function mergeDuplicates(foods: readonly ImportedFood[]): ImportedFood[] {
  return groupFoods(foods, ({ brand }) => createBrandKey(brand ?? '')).flatMap((brandFoods) => {
    const brand = findMostFrequent(brandFoods.map((food) => food.brand));
    return groupFoods(
      brandFoods,
      ({ dataset, namePhrase }) => `${dataset.source} ${namePhrase.stems.join(' ')}`,
    ).flatMap((sameNameFoods) => mergeSameNameFoods(sameNameFoods, brand));
  });
}

/** Removes each generic food that has the English name of one of our own records. */
export function removeEverydayNamesakes(
  foods: readonly ImportedFood[],
  everydayFoods: readonly EverydayFood[],
): ImportedFood[] {
  const everydayNames = new Set(everydayFoods.map(({ food }) => createPhrase(food.name.en).stems.join(' ')));
  return foods.filter(
    ({ dataset, namePhrase }) =>
      dataset.group !== 'generic' || !everydayNames.has(namePhrase.stems.join(' ')),
  );
}
