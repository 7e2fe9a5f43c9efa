import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface GradientCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A screen's main card, on the theme's gradient. Only the "text" colour has enough contrast on it. */
export function GradientCard({ children, style }: GradientCardProps): ReactNode {
  const { gradient } = useTheme();
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
});
