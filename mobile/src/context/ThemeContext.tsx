import { createContext, type ReactNode, useContext } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import { type Theme, THEMES } from '../constants/themes';
import { fonts } from '../constants/tokens';

const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({ theme, children }: { theme: Theme; children: ReactNode }): ReactNode {
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={createPaperTheme(theme)}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.dangerText,
      backdrop: colors.scrim,
      elevation: { ...baseTheme.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}
