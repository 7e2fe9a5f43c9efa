import { describe, expect, it } from 'vitest';

import { calculateTargets, proposeTargets } from './calculateTargets';
import { PROFILE } from '../test/fixtures';

const TODAY = '2027-01-07';

// Mifflin-St Jeor gives this 30-year-old man 1,780 kcal at rest.
const input = { ...PROFILE, goal: 'keep', weightKg: 80, today: TODAY } as const;

describe('calculateTargets', () => {
  it.each([
    ['sedentary', 2136],
    ['light', 2448],
    ['moderate', 2759],
    ['high', 3071],
    ['extreme', 3382],
  ] as const)('applies the %s activity factor', (activityLevel, expectedKcal) => {
    expect(calculateTargets({ ...input, activityLevel }).kcal).toBe(expectedKcal);
  });

  it('uses the female constant', () => {
    expect(calculateTargets({ ...input, sex: 'female' }).kcal).toBe(2502);
  });

  it('subtracts 500 kcal to lose', () => {
    expect(calculateTargets({ ...input, goal: 'lose' }).kcal).toBe(2259);
  });

  it('adds 300 kcal to gain', () => {
    expect(calculateTargets({ ...input, goal: 'gain' }).kcal).toBe(3059);
  });

  it('never goes below 1,200 kcal', () => {
    const smallBody = { sex: 'female', heightCm: 150, weightKg: 50, goalWeightKg: 47 } as const;

    expect(calculateTargets({ ...input, ...smallBody, goal: 'lose', activityLevel: 'sedentary' }).kcal).toBe(
      1200,
    );
  });

  it('splits energy into 1.4 g/kg of protein, 30% fat and the rest as carbohydrate', () => {
    expect(calculateTargets(input)).toEqual({ kcal: 2759, proteinGrams: 112, fatGrams: 92, carbsGrams: 371 });
  });

  it('caps protein at 35% of energy', () => {
    expect(calculateTargets({ ...input, goal: 'lose', weightKg: 150 }, 2500).proteinGrams).toBe(175);
  });

  it('gives no deficit under age 18', () => {
    const teenager = { ...input, birthDate: '2011-01-01' };

    expect(calculateTargets({ ...teenager, goal: 'lose' })).toEqual(calculateTargets(teenager));
  });

  it('gives no deficit towards a goal below BMI 18.5', () => {
    expect(calculateTargets({ ...input, goal: 'lose', goalWeightKg: 59 }).kcal).toBe(2759);
  });
});

describe('proposeTargets', () => {
  it('proposes nothing for a small change of weight', () => {
    expect(proposeTargets(PROFILE, 79, TODAY)).toBeNull();
  });

  it('adjusts an edited target instead of replacing it', () => {
    const profile = { ...PROFILE, targets: { ...PROFILE.targets, kcal: 1800 } };

    expect(proposeTargets(profile, 78, TODAY)?.kcal).toBe(1769);
  });

  it('proposes new targets after 2 kg', () => {
    expect(proposeTargets(PROFILE, 78, TODAY)?.kcal).toBe(2228);
  });
});
