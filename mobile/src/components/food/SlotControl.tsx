import { MEAL_SLOTS, type MealSlot } from '@dayring/core/diary/mealSlot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../ui/SegmentedControl';

export function SlotControl({
  slot,
  onChange,
}: {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
}): ReactNode {
  const { t } = useTranslation(['common', 'food']);
  const options = MEAL_SLOTS.map((value) => ({ value, label: t(`slots.${value}`) }));
  return <SegmentedControl label={t('food:meal')} options={options} value={slot} onChange={onChange} />;
}
