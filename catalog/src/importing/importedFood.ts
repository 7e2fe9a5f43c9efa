import type { Portion } from '@dayring/core/food/amount';
import { normalizeBarcode } from '@dayring/core/food/barcode';
import { MACRO_NAMES, type Nutrients } from '@dayring/core/food/nutrients';
import { type Dataset, DATASETS } from '@dayring/core/food/search/catalogRows';
import { createPhrase, type Phrase } from '@dayring/core/food/search/phrase';
import { keyBy, memoize, sumBy } from 'es-toolkit';

import { hasFluidPortion, mapGenericPortions, mapProductPortions } from './mapPortions';
import { normalizeBrand, normalizeGenericName, normalizeProductName } from './normalizeName';
import type { SourceFood } from './sourceFood';
import { roundNutrients } from '../roundNutrients';
import type { StandardReferenceFood } from '../usda/readStandardReference';

/** Labels round a small serving, so pure fat and pure sugar can exceed their true figures per 100 g. */
const MAX_KCAL_PER_100 = 950;
const MAX_MACRO_GRAMS = { per100Grams: 110, per100Millilitres: 145 };
/** Pure salt has 39,300 mg. */
const MAX_SODIUM_MILLIGRAMS = 40_000;

/** Anyone can edit Open Food Facts, and some of its Russian entries are vandalized. */
const OBSCENITY = /(?<![а-я])(на|по|о)?ху[йеёяи]|пизд|бляд|говн/i;

const DATASETS_BY_NAME = keyBy(DATASETS, ({ name }) => name);
const DATASETS_BY_SOURCE: Record<SourceFood['source'], Dataset> = {
  sr_legacy: DATASETS_BY_NAME.usdaGeneric,
  fndds: DATASETS_BY_NAME.usdaGeneric,
  foundation: DATASETS_BY_NAME.usdaGeneric,
  usda_branded: DATASETS_BY_NAME.usdaBranded,
  open_food_facts: DATASETS_BY_NAME.openFoodFacts,
};

/** A generic or branded food, tidied for the catalogue. */
export interface ImportedFood {
  dataset: Dataset;
  /** The food's number in its data set. */
  number: number;
  name: string;
  namePhrase: Phrase;
  brand: string | undefined;
  isLiquid: boolean;
  per100: Nutrients;
  portions: Portion[];
  barcodes: string[];
}

const normalizeBrandOnce = memoize(normalizeBrand);

/** An impossible figure for an optional nutrient becomes unknown, and the food is kept. */
function readOptionalNutrient(value: number | null, maxValue: number): number | undefined {
  return value !== null && value >= 0 && value <= maxValue ? value : undefined;
}

export function importStandardReferenceFood(food: StandardReferenceFood): ImportedFood {
  const name = normalizeGenericName(food.name);
  return {
    dataset: DATASETS_BY_NAME.standardReference,
    number: Number(food.ndbNumber),
    name,
    namePhrase: createPhrase(name),
    brand: undefined,
    isLiquid: hasFluidPortion(food.portions),
    per100: roundNutrients(food.per100),
    portions: mapGenericPortions(food.portions),
    barcodes: [],
  };
}

export function importSourceFood(food: SourceFood): ImportedFood {
  const dataset = DATASETS_BY_SOURCE[food.source];
  const isGeneric = dataset.group === 'generic';
  const brand = normalizeBrandOnce(food.brand ?? '');
  const name = isGeneric ? normalizeGenericName(food.name) : normalizeProductName(food.name, brand);
  return {
    dataset,
    number: Number(food.id.split(':')[1]),
    name,
    namePhrase: createPhrase(name),
    brand,
    isLiquid: food.unit === 'ml' || (isGeneric && hasFluidPortion(food.portions)),
    per100: roundNutrients({
      ...food.per100,
      carbsGrams: Math.max(0, food.per100.carbsGrams),
      fiberGrams: readOptionalNutrient(food.per100.fiberGrams, MAX_MACRO_GRAMS.per100Grams),
      sugarGrams: readOptionalNutrient(food.per100.sugarGrams, MAX_MACRO_GRAMS.per100Grams),
      sodiumMilligrams: readOptionalNutrient(food.per100.sodiumMilligrams, MAX_SODIUM_MILLIGRAMS),
    }),
    portions: isGeneric ? mapGenericPortions(food.portions) : mapProductPortions(food.portions),
    barcodes: food.barcodes.flatMap((barcode) => normalizeBarcode(barcode) ?? []),
  };
}

/** Whether `food` has a name that search can find and show, and figures that a food can have. */
export function isUsableFood({ name, brand = '', namePhrase, per100, isLiquid }: ImportedFood): boolean {
  const maxMacroGrams = isLiquid ? MAX_MACRO_GRAMS.per100Millilitres : MAX_MACRO_GRAMS.per100Grams;
  return (
    namePhrase.words.length > 0 &&
    !OBSCENITY.test(`${name} ${brand}`) &&
    per100.kcal <= MAX_KCAL_PER_100 &&
    sumBy(MACRO_NAMES, (name) => per100[name]) <= maxMacroGrams
  );
}
