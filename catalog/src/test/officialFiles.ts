// Small files in the formats that USDA and Open Food Facts publish. The foods are made up.
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import { USDA_ARCHIVE_NAMES } from '../download/downloadFoodData';

const HEADERS = {
  'food.csv': 'fdc_id|data_type|description|food_category_id|publication_date',
  'food_nutrient.csv': 'id|fdc_id|nutrient_id|amount',
  'food_portion.csv': 'id|fdc_id|seq_num|amount|measure_unit_id|portion_description|modifier|gram_weight',
  'measure_unit.csv': 'id|name',
  'food_category.csv': 'id|code|description',
  'wweia_food_category.csv': 'wweia_food_category|wweia_food_category_description',
  'branded_food.csv':
    'fdc_id|brand_owner|brand_name|gtin_upc|ingredients|serving_size|serving_size_unit|household_serving_fulltext|branded_food_category',
};

/** Writes rows whose fields are separated by "|" as USDA does: every field quoted, in a directory of the archive. */
function createArchive(archiveName: string, tables: Partial<Record<keyof typeof HEADERS, string[]>>) {
  const files = mapValues(tables, (rows = [], fileName) =>
    strToU8(
      [HEADERS[fileName], ...rows]
        .map((row) => `"${row.replaceAll('"', '""').replaceAll('|', '","')}"\r\n`)
        .join(''),
    ),
  );
  return { [archiveName]: zipSync({ [path.parse(archiveName).name]: files }) };
}

function createNutrientRows(fdcId: number, amountsByNutrient: Record<number, number>) {
  return Object.entries(amountsByNutrient).map(
    ([nutrient, amount]) => `${fdcId}${nutrient}|${fdcId}|${nutrient}|${amount}`,
  );
}

const OPEN_FOOD_FACTS_ROWS = [
  'code|product_name|quantity|brands|countries_tags|serving_size|serving_quantity|energy-kcal_100g|energy_100g|proteins_100g|fat_100g|carbohydrates_100g|sodium_100g',
  '4600000000015|Кефир "Утро|900 мл|Луг,Луг ООО|en:belarus,en:russia|200 ml|200|50|209|3|2.5|4|0.05',
  '4600000000022|Хлебцы|100 г||en:russia||||1464|10|2|73|',
  '4600000000039|Сушки|||en:russia|||1464|1464|10|2|73|',
  '4600000000046|Пряник|||en:russia|||35||5|5|70|',
  '4600000000053|Чай|||en:russia||||||||',
  '3000000000014|Baguette|||en:france|||270||9|1|56|',
];

export const OPEN_FOOD_FACTS_FILE_NAME = 'en.openfoodfacts.org.products.csv.gz';

export const OFFICIAL_FILES: Record<string, Uint8Array> = {
  ...createArchive(USDA_ARCHIVE_NAMES.srLegacy, {
    'food.csv': ['1|sr_legacy_food|Pears, raw|9|2019-04-01'],
    'food_category.csv': ['9|0900|Fruits and Fruit Juices'],
    'measure_unit.csv': ['9999|undetermined'],
    'food_nutrient.csv': createNutrientRows(1, {
      1062: 239,
      1008: 57,
      1003: 0.4,
      1004: 0.1,
      1005: 15,
      1079: 3.1,
      1087: 9,
    }),
    'food_portion.csv': ['1|1|2|0.5|9999||cup, sliced|70', '2|1|1|1.0|9999||medium (3" dia)|178'],
  }),
  ...createArchive(USDA_ARCHIVE_NAMES.survey, {
    'food.csv': ['2|survey_fndds_food|Milk, whole|1002|2024-10-31'],
    'wweia_food_category.csv': ['1002|Milk, whole'],
    'food_nutrient.csv': createNutrientRows(2, { 208: 61, 203: 3.3, 204: 3.2, 205: 4.6 }),
    'food_portion.csv': ['1|2|1||9999|1 cup|10205|244', '2|2|2||9999|Quantity not specified|90000|244'],
  }),
  ...createArchive(USDA_ARCHIVE_NAMES.foundation, {
    'food.csv': ['3|foundation_food|Oats, rolled|20|2022-10-28', '4|sample_food|Oats, sample|20|2022-10-28'],
    'measure_unit.csv': ['1000|cup'],
    'food_nutrient.csv': [3, 4].flatMap((id) =>
      createNutrientRows(id, { 2047: 382, 2048: 379, 1003: 13, 1004: 6, 1005: 69 }),
    ),
    'food_portion.csv': ['1|3||1|1000|||80'],
  }),
  ...createArchive(USDA_ARCHIVE_NAMES.branded, {
    'food.csv': [
      '5|branded_food|OAT BAR||2020-01-01',
      '6|branded_food|OAT BAR||2023-01-01',
      '7|branded_food|COLA||2023-01-01',
    ],
    'branded_food.csv': [
      '6|Acme Inc.|ACME|00036000291452|OATS,\nHONEY|40.0|GRM|1 BAR|Snack Bars',
      '5|Acme Inc.|ACME|036000291452|OATS|40.0|g|1 BAR|Snack Bars',
      '7|Fizz Co.||42100005264|WATER|355.0|ml|1 can|Soda',
    ],
    'food_nutrient.csv': [
      ...[5, 6].flatMap((id) => createNutrientRows(id, { 1008: 400, 1003: 10, 1004: 12, 1005: 63 })),
      ...createNutrientRows(7, { 1008: 42, 1003: 0, 1004: 0, 1005: 10.6 }),
    ],
  }),
  [OPEN_FOOD_FACTS_FILE_NAME]: gzipSync(OPEN_FOOD_FACTS_ROWS.join('\n').replaceAll('|', '\t')),
};
