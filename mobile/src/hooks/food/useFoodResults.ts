import { parseFoodQuery } from '@dayring/core/meals/parseFoodQuery';
import { calculateAmount } from '@dayring/core/meals/resolveAmount';

import { useFavoriteFoods } from './useFavorites';
import { useFoodSearch } from './useFoodSearch';
import { useOwnFoods } from './useOwnFoods';
import { type FoodWithAmount, usePersonalFoods } from './usePersonalFoods';
import { useLocale } from '../app/useLocale';

export const FOOD_LISTS = ['recent', 'favorites', 'own'] as const;
export type FoodList = (typeof FOOD_LISTS)[number];

export interface FoodResults {
  /** The query without its amount. Empty while `list` is shown. */
  foodText: string;
  /** Undefined while loading. */
  results: FoodWithAmount[] | undefined;
  hasFailed: boolean;
  retrySearch: () => unknown;
}

/** Returns the matches of `query`, or `list` while it is empty. An amount in the query sets the portions. */
export function useFoodResults(query: string, list: FoodList): FoodResults {
  const { personalFoods, recentFoods, getUsualAmount } = usePersonalFoods();
  const foodsByList = { recent: recentFoods, favorites: useFavoriteFoods(), own: useOwnFoods() };
  const { foodText, quantity } = parseFoodQuery(query.trim(), useLocale());
  const search = useFoodSearch(foodText, personalFoods);
  const foods = foodText === '' ? foodsByList[list] : search.data;

  return {
    foodText,
    results: foods?.map((food) => ({
      food,
      amount: quantity ? calculateAmount(food, quantity) : getUsualAmount(food),
    })),
    hasFailed: search.isError,
    retrySearch: search.refetch,
  };
}
