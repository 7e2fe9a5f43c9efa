import type { Food } from '@dayring/core/food/food';
import { listPortionPresets } from '@dayring/core/photo/plate/portionEstimate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EstimateForm } from './EstimateForm';
import { showToast } from '../../../hooks/app/showToast';
import { useFormat } from '../../../hooks/app/useFormat';
import { type DraftDish, getAmountMeasure, type PlateDraft } from '../../../hooks/photo/usePlateDraft';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';

/** The portion presets and other controls of the selected dish. */
export function DishOptions({ dish, draft }: { dish: DraftDish; draft: PlateDraft }): ReactNode {
  const { t } = useTranslation(['photo', 'common']);
  const { locale, formatMeasureValue } = useFormat();
  const [isEditingEstimate, setIsEditingEstimate] = useState(false);
  const name = dish.food.name[locale];

  function removeDish(): void {
    draft.setRemoved(dish, true);
    showToast({
      message: t('plate.removed', { name }),
      action: { label: t('common:undo'), onPress: () => draft.setRemoved(dish, false) },
    });
  }

  function applyEstimate(food: Food): void {
    draft.setFood(dish, food);
    setIsEditingEstimate(false);
  }

  return (
    <>
      <Row align="flex-end">
        <Row grow wrap gap="xs" role="radiogroup" aria-label={t('plate.portion')}>
          {listPortionPresets(dish.food).map(({ size, grams }) => (
            <Chip
              key={size}
              label={t(`plate.sizes.${size}`, {
                amount: formatMeasureValue(getAmountMeasure(dish.food), grams),
              })}
              isSelected={dish.grams === grams}
              onPress={() => draft.setGrams(dish, grams)}
            />
          ))}
        </Row>
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('plate.removeDish', { name })}
          onPress={removeDish}
        />
      </Row>
      {dish.food.source === 'ai' && (
        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t('estimate.edit')}
          onPress={() => setIsEditingEstimate(true)}
        />
      )}
      {isEditingEstimate && (
        <Sheet title={t('estimate.title')} onClose={() => setIsEditingEstimate(false)}>
          <EstimateForm name={name} estimate={dish.food} foodId={dish.food.id} onSubmit={applyEstimate} />
        </Sheet>
      )}
    </>
  );
}
