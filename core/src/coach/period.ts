import { z } from 'zod';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getWeekStart,
  type LocalDate,
  localDateSchema,
  type LocalMonth,
} from '../time/localDate';

export const MAX_PERIOD_DAY_COUNT = 366;

const CALENDAR_PERIOD_NAMES = [
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type CalendarPeriodName = (typeof CALENDAR_PERIOD_NAMES)[number];

export const periodSchema = z
  .object({
    /** Decides how a reply words the period. */
    name: z.enum([...CALENDAR_PERIOD_NAMES, 'day', 'recentDays', 'month', 'range']),
    startDate: localDateSchema,
    endDate: localDateSchema,
  })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && countDaysBetween(startDate, endDate) < MAX_PERIOD_DAY_COUNT,
    {
      error: `must span 1 to ${MAX_PERIOD_DAY_COUNT} days`,
    },
  );
export type Period = z.infer<typeof periodSchema>;

export function countPeriodDays({ startDate, endDate }: Period): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isInPeriod(date: LocalDate, { startDate, endDate }: Period): boolean {
  return date >= startDate && date <= endDate;
}

export function createDayPeriod(date: LocalDate): Period {
  return { name: 'day', startDate: date, endDate: date };
}

/** Returns the `dayCount` days that end with `today`, or the longest period if they are more. */
export function createRecentPeriod(dayCount: number, today: LocalDate): Period {
  if (dayCount <= 1) return createDayPeriod(today);
  return {
    name: 'recentDays',
    startDate: addDays(today, 1 - Math.min(dayCount, MAX_PERIOD_DAY_COUNT)),
    endDate: today,
  };
}

/** Returns the days from `startDate` to `endDate`, or the latest of them that a period can hold. */
export function createRangePeriod(startDate: LocalDate, endDate: LocalDate): Period {
  const earliestDate = addDays(endDate, 1 - MAX_PERIOD_DAY_COUNT);
  return { name: 'range', startDate: startDate < earliestDate ? earliestDate : startDate, endDate };
}

export function createMonthPeriod(month: LocalMonth): Period {
  return { name: 'month', startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function createCalendarPeriod(name: CalendarPeriodName, today: LocalDate): Period {
  const monday = getWeekStart(today);
  const year = Number(today.slice(0, 4));
  switch (name) {
    case 'thisWeek':
      return { name, startDate: monday, endDate: addDays(monday, 6) };
    case 'lastWeek':
      return { name, startDate: addDays(monday, -7), endDate: addDays(monday, -1) };
    case 'thisMonth':
      return { ...createMonthPeriod(getMonth(today)), name };
    case 'lastMonth':
      return { ...createMonthPeriod(addMonths(getMonth(today), -1)), name };
    case 'thisYear':
      return { name, startDate: `${year}-01-01`, endDate: `${year}-12-31` };
    case 'lastYear':
      return { name, startDate: `${year - 1}-01-01`, endDate: `${year - 1}-12-31` };
  }
}

/** Returns what `period` is compared with when a question names no second period. */
export function createPrecedingPeriod(period: Period, today: LocalDate): Period {
  const endDate = addDays(period.startDate, -1);
  switch (period.name) {
    case 'day':
      return createDayPeriod(endDate);
    case 'thisWeek':
      return createCalendarPeriod('lastWeek', today);
    case 'thisMonth':
      return createCalendarPeriod('lastMonth', today);
    case 'thisYear':
      return createCalendarPeriod('lastYear', today);
    case 'lastMonth':
    case 'month':
      return createMonthPeriod(getMonth(endDate));
    default:
      return createRangePeriod(addDays(period.startDate, -countPeriodDays(period)), endDate);
  }
}

/** Returns the period that "more than last week" leaves unsaid: the current one of the same kind. */
export function createCurrentPeriod(period: Period, today: LocalDate): Period {
  switch (period.name) {
    case 'lastWeek':
      return createCalendarPeriod('thisWeek', today);
    case 'lastMonth':
    case 'month':
      return createCalendarPeriod('thisMonth', today);
    case 'lastYear':
      return createCalendarPeriod('thisYear', today);
    default:
      return createRecentPeriod(countPeriodDays(period), today);
  }
}
