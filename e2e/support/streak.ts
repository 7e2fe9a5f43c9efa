import { putRecord, type RecordChange } from '@dayring/core/records/diaryRecord';
import { addDays } from '@dayring/core/time/localDate';
import { EARNING_COINS, putAchievementCoins } from '@dayring/core/wallet/earnings';
import { createWaterLog, waterLogRecordType } from '@dayring/core/water/waterLog';
import type { Locator } from '@playwright/test';
import { range } from 'es-toolkit';

import { type AppDriver, TODAY } from './appDriver';

export async function setDate(app: AppDriver, date: string): Promise<void> {
  await app.setTime(`${date}T13:30`);
}

/** Logs water on each of the days, with the clock set to that day. It is meant for `beforeStart`. */
export async function logPastDays(app: AppDriver, daysAgoList: number[]): Promise<void> {
  for (const daysAgo of daysAgoList) {
    const date = addDays(TODAY, -daysAgo);
    await setDate(app, date);
    const change = putRecord(
      waterLogRecordType,
      { id: 'glass', date },
      createWaterLog(250, Date.parse(date)),
    );
    await app.control((controls, changes) => controls.writeRecords(changes), [change]);
  }
  await setDate(app, TODAY);
}

export function createCoinRecords(coins: number): RecordChange[] {
  return range(coins / EARNING_COINS.achievement).map((index) =>
    putAchievementCoins(`sample-${index}`, Date.parse(addDays(TODAY, -30))),
  );
}

export function getStreakTile(app: AppDriver): Locator {
  return app.getButton(new RegExp(`^${app.t('streak:title')}:`));
}
