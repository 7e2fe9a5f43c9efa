import type { MealSlot } from '../diary/mealSlot';
import type { Diet } from '../food/diet';
import type { FoodArtName } from '../food/foodArt';
import type { Nutrients } from '../food/nutrients';
import type { LocalizedText } from '../language/locale';

export interface RecipeIngredient {
  /** The id of an everyday food of the catalogue. */
  foodId: string;
  /** The weight in the whole recipe, not in one serving. */
  grams: number;
}

/** A recipe of the catalogue. Its figures and diet are computed from its ingredients by the catalogue build. */
export interface Recipe {
  id: string;
  title: LocalizedText;
  description: LocalizedText;
  /** The page that has the method. */
  sourceUrl: string;
  /** The name of the organization behind `sourceUrl`. */
  publisher: string;
  servings: number;
  minutes: number;
  slots: MealSlot[];
  art: FoodArtName;
  /** The most restrictive diet that allows every ingredient. */
  diet: Diet;
  perServing: Nutrients;
  /** The total weight of the ingredients, divided by `servings`. */
  servingGrams: number;
  ingredients: RecipeIngredient[];
}
