import { type Locale, selectLocale } from '@dayring/core/language/locale';
import { useTranslation } from 'react-i18next';

/** Returns the language that the app is shown in. */
export function useLocale(): Locale {
  return selectLocale([useTranslation().i18n.language]);
}
