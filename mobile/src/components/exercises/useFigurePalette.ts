import { createPalette, type Palette } from '@dayring/core/exercises/figure/palette';

import { useTheme } from '../../context/ThemeContext';

/** Returns the figure's paints for drawing on the theme's `surface` colour. */
export function useFigurePalette(surface: 'card' | 'fill'): Palette {
  const { colors, isDark } = useTheme();
  return createPalette(
    { background: colors[surface], foreground: colors.text, muscle: colors.protein, accessory: colors.fat },
    isDark,
  );
}
