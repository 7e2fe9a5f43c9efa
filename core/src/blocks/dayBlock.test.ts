import { describe, expect, it } from 'vitest';

import { completedDaysIndex } from './completedDays';
import { isBlockDone, listDayBlocks } from './dayBlock';
import {
  createDayPlan,
  createEntryBlock,
  dailyBlocksSetting,
  type PlannedBlock,
  storeDayPlan,
} from './dayPlan';
import { putBlock, putBlockCheck, putBlockRemoval } from './editBlocks';
import { putProfileFields } from '../profile/profile';
import { putWeight } from '../profile/weightLog';
import { putRecord, type RecordChange } from '../records/diaryRecord';
import { applyChanges } from '../records/mergeRecords';
import { putSetting } from '../settings/setting';
import { PROFILE, putTestEntry } from '../test/fixtures';
import { createWaterLog, waterLogRecordType } from '../water/waterLog';
import { appendSet } from '../workouts/editSets';
import { putPlanDay } from '../workouts/planDay';
import type { Routine } from '../workouts/routine';
import { createRepSet } from '../workouts/setLog';
import { createWorkout, putWorkoutSession } from '../workouts/workout';

const THURSDAY = '2027-01-07';
const NOW = new Date(`${THURSDAY}T12:00`).getTime();
const BREAKFAST = createEntryBlock('breakfast', 510);
const LUNCH = createEntryBlock('lunch', 780);
const SQUAT = {
  exerciseId: 'back-squat',
  setCount: 3,
  warmUpCount: 0,
  targetRange: { min: 5, max: 8 },
  restSeconds: 90,
};
const ROUTINE: Routine = { focus: 'legs', name: '', exercises: [SQUAT] };

const createLibrary = (changes: RecordChange[]) =>
  applyChanges([], [...putProfileFields(PROFILE), ...changes], NOW);
const putWater = (ml: number) =>
  putRecord(waterLogRecordType, { id: 'water-1', date: THURSDAY }, createWaterLog(ml, NOW));

function listBlocks(changes: RecordChange[], libraryChanges: RecordChange[] = []) {
  const plan = createDayPlan(createLibrary(libraryChanges), THURSDAY, null)!;
  return listDayBlocks(applyChanges([], changes, NOW), THURSDAY, plan);
}

const listDoneIds = (changes: RecordChange[]) =>
  listBlocks(changes)
    .filter(isBlockDone)
    .map(({ id }) => id);

describe('listDayBlocks', () => {
  it('plans a weigh-in, three meals and water by default', () => {
    expect(listBlocks([]).map(({ id }) => id)).toEqual(['weight', 'breakfast', 'lunch', 'dinner', 'water']);
  });

  it.each([
    [4, true],
    [5, false],
  ])('with training on weekday %i, plans a workout on Thursday: %s', (weekday, expected) => {
    expect(listBlocks([], [putPlanDay(weekday, ROUTINE)]).some(({ id }) => id === 'workout')).toBe(expected);
  });

  it.each([
    ['lunch', [putTestEntry({ slot: 'lunch' })]],
    ['weight', [putWeight(THURSDAY, { kg: 80, loggedAt: NOW })]],
    ['water', [putWater(2800)]],
    [
      'workout',
      [
        putWorkoutSession(createWorkout(ROUTINE, 'session-1', NOW)),
        ...appendSet(createWorkout(ROUTINE, 'session-1', NOW), SQUAT, createRepSet(60, 5), NOW),
      ],
    ],
  ])('checks the %s block when its entry arrives', (id, changes) => {
    expect(listDoneIds(changes)).toEqual([id]);
  });

  it('leaves water unchecked below the target', () => {
    expect(listDoneIds([putWater(2799)])).toEqual([]);
  });

  it('unchecks a block when its entry is deleted', () => {
    expect(listDoneIds([putTestEntry(), { ...putTestEntry(), data: null }])).toEqual([]);
  });

  it('shows an unplanned snack at the time it was logged', () => {
    const blocks = listBlocks([putTestEntry({ slot: 'snack', time: '16:10' })]);

    expect(blocks[3]).toMatchObject({ id: 'snack', minuteOfDay: 970, isPlanned: false, isLogged: true });
  });

  it('sorts a moved block by its new time', () => {
    expect(listBlocks([putBlock(THURSDAY, { ...LUNCH, minuteOfDay: 60, isChecked: false })])[0]?.id).toBe(
      'lunch',
    );
  });

  it('leaves out a removed block', () => {
    expect(listBlocks([putBlockRemoval(THURSDAY, LUNCH)]).map(({ id }) => id)).not.toContain('lunch');
  });
});

describe('completedDaysIndex', () => {
  function writeDay(dailyBlocks: PlannedBlock[], changes: RecordChange[], today = THURSDAY) {
    const records = applyChanges([], changes, NOW);
    const libraryRecords = createLibrary([putSetting(dailyBlocksSetting, dailyBlocks)]);
    const context = {
      date: THURSDAY,
      today,
      now: NOW,
      records,
      previousRecords: [],
      libraryRecords,
      latestWeightKg: null,
    };
    return applyChanges(records, storeDayPlan(context), NOW);
  }

  it('holds a day whose blocks are all logged or checked by hand', () => {
    const records = writeDay([BREAKFAST, LUNCH], [putTestEntry(), putBlockCheck(THURSDAY, LUNCH, true)]);

    expect(completedDaysIndex.getValues(records, THURSDAY)).toEqual({ '2027-01': true });
  });

  it('leaves out a day with an open block', () => {
    expect(completedDaysIndex.getValues(writeDay([BREAKFAST, LUNCH], [putTestEntry()]), THURSDAY)).toEqual(
      {},
    );
  });

  it('leaves out a day without planned blocks', () => {
    expect(completedDaysIndex.getValues(writeDay([], [putTestEntry()]), THURSDAY)).toEqual({});
  });

  it('judges a past day by its own plan after the daily blocks have changed', () => {
    const records = writeDay([BREAKFAST, LUNCH], [putTestEntry()]);

    const rewrittenRecords = writeDay([BREAKFAST], records, '2027-01-08');

    expect(completedDaysIndex.getValues(rewrittenRecords, THURSDAY)).toEqual({});
  });
});
