import { sortBy } from 'es-toolkit';

import type { CsvArchive } from './csvArchive';
import { convertAmounts, readAmounts, type UsdaAmounts } from './usdaNutrients';
import type { SourceFood, SourcePortion } from '../importing/sourceFood';

/** The foundation archive also lists laboratory samples and purchases, which are not foods to log. */
const SOURCES_BY_DATA_TYPE: Record<string, SourceFood['source']> = {
  sr_legacy_food: 'sr_legacy',
  survey_fndds_food: 'fndds',
  foundation_food: 'foundation',
};
const UNDETERMINED_UNIT_ID = '9999';
const UNSPECIFIED_PORTION = 'Quantity not specified';
const PORTION_COLUMNS = [
  'fdc_id',
  'seq_num',
  'amount',
  'measure_unit_id',
  'portion_description',
  'modifier',
  'gram_weight',
] as const;
type PortionRow = Record<(typeof PORTION_COLUMNS)[number], string>;

interface GenericFood extends Pick<SourceFood, 'source' | 'name' | 'category'> {
  amounts: UsdaAmounts;
  portionRows: PortionRow[];
}

/** Returns an empty map when the archive has no such table. */
async function readLookupTable<Column extends string>(
  archive: CsvArchive,
  fileName: string,
  [keyColumn, valueColumn]: [Column, Column],
): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  if (!archive.hasTable(fileName)) return values;
  for await (const row of archive.readTable(fileName, [keyColumn, valueColumn]))
    values.set(row[keyColumn], row[valueColumn]);
  return values;
}

/** A survey row has the whole label in `portion_description`, and a code in `modifier`. The others have parts. */
function createPortion(
  row: PortionRow,
  source: SourceFood['source'],
  unitNames: Map<string, string>,
): SourcePortion {
  const unitName = row.measure_unit_id === UNDETERMINED_UNIT_ID ? '' : unitNames.get(row.measure_unit_id);
  const labelParts =
    source === 'fndds'
      ? [row.portion_description]
      : [Number(row.amount), unitName, row.portion_description, row.modifier];
  return { label: labelParts.filter(Boolean).join(' '), amount: Number(row.gram_weight) };
}

/** Converts the SR Legacy, survey or foundation archive of FoodData Central. */
export async function* convertGenericArchive(archive: CsvArchive): AsyncGenerator<SourceFood> {
  const unitNames = await readLookupTable(archive, 'measure_unit.csv', ['id', 'name']);
  const categories = new Map([
    ...(await readLookupTable(archive, 'food_category.csv', ['id', 'description'])),
    ...(await readLookupTable(archive, 'wweia_food_category.csv', [
      'wweia_food_category',
      'wweia_food_category_description',
    ])),
  ]);

  const foodsById = new Map<number, GenericFood>();
  for await (const row of archive.readTable('food.csv', [
    'fdc_id',
    'data_type',
    'description',
    'food_category_id',
  ])) {
    const source = SOURCES_BY_DATA_TYPE[row.data_type];
    if (source === undefined) continue;
    const category = categories.get(row.food_category_id) ?? null;
    foodsById.set(Number(row.fdc_id), {
      source,
      name: row.description,
      category,
      amounts: {},
      portionRows: [],
    });
  }
  await readAmounts(archive, foodsById);
  for await (const row of archive.readTable('food_portion.csv', PORTION_COLUMNS)) {
    if (row.portion_description !== UNSPECIFIED_PORTION)
      foodsById.get(Number(row.fdc_id))?.portionRows.push(row);
  }

  for (const [id, { source, name, category, amounts, portionRows }] of foodsById) {
    const per100 = convertAmounts(amounts);
    if (per100 === null) continue;
    const portions = sortBy(portionRows, [(row) => Number(row.seq_num)])
      .map((row) => createPortion(row, source, unitNames))
      .filter(({ amount }) => amount > 0);
    yield { id: `fdc:${id}`, source, name, brand: null, category, unit: 'g', per100, portions, barcodes: [] };
  }
}
