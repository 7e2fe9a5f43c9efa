import { parseDecimal } from '@dayring/core/language/parseDecimal';
import { isInRange, type NumberRange } from '@dayring/core/units/numberRange';
import { convertRangeFromMetric, convertToMetric, type DisplayUnit } from '@dayring/core/units/units';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from './useFormat';
import { useLocale } from './useLocale';

interface NumberSchemaOptions {
  /** The unit that the user types in. `range` and the parsed value are metric. */
  unit?: DisplayUnit;
  isInteger?: boolean;
}

/** Parses a field's text into a number, with a message in the user's language when it cannot. */
export type NumberSchema = z.ZodType<number, string>;

export type NumberSchemaFactory = (range: NumberRange, options?: NumberSchemaOptions) => NumberSchema;

export function useNumberSchema(): NumberSchemaFactory {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatNumber } = useFormat();

  function describeRange(range: NumberRange, { unit, isInteger }: NumberSchemaOptions): string {
    const { min, max } = unit ? convertRangeFromMetric(range, unit) : range;
    const bounds = { min: formatNumber(min, 2), max: formatNumber(max, 2) };
    if (unit) return t('validation.rangeWithUnit', { ...bounds, unit: t(`units.${unit.name}`) });
    return t(isInteger ? 'validation.integerRange' : 'validation.range', bounds);
  }

  return (range, options = {}) =>
    z.string().transform((text, context) => {
      const typedValue = parseDecimal(text, locale) ?? NaN;
      const value = options.unit ? convertToMetric(typedValue, options.unit) : typedValue;
      if (isInRange(value, range) && (!options.isInteger || Number.isInteger(value))) return value;

      context.addIssue(describeRange(range, options));
      return z.NEVER;
    });
}

/** Lets a number field stay empty, which parses as undefined. */
export function allowEmpty(schema: NumberSchema): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : text))
    .pipe(schema.optional());
}
