import { expect, it } from 'vitest';

import { calculateGoalForecast } from './goalForecast';

it('loses 5 kg in 11 weeks at a 500 kcal deficit', () => {
  expect(calculateGoalForecast('lose', -5)).toMatchObject({ weekCount: 11, dayCount: 77 });
});

it('gains 3 kg in 11 weeks at a 300 kcal surplus', () => {
  expect(calculateGoalForecast('gain', 3).weekCount).toBe(11);
});

it('forecasts at least one week', () => {
  expect(calculateGoalForecast('lose', -0.1).weekCount).toBe(1);
});
