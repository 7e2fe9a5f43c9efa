import { calculateDayScore, type DayScore } from '@dayring/core/arena/dayScore';
import { findStoredBlocks, isRestDay } from '@dayring/core/arena/restDay';
import { findLatestWeightKg, listWeightBuckets, weightIndex } from '@dayring/core/profile/weightLog';
import { listDates, listMonths, type LocalDate } from '@dayring/core/time/localDate';
import { workoutIndex } from '@dayring/core/workouts/workoutSummary';

import { useToday } from '../app/useClock';
import { useDaySummaries } from '../diary/useDaySummaries';
import { useDays, useIndex, useLibrary } from '../diary/useRecords';
import { useActivityHistory } from '../health/useActivity';
import { useProfile } from '../profile/useProfile';

export interface DatedDayScore extends DayScore {
  date: LocalDate;
}

/** Returns undefined while the days load. */
export function useDayScores(startDate: LocalDate, endDate: LocalDate): DatedDayScore[] | undefined {
  const profile = useProfile();
  const today = useToday();
  const dates = listDates(startDate, endDate);
  const summaries = useDaySummaries(startDate, endDate, (days) => days);
  const activity = useActivityHistory(startDate, endDate);
  const weights = useIndex(weightIndex, listWeightBuckets(endDate), (days) => days);
  const workoutCounts = useIndex(workoutIndex, listMonths(startDate, endDate), (days) =>
    dates.map((date) => days[date]?.length ?? 0),
  );
  const storedBlocks = useDays(dates, (records) =>
    dates.map((date) => (date < today ? findStoredBlocks(records, date) : null)),
  );
  const restDates = useLibrary((records) =>
    dates.filter(
      (date, index) => date >= profile.startDate && isRestDay(records, date, storedBlocks?.[index] ?? null),
    ),
  );
  if (!summaries || !activity || !weights || !workoutCounts || !storedBlocks) return undefined;

  return dates.map((date, index) => ({
    date,
    ...calculateDayScore({
      summary: summaries[date] ?? null,
      targets: (date < today ? summaries[date]?.targets : null) ?? profile.targets,
      activeKcal: activity[date]?.activeKcal ?? 0,
      sex: profile.sex,
      latestWeightKg: findLatestWeightKg(weights, date) ?? profile.startWeightKg,
      workoutCount: workoutCounts[index] ?? 0,
      isRestDay: restDates.includes(date),
    }),
  }));
}

export function useDayScore(date: LocalDate): DayScore | undefined {
  return useDayScores(date, date)?.[0];
}
