import { expect, it } from 'vitest';

import { calculateWaterTargetMl } from './waterTarget';

it.each([
  ['the reference intake for a light woman', { sex: 'female', weightKg: 50, workoutCount: 0 }, 2000],
  ['the reference intake for a light man', { sex: 'male', weightKg: 65, workoutCount: 0 }, 2500],
  ['35 ml per kg above the reference intake', { sex: 'male', weightKg: 90, workoutCount: 0 }, 3150],
  ['500 ml more for each workout', { sex: 'male', weightKg: 90, workoutCount: 2 }, 4150],
] as const)('is %s', (_description, input, expectedMl) => {
  expect(calculateWaterTargetMl(input)).toBe(expectedMl);
});
