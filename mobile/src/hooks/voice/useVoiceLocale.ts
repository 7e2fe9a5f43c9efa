import type { Locale } from '@dayring/core/language/locale';
import { voiceLanguageSetting } from '@dayring/core/voice/voiceSettings';

import { useLocale } from '../app/useLocale';
import { useSettingValue } from '../settings/useSetting';

/** Returns the language that is recognized and spoken. */
export function useVoiceLocale(): Locale {
  const appLocale = useLocale();
  const language = useSettingValue(voiceLanguageSetting);
  return language === 'app' ? appLocale : language;
}
