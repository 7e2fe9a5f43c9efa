import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from '../../constants/themes';
import { radius, spacing } from '../../constants/tokens';
import { ThemeProvider } from '../../context/ThemeContext';

const GRADIENT_COLORS = ['#2D2A26', '#7A3A35'] as const;
const BANNER_THEME = { ...THEMES.dark, colors: { ...THEMES.dark.colors, textSecondary: '#F3DCD5' } };

/** The challenge's dark card, which is the same in every theme. */
export function ChallengeBanner({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider theme={BANNER_THEME}>
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.banner}
      >
        {children}
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: 20, borderRadius: radius.card },
});
