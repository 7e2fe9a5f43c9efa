import { describe, expect, it } from 'vitest';

import { calculateRetryDelayMs } from './retryDelay';

describe('calculateRetryDelayMs', () => {
  it('spreads a retry over the upper half of its delay', () => {
    expect([0, 0.5, 1].map((random) => calculateRetryDelayMs(3, random))).toEqual([4000, 6000, 8000]);
  });

  it('never exceeds five minutes', () => {
    expect(calculateRetryDelayMs(5000, 1)).toBe(300_000);
  });
});
