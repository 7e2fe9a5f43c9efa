import type { CoachDay, CoachLog } from '@dayring/core/coach/coachLog';
import type { Period } from '@dayring/core/coach/period';
import { daySummaryIndex } from '@dayring/core/diary/daySummary';
import { sumNutrients } from '@dayring/core/food/nutrients';
import type { Profile } from '@dayring/core/profile/profile';
import { findLatestWeightKg, listWeightBuckets, weightIndex } from '@dayring/core/profile/weightLog';
import { listDates, listMonths } from '@dayring/core/time/localDate';
import { calculateWaterTargetMl } from '@dayring/core/water/waterTarget';
import { workoutIndex } from '@dayring/core/workouts/workoutSummary';
import { sumBy, union } from 'es-toolkit';

import type { DiaryStore } from '../diary/diaryStore';
import { readActivityHistory } from '../health/activityCache';

/** Reads the weights of `period`, the latest ones, and those of the month before, which its trend depends on. */
export function readWeights(diary: DiaryStore, { startDate, endDate }: Period): Promise<CoachLog['weights']> {
  return diary.readIndex(weightIndex, union(listWeightBuckets(startDate), listMonths(startDate, endDate)));
}

/** Reads the totals and the targets of every date of `period` from the indexes, without loading the days. */
export async function readDays(
  diary: DiaryStore,
  profile: Profile,
  period: Period,
): Promise<CoachLog['days']> {
  const { startDate, endDate } = period;
  const summaries = await diary.readIndex(daySummaryIndex, listMonths(startDate, endDate));
  const workoutsByDate = await diary.readIndex(workoutIndex, listMonths(startDate, endDate));
  const activities = await readActivityHistory(diary, startDate, endDate);
  const startWeights = await diary.readIndex(weightIndex, listWeightBuckets(startDate));

  const days: Record<string, CoachDay> = {};
  let latestWeightKg = findLatestWeightKg(startWeights, startDate) ?? profile.startWeightKg;
  for (const date of listDates(startDate, endDate)) {
    const summary = summaries[date];
    const workouts = workoutsByDate[date] ?? [];
    latestWeightKg = summary?.weightKg ?? latestWeightKg;
    days[date] = {
      eaten: summary?.eaten ?? sumNutrients([]),
      loggedSlots: summary?.loggedSlots ?? [],
      targets: summary?.targets ?? profile.targets,
      activeKcal: activities[date]?.activeKcal ?? 0,
      steps: activities[date]?.steps ?? null,
      waterMl: summary?.waterMl ?? 0,
      waterTargetMl: calculateWaterTargetMl({
        sex: profile.sex,
        weightKg: latestWeightKg,
        workoutCount: workouts.length,
      }),
      workoutCount: workouts.length,
      volumeKg: sumBy(workouts, ({ volumeKg }) => volumeKg),
      weightKg: summary?.weightKg ?? null,
    };
  }
  return days;
}
