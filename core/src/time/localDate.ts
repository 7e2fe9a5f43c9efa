import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type LocalDate = string;

/** A calendar month as `YYYY-MM`. */
export type LocalMonth = string;

export const localDateSchema = z.iso.date();

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `timestamp` (epoch milliseconds) in the device's time zone. */
export function getLocalDate(timestamp: number): LocalDate {
  return dayjs(timestamp).format(DATE_FORMAT);
}

/** Returns the wall-clock time of `timestamp` in the device's time zone, from 0 to 1439. */
export function getMinuteOfDay(timestamp: number): number {
  const time = dayjs(timestamp);
  return time.hour() * 60 + time.minute();
}

/** Returns the epoch milliseconds of a wall-clock time in the device's time zone. */
export function getTimestamp(date: LocalDate, minuteOfDay: number): number {
  return dayjs(date).minute(minuteOfDay).valueOf();
}

// Date arithmetic runs in UTC, where every day has 24 hours and no date is skipped.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const dayCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return range(dayCount).map((offset) => addDays(startDate, offset));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getIsoWeekday(date));
}

/** Lists Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const monday = getWeekStart(date);
  return listDates(monday, addDays(monday, 6));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

export function listMonthDates(month: LocalMonth): LocalDate[] {
  return listDates(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1));
}

/** Lists the months that the range from `startDate` to `endDate` touches. */
export function listMonths(startDate: LocalDate, endDate: LocalDate): LocalMonth[] {
  const monthCount = dayjs(getMonth(endDate)).diff(getMonth(startDate), 'month') + 1;
  return range(Math.max(0, monthCount)).map((offset) => addMonths(getMonth(startDate), offset));
}

export function calculateAgeYears(birthDate: LocalDate, today: LocalDate): number {
  return dayjs(today).diff(birthDate, 'year');
}
