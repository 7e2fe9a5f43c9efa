import { solveKeyframes } from '@dayring/core/exercises/figure/playback';
import { getDistance } from '@dayring/core/exercises/figure/vector';
import { describe, expect, it } from 'vitest';

import { buildMovement } from './buildMovement';

function listSkeletons(movementId: string) {
  const { keyframes } = buildMovement(movementId);
  return keyframes.map((_, index) => solveKeyframes(keyframes, index));
}

function listHigherHands(movementId: string) {
  return listSkeletons(movementId).map(({ leftHand, rightHand }) => {
    const difference = Math.round(rightHand.origin[1] - leftHand.origin[1]);
    return ['left', 'level', 'right'][Math.sign(difference) + 1];
  });
}

function getGripWidth(movementId: string) {
  const { leftHand, rightHand } = listSkeletons(movementId)[0]!;
  return getDistance(leftHand.origin, rightHand.origin);
}

describe('variations', () => {
  it('lifts one arm at a time when alternating', () => {
    expect(listHigherHands('curl+dumbbells+alternating')).toEqual(['level', 'right', 'level', 'left']);
  });

  it('moves the arms in opposite directions in a seesaw', () => {
    expect(listHigherHands('shoulderPress+seesaw')).toEqual(['left', 'right']);
  });

  it('moves the hands together for a close grip', () => {
    expect(getGripWidth('benchPress+closeGrip')).toBeLessThan(getGripWidth('benchPress'));
  });

  it('names a reversed grip in the first cue', () => {
    expect(buildMovement('curl+overhandGrip').cues[0]?.en).toBe('Use an overhand grip');
  });

  it('rejects a partner where the definition places none', () => {
    expect(() => buildMovement('curl+withPartner')).toThrow('requires a definition with a partner field');
  });
});
