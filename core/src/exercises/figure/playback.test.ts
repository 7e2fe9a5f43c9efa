import { describe, expect, it } from 'vitest';

import { getKeyframePosition, getLoopOpacity } from './playback';

describe('getKeyframePosition', () => {
  it('goes to the last keyframe and back in a reverse loop', () => {
    expect([0, 0.5, 1].map((progress) => getKeyframePosition('reverse', 3, progress))).toEqual([0, 2, 0]);
  });

  it('moves at constant speed in a cycle', () => {
    expect([0.125, 0.25, 1].map((progress) => getKeyframePosition('cycle', 4, progress))).toEqual([
      0.5, 1, 4,
    ]);
  });

  it('leaves each keyframe slowly in a steps loop', () => {
    expect(getKeyframePosition('steps', 4, 0.3)).toBeLessThan(getKeyframePosition('cycle', 4, 0.3));
  });

  it('holds the last keyframe at the end of a restart loop', () => {
    expect(getKeyframePosition('restart', 5, 0.9)).toBe(4);
  });
});

describe('getLoopOpacity', () => {
  it('fades a restart loop at its cut', () => {
    expect([0, 0.5, 1].map((progress) => getLoopOpacity('restart', progress))).toEqual([0, 1, 0]);
  });

  it('keeps a continuous loop opaque', () => {
    expect(getLoopOpacity('reverse', 0)).toBe(1);
  });
});
