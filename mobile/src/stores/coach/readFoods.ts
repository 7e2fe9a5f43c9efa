import { type EatenFood, MAX_PERSONAL_FOOD_COUNT } from '@dayring/core/coach/coachLog';
import { mergeEatenFoods } from '@dayring/core/coach/eatenFoods';
import type { Intent } from '@dayring/core/coach/intent';
import { selectEntries } from '@dayring/core/diary/entry';
import { favoriteRecordType } from '@dayring/core/food/favorite';
import { type Food, ownFoodRecordType } from '@dayring/core/food/food';
import { foodUsageIndex } from '@dayring/core/food/foodUsage';
import type { PersonalFood } from '@dayring/core/food/search/personalFoods';
import { selectRecords } from '@dayring/core/records/diaryRecord';
import { listDates } from '@dayring/core/time/localDate';
import { countBy, orderBy, uniqBy } from 'es-toolkit';

import type { CoachDependencies } from './coachDependencies';
import { getI18n } from '../../locales/i18n';
import type { DiaryStore } from '../diary/diaryStore';

const HABIT_MONTH_COUNT = 3;

/** Lists the foods that the user created or marked as a favourite. */
export function listOwnFoods(diary: DiaryStore): Food[] {
  const libraryRecords = diary.getLibraryRecords();
  return [
    ...selectRecords(libraryRecords, ownFoodRecordType).map(({ data }) => data),
    ...selectRecords(libraryRecords, favoriteRecordType).map(({ data }) => data.food),
  ];
}

/** Returns own, favourite and recently logged foods. When there are too many, own foods and the most used are kept. */
export async function readPersonalFoods({ diary, catalog }: CoachDependencies): Promise<PersonalFood[]> {
  const usesByDate = await diary.readIndex(foodUsageIndex, diary.getMonths().slice(-HABIT_MONTH_COUNT));
  const useCounts = countBy(Object.values(usesByDate).flat(), ({ foodId }) => foodId);
  const foods = [...listOwnFoods(diary), ...(await catalog.getFoods(Object.keys(useCounts)))];
  const personalFoods = uniqBy(foods, ({ id }) => id).map((food) => ({
    food,
    useCount: useCounts[food.id] ?? 0,
  }));
  return orderBy(personalFoods, [({ food }) => food.source !== 'catalog', 'useCount'], ['desc']).slice(
    0,
    MAX_PERSONAL_FOOD_COUNT,
  );
}

export async function readEatenFoods(
  { diary, locale }: CoachDependencies,
  { period }: Intent,
): Promise<EatenFood[]> {
  const dates = listDates(period.startDate, period.endDate);
  const days = await diary.readPartitions(dates);
  const describeQuickEntry = (title: string): Pick<EatenFood, 'name' | 'art'> => {
    const name = title || getI18n(locale).t('food:quickAdd.title');
    return { name: { en: name, ru: name }, art: 'plate' };
  };

  const foods = dates.flatMap((date, index) =>
    selectEntries(days[index] ?? []).map(({ data: entry }) => {
      const { name, art } = entry.kind === 'food' ? entry.food : describeQuickEntry(entry.title);
      return { name, art, slot: entry.slot, nutrients: entry.nutrients, dates: [date] };
    }),
  );
  return mergeEatenFoods(foods, ({ name, slot }) => `${slot}/${name[locale]}`);
}
