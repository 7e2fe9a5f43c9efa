import { meanBy, range, sumBy } from 'es-toolkit';

import type { TextBox } from './textBox';

const INTEGRATION_STEP_COUNT = 8;
/** The angle of a shorter box says little about its line, and that of a longer box says no more. */
const RELIABLE_ASPECT_RATIO = 8;
const SMOOTHING_RADIUS_IN_LINES = 4;

function getCenterX(box: TextBox): number {
  return (box.left + box.right) / 2;
}

function getSlopeReliability(box: TextBox): number {
  return Math.min((box.right - box.left) / box.height, RELIABLE_ASPECT_RATIO) ** 2;
}

function calculateMeanSlope(boxes: readonly TextBox[], getWeight: (box: TextBox) => number): number {
  return sumBy(boxes, (box) => box.slope * getWeight(box)) / sumBy(boxes, getWeight);
}

/**
 * Moves boxes so that a printed row has one y and a column one x. Perspective and round packs
 * bend the rows, so each box is carried to the centre along the slope of the text that it passes.
 */
export function straightenBoxes(boxes: readonly TextBox[]): TextBox[] {
  const centerX = meanBy(boxes, getCenterX);
  const smoothingRadius = SMOOTHING_RADIUS_IN_LINES * meanBy(boxes, (box) => box.height);
  const overallSlope = calculateMeanSlope(boxes, getSlopeReliability);
  const getLocalSlope = (x: number, y: number): number =>
    calculateMeanSlope(
      boxes,
      (box) =>
        getSlopeReliability(box) / Math.hypot(getCenterX(box) - x, 2 * (box.y - y), smoothingRadius) ** 4,
    );

  return boxes.map((box) => {
    const stepWidth = (centerX - getCenterX(box)) / INTEGRATION_STEP_COUNT;
    const y = range(INTEGRATION_STEP_COUNT).reduce(
      (stepY, stepIndex) =>
        stepY + stepWidth * getLocalSlope(getCenterX(box) + (stepIndex + 0.5) * stepWidth, stepY),
      box.y,
    );
    const xOffset = overallSlope * box.y;
    return {
      characters: box.characters.map((character) => ({ ...character, x: character.x + xOffset })),
      left: box.left + xOffset,
      right: box.right + xOffset,
      y,
      height: box.height,
      slope: 0,
    };
  });
}
