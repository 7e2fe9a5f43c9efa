import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

/** Fades scrolling content into the background at one edge of the parent. Render it after the content. */
export function ScrollEdgeFade({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.background, `${colors.background}00`]}
      style={[styles.fade, styles[edge]]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, height: spacing.sm },
  bottom: { bottom: 0, height: spacing.lg, transform: [{ scaleY: -1 }] },
});
