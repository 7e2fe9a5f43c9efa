import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LabelSectionProps } from './LabelValues';
import { useFormat } from '../../hooks/app/useFormat';
import { useEatenUnit } from '../../hooks/label/useLabelForm';
import { FoodNameFields } from '../food/FoodNameFields';
import { NutrientSummary } from '../food/NutrientSummary';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { NumberField } from '../ui/FormField';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const SERVING_COUNTS = [0.5, 1, 2];

/** The food's name, and how much of it was eaten. */
export function LabelAmountCard({ form, reading, figures }: LabelSectionProps): ReactNode {
  const { t } = useTranslation(['label', 'common']);
  const { formatInput } = useFormat();
  const unit = useEatenUnit(reading);
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const { servingGrams } = figures;

  return (
    <Card gap="md">
      <FoodNameFields />
      <NumberField
        control={form.control}
        name="amount"
        label={t('amount')}
        suffix={t(`common:units.${unit.name}`)}
      />
      {servingGrams !== null && (
        <Row gap="xs">
          <Column grow>
            <Text variant="caption" color="textSecondary">
              {t('servings')}
            </Text>
          </Column>
          {SERVING_COUNTS.map((count) => {
            const text = formatInput(count * servingGrams, unit);
            return (
              <Chip
                key={count}
                label={`× ${formatInput(count)}`}
                isSelected={text === amountText}
                onPress={() =>
                  form.setValue('amount', text, {
                    shouldDirty: true,
                    shouldTouch: true,
                    shouldValidate: true,
                  })
                }
              />
            );
          })}
        </Row>
      )}
      <NutrientSummary nutrients={figures.eatenNutrients} />
    </Card>
  );
}
