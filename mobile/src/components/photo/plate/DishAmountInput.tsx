import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/app/useFormat';
import { type DraftDish, getAmountMeasure, type PlateDraft } from '../../../hooks/photo/usePlateDraft';
import { BareInput } from '../../ui/BareInput';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function DishAmountInput({ dish, draft }: { dish: DraftDish; draft: PlateDraft }): ReactNode {
  const { t } = useTranslation('photo');
  const { colors } = useTheme();
  const { locale, formatUnit } = useFormat();
  const unit = formatUnit(getAmountMeasure(dish.food));
  const borderColor = dish.grams === null ? colors.dangerText : colors.fill;

  return (
    <Row gap="xs" style={[styles.field, { backgroundColor: colors.fill, borderColor }]}>
      <BareInput
        label={t('plate.amountOf', { name: dish.food.name[locale], unit })}
        variant="cardTitle"
        inputMode="decimal"
        selectTextOnFocus
        maxLength={7}
        value={dish.amountText}
        onFocus={() => draft.selectDish(dish)}
        onChangeText={(text) => draft.setAmountText(dish, text)}
        style={styles.input}
      />
      <Text variant="caption" color="textSecondary" aria-hidden>
        {unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: spacing.md, borderWidth: 1, borderRadius: radius.field },
  input: { width: 52, height: sizes.touchTarget, textAlign: 'right' },
});
