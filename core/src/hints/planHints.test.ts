import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { DayStanding } from './offPlan';
import { type Hint, planHints } from './planHints';
import { createEntryBlock, type EntryBlockKind } from '../blocks/dayPlan';
import { addDays, getLocalDate, MS_PER_DAY, MS_PER_MINUTE } from '../time/localDate';

const TODAY = '2027-01-07';

const getTime = (time: string, date = TODAY) => new Date(`${date}T${time}`).getTime();

function createBlock(kind: EntryBlockKind, isLogged: boolean, minuteOfDay = 720) {
  return { ...createEntryBlock(kind, minuteOfDay), isPlanned: true, isChecked: false, isLogged };
}

const ON_PLAN: DayStanding = {
  blocks: [createBlock('lunch', true), createBlock('dinner', false)],
  hasStartedWorkout: false,
  eatenKcal: 1200,
  budgetKcal: 2000,
  proteinGrams: 80,
  proteinTargetGrams: 120,
  waterMl: 1500,
  waterTargetMl: 2450,
};
const EMPTY_DAY = { ...ON_PLAN, blocks: [], eatenKcal: 0, proteinGrams: 0, waterMl: 0 };

function createSentHint(daysAgo: number): Hint {
  const date = addDays(TODAY, -daysAgo);
  return { kind: 'water', date, sentAt: getTime('11:00', date), isDismissed: false };
}

function findPendingHint(overrides: Partial<DayStanding>, time = '13:10', log: Hint[] = []) {
  const hints = planHints(log, [{ date: TODAY, standing: { ...ON_PLAN, ...overrides } }], getTime(time));
  return hints.find(({ sentAt }) => sentAt > getTime(time));
}

describe('an off-plan day', () => {
  it.each([
    ['nothingLogged', '14:00', EMPTY_DAY],
    ['overshoot', '13:30', { eatenKcal: 1700 }],
    ['workout', '16:30', { blocks: [createBlock('workout', false, 960)] }],
    ['workout', '18:30', { blocks: [createBlock('workout', false, 1260)] }],
    ['protein', '15:00', { proteinGrams: 20 }],
    ['water', '15:00', { waterMl: 250 }],
  ])('gets a %s hint at %s', (kind, time, overrides) => {
    expect(findPendingHint(overrides)).toMatchObject({ kind, sentAt: getTime(time) });
  });
});

describe('no hint is planned', () => {
  it.each([
    ['on plan', {}],
    ['already over its budget', { eatenKcal: 2300 }],
    ['within its budget thanks to active energy', { eatenKcal: 1700, budgetKcal: 2400 }],
    ['in its workout', { blocks: [createBlock('workout', false)], hasStartedWorkout: true }],
  ])('for a day that is %s', (_description, overrides) => {
    expect(findPendingHint(overrides)).toBeUndefined();
  });

  it('for 19:00 or later', () => {
    expect(findPendingHint(EMPTY_DAY, '18:45')).toBeUndefined();
  });

  it('after one was sent today', () => {
    expect(findPendingHint(EMPTY_DAY, '13:10', [createSentHint(0)])).toBeUndefined();
  });

  it('after four were sent in the last six days', () => {
    expect(findPendingHint(EMPTY_DAY, '13:10', [6, 4, 2, 1].map(createSentHint))).toBeUndefined();
  });
});

describe('the log', () => {
  it('stops counting a hint after seven days', () => {
    expect(findPendingHint(EMPTY_DAY, '13:10', [7, 4, 2, 1].map(createSentHint))).toBeDefined();
  });

  it('drops a pending hint once the day is back on plan', () => {
    expect(findPendingHint({}, '13:20', [findPendingHint(EMPTY_DAY)!])).toBeUndefined();
  });

  it('keeps both limits however often or rarely the app is opened', () => {
    const gapsArbitrary = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 20, maxLength: 40 });
    const property = fc.property(gapsArbitrary, (gapsInMinutes) => {
      const delivered: Hint[] = [];
      let log: Hint[] = [];
      let now = getTime('08:00');
      for (const gapMinutes of gapsInMinutes) {
        const days = [0, 1].map((offset) => ({
          date: addDays(getLocalDate(now), offset),
          standing: EMPTY_DAY,
        }));
        const nextOpenAt = now + gapMinutes * MS_PER_MINUTE;
        log = planHints(log, days, now);
        delivered.push(...log.filter(({ sentAt }) => sentAt > now && sentAt <= nextOpenAt));
        now = nextOpenAt;
      }

      expect(new Set(delivered.map(({ date }) => date)).size).toBe(delivered.length);
      delivered.slice(4).forEach(({ sentAt }, index) => {
        expect(sentAt - delivered[index]!.sentAt).toBeGreaterThanOrEqual(7 * MS_PER_DAY);
      });
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
