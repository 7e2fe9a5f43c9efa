import { submitDayScoreContract } from '@dayring/core/arena/arenaContracts';
import { type LocalDate, MS_PER_DAY } from '@dayring/core/time/localDate';
import { hasTransaction } from '@dayring/core/wallet/coinTransaction';
import { putServerReward, type ServerReward, serverRewardSchema } from '@dayring/core/wallet/earnings';
import { Mutex, union } from 'es-toolkit';
import { z } from 'zod';

import type { Api } from '../../services/api/api';
import type { Clock } from '../../services/clock/clock';
import { type DiaryStore } from '../diary/diaryStore';
import { defineStoredValue } from '../storage/storedValue';

export interface ScoreSnapshot {
  /** The current score of every date that can still count. */
  days: { date: LocalDate; score: number }[];
  profileScore: number;
}

interface ScoreQueueDependencies {
  api: Api;
  clock: Pick<Clock, 'getNow'>;
  diary: DiaryStore;
}

/** What the server holds from this phone. Null marks a date whose request may or may not have arrived. */
const sentScoresValue = defineStoredValue('arena/sentScores', z.record(z.string(), z.int().nullable()), {});
const rewardCursorValue = defineStoredValue('arena/rewardCursor', z.int(), 0);
export const unseenWinsValue = defineStoredValue(
  'arena/unseenWins',
  z.array(serverRewardSchema.shape.reason),
  [],
);

/** A new phone receives every past reward, and celebrates only the recent ones that its diary lacks. */
const MAX_CELEBRATED_AGE_MS = 7 * MS_PER_DAY;

/**
 * Sends the day scores that differ from those the server has confirmed, and stores the rewards that it
 * returns. The diary itself holds what is unsent, so a restart or a failed request loses nothing.
 */
export class ScoreQueue {
  private readonly mutex = new Mutex();
  private readonly dependencies: ScoreQueueDependencies;

  constructor(dependencies: ScoreQueueDependencies) {
    this.dependencies = dependencies;
  }

  /** Requests run in order. Abort `signal` to skip a waiting snapshot that a newer one replaces. */
  async submitSnapshot(snapshot: ScoreSnapshot, signal?: AbortSignal): Promise<void> {
    await this.mutex.acquire();
    try {
      let shouldSend = !signal?.aborted;
      while (shouldSend) shouldSend = (await this.sendChanges(snapshot)).hasMoreRewards;
    } finally {
      this.mutex.release();
    }
  }

  private async sendChanges({ days, profileScore }: ScoreSnapshot): Promise<{ hasMoreRewards: boolean }> {
    const { api, diary } = this.dependencies;
    const sentScores = await diary.values.read(sentScoresValue);
    // An unsent date counts as zero, so a second phone with an empty diary overwrites nothing.
    const changedDays = days.filter(
      ({ date, score }) => score !== (date in sentScores ? sentScores[date] : 0),
    );
    const unconfirmedScores = Object.fromEntries(changedDays.map(({ date }) => [date, null]));
    await diary.values.write(sentScoresValue, { ...sentScores, ...unconfirmedScores });

    const rewardCursor = await diary.values.read(rewardCursorValue);
    const response = await api.call(
      submitDayScoreContract,
      { days: changedDays, profileScore, rewardCursor },
      { expectedUid: diary.ownerId },
    );
    await diary.values.write(
      sentScoresValue,
      Object.fromEntries(days.map(({ date, score }) => [date, score])),
    );
    if (response.rewards.length > 0) await this.storeRewards(response.rewards);
    return response;
  }

  private async storeRewards(rewards: ServerReward[]): Promise<void> {
    const { clock, diary } = this.dependencies;
    const recentRewards = rewards.filter(({ at }) => clock.getNow() - at < MAX_CELEBRATED_AGE_MS);
    const records = (await diary.readPartitions(recentRewards.map(({ date }) => date))).flat();
    const reasons = recentRewards
      .filter((reward) => !hasTransaction(records, reward))
      .map(({ reason }) => reason);
    await diary.write(rewards.map(putServerReward));
    await diary.values.update(unseenWinsValue, (unseenReasons) => union(unseenReasons, reasons));
    await diary.values.update(rewardCursorValue, (cursor) => cursor + rewards.length);
  }
}
