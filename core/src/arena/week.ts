import { addDays, getWeekStart, type LocalDate, MS_PER_HOUR, MS_PER_MINUTE } from '../time/localDate';

/** An ISO week, named by the date of its Monday. */
export type WeekId = LocalDate;

export const MIN_UTC_OFFSET_MINUTES = -12 * 60;
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export function getWeekId(date: LocalDate): WeekId {
  return getWeekStart(date);
}

export function addWeeks(weekId: WeekId, weekCount: number): WeekId {
  return addDays(weekId, 7 * weekCount);
}

/** Returns 00:00 UTC on the week's Monday. */
export function getWeekStartTime(weekId: WeekId): number {
  return Date.parse(weekId);
}

/** Returns 12:00 UTC on the following Monday, when the week's Sunday has ended in every time zone. */
export function getWeekSettlementTime(weekId: WeekId): number {
  return getWeekStartTime(addWeeks(weekId, 1)) + 12 * MS_PER_HOUR;
}

function getDateAtOffset(now: number, utcOffsetMinutes: number): LocalDate {
  return new Date(now + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 10);
}

export function getUtcDate(now: number): LocalDate {
  return getDateAtOffset(now, 0);
}

/** A result counts when its `date` has begun in some time zone and its week has not been settled. */
export function isDateOpen(date: LocalDate, now: number): boolean {
  return date <= getDateAtOffset(now, MAX_UTC_OFFSET_MINUTES) && now < getWeekSettlementTime(getWeekId(date));
}
