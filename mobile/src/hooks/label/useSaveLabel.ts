import { createGramsAmount } from '@dayring/core/food/amount';
import { type Food, ownFoodRecordType } from '@dayring/core/food/food';
import { putRecord } from '@dayring/core/records/diaryRecord';
import type { LocalDate } from '@dayring/core/time/localDate';

import type { LabelFormOutput } from './useLabelForm';
import { useServices } from '../../context/ServicesContext';
import { useEntryActions } from '../diary/useEntryActions';

/** The returned function stores the food and its entry in one write, and resolves to whether it succeeded. */
export function useSaveLabel(
  date: LocalDate,
  barcode: string | undefined,
): (output: LabelFormOutput) => Promise<boolean> {
  const { createId } = useServices();
  const { logFoods } = useEntryActions();

  return ({ foodFields, grams, slot }) => {
    const food: Food = { ...foodFields, id: createId(), source: 'label', barcode };
    return logFoods(
      date,
      [{ food, amount: createGramsAmount(grams), slot, createdVia: 'label' }],
      [putRecord(ownFoodRecordType, { id: food.id, date: null }, food)],
    );
  };
}
