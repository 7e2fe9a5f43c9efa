import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';

import { useTheme } from '../../context/ThemeContext';

/** Applies the theme to the status bar, Android's navigation bar and the root view behind the screens. */
export function SystemBars(): ReactNode {
  const { colors, isDark } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  const contentStyle = isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
