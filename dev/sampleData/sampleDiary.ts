import type { FoodCatalog } from '@dayring/core/food/foodCatalog';
import { putProfileFields } from '@dayring/core/profile/profile';
import {
  addDays,
  getLocalDate,
  getMinuteOfDay,
  getTimestamp,
  MS_PER_DAY,
} from '@dayring/core/time/localDate';
import { DiaryStore } from '@dayring/mobile/src/stores/diary/diaryStore';
import type { StoreDependencies } from '@dayring/mobile/src/stores/storage/valueStore';
import { range } from 'es-toolkit';

import { createSampleWater, createSampleWeight, getSampleTrendKg } from './sampleBody';
import { createRandom, type SampleDay } from './sampleDay';
import { createSampleMeals, SAMPLE_FOOD_IDS } from './sampleMeals';
import { createSampleProfile } from './sampleProfile';
import { createSamplePlan, createSampleWorkout } from './sampleWorkouts';

/** Days on which nothing was logged, counted back from today. */
const MISSED_DAYS_AGO = [13, 75, 76, 77, 78];
const BEDTIME_MINUTE = 23 * 60;

/** Writes `dayCount` days that end now. Each is written on its own date, as a user would. */
export async function writeSampleDiary(
  { storage, clock, catalog }: StoreDependencies & { catalog: Pick<FoodCatalog, 'getFoods'> },
  ownerId: string,
  dayCount: number,
): Promise<void> {
  const foods = await catalog.getFoods(SAMPLE_FOOD_IDS);
  const today = getLocalDate(clock.getNow());
  const startDate = addDays(today, 1 - dayCount);

  let writeTime = getTimestamp(startDate, 0);
  const diary = await DiaryStore.open({ storage, clock: { getNow: () => writeTime } }, ownerId);
  const profile = {
    ...createSampleProfile(startDate),
    startWeightKg: Math.round(getSampleTrendKg(dayCount)),
  };
  await diary.write([...putProfileFields(profile), ...createSamplePlan()]);

  for (const daysAgo of range(dayCount).reverse()) {
    if (MISSED_DAYS_AGO.includes(daysAgo)) continue;

    const date = addDays(today, -daysAgo);
    const endMinute = daysAgo === 0 ? getMinuteOfDay(clock.getNow()) : BEDTIME_MINUTE;
    const day: SampleDay = {
      date,
      daysAgo,
      endMinute,
      getRandom: createRandom(Date.parse(date) / MS_PER_DAY),
    };
    writeTime = getTimestamp(date, endMinute);
    await diary.write([
      ...createSampleMeals(day, foods),
      ...createSampleWater(day),
      ...createSampleWeight(day),
      ...createSampleWorkout(day),
    ]);
  }
}
