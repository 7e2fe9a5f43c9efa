import type { FoodEntryInput } from '@dayring/core/diary/entry';
import type { MealSlot } from '@dayring/core/diary/mealSlot';
import { createGramsAmount } from '@dayring/core/food/amount';
import { ownFoodRecordType } from '@dayring/core/food/food';
import { type ConfirmedDish, learnFromPlate } from '@dayring/core/photo/plate/learnFromPlate';
import { plateCorrectionRecordType } from '@dayring/core/photo/plate/plateCorrection';
import { putRecord, selectRecords } from '@dayring/core/records/diaryRecord';

import { useDiary } from '../../context/DiaryContext';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useServices } from '../../context/ServicesContext';
import { useEntryActions } from '../diary/useEntryActions';

/** Stores the entries, the estimated foods and the corrections in one write, so that Undo takes all of them back. */
export function useSavePlate(): (dishes: readonly ConfirmedDish[], slot: MealSlot) => Promise<boolean> {
  const { createId } = useServices();
  const diary = useDiary();
  const { date } = useSelectedDate();
  const { logFoods } = useEntryActions();

  return (dishes, slot) => {
    const inputs = dishes.map(({ food, grams }): FoodEntryInput => ({
      food,
      amount: createGramsAmount(grams),
      slot,
      createdVia: 'photo',
    }));
    const foodChanges = dishes
      .filter(({ food }) => food.source === 'ai')
      .map(({ food }) => putRecord(ownFoodRecordType, { id: food.id, date: null }, food));
    const corrections = selectRecords(diary.getLibraryRecords(), plateCorrectionRecordType);
    return logFoods(date, inputs, [...foodChanges, ...learnFromPlate(dishes, corrections, createId)]);
  };
}
