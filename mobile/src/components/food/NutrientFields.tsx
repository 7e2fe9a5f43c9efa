import { MACRO_NAMES, type Nutrients, OPTIONAL_NUTRIENT_NAMES } from '@dayring/core/food/nutrients';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NutrientTexts } from '../../hooks/food/useNutrientsSchema';
import { FieldError } from '../ui/FieldError';
import { NumberField } from '../ui/FormField';
import { Column, Row } from '../ui/Stack';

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
      isErrorTextHidden={name !== 'kcal'}
      autoFocus={autoFocus && name === 'kcal'}
      // The fields are also checked against each other.
      onChangeText={() => isSubmitted && trigger('nutrients')}
    />
  );

  const renderRow = (names: readonly (keyof Nutrients)[]): ReactNode => (
    <Column gap="xs">
      <Row gap="sm" align="flex-end">
        {names.map((name) => renderField(name, name === 'sodiumMilligrams' ? 'mg' : 'g'))}
      </Row>
      {names.map((name) => {
        const error = errors.nutrients?.[name];
        return <FieldError key={name} message={error && `${t(`nutrients.${name}`)}: ${error.message}`} />;
      })}
    </Column>
  );

  return (
    <>
      <Row>{renderField('kcal', 'kcal')}</Row>
      <FieldError message={errors.nutrients?.message ?? errors.nutrients?.root?.message} />
      {renderRow(MACRO_NAMES)}
      {hasDetails && renderRow(OPTIONAL_NUTRIENT_NAMES)}
    </>
  );
}
