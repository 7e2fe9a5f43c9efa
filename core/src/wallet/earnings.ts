import { z } from 'zod';

import { type EarningReason, putTransaction, type TransactionKey } from './coinTransaction';
import type { RecordChange } from '../records/diaryRecord';
import { type LocalDate, localDateSchema } from '../time/localDate';

export const EARNING_COINS: Record<EarningReason, number> = {
  daySuccess: 10,
  waterTarget: 5,
  workout: 15,
  challengeAttempt: 10,
  duelWin: 20,
  achievement: 25,
  battleWin: 50,
};

type EarningKey = TransactionKey & { reason: EarningReason };

export function getDailyEarningKey(reason: EarningReason, date: LocalDate): EarningKey {
  return { reason, subject: date, date };
}

export function putEarning(key: EarningKey, at: number): RecordChange {
  return putTransaction(key, EARNING_COINS[key.reason], at);
}

export function putAchievementCoins(achievementId: string, now: number): RecordChange {
  return putEarning({ reason: 'achievement', subject: achievementId, date: null }, now);
}

/** A reward that the server has written. It must return the same fields each time. */
export const serverRewardSchema = z.object({
  reason: z.enum(['duelWin', 'battleWin']),
  /** The duel's date or the battle's id. */
  subject: z.string().min(1).max(100),
  date: localDateSchema,
  at: z.int(),
});
export type ServerReward = z.infer<typeof serverRewardSchema>;

export function putServerReward(reward: ServerReward): RecordChange {
  return putEarning(reward, reward.at);
}
