import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FOOD_ART } from '../../constants/foodArt';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useFormat } from '../../hooks/app/useFormat';
import { useCurrentSlot } from '../../hooks/diary/useCurrentSlot';
import { useEntryActions } from '../../hooks/diary/useEntryActions';
import { useUsualFoods } from '../../hooks/food/usePersonalFoods';
import { Chip, ChipScroller } from '../ui/Chip';
import { usePressGuard } from '../ui/usePressGuard';

/** What the user tends to eat at this hour. One tap logs the last amount. */
export function UsualFoodChips(): ReactNode {
  const { t } = useTranslation('food');
  const { locale, formatAmount } = useFormat();
  const { date } = useSelectedDate();
  const { logFoods } = useEntryActions();
  const guardPress = usePressGuard();
  const slot = useCurrentSlot();
  const usualFoods = useUsualFoods(date);
  if (usualFoods.length === 0) return null;

  return (
    <ChipScroller>
      {usualFoods.map(({ food, amount }) => (
        <Chip
          key={food.id}
          variant="card"
          art={FOOD_ART[food.art]}
          label={food.name[locale]}
          trailingIcon="add"
          accessibilityLabel={t('logFood', {
            name: food.name[locale],
            amount: formatAmount(amount, food.isLiquid),
          })}
          onPress={() => guardPress(() => logFoods(date, [{ food, amount, slot, createdVia: 'suggestion' }]))}
        />
      ))}
    </ChipScroller>
  );
}
