import { describe, expect, it } from 'vitest';

import { parseFreePeriod, parsePeriod } from './plan';

describe('parsePeriod', () => {
  it.each([
    ['P1W', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('parses %s', (isoPeriod, expected) => {
    expect(parsePeriod(isoPeriod)).toEqual(expected);
  });

  it('rejects text that is not a period', () => {
    expect(() => parsePeriod('monthly')).toThrow(RangeError);
  });
});

describe('parseFreePeriod', () => {
  it.each([
    ['P1W', { unit: 'day', count: 7 }],
    ['P7D', { unit: 'day', count: 7 }],
    ['P1W3D', { unit: 'day', count: 10 }],
    ['P1M', { unit: 'month', count: 1 }],
  ])('parses %s', (isoPeriod, expected) => {
    expect(parseFreePeriod(isoPeriod)).toEqual(expected);
  });
});
