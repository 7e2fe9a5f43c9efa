import { describe, expect, it } from 'vitest';

import { countRemainingDays, getWeekMovement } from './challenge';
import {
  type ChallengeAttempt,
  movementBestsIndex,
  putChallengeAttempt,
  weekBestsIndex,
} from './challengeAttempt';
import { groupIntoBins, summarizeStanding } from './standing';

describe('the rotation', () => {
  it('repeats every three weeks', () => {
    const weekIds = ['2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25'];

    expect(weekIds.map(getWeekMovement)).toEqual(['jumpingJack', 'squat', 'pushUp', 'jumpingJack', 'squat']);
  });

  it('has seven days left on Monday and one on Sunday', () => {
    expect(['2027-01-04', '2027-01-10'].map(countRemainingDays)).toEqual([7, 1]);
  });
});

describe('the indexes of best attempts', () => {
  const ATTEMPT: ChallengeAttempt = {
    weekId: '2027-01-04',
    movement: 'squat',
    repCount: 30,
    durationMs: 60_000,
    at: 0,
  };

  function createRecords(...attempts: ChallengeAttempt[]) {
    return attempts.map((attempt, index) => ({
      ...putChallengeAttempt(String(index), attempt),
      updatedAt: 1,
    }));
  }

  it("keeps the day's best attempt", () => {
    const records = createRecords(ATTEMPT, { ...ATTEMPT, repCount: 38 }, { ...ATTEMPT, repCount: 12 });

    expect(movementBestsIndex.getValues(records, '2027-01-07')).toMatchObject({ squat: { repCount: 38 } });
  });

  it('keeps an attempt that ended on Monday in the week in which it began', () => {
    const records = createRecords(ATTEMPT, {
      ...ATTEMPT,
      weekId: '2027-01-11',
      movement: 'pushUp',
      repCount: 12,
    });

    expect(weekBestsIndex.getValues(records, '2027-01-11')).toMatchObject({
      '2027-01-04': { repCount: 30 },
      '2027-01-11': { repCount: 12 },
    });
  });
});

describe('the standing', () => {
  const histogram = [0, 4, 3, 0, 0, 2, 1];

  it('ranks a result below all better ones', () => {
    expect(summarizeStanding({ histogram, bestRepCount: 2 })).toEqual({
      playerCount: 10,
      topRepCount: 6,
      rank: 4,
      repsToNextRank: 3,
    });
  });

  it('has no next rank in first place', () => {
    expect(summarizeStanding({ histogram, bestRepCount: 6 })).toMatchObject({
      rank: 1,
      repsToNextRank: null,
    });
  });

  it("marks the bin of the user's result", () => {
    expect(groupIntoBins({ histogram, bestRepCount: 5 }, 3)).toEqual([
      { playerCount: 7, hasOwnResult: false },
      { playerCount: 0, hasOwnResult: false },
      { playerCount: 3, hasOwnResult: true },
    ]);
  });
});
