import { describe, expect, it } from 'vitest';

import { createRestTimer, extendRestTimer, getRemainingSeconds } from './restTimer';

const timer = createRestTimer(90, 1_000_000)!;

describe('the rest timer', () => {
  it('counts the time that the app spent in the background', () => {
    expect(getRemainingSeconds(timer, 1_060_000)).toBe(30);
  });

  it('stops at zero', () => {
    expect(getRemainingSeconds(timer, 2_000_000)).toBe(0);
  });

  it('never exceeds its duration when the clock is set back', () => {
    expect(getRemainingSeconds(timer, 0)).toBe(90);
  });

  it('can be extended', () => {
    expect(getRemainingSeconds(extendRestTimer(timer, 15), 1_000_000)).toBe(105);
  });

  it('does not start for an exercise without rest', () => {
    expect(createRestTimer(0, 1_000_000)).toBeNull();
  });
});
