import { describe, expect, it } from 'vitest';

import { calculateDots, listMissingLifts } from './dots';

describe('calculateDots', () => {
  it('scores a 100.7 kg man with a 180 kg total at 110.46', () => {
    expect(calculateDots({ sex: 'male', bodyweightKg: 100.7, totalKg: 180 })).toBeCloseTo(110.46);
  });

  it('uses the polynomial for women', () => {
    // At 100 kg it is -107.06 + 515.8568 - 1126.655495 + 1361.75032 - 57.96288.
    expect(calculateDots({ sex: 'female', bodyweightKg: 100, totalKg: 585.928745 })).toBeCloseTo(500);
  });

  it.each([
    ['male', 30, 40],
    ['male', 250, 210],
    ['female', 30, 40],
    ['female', 180, 150],
  ] as const)('clamps a %s bodyweight of %d kg to %d kg', (sex, bodyweightKg, clampedKg) => {
    expect(calculateDots({ sex, bodyweightKg, totalKg: 300 })).toBe(
      calculateDots({ sex, bodyweightKg: clampedKg, totalKg: 300 }),
    );
  });
});

describe('listMissingLifts', () => {
  it('names the lifts without an estimate', () => {
    expect(listMissingLifts({ squat: 0, bench: 76, deadlift: 0 })).toEqual(['squat', 'deadlift']);
  });
});
