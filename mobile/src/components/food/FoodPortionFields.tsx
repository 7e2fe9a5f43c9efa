import { PORTION_UNITS } from '@dayring/core/food/amount';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FoodForm } from '../../hooks/food/useFoodForm';
import { Card } from '../ui/Card';
import { Chip, ChipScroller } from '../ui/Chip';
import { NumberField } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';
import { SectionTitle } from '../ui/SectionTitle';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function FoodPortionFields({ form: { control } }: { form: FoodForm }): ReactNode {
  const { t } = useTranslation(['food', 'common']);
  const { fields, append, remove } = useFieldArray({ control, name: 'portions' });
  const isLiquid = useWatch({ control, name: 'isLiquid' });
  const unusedUnits = PORTION_UNITS.filter((unit) => !fields.some((field) => field.unit === unit));

  return (
    <>
      <SectionTitle title={t('editor.portions')} />
      <Card gap="sm">
        <Text variant="caption" color="textSecondary">
          {t('editor.portionsHint')}
        </Text>
        {fields.map(({ id, unit }, index) => (
          <Row key={id} gap="xs" align="flex-end">
            <NumberField
              grow
              control={control}
              name={`portions.${index}.grams`}
              label={t(`common:portionCount.${unit}`, { count: 1 })}
              suffix={t(isLiquid ? 'common:units.ml' : 'common:units.g')}
            />
            <IconButton
              icon="close"
              variant="plain"
              label={t('editor.removePortion', { unit: t(`common:portionUnit.${unit}`) })}
              onPress={() => remove(index)}
            />
          </Row>
        ))}
        <ChipScroller>
          {unusedUnits.map((unit) => (
            <Chip
              key={unit}
              label={t(`common:portionUnit.${unit}`)}
              trailingIcon="add"
              onPress={() => append({ unit, grams: '' })}
            />
          ))}
        </ChipScroller>
      </Card>
    </>
  );
}
