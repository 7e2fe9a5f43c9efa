import type { MacroName } from '@dayring/core/food/nutrients';

import { FOOD_ART } from './foodArt';
import type { ColorName } from './themes';

export const MACRO_APPEARANCE: Record<MacroName, { color: ColorName; art: number }> = {
  proteinGrams: { color: 'protein', art: FOOD_ART.poultry },
  carbsGrams: { color: 'carbs', art: FOOD_ART.bread },
  fatGrams: { color: 'fat', art: FOOD_ART.avocado },
};
