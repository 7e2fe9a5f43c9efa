import { z } from 'zod';

export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;

export const minuteOfDaySchema = z
  .int()
  .nonnegative()
  .lt(HOURS_PER_DAY * MINUTES_PER_HOUR);

export function toMinuteOfDay(hour: number, minute = 0): number {
  return hour * MINUTES_PER_HOUR + minute;
}
