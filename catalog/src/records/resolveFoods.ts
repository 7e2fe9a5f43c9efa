import { type Diet, DIETS, isAllowedInDiet } from '@dayring/core/food/diet';
import type { Food } from '@dayring/core/food/food';
import {
  calculateNutrients,
  MACRO_NAMES,
  type Nutrients,
  scaleNutrients,
  sumNutrients,
} from '@dayring/core/food/nutrients';
import { type Locale, LOCALES } from '@dayring/core/language/locale';
import type { RecipeIngredient } from '@dayring/core/recipes/recipe';
import { partition, sumBy } from 'es-toolkit';

import type { Located, RecordProblem } from './readRecordFiles';
import type { DishRecord, FoodRecord } from './recordSchemas';
import { calculateExpectedKcalRange, isEnergyConsistent } from '../energyCheck';
import { roundNutrients } from '../roundNutrients';
import type { StandardReferenceFood } from '../usda/readStandardReference';

/** Rounded figures of a pure fat or sugar can add up to slightly more than 100 g. */
const MAX_MACRO_GRAMS_PER_100 = 102;

/** One of our own foods or dishes, with its nutrients filled in. */
export interface EverydayFood {
  food: Food & { diet: Diet };
  aliases: Record<Locale, string[]>;
  popularity: number;
  isDish: boolean;
}

/** Returns the names and aliases of a food in both languages. */
export function listNames({ food, aliases }: EverydayFood): string[] {
  return LOCALES.flatMap((locale) => [food.name[locale], ...aliases[locale]]);
}

type ComputedFields = Pick<EverydayFood['food'], 'per100' | 'diet' | 'publisher'>;

function createEverydayFood(record: FoodRecord | DishRecord, computedFields: ComputedFields): EverydayFood {
  const { id, name, art, portions, liquid, aliases, popularity } = record;
  return {
    food: {
      id,
      name,
      source: 'catalog',
      group: 'everyday',
      art,
      isLiquid: liquid,
      portions,
      ...computedFields,
    },
    aliases,
    popularity,
    isDish: 'ingredients' in record,
  };
}

/** Returns the foods of `records` by id, and appends their faults to `problems`. */
export function resolveFoods(
  records: readonly Located<FoodRecord>[],
  standardReference: ReadonlyMap<string, StandardReferenceFood>,
  problems: RecordProblem[],
): Map<string, EverydayFood> {
  const foodsById = new Map<string, EverydayFood>();
  for (const record of records) {
    const { filePath, id, usda, diet, alcoholGrams, polyolGrams } = record;
    const usdaFood = usda === undefined ? undefined : standardReference.get(usda);
    const per100 = usdaFood?.per100 ?? record.per100;
    if (per100 === undefined) {
      problems.push({ filePath, id, message: `usda: SR28 has no NDB number ${usda}` });
      continue;
    }
    const allowances = { alcoholGrams, polyolGrams, atwaterFactors: usdaFood?.atwaterFactors };
    if (!isEnergyConsistent(per100, allowances)) {
      const { min, max } = calculateExpectedKcalRange(per100, allowances);
      const message = `kcal is ${per100.kcal}, but the macros and alcoholGrams give ${Math.round(min)} to ${Math.round(max)}`;
      problems.push({ filePath, id, message });
    }
    foodsById.set(id, createEverydayFood(record, { per100, diet, publisher: usdaFood ? 'usda' : 'dayring' }));
  }
  return foodsById;
}

export function findDanglingIngredients(
  { filePath, id, ingredients }: Located<{ id: string; ingredients: RecipeIngredient[] }>,
  foodsById: ReadonlyMap<string, EverydayFood>,
): RecordProblem[] {
  return ingredients
    .filter(({ foodId }) => !foodsById.has(foodId))
    .map(({ foodId }) => ({
      filePath,
      id,
      message: `ingredients: "${foodId}" is not the id of a valid food or dish`,
    }));
}

/** Returns the total nutrients of `ingredients`, and the most restrictive diet that allows all of them. */
export function combineIngredients(
  ingredients: readonly RecipeIngredient[],
  foodsById: ReadonlyMap<string, EverydayFood>,
): { nutrients: Nutrients; diet: Diet } {
  const parts = ingredients.map(({ foodId, grams }) => {
    const food = foodsById.get(foodId)?.food;
    if (food === undefined) throw new RangeError(`foodsById has no food with id "${foodId}"`);
    return { diet: food.diet, nutrients: calculateNutrients(food.per100, grams) };
  });
  return {
    nutrients: sumNutrients(parts.map((part) => part.nutrients)),
    diet: DIETS.findLast((diet) => parts.every((part) => isAllowedInDiet(part.diet, diet))) ?? 'omni',
  };
}

/**
 * Returns `foodsById` with the dishes of `records` added, and appends their faults to `problems`.
 * A dish may contain another dish. A cycle is reported as a dangling reference.
 */
export function resolveDishes(
  records: readonly Located<DishRecord>[],
  foodsById: ReadonlyMap<string, EverydayFood>,
  problems: RecordProblem[],
): ReadonlyMap<string, EverydayFood> {
  const [resolvableRecords, pendingRecords] = partition(records, ({ ingredients }) =>
    ingredients.every(({ foodId }) => foodsById.has(foodId)),
  );
  if (resolvableRecords.length === 0) {
    problems.push(...pendingRecords.flatMap((record) => findDanglingIngredients(record, foodsById)));
    return foodsById;
  }

  const extendedFoodsById = new Map(foodsById);
  for (const record of resolvableRecords) {
    const { filePath, id, ingredients, yieldGrams } = record;
    const { nutrients, diet } = combineIngredients(ingredients, foodsById);
    const per100 = roundNutrients(scaleNutrients(nutrients, 100 / yieldGrams));
    if (sumBy(MACRO_NAMES, (name) => per100[name]) > MAX_MACRO_GRAMS_PER_100) {
      problems.push({
        filePath,
        id,
        message: `yieldGrams: ${yieldGrams} is less than the weight of the macros`,
      });
    }
    extendedFoodsById.set(id, createEverydayFood(record, { per100, diet, publisher: 'dayring' }));
  }
  return resolveDishes(pendingRecords, extendedFoodsById, problems);
}
