import { describe, expect, it } from 'vitest';

import {
  findNextTrainingWeekday,
  isPlannedRestDay,
  movePlanDay,
  putPlanDay,
  putWeekPlan,
  readPlanDay,
  readWeekPlan,
} from './planDay';
import type { Routine } from './routine';
import type { RecordChange } from '../records/diaryRecord';
import { applyChanges } from '../records/mergeRecords';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const exercises = [
  { exerciseId: 'squat', setCount: 3, warmUpCount: 0, targetRange: { min: 6, max: 8 }, restSeconds: 90 },
];
const legDay: Routine = { focus: 'legs', name: '', exercises };
const pushDay: Routine = { focus: 'push', name: '', exercises };
const records = applyChanges([], putWeekPlan({ 1: legDay, 3: pushDay }), 1);

function readAfter(changes: RecordChange[]) {
  return readWeekPlan(applyChanges(records, changes, 2));
}

describe('the weekly plan', () => {
  it('gives a date the routine of its weekday', () => {
    expect(readPlanDay(records, MONDAY)).toEqual(legDay);
  });

  it('makes the other weekdays planned rest days', () => {
    expect([MONDAY, TUESDAY].map((date) => isPlannedRestDay(records, date))).toEqual([false, true]);
  });

  it('has no planned rest day while it is empty', () => {
    expect(isPlannedRestDay([], TUESDAY)).toBe(false);
  });

  it('finds the next training day later in the week', () => {
    expect(findNextTrainingWeekday(readWeekPlan(records), 2)).toBe(3);
  });

  it('finds the next training day in the following week', () => {
    expect(findNextTrainingWeekday(readWeekPlan(records), 5)).toBe(1);
  });

  it('moves a day onto a rest day', () => {
    expect(readAfter(movePlanDay(readWeekPlan(records), 1, 2))).toEqual({ 2: legDay, 3: pushDay });
  });

  it('exchanges two training days', () => {
    expect(readAfter(movePlanDay(readWeekPlan(records), 1, 3))).toEqual({ 1: pushDay, 3: legDay });
  });

  it('drops a day whose last exercise is removed', () => {
    expect(readAfter([putPlanDay(1, { ...legDay, exercises: [] })])).toEqual({ 3: pushDay });
  });
});
