import { z } from 'zod';

import { defineSetting } from '../settings/setting';

export const LOCALES = ['en', 'ru'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const localizedTextSchema = z.object({ en: z.string().min(1), ru: z.string().min(1) });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export const languageSetting = defineSetting('language', z.enum(['system', ...LOCALES]), 'system');

/** Returns the first supported language among the phone's preferred `languageCodes`, or English. */
export function selectLocale(languageCodes: readonly (string | null)[]): Locale {
  return languageCodes.find((code): code is Locale => localeSchema.safeParse(code).success) ?? 'en';
}
