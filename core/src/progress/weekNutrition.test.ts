import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { summarizeWeek } from './weekNutrition';
import { PROFILE } from '../test/fixtures';
import { listWeekDates } from '../time/localDate';

const TODAY = '2027-01-07';

function calculateAverage(kcalByDate: Record<string, number>) {
  const summaries = mapValues(kcalByDate, (kcal) => ({ eaten: { ...PROFILE.targets, kcal }, targets: null }));
  return summarizeWeek({
    dates: listWeekDates(TODAY),
    summaries,
    currentTargets: PROFILE.targets,
    today: TODAY,
  }).average;
}

describe('summarizeWeek', () => {
  it('averages only the logged days that have ended', () => {
    const average = calculateAverage({ '2027-01-04': 1800, '2027-01-06': 2200, [TODAY]: 400 });

    expect(average).toMatchObject({ eaten: { kcal: 2000 }, dayCount: 2 });
  });

  it('shows today while it is the only logged day', () => {
    expect(calculateAverage({ [TODAY]: 400 })?.eaten.kcal).toBe(400);
  });

  it('has no average without food', () => {
    expect(calculateAverage({})).toBeNull();
  });
});
