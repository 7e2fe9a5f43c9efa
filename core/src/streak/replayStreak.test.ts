import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { advanceCheckpoint } from './advanceCheckpoint';
import { createLedger } from './ledger';
import { replayStreak } from './replayStreak';
import { createTestLedger, START_DATE } from './test/createTestLedger';
import { addDays } from '../time/localDate';
import { sumDatedCoins } from '../wallet/balance';

function replayPattern(pattern: string, utcOffsetMinutes = 0) {
  const { ledger, today } = createTestLedger(pattern);
  return replayStreak(ledger, { today, utcOffsetMinutes });
}

describe('replayStreak', () => {
  it.each([
    ['is zero without entries', '.', { current: 0, best: 0, shields: 0, lastSuccessDate: null }],
    ['keeps the streak while today is open', 'xxx.', { current: 3, isTodaySuccessful: false }],
    ['resets after a missed day and remembers the best', 'xxx.x', { current: 1, best: 3 }],
    ['has no shield after six days', 'xxxxxx', { shields: 0 }],
    ['earns a shield at each multiple of seven', 'x'.repeat(14), { shields: 2 }],
    ['spends a shield on a missed day, which adds nothing', 'xxxxxxx..', { current: 7, shields: 0 }],
    ['resets once the days away outnumber the shields', 'xxxxxxx...', { current: 0, shields: 0 }],
    ['rolls over a year away', `xxxxxxx${'.'.repeat(365)}x`, { current: 1, best: 7, shields: 0 }],
    ['covers the day on which a shield is bought', 'xxS.', { current: 2, shields: 0 }],
    ['covers no day from before a shield was bought', 'xx.S', { current: 0, shields: 1 }],
    ['spends no shield without a streak', 'x.S...', { shields: 1 }],
    ['joins the days around a repaired one', 'xxxRx', { current: 4 }],
    ['forgives the date lost to the date line', 'WW.E', { current: 3 }],
    ['forgives only one date for a crossing', 'WW..E', { current: 1 }],
    ['forgives nothing for an eastward crossing', 'EE.W', { current: 1 }],
  ])('%s', (_description, pattern, expected) => {
    expect(replayPattern(pattern).streak).toMatchObject(expected);
  });

  it('keeps the streak on landing, before the first entry beyond the date line', () => {
    expect(replayPattern('WW..', 11 * 60).streak.current).toBe(2);
  });

  it('forgives a date lost between zones exactly 12 hours apart, as New York and Singapore are in summer', () => {
    expect(replayPattern('WW..', (-8 + 12) * 60).streak.current).toBe(2);
  });

  it('keeps a day that a flight has turned into tomorrow', () => {
    const { ledger } = createTestLedger('EE');

    expect(replayStreak(ledger, { today: START_DATE, utcOffsetMinutes: -8 * 60 }).streak.current).toBe(2);
  });

  it('gives each ended day from the first success its status', () => {
    const { statuses } = replayPattern('.xSR..');

    expect(Object.values(statuses)).toEqual(['successful', 'covered', 'repaired', 'missed']);
  });

  it('gives the same streak and coins from any checkpoint', () => {
    const patterns = fc.string({
      unit: fc.constantFrom(...'xxxxxx..SRWE'),
      minLength: 1,
      maxLength: 60,
      size: 'max',
    });

    fc.assert(
      fc.property(patterns, fc.nat(), (pattern, dayIndex) => {
        const { ledger, today } = createTestLedger(pattern);
        const time = { today, utcOffsetMinutes: 0 };
        const checkpoint = advanceCheckpoint(ledger, addDays(START_DATE, dayIndex % pattern.length));

        const shortLedger = createLedger(checkpoint, ledger.days);

        expect(replayStreak(shortLedger, time).streak).toEqual(replayStreak(ledger, time).streak);
        expect(sumDatedCoins(shortLedger)).toBe(sumDatedCoins(ledger));
      }),
    );
  });
});
