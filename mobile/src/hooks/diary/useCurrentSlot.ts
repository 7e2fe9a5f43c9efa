import { getDefaultSlot, type MealSlot } from '@dayring/core/diary/mealSlot';
import { getMinuteOfDay } from '@dayring/core/time/localDate';

import { useClockValue } from '../app/useClock';

/** Returns the meal that a food logged now most likely belongs to. */
export function useCurrentSlot(): MealSlot {
  return useClockValue((now) => getDefaultSlot(getMinuteOfDay(now)));
}
