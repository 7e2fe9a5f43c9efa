import { describe, expect, it } from 'vitest';

import { markDaySuccess, readDaySuccess } from './daySuccess';
import type { RecordData } from '../records/diaryRecord';
import { applyChanges } from '../records/mergeRecords';
import { selectTransactions, sumCoins } from '../wallet/coinTransaction';
import { rewardActivity } from '../wallet/rewardActivity';

const TODAY = '2027-01-07';

/** Returns today's records after two records of `type` were written to it. */
function writeTwoRecords(type: string, data: RecordData) {
  const records = ['first', 'second'].map((id) => ({ type, id, date: TODAY, data, updatedAt: 1 }));
  const context = {
    date: TODAY,
    today: TODAY,
    now: 1,
    records,
    previousRecords: [],
    libraryRecords: [],
    latestWeightKg: null,
  };
  return applyChanges(records, [...markDaySuccess(context), ...rewardActivity(context)], 1);
}

describe('the triggers of a day', () => {
  const entries = [
    { type: 'entry', data: {}, coins: 10 },
    { type: 'waterLog', data: { ml: 250 }, coins: 10 },
    { type: 'weightLog', data: {}, coins: 10 },
    { type: 'setLog', data: { sessionId: 'workout' }, coins: 25 },
    { type: 'challengeAttempt', data: {}, coins: 20 },
    { type: 'dayBlock', data: { isChecked: true }, coins: 10 },
  ];

  it.each(entries)('mark it successful for $type', ({ type, data }) => {
    expect(readDaySuccess(writeTwoRecords(type, data))).not.toBeNull();
  });

  it.each(entries)('pay $coins coins for any number of $type', ({ type, data, coins }) => {
    expect(sumCoins(selectTransactions(writeTwoRecords(type, data)))).toBe(coins);
  });

  it.each([
    { type: 'dayBlock', data: { isChecked: false } },
    { type: 'workoutSession', data: {} },
    { type: 'dayTargets', data: {} },
  ])('ignore $type with $data', ({ type, data }) => {
    expect(readDaySuccess(writeTwoRecords(type, data))).toBeNull();
  });
});
