import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getStandardKg, rankLift, type StandardInput, STRENGTH_LEVELS } from './standards';
import { DOTS_LIFTS } from '../../exercises/exercise';
import { SEXES } from '../../profile/profile';
import { WEIGHT_KG_RANGE } from '../../profile/weightLog';

const benchAt74Kg: StandardInput = { sex: 'male', bodyweightKg: 74, lift: 'bench' };
const inputs = fc.record({
  sex: fc.constantFrom(...SEXES),
  bodyweightKg: fc.integer(WEIGHT_KG_RANGE),
  lift: fc.constantFrom(...DOTS_LIFTS),
});

describe('getStandardKg', () => {
  it('derives the levels of a weight class from its percentiles', () => {
    expect(STRENGTH_LEVELS.map((level) => getStandardKg(benchAt74Kg, level))).toEqual([43, 64, 85, 117, 149]);
  });

  it('rises with every level', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const standards = STRENGTH_LEVELS.map((level) => getStandardKg(input, level));

        expect(standards).toEqual(uniq(standards).sort((first, second) => first - second));
      }),
    );
  });

  it('never falls as bodyweight rises', () => {
    fc.assert(
      fc.property(inputs, fc.constantFrom(...STRENGTH_LEVELS), (input, level) => {
        const heavierInput = { ...input, bodyweightKg: input.bodyweightKg + 1 };

        expect(getStandardKg(heavierInput, level)).toBeGreaterThanOrEqual(getStandardKg(input, level));
      }),
      { numRuns: 2000 },
    );
  });
});

describe('rankLift', () => {
  it('gives the level and the distance to the next', () => {
    expect(rankLift(benchAt74Kg, 101)).toEqual({
      level: 'intermediate',
      next: { level: 'advanced', remainingKg: 16, progress: 0.5 },
    });
  });

  it('gives no level below the beginner standard', () => {
    expect(rankLift(benchAt74Kg, 30)).toMatchObject({ level: null, next: { level: 'beginner' } });
  });

  it('gives no next level from the elite standard up', () => {
    expect(rankLift(benchAt74Kg, 149)).toEqual({ level: 'elite', next: null });
  });
});
