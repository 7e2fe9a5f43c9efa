import { getWaterPresetMl, WATER_PRESET_NAMES } from '@dayring/core/water/waterPresets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/app/useFormat';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function WaterPresets({ onAdd }: { onAdd: (ml: number) => unknown }): ReactNode {
  const { t } = useTranslation('water');
  const { colors } = useTheme();
  const { unitSystem, formatMeasure } = useFormat();
  const volumesMl = WATER_PRESET_NAMES.map((name) => getWaterPresetMl(name, unitSystem));
  const largestMl = Math.max(...volumesMl);

  return (
    <Row gap="sm" align="stretch">
      {volumesMl.map((ml) => (
        <Card
          key={ml}
          gap="sm"
          onPress={() => onAdd(ml)}
          label={t('addAmount', { amount: formatMeasure('volume', ml) })}
          style={styles.preset}
        >
          <View style={[styles.glass, { backgroundColor: colors.fill }]}>
            <View style={{ height: `${(ml / largestMl) * 90}%`, backgroundColor: colors.water }} />
          </View>
          <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
            {formatMeasure('volume', ml)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  preset: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: 20,
  },
  glass: {
    width: 26,
    height: 36,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 3,
    borderBottomLeftRadius: 9,
    borderBottomRightRadius: 9,
  },
});
