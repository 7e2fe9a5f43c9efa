import type { FoodCatalog } from '../food/foodCatalog';
import type { PersonalFood } from '../food/search/personalFoods';
import type { Locale } from '../language/locale';
import type { LocalDate } from '../time/localDate';

export interface MealContext {
  locale: Locale;
  catalog: Pick<FoodCatalog, 'matchFoods' | 'findNames'>;
  /** The user's own and logged foods. They win among equally good matches. */
  personalFoods: readonly PersonalFood[];
  today: LocalDate;
  minuteOfDay: number;
}
