import { maxBy } from 'es-toolkit';

/** Of equally frequent values, returns the first. */
export function findMostFrequent<Value>(values: readonly Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return maxBy([...counts], ([, count]) => count)?.[0];
}
