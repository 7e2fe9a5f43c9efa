import { normalizeBarcode } from '@dayring/core/food/barcode';

import type { CsvArchive } from './csvArchive';
import { convertAmounts, readAmounts, type UsdaAmounts } from './usdaNutrients';
import type { SourceFood } from '../importing/sourceFood';

const UPC_A_LENGTH = 12;
const UNITS_BY_CODE: Record<string, SourceFood['unit']> = { g: 'g', gm: 'g', grm: 'g', ml: 'ml', mlt: 'ml' };
const LABEL_COLUMNS = [
  'fdc_id',
  'gtin_upc',
  'brand_name',
  'brand_owner',
  'branded_food_category',
  'serving_size',
  'serving_size_unit',
  'household_serving_fulltext',
] as const;
type LabelRow = Record<(typeof LABEL_COLUMNS)[number], string>;

interface Product {
  barcode: string;
  label: LabelRow;
  amounts: UsdaAmounts;
}

/**
 * The archive has a row for each revision of a label, several to a product. Only the newest one of each
 * barcode is kept, so memory grows with the number of products and not with the size of the archive.
 */
async function readCurrentProducts(archive: CsvArchive): Promise<Map<number, Product>> {
  const labelsByBarcode = new Map<string, LabelRow>();
  for await (const label of archive.readTable('branded_food.csv', LABEL_COLUMNS)) {
    // Some codes have lost their leading zeros.
    const code = label.gtin_upc;
    const barcode = normalizeBarcode(code) ?? normalizeBarcode(code.padStart(UPC_A_LENGTH, '0')) ?? code;
    if (Number(label.fdc_id) > Number(labelsByBarcode.get(barcode)?.fdc_id ?? 0))
      labelsByBarcode.set(barcode, label);
  }
  return new Map(
    Array.from(labelsByBarcode, ([barcode, label]) => [
      Number(label.fdc_id),
      { barcode, label, amounts: {} },
    ]),
  );
}

/** Converts the branded archive of FoodData Central. */
export async function* convertBrandedArchive(archive: CsvArchive): AsyncGenerator<SourceFood> {
  const productsById = await readCurrentProducts(archive);
  await readAmounts(archive, productsById);

  for await (const row of archive.readTable('food.csv', ['fdc_id', 'description'])) {
    const product = productsById.get(Number(row.fdc_id));
    if (product === undefined) continue;
    const per100 = convertAmounts(product.amounts);
    if (per100 === null) continue;

    const { label } = product;
    const servingUnit = UNITS_BY_CODE[label.serving_size_unit.toLowerCase()];
    const serving = {
      label: label.household_serving_fulltext.toLowerCase(),
      amount: Number(label.serving_size),
    };
    yield {
      id: `fdc:${row.fdc_id}`,
      source: 'usda_branded',
      name: row.description,
      brand: label.brand_name || label.brand_owner || null,
      category: label.branded_food_category || null,
      unit: servingUnit ?? 'g',
      per100,
      portions: servingUnit !== undefined && serving.amount > 0 ? [serving] : [],
      barcodes: [product.barcode],
    };
  }
}
