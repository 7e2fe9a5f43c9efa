import type { EntryMethod } from '@dayring/core/diary/entry';
import type { MealSlot } from '@dayring/core/diary/mealSlot';
import type { Amount } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import { calculateNutrients } from '@dayring/core/food/nutrients';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountEditor } from './AmountEditor';
import { RemainderPreview } from './RemainderPreview';
import { SlotControl } from './SlotControl';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useLocale } from '../../hooks/app/useLocale';
import { useCurrentSlot } from '../../hooks/diary/useCurrentSlot';
import { useEntryActions } from '../../hooks/diary/useEntryActions';
import { useAmountField } from '../../hooks/food/useAmountField';
import { Button } from '../ui/Button';
import { Sheet, SheetBody } from '../ui/Sheet';

interface PortionSheetProps {
  food: Food;
  initialAmount: Amount;
  /** Defaults to the meal of the hour. */
  initialSlot?: MealSlot;
  createdVia: EntryMethod;
  onLogged: () => void;
  onClose: () => void;
}

/** Asks for the amount and the meal, and logs `food` on the selected day. */
export function PortionSheet(props: PortionSheetProps): ReactNode {
  return (
    <Sheet title={props.food.name[useLocale()]} isTitleHidden onClose={props.onClose}>
      <PortionForm {...props} />
    </Sheet>
  );
}

function PortionForm({
  food,
  initialAmount,
  initialSlot,
  createdVia,
  onLogged,
}: PortionSheetProps): ReactNode {
  const { t } = useTranslation('food');
  const { date } = useSelectedDate();
  const { logFoods } = useEntryActions();
  const currentSlot = useCurrentSlot();
  const [slot, setSlot] = useState(initialSlot ?? currentSlot);
  const field = useAmountField(food, initialAmount);
  const { amount } = field;

  async function logFood(): Promise<void> {
    if (amount !== null && (await logFoods(date, [{ food, amount, slot, createdVia }]))) onLogged();
  }

  return (
    <SheetBody footer={<Button label={t(`addTo.${slot}`)} disabled={amount === null} onPress={logFood} />}>
      <AmountEditor food={food} field={field} />
      <SlotControl slot={slot} onChange={setSlot} />
      <RemainderPreview
        date={date}
        addedKcal={amount && calculateNutrients(food.per100, amount.grams).kcal}
      />
    </SheetBody>
  );
}
