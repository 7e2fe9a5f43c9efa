import { putWeight } from '@dayring/core/profile/weightLog';
import { putRecord, type RecordChange } from '@dayring/core/records/diaryRecord';
import { getTimestamp } from '@dayring/core/time/localDate';
import { createWaterLog, waterLogRecordType } from '@dayring/core/water/waterLog';
import { round } from 'es-toolkit';

import type { SampleDay } from './sampleDay';

const DRINK_MINUTES = [450, 560, 700, 810, 960, 1110, 1260];
const WEIGH_IN_MINUTE = 435;

/** Falls by 0.4 kg a week over the last 90 days, to 70 kg today. */
export function getSampleTrendKg(daysAgo: number): number {
  return 70 + (Math.min(daysAgo, 90) * 0.4) / 7;
}

export function createSampleWeight({ date, daysAgo, endMinute, getRandom }: SampleDay): RecordChange[] {
  const isSkipped = daysAgo > 0 && getRandom() < 0.15;
  if (isSkipped || endMinute < WEIGH_IN_MINUTE) return [];

  const kg = round(getSampleTrendKg(daysAgo) + (getRandom() - 0.5) * 0.8, 1);
  return [putWeight(date, { kg, loggedAt: getTimestamp(date, WEIGH_IN_MINUTE) })];
}

export function createSampleWater({ date, endMinute, getRandom }: SampleDay): RecordChange[] {
  return DRINK_MINUTES.filter((minute) => minute <= endMinute).map((minute) => {
    const waterLog = createWaterLog(getRandom() < 0.55 ? 250 : 500, getTimestamp(date, minute));
    return putRecord(waterLogRecordType, { id: `sample-${date}-${minute}`, date }, waterLog);
  });
}
