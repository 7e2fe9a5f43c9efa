import { omit, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { type ExpenditureInput, measureExpenditure, proposeMeasuredTargets } from './expenditure';
import { simulateUsers, TYPICAL_SCENARIO } from './test/simulateUsers';
import type { MealSlot } from '../diary/mealSlot';
import { PROFILE } from '../test/fixtures';
import { addDays, listDates } from '../time/localDate';

const TODAY = '2027-03-01';

function createDay(kcal: number, loggedSlots: MealSlot[] = ['breakfast', 'lunch', 'dinner']) {
  return { eaten: { kcal, proteinGrams: 0, fatGrams: 0, carbsGrams: 0 }, loggedSlots };
}

/** A user who eats 2,000 kcal and spends 2,550, and so loses half a kilogram a week. */
function createInput(dayCount: number) {
  const input: ExpenditureInput = { summaries: {}, weights: {}, formulaKcal: 2400, today: TODAY };
  for (const daysAgo of range(dayCount + 1)) {
    input.summaries[addDays(TODAY, -daysAgo)] = createDay(2000);
    input.weights[addDays(TODAY, -daysAgo)] = 80 + (0.5 * daysAgo) / 7;
  }
  return input;
}

describe('measureExpenditure', () => {
  it('adds the energy of the lost weight to the intake', () => {
    expect(measureExpenditure(createInput(28)).measured?.kcal).toBeCloseTo(2550, -1);
  });

  it('gives no figure before three weeks', () => {
    expect(measureExpenditure(createInput(20)).measured).toBeNull();
  });

  it.each([
    ['lacks a usual meal', createDay(1400, ['breakfast', 'lunch'])],
    ['is far below the usual energy', createDay(900)],
  ])('ignores a day that %s', (_description, partialDay) => {
    const input = createInput(28);
    input.summaries[addDays(TODAY, -10)] = partialDay;

    expect(measureExpenditure(input).measured?.intakeKcal).toBe(2000);
  });

  it('accepts the days of a user who never has breakfast', () => {
    const input = createInput(28);
    for (const date in input.summaries) input.summaries[date] = createDay(2000, ['lunch', 'dinner']);

    expect(measureExpenditure(input).coverage.completeDayCount).toBe(28);
  });

  it('starts again after a long break in logging', () => {
    const input = createInput(42);
    input.summaries = omit(input.summaries, listDates(addDays(TODAY, -20), addDays(TODAY, -11)));

    expect(measureExpenditure(input).coverage.completeDayCount).toBe(10);
  });

  it('is within 150 kcal after four weeks for nine in ten simulated users', () => {
    expect(simulateUsers(TYPICAL_SCENARIO, 2000).withinToleranceShare).toBeGreaterThanOrEqual(0.9);
  });
});

describe('proposeMeasuredTargets', () => {
  const input = { ...PROFILE, weightKg: 80, today: TODAY, activeKcal: 0 };
  const measured = { kcal: 2550, marginKcal: 120, intakeKcal: 2000 };

  it("applies the goal's deficit to the measured expenditure", () => {
    expect(proposeMeasuredTargets(input, measured)?.kcal).toBe(2050);
  });

  it('leaves out the active energy that the budget adds', () => {
    expect(proposeMeasuredTargets({ ...input, activeKcal: 400 }, measured)?.kcal).toBe(1650);
  });

  it('proposes no change within the margin of the measurement', () => {
    expect(proposeMeasuredTargets(input, { ...measured, marginKcal: 250 })).toBeNull();
  });
});
