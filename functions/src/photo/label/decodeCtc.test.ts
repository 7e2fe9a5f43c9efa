import { expect, it } from 'vitest';

import { decodeCtc } from './decodeCtc';

const BLANK_FRAME = [1, 0];

it('merges repeated frames into one character with their highest probability', () => {
  expect(decodeCtc(Float32Array.of(0.375, 0.625, 0.25, 0.75), '1')).toMatchObject([
    { text: '1', confidence: 0.75 },
  ]);
});

it('keeps a repeated character that a blank separates', () => {
  expect(decodeCtc(Float32Array.of(0, 1, ...BLANK_FRAME, 0, 1), '1')).toHaveLength(2);
});
