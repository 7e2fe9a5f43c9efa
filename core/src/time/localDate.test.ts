import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  addDays,
  calculateAgeYears,
  getLocalDate,
  getMinuteOfDay,
  getTimestamp,
  listMonthDates,
  listMonths,
  listWeekDates,
  localDateSchema,
} from './localDate';

afterEach(() => vi.unstubAllEnvs());

describe('getLocalDate', () => {
  it.each([
    ['noon in UTC+8', 'Asia/Shanghai', '2027-01-07T04:00Z'],
    ['00:30 in UTC+8', 'Asia/Shanghai', '2027-01-06T16:30Z'],
    ['23:30 in UTC-8', 'America/Los_Angeles', '2027-01-08T07:30Z'],
  ])('is the local date at %s', (_description, timeZone, instant) => {
    vi.stubEnv('TZ', timeZone);

    expect(getLocalDate(Date.parse(instant))).toBe('2027-01-07');
  });
});

describe('on the day that daylight saving starts', () => {
  it('adds one calendar day', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(addDays('2027-03-28', 1)).toBe('2027-03-29');
  });

  it('keeps wall-clock times', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(getMinuteOfDay(getTimestamp('2027-03-28', 480))).toBe(480);
  });
});

it('lists a week from Monday, given its Sunday', () => {
  const dates = listWeekDates('2027-01-03');

  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

it('lists 29 days for February of a leap year', () => {
  expect(listMonthDates('2028-02')).toHaveLength(29);
});

it('lists the months of a range across a year end', () => {
  expect(listMonths('2026-11-30', '2027-01-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

it('counts a year of age only from the birthday', () => {
  expect(calculateAgeYears('2009-01-08', '2027-01-07')).toBe(17);
});

it.each(['2027-02-29', '2027-04-31', '2027-13-01'])('rejects the impossible date %s', (date) => {
  expect(localDateSchema.safeParse(date).success).toBe(false);
});
