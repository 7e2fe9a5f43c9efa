import type { ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** Returns the card colour with its faint shadow, which dark themes leave out. */
export function useCardSurface(): ViewStyle {
  const { colors, isDark } = useTheme();
  return {
    backgroundColor: colors.card,
    boxShadow: isDark ? undefined : '0 2px 12px rgba(45, 42, 38, 0.05)',
  };
}
