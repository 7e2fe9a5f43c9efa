import { getStandingContract, submitAttemptContract } from '@dayring/core/challenge/challengeContracts';
import { summarizeStanding } from '@dayring/core/challenge/standing';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getStanding, submitAttempt } from '../../src/arena/challenge/standings';
import { deleteArenaData } from '../../src/arena/deleteArenaData';
import { createIsolatedFirestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { createAnonymousUser, createUser } from '../support/users';

const weekId = '2027-01-04';
const now = Date.parse('2027-01-07T12:00Z');
const ATTEMPT = { weekId, repCount: 38, durationMs: 60_000 };

function createWeek() {
  const firestore = createIsolatedFirestore();
  const createContext = (uid: string) => ({ uid, isAnonymous: false, now, firestore });
  return {
    createContext,
    submitReps: (uid: string, repCount: number) =>
      submitAttempt({ ...ATTEMPT, repCount }, createContext(uid)),
    readSummary: async (uid: string) => summarizeStanding(await getStanding({ weekId }, createContext(uid))),
  };
}

describe('the standing', () => {
  it('counts every one of many concurrent players', async () => {
    const { submitReps, readSummary } = createWeek();

    await Promise.all(range(1, 13).map((repCount) => submitReps(`player${repCount}`, repCount)));

    expect(await readSummary('player10')).toMatchObject({ rank: 3, playerCount: 12, topRepCount: 12 });
  });

  it("keeps only a player's best, however often attempts arrive", async () => {
    const { submitReps, readSummary } = createWeek();

    for (const repCount of [20, 38, 38, 25]) await submitReps('player', repCount);

    expect(await readSummary('player')).toMatchObject({ playerCount: 1, topRepCount: 38 });
  });

  it('is empty before the first attempt', async () => {
    expect(await createWeek().readSummary('player')).toMatchObject({ rank: null, playerCount: 0 });
  });

  it('drops a deleted account once, even when the deletion is repeated', async () => {
    const { submitReps, readSummary, createContext } = createWeek();
    await submitReps('deleted', 50);
    await submitReps('remaining', 30);

    await deleteArenaData(createContext('deleted'));
    await deleteArenaData(createContext('deleted'));

    expect(await readSummary('remaining')).toMatchObject({ rank: 1, playerCount: 1, topRepCount: 30 });
  });
});

describe('arenaSubmitAttempt', () => {
  it('accepts an attempt that arrives on the next Monday morning', async () => {
    const user = await createUser();

    await callFunction(user, submitAttemptContract, ATTEMPT, { now: Date.parse('2027-01-11T11:00Z') });

    expect(await callFunction(user, getStandingContract, { weekId })).toMatchObject({ bestRepCount: 38 });
  });

  it.each([
    [{ repCount: 121 }, { refusal: 'impossibleCount' }],
    [{ durationMs: 10_000 }, { refusal: 'impossibleCount' }],
    [{ weekId: '2026-12-28' }, { refusal: 'weekClosed' }],
    [{ weekId: '2027-01-11' }, { refusal: 'weekClosed' }],
    [{ weekId: '2027-01-05' }, { code: 'invalidRequest' }],
    [{ durationMs: 600_000 }, { code: 'invalidRequest' }],
    [{ repCount: -1 }, { code: 'invalidRequest' }],
  ])('rejects %o with %o', async (overrides, expectedError) => {
    const call = callFunction(
      await createUser(),
      submitAttemptContract,
      { ...ATTEMPT, ...overrides },
      { now },
    );

    await expect(call).rejects.toMatchObject(expectedError);
  });

  it('requires an account', async () => {
    const call = callFunction(await createAnonymousUser(), submitAttemptContract, ATTEMPT, { now });

    await expect(call).rejects.toMatchObject({ code: 'accountRequired' });
  });
});
