import type { Food } from '@dayring/core/food/food';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useFavoriteFoods } from './useFavorites';
import { useOwnFoods } from './useOwnFoods';
import { useServices } from '../../context/ServicesContext';

/** Returns the catalogue's foods among `foodIds`, and every favourite and own food. Undefined while loading. */
export function useFoodsById(foodIds: readonly string[]): Map<string, Food> | undefined {
  const { catalog } = useServices();
  const ownFoods = useOwnFoods();
  const favoriteFoods = useFavoriteFoods();
  const sortedIds = [...foodIds].sort();
  const { data: catalogFoods = [], isPending } = useQuery({
    queryKey: ['catalog', 'foods', sortedIds],
    queryFn: () => catalog.getFoods(sortedIds),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  if (isPending) return undefined;

  return new Map([...catalogFoods, ...favoriteFoods, ...ownFoods].map((food) => [food.id, food]));
}
