import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FOOD_ART } from '../../constants/foodArt';
import { spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { Art } from '../ui/Art';
import { Card } from '../ui/Card';
import { Confetti } from '../ui/Confetti';
import { Ring } from '../ui/Ring';
import { Text } from '../ui/Text';

export function WaterRingCard({ totalMl, targetMl }: { totalMl: number; targetMl: number }): ReactNode {
  const { t } = useTranslation('water');
  const { formatMeasure, formatMeasureValue } = useFormat();
  const isReached = totalMl >= targetMl;

  return (
    <Card gap="lg" style={styles.card}>
      <Ring size={188} thickness={14} color="water" progress={totalMl / targetMl}>
        <Art source={FOOD_ART.water} size={36} />
        <Text variant="title" isTabular>
          {formatMeasureValue('volume', totalMl)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('ofTarget', { target: formatMeasure('volume', targetMl) })}
        </Text>
      </Ring>
      <Text variant="bodyStrong" align="center" color={isReached ? 'successText' : 'text'}>
        {isReached ? t('reached') : t('toGo', { amount: formatMeasure('volume', targetMl - totalMl) })}
      </Text>
      {isReached && <Confetti />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl, overflow: 'hidden' },
});
