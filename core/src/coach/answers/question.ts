import type { FoodCatalog } from '../../food/foodCatalog';
import type { MealContext } from '../../meals/mealContext';
import type { CoachRequest } from '../coachContract';
import type { Intent } from '../intent';

/** An intent with the context of its request. */
export type Question = Intent & Pick<CoachRequest, 'locale' | 'today' | 'minuteOfDay' | 'profile' | 'log'>;

export type CoachCatalog = MealContext['catalog'] &
  Pick<FoodCatalog, 'matchFoods' | 'getFoods' | 'listRecipes'>;
