import { calculateAverageActivity } from '@dayring/core/health/activity';
import { calculateExpenditureKcal } from '@dayring/core/profile/calculateTargets';
import type { Profile } from '@dayring/core/profile/profile';
import { weightIndex } from '@dayring/core/profile/weightLog';
import {
  EXPENDITURE_WINDOW_DAYS,
  type ExpenditureResult,
  measureExpenditure,
  proposeMeasuredTargets,
} from '@dayring/core/progress/expenditure';
import { addDays, listMonths } from '@dayring/core/time/localDate';
import { identity, mapValues, pick } from 'es-toolkit';

import { useToday } from '../app/useClock';
import { useDaySummaries } from '../diary/useDaySummaries';
import { useIndex } from '../diary/useRecords';
import { useActivityHistory } from '../health/useActivity';
import { useLatestWeightKg } from '../profile/useLatestWeightKg';
import { useProfile } from '../profile/useProfile';

export interface Expenditure extends ExpenditureResult {
  formulaKcal: number;
  /** The daily mean from the health platform, or 0 without access. */
  activeKcal: number;
  /** The profile fields to store if the user accepts, or null while the current targets fit. */
  proposal: Pick<Profile, 'targets' | 'targetsWeightKg'> | null;
}

/** Returns undefined while the last weeks load. */
export function useExpenditure(): Expenditure | undefined {
  const today = useToday();
  const startDate = addDays(today, -EXPENDITURE_WINDOW_DAYS);
  const profile = useProfile();
  const weightKg = useLatestWeightKg(today);
  const activity = useActivityHistory(startDate, today);
  const weights = useIndex(weightIndex, listMonths(startDate, today), identity);
  const summaries = useDaySummaries(startDate, addDays(today, -1), (days) =>
    mapValues(days, (day) => pick(day, ['eaten', 'loggedSlots'])),
  );
  if (activity === undefined || weights === undefined || summaries === undefined) return undefined;

  const activeKcal = calculateAverageActivity(activity, today)?.activeKcal ?? 0;
  const targetsInput = { ...profile, weightKg, today, activeKcal };
  const formulaKcal = calculateExpenditureKcal(targetsInput) + activeKcal;
  const { coverage, measured } = measureExpenditure({ summaries, weights, formulaKcal, today });
  const targets = measured && proposeMeasuredTargets(targetsInput, measured);
  return {
    coverage,
    measured,
    formulaKcal,
    activeKcal,
    proposal: targets && { targets, targetsWeightKg: weightKg },
  };
}
