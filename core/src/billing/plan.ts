/** The subscription's product id in App Store Connect and in the Play Console. */
export const PRO_PRODUCT_ID = 'dayring_pro';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

/** The subscription as the store offers it to this user. */
export interface Plan {
  title: string;
  /** The price of one term, formatted by the store in the user's currency. */
  displayPrice: string;
  term: Period;
  /** Null when this store account has already had its free period. */
  freePeriod: Period | null;
}

const UNITS_BY_DESIGNATOR: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Parses an ISO 8601 period with one unit, such as `P1M`. */
export function parsePeriod(isoPeriod: string): Period {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(isoPeriod) ?? [];
  const unit = UNITS_BY_DESIGNATOR[designator];
  if (unit === undefined) {
    throw new RangeError(`isoPeriod must be an ISO 8601 period with one unit, received "${isoPeriod}"`);
  }
  return { unit, count: Number(count) };
}

/** Like `parsePeriod`, with weeks as days: stores write seven days as `P1W` and ten as `P1W3D`. */
export function parseFreePeriod(isoPeriod: string): Period {
  const [, weekCount, dayCount = 0] = /^P(\d+)W(?:(\d+)D)?$/.exec(isoPeriod) ?? [];
  if (weekCount === undefined) return parsePeriod(isoPeriod);
  return { unit: 'day', count: 7 * Number(weekCount) + Number(dayCount) };
}
