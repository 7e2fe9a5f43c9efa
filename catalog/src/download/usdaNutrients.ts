import { createPer100 } from './createPer100';
import type { CsvArchive } from './csvArchive';
import { parseFigure } from './parseFigure';
import type { SourceFood } from '../importing/sourceFood';

/** The id of each nutrient and its older number. The survey archive has the number where the others have the id. */
const NUTRIENT_CODES = {
  kcal: ['1008', '208'],
  atwaterSpecificKcal: ['2048', '958'],
  atwaterGeneralKcal: ['2047', '957'],
  kilojoules: ['1062', '268'],
  protein: ['1003', '203'],
  fat: ['1004', '204'],
  fatAsTriglycerides: ['1085', '298'],
  carbsByDifference: ['1005', '205'],
  carbsBySummation: ['1050', '205.2'],
  fiber: ['1079', '291'],
  sugar: ['2000', '269'],
  sugarBySummation: ['1063', '269.3'],
  sodium: ['1093', '307'],
  alcohol: ['1018', '221'],
  polyols: ['1086', '299'],
};
type NutrientName = keyof typeof NUTRIENT_CODES;
export type UsdaAmounts = Partial<Record<NutrientName, number>>;

const NUTRIENT_NAMES_BY_CODE = new Map(
  Object.entries(NUTRIENT_CODES).flatMap(([name, codes]) =>
    codes.map((code) => [code, name as NutrientName]),
  ),
);

/** Streams food_nutrient.csv into the `amounts` of `foodsById`, and keeps nothing of its other rows. */
export async function readAmounts(
  archive: CsvArchive,
  foodsById: ReadonlyMap<number, { amounts: UsdaAmounts }>,
): Promise<void> {
  for await (const row of archive.readTable('food_nutrient.csv', ['fdc_id', 'nutrient_id', 'amount'])) {
    const food = foodsById.get(Number(row.fdc_id));
    const name = NUTRIENT_NAMES_BY_CODE.get(row.nutrient_id);
    const amount = parseFigure(row.amount);
    if (food !== undefined && name !== undefined && amount !== undefined) food.amounts[name] = amount;
  }
}

/** USDA gives every amount per 100 g or 100 ml, also for a product whose label states one serving. */
export function convertAmounts(amounts: UsdaAmounts): SourceFood['per100'] | null {
  return createPer100({
    ...amounts,
    kcal: amounts.kcal ?? amounts.atwaterSpecificKcal ?? amounts.atwaterGeneralKcal,
    fat: amounts.fat ?? amounts.fatAsTriglycerides,
    carbs: amounts.carbsByDifference ?? amounts.carbsBySummation,
  });
}
