import { expect, it } from 'vitest';

import { isRestDay } from './restDay';
import { createEntryBlock } from '../blocks/dayPlan';
import { putRecord } from '../records/diaryRecord';
import { planDayRecordType } from '../workouts/planDay';
import { EMPTY_ROUTINE } from '../workouts/routine';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const MONDAY_PLAN = [
  { ...putRecord(planDayRecordType, { id: '1', date: null }, EMPTY_ROUTINE), updatedAt: 1 },
];

it('has no rest days without a workout plan', () => {
  expect(isRestDay([], TUESDAY, [])).toBe(false);
});

it('follows the workout plan on a day without stored blocks', () => {
  expect(isRestDay(MONDAY_PLAN, TUESDAY, null)).toBe(true);
});

it('does not turn a missed workout into a rest day when the plan changes', () => {
  expect(isRestDay(MONDAY_PLAN, TUESDAY, [createEntryBlock('workout', 1080)])).toBe(false);
});

it('keeps a past rest day when a workout moves onto its weekday', () => {
  expect(isRestDay(MONDAY_PLAN, MONDAY, [])).toBe(true);
});
