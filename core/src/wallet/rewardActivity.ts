import { deleteTransaction, type EarningReason, hasTransaction } from './coinTransaction';
import { getDailyEarningKey, putEarning } from './earnings';
import { readProfile } from '../profile/profile';
import { readWeightKg } from '../profile/weightLog';
import type { DiaryRecord } from '../records/diaryRecord';
import type { WriteContext, WriteTrigger } from '../records/writeTrigger';
import { sumWaterMl } from '../water/waterLog';
import { calculateWaterTargetMl } from '../water/waterTarget';
import { countLoggedWorkouts } from '../workouts/workout';

interface DailyReward {
  reason: EarningReason;
  getAmount: (records: readonly DiaryRecord[]) => number;
  getThreshold: (context: WriteContext) => number;
}

const DAILY_REWARDS: DailyReward[] = [
  { reason: 'waterTarget', getAmount: sumWaterMl, getThreshold: getWaterTargetMl },
  { reason: 'workout', getAmount: countLoggedWorkouts, getThreshold: () => 1 },
  { reason: 'challengeAttempt', getAmount: countChallengeAttempts, getThreshold: () => 1 },
];

/** Pays each of today's rewards once, and takes one back when its entry is deleted on the same day. */
export const rewardActivity: WriteTrigger = (context) => {
  const { date, today, now, records, previousRecords } = context;
  if (date !== today) return [];

  return DAILY_REWARDS.flatMap(({ reason, getAmount, getThreshold }) => {
    const key = getDailyEarningKey(reason, date);
    const amount = getAmount(records);
    const isReached = amount >= getThreshold(context);
    if (!hasTransaction(records, key)) return isReached ? [putEarning(key, now)] : [];
    // A workout raises the water target, which must not take back coins that were already earned.
    return !isReached && amount < getAmount(previousRecords) ? [deleteTransaction(key)] : [];
  });
};

function countChallengeAttempts(records: readonly DiaryRecord[]): number {
  return records.filter(({ type, data }) => type === 'challengeAttempt' && data !== null).length;
}

function getWaterTargetMl({ records, libraryRecords, latestWeightKg }: WriteContext): number {
  const profile = readProfile(libraryRecords);
  if (profile === null) return Infinity;
  return calculateWaterTargetMl({
    sex: profile.sex,
    weightKg: readWeightKg(records) ?? latestWeightKg ?? profile.startWeightKg,
    workoutCount: countLoggedWorkouts(records),
  });
}
