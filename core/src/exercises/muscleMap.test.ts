import { expect, it } from 'vitest';

import { MUSCLES } from './exercise';
import { MUSCLE_REGIONS } from './muscleMap';

it('draws every muscle on the front or the back of the map', () => {
  const muscles = [...MUSCLE_REGIONS.front, ...MUSCLE_REGIONS.back].map(({ muscle }) => muscle);

  expect(new Set(muscles)).toEqual(new Set(MUSCLES));
});
