import { unitSystemSetting } from '@dayring/core/units/units';

import { useLocale } from './useLocale';
import { type Formatter, getFormatter } from '../../locales/formatter';
import { useSettingValue } from '../settings/useSetting';

/** Returns the formatter for the user's language and unit system. */
export function useFormat(): Formatter {
  return getFormatter(useLocale(), useSettingValue(unitSystemSetting));
}
