import type { Amount } from '@dayring/core/food/amount';
import type { Locale } from '@dayring/core/language/locale';
import {
  convertFromMetric,
  DISPLAY_UNITS,
  type DisplayUnit,
  INCHES_PER_FOOT,
  type Measure,
  type UnitSystem,
} from '@dayring/core/units/units';
import { memoize, round } from 'es-toolkit';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { getI18n } from './i18n';

export interface Formatter extends DateFormatter {
  locale: Locale;
  unitSystem: UnitSystem;
  units: Record<Measure, DisplayUnit>;
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** Formats a field's text without grouping, so that it parses back to the same number. */
  formatInput: (value: number | undefined, unit?: DisplayUnit) => string;
  formatKcal: (kcal: number) => string;
  /** Formats a nutrient, which is in grams in both unit systems. */
  formatGrams: (grams: number, maxFractionDigits?: number) => string;
  formatUnit: (measure: Measure) => string;
  /** Converts a metric value to the user's unit, and formats only the number. */
  formatMeasureValue: (measure: Measure, metricValue: number) => string;
  /** Converts a metric value to the user's unit, as in "70.5 kg" or "5′ 9″". */
  formatMeasure: (measure: Measure, metricValue: number) => string;
  /** Formats an amount of food, as in "2 pieces · 100 g". */
  formatAmount: (amount: Amount, isLiquid: boolean) => string;
}

const NO_BREAK_SPACE = '\u00A0';

function createFormatter(locale: Locale, unitSystem: UnitSystem): Formatter {
  const { t } = getI18n(locale);
  const units = DISPLAY_UNITS[unitSystem];
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const inputFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2, useGrouping: false });

  function formatNumber(value: number, maxFractionDigits = 0): string {
    // Adding 0 turns -0 into 0.
    return getNumberFormat(maxFractionDigits).format(round(value, maxFractionDigits) + 0);
  }

  function formatUnit(measure: Measure): string {
    return t(`units.${units[measure].name}`);
  }

  function formatMeasureValue(measure: Measure, metricValue: number): string {
    return formatNumber(convertFromMetric(metricValue, units[measure]), units[measure].fractionDigits);
  }

  function formatMeasure(measure: Measure, metricValue: number): string {
    if (units[measure].name === 'in') {
      const inches = Math.round(convertFromMetric(metricValue, units[measure]));
      return `${Math.floor(inches / INCHES_PER_FOOT)}′${NO_BREAK_SPACE}${inches % INCHES_PER_FOOT}″`;
    }
    return formatMeasureValue(measure, metricValue) + NO_BREAK_SPACE + formatUnit(measure);
  }

  return {
    ...createDateFormatter(locale),
    locale,
    unitSystem,
    units,
    formatNumber,
    formatUnit,
    formatMeasureValue,
    formatMeasure,
    formatInput: (value, unit) => {
      if (value === undefined) return '';
      return inputFormat.format(unit ? round(convertFromMetric(value, unit), unit.fractionDigits) : value);
    },
    formatKcal: (kcal) => formatNumber(kcal) + NO_BREAK_SPACE + t('units.kcal'),
    formatGrams: (grams, maxFractionDigits) =>
      formatNumber(grams, maxFractionDigits) + NO_BREAK_SPACE + t('units.g'),
    formatAmount: ({ grams, count }, isLiquid) => {
      const weight = formatMeasure(isLiquid ? 'volume' : 'foodWeight', grams);
      return count === null
        ? weight
        : `${t(`portionCount.${count.unit}`, { count: count.quantity })} · ${weight}`;
    },
  };
}

const getFormatters = memoize((locale: Locale) =>
  memoize((unitSystem: UnitSystem) => createFormatter(locale, unitSystem)),
);

export function getFormatter(locale: Locale, unitSystem: UnitSystem): Formatter {
  return getFormatters(locale)(unitSystem);
}
