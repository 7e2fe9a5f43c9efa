import type { Amount } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountEditor } from './AmountEditor';
import { useLocale } from '../../hooks/app/useLocale';
import { useAmountField } from '../../hooks/food/useAmountField';
import { Button } from '../ui/Button';
import { Sheet, SheetBody } from '../ui/Sheet';

interface AmountSheetProps {
  food: Food;
  initialAmount: Amount;
  onSubmit: (amount: Amount) => void;
  onClose: () => void;
}

/** Asks for an amount of `food` without logging it. */
export function AmountSheet(props: AmountSheetProps): ReactNode {
  return (
    <Sheet title={props.food.name[useLocale()]} isTitleHidden onClose={props.onClose}>
      <AmountForm {...props} />
    </Sheet>
  );
}

function AmountForm({ food, initialAmount, onSubmit }: AmountSheetProps): ReactNode {
  const { t } = useTranslation();
  const field = useAmountField(food, initialAmount);
  const { amount } = field;
  return (
    <SheetBody
      footer={
        <Button label={t('done')} disabled={amount === null} onPress={() => amount && onSubmit(amount)} />
      }
    >
      <AmountEditor food={food} field={field} />
    </SheetBody>
  );
}
