import 'dayjs/locale/ru';

import type { Locale } from '@dayring/core/language/locale';
import { countDaysBetween, type LocalDate } from '@dayring/core/time/localDate';
import dayjs from 'dayjs';
import { upperFirst } from 'es-toolkit';

import { getI18n } from './i18n';

const DATE_PATTERNS = {
  day: { en: 'D', ru: 'D' },
  weekday: { en: 'dddd', ru: 'dddd' },
  weekdayShort: { en: 'ddd', ru: 'dd' },
  month: { en: 'MMMM', ru: 'MMMM' },
  monthShort: { en: 'MMM', ru: 'MMM' },
  monthYear: { en: 'MMMM YYYY', ru: 'MMMM YYYY' },
  dayMonth: { en: 'D MMM', ru: 'D MMM' },
  weekdayDayMonth: { en: 'ddd, D MMM', ru: 'dd, D MMM' },
  dayMonthYear: { en: 'D MMM YYYY', ru: 'D MMM YYYY' },
  full: { en: 'D MMMM YYYY', ru: 'D MMMM YYYY' },
} satisfies Record<string, Record<Locale, string>>;

const TIME_PATTERNS: Record<Locale, string> = { en: 'h:mm A', ru: 'H:mm' };

const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

export interface DateFormatter {
  formatDate: (date: LocalDate, style: keyof typeof DATE_PATTERNS) => string;
  /** Returns "Today", "Yesterday", "Tomorrow" or a short date. */
  formatDay: (date: LocalDate, today: LocalDate) => string;
  formatTime: (minuteOfDay: number) => string;
}

export function createDateFormatter(locale: Locale): DateFormatter {
  const formatDate: DateFormatter['formatDate'] = (date, style) =>
    upperFirst(dayjs(date).locale(locale).format(DATE_PATTERNS[style][locale]));

  return {
    formatDate,
    formatDay: (date, today) => {
      const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
      if (relativeKey !== undefined) return getI18n(locale).t(relativeKey);
      return formatDate(date, dayjs(date).isSame(today, 'year') ? 'weekdayDayMonth' : 'dayMonthYear');
    },
    // Any date without a daylight saving change will do.
    formatTime: (minuteOfDay) => dayjs('2000-01-01').minute(minuteOfDay).format(TIME_PATTERNS[locale]),
  };
}
