import { MACRO_NAMES, type Nutrients, OPTIONAL_NUTRIENT_NAMES } from '@dayring/core/food/nutrients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MACRO_APPEARANCE } from '../../constants/macros';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/app/useFormat';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { LegendLabel } from '../ui/LegendLabel';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Calories and macros in a row, with fibre, sugar and sodium below where known. Null shows dashes. */
export function NutrientSummary({ nutrients }: { nutrients: Nutrients | null }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatGrams } = useFormat();
  const labelVariant = useIsNarrowScreen() ? 'micro' : 'caption';

  const details = OPTIONAL_NUTRIENT_NAMES.flatMap((name) => {
    const value = nutrients?.[name];
    if (value === undefined) return [];
    const quantity =
      name === 'sodiumMilligrams' ? `${formatNumber(value)}\u00A0${t('units.mg')}` : formatGrams(value, 1);
    return `${t(`nutrients.${name}`)}\u00A0${quantity}`;
  });

  return (
    <Column gap="sm">
      <Row justify="space-around" gap="xs" wrap>
        <Column align="center">
          <Text variant="cardTitle">{nutrients ? formatNumber(nutrients.kcal) : '—'}</Text>
          <Text variant={labelVariant} color="textSecondary">
            {t('units.kcal')}
          </Text>
        </Column>
        {MACRO_NAMES.map((name) => (
          <Column key={name} align="center">
            <Text variant="cardTitle">
              {nutrients ? formatGrams(nutrients[name], nutrients[name] < 100 ? 1 : 0) : '—'}
            </Text>
            <LegendLabel
              variant={labelVariant}
              color={MACRO_APPEARANCE[name].color}
              label={t(`nutrients.${name}`)}
            />
          </Column>
        ))}
      </Row>
      {details.length > 0 && (
        <Row justify="space-evenly" wrap style={[styles.details, { borderColor: colors.fill }]}>
          {details.map((detail) => (
            <Text key={detail} variant={labelVariant} color="textSecondary">
              {detail}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.sm, rowGap: spacing.xxs, paddingTop: spacing.sm, borderTopWidth: 1 },
});
