import type { Food } from '@dayring/core/food/food';
import { MAX_FOOD_NAME_LENGTH } from '@dayring/core/food/ownFood';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServices } from '../../../context/ServicesContext';
import { useNutrientsSchema } from '../../../hooks/food/useNutrientsSchema';
import { NutrientFields } from '../../food/NutrientFields';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { SheetBody } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const BASIS_GRAMS = 100;

interface EstimateFormProps {
  name: string;
  /** Null leaves the figures for the user to fill in. */
  estimate: Pick<Food, 'per100' | 'portions' | 'art'> | null;
  /** Set when an earlier estimate is edited. */
  foodId?: string;
  /** Says where the figures came from. */
  note?: string;
  onSubmit: (food: Food) => void;
}

export function EstimateForm({ name, estimate, foodId, note, onSubmit }: EstimateFormProps): ReactNode {
  const { t } = useTranslation(['photo', 'food', 'common']);
  const { createId } = useServices();
  const { schema: nutrientsSchema, formatNutrients, checkNutrients } = useNutrientsSchema();
  const schema = z
    .object({ name: z.string().trim().min(1, t('food:editor.nameRequired')), nutrients: nutrientsSchema })
    .transform((values, context) => {
      checkNutrients(values.nutrients, BASIS_GRAMS, context);
      return values;
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name, nutrients: formatNutrients(estimate?.per100) },
  });

  const submitForm = form.handleSubmit((values) =>
    onSubmit({
      id: foodId ?? createId(),
      name: { en: values.name, ru: values.name },
      source: 'ai',
      art: estimate?.art ?? 'plate',
      isLiquid: false,
      per100: values.nutrients,
      portions: estimate?.portions ?? [],
    }),
  );

  return (
    <SheetBody footer={<Button label={t('estimate.use')} onPress={submitForm} />}>
      {note !== undefined && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      <Card gap="md">
        <FormField
          control={form.control}
          name="name"
          label={t('food:editor.name')}
          maxLength={MAX_FOOD_NAME_LENGTH}
        />
        <Text variant="bodyStrong">{t('food:editor.per100', { unit: t('common:units.g') })}</Text>
        <FormProvider {...form}>
          <NutrientFields />
        </FormProvider>
      </Card>
    </SheetBody>
  );
}
