import { meanBy, medianBy, range, round } from 'es-toolkit';

import type { MealSlot } from '../../diary/mealSlot';
import { addDays } from '../../time/localDate';
import { type ExpenditureInput, measureExpenditure } from '../expenditure';

export interface Scenario {
  dayCount: number;
  /** The standard deviation of the scale around the true weight, as a share of that weight. */
  weightNoiseShare: number;
  /** The correlation between the weight noise of consecutive days. */
  noiseAutocorrelation: number;
  weighInProbability: number;
  /** The chance that a day lacks one or two of its meals. */
  partialDayProbability: number;
  unloggedDayProbability: number;
}

export const TYPICAL_SCENARIO: Scenario = {
  dayCount: 28,
  weightNoiseShare: 0.005,
  noiseAutocorrelation: 0,
  weighInProbability: 0.85,
  partialDayProbability: 0.15,
  unloggedDayProbability: 0.05,
};

const START_DATE = '2027-01-01';
const MEALS: MealSlot[] = ['breakfast', 'lunch', 'dinner'];
const FORMULA_ERROR_KCAL = 300;
const DAILY_INTAKE_SD_KCAL = 300;
const DAILY_EXPENDITURE_SD_KCAL = 150;
const LOGGING_ERROR_SHARE = 0.05;
const TOLERANCE_KCAL = 150;

/** A Park-Miller generator with a fixed seed. */
function createRandom() {
  const modulus = 2 ** 31 - 1;
  let state = 20_270_109;
  const drawUniform = (min = 0, max = 1) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
  const drawNormal = (standardDeviation: number) =>
    standardDeviation * Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
  return { drawUniform, drawNormal };
}

function simulateUser(scenario: Scenario, { drawUniform, drawNormal }: ReturnType<typeof createRandom>) {
  let trueKg = drawUniform(55, 110);
  const formulaKcal = trueKg * drawUniform(27, 35);
  const trueKcal = formulaKcal + drawNormal(FORMULA_ERROR_KCAL);
  const plannedKcal = Math.max(1400, formulaKcal + drawUniform(-500, 300));
  // The estimator assumes 7,700 for everybody.
  const kcalPerKg = drawUniform(7000, 8400);
  const noiseKg = trueKg * scenario.weightNoiseShare;
  let waterKg = drawNormal(noiseKg);

  const today = addDays(START_DATE, scenario.dayCount);
  const input: ExpenditureInput = { summaries: {}, weights: {}, formulaKcal, today };
  for (const dayIndex of range(scenario.dayCount + 1)) {
    const date = addDays(START_DATE, dayIndex);
    if (drawUniform() < scenario.weighInProbability) input.weights[date] = round(trueKg + waterKg, 1);

    const eatenKcal = plannedKcal + drawNormal(DAILY_INTAKE_SD_KCAL);
    const mealCount =
      drawUniform() < scenario.partialDayProbability ? Math.ceil(drawUniform(0, 2)) : MEALS.length;
    if (drawUniform() >= scenario.unloggedDayProbability) {
      const kcal = eatenKcal * (mealCount / MEALS.length) * (1 + drawNormal(LOGGING_ERROR_SHARE));
      input.summaries[date] = {
        eaten: { kcal, proteinGrams: 0, fatGrams: 0, carbsGrams: 0 },
        loggedSlots: MEALS.slice(0, mealCount),
      };
    }

    trueKg += (eatenKcal - trueKcal - drawNormal(DAILY_EXPENDITURE_SD_KCAL)) / kcalPerKg;
    const correlation = scenario.noiseAutocorrelation;
    waterKg = correlation * waterKg + drawNormal(noiseKg * Math.sqrt(1 - correlation ** 2));
  }
  return { input, trueKcal };
}

/** Measures the expenditure of simulated users. One who gets no estimate counts as outside the tolerance. */
export function simulateUsers(scenario: Scenario, userCount: number) {
  const random = createRandom();
  const results = range(userCount).map(() => {
    const { input, trueKcal } = simulateUser(scenario, random);
    const { measured } = measureExpenditure(input);
    return {
      errorKcal: measured ? Math.abs(measured.kcal - trueKcal) : Infinity,
      marginKcal: measured?.marginKcal ?? 0,
      formulaErrorKcal: Math.abs(input.formulaKcal - trueKcal),
    };
  });
  return {
    withinToleranceShare: meanBy(results, ({ errorKcal }) => Number(errorKcal <= TOLERANCE_KCAL)),
    withinMarginShare: meanBy(results, ({ errorKcal, marginKcal }) => Number(errorKcal <= marginKcal)),
    formulaShare: meanBy(results, ({ formulaErrorKcal }) => Number(formulaErrorKcal <= TOLERANCE_KCAL)),
    medianErrorKcal: medianBy(results, ({ errorKcal }) => errorKcal),
  };
}
