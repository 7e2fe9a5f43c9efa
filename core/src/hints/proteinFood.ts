import { type Fact, resolveDiet } from '../coach/fact';
import { createAvoidedFoodTest } from '../coach/foodGroup';
import { type Diet, isAllowedInDiet } from '../food/diet';
import type { LocalizedText } from '../language/locale';

const PROTEIN_FOODS: { diet: Diet; name: LocalizedText }[] = [
  { diet: 'omni', name: { en: 'Chicken breast', ru: 'Куриная грудка' } },
  { diet: 'vegetarian', name: { en: 'Cottage cheese', ru: 'Творог' } },
  { diet: 'vegan', name: { en: 'Tofu', ru: 'Тофу' } },
  { diet: 'vegan', name: { en: 'Lentils', ru: 'Чечевица' } },
];

/** Returns the food that the protein hint names, or null when the user's diet and `facts` rule out every one. */
export function findProteinFood(profileDiet: Diet, facts: readonly Fact[]): LocalizedText | null {
  const diet = resolveDiet(profileDiet, facts);
  const isAvoided = createAvoidedFoodTest(facts);
  return (
    PROTEIN_FOODS.find((food) => isAllowedInDiet(food.diet, diet) && !isAvoided(food.name))?.name ?? null
  );
}
