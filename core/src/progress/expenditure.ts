import { mean, meanBy, pick } from 'es-toolkit';

import { type DayIntake, selectCompleteDayKcal } from './completeDays';
import { applyIntake, applyWeighIn, createEnergyEstimate } from './energyFilter';
import { fitLine } from './fitLine';
import { convertToPoint, countSpanDays, listWeighIns, removeOutliers } from './weightTrend';
import { calculateTargets, type TargetsInput } from '../profile/calculateTargets';
import type { Targets } from '../profile/targets';
import type { IndexBucket } from '../records/dayIndex';
import { addDays, listDates, type LocalDate } from '../time/localDate';

export const EXPENDITURE_WINDOW_DAYS = 42;

export const KCAL_PER_BODY_KG = 7700;
/** How far the formula typically is from a person's real expenditure. */
const FORMULA_ERROR_KCAL = 300;
/** The error of one day's energy balance, from imprecise logging and varying activity. */
const DAILY_BALANCE_ERROR_KCAL = 250;
const MIN_WEIGHT_ERROR_KG = 0.1;
/** The normal quantile of a two-sided 90% interval. */
const MARGIN_Z_SCORE = 1.645;
const MIN_PROPOSED_CHANGE_KCAL = 100;
const MAX_GAP_DAYS = 5;

export interface ExpenditureCoverage {
  completeDayCount: number;
  weighInCount: number;
  /** From the first weigh-in to the last. */
  spanDays: number;
}

export const REQUIRED_COVERAGE: ExpenditureCoverage = { completeDayCount: 14, weighInCount: 8, spanDays: 21 };
export const COVERAGE_NAMES = ['completeDayCount', 'weighInCount', 'spanDays'] as const;

export interface MeasuredExpenditure {
  kcal: number;
  /** Half the width of the 90% interval around `kcal`. */
  marginKcal: number;
  /** The mean intake of the fully logged days. */
  intakeKcal: number;
}

export interface ExpenditureInput {
  summaries: IndexBucket<DayIntake>;
  weights: IndexBucket<number>;
  /** The estimate from the profile, which a noisy measurement is pulled towards. */
  formulaKcal: number;
  today: LocalDate;
}

export interface ExpenditureResult {
  coverage: ExpenditureCoverage;
  /** Null until `coverage` reaches `REQUIRED_COVERAGE`. */
  measured: MeasuredExpenditure | null;
}

/** Measures daily expenditure by energy balance: what was eaten and not stored as weight was spent. */
export function measureExpenditure(input: ExpenditureInput): ExpenditureResult {
  const { summaries, weights, formulaKcal, today } = input;
  const endedDates = listDates(addDays(today, -EXPENDITURE_WINDOW_DAYS), addDays(today, -1));
  const kcalByDate = selectCompleteDayKcal(pick(summaries, endedDates));
  const dates = listLoggedPeriod(Object.keys(kcalByDate), today);
  const intakes = Object.values(pick(kcalByDate, dates));
  const weighIns = removeOutliers(listWeighIns(pick(weights, dates)));

  const coverage = {
    completeDayCount: intakes.length,
    weighInCount: weighIns.length,
    spanDays: countSpanDays(weighIns),
  };
  if (COVERAGE_NAMES.some((name) => coverage[name] < REQUIRED_COVERAGE[name]))
    return { coverage, measured: null };

  const intakeKcal = mean(intakes);
  const intakeVariance = meanBy(intakes, (kcal) => (kcal - intakeKcal) ** 2);
  const weightVariance = Math.max(
    fitLine(weighIns.map(convertToPoint)).residualVariance,
    MIN_WEIGHT_ERROR_KG ** 2,
  );

  let estimate = createEnergyEstimate(formulaKcal, FORMULA_ERROR_KCAL ** 2);
  for (const date of dates) {
    // A morning weight comes before the day's food.
    const weighIn = weighIns.find((candidate) => candidate.date === date);
    if (weighIn) {
      estimate = applyWeighIn(
        estimate,
        weighIn.kg * KCAL_PER_BODY_KG,
        weightVariance * KCAL_PER_BODY_KG ** 2,
      );
    }
    // A day that is not fully logged is taken as an average one, with less certainty.
    const variance = DAILY_BALANCE_ERROR_KCAL ** 2 + (date in kcalByDate ? 0 : intakeVariance);
    estimate = applyIntake(estimate, kcalByDate[date] ?? intakeKcal, variance);
  }

  const marginKcal = MARGIN_Z_SCORE * Math.sqrt(estimate.spentVariance);
  return { coverage, measured: { kcal: estimate.spent, marginKcal, intakeKcal } };
}

/**
 * Lists the latest run of dates without a long break in logging, through the morning after it. Weight
 * that changed during a break, such as a holiday, says nothing about the food that was logged.
 */
function listLoggedPeriod(completeDates: readonly LocalDate[], today: LocalDate): LocalDate[] {
  const startDate = completeDates.findLast((date, index) => {
    const previousDate = completeDates[index - 1];
    return previousDate === undefined || addDays(previousDate, MAX_GAP_DAYS + 1) < date;
  });
  const lastDate = completeDates.at(-1);
  if (startDate === undefined || lastDate === undefined) return [];

  // A short gap before today is bridged like any other, since the latest weigh-ins tell the most.
  return listDates(startDate, addDays(lastDate, MAX_GAP_DAYS + 1) < today ? addDays(lastDate, 1) : today);
}

interface ProposalInput extends TargetsInput {
  targets: Targets;
  /** The mean daily active energy from the health platform, which each day's budget adds by itself. */
  activeKcal: number;
}

/** Returns new targets when they differ from the current ones by more than the measurement's margin. */
export function proposeMeasuredTargets(input: ProposalInput, measured: MeasuredExpenditure): Targets | null {
  const targets = calculateTargets(input, Math.round((measured.kcal - input.activeKcal) / 10) * 10);
  const changeKcal = Math.abs(targets.kcal - input.targets.kcal);
  return changeKcal >= Math.max(MIN_PROPOSED_CHANGE_KCAL, measured.marginKcal) ? targets : null;
}
