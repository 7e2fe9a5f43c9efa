import type { Food } from '@dayring/core/food/food';
import { calculateNutrients, sumNutrients } from '@dayring/core/food/nutrients';
import type { PlateProposal } from '@dayring/core/photo/plate/proposeDishes';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DishCard } from './DishCard';
import { DishPickerSheet } from './DishPickerSheet';
import { PlateHeading } from './PlateHeading';
import { PlatePins } from './PlatePins';
import { useSelectedDate } from '../../../context/SelectedDateContext';
import { useCurrentSlot } from '../../../hooks/diary/useCurrentSlot';
import { usePlateDraft } from '../../../hooks/photo/usePlateDraft';
import { useSavePlate } from '../../../hooks/photo/useSavePlate';
import { NutrientSummary } from '../../food/NutrientSummary';
import { RemainderPreview } from '../../food/RemainderPreview';
import { SlotControl } from '../../food/SlotControl';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import type { PhotoResultProps } from '../PhotoFlow';
import { PhotoScreen } from '../PhotoScreen';

export function PlateResult({ photo, result, onRetake }: PhotoResultProps<PlateProposal>): ReactNode {
  const { t } = useTranslation('photo');
  const navigation = useNavigation();
  const { date } = useSelectedDate();
  const draft = usePlateDraft(result.dishes);
  const savePlate = useSavePlate();
  const [slot, setSlot] = useState(useCurrentSlot());
  const [isAdding, setIsAdding] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  // Leaving waits for an effect, so that the discard guard has been switched off first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const validDishes = draft.dishes.flatMap(({ food, grams, proposal }) =>
    grams === null ? [] : { food, grams, proposal },
  );
  const total = sumNutrients(validDishes.map(({ food, grams }) => calculateNutrients(food.per100, grams)));
  const canSave = !isSaved && validDishes.length > 0 && validDishes.length === draft.dishes.length;

  function addDish(food: Food): void {
    draft.addDish(food);
    setIsAdding(false);
  }

  return (
    <PhotoScreen
      photo={photo}
      onRetake={onRetake}
      hasChanges={draft.hasChanges && !isSaved}
      overlay={<PlatePins photo={photo} dishes={draft.dishes} selectedId={draft.selectedId} />}
      footer={
        <Button
          label={t(`plate.saveTo.${slot}`)}
          disabled={!canSave}
          onPress={async () => setIsSaved(await savePlate(validDishes, slot))}
        />
      }
    >
      <PlateHeading dishCount={draft.dishes.length} kcal={total.kcal} hasPlateScale={result.hasPlateScale} />
      <Column gap="sm">
        {draft.dishes.map((dish) => (
          <DishCard key={dish.id} dish={dish} draft={draft} />
        ))}
        <Button
          isCompact
          variant="plain"
          icon="add"
          label={t('plate.addDish')}
          onPress={() => setIsAdding(true)}
        />
      </Column>
      <SlotControl slot={slot} onChange={setSlot} />
      <Card>
        <NutrientSummary nutrients={total} />
      </Card>
      <RemainderPreview date={date} addedKcal={isSaved ? 0 : total.kcal} />
      {isAdding && (
        <DishPickerSheet
          title={t('plate.addDishTitle')}
          choices={result.suggestedFoods}
          onPick={addDish}
          onClose={() => setIsAdding(false)}
        />
      )}
    </PhotoScreen>
  );
}
