import type { Recipe } from '@dayring/core/recipes/recipe';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';

export function useRecipes(): UseQueryResult<Recipe[]> {
  const { catalog } = useServices();
  return useQuery({
    queryKey: ['catalog', 'recipes'],
    queryFn: () => catalog.listRecipes(),
    staleTime: Infinity,
  });
}
