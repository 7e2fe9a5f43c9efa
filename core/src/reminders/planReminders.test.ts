import { expect, it } from 'vitest';

import { planReminders, type ReminderInput } from './planReminders';

const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';

const INPUT: ReminderInput = {
  water: { isOn: true, minutesOfDay: [600, 900] },
  meals: { breakfast: 540, lunch: 810, dinner: 1200, snack: null },
  summaries: {},
  waterTargetMl: 2450,
  today: TODAY,
  minuteOfDay: 720,
  maxCount: 58,
};

function listSubjects(date: string, overrides: Partial<ReminderInput> = {}) {
  return planReminders({ ...INPUT, ...overrides })
    .filter((reminder) => reminder.date === date)
    .map(({ subject }) => subject);
}

it('plans only the times of today that are still ahead', () => {
  expect(listSubjects(TODAY)).toEqual(['lunch', 'water', 'dinner']);
});

it.each([
  [2449, true],
  [2450, false],
])('with %i of 2,450 ml logged, reminds of water today: %s', (waterMl, expected) => {
  expect(
    listSubjects(TODAY, { summaries: { [TODAY]: { waterMl, loggedSlots: [] } } }).includes('water'),
  ).toBe(expected);
});

it('drops the reminder of a logged meal and no other', () => {
  expect(listSubjects(TODAY, { summaries: { [TODAY]: { waterMl: 0, loggedSlots: ['lunch'] } } })).toEqual([
    'water',
    'dinner',
  ]);
});

it('keeps all of tomorrow whatever was logged today', () => {
  expect(
    listSubjects(TOMORROW, { summaries: { [TODAY]: { waterMl: 3000, loggedSlots: ['lunch'] } } }),
  ).toHaveLength(5);
});

it('plans no more than maxCount', () => {
  expect(planReminders(INPUT)).toHaveLength(58);
});

it('ends the schedule with a request to open the app', () => {
  expect(planReminders(INPUT).at(-1)?.subject).toBe('renewal');
});

it('plans nothing when every reminder is off', () => {
  const meals = { breakfast: null, lunch: null, dinner: null, snack: null };

  expect(planReminders({ ...INPUT, meals, water: { ...INPUT.water, isOn: false } })).toEqual([]);
});
