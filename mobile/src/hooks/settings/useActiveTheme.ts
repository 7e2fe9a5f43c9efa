import { themeSetting } from '@dayring/core/settings/appearance';
import { useColorScheme } from 'react-native';

import { useSettingValue } from './useSetting';
import { type Theme, THEMES } from '../../constants/themes';

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

export function useActiveTheme(): Theme {
  const systemTheme = useSystemTheme();
  const themeId = useSettingValue(themeSetting);
  return themeId === 'system' ? systemTheme : THEMES[themeId];
}
