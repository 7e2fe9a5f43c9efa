import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AnimatedNumber } from './AnimatedNumber';
import { Art } from './Art';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface HeroCardProps {
  art: number;
  value: number;
  unit?: string;
  message?: string;
}

/** A screen's main figure on the theme's gradient. */
export function HeroCard({ art, value, unit, message }: HeroCardProps): ReactNode {
  const { gradient } = useTheme();
  return (
    <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <Row gap="md" accessible>
        <Column grow>
          <AnimatedNumber value={value} variant="hero" maxFontSizeMultiplier={1} />
          {unit !== undefined && <Text variant="bodyStrong">{unit}</Text>}
        </Column>
        <Art source={art} size={72} />
      </Row>
      {message !== undefined && <Text variant="caption">{message}</Text>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 20, borderRadius: radius.card },
});
