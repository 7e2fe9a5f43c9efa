import { ApiError } from '@dayring/core/api/apiError';
import type { RequestOf } from '@dayring/core/api/contract';
import { submitDayScoreContract } from '@dayring/core/arena/arenaContracts';
import { putServerReward, type ServerReward } from '@dayring/core/wallet/earnings';
import { ScoreQueue, unseenWinsValue } from '@dayring/mobile/src/stores/arena/scoreQueue';
import { expect, it, vi } from 'vitest';

import { createFakeApi } from '../fakeApi';
import { createStoppedClock } from '../fakeClock';
import { openStreakDevice, START_DATE } from '../streak/streakDevice';

const clock = createStoppedClock(`${START_DATE}T12:00`);
const OLD_WIN: ServerReward = {
  reason: 'battleWin',
  subject: 'battle',
  date: '2026-11-01',
  at: Date.parse('2026-11-02'),
};
const RECENT_WIN: ServerReward = {
  reason: 'duelWin',
  subject: '2026-12-31',
  date: '2026-12-31',
  at: Date.parse(START_DATE),
};

/** The server returns one reward a call, and each submission uses a new queue, as after a restart. */
async function openQueue(rewards: ServerReward[] = []) {
  const device = await openStreakDevice();
  const api = createFakeApi();
  const handleCall = vi.fn(async ({ rewardCursor }: RequestOf<typeof submitDayScoreContract>) => ({
    rewards: rewards.slice(rewardCursor, rewardCursor + 1),
    hasMoreRewards: rewardCursor + 1 < rewards.length,
  }));
  api.setHandler(submitDayScoreContract, handleCall);
  const submitScore = (score: number) =>
    new ScoreQueue({ api, clock, diary: device.diary }).submitSnapshot({
      days: [{ date: START_DATE, score }],
      profileScore: 10,
    });
  return { device, handleCall, submitScore, getSentDays: () => handleCall.mock.lastCall?.[0].days };
}

it('does not send a confirmed score again', async () => {
  const { submitScore, getSentDays } = await openQueue();
  await submitScore(40);

  await submitScore(40);

  expect(getSentDays()).toEqual([]);
});

it('does not send the zero of an empty diary', async () => {
  const { submitScore, getSentDays } = await openQueue();

  await submitScore(0);

  expect(getSentDays()).toEqual([]);
});

it('sends an undone score whose reply was lost', async () => {
  const { handleCall, submitScore, getSentDays } = await openQueue();
  handleCall.mockRejectedValueOnce(new ApiError('needsConnection', 'timeout'));
  await expect(submitScore(40)).rejects.toThrow('timeout');

  await submitScore(0);

  expect(getSentDays()).toEqual([{ date: START_DATE, score: 0 }]);
});

it('pays every page of rewards once', async () => {
  const { device, submitScore } = await openQueue([OLD_WIN, RECENT_WIN]);

  await submitScore(10);
  await submitScore(20);

  expect((await device.readState()).balance).toBe(70);
});

it('celebrates only recent wins', async () => {
  const { device, submitScore } = await openQueue([OLD_WIN, RECENT_WIN]);

  await submitScore(10);

  expect(await device.diary.values.read(unseenWinsValue)).toEqual(['duelWin']);
});

it('does not celebrate again a win that the restored diary already holds', async () => {
  const { device, submitScore } = await openQueue([RECENT_WIN]);
  await device.diary.write([putServerReward(RECENT_WIN)]);

  await submitScore(10);

  expect(await device.diary.values.read(unseenWinsValue)).toEqual([]);
});
