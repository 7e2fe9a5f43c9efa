import { type Portion, PORTION_UNITS } from '../amount';
import type { Food } from '../food';
import { FOOD_ART_NAMES } from '../foodArt';

/** Each source of foods has its own full-text table, so that a large source cannot crowd out a small one. */
export const SEARCH_TABLES = {
  everyday: 'everyday_search',
  usdaGeneric: 'usda_generic_search',
  usdaBranded: 'usda_branded_search',
  openFoodFacts: 'open_food_facts_search',
};
export type CatalogSource = keyof typeof SEARCH_TABLES;
export type ImportedSource = Exclude<CatalogSource, 'everyday'>;

export interface CatalogStatistics {
  foodCount: number;
  recipeCount: number;
  foodCountsBySource: Record<CatalogSource, number>;
}

/** The data sets that imported foods come from. A row stores an index into this list. */
export const DATASETS = [
  { name: 'usdaBranded', idPrefix: 'fdc', source: 'usdaBranded', group: 'branded', publisher: 'usda' },
  {
    name: 'openFoodFacts',
    idPrefix: 'off',
    source: 'openFoodFacts',
    group: 'branded',
    publisher: 'openFoodFacts',
  },
  { name: 'usdaGeneric', idPrefix: 'fdc', source: 'usdaGeneric', group: 'generic', publisher: 'usda' },
  { name: 'standardReference', idPrefix: 'sr', source: 'usdaGeneric', group: 'generic', publisher: 'usda' },
] as const;
export type Dataset = (typeof DATASETS)[number];

/** Weights are stored as whole decigrams, which take one or two bytes where a real number takes eight. */
export const DECIGRAMS_PER_GRAM = 10;

export interface EverydayFoodRow {
  id: string;
  popularity: number;
  /** A `Food` as JSON. */
  food: string;
  /** The `Phrase` of each name and alias, as a JSON array. */
  phrases: string;
}

export interface ImportedFoodRow {
  dataset: number;
  number: number;
  name: string;
  brand: string | null;
  /** `ImportedFoodDetails` as JSON. Ranking does not read it, so it crosses from SQLite as one value. */
  details: string;
}

type ImportedFoodDetails = [
  artIndex: number,
  isLiquid: number,
  portions: string,
  kcal: number,
  proteinDecigrams: number,
  fatDecigrams: number,
  carbsDecigrams: number,
  fiberDecigrams: number | null,
  sugarDecigrams: number | null,
  sodiumMilligrams: number | null,
];

/** Selects `ImportedFoodRow`s. A WHERE clause on `food` follows it. */
export const SELECT_IMPORTED_FOODS = `
  SELECT dataset, number, food.name, brand.name AS brand,
    json_array(art, is_liquid, portions, kcal, protein, fat, carbs, fiber, sugar, sodium) AS details
  FROM imported_foods AS food LEFT JOIN brands AS brand ON brand.id = food.brand_id`;

const UNIT_INDEX_RADIX = 36;

/** Writes each portion as one base-36 digit, its index in `PORTION_UNITS`, followed by its grams. */
export function encodePortions(portions: readonly Portion[]): string {
  return portions
    .map(({ unit, grams }) => PORTION_UNITS.indexOf(unit).toString(UNIT_INDEX_RADIX) + grams)
    .join(' ');
}

function decodePortions(text: string): Portion[] {
  if (text === '') return [];
  return text.split(' ').map((portion) => ({
    unit: getListItem(PORTION_UNITS, parseInt(portion.charAt(0), UNIT_INDEX_RADIX)),
    grams: Number(portion.slice(1)),
  }));
}

function getListItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined)
    throw new RangeError(`catalogue index must be below ${items.length}, received ${index}`);
  return item;
}

export function getImportedFoodId(row: ImportedFoodRow): string {
  return `${getListItem(DATASETS, row.dataset).idPrefix}:${row.number}`;
}

export function decodeEverydayFood(row: Pick<EverydayFoodRow, 'food'>): Food {
  return JSON.parse(row.food);
}

export function decodeImportedFood(row: ImportedFoodRow): Food {
  const { group, publisher } = getListItem(DATASETS, row.dataset);
  const details: ImportedFoodDetails = JSON.parse(row.details);
  const [artIndex, isLiquid, portions, kcal, protein, fat, carbs, fiber, sugar, sodium] = details;
  const food: Food = {
    id: getImportedFoodId(row),
    name: { en: row.name, ru: row.name },
    source: 'catalog',
    group,
    publisher,
    art: getListItem(FOOD_ART_NAMES, artIndex),
    isLiquid: isLiquid === 1,
    per100: {
      kcal,
      proteinGrams: protein / DECIGRAMS_PER_GRAM,
      fatGrams: fat / DECIGRAMS_PER_GRAM,
      carbsGrams: carbs / DECIGRAMS_PER_GRAM,
    },
    portions: decodePortions(portions),
  };
  if (row.brand !== null) food.brand = row.brand;
  if (fiber !== null) food.per100.fiberGrams = fiber / DECIGRAMS_PER_GRAM;
  if (sugar !== null) food.per100.sugarGrams = sugar / DECIGRAMS_PER_GRAM;
  if (sodium !== null) food.per100.sodiumMilligrams = sodium;
  return food;
}
