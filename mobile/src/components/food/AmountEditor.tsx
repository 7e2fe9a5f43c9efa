import { GRAMS_RANGE } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import { calculateNutrients } from '@dayring/core/food/nutrients';
import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodHeading } from './FoodHeading';
import { NutrientSummary } from './NutrientSummary';
import { spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import type { AmountField, AmountUnit } from '../../hooks/food/useAmountField';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { NumberStepper } from '../ui/NumberStepper';
import { Row } from '../ui/Stack';

/** A food, its live figures, and the amount with its unit picker. */
export function AmountEditor({ food, field }: { food: Food; field: AmountField }): ReactNode {
  const { t } = useTranslation(['food', 'common']);
  const { unitSystem, formatAmount, formatNumber } = useFormat();
  const { amount } = field;

  const unitOptions: { unit: AmountUnit; label: string }[] = [
    ...uniqBy(food.portions, ({ unit }) => unit).map(({ unit }) => ({
      unit,
      label: t(`common:portionUnit.${unit}`),
    })),
    { unit: 'metric', label: t(food.isLiquid ? 'unitNames.ml' : 'unitNames.g') },
  ];
  if (unitSystem === 'imperial') {
    unitOptions.push({ unit: 'imperial', label: t(food.isLiquid ? 'unitNames.flOz' : 'unitNames.oz') });
  }
  const unitLabel = unitOptions.find(({ unit }) => unit === field.unit)?.label.toLowerCase() ?? '';

  return (
    <>
      <FoodHeading food={food} />
      <Card style={styles.card}>
        <NutrientSummary nutrients={amount && calculateNutrients(food.per100, amount.grams)} />
      </Card>
      <Card gap="xs" style={styles.card}>
        <NumberStepper
          label={t('amount')}
          text={field.text}
          caption={amount?.count ? formatAmount(amount, food.isLiquid) : unitLabel}
          error={
            amount
              ? null
              : t('amountError', { min: formatNumber(GRAMS_RANGE.min), max: formatNumber(GRAMS_RANGE.max) })
          }
          onChangeText={field.changeText}
          onStep={field.stepAmount}
        />
        <Row justify="center" wrap style={styles.units}>
          {unitOptions.map(({ unit, label }) => (
            <Chip
              key={unit}
              label={label}
              isSelected={unit === field.unit}
              onPress={() => field.changeUnit(unit)}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  units: { columnGap: 6 },
});
