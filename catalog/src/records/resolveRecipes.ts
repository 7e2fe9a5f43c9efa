import { scaleNutrients } from '@dayring/core/food/nutrients';
import type { Recipe } from '@dayring/core/recipes/recipe';
import { sumBy } from 'es-toolkit';

import type { Located, RecordProblem } from './readRecordFiles';
import type { RecipeRecord } from './recordSchemas';
import { combineIngredients, type EverydayFood, findDanglingIngredients } from './resolveFoods';
import { roundNutrients } from '../roundNutrients';

const PUBLISHERS_BY_HOSTNAME: Record<string, string> = {
  'www.nhs.uk': 'NHS',
  'www.nhlbi.nih.gov': 'NHLBI',
  'www.nutrition.va.gov': 'US Veterans Affairs',
};

export interface ResolvedRecipe {
  recipe: Recipe;
  filePath: string;
  sourceKcal: number | undefined;
}

/** Computes the figures and diet of each of `records`, and appends their faults to `problems`. */
export function resolveRecipes(
  records: readonly Located<RecipeRecord>[],
  foodsById: ReadonlyMap<string, EverydayFood>,
  problems: RecordProblem[],
): ResolvedRecipe[] {
  return records.flatMap((record) => {
    const danglingIngredients = findDanglingIngredients(record, foodsById);
    problems.push(...danglingIngredients);
    if (danglingIngredients.length > 0) return [];

    const { filePath, sourceKcal, ...fields } = record;
    const { hostname } = new URL(record.sourceUrl);
    const { nutrients, diet } = combineIngredients(record.ingredients, foodsById);
    const recipe: Recipe = {
      ...fields,
      publisher: PUBLISHERS_BY_HOSTNAME[hostname] ?? hostname,
      diet,
      perServing: roundNutrients(scaleNutrients(nutrients, 1 / record.servings)),
      servingGrams: Math.round(sumBy(record.ingredients, ({ grams }) => grams) / record.servings),
    };
    return [{ recipe, filePath, sourceKcal }];
  });
}
