import {
  createCalendarPeriod,
  createDayPeriod,
  createMonthPeriod,
  createRecentPeriod,
  type Period,
} from './period';
import { ENGLISH_COACH } from './vocabulary/english';
import { RUSSIAN_COACH } from './vocabulary/russian';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
import type { Reader, Span } from '../language/reader';
import { readNumber } from '../language/readNumber';
import { createDayReader, readMonth } from '../language/readOccasion';
import type { Token } from '../language/tokenize';
import { addMonths, getMonth, type LocalDate } from '../time/localDate';

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, halfYear: 182, year: 365 };

const readCalendarName = createPhraseReader([ENGLISH_COACH.calendarPeriods, RUSSIAN_COACH.calendarPeriods]);
const readTimeUnit = createPhraseReader([ENGLISH_COACH.timeUnits, RUSSIAN_COACH.timeUnits]);
const skipRecentPrefix = createPhraseSkipper(ENGLISH_COACH.recentPrefixes, RUSSIAN_COACH.recentPrefixes);
const skipMonthPrefix = createPhraseSkipper(ENGLISH_COACH.monthPrefixes, RUSSIAN_COACH.monthPrefixes);

/** Reads "the last 10 days" or "за две недели". */
function readRecentPeriod(tokens: readonly Token[], start: number, today: LocalDate): Span<Period> | null {
  const countIndex = skipRecentPrefix(tokens, start);
  if (countIndex === start) return null;
  const count = readNumber(tokens, countIndex);
  const unit = readTimeUnit(tokens, count?.end ?? countIndex);
  if (unit === null) return null;
  const dayCount = Math.round((count?.value ?? 1) * DAYS_PER_UNIT[unit.value]);
  return { value: createRecentPeriod(dayCount, today), start, end: unit.end };
}

/** Reads "in December" as the latest such month that has begun. */
function readMonthPeriod(tokens: readonly Token[], start: number, today: LocalDate): Span<Period> | null {
  const monthIndex = skipMonthPrefix(tokens, start);
  const month = monthIndex > start ? readMonth(tokens, monthIndex) : null;
  if (month === null) return null;
  const monthsAgo = (Number(today.slice(5, 7)) - Number(month.value) + 12) % 12;
  return { value: createMonthPeriod(addMonths(getMonth(today), -monthsAgo)), start, end: month.end };
}

export function createPeriodReader(today: LocalDate): Reader<Period> {
  const readDay = createDayReader(today);
  return (tokens, start) => {
    const day = readDay(tokens, start);
    if (day !== null) return { ...day, value: createDayPeriod(day.value) };
    const calendarName = readCalendarName(tokens, start);
    if (calendarName !== null)
      return { ...calendarName, value: createCalendarPeriod(calendarName.value, today) };
    return readRecentPeriod(tokens, start, today) ?? readMonthPeriod(tokens, start, today);
  };
}
