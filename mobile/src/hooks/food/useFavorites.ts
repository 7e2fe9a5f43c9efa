import { favoriteRecordType } from '@dayring/core/food/favorite';
import type { Food } from '@dayring/core/food/food';
import { deleteRecord, findRecord, putRecord, selectRecords } from '@dayring/core/records/diaryRecord';
import { orderBy } from 'es-toolkit';

import { useLibrary } from '../diary/useRecords';
import { useSave } from '../diary/useSave';

export function useFavoriteFoods(): Food[] {
  return useLibrary((records) =>
    orderBy(selectRecords(records, favoriteRecordType), ['updatedAt'], ['desc']).map(({ data }) => data.food),
  );
}

export function useFavorite(food: Food): { isFavorite: boolean; toggleFavorite: () => Promise<boolean> } {
  const save = useSave();
  const isFavorite = useLibrary((records) => findRecord(records, favoriteRecordType, food.id) !== undefined);
  const address = { id: food.id, date: null };
  return {
    isFavorite,
    toggleFavorite: () =>
      save([
        isFavorite
          ? deleteRecord(favoriteRecordType, address)
          : putRecord(favoriteRecordType, address, { food }),
      ]),
  };
}
