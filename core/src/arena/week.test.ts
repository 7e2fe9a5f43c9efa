import { expect, it } from 'vitest';

import { getWeekId, isDateOpen } from './week';

it('keeps a week together across the new year', () => {
  expect(getWeekId('2027-01-03')).toBe('2026-12-28');
});

it.each([
  ['2027-01-09T09:59Z', false],
  ['2027-01-09T10:00Z', true],
  ['2027-01-11T11:59Z', true],
  ['2027-01-11T12:00Z', false],
])('at %s, accepting a result of Sunday 10 January is %s', (time, expected) => {
  expect(isDateOpen('2027-01-10', Date.parse(time))).toBe(expected);
});
