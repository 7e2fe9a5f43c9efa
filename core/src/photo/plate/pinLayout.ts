import { clamp } from 'es-toolkit';

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export interface PinLabel extends Size {
  /** The pinned point, as shares of the photo's width and height. */
  x: number;
  y: number;
}

interface PinLayoutOptions {
  photo: Size;
  /** The view that the photo covers, centred and cropped. */
  frame: Size;
  /** The part of the frame in which labels can be seen. */
  bounds: Box;
  obstacles: readonly Box[];
}

/** In label heights, in the order in which they are tried. */
const ROW_SHIFTS = [0, 0.5, -0.5, 1, -1, 1.5, -1.5, 2, -2, 3, -3];

/** Centres each label on its point, moving it into `bounds` and off the obstacles and earlier labels. */
export function layOutPins(
  labels: readonly PinLabel[],
  { photo, frame, bounds, obstacles }: PinLayoutOptions,
): Box[] {
  const scale = Math.max(frame.width / photo.width, frame.height / photo.height);
  const boxes: Box[] = [];
  for (const { x, y, width, height } of labels) {
    const centerX = frame.width / 2 + (x - 0.5) * photo.width * scale;
    const centerY = frame.height / 2 + (y - 0.5) * photo.height * scale;
    const clampTop = (top: number): number => clamp(top, bounds.top, bounds.top + bounds.height - height);
    const left = clamp(centerX - width / 2, bounds.left, bounds.left + bounds.width - width);
    const preferredBox = { left, top: clampTop(centerY - height / 2), width, height };
    const freeBox = ROW_SHIFTS.map((shift) => ({
      ...preferredBox,
      top: clampTop(preferredBox.top + shift * height),
    })).find((box) => ![...obstacles, ...boxes].some((other) => isOverlapping(box, other)));
    boxes.push(freeBox ?? preferredBox);
  }
  return boxes;
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}
