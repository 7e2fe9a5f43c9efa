import { describe, expect, it } from 'vitest';

import { findRepairOffer } from './repairOffer';
import { createTestLedger } from './test/createTestLedger';
import { getTimestamp } from '../time/localDate';

function findOffer(pattern: string, minuteOfDay = 720) {
  const { ledger, today } = createTestLedger(pattern);
  return findRepairOffer(ledger, getTimestamp(today, minuteOfDay));
}

describe('findRepairOffer', () => {
  it('offers yesterday until 48 hours after its end', () => {
    expect(findOffer('xxx..')).toEqual({
      missedDate: '2027-01-04',
      expiresAt: getTimestamp('2027-01-07', 0),
      restoredStreak: 3,
    });
  });

  it('counts the days since the missed one, in the last minute of the offer', () => {
    expect(findOffer('xxx.xx', 1439)?.restoredStreak).toBe(5);
  });

  it.each([
    ['48 hours have passed', 'xxx.xx.'],
    ['two days were missed', 'xxx...'],
    ['a shield covered the day', 'xxxxxxx..'],
    ['the day is repaired', 'xxxR.'],
    ['there was no streak', '...'],
  ])('offers nothing when %s', (_description, pattern) => {
    expect(findOffer(pattern, 0)).toBeNull();
  });
});
