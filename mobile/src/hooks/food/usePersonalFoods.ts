import { type Amount, getDefaultAmount } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import {
  type FoodHistory,
  foodUsageIndex,
  listFoodHistories,
  rankUsualFoods,
} from '@dayring/core/food/foodUsage';
import type { PersonalFood } from '@dayring/core/food/search/personalFoods';
import { getMonth, type LocalDate } from '@dayring/core/time/localDate';

import { useFoodsById } from './useFoodsById';
import { useMinuteOfDay, useToday } from '../app/useClock';
import { useDiaryMonths, useIndex } from '../diary/useRecords';

const HISTORY_MONTH_COUNT = 3;
const USUAL_FOOD_COUNT = 8;

export interface FoodWithAmount {
  food: Food;
  amount: Amount;
}

/** Reads the latest months that have entries, so that a user who returns after a break keeps a history. */
function useFoodHistories(): FoodHistory[] | undefined {
  const currentMonth = getMonth(useToday());
  const months = useDiaryMonths().filter((month) => month <= currentMonth);
  return useIndex(foodUsageIndex, months.slice(-HISTORY_MONTH_COUNT), listFoodHistories);
}

interface PersonalFoods {
  /** Own, favourite and recently logged foods, for search to rank first. */
  personalFoods: PersonalFood[];
  /** The most recently logged first. Undefined while loading. */
  recentFoods: Food[] | undefined;
  /** Returns the amount that was last logged, or else the food's usual portion. */
  getUsualAmount: (food: Food) => Amount;
}

export function usePersonalFoods(): PersonalFoods {
  const histories = useFoodHistories();
  const historiesByFoodId = new Map(histories?.map((history) => [history.foodId, history]));
  const foodsById = useFoodsById([...historiesByFoodId.keys()]);

  return {
    personalFoods: [...(foodsById?.values() ?? [])].map((food) => ({
      food,
      useCount: historiesByFoodId.get(food.id)?.uses.length ?? 0,
    })),
    recentFoods: foodsById && histories?.flatMap(({ foodId }) => foodsById.get(foodId) ?? []),
    getUsualAmount: (food) => getDefaultAmount(food.portions, historiesByFoodId.get(food.id)?.lastAmount),
  };
}

/** Returns what the user tends to eat at this hour, each at its last amount. */
export function useUsualFoods(date: LocalDate): FoodWithAmount[] {
  const minuteOfDay = useMinuteOfDay();
  const histories = rankUsualFoods(useFoodHistories() ?? [], date, minuteOfDay).slice(0, USUAL_FOOD_COUNT);
  const foodsById = useFoodsById(histories.map(({ foodId }) => foodId));

  return histories.flatMap(({ foodId, lastAmount }) => {
    const food = foodsById?.get(foodId);
    return food === undefined ? [] : { food, amount: getDefaultAmount(food.portions, lastAmount) };
  });
}
