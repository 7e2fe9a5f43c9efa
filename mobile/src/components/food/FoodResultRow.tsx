import { calculateNutrients } from '@dayring/core/food/nutrients';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodRow } from './FoodRow';
import { FOOD_ART } from '../../constants/foodArt';
import { useFormat } from '../../hooks/app/useFormat';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import type { FoodWithAmount } from '../../hooks/food/usePersonalFoods';
import { IconButton } from '../ui/IconButton';
import type { PressHandler } from '../ui/Touchable';

interface FoodResultRowProps extends FoodWithAmount {
  onOpen: PressHandler;
  onLog: PressHandler;
}

/** A food with the amount that its "+" button logs. */
export function FoodResultRow({ food, amount, onOpen, onLog }: FoodResultRowProps): ReactNode {
  const { t } = useTranslation(['food', 'common']);
  const { locale, formatAmount, formatKcal } = useFormat();
  const isNarrow = useIsNarrowScreen();
  const name = food.name[locale];
  const amountText = formatAmount(amount, food.isLiquid);
  const { kcal } = calculateNutrients(food.per100, amount.grams);
  // The count, the weight and the calories do not fit one narrow line.
  const shownAmountText =
    isNarrow && amount.count
      ? t(`common:portionCount.${amount.count.unit}`, { count: amount.count.quantity })
      : amountText;

  return (
    <FoodRow
      art={FOOD_ART[food.art]}
      title={name}
      subtitle={compact([shownAmountText, formatKcal(kcal), food.brand]).join(' · ')}
      onPress={onOpen}
      action={
        <IconButton
          icon="add"
          variant="fill"
          label={t('logFood', { name, amount: amountText })}
          onPress={onLog}
        />
      }
    />
  );
}
