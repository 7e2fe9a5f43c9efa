import { favoriteRecordType } from '@dayring/core/food/favorite';
import { type Food, ownFoodRecordType } from '@dayring/core/food/food';
import { type OwnDish, ownDishRecordType } from '@dayring/core/food/ownDish';
import { deleteRecord, findRecord, putRecord, selectRecords } from '@dayring/core/records/diaryRecord';
import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useDiary } from '../../context/DiaryContext';
import { useLocale } from '../app/useLocale';
import { useLibrary } from '../diary/useRecords';
import { useSave } from '../diary/useSave';

/** Returns the user's own foods and dishes, the most recently saved first. */
export function useOwnFoods(): Food[] {
  return useLibrary((records) =>
    orderBy(selectRecords(records, ownFoodRecordType), ['updatedAt'], ['desc']).map(({ data }) => data),
  );
}

/** Returns the ingredients of an own food that was built from them. */
export function useOwnDish(foodId: string | undefined): OwnDish | undefined {
  return useLibrary((records) =>
    foodId === undefined ? undefined : findRecord(records, ownDishRecordType, foodId)?.data,
  );
}

interface OwnFoodActions {
  saveOwnFood: (food: Food, dish?: OwnDish) => Promise<boolean>;
  deleteOwnFood: (food: Food) => Promise<boolean>;
}

export function useOwnFoodActions(): OwnFoodActions {
  const { t } = useTranslation('food');
  const locale = useLocale();
  const diary = useDiary();
  const save = useSave();

  return {
    saveOwnFood: (food, dish) => {
      const address = { id: food.id, date: null };
      const isFavorite = findRecord(diary.getLibraryRecords(), favoriteRecordType, food.id) !== undefined;
      return save([
        putRecord(ownFoodRecordType, address, food),
        ...(dish ? [putRecord(ownDishRecordType, address, dish)] : []),
        ...(isFavorite ? [putRecord(favoriteRecordType, address, { food })] : []),
      ]);
    },
    deleteOwnFood: (food) => {
      const changes = [ownFoodRecordType, ownDishRecordType, favoriteRecordType].map((recordType) =>
        deleteRecord(recordType, { id: food.id, date: null }),
      );
      return save(changes, { undoMessage: t('deleted', { name: food.name[locale] }) });
    },
  };
}
