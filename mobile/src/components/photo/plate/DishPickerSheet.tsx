import type { Food } from '@dayring/core/food/food';
import { compact, uniqBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DishList } from './DishList';
import { EstimateForm } from './EstimateForm';
import { useLocale } from '../../../hooks/app/useLocale';
import { useDishEstimate } from '../../../hooks/photo/useDishEstimate';
import { Sheet, SheetBody } from '../../ui/Sheet';
import { SkeletonList } from '../../ui/Skeleton';

interface DishPickerSheetProps {
  title: string;
  /** The food that is being replaced. `choices` are then the foods that its region looks like. */
  currentFood?: Food;
  choices: readonly Food[];
  onPick: (food: Food) => void;
  onClose: () => void;
}

/** Offers the likely foods, then the catalogue, then an estimate for a dish that the catalogue lacks. */
export function DishPickerSheet({
  title,
  currentFood,
  choices,
  onPick,
  onClose,
}: DishPickerSheetProps): ReactNode {
  const { t } = useTranslation('photo');
  const [unknownName, setUnknownName] = useState<string | null>(null);

  return (
    <Sheet title={unknownName === null ? title : t('estimate.title')} onClose={onClose}>
      {unknownName === null ? (
        <DishList
          choices={uniqBy(compact([currentFood, ...choices]), ({ id }) => id)}
          currentFoodId={currentFood?.id}
          onPick={onPick}
          onEstimate={setUnknownName}
        />
      ) : (
        <NewEstimate name={unknownName} lookalikeFoods={currentFood ? choices : []} onSubmit={onPick} />
      )}
    </Sheet>
  );
}

interface NewEstimateProps {
  name: string;
  lookalikeFoods: readonly Food[];
  onSubmit: (food: Food) => void;
}

function NewEstimate({ name, lookalikeFoods, onSubmit }: NewEstimateProps): ReactNode {
  const { t } = useTranslation('photo');
  const locale = useLocale();
  const { data: estimate = null, isPending } = useDishEstimate(name, lookalikeFoods);
  if (isPending) {
    return (
      <SheetBody>
        <SkeletonList />
      </SheetBody>
    );
  }

  const names = estimate?.closestFoods.map((food) => food.name[locale]).join(' · ');
  const note = names === undefined ? t('estimate.nothingClose') : t('estimate.basedOn', { names });
  return <EstimateForm name={name} estimate={estimate} note={note} onSubmit={onSubmit} />;
}
