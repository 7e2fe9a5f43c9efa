import type { TextBox } from './textBox';

export type Bounds = Pick<TextBox, 'left' | 'right' | 'y' | 'height'>;

/** Returns the horizontal space between two bounds, which is negative when they overlap. */
export function getHorizontalGap(first: Bounds, second: Bounds): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** Returns the distance between two bounds in heights of the first. */
export function getLineDistance(first: Bounds, second: Bounds): number {
  return Math.hypot(Math.max(getHorizontalGap(first, second), 0), first.y - second.y) / first.height;
}

export function isOnSameLine(first: Bounds, second: Bounds): boolean {
  return Math.abs(first.y - second.y) < Math.max(first.height, second.height) / 2;
}
