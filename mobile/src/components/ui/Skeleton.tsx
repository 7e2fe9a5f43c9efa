import { range } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './Card';
import { Column, Row } from './Stack';
import { motion, radius, sizes } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, width = '100%', borderRadius = radius.card }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.8);
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: motion.slowMs }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[{ height, width, borderRadius, backgroundColor: colors.border }, pulseStyle]} />
  );
}

/** A card of loading rows. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="lg" accessible role="progressbar" aria-label={t('loading')}>
        {range(rowCount).map((rowIndex) => (
          <Row key={rowIndex} gap="md">
            <Skeleton height={sizes.touchTarget} width={sizes.touchTarget} borderRadius={radius.field} />
            <Column grow gap="sm">
              <Skeleton height={14} width="70%" />
              <Skeleton height={12} width="40%" />
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
