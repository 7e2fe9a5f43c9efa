import { MACRO_NAMES, type Nutrients, OPTIONAL_NUTRIENT_NAMES } from '@dayring/core/food/nutrients';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NutrientTexts } from '../../hooks/food/useNutrientsSchema';
import { FieldError } from '../ui/FieldError';
import { NumberField } from '../ui/FormField';
import { Row } from '../ui/Stack';

interface NutrientFieldsProps {
  autoFocus?: boolean;
  /** Adds fibre, sugar and sodium. */
  hasDetails?: boolean;
}

/** The `nutrients` fields of the surrounding `FormProvider`. */
export function NutrientFields({ autoFocus, hasDetails }: NutrientFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, trigger } = useFormContext<{ nutrients: NutrientTexts }>();
  const { errors, isSubmitted } = useFormState({ control });

  const renderField = (name: keyof Nutrients, unit: 'kcal' | 'g' | 'mg'): ReactNode => (
    <NumberField
      key={name}
      grow
      control={control}
      name={`nutrients.${name}`}
      label={t(`nutrients.${name}`)}
      suffix={t(`units.${unit}`)}
      autoFocus={autoFocus && name === 'kcal'}
      // The fields are also checked against each other.
      onChangeText={() => isSubmitted && trigger('nutrients')}
    />
  );

  return (
    <>
      <Row>{renderField('kcal', 'kcal')}</Row>
      <FieldError message={errors.nutrients?.message ?? errors.nutrients?.root?.message} />
      <Row gap="sm" align="flex-start">
        {MACRO_NAMES.map((name) => renderField(name, 'g'))}
      </Row>
      {hasDetails && (
        <Row gap="sm" align="flex-start">
          {OPTIONAL_NUTRIENT_NAMES.map((name) => renderField(name, name === 'sodiumMilligrams' ? 'mg' : 'g'))}
        </Row>
      )}
    </>
  );
}
