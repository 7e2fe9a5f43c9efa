import type { Food } from '@dayring/core/food/food';
import type { PersonalFood } from '@dayring/core/food/search/personalFoods';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';

import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../app/useLocale';
import { useLibrary } from '../diary/useRecords';

const RESULT_LIMIT = 30;

/** Searches at each keystroke. The previous results stay until the new ones arrive. */
export function useFoodSearch(query: string, personalFoods: readonly PersonalFood[]): UseQueryResult<Food[]> {
  const { catalog } = useServices();
  const locale = useLocale();
  // Changes with every edit of an own food, and is far cheaper to hash than the foods themselves.
  const libraryRevision = useLibrary((records) => sumBy(records, ({ updatedAt }) => updatedAt));

  return useQuery({
    queryKey: ['catalog', 'search', query, locale, libraryRevision, personalFoods.length],
    queryFn: () => catalog.searchFoods(query, { locale, limit: RESULT_LIMIT, personalFoods }),
    enabled: query.trim() !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
