import { zipObject } from 'es-toolkit';

import { createPer100, type StatedFigures } from './createPer100';
import { parseFigure } from './parseFigure';
import type { SourceFood } from '../importing/sourceFood';

const COUNTRY_TAG = 'en:russia';
const REQUIRED_COLUMNS = [
  'code',
  'product_name',
  'countries_tags',
  'proteins_100g',
  'fat_100g',
  'carbohydrates_100g',
];
const VOLUME = /\d\s*(ml|cl|l|мл|л)(?!\p{L})/iu;
const MILLIGRAMS_PER_GRAM = 1000;
/** The export gives alcohol in percent by volume. */
const ETHANOL_GRAMS_PER_MILLILITRE = 0.789;

type Row = Partial<Record<string, string>>;

function readFigures(row: Row): StatedFigures {
  function readFigure(nutrient: string, factor = 1): number | undefined {
    const value = parseFigure(row[`${nutrient}_100g`]);
    return value === undefined ? undefined : value * factor;
  }
  return {
    kcal: readFigure('energy-kcal'),
    kilojoules: readFigure('energy-kj') ?? readFigure('energy'),
    protein: readFigure('proteins'),
    fat: readFigure('fat'),
    carbs: readFigure('carbohydrates'),
    fiber: readFigure('fiber'),
    sugar: readFigure('sugars'),
    sodium: readFigure('sodium', MILLIGRAMS_PER_GRAM),
    alcohol: readFigure('alcohol', ETHANOL_GRAMS_PER_MILLILITRE),
    polyols: readFigure('polyols'),
  };
}

function convertRow(row: Row): SourceFood | null {
  const { code = '', product_name: name, countries_tags: countryTags = '' } = row;
  const per100 = createPer100(readFigures(row));
  if (!countryTags.split(',').includes(COUNTRY_TAG) || !/^\d{1,14}$/.test(code) || !name || per100 === null)
    return null;
  const servingAmount = parseFigure(row.serving_quantity) ?? 0;
  return {
    id: `off:${code}`,
    source: 'open_food_facts',
    name,
    brand: row.brands?.split(',')[0] || null,
    category: row.main_category_en || null,
    unit: VOLUME.test(row.quantity ?? '') ? 'ml' : 'g',
    per100,
    portions: servingAmount > 0 ? [{ label: row.serving_size ?? '', amount: servingAmount }] : [],
    barcodes: [code],
  };
}

/** Converts the products sold in Russia among the `lines` of the export, which is tab-separated and has no quoting. */
export async function* convertOpenFoodFacts(lines: AsyncIterable<string>): AsyncGenerator<SourceFood> {
  let header: string[] | undefined;
  for await (const line of lines) {
    if (header === undefined) {
      header = line.split('\t');
      const missingColumn = REQUIRED_COLUMNS.find((column) => !header?.includes(column));
      if (missingColumn !== undefined) throw new Error(`the export has no column "${missingColumn}"`);
    } else if (line.includes(COUNTRY_TAG)) {
      const food = convertRow(zipObject(header, line.split('\t')));
      if (food !== null) yield food;
    }
  }
}
