import { MAX_FOOD_NAME_LENGTH } from '@dayring/core/food/ownFood';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NutrientFields } from './NutrientFields';
import type { QuickEntryForm } from '../../hooks/food/useQuickEntryForm';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';

export function QuickEntryFields({
  form,
  autoFocus,
}: {
  form: QuickEntryForm;
  autoFocus?: boolean;
}): ReactNode {
  const { t } = useTranslation('food');
  return (
    <FormProvider {...form}>
      <Card gap="md">
        <NutrientFields autoFocus={autoFocus} />
        <FormField
          control={form.control}
          name="title"
          label={t('quickAdd.name')}
          maxLength={MAX_FOOD_NAME_LENGTH}
        />
      </Card>
    </FormProvider>
  );
}
