import { describe, expect, it } from 'vitest';

import { createModelInput, readModelOutputs, startSearch } from './poseTracker';

const FRAME_SIZE = { width: 400, height: 400 };
const CROP = { centerX: 200, centerY: 200, size: 256, rotation: 0 };
const TRACKER = { crop: CROP, searchIndex: null };

/** The hips are in the centre of the input, the nose 50 px above them and the body's top 100 px above. */
function createOutputs(presence = 1) {
  const landmarks = new Float32Array(195);
  landmarks.set([128, 78], 0);
  landmarks.set([128, 128], 33 * 5);
  landmarks.set([128, 28], 34 * 5);
  return [landmarks, Float32Array.of(presence)];
}

describe('createModelInput', () => {
  const [RED, GREEN, BLUE, WHITE] = [
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
    [255, 255, 255],
  ];
  const pixels = Uint8Array.from([RED, GREEN, BLUE, WHITE].flat());

  function sampleTopLeft(size: number, rotation: number) {
    const crop = { centerX: 1, centerY: 1, size, rotation };
    return [...createModelInput(pixels, { width: 2, height: 2 }, crop).subarray(0, 3)];
  }

  it('scales the channels to the range from 0 to 1', () => {
    expect(sampleTopLeft(2, 0)).toEqual([1, 0, 0]);
  });

  it('starts a crop that is turned clockwise at the top right pixel', () => {
    expect(sampleTopLeft(2, Math.PI / 2)).toEqual([0, 1, 0]);
  });

  it('pads with black outside the frame', () => {
    expect(sampleTopLeft(4, 0)).toEqual([0, 0, 0]);
  });
});

describe('readModelOutputs', () => {
  it('maps landmarks from a turned and scaled crop to the frame', () => {
    const tracker = { ...TRACKER, crop: { ...CROP, size: 512, rotation: Math.PI / 2 } };

    expect(readModelOutputs(createOutputs(), tracker, FRAME_SIZE).pose?.nose).toMatchObject({
      x: 300,
      y: 200,
    });
  });

  it('fits the next crop around the body with a margin', () => {
    expect(readModelOutputs(createOutputs(), TRACKER, FRAME_SIZE).tracker.crop).toEqual({
      ...CROP,
      size: 250,
    });
  });

  it('uses a search window only to start tracking', () => {
    const result = readModelOutputs(createOutputs(), startSearch(FRAME_SIZE), FRAME_SIZE);

    expect(result).toMatchObject({ pose: null, tracker: { searchIndex: null } });
  });

  it('searches the whole frame after losing the body', () => {
    expect(readModelOutputs(createOutputs(0.1), TRACKER, FRAME_SIZE)).toEqual({
      pose: null,
      tracker: startSearch(FRAME_SIZE),
    });
  });

  it('tries the next search window when one finds nobody', () => {
    expect(
      readModelOutputs(createOutputs(0.1), startSearch(FRAME_SIZE), FRAME_SIZE).tracker.searchIndex,
    ).toBe(1);
  });

  it('rejects the outputs of another model', () => {
    expect(() => readModelOutputs([new Float32Array(51)], TRACKER, FRAME_SIZE)).toThrow('length 195');
  });
});
