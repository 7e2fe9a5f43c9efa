import { expect, it } from 'vitest';

import { calculateProfileScore } from './profileScore';
import { getTier } from './tier';

it('weights goal, streak and discipline 40, 35 and 25', () => {
  const score = calculateProfileScore({ goalProgress: 2 / 3, streakDayCount: 13, completedDayCount: 11 });

  expect(score).toMatchObject({ points: { goal: 27, streak: 15, discipline: 20 }, total: 62, tier: 'gold' });
});

it('caps the streak at 30 days', () => {
  expect(calculateProfileScore({ goalProgress: 1, streakDayCount: 400, completedDayCount: 14 }).total).toBe(
    100,
  );
});

it.each([
  [29, 'bronze'],
  [30, 'silver'],
  [54, 'silver'],
  [55, 'gold'],
  [75, 'platinum'],
  [90, 'diamond'],
])('puts a score of %i in %s', (score, expectedTier) => {
  expect(getTier(score)).toBe(expectedTier);
});
