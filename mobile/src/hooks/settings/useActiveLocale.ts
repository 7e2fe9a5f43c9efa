import { languageSetting, type Locale, selectLocale } from '@dayring/core/language/locale';
import { useLocales } from 'expo-localization';

import { useSettingValue } from './useSetting';

export function useSystemLocale(): Locale {
  return selectLocale(useLocales().map(({ languageCode }) => languageCode));
}

export function useActiveLocale(): Locale {
  const systemLocale = useSystemLocale();
  const language = useSettingValue(languageSetting);
  return language === 'system' ? systemLocale : language;
}
