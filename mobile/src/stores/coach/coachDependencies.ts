import type { Locale } from '@dayring/core/language/locale';
import { readSetting } from '@dayring/core/settings/setting';
import { unitSystemSetting } from '@dayring/core/units/units';

import { type Formatter, getFormatter } from '../../locales/formatter';
import type { Services } from '../../services/services';
import type { DiaryStore } from '../diary/diaryStore';

export interface CoachDependencies extends Pick<Services, 'api' | 'catalog' | 'clock' | 'createId'> {
  diary: DiaryStore;
  /** The language of replies. */
  locale: Locale;
}

export function getUserFormatter({ diary, locale }: CoachDependencies): Formatter {
  return getFormatter(locale, readSetting(diary.getLibraryRecords(), unitSystemSetting));
}
