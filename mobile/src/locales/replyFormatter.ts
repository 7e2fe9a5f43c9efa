import { countPeriodDays, type Period } from '@dayring/core/coach/period';
import {
  MAX_FRACTIONAL_GRAMS,
  type QuantityUnit,
  type ReplyValue,
  type Sentence,
} from '@dayring/core/coach/reply';
import { DAYS_PER_WEEK, countDaysBetween, type LocalDate } from '@dayring/core/time/localDate';
import { convertFromMetric } from '@dayring/core/units/units';
import { mapValues, upperFirst } from 'es-toolkit';

import type { Formatter } from './formatter';
import { getI18n } from './i18n';

export interface ReplyFormatter {
  formatSentence: (sentence: Sentence) => string;
  formatValue: (value: ReplyValue) => string;
  formatQuantity: (unit: QuantityUnit, value: number) => string;
  /** Returns "today", "yesterday", "tomorrow" or a date, as in the middle of a sentence. */
  formatDayName: (date: LocalDate) => string;
}

/** Words the coach's replies. Days are named relative to `today`, the date of the message. */
export function createReplyFormatter(formatter: Formatter, today: LocalDate): ReplyFormatter {
  const { locale, units, formatNumber, formatDate, formatDay, formatUnit } = formatter;
  const t = getI18n(locale).getFixedT(locale, ['coach', 'common', 'workouts']);

  // Russian does not capitalize weekdays and months.
  const fitCase = (name: string): string => (locale === 'ru' ? name.toLowerCase() : name);
  const isNearToday = (date: LocalDate): boolean => Math.abs(countDaysBetween(today, date)) <= 1;

  function formatCalendarDate(date: LocalDate): string {
    return formatDate(date, 'full').replace(` ${today.slice(0, 4)}`, '');
  }

  function formatDayName(date: LocalDate): string {
    return isNearToday(date) ? formatDay(date, today).toLowerCase() : formatCalendarDate(date);
  }

  function formatPeriod(period: Period): string {
    const { name, startDate, endDate } = period;
    switch (name) {
      case 'day':
        return isNearToday(startDate)
          ? formatDayName(startDate)
          : t('periods.onDay', { date: formatCalendarDate(startDate) });
      case 'recentDays':
        return t('periods.recentDays', { count: countPeriodDays(period) });
      case 'month':
        return t('periods.month', { month: fitCase(formatDate(startDate, 'month')) });
      case 'range':
        return t('periods.range', { start: formatCalendarDate(startDate), end: formatCalendarDate(endDate) });
      default:
        return t(`periods.${name}`);
    }
  }

  function formatWeight(weightKg: number, maxFractionDigits: number): string {
    return `${formatNumber(convertFromMetric(weightKg, units.bodyWeight), maxFractionDigits)}\u00A0${formatUnit('bodyWeight')}`;
  }

  function formatQuantity(unit: QuantityUnit, value: number): string {
    const count = Math.round(value);
    switch (unit) {
      case 'kcal':
        return formatter.formatKcal(value);
      case 'sodiumMilligrams':
        return `${formatNumber(value)}\u00A0${t('common:units.mg')}`;
      case 'waterMl':
        return formatter.formatMeasure('volume', value);
      case 'weightKg':
      case 'load':
        return formatWeight(value, 1);
      case 'volumeKg':
        return formatWeight(value, 0);
      case 'number':
        return formatNumber(value, 1);
      case 'percent':
        return `${formatNumber(value)}%`;
      case 'steps':
        return t('stepCount', { count });
      case 'times':
        return t('timeCount', { count });
      case 'days':
        return t('common:dayCount', { count });
      case 'workoutCount':
        return t('workouts:workoutCount', { count });
      case 'sets':
        return t('workouts:setCount', { count });
      case 'reps':
        return t('workouts:repCount', { count });
      case 'minutes':
        return t('workouts:minutes', { value: formatNumber(value) });
      case 'seconds':
        return t('seconds', { value: formatNumber(value) });
      default:
        return formatter.formatGrams(value, value < MAX_FRACTIONAL_GRAMS ? 1 : 0);
    }
  }

  function formatNames(names: readonly string[], hasMore: boolean): string {
    if (hasMore) return t('replies.namesAndMore', { replace: { names: names.join(', ') } });
    const replace = { names: names.slice(0, -1).join(', '), last: names.at(-1) };
    return names.length === 1 ? names.join() : t('replies.namesAndLast', { replace });
  }

  function formatValue(value: ReplyValue): string {
    switch (value.type) {
      case 'text':
        return value.text;
      case 'names':
        return formatNames(value.names, value.hasMore);
      case 'quantity':
        return formatQuantity(value.unit, value.value);
      case 'metricAmount':
        return t(`amounts.${value.metric}`, { amount: formatQuantity(value.metric, value.value) });
      case 'portion': {
        const { grams, count } = value.amount;
        const weight = formatter.formatMeasure(value.isLiquid ? 'volume' : 'foodWeight', grams);
        return count === null
          ? weight
          : `${t(`common:portionCount.${count.unit}`, { count: count.quantity })} (${weight})`;
      }
      case 'period':
        return formatPeriod(value.period);
      case 'slot':
        return t(`common:slots.${value.slot}`).toLowerCase();
      case 'lift':
        return t(`workouts:strength.lifts.${value.lift}`);
      case 'date': {
        const daysAgo = countDaysBetween(value.date, today);
        return daysAgo > 1 && daysAgo < DAYS_PER_WEEK
          ? fitCase(formatDate(value.date, 'weekday'))
          : formatDayName(value.date);
      }
    }
  }

  return {
    formatValue,
    formatQuantity,
    formatDayName,
    formatSentence: ({ key, values }) =>
      upperFirst(t(`replies.${key}`, { replace: mapValues(values, formatValue) })),
  };
}
