import { createPortionAmount, GRAMS_RANGE } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import { calculateNutrients } from '@dayring/core/food/nutrients';
import { DISPLAY_UNITS } from '@dayring/core/units/units';
import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodHeading } from './FoodHeading';
import { NutrientSummary } from './NutrientSummary';
import { spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import type { AmountField, AmountUnit } from '../../hooks/food/useAmountField';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { NumberStepper } from '../ui/NumberStepper';
import { Row } from '../ui/Stack';

/** A food, its live figures, and the amount with its unit picker. */
export function AmountEditor({ food, field }: { food: Food; field: AmountField }): ReactNode {
  const { t } = useTranslation(['food', 'common']);
  const { unitSystem, formatAmount, formatNumber } = useFormat();
  const isNarrow = useIsNarrowScreen();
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

  /** While the text is not a valid amount, a portion's caption gives the weight of one. */
  function formatCaption(): string {
    const portion = food.portions.find(({ unit }) => unit === field.unit);
    if (portion) return formatAmount(amount ?? createPortionAmount(portion, 1), food.isLiquid);
    const units = DISPLAY_UNITS[field.unit === 'imperial' ? 'imperial' : 'metric'];
    return t(`common:units.${units[food.isLiquid ? 'volume' : 'foodWeight'].name}`);
  }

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
          caption={formatCaption()}
          error={
            amount
              ? null
              : t('amountError', { min: formatNumber(GRAMS_RANGE.min), max: formatNumber(GRAMS_RANGE.max) })
          }
          onChangeText={field.changeText}
          onStep={field.stepAmount}
        />
        <Row justify="center" wrap style={isNarrow ? styles.narrowUnits : styles.units}>
          {unitOptions.map(({ unit, label }) => (
            <Chip
              key={unit}
              grow={isNarrow}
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
  narrowUnits: { columnGap: spacing.xs, marginHorizontal: -spacing.xs },
});
