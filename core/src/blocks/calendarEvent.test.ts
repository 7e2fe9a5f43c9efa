import { expect, it } from 'vitest';

import { listEventBlocks, putEventCheck } from './calendarEvent';
import { listDayBlocks } from './dayBlock';
import { applyChanges } from '../records/mergeRecords';

const DATE = '2027-01-07';

function createEvent(start: string, end: string) {
  const [startAt, endAt] = [new Date(`2027-01-${start}`).getTime(), new Date(`2027-01-${end}`).getTime()];
  return { id: 'visit@clinic.example', title: 'Dentist', color: null, startAt, endAt };
}

const MORNING_EVENT = createEvent('07T09:00', '07T10:00');
const CHECKED_RECORDS = applyChanges(
  [],
  [putEventCheck(DATE, listEventBlocks([MORNING_EVENT], DATE, [])[0]!, true)],
  0,
);

it.each([
  ['07T09:00', '07T10:00', 'withinDay', 540],
  ['07T00:00', '07T00:00', 'withinDay', 0],
  ['07T23:00', '08T00:00', 'withinDay', 1380],
  ['07T00:00', '08T00:00', 'allDay', 0],
  ['06T18:00', '08T09:00', 'allDay', 0],
  ['07T22:30', '08T07:00', 'overnight', 1350],
  ['06T22:30', '07T07:00', 'carriedOver', 0],
])('shows an event from %s to %s as %s on the 7th', (start, end, span, minuteOfDay) => {
  expect(listEventBlocks([createEvent(start, end)], DATE, [])).toMatchObject([{ span, minuteOfDay }]);
});

it('leaves out the all-day events of the neighbouring days', () => {
  const events = [createEvent('06T00:00', '07T00:00'), createEvent('08T00:00', '09T00:00')];

  expect(listEventBlocks(events, DATE, [])).toEqual([]);
});

it('checks only one occurrence of a recurring event', () => {
  const blocks = listEventBlocks([MORNING_EVENT, createEvent('07T17:00', '07T18:00')], DATE, CHECKED_RECORDS);

  expect(blocks.map(({ isChecked }) => isChecked)).toEqual([true, false]);
});

it('stores no calendar text with a check', () => {
  expect(JSON.stringify(CHECKED_RECORDS)).not.toMatch(/Dentist|clinic/);
});

it('does not turn a checked event into a planned block', () => {
  expect(listDayBlocks(CHECKED_RECORDS, DATE, { blocks: [], sex: 'male', weightKg: 80 })).toEqual([]);
});
