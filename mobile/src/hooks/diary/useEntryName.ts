import type { Entry } from '@dayring/core/diary/entry';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../app/useLocale';

export function useEntryName(): (entry: Entry) => string {
  const { t } = useTranslation('food');
  const locale = useLocale();
  return (entry) => (entry.kind === 'food' ? entry.food.name[locale] : entry.title || t('quickAdd.title'));
}
