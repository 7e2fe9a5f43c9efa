import { describe, expect, it } from 'vitest';

import { createRepSet } from '../setLog';
import { estimateOneRepMaxKg } from './oneRepMax';

describe('estimateOneRepMaxKg', () => {
  it('adds a thirtieth of the load for each rep', () => {
    expect(estimateOneRepMaxKg(createRepSet(60, 8))).toBeCloseTo(76);
  });

  it('uses a set of 12 reps', () => {
    expect(estimateOneRepMaxKg(createRepSet(100, 12))).toBeCloseTo(140);
  });

  it('ignores a set of 13 reps', () => {
    expect(estimateOneRepMaxKg(createRepSet(100, 13))).toBe(0);
  });
});
