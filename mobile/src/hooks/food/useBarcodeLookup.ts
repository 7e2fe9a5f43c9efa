import type { Food } from '@dayring/core/food/food';
import { useQuery } from '@tanstack/react-query';

import { useOwnFoods } from './useOwnFoods';
import { useServices } from '../../context/ServicesContext';

/** Returns the food with the normalized `barcode`, null when there is none, or undefined while looking. */
export function useBarcodeLookup(barcode: string): Food | null | undefined {
  const { catalog } = useServices();
  const ownFood = useOwnFoods().find((food) => food.barcode === barcode);
  const { data: catalogFood } = useQuery({
    queryKey: ['catalog', 'barcode', barcode],
    queryFn: () => catalog.findFoodByBarcode(barcode),
    staleTime: Infinity,
    throwOnError: true,
  });
  return ownFood ?? catalogFood;
}
