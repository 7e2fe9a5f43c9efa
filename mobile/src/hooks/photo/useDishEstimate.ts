import type { Food } from '@dayring/core/food/food';
import { type DishEstimate, estimateDish } from '@dayring/core/photo/plate/estimateDish';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../app/useLocale';

export function useDishEstimate(
  name: string,
  lookalikeFoods: readonly Food[],
): UseQueryResult<DishEstimate | null> {
  const { catalog } = useServices();
  const locale = useLocale();
  return useQuery({
    queryKey: ['catalog', 'estimate', name, locale, lookalikeFoods.map(({ id }) => id)],
    queryFn: () => estimateDish(name, { catalog, locale, lookalikeFoods }),
    staleTime: Infinity,
  });
}
