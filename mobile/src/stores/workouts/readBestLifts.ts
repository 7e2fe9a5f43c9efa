import { listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import type { DotsLift } from '@dayring/core/exercises/exercise';
import type { IndexBucket } from '@dayring/core/records/dayIndex';
import type { LocalMonth } from '@dayring/core/time/localDate';
import { type Bests, dailyBestsIndex, listDailyBestsBuckets } from '@dayring/core/workouts/personalRecords';
import type { BestLifts } from '@dayring/core/workouts/strength/dots';
import { getBestValue, mergeLiftHistory } from '@dayring/core/workouts/strength/liftHistory';

import type { DiaryStore } from '../diary/diaryStore';
import { getBucketValue } from '../diary/diaryValues';
import type { StoredValue } from '../storage/storedValue';

/** Lists the buckets of `dailyBestsIndex` of every exercise that counts as `lift`. */
export function listLiftBuckets(
  lift: DotsLift,
  diaryMonths: readonly LocalMonth[],
): StoredValue<IndexBucket<Bests>>[] {
  return listExercises()
    .filter(({ dotsLift }) => dotsLift === lift)
    .flatMap(({ id }) => listDailyBestsBuckets(id, diaryMonths))
    .map((bucketKey) => getBucketValue(dailyBestsIndex, bucketKey));
}

export function readBestLifts(diary: DiaryStore): Promise<BestLifts> {
  return diary.values.transact(async (transaction) => {
    const readBestKg = async (lift: DotsLift): Promise<number> =>
      getBestValue(mergeLiftHistory(await transaction.readAll(listLiftBuckets(lift, diary.getMonths()))));
    return {
      squat: await readBestKg('squat'),
      bench: await readBestKg('bench'),
      deadlift: await readBestKg('deadlift'),
    };
  });
}
