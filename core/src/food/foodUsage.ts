import { groupBy, orderBy, sortBy, sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { type Amount, amountSchema } from './amount';
import { selectEntries } from '../diary/entry';
import { getDefaultSlot, mealSlotSchema } from '../diary/mealSlot';
import { defineMonthlyIndex, type IndexBucket } from '../records/dayIndex';
import { countDaysBetween, type LocalDate } from '../time/localDate';

const foodUseSchema = z.object({
  foodId: z.string(),
  amount: amountSchema,
  slot: mealSlotSchema,
  minuteOfDay: z.int(),
});
export type FoodUse = z.infer<typeof foodUseSchema>;

export const foodUsageIndex = defineMonthlyIndex('foodUsage', z.array(foodUseSchema), (records) => {
  const uses = selectEntries(records)
    .map((record) => record.data)
    .filter((entry) => entry.kind === 'food')
    .map(({ food, amount, slot, minuteOfDay }) => ({ foodId: food.id, amount, slot, minuteOfDay }));
  return uses.length > 0 ? uses : null;
});

export interface FoodHistory {
  foodId: string;
  lastAmount: Amount;
  /** The latest first. */
  uses: (FoodUse & { date: LocalDate })[];
}

/** Groups the uses by food, the most recently used food first. */
export function listFoodHistories(usesByDate: IndexBucket<FoodUse[]>): FoodHistory[] {
  const latestUsesFirst = sortBy(Object.entries(usesByDate), [([date]) => date])
    .flatMap(([date, dayUses]) => dayUses.map((use) => ({ ...use, date })))
    .reverse();
  const usesByFoodId = groupBy(latestUsesFirst, ({ foodId }) => foodId);

  return uniqBy(latestUsesFirst, ({ foodId }) => foodId).map(({ foodId, amount }) => ({
    foodId,
    lastAmount: amount,
    uses: usesByFoodId[foodId] ?? [],
  }));
}

const RECENCY_HALF_LIFE_DAYS = 14;
const TIME_WINDOW_MINUTES = 120;
// A meal that was logged hours late still counts for its slot.
const SAME_SLOT_WEIGHT = 1;

/** Ranks the foods that the user eats around `minuteOfDay`, leaving out those already in this meal. */
export function rankUsualFoods(
  histories: readonly FoodHistory[],
  date: LocalDate,
  minuteOfDay: number,
): FoodHistory[] {
  const slot = getDefaultSlot(minuteOfDay);

  function scoreUse(use: FoodHistory['uses'][number]): number {
    const timeWeight = Math.max(0, 1 - Math.abs(use.minuteOfDay - minuteOfDay) / TIME_WINDOW_MINUTES);
    const weight = timeWeight + (use.slot === slot ? SAME_SLOT_WEIGHT : 0);
    if (weight === 0) return 0;
    return weight * 0.5 ** (Math.abs(countDaysBetween(use.date, date)) / RECENCY_HALF_LIFE_DAYS);
  }

  const candidates = histories
    .filter(({ uses }) => !uses.some((use) => use.date === date && use.slot === slot))
    .map((history) => ({ history, score: sumBy(history.uses, scoreUse) }))
    .filter(({ score }) => score > 0);
  return orderBy(candidates, ['score'], ['desc']).map(({ history }) => history);
}
