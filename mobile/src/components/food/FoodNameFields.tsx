import type { FoodArtName } from '@dayring/core/food/foodArt';
import { MAX_FOOD_NAME_LENGTH } from '@dayring/core/food/ownFood';
import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FoodArtPicker } from './FoodArtPicker';
import { FormField } from '../ui/FormField';
import { Row } from '../ui/Stack';

/** The `art` and `name` fields of the surrounding `FormProvider`. */
export function FoodNameFields(): ReactNode {
  const { t } = useTranslation('food');
  const { control } = useFormContext<{ name: string; art: FoodArtName }>();
  return (
    <Row gap="md" align="flex-start">
      <Controller
        control={control}
        name="art"
        render={({ field }) => <FoodArtPicker value={field.value} onChange={field.onChange} />}
      />
      <FormField
        grow
        control={control}
        name="name"
        label={t('editor.name')}
        maxLength={MAX_FOOD_NAME_LENGTH}
      />
    </Row>
  );
}
