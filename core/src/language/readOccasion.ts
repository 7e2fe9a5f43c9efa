import { createPhraseReader, createPhraseSkipper, type Vocabulary } from './phraseReader';
import { excludeOverlaps, findSpans, type Reader, type Span } from './reader';
import { readNumber } from './readNumber';
import type { Token } from './tokenize';
import type { MealSlot } from '../diary/mealSlot';
import { addDays, getIsoWeekday, type LocalDate, localDateSchema } from '../time/localDate';
import { ENGLISH } from './vocabulary/english';
import type { RelativeDay } from './vocabulary/grammar';
import { RUSSIAN } from './vocabulary/russian';

const DAY_OFFSETS: Record<RelativeDay, number> = {
  tomorrow: 1,
  today: 0,
  yesterday: -1,
  dayBeforeYesterday: -2,
};
const MAX_DAYS_AGO = 366;

/** Keys `phrases` by their position, from 1. */
function numberPhrases(phrases: readonly string[]): Vocabulary<string> {
  return Object.fromEntries(phrases.map((phrase, index) => [index + 1, phrase]));
}

const readRelativeDay = createPhraseReader([ENGLISH.relativeDays, RUSSIAN.relativeDays], {
  allowsTypos: true,
});
const readWeekday = createPhraseReader([ENGLISH.weekdays, RUSSIAN.weekdays].map(numberPhrases), {
  allowsTypos: true,
});
export const readMonth = createPhraseReader([ENGLISH.months, RUSSIAN.months].map(numberPhrases));
const readSlot = createPhraseReader([ENGLISH.slots, RUSSIAN.slots], { allowsTypos: true });
const readDayPart = createPhraseReader([ENGLISH.dayParts, RUSSIAN.dayParts]);
const readLookalike = createPhraseReader([
  { en: ENGLISH.occasionLookalikes, ru: RUSSIAN.occasionLookalikes },
]);
const skipDayPrefix = createPhraseSkipper(ENGLISH.dayPrefixes, RUSSIAN.dayPrefixes);
const skipPrevious = createPhraseSkipper(ENGLISH.previous, RUSSIAN.previous);
const skipDaysAgo = createPhraseSkipper(ENGLISH.daysAgo, RUSSIAN.daysAgo);
const skipOrdinalSuffix = createPhraseSkipper('st|nd|rd|th|го? of?');

/** Reads "5 января", "5th of January" or "January 5" as the latest such date up to `today`. */
function readCalendarDate(tokens: readonly Token[], start: number, today: LocalDate): Span<LocalDate> | null {
  const leadingMonth = readMonth(tokens, start);
  const dayIndex = leadingMonth?.end ?? start;
  const day = tokens[dayIndex]?.value ?? null;
  if (day === null) return null;
  const afterDay = skipOrdinalSuffix(tokens, dayIndex + 1);
  const month = leadingMonth ?? readMonth(tokens, afterDay);
  if (month === null) return null;

  const currentYear = Number(today.slice(0, 4));
  const date = [currentYear, currentYear - 1]
    .map((year) => `${year}-${month.value.padStart(2, '0')}-${String(day).padStart(2, '0')}`)
    .find((candidate) => candidate <= today && localDateSchema.safeParse(candidate).success);
  return date === undefined ? null : { value: date, start, end: Math.max(afterDay, month.end) };
}

function readDay(tokens: readonly Token[], start: number, today: LocalDate): Span<LocalDate> | null {
  const relativeDay = readRelativeDay(tokens, start);
  if (relativeDay !== null) return { ...relativeDay, value: addDays(today, DAY_OFFSETS[relativeDay.value]) };

  const weekday = readWeekday(tokens, start);
  if (weekday !== null) {
    const daysAgo = (getIsoWeekday(today) - Number(weekday.value) + 7) % 7;
    const isWeekAgo = daysAgo === 0 && skipPrevious(tokens, start - 1) === start;
    return { ...weekday, value: addDays(today, isWeekAgo ? -7 : -daysAgo) };
  }

  const dayCount = readNumber(tokens, start);
  if (dayCount !== null && Number.isInteger(dayCount.value) && dayCount.value <= MAX_DAYS_AGO) {
    const end = skipDaysAgo(tokens, dayCount.end);
    if (end > dayCount.end) return { value: addDays(today, -dayCount.value), start, end };
  }
  return readCalendarDate(tokens, start, today);
}

/** Returns a reader of "yesterday", "on Monday", "3 дня назад" and "5 января". A weekday is the latest up to `today`. */
export function createDayReader(today: LocalDate): Reader<LocalDate> {
  return (tokens, start) => {
    const day = readDay(tokens, start, today);
    const afterPrefix = skipDayPrefix(tokens, start);
    if (day !== null || afterPrefix === start) return day;
    const prefixedDay = readDay(tokens, afterPrefix, today);
    return prefixedDay === null ? null : { ...prefixedDay, start };
  };
}

export interface Occasion {
  date: LocalDate | null;
  slot: MealSlot | null;
}

export interface OccasionSpans {
  days: Span<LocalDate>[];
  slots: Span<MealSlot>[];
  /** "this morning" and "вечером". */
  dayParts: Span<MealSlot>[];
}

export function findOccasionSpans(tokens: readonly Token[], today: LocalDate): OccasionSpans {
  const lookalikes = findSpans(tokens, readLookalike);
  const days = excludeOverlaps(findSpans(tokens, createDayReader(today)), lookalikes);
  // "завтра" is a day, and not a mistyped "завтрак".
  const slots = excludeOverlaps(findSpans(tokens, readSlot), [...lookalikes, ...days]);
  return { days, slots, dayParts: findSpans(tokens, readDayPart) };
}
