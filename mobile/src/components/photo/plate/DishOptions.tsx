import type { Food } from '@dayring/core/food/food';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EstimateForm } from './EstimateForm';
import { PortionPresets } from './PortionPresets';
import { showToast } from '../../../hooks/app/showToast';
import { useLocale } from '../../../hooks/app/useLocale';
import type { DraftDish, PlateDraft } from '../../../hooks/photo/usePlateDraft';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';

/** The portion presets and other controls of the selected dish. */
export function DishOptions({ dish, draft }: { dish: DraftDish; draft: PlateDraft }): ReactNode {
  const { t } = useTranslation(['photo', 'common']);
  const locale = useLocale();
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
      <Row gap="xs">
        <PortionPresets dish={dish} draft={draft} />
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
