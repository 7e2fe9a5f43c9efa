import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type PressHandler, Touchable } from './Touchable';
import { useCardSurface } from './useCardSurface';
import { radius, spacing } from '../../constants/tokens';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must not contain other controls. */
  onPress?: PressHandler;
  /** Read by screen readers in place of a pressable card's text. */
  label?: string;
  gap?: keyof typeof spacing;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, gap, style }: CardProps): ReactNode {
  const cardStyle = [styles.card, useCardSurface(), gap && { gap: spacing[gap] }, style];
  if (onPress === undefined) return <View style={cardStyle}>{children}</View>;

  return (
    <Touchable onPress={onPress} aria-label={label} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, borderCurve: 'continuous' },
});
