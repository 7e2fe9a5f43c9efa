import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateBarLoading, DEFAULT_PLATE_SETS } from './plates';

describe('calculateBarLoading', () => {
  it('loads kilogram plates', () => {
    expect(calculateBarLoading(142.5, DEFAULT_PLATE_SETS.metric).sidePlates).toEqual([25, 25, 10, 1.25]);
  });

  it('loads pound plates', () => {
    expect(calculateBarLoading(275, DEFAULT_PLATE_SETS.imperial).sidePlates).toEqual([45, 45, 25]);
  });

  it('finds a load that taking the heaviest plate first would miss', () => {
    expect(calculateBarLoading(80, { barWeight: 20, plateWeights: [15, 25] }).sidePlates).toEqual([15, 15]);
  });

  it('gives the closest lighter load when the target cannot be made', () => {
    expect(calculateBarLoading(64, DEFAULT_PLATE_SETS.metric).totalWeight).toBe(62.5);
  });

  it('leaves the bar empty for a target below its weight', () => {
    expect(calculateBarLoading(12, DEFAULT_PLATE_SETS.metric)).toEqual({ sidePlates: [], totalWeight: 20 });
  });

  it('makes every multiple of 2.5 kg exactly', () => {
    const targets = fc.integer({ min: 8, max: 200 }).map((stepCount) => stepCount * 2.5);

    fc.assert(
      fc.property(targets, (target) => {
        expect(calculateBarLoading(target, DEFAULT_PLATE_SETS.metric).totalWeight).toBe(target);
      }),
    );
  });
});
