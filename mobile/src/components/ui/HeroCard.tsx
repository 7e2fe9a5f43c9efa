import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AnimatedNumber } from './AnimatedNumber';
import { Art } from './Art';
import { GradientCard } from './GradientCard';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { spacing } from '../../constants/tokens';

interface HeroCardProps {
  art: number;
  value: number;
  unit?: string;
  message?: string;
}

/** A screen's main figure on the theme's gradient. */
export function HeroCard({ art, value, unit, message }: HeroCardProps): ReactNode {
  return (
    <GradientCard style={styles.card}>
      <Row gap="md" accessible>
        <Column grow>
          <AnimatedNumber value={value} variant="hero" maxFontSizeMultiplier={1} />
          {unit !== undefined && <Text variant="bodyStrong">{unit}</Text>}
        </Column>
        <Art source={art} size={72} />
      </Row>
      {message !== undefined && <Text variant="caption">{message}</Text>}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 20 },
});
