import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RootStack } from './RootStack';
import { useTheme } from '../context/ThemeContext';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactNode {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  // Only a screen that declares a `linking` path can be opened from outside the app.
  return (
    <Navigation
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      linking={{ enabled: true, prefixes: ['dayring://'], config: { initialRouteName: 'Tabs' } }}
      documentTitle={{ enabled: false }}
    />
  );
}
