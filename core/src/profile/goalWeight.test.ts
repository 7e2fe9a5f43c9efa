import { expect, it } from 'vitest';

import { calculateGoalProgress } from './goalWeight';

it.each([
  [82, 0],
  [78, 0.4],
  [74, 1],
])('measures %d kg on the way from 80 to 75 kg as %d', (weightKg, expected) => {
  expect(calculateGoalProgress({ goal: 'lose', startWeightKg: 80, goalWeightKg: 75 }, weightKg)).toBe(
    expected,
  );
});

it.each([
  [81.5, 1],
  [76.75, 0.5],
  [85, 0],
])('measures %d kg against keeping 80 kg as %d', (weightKg, expected) => {
  expect(calculateGoalProgress({ goal: 'keep', startWeightKg: 80, goalWeightKg: 80 }, weightKg)).toBe(
    expected,
  );
});

it('measures 81 kg on the way from 80 to 84 kg as a quarter', () => {
  expect(calculateGoalProgress({ goal: 'gain', startWeightKg: 80, goalWeightKg: 84 }, 81)).toBe(0.25);
});
