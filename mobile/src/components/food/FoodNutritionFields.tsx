import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NutrientFields } from './NutrientFields';
import type { FoodForm, FoodFormValues } from '../../hooks/food/useFoodForm';
import { Card } from '../ui/Card';
import { NumberField } from '../ui/FormField';
import { SectionTitle } from '../ui/SectionTitle';
import { SegmentedControl } from '../ui/SegmentedControl';

/** An own food's nutrients, per 100 g or per serving. */
export function FoodNutritionFields({ form }: { form: FoodForm }): ReactNode {
  const { t } = useTranslation(['food', 'common']);
  const [basis, isLiquid] = useWatch({ control: form.control, name: ['basis', 'isLiquid'] });
  const unit = t(isLiquid ? 'common:units.ml' : 'common:units.g');

  function changeBasis(newBasis: FoodFormValues['basis']): void {
    if (newBasis === basis) return;
    form.setValue('basis', newBasis);
    form.setValue('basisGrams', newBasis === 'per100' ? '100' : '');
  }

  return (
    <>
      <SectionTitle title={t('editor.nutrition')} />
      <SegmentedControl
        label={t('editor.nutrition')}
        options={[
          { value: 'per100', label: t('editor.per100', { unit }) },
          { value: 'serving', label: t('editor.perServing') },
        ]}
        value={basis}
        onChange={changeBasis}
      />
      <Card gap="md">
        {basis === 'serving' && (
          <NumberField
            control={form.control}
            name="basisGrams"
            label={t('editor.servingSize')}
            suffix={unit}
          />
        )}
        <NutrientFields hasDetails />
      </Card>
    </>
  );
}
