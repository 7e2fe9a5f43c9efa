import { listPortionPresets } from '@dayring/core/photo/plate/portionEstimate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/app/useFormat';
import { type DraftDish, getAmountMeasure, type PlateDraft } from '../../../hooks/photo/usePlateDraft';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Each amount stands under its name, so that all three fit one row of a 320 pt screen. */
export function PortionPresets({ dish, draft }: { dish: DraftDish; draft: PlateDraft }): ReactNode {
  const { t } = useTranslation('photo');
  const { colors } = useTheme();
  const { formatMeasure } = useFormat();

  return (
    <Row grow gap="xs" align="stretch" role="radiogroup" aria-label={t('plate.portion')}>
      {listPortionPresets(dish.food).map(({ size, grams }) => {
        const isSelected = dish.grams === grams;
        const name = t(`plate.sizes.${size}`);
        const amount = formatMeasure(getAmountMeasure(dish.food), grams);
        return (
          <Touchable
            key={size}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${amount}`}
            onPress={() => draft.setGrams(dish, grams)}
            style={[styles.preset, { backgroundColor: colors[isSelected ? 'primary' : 'fill'] }]}
          >
            <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {name}
            </Text>
            <Text variant="micro" color={isSelected ? 'onPrimary' : 'textSecondary'} align="center">
              {amount}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  preset: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.field,
  },
});
