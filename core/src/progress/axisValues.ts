import { range } from 'es-toolkit';

const AXIS_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200];
const LARGEST_AXIS_STEP = 500;
const MAX_INTERVAL_COUNT = 4;

/** Lists round, evenly spaced values that enclose `values`, highest first. */
export function listAxisValues(values: readonly number[]): number[] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const countIntervals = (step: number): number => Math.ceil(max / step) - Math.floor(min / step);
  const step = AXIS_STEPS.find((size) => countIntervals(size) <= MAX_INTERVAL_COUNT) ?? LARGEST_AXIS_STEP;

  const top = Math.ceil(max / step) * step;
  if (countIntervals(step) === 0) return [top + step, top, top - step];
  return range(countIntervals(step) + 1).map((index) => top - index * step);
}
