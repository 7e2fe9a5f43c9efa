// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';

import type { Locale } from '@dayring/core/language/locale';
import { memoize } from 'es-toolkit';
import { createInstance, type i18n as I18n } from 'i18next';

import { englishResources } from './englishResources';
import { russianResources } from './russianResources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

const RESOURCES: Record<Locale, Record<keyof typeof englishResources, object>> = {
  en: englishResources,
  ru: russianResources,
};

/** Returns the i18next instance of one language. Outside React, use its `getFixedT`. */
export const getI18n = memoize((locale: Locale): I18n => {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
});
