import { expect, it } from 'vitest';

import { layOutPins } from './pinLayout';

const frame = { width: 400, height: 400 };
const options = {
  photo: { width: 1000, height: 1000 },
  frame,
  bounds: { left: 0, top: 0, ...frame },
  obstacles: [],
};
const createLabel = (x: number, y: number) => ({ x, y, width: 80, height: 30 });

it('centres a label on its point', () => {
  expect(layOutPins([createLabel(0.25, 0.5)], options)).toMatchObject([{ left: 60, top: 185 }]);
});

it('follows the crop of a portrait photo', () => {
  const boxes = layOutPins([createLabel(0.5, 0.625)], { ...options, photo: { width: 500, height: 1000 } });

  expect(boxes).toMatchObject([{ left: 160, top: 285 }]);
});

it('keeps a label at the edge inside the bounds', () => {
  expect(layOutPins([createLabel(1, 1)], options)).toMatchObject([{ left: 320, top: 370 }]);
});

it('moves a label off an earlier one', () => {
  expect(layOutPins([createLabel(0.5, 0.5), createLabel(0.55, 0.5)], options)).toMatchObject([
    { top: 185 },
    { top: 215 },
  ]);
});

it('moves a label off an obstacle', () => {
  const obstacles = [{ left: 0, top: 0, width: 40, height: 30 }];

  expect(layOutPins([createLabel(0, 0)], { ...options, obstacles })).toMatchObject([{ top: 30 }]);
});
