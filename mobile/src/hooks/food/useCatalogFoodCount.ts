import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';

/** Returns undefined while the catalogue opens. */
export function useCatalogFoodCount(): number | undefined {
  const { catalog } = useServices();
  const { data } = useQuery({
    queryKey: ['catalog', 'statistics'],
    queryFn: () => catalog.getStatistics(),
    staleTime: Infinity,
  });
  return data?.foodCount;
}
