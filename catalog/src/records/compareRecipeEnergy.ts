import type { ResolvedRecipe } from './resolveRecipes';

export const MAX_SOURCE_KCAL_ERROR_RATIO = 0.2;

export interface RecipeEnergyComparison {
  /** The number of recipes whose source states an energy. */
  comparedCount: number;
  outliers: ResolvedRecipe[];
}

/** Finds the recipes whose computed energy is more than 20% away from the figure that their source states. */
export function compareRecipeEnergy(recipes: readonly ResolvedRecipe[]): RecipeEnergyComparison {
  return {
    comparedCount: recipes.filter(({ sourceKcal }) => sourceKcal !== undefined).length,
    outliers: recipes.filter(
      ({ recipe, sourceKcal }) =>
        sourceKcal !== undefined &&
        Math.abs(recipe.perServing.kcal - sourceKcal) > MAX_SOURCE_KCAL_ERROR_RATIO * sourceKcal,
    ),
  };
}
