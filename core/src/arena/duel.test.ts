import { expect, it } from 'vitest';

import { createGhost } from './duel';
import { addToHistogram, createHistogram } from './scoreHistogram';

function createGoldGhost(scores: number[]) {
  const histogram = createHistogram();
  for (const score of scores) addToHistogram(histogram, score);
  return createGhost('gold', histogram);
}

it('uses the default ghost below five results', () => {
  expect(createGoldGhost([90, 90, 90, 90])).toMatchObject({ ghostScore: 60, isDefaultGhost: true });
});

it('uses the middle result of an odd count', () => {
  expect(createGoldGhost([100, 5, 71, 72, 10])).toMatchObject({ ghostScore: 71, isDefaultGhost: false });
});

it('averages the two middle results of an even count', () => {
  expect(createGoldGhost([10, 20, 30, 50, 90, 90]).ghostScore).toBe(40);
});
