import { range } from 'es-toolkit';

import {
  createCalendarPeriod,
  createDayPeriod,
  createMonthPeriod,
  createPrecedingPeriod,
  createRangePeriod,
  createRecentPeriod,
  MAX_PERIOD_DAY_COUNT,
  type Period,
} from './period';
import { createPhraseTest } from './phraseMatching';
import type { PeriodName, TimeUnit } from './vocabulary/coachGrammar';
import { listGrammarParts } from './vocabulary/grammars';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
import { findSpans, type Reader, type Span } from '../language/reader';
import { readNumber } from '../language/readNumber';
import { createDayReader, readMonth } from '../language/readOccasion';
import type { Token } from '../language/tokenize';
import { addDays, addMonths, getIsoWeekday, getMonth, getWeekStart, type LocalDate } from '../time/localDate';

export const DAYS_PER_UNIT: Record<TimeUnit, number> = {
  day: 1,
  week: 7,
  fortnight: 14,
  month: 30,
  quarter: 91,
  halfYear: 182,
  year: 365,
};
const SATURDAY = 6;
const MAX_MONTH_DAY_COUNT = 31;

export const readTimeUnit = createPhraseReader(listGrammarParts('timeUnits'));
const readPeriodName = createPhraseReader(listGrammarParts('namedPeriods'));
const readEllipticalName = createPhraseReader(listGrammarParts('ellipticalPeriods'));
const skipRecentPrefix = createPhraseSkipper(...listGrammarParts('recentPrefixes'));
const skipMonthPrefix = createPhraseSkipper(...listGrammarParts('monthPrefixes'));
const skipSince = createPhraseSkipper(...listGrammarParts('since'));
const mentionsComparison = createPhraseTest(...listGrammarParts('cues').map(({ compare }) => compare));
const skipRangeStart = createPhraseSkipper(...listGrammarParts('rangeStarts'));
const skipRangeLink = createPhraseSkipper(...listGrammarParts('rangeLinks'));
const skipOrdinalSuffix = createPhraseSkipper(...listGrammarParts('ordinalSuffixes'));
const skipOf = createPhraseSkipper('of');
const skipAgo = createPhraseSkipper(...listGrammarParts('ago'));

function createNamedPeriod(name: PeriodName, today: LocalDate, lastPeriod: Period): Period {
  switch (name) {
    case 'weekend': {
      const saturday = addDays(today, -((getIsoWeekday(today) - SATURDAY + 7) % 7));
      return createRangePeriod(saturday, addDays(saturday, 1));
    }
    case 'lately':
      return createRecentPeriod(DAYS_PER_UNIT.week, today);
    case 'allTime':
      return createRecentPeriod(DAYS_PER_UNIT.year, today);
    case 'weekBeforeLast':
      return createPrecedingPeriod(createCalendarPeriod('lastWeek', today), today);
    case 'monthBeforeLast':
      return createPrecedingPeriod(createCalendarPeriod('lastMonth', today), today);
    case 'preceding':
      return createPrecedingPeriod(lastPeriod, today);
    default:
      return createCalendarPeriod(name, today);
  }
}

/** Returns the calendar week or month of "two weeks ago" or "3 месяца назад". */
function createEarlierPeriod(count: number, unit: TimeUnit, today: LocalDate): Period {
  const date = addDays(today, -Math.min(Math.round(count * DAYS_PER_UNIT[unit]), MAX_PERIOD_DAY_COUNT));
  if (unit !== 'week' && unit !== 'fortnight') return createMonthPeriod(getMonth(date));
  return createRangePeriod(getWeekStart(date), addDays(getWeekStart(date), 6));
}

/** Reads "the last 10 days", "за две недели", "30 days" or "two weeks ago". */
function readCountedPeriod(tokens: readonly Token[], start: number, today: LocalDate): Span<Period> | null {
  const countIndex = skipRecentPrefix(tokens, start);
  const countSpan = readNumber(tokens, countIndex);
  const count = countSpan?.value ?? 1;
  const unit = readTimeUnit(tokens, countSpan === null ? countIndex : skipOf(tokens, countSpan.end));
  if (unit === null) return null;

  const afterAgo = skipAgo(tokens, unit.end);
  if (afterAgo > unit.end)
    return { value: createEarlierPeriod(count, unit.value, today), start, end: afterAgo };
  const dayCount = Math.round(count * DAYS_PER_UNIT[unit.value]);
  const isPeriod = dayCount > 1 && (countIndex > start || countSpan !== null);
  return isPeriod ? { value: createRecentPeriod(dayCount, today), start, end: unit.end } : null;
}

/** Reads "in December" as the latest such month that has begun. Only "may" needs a word before it. */
function readMonthPeriod(tokens: readonly Token[], start: number, today: LocalDate): Span<Period> | null {
  const monthIndex = skipMonthPrefix(tokens, start);
  const month = monthIndex > start || tokens[start]?.text !== 'may' ? readMonth(tokens, monthIndex) : null;
  if (month === null) return null;
  const monthsAgo = (Number(today.slice(5, 7)) - Number(month.value) + 12) % 12;
  return {
    value: createMonthPeriod(addMonths(getMonth(today), -monthsAgo)),
    start: monthIndex,
    end: month.end,
  };
}

/** Reads "in 2026" when that is this year or the last. */
function readYearPeriod(tokens: readonly Token[], start: number, today: LocalDate): Span<Period> | null {
  const yearIndex = skipMonthPrefix(tokens, start);
  const yearsAgo = Number(today.slice(0, 4)) - (tokens[yearIndex]?.value ?? NaN);
  if (yearIndex === start || (yearsAgo !== 0 && yearsAgo !== 1)) return null;
  const value = createCalendarPeriod(yearsAgo === 0 ? 'thisYear' : 'lastYear', today);
  return { value, start, end: readTimeUnit(tokens, yearIndex + 1)?.end ?? yearIndex + 1 };
}

/** Returns the latest date up to `lastDate` that is the day `day` of its month. */
function findDayOfMonth(day: number | null | undefined, lastDate: LocalDate): LocalDate | undefined {
  return range(MAX_MONTH_DAY_COUNT)
    .map((dayCount) => addDays(lastDate, -dayCount))
    .find((date) => Number(date.slice(8)) === day);
}

/** Reads "on the 3rd" or "3 числа". */
function readOrdinalDay(tokens: readonly Token[], start: number, today: LocalDate): Span<LocalDate> | null {
  const end = skipOrdinalSuffix(tokens, start + 1);
  const date = end > start + 1 ? findDayOfMonth(tokens[start]?.value, today) : undefined;
  return date === undefined ? null : { value: date, start, end };
}

/** Returns a reader of one period. "The week before" is the period before the one that `getLastPeriod` gives. */
export function createPeriodReader(
  today: LocalDate,
  getLastPeriod = (): Period => createCalendarPeriod('thisWeek', today),
): Reader<Period> {
  const readDay = createDayReader(today);
  return (tokens, start) => {
    const day = readDay(tokens, start) ?? readOrdinalDay(tokens, start, today);
    if (day !== null) return { ...day, value: createDayPeriod(day.value) };

    const ellipticalName = readEllipticalName(tokens, start);
    const endsMessage = ellipticalName !== null && tokens[ellipticalName.end]?.kind !== 'word';
    const name = readPeriodName(tokens, start) ?? (endsMessage ? ellipticalName : null);
    if (name !== null) return { ...name, value: createNamedPeriod(name.value, today, getLastPeriod()) };
    return (
      readYearPeriod(tokens, start, today) ??
      readCountedPeriod(tokens, start, today) ??
      readMonthPeriod(tokens, start, today)
    );
  };
}

/** Reads "from Monday to Wednesday" or "с 1 по 5 января". */
function readRange(tokens: readonly Token[], start: number, readPeriod: Reader<Period>): Span<Period> | null {
  const firstIndex = skipRangeStart(tokens, start);
  if (firstIndex === start) return null;
  const first = readPeriod(tokens, firstIndex);
  const linkIndex = first?.end ?? firstIndex + 1;
  const lastIndex = skipRangeLink(tokens, linkIndex);
  const last = lastIndex > linkIndex ? readPeriod(tokens, lastIndex) : null;
  if (last === null) return null;

  const { endDate } = last.value;
  const startDate = first?.value.startDate ?? findDayOfMonth(tokens[firstIndex]?.value, endDate);
  return startDate === undefined || startDate >= endDate
    ? null
    : { value: createRangePeriod(startDate, endDate), start, end: last.end };
}

/** Finds the periods of a message. "The week before" refers to the period before it, or else to `previousPeriod`. */
export function findPeriods(
  messageTokens: readonly Token[],
  today: LocalDate,
  previousPeriod: Period | undefined,
): Span<Period>[] {
  // In "сравни с декабрём", "с" means "with" and not "since".
  const isComparison = mentionsComparison(messageTokens);
  let lastPeriod = previousPeriod ?? createCalendarPeriod('thisWeek', today);
  const readSinglePeriod = createPeriodReader(today, () => lastPeriod);

  const readPeriodSince: Reader<Period> = (tokens, start) => {
    const periodIndex = isComparison ? start : skipSince(tokens, start);
    const first = periodIndex > start ? readSinglePeriod(tokens, periodIndex) : null;
    return first === null || first.value.startDate >= today
      ? null
      : { value: createRangePeriod(first.value.startDate, today), start, end: first.end };
  };

  return findSpans(messageTokens, (tokens, start) => {
    const rangeSpan = isComparison ? null : readRange(tokens, start, readSinglePeriod);
    const span = rangeSpan ?? readPeriodSince(tokens, start) ?? readSinglePeriod(tokens, start);
    lastPeriod = span?.value ?? lastPeriod;
    return span;
  });
}
