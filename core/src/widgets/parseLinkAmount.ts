import { parseDecimal } from '../language/parseDecimal';
import { isInRange, type NumberRange } from '../units/numberRange';

/** Returns null unless `parameter` is one number within `range`. A repeated query parameter is an array. */
export function parseLinkAmount(parameter: unknown, range: NumberRange): number | null {
  const amount = typeof parameter === 'string' ? parseDecimal(parameter, 'en') : null;
  return amount !== null && isInRange(amount, range) ? amount : null;
}
